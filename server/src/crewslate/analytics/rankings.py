from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from crewslate.analytics.profit import JobProfit, calculate_margin, split_profit_by_staff
from crewslate.analytics.revenue import build_revenue_filter
from crewslate.analytics.schemas import JobRankingEntry, StaffRankingEntry
from crewslate.businesses.models import Business
from crewslate.core.money import round_to_cents
from crewslate.customers.models import Customer
from crewslate.documents.models import Document
from crewslate.jobs.models import Job
from crewslate.staff.models import StaffMember

# The app caches the response, so it holds only this many jobs from each end of the ranking.
JOB_LIMIT_PER_END = 50


class JobLabel(NamedTuple):
    title: str
    customer_name: str
    is_job_deleted: bool


async def rank_staff(
    connection: AsyncConnection, business: Business, job_profits: Sequence[JobProfit]
) -> list[StaffRankingEntry]:
    query = select(StaffMember.id, StaffMember.name).where(StaffMember.business_id == business.id)
    names = {member.id: member.name for member in await connection.execute(query)}
    entries = [
        StaffRankingEntry(
            staff_id=staff_id,
            name=names[staff_id] if staff_id else business.name,
            job_count=len(staff_profit.job_ids),
            hours=staff_profit.hours,
            revenue=round_to_cents(staff_profit.revenue),
            profit=round_to_cents(staff_profit.profit),
        )
        for staff_id, staff_profit in split_profit_by_staff(job_profits).items()
    ]
    return sorted(entries, key=lambda entry: (-entry.profit, entry.name))


async def rank_jobs(
    connection: AsyncConnection, business: Business, job_profits: Sequence[JobProfit]
) -> list[JobRankingEntry]:
    ranked_jobs = list(enumerate(sorted(job_profits, key=_build_job_sort_key), start=1))
    del ranked_jobs[JOB_LIMIT_PER_END:-JOB_LIMIT_PER_END]
    labels = await _load_job_labels(connection, business, [job.job_id for _, job in ranked_jobs])
    return [_build_job_entry(rank, job, labels[job.job_id]) for rank, job in ranked_jobs]


def _build_job_sort_key(job: JobProfit) -> tuple[Decimal, int, UUID]:
    """Order by margin, then by profit. Jobs without revenue come last."""
    margin = calculate_margin(job)
    return (Decimal("Infinity") if margin is None else -margin, -job.profit, job.job_id)


async def _load_job_labels(
    connection: AsyncConnection, business: Business, job_ids: list[UUID]
) -> dict[UUID, JobLabel]:
    """A deleted job is labelled from its latest invoice, because the content of a tombstone gets erased."""
    rows = await connection.execute(
        select(Document.job_id, Document.job_title, Document.recipient, Job.deleted_at, Job.title, Customer.name)
        .join(Job, and_(Job.business_id == Document.business_id, Job.id == Document.job_id))
        .join(Customer, and_(Customer.business_id == Job.business_id, Customer.id == Job.customer_id))
        .where(build_revenue_filter(business), Document.job_id.in_(job_ids))
        .order_by(Document.issued_at)
    )
    labels = {}
    for row in rows:
        if row.deleted_at:
            labels[row.job_id] = JobLabel(row.job_title, row.recipient.name, is_job_deleted=True)
        else:
            labels[row.job_id] = JobLabel(row.title, row.name, is_job_deleted=False)
    return labels


def _build_job_entry(rank: int, job: JobProfit, label: JobLabel) -> JobRankingEntry:
    margin = calculate_margin(job)
    return JobRankingEntry(
        rank=rank,
        job_id=job.job_id,
        is_job_deleted=label.is_job_deleted,
        title=label.title,
        customer_name=label.customer_name,
        revenue=job.revenue,
        hours=job.hours,
        hours_source=job.hours_source,
        labour_cost=job.labour_cost,
        material_cost=job.material_cost,
        material_source=job.material_source,
        profit=job.profit,
        margin_pct=None if margin is None else (margin * 100).quantize(Decimal("0.01"), ROUND_HALF_UP),
    )
