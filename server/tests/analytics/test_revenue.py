from datetime import UTC, datetime

import pytest

from tests.analytics.support import get_dashboard, select_fields, send_invoice
from tests.support.work_records import create_document, post_status


async def test_empty_business_has_twelve_months_without_revenue(owner_client):
    dashboard = await get_dashboard(owner_client)

    assert [month["revenue"] for month in dashboard["trend"]] == [0] * 12


async def test_trend_runs_from_eleven_months_ago_to_the_end_of_this_month(pro_client, job):
    for issue_date in ["2026-03-31", "2026-04-01", "2026-04-30", "2027-03-31", "2027-04-01"]:
        await send_invoice(pro_client, job, 1000, issuedAt=issue_date)

    trend = (await get_dashboard(pro_client))["trend"]

    assert [month for month in trend if month["revenue"]] == [
        {"month": "2026-04", "revenue": 2000, "invoiceCount": 2},
        {"month": "2027-03", "revenue": 1000, "invoiceCount": 1},
    ]


async def test_month_is_compared_with_the_same_days_of_the_previous_month(pro_client, job):
    await send_invoice(pro_client, job, 1000, issuedAt="2027-02-15")
    await send_invoice(pro_client, job, 2000, issuedAt="2027-02-16")

    assert (await get_dashboard(pro_client))["previousMonthRevenue"] == 1000


async def test_day_31_is_compared_with_the_whole_of_a_shorter_month(pro_client, job, clock):
    await send_invoice(pro_client, job, 1000, issuedAt="2027-02-28")

    clock.set_time(datetime(2027, 3, 31, 12, tzinfo=UTC))

    assert (await get_dashboard(pro_client))["previousMonthRevenue"] == 1000


@pytest.mark.parametrize(
    ("time", "expected"), [("2027-03-31T21:59:59Z", ("2027-03-31", 1000)), ("2027-03-31T22:00:00Z", ("2027-04-01", 0))]
)
async def test_month_ends_at_midnight_in_the_business_time_zone(pro_client, job, clock, time, expected):
    await send_invoice(pro_client, job, 1000)

    clock.set_time(datetime.fromisoformat(time))

    assert select_fields(await get_dashboard(pro_client), "today", "monthRevenue") == expected


@pytest.mark.parametrize(("status", "expected"), [("paid", (1000, 1)), ("void", (0, 0))])
async def test_paid_invoice_counts_and_void_invoice_does_not(pro_client, job, status, expected):
    await post_status(pro_client, await send_invoice(pro_client, job, 1000), status)

    assert select_fields(await get_dashboard(pro_client), "monthRevenue", "jobCount") == expected


async def test_drafts_and_quotes_are_not_revenue(pro_client, job):
    await create_document(pro_client, job)
    await send_invoice(pro_client, job, 1000, kind="quote")

    assert (await get_dashboard(pro_client))["monthRevenue"] == 0


async def test_invoice_in_another_currency_is_counted_separately(pro_client, job):
    await send_invoice(pro_client, job, 1000)
    await send_invoice(pro_client, job, 2000, currency="CHF")

    dashboard = await get_dashboard(pro_client)

    assert select_fields(dashboard, "currency", "monthRevenue", "otherCurrencyInvoiceCount") == ("EUR", 1000, 1)


async def test_dashboard_excludes_other_tenants(pro_client, job, other_tenant_client):
    await send_invoice(pro_client, job, 1000)

    dashboard = await get_dashboard(other_tenant_client)

    assert select_fields(dashboard, "monthRevenue", "staffRanking", "jobRanking") == (0, [], [])
