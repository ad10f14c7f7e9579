from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from crewslate.analytics.profit import CostSource
from crewslate.core.fields import DecimalNumber
from crewslate.core.schemas import ResponseSchema


class MonthlyRevenue(ResponseSchema):
    month: str = Field(description="YYYY-MM")
    revenue: int
    invoice_count: int


class StaffRankingEntry(ResponseSchema):
    """A person's share, by hours, of the ranked jobs. The owner has no `staffId`, and the business's name."""

    staff_id: UUID | None
    name: str
    job_count: int
    hours: DecimalNumber
    revenue: int
    profit: int


class JobRankingEntry(ResponseSchema):
    """A job over all its sent and paid invoices. `marginPct` is null when `revenue` is 0."""

    rank: int
    job_id: UUID
    is_job_deleted: bool
    title: str
    customer_name: str
    revenue: int
    hours: DecimalNumber
    hours_source: CostSource
    labour_cost: int
    material_cost: int
    material_source: CostSource
    profit: int
    margin_pct: DecimalNumber | None


class Dashboard(ResponseSchema):
    currency: str
    generated_at: datetime
    today: date
    month_revenue: int
    previous_month_revenue: int = Field(description="Revenue of the previous month up to today's day of the month.")
    trend: list[MonthlyRevenue] = Field(description="12 months, ending with the current one.")
    staff_ranking: list[StaffRankingEntry] = Field(description="Highest profit first.")
    job_ranking: list[JobRankingEntry] = Field(description="Highest margin first: the best 50 and the worst 50 jobs.")
    job_count: int = Field(description="Jobs with a sent or paid invoice in the months of `trend`.")
    other_currency_invoice_count: int = Field(description="Invoices in the months of `trend` that no figure includes.")
