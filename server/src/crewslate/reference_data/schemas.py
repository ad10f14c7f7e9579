from crewslate.core.schemas import ResponseSchema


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
