import re
from collections import Counter
from datetime import UTC, date, datetime, timedelta

import httpx
import pytest
from sqlalchemy import func, select

from crewslate.app import create_app
from crewslate.businesses.models import Business
from crewslate.core.change_notifier import PostgresChangeNotifier
from crewslate.core.context import StorageAdapters
from crewslate.core.database import Database, create_engine
from crewslate.core.errors import ConflictError
from dev.databases import create_temporary_database
from dev.demo.content import read_jobs
from dev.demo.history import generate_history, list_bookings
from dev.demo.seed import DEMO_OWNER_EMAIL, DEMO_STAFF_EMAIL, EMPTY_OWNER_EMAIL, TEST_PASSWORD, seed_demo_data
from dev.demo.working_days import add_working_days
from dev.fake_clock import FakeClock
from dev.settings import build_dev_settings
from tests.support.accounts import log_in_client
from tests.support.records import get_json
from tests.support.work_records import create_staff_member

SUNDAY_MORNING = datetime(2027, 3, 14, 9, 0, tzinfo=UTC)
TODAY = "2027-03-14"


@pytest.fixture(scope="module")
async def feeds():
    """The change feed of each test login, from a database that was seeded twice."""
    async with create_temporary_database() as database_url:
        settings, engine = build_dev_settings(database_url), create_engine(database_url)
        adapters = StorageAdapters(Database(engine), FakeClock(SUNDAY_MORNING), PostgresChangeNotifier(database_url))
        await seed_demo_data(settings, adapters)
        await seed_demo_data(settings, adapters)
        transport = httpx.ASGITransport(create_app(settings, adapters))
        async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
            feeds = {
                email: await get_json(await log_in_client(client, email, TEST_PASSWORD), "/changes")
                for email in (DEMO_OWNER_EMAIL, DEMO_STAFF_EMAIL, EMPTY_OWNER_EMAIL)
            }
        await engine.dispose()
    return feeds


def get_records(feeds, collection, email=DEMO_OWNER_EMAIL):
    return feeds[email]["collections"][collection]["records"]


def test_demo_business_is_on_the_pro_plan(feeds):
    assert feeds[DEMO_OWNER_EMAIL]["business"]["plan"] == "pro"


def test_second_business_is_empty_and_free(feeds):
    feed = feeds[EMPTY_OWNER_EMAIL]

    assert (feed["business"]["plan"], feed["collections"]) == ("free", {})


def test_seeding_twice_creates_the_customers_once(feeds):
    assert len(get_records(feeds, "customers")) == 60


def test_phone_numbers_are_reserved_for_fiction(feeds):
    phones = [re.sub(r"\D", "", phone) for phone in re.findall(r"'phone': '([^']+)'", str(feeds))]

    assert {re.sub(r"^(49|0)(3023125|17139200)\d+$", r"\2", phone) for phone in phones} == {"3023125", "17139200"}


def test_email_addresses_are_reserved_for_examples(feeds):
    assert set(re.findall(r"@[\w.-]+\.(\w+)", str(feeds))) == {"example"}


def test_documents_have_every_status(feeds):
    statuses = {(document["kind"], document["status"]) for document in get_records(feeds, "documents")}

    assert Counter(kind for kind, _ in statuses) == {"quote": 4, "invoice": 4}


def test_two_invoices_are_overdue(feeds):
    invoices = [document for document in get_records(feeds, "documents") if document["kind"] == "invoice"]

    assert sum(invoice["status"] == "sent" and invoice["dueAt"] < TODAY for invoice in invoices) == 2


def test_staff_login_has_appointments_today_even_on_a_sunday(feeds):
    starts = [appointment["start"] for appointment in get_records(feeds, "appointments", DEMO_STAFF_EMAIL)]

    assert {start for start in starts if start.startswith(TODAY)} == {"2027-03-14T07:30:00Z", "2027-03-14T14:00:00Z"}


def test_stairwell_lighting_has_6_of_24_hours_logged(feeds):
    [job] = [job for job in get_records(feeds, "jobs") if job["title"] == "Stairwell lighting"]
    logged_hours = sum(entry["hours"] for entry in get_records(feeds, "timeEntries") if entry["jobId"] == job["id"])

    assert (logged_hours, sum(line["hours"] for line in job["plannedHours"])) == (6, 24)


@pytest.mark.parametrize("today", [date(2027, 1, 1), date(2027, 10, 31), date(2028, 2, 29)])
def test_history_has_four_invoices_in_each_of_the_eleven_past_months(today):
    last_month_end = today - timedelta(days=today.day)
    issue_dates = [add_working_days(today, job.documents[0].day) for job in generate_history(today)]

    invoice_counts = Counter(issue_date.month for issue_date in issue_dates if issue_date <= last_month_end)

    assert list(invoice_counts.values()) == [4] * 11


def test_history_never_double_books_a_member_on_any_date_of_a_month():
    fixed_bookings = set(list_bookings(read_jobs()))
    dates = [date(2028, 1, 1) + timedelta(days=day_count) for day_count in range(31)]

    generated_bookings = {booking for today in dates for booking in list_bookings(generate_history(today))}

    assert generated_bookings & fixed_bookings == set()


async def test_failed_run_creates_no_business(owner_client, settings, adapters):
    await create_staff_member(owner_client, loginName="leo.fischer")

    with pytest.raises(ConflictError):
        await seed_demo_data(settings, adapters)

    async with adapters.database.open_snapshot() as session:
        assert await session.scalar(select(func.count()).select_from(Business)) == 1
