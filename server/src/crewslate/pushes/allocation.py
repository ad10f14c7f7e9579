"""Decides which pushes a business gets on which calendar day."""

from collections import defaultdict
from collections.abc import Callable, Mapping
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

REMINDER_LEAD_TIME = timedelta(minutes=60)
MORNING_PUSH_TIME = time(8)
# Whether yesterday's tip was held depends on the reminders that were held the day before.
LOOKBACK_DAY_COUNT = 2


@dataclass(frozen=True)
class Push:
    """A push without `appointment_id` is the tip of `original_date`. A held push is due a day after that date."""

    appointment_id: UUID | None
    original_date: date
    due_at: datetime
    is_held: bool = False


@dataclass(frozen=True)
class DayAllocation:
    """`reminder_count` counts the reminders that originate on `date`, including those that exceed `cap`."""

    date: date
    cap: int | None
    reminder_count: int
    pushes: list[Push]


def allocate_pushes(
    start_by_appointment_id: Mapping[UUID, datetime],
    time_zone: ZoneInfo,
    first_date: date,
    day_count: int,
    get_cap: Callable[[datetime], int | None],
) -> list[DayAllocation]:
    """Fill each day up to the cap that `get_cap` returns for its midnight. None is no cap.

    The priority is: the day's reminders in time order, the pushes held from the day before, the tip. A push over the
    cap is held for one day only. A held tip replaces the next day's tip.
    """
    reminders_by_date = _group_reminders(start_by_appointment_id, time_zone)
    allocations = []
    overflow: list[Push] = []
    for day_offset in range(-LOOKBACK_DAY_COUNT, day_count):
        day = first_date + timedelta(days=day_offset)
        morning = datetime.combine(day, MORNING_PUSH_TIME, time_zone).astimezone(UTC)
        reminders = reminders_by_date.get(day, [])
        candidates = [*reminders, *(replace(push, due_at=morning, is_held=True) for push in overflow)]
        if all(push.appointment_id for push in overflow):
            candidates.append(Push(appointment_id=None, original_date=day, due_at=morning))

        cap = get_cap(datetime.combine(day, time.min, time_zone))
        pushes = candidates[:cap]
        overflow = [push for push in candidates[len(pushes) :] if not push.is_held]
        allocations.append(DayAllocation(day, cap, len(reminders), sorted(pushes, key=lambda push: push.due_at)))
    return allocations[LOOKBACK_DAY_COUNT:]


def _group_reminders(start_by_appointment_id: Mapping[UUID, datetime], time_zone: ZoneInfo) -> dict[date, list[Push]]:
    reminders_by_date = defaultdict(list)
    # The id breaks ties, so that every request holds the same one of two simultaneous reminders.
    for start, appointment_id in sorted((start, key) for key, start in start_by_appointment_id.items()):
        due_at = start.astimezone(UTC) - REMINDER_LEAD_TIME
        day = due_at.astimezone(time_zone).date()
        reminders_by_date[day].append(Push(appointment_id, day, due_at))
    return reminders_by_date
