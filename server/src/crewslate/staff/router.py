from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from crewslate.accounts.credentials import replace_password
from crewslate.accounts.dependencies import Owner
from crewslate.accounts.passwords import hash_password
from crewslate.core.context import AppSettings
from crewslate.records.dependencies import OwnerTransaction
from crewslate.records.service import get_record
from crewslate.staff import service
from crewslate.staff.models import StaffMember
from crewslate.staff.passwords import generate_password
from crewslate.staff.schemas import StaffCreate, StaffCredentialsResponse, StaffResponse

router = APIRouter(prefix="/staff", tags=["staff"])


@dataclass(frozen=True)
class HashedPassword:
    text: str
    hash: str


async def _generate_hashed_password(owner: Owner, settings: AppSettings) -> HashedPassword:
    password = generate_password()
    return HashedPassword(password, await hash_password(settings, password))


# Declare it before the transaction: dependencies run in order, and the hash must not run under the tenant lock.
GeneratedPassword = Annotated[HashedPassword, Depends(_generate_hashed_password)]


@router.post("", status_code=201)
async def create_staff_member(
    payload: StaffCreate, password: GeneratedPassword, transaction: OwnerTransaction, settings: AppSettings
) -> StaffCredentialsResponse:
    if member := await transaction.session.get(StaffMember, (transaction.business.id, payload.id)):
        return _build_credentials_response(member, password=None)
    member = await service.create_staff_member(transaction, payload, settings.staff_login_domain, password.hash)
    await transaction.session.flush()
    return _build_credentials_response(member, password.text)


@router.post("/{staff_id}/password")
async def regenerate_password(
    staff_id: UUID, password: GeneratedPassword, transaction: OwnerTransaction
) -> StaffCredentialsResponse:
    member = await get_record(transaction, StaffMember, staff_id)
    await replace_password(transaction, member.auth_uid, password.hash)
    return _build_credentials_response(member, password.text)


def _build_credentials_response(member: StaffMember, password: str | None) -> StaffCredentialsResponse:
    return StaffCredentialsResponse(**dict(StaffResponse.model_validate(member)), password=password)
