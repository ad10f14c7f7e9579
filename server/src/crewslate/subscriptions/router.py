from fastapi import APIRouter

from crewslate.accounts.dependencies import Owner
from crewslate.businesses.responses import build_business_response
from crewslate.businesses.schemas import BusinessResponse
from crewslate.core.context import AppAdapters
from crewslate.records.dependencies import OwnerTransaction
from crewslate.records.transaction import open_tenant_transaction
from crewslate.subscriptions import service
from crewslate.subscriptions.receipts import apply_receipt
from crewslate.subscriptions.schemas import ReceiptRequest

router = APIRouter(prefix="/subscription", tags=["subscription"])


@router.post("/trial")
async def start_trial(transaction: OwnerTransaction) -> BusinessResponse:
    if not transaction.is_replay:
        service.start_trial(transaction)
    return build_business_response(transaction.business, transaction.now)


@router.post("/receipts")
async def submit_receipt(payload: ReceiptRequest, owner: Owner, adapters: AppAdapters) -> BusinessResponse:
    # Verification calls the store, so it precedes the tenant lock.
    receipt = await adapters.receipt_verifier.verify_receipt(payload.receipt)
    async with open_tenant_transaction(adapters, owner.business_id) as transaction:
        await apply_receipt(transaction, receipt)
    return build_business_response(transaction.business, transaction.now)
