from uuid import UUID

from fastapi import APIRouter

from crewslate.accounts.dependencies import Owner
from crewslate.core.context import AppAdapters, AppSettings
from crewslate.invitations import service
from crewslate.invitations.schemas import InvitationResponse

router = APIRouter(tags=["staff"])


@router.post("/staff/{staff_id}/invitations", status_code=201)
async def invite_staff_member(
    staff_id: UUID, owner: Owner, settings: AppSettings, adapters: AppAdapters
) -> InvitationResponse:
    return await service.invite_staff_member(settings, adapters, owner.business_id, staff_id)
