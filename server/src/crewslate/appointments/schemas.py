from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from crewslate.core.fields import Timestamp
from crewslate.core.schemas import RequestSchema
from crewslate.records.schemas import UNCHANGED, RecordCreate, RecordResponse, RecordUpdate

MAX_DURATION_MIN = 24 * 60


def _remove_duplicates(staff_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(staff_ids))


StaffIds = Annotated[list[UUID], Field(max_length=100), AfterValidator(_remove_duplicates)]
DurationMin = Annotated[int, Field(gt=0, le=MAX_DURATION_MIN)]


class AppointmentCreate(RecordCreate):
    job_id: UUID
    staff_ids: StaffIds = Field(default_factory=list)
    start: Timestamp
    duration_min: DurationMin


class AppointmentUpdate(RecordUpdate):
    job_id: UUID = UNCHANGED
    staff_ids: StaffIds = UNCHANGED
    start: Timestamp = UNCHANGED
    duration_min: DurationMin = UNCHANGED


class AppointmentResponse(RecordResponse):
    """`unreadBy` holds staff ids and the owner's user id. `arrivals` maps a staff id to the arrival time.

    A staff member receives only their own entry of each.
    """

    job_id: UUID
    staff_ids: list[UUID]
    start: datetime
    duration_min: int
    unread_by: list[UUID]
    arrivals: dict[UUID, datetime]


class ReadRequest(RequestSchema):
    """`start` is the start time that the device showed."""

    start: Timestamp


class ArrivalRequest(RequestSchema):
    arrived_at: Timestamp
