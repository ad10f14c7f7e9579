from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from crewslate.analytics import revenue
from crewslate.analytics.costs import load_logged_labour
from crewslate.analytics.profit import calculate_job_profits
from crewslate.analytics.rankings import rank_jobs, rank_staff
from crewslate.analytics.schemas import Dashboard, MonthlyRevenue
from crewslate.businesses.models import Business
from crewslate.documents.models import Document

TREND_MONTH_COUNT = 12


async def build_dashboard(connection: AsyncConnection, business: Business, now: datetime) -> Dashboard:
    today = business.get_local_date(now)
    month_starts = [_get_month_start(today, month_offset) for month_offset in range(1 - TREND_MONTH_COUNT, 1)]
    period_filter = and_(Document.issued_at >= month_starts[0], Document.issued_at < _get_month_start(today, 1))

    daily_revenue = await revenue.list_daily_revenue(connection, business, period_filter)
    trend = [_sum_month(daily_revenue, month_start) for month_start in month_starts]
    comparable_days = [entry for entry in daily_revenue if entry.day.day <= today.day]

    job_ids = select(Document.job_id).where(revenue.build_revenue_filter(business), period_filter)
    logged_labour = await load_logged_labour(connection, business, job_ids)
    job_profits = await calculate_job_profits(connection, business, job_ids, logged_labour)

    return Dashboard(
        currency=business.currency,
        generated_at=now,
        today=today,
        month_revenue=trend[-1].revenue,
        previous_month_revenue=_sum_month(comparable_days, _get_month_start(today, -1)).revenue,
        trend=trend,
        staff_ranking=await rank_staff(connection, business, job_profits),
        job_ranking=await rank_jobs(connection, business, job_profits),
        job_count=len(job_profits),
        other_currency_invoice_count=await revenue.count_other_currency_invoices(connection, business, period_filter),
    )


def _get_month_start(day: date, month_offset: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


def _sum_month(daily_revenue: Sequence[revenue.DailyRevenue], month_start: date) -> MonthlyRevenue:
    entries = [entry for entry in daily_revenue if entry.day.replace(day=1) == month_start]
    return MonthlyRevenue(
        month=f"{month_start:%Y-%m}",
        revenue=sum(entry.revenue for entry in entries),
        invoice_count=sum(entry.invoice_count for entry in entries),
    )
