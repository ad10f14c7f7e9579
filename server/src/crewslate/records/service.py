"""Tenant-scoped operations that every collection shares."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.core.errors import NotFoundError, RecordDeletedError
from crewslate.core.models import Editable
from crewslate.records.models import Record, RecordT
from crewslate.records.schemas import RecordCreate, RecordUpdate
from crewslate.records.transaction import Transaction


async def get_record_or_tombstone(
    session: AsyncSession, business_id: UUID, model: type[RecordT], record_id: UUID, *conditions: ColumnElement[bool]
) -> RecordT:
    record = await session.scalar(
        select(model).where(model.business_id == business_id, model.id == record_id, *conditions)
    )
    if record is None:
        raise NotFoundError(f"{model.__tablename__} has no record with id={record_id}")
    return record


def reject_tombstone(record: Record) -> None:
    if record.deleted_at is not None:
        raise RecordDeletedError(f"{record.__tablename__} record with id={record.id} is deleted")


async def get_record(transaction: Transaction, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return the tenant's record. An unknown or foreign `record_id` is 404, and a tombstone is 410."""
    record = await get_record_or_tombstone(transaction.session, transaction.business.id, model, record_id)
    reject_tombstone(record)
    return record


async def list_records(
    transaction: Transaction, model: type[RecordT], *conditions: ColumnElement[bool]
) -> Sequence[RecordT]:
    """Return the tenant's records that match `conditions`, without tombstones."""
    query = select(model).where(model.business_id == transaction.business.id, model.deleted_at.is_(None), *conditions)
    return (await transaction.session.scalars(query)).all()


async def check_records_exist(transaction: Transaction, model: type[Record], record_ids: set[UUID]) -> None:
    if not record_ids:
        return
    records = await list_records(transaction, model, model.id.in_(record_ids))
    if missing_ids := record_ids - {record.id for record in records}:
        raise NotFoundError(f"{model.__tablename__} has no record with id={min(missing_ids)}")


def add_record(transaction: Transaction, model: type[RecordT], payload: RecordCreate, **values: object) -> RecordT:
    """Insert the fields of `payload`. `values` holds the columns that the server sets or overrides."""
    created_at = min(payload.created_at or transaction.now, transaction.now)
    base_values = {"business_id": transaction.business.id, "created_at": created_at, "updated_at": created_at}
    record = model(**(dict(payload) | base_values | values))
    transaction.session.add(record)
    return record


def apply_update(transaction: Transaction, row: Editable, payload: RecordUpdate) -> dict[str, Any]:
    """Write each field of `payload` unless a later edit has written it. Return the replaced values by field name."""
    updated_at = min(payload.updated_at, transaction.now)
    field_names = [
        field_name
        for field_name in payload.model_fields_set - {"updated_at"}
        if row.field_updated_at.get(field_name, updated_at) <= updated_at
    ]
    previous_values = {}
    for field_name in field_names:
        if getattr(row, field_name) != getattr(payload, field_name):
            previous_values[field_name] = getattr(row, field_name)
            setattr(row, field_name, getattr(payload, field_name))
    row.field_updated_at = row.field_updated_at | dict.fromkeys(field_names, updated_at)
    row.updated_at = max(row.updated_at, updated_at)
    return previous_values


def write_tombstones(transaction: Transaction, records: Iterable[Record], deleted_with_id: UUID) -> None:
    for record in records:
        record.deleted_at = transaction.now
        record.deleted_with_id = deleted_with_id


async def update_record(transaction: Transaction, record: Record, payload: RecordUpdate) -> None:
    """The update operation of a collection that has no further rule."""
    apply_update(transaction, record, payload)


async def delete_record(transaction: Transaction, record: Record) -> None:
    """The delete operation of a collection whose records have no children."""
    write_tombstones(transaction, [record], record.id)
