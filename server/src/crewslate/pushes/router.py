from fastapi import APIRouter

from crewslate.accounts.dependencies import Member
from crewslate.core.context import AppAdapters
from crewslate.pushes import service
from crewslate.pushes.schemas import PushAllocation, Tip
from crewslate.pushes.tips import TIPS
from crewslate.records.dependencies import Snapshot

router = APIRouter(tags=["pushes"])


@router.get("/pushes")
async def get_push_allocation(caller: Member, session: Snapshot, adapters: AppAdapters) -> PushAllocation:
    return await service.get_push_allocation(session, caller, adapters.clock.get_time())


@router.get("/tips")
async def list_tips(caller: Member) -> list[Tip]:
    return TIPS
