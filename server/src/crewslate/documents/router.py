from uuid import UUID

from fastapi import APIRouter

from crewslate.accounts.dependencies import Owner
from crewslate.businesses.models import Business
from crewslate.core.context import AppAdapters
from crewslate.documents import numbering, status
from crewslate.documents.models import Document
from crewslate.documents.schemas import (
    DocumentNumbering,
    DocumentNumberingUpdate,
    DocumentResponse,
    PdfGeneration,
    StatusChange,
)
from crewslate.records.dependencies import OwnerTransaction, Snapshot
from crewslate.records.service import get_record
from crewslate.subscriptions.limits import get_plan

router = APIRouter(prefix="/documents", tags=["documents"])


@router.get("/numbering")
async def get_numbering(owner: Owner, session: Snapshot, adapters: AppAdapters) -> DocumentNumbering:
    business = await session.get_one(Business, owner.business_id)
    return await numbering.get_numbering(session, business, adapters.clock.get_time())


@router.put("/numbering")
async def raise_next_number(payload: DocumentNumberingUpdate, transaction: OwnerTransaction) -> DocumentNumbering:
    if not transaction.is_replay:
        await numbering.raise_next_number(transaction, payload)
    return await numbering.get_numbering(transaction.session, transaction.business, transaction.now)


@router.post("/{document_id}/status")
async def change_status(document_id: UUID, payload: StatusChange, transaction: OwnerTransaction) -> DocumentResponse:
    document = await get_record(transaction, Document, document_id)
    if not transaction.is_replay:
        await status.change_status(transaction, document, payload)
    return DocumentResponse.model_validate(document)


@router.post("/{document_id}/pdf-generations")
async def record_pdf_generation(
    document_id: UUID, payload: PdfGeneration, transaction: OwnerTransaction
) -> DocumentResponse:
    document = await get_record(transaction, Document, document_id)
    if not transaction.is_replay:
        document.watermarked = get_plan(transaction.business, min(payload.generated_at, transaction.now)) == "free"
    return DocumentResponse.model_validate(document)
