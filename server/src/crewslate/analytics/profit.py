"""The one profit calculation, shared by the dashboard and the staff scores. Amounts are in cents."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from crewslate.analytics import costs
from crewslate.analytics.revenue import build_revenue_filter
from crewslate.businesses.models import Business
from crewslate.documents.models import Document

# "logged" is what the job itself records: its time entries or its material lines.
CostSource = Literal["logged", "invoiced"]


@dataclass(slots=True)
class JobProfit:
    job_id: UUID
    revenue: int
    labour: list[costs.Labour]
    labour_cost: int
    hours: Decimal
    hours_source: CostSource
    material_cost: int
    material_source: CostSource

    @property
    def profit(self) -> int:
        return self.revenue - self.labour_cost - self.material_cost


@dataclass(slots=True)
class StaffProfit:
    """One person's share of their jobs. The amounts are unrounded, so that equal margins stay equal."""

    hours: Decimal = Decimal(0)
    revenue: Decimal = Decimal(0)
    profit: Decimal = Decimal(0)
    job_ids: set[UUID] = field(default_factory=set)


async def calculate_job_profits(
    connection: AsyncConnection, business: Business, job_ids: Select[UUID], logged_labour: costs.LabourByJob
) -> list[JobProfit]:
    """Return the profit of each job in `job_ids` that has a sent or paid invoice, over all its invoices."""
    invoiced_labour = await costs.load_invoiced_labour(connection, business, job_ids)
    job_material_costs = await costs.load_job_material_costs(connection, business, job_ids)
    invoiced_material_costs = await costs.load_invoiced_material_costs(connection, business, job_ids)
    revenue_rows = await connection.execute(
        select(Document.job_id, func.sum(Document.total))
        .where(build_revenue_filter(business), Document.job_id.in_(job_ids))
        .group_by(Document.job_id)
    )
    job_profits = []
    for job_id, revenue in revenue_rows:
        labour = logged_labour.get(job_id) or invoiced_labour.get(job_id, [])
        job_profits.append(
            JobProfit(
                job_id=job_id,
                revenue=int(revenue),
                labour=labour,
                labour_cost=sum(item.cost for item in labour),
                hours=Decimal(sum(item.hours for item in labour)),
                hours_source="logged" if job_id in logged_labour else "invoiced",
                material_cost=job_material_costs.get(job_id, invoiced_material_costs[job_id]),
                material_source="logged" if job_id in job_material_costs else "invoiced",
            )
        )
    return job_profits


def split_profit_by_staff(job_profits: Iterable[JobProfit]) -> dict[UUID | None, StaffProfit]:
    """Split each job by its hours. The key None is the owner."""
    staff_profits: defaultdict[UUID | None, StaffProfit] = defaultdict(StaffProfit)
    for job in job_profits:
        for labour in job.labour:
            staff_profit = staff_profits[labour.staff_id]
            staff_profit.hours += labour.hours
            staff_profit.revenue += job.revenue * labour.hours / job.hours
            staff_profit.profit += job.profit * labour.hours / job.hours
            staff_profit.job_ids.add(job.job_id)
    return dict(staff_profits)


def calculate_margin(figures: JobProfit | StaffProfit) -> Decimal | None:
    """Return profit ÷ revenue, or None without revenue."""
    # Rounding removes the error that the division by hours leaves in the last digits.
    return round(Decimal(figures.profit) / figures.revenue, 12) if figures.revenue else None
