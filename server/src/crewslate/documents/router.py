from uuid import UUID

from fastapi import APIRouter

from crewslate.documents import status
from crewslate.documents.models import Document
from crewslate.documents.schemas import DocumentResponse, PdfGeneration, StatusChange
from crewslate.records.dependencies import OwnerTransaction
from crewslate.records.service import get_record
from crewslate.subscriptions.limits import get_plan

router = APIRouter(prefix="/documents", tags=["documents"])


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
