from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from crewslate.accounts.models import Role
from crewslate.businesses.schemas import CountryCode, TimeZoneName
from crewslate.core.fields import MAX_LINE_LENGTH, LineText
from crewslate.core.schemas import RequestSchema, ResponseSchema

MIN_PASSWORD_LENGTH = 8

Login = Annotated[LineText, AfterValidator(str.lower)]
Password = Annotated[str, Field(max_length=MAX_LINE_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class RegisterRequest(RequestSchema):
    email: Annotated[EmailStr, Field(max_length=MAX_LINE_LENGTH), AfterValidator(str.lower)]
    password: NewPassword
    business_name: LineText
    time_zone: TimeZoneName
    country_code: CountryCode


class LoginRequest(RequestSchema):
    email: Login
    password: Password


class RefreshRequest(RequestSchema):
    refresh_token: Annotated[str, Field(max_length=1000)]


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    role: Role
    business_id: UUID
    staff_id: UUID | None


class SessionResponse(ResponseSchema):
    access_token: str
    refresh_token: str
    user: UserResponse


class PasswordChangeRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(RequestSchema):
    email: Login


class PasswordResetConfirmation(RequestSchema):
    """`email` is the login. `code` is the 9 digits of a reset or invitation mail, with or without separators."""

    email: Login
    code: LineText
    new_password: NewPassword


class AccountDeletionRequest(RequestSchema):
    password: Password
