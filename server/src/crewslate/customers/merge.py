"""Merges one customer into another."""

from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.businesses.models import Business
from crewslate.core.errors import ConflictError, InvalidInputError
from crewslate.customers.combination import combine_customers
from crewslate.customers.models import Customer, CustomerNote
from crewslate.customers.schemas import CustomerContent, CustomerResponse, CustomerUpdate, MergeCounts, MergePreview
from crewslate.documents.copies import update_draft_copies
from crewslate.documents.models import Document
from crewslate.jobs.models import Job
from crewslate.records.service import (
    apply_update,
    get_record,
    get_record_or_tombstone,
    reject_tombstone,
    write_tombstones,
)
from crewslate.records.transaction import RequestTransaction, mark_changed


async def preview_merge(session: AsyncSession, business_id: UUID, kept_id: UUID, other_id: UUID) -> MergePreview:
    business = await session.get_one(Business, business_id)
    kept = await get_record_or_tombstone(session, business_id, Customer, kept_id)
    other = await get_record_or_tombstone(session, business_id, Customer, other_id)
    changed_values = _build_changed_values(kept, other, business.country_code)
    return MergePreview(
        customer=CustomerResponse.model_validate(kept).model_copy(update=changed_values),
        counts=MergeCounts(
            job_count=await _count_children(session, other, Job),
            quote_count=await _count_children(session, other, Document, Document.kind == "quote"),
            invoice_count=await _count_children(session, other, Document, Document.kind == "invoice"),
            note_count=await _count_children(session, other, CustomerNote),
        ),
    )


async def merge_customers(transaction: RequestTransaction, kept_id: UUID, other_id: UUID) -> Customer:
    """A repeated merge changes nothing and returns the kept customer."""
    kept = await get_record(transaction, Customer, kept_id)
    other = await get_record_or_tombstone(transaction.session, transaction.business.id, Customer, other_id)
    if transaction.is_replay or other.merged_into_id == kept.id:
        return kept

    changed_values = _build_changed_values(kept, other, transaction.business.country_code)
    apply_update(transaction, kept, CustomerUpdate.model_validate(changed_values | {"updated_at": transaction.now}))
    # The staff of the moved jobs must receive the kept customer, even if none of its fields changed.
    mark_changed(kept)
    await _move_children(transaction.session, other, kept)
    await update_draft_copies(transaction, Job.customer_id == kept.id)
    other.merged_into_id = kept.id
    write_tombstones(transaction, [other], deleted_with_id=other.id)
    return kept


def _build_changed_values(kept: Customer, other: Customer, country_code: str) -> dict[str, object]:
    if kept is other:
        raise InvalidInputError(f"otherId must differ from the kept id, got {other.id}", code="same_customer")
    reject_tombstone(kept)
    reject_tombstone(other)
    kept_content = CustomerContent.model_validate(kept, from_attributes=True)
    other_content = CustomerContent.model_validate(other, from_attributes=True)
    try:
        content = combine_customers(kept_content, other_content, country_code)
    except ValidationError as error:
        fields = {str(detail["loc"][0]): detail["msg"] for detail in error.errors()}
        message = f"merged customer exceeds the limit of: {', '.join(fields)}"
        raise ConflictError(message, code="merge_too_large", fields=fields) from error
    return {field_name: value for field_name, value in content if value != getattr(kept, field_name)}


async def _move_children(session: AsyncSession, source: Customer, target: Customer) -> None:
    # Tombstones move too: an invoice outlives its job, and both must name the same customer.
    parent_key = {"business_id": source.business_id, "customer_id": source.id}
    children: list[Job | Document | CustomerNote] = [
        *await session.scalars(select(Job).filter_by(**parent_key)),
        *await session.scalars(select(Document).filter_by(**parent_key)),
        *await session.scalars(select(CustomerNote).filter_by(**parent_key)),
    ]
    for child in children:
        child.customer_id = target.id


async def _count_children(
    session: AsyncSession,
    customer: Customer,
    model: type[Job | Document | CustomerNote],
    *conditions: ColumnElement[bool],
) -> int:
    query = select(func.count()).where(
        model.business_id == customer.business_id,
        model.customer_id == customer.id,
        model.deleted_at.is_(None),
        *conditions,
    )
    return (await session.execute(query)).scalar_one()
