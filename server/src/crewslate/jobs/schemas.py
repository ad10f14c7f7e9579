from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewslate.core.fields import MAX_LINE_COUNT, Cents, LineText, NoteText
from crewslate.jobs.models import JobSite, JobStatus, MaterialLine, PlannedHoursLine, ProjectType
from crewslate.records.schemas import UNCHANGED, RecordCreate, RecordResponse, RecordUpdate

PlannedHours = Annotated[list[PlannedHoursLine], Field(max_length=MAX_LINE_COUNT)]
MaterialLines = Annotated[list[MaterialLine], Field(max_length=MAX_LINE_COUNT)]


class JobCreate(RecordCreate):
    customer_id: UUID
    title: LineText
    project_type: ProjectType
    status: JobStatus = "planned"
    description: NoteText | None = None
    site: JobSite = Field(default_factory=JobSite)
    planned_hours: PlannedHours = Field(default_factory=list)
    material_lines: MaterialLines = Field(default_factory=list)
    recommended_price: Cents | None = None


class JobUpdate(RecordUpdate):
    customer_id: UUID = UNCHANGED
    title: LineText = UNCHANGED
    project_type: ProjectType = UNCHANGED
    status: JobStatus = UNCHANGED
    description: NoteText | None = UNCHANGED
    site: JobSite = UNCHANGED
    planned_hours: PlannedHours = UNCHANGED
    material_lines: MaterialLines = UNCHANGED
    recommended_price: Cents | None = UNCHANGED


class JobStaffView(RecordResponse):
    customer_id: UUID
    title: str
    project_type: ProjectType
    status: JobStatus
    description: str | None
    site: JobSite
    planned_hours: list[PlannedHoursLine]
    completed_at: datetime | None


class JobResponse(JobStaffView):
    material_lines: list[MaterialLine]
    recommended_price: int | None
