import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewslate.core.fields import ROUND_TO_HUNDREDTHS, CalendarDate, DecimalNumber, NoteText
from crewslate.records.schemas import UNCHANGED, RecordCreate, RecordResponse, RecordUpdate

LoggedHours = Annotated[
    DecimalNumber, Field(gt=0, le=24, multiple_of=Decimal("0.25"), decimal_places=2), ROUND_TO_HUNDREDTHS
]


class TimeEntryCreate(RecordCreate):
    """Without `staffId`, the entry is the caller's own."""

    job_id: UUID
    staff_id: UUID | None = None
    date: CalendarDate
    hours: LoggedHours
    note: NoteText | None = None


class TimeEntryUpdate(RecordUpdate):
    date: CalendarDate = UNCHANGED
    hours: LoggedHours = UNCHANGED
    note: NoteText | None = UNCHANGED


class TimeEntryStaffView(RecordResponse):
    job_id: UUID
    staff_id: UUID | None
    date: datetime.date
    hours: DecimalNumber
    note: str | None


class TimeEntryResponse(TimeEntryStaffView):
    hourly_cost: int
