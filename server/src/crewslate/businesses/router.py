from fastapi import APIRouter

from crewslate.accounts.dependencies import Owner
from crewslate.businesses import service
from crewslate.businesses.models import Business
from crewslate.businesses.responses import build_business_response
from crewslate.businesses.schemas import BusinessResponse, BusinessUpdate
from crewslate.core.context import AppAdapters
from crewslate.records.dependencies import OwnerTransaction, Snapshot

router = APIRouter(prefix="/businesses/me", tags=["businesses"])


@router.get("")
async def get_business(owner: Owner, session: Snapshot, adapters: AppAdapters) -> BusinessResponse:
    return build_business_response(await session.get_one(Business, owner.business_id), adapters.clock.get_time())


@router.patch("")
async def update_business(payload: BusinessUpdate, transaction: OwnerTransaction) -> BusinessResponse:
    if not transaction.is_replay:
        await service.update_business(transaction, payload)
    return build_business_response(transaction.business, transaction.now)
