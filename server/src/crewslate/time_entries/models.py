import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Mapped

from crewslate.records.models import Record, build_table_args


class TimeEntry(Record):
    """An entry without `staff_id` is the owner's."""

    __tablename__ = "time_entries"
    __table_args__ = build_table_args(job_id="jobs", staff_id="staff")

    job_id: Mapped[UUID]
    staff_id: Mapped[UUID | None]
    date: Mapped[datetime.date]
    hours: Mapped[Decimal]
    note: Mapped[str | None]
    # Copied when the entry is stored, so that a pay rise does not rewrite past profit.
    hourly_cost: Mapped[int]
