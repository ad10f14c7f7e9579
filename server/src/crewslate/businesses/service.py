from crewslate.businesses.schemas import BusinessUpdate
from crewslate.documents.copies import update_draft_copies
from crewslate.records.service import apply_update
from crewslate.records.transaction import Transaction


async def update_business(transaction: Transaction, payload: BusinessUpdate) -> None:
    apply_update(transaction, transaction.business, payload)
    await update_draft_copies(transaction)
