from crewslate.core.errors import ConflictError, InvalidInputError
from crewslate.core.fields import MAX_LINE_COUNT
from crewslate.customers.models import Customer
from crewslate.documents.copies import copy_sources
from crewslate.documents.models import Document, LabourLine
from crewslate.documents.numbering import allocate_number
from crewslate.documents.schemas import DocumentCreate, DocumentUpdate
from crewslate.documents.totals import calculate_totals
from crewslate.jobs.models import Job
from crewslate.records.service import add_record, apply_update, check_records_exist, delete_record, get_record
from crewslate.records.transaction import Transaction
from crewslate.staff.models import StaffMember

# Keeps every sum of documents within the integers that JavaScript represents exactly.
MAX_GROSS_TOTAL = 99_999_999_999


async def create_document(transaction: Transaction, payload: DocumentCreate) -> Document:
    job = await get_record(transaction, Job, payload.job_id)
    customer = await get_record(transaction, Customer, job.customer_id)
    await _check_staff_exist(transaction, payload.labour_lines)
    number = await allocate_number(transaction, payload.kind, payload.issued_at.year)
    document = add_record(transaction, Document, payload, number=number)
    copy_sources(document, transaction.business, job, customer)
    _check_line_count(document)
    _update_totals(document)
    return document


async def update_document(transaction: Transaction, document: Document, payload: DocumentUpdate) -> None:
    previous_values = apply_update(transaction, document, payload)
    if previous_values and document.status != "draft":
        message = f"content of {document.number} is frozen: status={document.status}"
        raise ConflictError(message, code="document_frozen")
    if "labour_lines" in previous_values:
        await _check_staff_exist(transaction, document.labour_lines)
    _check_line_count(document)
    _update_totals(document)


async def delete_document(transaction: Transaction, document: Document) -> None:
    if document.kind == "invoice":
        message = f"invoice {document.number} cannot be deleted; set status=void"
        raise ConflictError(message, code="invoice_not_deletable")
    await delete_record(transaction, document)


async def _check_staff_exist(transaction: Transaction, labour_lines: list[LabourLine]) -> None:
    await check_records_exist(transaction, StaffMember, {line.staff_id for line in labour_lines if line.staff_id})


def _check_line_count(document: Document) -> None:
    """Checked on the record, because an update can carry one of the two lists alone."""
    line_count = len(document.labour_lines) + len(document.material_lines)
    if line_count > MAX_LINE_COUNT:
        message = f"labourLines and materialLines must have at most {MAX_LINE_COUNT} items together, got {line_count}"
        raise InvalidInputError(message, fields={"labourLines": message, "materialLines": message})


def _update_totals(document: Document) -> None:
    totals = calculate_totals(document.labour_lines, document.material_lines, document.margin_pct, document.vat_pct)
    if totals.gross_total > MAX_GROSS_TOTAL:
        message = f"grossTotal must be at most {MAX_GROSS_TOTAL}, got {totals.gross_total}"
        raise InvalidInputError(message, code="total_too_large")
    document.subtotal, document.total, document.vat_amount, document.gross_total = totals
