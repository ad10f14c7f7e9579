"""The five REST operations, written once for all collections."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.core.caller import Caller
from crewslate.records.collection import Collection
from crewslate.records.models import RecordT
from crewslate.records.schemas import RecordCreate, RecordResponse, RecordUpdate
from crewslate.records.service import get_record_or_tombstone, reject_tombstone
from crewslate.records.transaction import RequestTransaction


async def get_visible_record(
    collection: Collection[RecordT], session: AsyncSession, caller: Caller, record_id: UUID
) -> RecordT:
    visibility_filter = collection.build_visibility_filter(caller)
    record = await get_record_or_tombstone(session, caller.business_id, collection.model, record_id, visibility_filter)
    reject_tombstone(record)
    return record


async def list_page(
    collection: Collection[RecordT], session: AsyncSession, caller: Caller, page_token: UUID | None, page_size: int
) -> dict[str, object]:
    model = collection.model
    query = select(model).where(
        model.business_id == caller.business_id, model.deleted_at.is_(None), collection.build_visibility_filter(caller)
    )
    if page_token:
        query = query.where(model.id >= page_token)
    records = (await session.scalars(query.order_by(model.id).limit(page_size + 1))).all()
    return {
        "items": [collection.build_response(caller, record) for record in records[:page_size]],
        "next_page_token": records[page_size].id if len(records) > page_size else None,
    }


async def create_record(
    collection: Collection[RecordT], transaction: RequestTransaction, payload: RecordCreate
) -> RecordResponse:
    """A repeated create changes nothing and returns the current record."""
    assert collection.create_record, f"collection {collection.name} has a create_schema and no create_record"
    session, caller = transaction.session, transaction.caller
    if await session.get(collection.model, (caller.business_id, payload.id)):
        record = await get_visible_record(collection, session, caller, payload.id)
    else:
        record = await collection.create_record(transaction, payload)
        await session.flush()  # Applies the column defaults.
    return collection.build_response(caller, record)


async def update_record(
    collection: Collection[RecordT], transaction: RequestTransaction, record_id: UUID, payload: RecordUpdate
) -> RecordResponse:
    record = await get_visible_record(collection, transaction.session, transaction.caller, record_id)
    if not transaction.is_replay:
        await collection.update_record(transaction, record, payload)
    return collection.build_response(transaction.caller, record)


async def delete_record(
    collection: Collection[RecordT], transaction: RequestTransaction, record_id: UUID
) -> RecordResponse | None:
    """Return the record if it still exists: a deactivated staff member, or a record restored before a replay."""
    record = await get_visible_record(collection, transaction.session, transaction.caller, record_id)
    if not transaction.is_replay:
        await collection.delete_record(transaction, record)
    if record.deleted_at:
        return None
    return collection.build_response(transaction.caller, record)
