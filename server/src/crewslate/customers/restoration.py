"""Lists and restores recently deleted customers."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.analytics.score_updates import invalidate_scores
from crewslate.appointments.models import Appointment
from crewslate.core.errors import ConflictError, RecordDeletedError
from crewslate.customers.erasure import RETENTION_PERIOD
from crewslate.customers.models import Customer, CustomerNote
from crewslate.customers.schemas import DeletedCustomer, RestoreCounts
from crewslate.documents.copies import update_draft_copies
from crewslate.documents.models import Document
from crewslate.jobs.models import Job
from crewslate.records.models import Record
from crewslate.records.schemas import Page
from crewslate.records.service import get_record_or_tombstone, reject_tombstone
from crewslate.records.transaction import RequestTransaction
from crewslate.subscriptions.limits import check_plan_limit
from crewslate.time_entries.models import TimeEntry

_CHILD_MODEL_BY_COUNT_NAME: dict[str, type[Record]] = {
    "job_count": Job,
    "appointment_count": Appointment,
    "time_entry_count": TimeEntry,
    "quote_count": Document,
    "note_count": CustomerNote,
}


async def list_deleted_customers(
    session: AsyncSession, business_id: UUID, now: datetime, page_token: UUID | None, page_size: int
) -> Page[DeletedCustomer]:
    """Return the restorable customers, most recently deleted first."""
    query = select(Customer.id, Customer.name, Customer.company, Customer.deleted_at).where(
        Customer.business_id == business_id,
        Customer.deleted_at > now - RETENTION_PERIOD,
        Customer.erased_at.is_(None),
        Customer.merged_into_id.is_(None),
    )
    if page_token:
        first = await get_record_or_tombstone(session, business_id, Customer, page_token)
        # If that customer has been restored meanwhile, the listing restarts and so omits nobody.
        query = query.where(tuple_(Customer.deleted_at, Customer.id) <= (first.deleted_at or now, first.id))
    query = query.order_by(Customer.deleted_at.desc(), Customer.id.desc()).limit(page_size + 1)
    rows = (await session.execute(query)).mappings().all()

    counts_by_id = await _count_deleted_children(session, business_id, [row["id"] for row in rows])
    return Page(
        items=[
            DeletedCustomer(**row, erases_at=row["deleted_at"] + RETENTION_PERIOD, counts=counts_by_id[row["id"]])
            for row in rows[:page_size]
        ],
        next_page_token=rows[page_size]["id"] if len(rows) > page_size else None,
    )


async def restore_customer(transaction: RequestTransaction, customer_id: UUID) -> Customer:
    """Restore the customer and the records that its deletion removed. A repeated restore changes nothing."""
    session, business_id = transaction.session, transaction.business.id
    customer = await get_record_or_tombstone(session, business_id, Customer, customer_id)
    if transaction.is_replay or customer.deleted_at is None:
        reject_tombstone(customer)
        return customer
    if customer.merged_into_id:
        raise ConflictError(f"customer {customer_id} was merged into {customer.merged_into_id}", code="customer_merged")
    if customer.erased_at or customer.deleted_at <= transaction.now - RETENTION_PERIOD:
        message = f"customer {customer_id} was deleted more than {RETENTION_PERIOD.days} days ago"
        raise RecordDeletedError(message, code="restore_expired")

    records: list[Record] = [customer]
    for model in _CHILD_MODEL_BY_COUNT_NAME.values():
        records += await session.scalars(select(model).filter_by(business_id=business_id, deleted_with_id=customer_id))
    jobs = [record for record in records if isinstance(record, Job)]
    await check_plan_limit(transaction, "customers")
    await check_plan_limit(transaction, "jobs", added_count=len(jobs))

    for record in records:
        record.deleted_at = None
        record.deleted_with_id = None
    # The business profile may have changed while the draft quotes were deleted.
    await update_draft_copies(transaction, Job.customer_id == customer_id)
    if any(job.status == "done" for job in jobs):
        invalidate_scores(transaction)
    return customer


async def _count_deleted_children(
    session: AsyncSession, business_id: UUID, customer_ids: list[UUID]
) -> dict[UUID, RestoreCounts]:
    counts: Counter[tuple[UUID | None, str]] = Counter()
    for count_name, model in _CHILD_MODEL_BY_COUNT_NAME.items():
        rows = await session.execute(
            select(model.deleted_with_id, func.count())
            .where(model.business_id == business_id, model.deleted_with_id.in_(customer_ids))
            .group_by(model.deleted_with_id)
        )
        counts.update({(customer_id, count_name): record_count for customer_id, record_count in rows})
    return {
        customer_id: RestoreCounts(**{name: counts[customer_id, name] for name in _CHILD_MODEL_BY_COUNT_NAME})
        for customer_id in customer_ids
    }
