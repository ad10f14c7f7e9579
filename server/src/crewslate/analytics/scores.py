"""Staff scores: punctuality, margin rank and share of the logged hours, over all done jobs."""

import math
from collections import Counter, defaultdict
from collections.abc import Mapping
from datetime import timedelta
from decimal import Decimal
from fractions import Fraction
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, Text, cast, select
from sqlalchemy.ext.asyncio import AsyncConnection

from crewslate.analytics.costs import LabourByJob, load_logged_labour
from crewslate.analytics.json_columns import parse_arrivals, parse_staff_ids
from crewslate.analytics.profit import StaffProfit, calculate_job_profits, calculate_margin, split_profit_by_staff
from crewslate.appointments.models import Appointment
from crewslate.businesses.models import Business
from crewslate.jobs.models import Job, JobAssignment
from crewslate.staff.models import NEUTRAL_SHARE, StaffMember

ON_TIME_WEIGHT = 50
MARGIN_WEIGHT = 30
HOURS_WEIGHT = 20
ARRIVAL_TOLERANCE = timedelta(minutes=15)
NO_DATA_SHARE = Fraction(NEUTRAL_SHARE)


class ScoreParts(NamedTuple):
    done_job_count: int
    on_time_share: Fraction
    margin_percentile: Fraction
    hours_share: Fraction


async def calculate_score_parts(connection: AsyncConnection, business: Business) -> dict[UUID, ScoreParts]:
    member_query = select(StaffMember.id, StaffMember.active).where(StaffMember.business_id == business.id)
    members = (await connection.execute(member_query)).all()
    if not members:
        return {}

    job_ids = select(Job.id).where(Job.business_id == business.id, Job.status == "done", Job.deleted_at.is_(None))
    logged_labour = await load_logged_labour(connection, business, job_ids)
    staff_profits = split_profit_by_staff(await calculate_job_profits(connection, business, job_ids, logged_labour))

    job_counts = await _count_jobs(connection, business, job_ids, logged_labour, staff_profits)
    on_time_shares = await _calculate_on_time_shares(connection, business, job_ids)
    percentiles = _calculate_margin_percentiles(staff_profits, {member.id for member in members if member.active})
    hours_shares = _calculate_hours_shares(logged_labour, set(job_counts))
    return {
        member.id: ScoreParts(
            done_job_count=job_counts.get(member.id, 0),
            on_time_share=on_time_shares.get(member.id, NO_DATA_SHARE),
            margin_percentile=percentiles.get(member.id, NO_DATA_SHARE),
            hours_share=hours_shares.get(member.id, NO_DATA_SHARE),
        )
        for member in members
    }


def set_score(member: StaffMember, parts: ScoreParts) -> None:
    member.done_job_count, on_time_share, margin_percentile, hours_share = parts
    score = ON_TIME_WEIGHT * on_time_share + MARGIN_WEIGHT * margin_percentile + HOURS_WEIGHT * hours_share
    member.score = math.floor(score + Fraction(1, 2))
    member.on_time_share = _round_share(on_time_share)
    member.margin_percentile = _round_share(margin_percentile)
    member.hours_share = _round_share(hours_share)


def _round_share(share: Fraction) -> float:
    """A change that is too small to display gives the member no new revision."""
    return float(round(share, 3))


async def _count_jobs(
    connection: AsyncConnection,
    business: Business,
    job_ids: Select[UUID],
    logged_labour: LabourByJob,
    staff_profits: Mapping[UUID | None, StaffProfit],
) -> dict[UUID, int]:
    """Count, by staff id, the jobs that a member is assigned to or has hours on."""
    assignments = await connection.execute(
        select(JobAssignment.staff_id, JobAssignment.job_id).where(
            JobAssignment.business_id == business.id,
            JobAssignment.is_current,
            JobAssignment.job_id.in_(job_ids),
        )
    )
    job_ids_by_staff = defaultdict(set, {staff_id: set(share.job_ids) for staff_id, share in staff_profits.items()})
    for staff_id, job_id in assignments:
        job_ids_by_staff[staff_id].add(job_id)
    for job_id, job_labour in logged_labour.items():
        for labour in job_labour:
            job_ids_by_staff[labour.staff_id].add(job_id)
    return {staff_id: len(member_job_ids) for staff_id, member_job_ids in job_ids_by_staff.items() if staff_id}


async def _calculate_on_time_shares(
    connection: AsyncConnection, business: Business, job_ids: Select[UUID]
) -> dict[UUID, Fraction]:
    appointments = await connection.execute(
        select(Appointment.start, cast(Appointment.staff_ids, Text), cast(Appointment.arrivals, Text)).where(
            Appointment.business_id == business.id,
            Appointment.deleted_at.is_(None),
            Appointment.job_id.in_(job_ids),
        )
    )
    outcomes_by_staff: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for start, staff_ids_json, arrivals_json in appointments:
        arrivals = parse_arrivals(arrivals_json)
        for staff_id in parse_staff_ids(staff_ids_json):
            if staff_id not in arrivals:
                outcome = "unrecorded"
            elif arrivals[staff_id] - start <= ARRIVAL_TOLERANCE:
                outcome = "on_time"
            else:
                outcome = "late"
            outcomes_by_staff[staff_id][outcome] += 1
    return {
        UUID(staff_id): (outcomes["on_time"] + outcomes["unrecorded"] * NO_DATA_SHARE) / outcomes.total()
        for staff_id, outcomes in outcomes_by_staff.items()
    }


def _calculate_margin_percentiles(
    staff_profits: Mapping[UUID | None, StaffProfit], active_staff_ids: set[UUID]
) -> dict[UUID, Fraction]:
    margins = {
        staff_id: margin
        for staff_id, staff_profit in staff_profits.items()
        if staff_id and (margin := calculate_margin(staff_profit)) is not None
    }
    ranked_staff_ids = margins.keys() & active_staff_ids
    percentiles = {}
    for staff_id, own_margin in margins.items():
        if colleague_margins := [margins[colleague_id] for colleague_id in ranked_staff_ids - {staff_id}]:
            lower_count = sum(colleague_margin < own_margin for colleague_margin in colleague_margins)
            equal_count = colleague_margins.count(own_margin)
            percentiles[staff_id] = (lower_count + Fraction(equal_count, 2)) / len(colleague_margins)
    return percentiles


def _calculate_hours_shares(logged_labour: LabourByJob, staff_ids: set[UUID]) -> dict[UUID, Fraction]:
    hours_by_staff = dict.fromkeys(staff_ids, Decimal(0))
    for job_labour in logged_labour.values():
        for labour in job_labour:
            if labour.staff_id:
                hours_by_staff[labour.staff_id] += labour.hours
    total_hours = Fraction(sum(hours_by_staff.values()))
    if not total_hours:
        return {}
    return {staff_id: Fraction(hours) / total_hours for staff_id, hours in hours_by_staff.items()}
