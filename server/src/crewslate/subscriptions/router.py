from fastapi import APIRouter

from crewslate.businesses.responses import build_business_response
from crewslate.businesses.schemas import BusinessResponse
from crewslate.records.dependencies import OwnerTransaction
from crewslate.subscriptions import service

router = APIRouter(prefix="/subscription", tags=["subscription"])


@router.post("/trial")
async def start_trial(transaction: OwnerTransaction) -> BusinessResponse:
    if not transaction.is_replay:
        service.start_trial(transaction)
    return build_business_response(transaction.business, transaction.now)
