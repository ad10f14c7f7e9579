from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from crewslate.core.models import TypedJson
from crewslate.jobs.models import ProjectType
from crewslate.records.models import Record, build_table_args

INITIAL_SCORE = 50
NEUTRAL_SHARE = 0.5


class StaffMember(Record):
    __tablename__ = "staff"
    __table_args__ = build_table_args()

    name: Mapped[str]
    login_name: Mapped[str]
    login_email: Mapped[str]
    auth_uid: Mapped[UUID]
    email: Mapped[str | None]
    hourly_cost: Mapped[int]
    hourly_rate: Mapped[int]
    skills: Mapped[list[ProjectType]] = mapped_column(TypedJson(list[ProjectType]))
    active: Mapped[bool] = mapped_column(default=True)

    score: Mapped[int] = mapped_column(default=INITIAL_SCORE)
    on_time_share: Mapped[float] = mapped_column(default=NEUTRAL_SHARE)
    margin_percentile: Mapped[float] = mapped_column(default=NEUTRAL_SHARE)
    hours_share: Mapped[float] = mapped_column(default=NEUTRAL_SHARE)
    done_job_count: Mapped[int] = mapped_column(default=0)
