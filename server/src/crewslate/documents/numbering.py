from crewslate.documents.models import DocumentCounter, DocumentKind
from crewslate.records.transaction import Transaction

NUMBER_PREFIXES: dict[DocumentKind, str] = {"quote": "Q", "invoice": "INV"}


async def allocate_number(transaction: Transaction, kind: DocumentKind, year: int) -> str:
    counter = await _get_or_create_counter(transaction, kind, year)
    number = f"{NUMBER_PREFIXES[kind]}-{year}-{counter.next_number:03d}"
    counter.next_number += 1
    return number


async def _get_or_create_counter(transaction: Transaction, kind: DocumentKind, year: int) -> DocumentCounter:
    counter = await transaction.session.get(DocumentCounter, (transaction.business.id, kind, year))
    if counter is None:
        counter = DocumentCounter(business_id=transaction.business.id, kind=kind, year=year, next_number=1)
        transaction.session.add(counter)
    return counter
