"""Labour and material costs by job id. In each function, `job_ids` is a subquery that selects the jobs."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, Select, Text, cast, exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from crewslate.analytics.json_columns import parse_material_lines
from crewslate.analytics.revenue import build_revenue_filter
from crewslate.businesses.models import Business
from crewslate.core.money import round_to_cents
from crewslate.documents.models import Document
from crewslate.jobs.models import Job
from crewslate.staff.models import StaffMember
from crewslate.time_entries.models import TimeEntry


class Labour(NamedTuple):
    """Hours of one person on one job. `staff_id` is None for the owner."""

    staff_id: UUID | None
    hours: Decimal
    cost: int


LabourByJob = dict[UUID, list[Labour]]


async def load_logged_labour(connection: AsyncConnection, business: Business, job_ids: Select[UUID]) -> LabourByJob:
    # Integer arithmetic that rounds each entry half up, because SQLite computes decimals in floating point.
    hour_hundredths = cast(func.round(TimeEntry.hours * 100), BigInteger)
    entry_cost = (hour_hundredths * TimeEntry.hourly_cost + 50) // 100
    rows = await connection.execute(
        select(TimeEntry.job_id, TimeEntry.staff_id, func.sum(TimeEntry.hours), cast(func.sum(entry_cost), BigInteger))
        .where(TimeEntry.business_id == business.id, TimeEntry.deleted_at.is_(None), TimeEntry.job_id.in_(job_ids))
        .group_by(TimeEntry.job_id, TimeEntry.staff_id)
    )
    labour_by_job = defaultdict(list)
    for job_id, staff_id, hours, cost in rows:
        labour_by_job[job_id].append(Labour(staff_id, hours, cost))
    return dict(labour_by_job)


async def load_invoiced_labour(connection: AsyncConnection, business: Business, job_ids: Select[UUID]) -> LabourByJob:
    """Return the invoiced hours, at the current hourly costs, of the jobs that have no logged hours."""
    hourly_costs = await _load_hourly_costs(connection, business)
    has_logged_hours = exists().where(
        TimeEntry.business_id == business.id, TimeEntry.job_id == Document.job_id, TimeEntry.deleted_at.is_(None)
    )
    rows = await connection.execute(
        select(Document.job_id, Document.labour_lines).where(
            build_revenue_filter(business), Document.job_id.in_(job_ids), ~has_logged_hours
        )
    )
    labour_by_job = defaultdict(list)
    for job_id, labour_lines in rows:
        for line in labour_lines:
            cost = round_to_cents(line.hours * hourly_costs[line.staff_id])
            labour_by_job[job_id].append(Labour(line.staff_id, line.hours, cost))
    return dict(labour_by_job)


async def load_job_material_costs(
    connection: AsyncConnection, business: Business, job_ids: Select[UUID]
) -> Counter[UUID]:
    """Return the materials that the jobs list themselves. A job without revenue has no profit, and is skipped."""
    has_revenue = exists().where(build_revenue_filter(business), Document.job_id == Job.id)
    query = _select_jobs_with_materials(business).where(Job.id.in_(job_ids), has_revenue)
    return _sum_material_costs(await connection.execute(query.add_columns(cast(Job.material_lines, Text))))


async def load_invoiced_material_costs(
    connection: AsyncConnection, business: Business, job_ids: Select[UUID]
) -> Counter[UUID]:
    """Return the invoiced materials, before the margin, of the jobs that list no materials themselves."""
    has_job_materials = _select_jobs_with_materials(business).where(Job.id == Document.job_id).exists()
    query = select(Document.job_id, cast(Document.material_lines, Text)).where(
        build_revenue_filter(business), Document.job_id.in_(job_ids), ~has_job_materials
    )
    return _sum_material_costs(await connection.execute(query))


async def _load_hourly_costs(connection: AsyncConnection, business: Business) -> dict[UUID | None, int]:
    query = select(StaffMember.id, StaffMember.hourly_cost).where(StaffMember.business_id == business.id)
    staff_costs = {member.id: member.hourly_cost for member in await connection.execute(query)}
    return {None: business.default_hourly_rate or 0, **staff_costs}


def _select_jobs_with_materials(business: Business) -> Select[UUID]:
    return select(Job.id).where(
        Job.business_id == business.id, Job.deleted_at.is_(None), func.json_array_length(Job.material_lines) > 0
    )


def _sum_material_costs(rows: Iterable[tuple[UUID, str]]) -> Counter[UUID]:
    cost_by_job: Counter[UUID] = Counter()
    for job_id, material_lines_json in rows:
        material_lines = parse_material_lines(material_lines_json)
        cost_by_job[job_id] += sum(round_to_cents(line.qty * line.unit_price) for line in material_lines)
    return cost_by_job
