from datetime import date

from crewslate.core.schemas import ResponseSchema
from crewslate.jobs.models import ProjectType


class MarketRateResponse(ResponseSchema):
    """An indicative estimate. It applies only to a business that uses `currency`."""

    project_type: ProjectType
    currency: str
    median_hourly: int
    updated_at: date


class FreeLimits(ResponseSchema):
    staff: int
    customers: int
    jobs: int
    push_per_day: int


class AppConfig(ResponseSchema):
    min_version: str
    free_limits: FreeLimits
    staff_login_domain: str
    contact_email: str | None
