from datetime import date, datetime
from typing import Literal
from uuid import UUID

from crewslate.core.schemas import ResponseSchema


class Tip(ResponseSchema):
    """`day` is the day of the month on which the tip is pushed."""

    id: str
    day: int
    text: str


class PushResponse(ResponseSchema):
    """`id` stays the same when the push moves. A `held` push exceeded its day's cap and is due the next morning."""

    id: str
    kind: Literal["reminder", "tip"]
    due_at: datetime
    held: bool
    title: str
    text: str
    appointment_id: UUID | None
    appointment_start: datetime | None


class PushDay(ResponseSchema):
    """A day in the business's time zone. It has room for a new reminder if `cap` is null or above `reminderCount`.

    Reminders take precedence over the held pushes and the tip, which `pushCount` includes.
    """

    date: date
    cap: int | None
    reminder_count: int
    push_count: int


class PushAllocation(ResponseSchema):
    """`pushes` are the caller's future pushes in time order. `dailyCap` is the current plan's, or null for no cap.

    Staff receive the reminders of their own appointments, no tips and no `days`.
    """

    pushes: list[PushResponse]
    daily_cap: int | None
    days: list[PushDay]
