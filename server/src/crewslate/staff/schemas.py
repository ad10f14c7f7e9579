from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewslate.core.fields import Cents, EmailText, LineText
from crewslate.jobs.models import ProjectType
from crewslate.records.schemas import UNCHANGED, RecordCreate, RecordResponse, RecordUpdate

LoginName = Annotated[str, Field(pattern=r"^[a-z0-9.]{3,30}$")]
Skills = Annotated[list[ProjectType], Field(max_length=6)]


class StaffCreate(RecordCreate):
    name: LineText
    login_name: LoginName
    email: EmailText | None = None
    hourly_cost: Cents
    hourly_rate: Cents
    skills: Skills = Field(default_factory=list)


class StaffUpdate(RecordUpdate):
    name: LineText = UNCHANGED
    email: EmailText | None = UNCHANGED
    hourly_cost: Cents = UNCHANGED
    hourly_rate: Cents = UNCHANGED
    skills: Skills = UNCHANGED
    active: bool = UNCHANGED


class ColleagueResponse(RecordResponse):
    name: str


class StaffResponse(ColleagueResponse):
    login_email: str
    auth_uid: UUID
    email: str | None
    hourly_cost: int
    hourly_rate: int
    skills: list[ProjectType]
    active: bool
    score: int
    on_time_share: float
    margin_percentile: float
    hours_share: float
    done_job_count: int


class StaffCredentialsResponse(StaffResponse):
    """`password` is returned once. A repeated create has none."""

    password: str | None
