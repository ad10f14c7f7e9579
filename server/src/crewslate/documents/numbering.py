"""Document numbers: one series per business, kind and year. The tenant lock serialises all writes."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.businesses.models import Business
from crewslate.core.errors import ConflictError
from crewslate.documents.models import DocumentCounter, DocumentKind
from crewslate.documents.schemas import DocumentNumbering, DocumentNumberingUpdate
from crewslate.records.transaction import Transaction

NUMBER_PREFIXES: dict[DocumentKind, str] = {"quote": "Q", "invoice": "INV"}
FIRST_NUMBER = 1


async def allocate_number(transaction: Transaction, kind: DocumentKind, year: int) -> str:
    counter = await _get_or_create_counter(transaction, kind, year)
    number = f"{NUMBER_PREFIXES[kind]}-{year}-{counter.next_number:03d}"
    counter.next_number += 1
    return number


async def get_numbering(session: AsyncSession, business: Business, now: datetime) -> DocumentNumbering:
    year = business.get_local_date(now).year
    query = select(DocumentCounter).where(DocumentCounter.business_id == business.id, DocumentCounter.year == year)
    next_numbers = {counter.kind: counter.next_number for counter in await session.scalars(query)}
    return DocumentNumbering(
        year=year,
        next_quote_number=next_numbers.get("quote", FIRST_NUMBER),
        next_invoice_number=next_numbers.get("invoice", FIRST_NUMBER),
    )


async def raise_next_number(transaction: Transaction, payload: DocumentNumberingUpdate) -> None:
    year = transaction.business.get_local_date(transaction.now).year
    counter = await _get_or_create_counter(transaction, payload.kind, year)
    if payload.next_number < counter.next_number:
        violation = f"must be at least {counter.next_number}, got {payload.next_number}"
        raise ConflictError(f"nextNumber {violation}", code="number_too_low", fields={"nextNumber": violation})
    counter.next_number = payload.next_number


async def _get_or_create_counter(transaction: Transaction, kind: DocumentKind, year: int) -> DocumentCounter:
    counter = await transaction.session.get(DocumentCounter, (transaction.business.id, kind, year))
    if counter is None:
        counter = DocumentCounter(business_id=transaction.business.id, kind=kind, year=year, next_number=FIRST_NUMBER)
        transaction.session.add(counter)
    return counter
