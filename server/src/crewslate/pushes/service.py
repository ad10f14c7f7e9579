from collections.abc import Sequence
from datetime import datetime
from functools import partial
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.businesses.models import Business
from crewslate.core.caller import Caller
from crewslate.pushes.allocation import DayAllocation, Push, allocate_pushes
from crewslate.pushes.appointments import ReminderSource, load_reminder_sources
from crewslate.pushes.schemas import PushAllocation, PushDay, PushResponse
from crewslate.pushes.tips import get_tip
from crewslate.subscriptions.limits import FREE_PUSHES_PER_DAY, get_plan

ALLOCATION_DAY_COUNT = 30


async def get_push_allocation(session: AsyncSession, caller: Caller, now: datetime) -> PushAllocation:
    business = await session.get_one(Business, caller.business_id)
    sources = (await load_reminder_sources(session, [business.id], now, ALLOCATION_DAY_COUNT))[business.id]
    allocations = allocate_business_pushes(business, sources, now, ALLOCATION_DAY_COUNT)
    visible_sources = {
        source.appointment_id: source for source in sources if caller.is_owner or caller.staff_id in source.staff_ids
    }
    future_pushes = [push for allocation in allocations for push in allocation.pushes if push.due_at > now]

    responses = []
    for push in future_pushes:
        if push.appointment_id in visible_sources:
            responses.append(_build_reminder_response(push, visible_sources[push.appointment_id], business.time_zone))
        elif push.appointment_id is None and caller.is_owner:
            responses.append(_build_tip_response(push))
    days = [_build_push_day(allocation) for allocation in allocations] if caller.is_owner else []
    return PushAllocation(pushes=responses, daily_cap=_get_daily_cap(business, now), days=days)


def allocate_business_pushes(
    business: Business, sources: Sequence[ReminderSource], now: datetime, day_count: int
) -> list[DayAllocation]:
    return allocate_pushes(
        {source.appointment_id: source.start for source in sources},
        time_zone=ZoneInfo(business.time_zone),
        first_date=business.get_local_date(now),
        day_count=day_count,
        get_cap=partial(_get_daily_cap, business),
    )


def _get_daily_cap(business: Business, time: datetime) -> int | None:
    return FREE_PUSHES_PER_DAY if get_plan(business, time) == "free" else None


def _build_reminder_response(push: Push, source: ReminderSource, time_zone: str) -> PushResponse:
    start = source.start.astimezone(ZoneInfo(time_zone))
    return PushResponse(
        id=f"reminder:{push.appointment_id}",
        kind="reminder",
        due_at=push.due_at,
        held=push.is_held,
        title=source.job_title,
        text=f"{start:%a} {start.day} {start:%b} at {start:%H:%M} · {source.customer_name}",
        appointment_id=push.appointment_id,
        appointment_start=source.start,
    )


def _build_tip_response(push: Push) -> PushResponse:
    return PushResponse(
        id=f"tip:{push.original_date}",
        kind="tip",
        due_at=push.due_at,
        held=push.is_held,
        title="Tip of the day",
        text=get_tip(push.original_date).text,
        appointment_id=None,
        appointment_start=None,
    )


def _build_push_day(allocation: DayAllocation) -> PushDay:
    return PushDay(
        date=allocation.date,
        cap=allocation.cap,
        reminder_count=allocation.reminder_count,
        push_count=len(allocation.pushes),
    )
