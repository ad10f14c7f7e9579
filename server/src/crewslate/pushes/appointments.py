"""Reads the appointments that have a reminder."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.appointments.models import Appointment
from crewslate.customers.models import Customer
from crewslate.jobs.models import Job
from crewslate.pushes.allocation import LOOKBACK_DAY_COUNT, REMINDER_LEAD_TIME

# Covers the distance from `now` to midnight in any time zone, a clock change and the lead time.
QUERY_MARGIN = timedelta(hours=27)


class ReminderSource(NamedTuple):
    """Plain columns and no ORM object, because devices fetch their pushes after every sync."""

    business_id: UUID
    appointment_id: UUID
    start: datetime
    staff_ids: list[UUID]
    created_at: datetime
    field_updated_at: dict[str, datetime]
    job_title: str
    customer_name: str


async def load_reminder_sources(
    session: AsyncSession, business_ids: Sequence[UUID], now: datetime, day_count: int
) -> dict[UUID, list[ReminderSource]]:
    """Return, by business id, what the allocation of `day_count` days from `now` depends on."""
    rows = await session.execute(
        select(
            Appointment.business_id,
            Appointment.id,
            Appointment.start,
            Appointment.staff_ids,
            Appointment.created_at,
            Appointment.field_updated_at,
            Job.title,
            Customer.name,
        )
        .join(Job, and_(Job.business_id == Appointment.business_id, Job.id == Appointment.job_id))
        .join(Customer, and_(Customer.business_id == Job.business_id, Customer.id == Job.customer_id))
        .where(
            Appointment.business_id.in_(business_ids),
            Appointment.start >= now - timedelta(days=LOOKBACK_DAY_COUNT) - QUERY_MARGIN,
            Appointment.start < now + timedelta(days=day_count - 1) + QUERY_MARGIN,
            Appointment.deleted_at.is_(None),
            Job.status != "cancelled",
        )
    )
    sources_by_business_id: dict[UUID, list[ReminderSource]] = {business_id: [] for business_id in business_ids}
    for source in map(ReminderSource._make, rows):
        if _is_booked_before_reminder(source):
            sources_by_business_id[source.business_id].append(source)
    return sources_by_business_id


def _is_booked_before_reminder(source: ReminderSource) -> bool:
    """No phone shows a reminder whose time had passed at booking, so it must not count against the cap."""
    booked_at = source.field_updated_at.get("start", source.created_at)
    return booked_at <= source.start - REMINDER_LEAD_TIME
