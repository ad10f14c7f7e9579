from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from crewslate.core.fields import AddressText, Cents, Hours, LineText, Quantity
from crewslate.core.models import Base, TypedJson
from crewslate.core.schemas import RequestSchema
from crewslate.records.models import Record, build_table_args

ProjectType = Literal["repair", "installation", "cleaning", "garden", "consulting", "other"]
JobStatus = Literal["planned", "active", "done", "cancelled"]


class JobSite(RequestSchema):
    address: AddressText | None = None
    access_note: AddressText | None = None


class PlannedHoursLine(RequestSchema):
    """A line without `staffId` is the owner's."""

    staff_id: UUID | None = None
    hours: Hours


class MaterialLine(RequestSchema):
    name: LineText
    qty: Quantity
    unit: LineText | None = None
    unit_price: Cents


class Job(Record):
    __tablename__ = "jobs"
    __table_args__ = build_table_args(customer_id="customers")

    customer_id: Mapped[UUID]
    title: Mapped[str]
    project_type: Mapped[ProjectType] = mapped_column(Text)
    status: Mapped[JobStatus] = mapped_column(Text)
    description: Mapped[str | None]
    site: Mapped[JobSite] = mapped_column(TypedJson(JobSite))
    planned_hours: Mapped[list[PlannedHoursLine]] = mapped_column(TypedJson(list[PlannedHoursLine]))
    material_lines: Mapped[list[MaterialLine]] = mapped_column(TypedJson(list[MaterialLine]))
    recommended_price: Mapped[int | None]
    completed_at: Mapped[datetime | None]


class JobAssignment(Base):
    """A staff member whom the job's planned hours or appointments name (`is_current`), or once named."""

    __tablename__ = "job_assignments"
    __table_args__ = (
        ForeignKeyConstraint(["business_id", "job_id"], ["jobs.business_id", "jobs.id"], ondelete="CASCADE"),
        ForeignKeyConstraint(["business_id", "staff_id"], ["staff.business_id", "staff.id"], ondelete="CASCADE"),
        Index(None, "staff_id"),
    )

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), primary_key=True)
    job_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    is_current: Mapped[bool]
