"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Literal, TypeVar

from pydantic import EmailStr, Field, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the command line need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    staff_login_domain: str = Field(pattern=r"^[a-z0-9-]+(\.[a-z0-9-]+)+$")
    upload_directory: Path = Path("uploads")
    min_app_version: str = Field(default="1.0.0", pattern=r"^\d+\.\d+\.\d+$")
    contact_email: str | None = None
    bcrypt_rounds: int = Field(default=12, ge=4)
    auth_attempt_limit_per_ip: int = Field(default=100, ge=1)
    scheduler_enabled: bool = True

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: EmailStr | None = None

    @field_validator("mail_from")
    @classmethod
    def check_mail_from(cls, mail_from: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("smtp_host") and mail_from is None:
            raise ValueError("required when SMTP_HOST is set")
        return mail_from


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit(f"Invalid environment variables. {'; '.join(problems)}") from None
