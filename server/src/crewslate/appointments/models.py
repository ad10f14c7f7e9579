from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from crewslate.core.models import TypedJson
from crewslate.records.models import Record, build_table_args


class Appointment(Record):
    __tablename__ = "appointments"
    __table_args__ = (*build_table_args(job_id="jobs"), Index(None, "business_id", "start"))

    job_id: Mapped[UUID]
    staff_ids: Mapped[list[UUID]] = mapped_column(TypedJson(list[UUID]))
    start: Mapped[datetime]
    duration_min: Mapped[int]
    # Staff ids, and the owner's user id.
    unread_by: Mapped[list[UUID]] = mapped_column(TypedJson(list[UUID]))
    # Arrival times by staff id.
    arrivals: Mapped[dict[UUID, datetime]] = mapped_column(TypedJson(dict[UUID, datetime]), default=dict)
