"""Revenue: the `total` of sent and paid invoices in the business's currency, by `issued_at`."""

from datetime import date
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from crewslate.businesses.models import Business
from crewslate.documents.models import Document

REVENUE_STATUSES = ("sent", "paid")


class DailyRevenue(NamedTuple):
    day: date
    revenue: int
    invoice_count: int


def is_revenue(document: Document) -> bool:
    return document.kind == "invoice" and document.status in REVENUE_STATUSES


def build_revenue_filter(business: Business) -> ColumnElement[bool]:
    return and_(_build_invoice_filter(business), Document.currency == business.currency)


async def list_daily_revenue(
    connection: AsyncConnection, business: Business, period_filter: ColumnElement[bool]
) -> list[DailyRevenue]:
    rows = await connection.execute(
        select(Document.issued_at, func.sum(Document.total), func.count())
        .where(build_revenue_filter(business), period_filter)
        .group_by(Document.issued_at)
    )
    return [DailyRevenue(day, int(revenue), invoice_count) for day, revenue, invoice_count in rows]


async def count_other_currency_invoices(
    connection: AsyncConnection, business: Business, period_filter: ColumnElement[bool]
) -> int:
    query = select(func.count()).where(
        _build_invoice_filter(business), Document.currency != business.currency, period_filter
    )
    return (await connection.execute(query)).scalar_one()


def _build_invoice_filter(business: Business) -> ColumnElement[bool]:
    return and_(Document.business_id == business.id, Document.kind == "invoice", Document.status.in_(REVENUE_STATUSES))
