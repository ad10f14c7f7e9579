import pytest

from tests.support.records import create_job, create_note, get_json
from tests.support.work_records import create_appointment, create_document, create_time_entry

BASE_FIELDS = {"id", "createdAt", "updatedAt"}
# An allowlist, so that a new money field fails the test whatever its name.
VISIBLE_FIELDS = {
    "customers": {"name", "company", "phone"},
    "staff": {"name"},
    "jobs": {"customerId", "title", "projectType", "status", "description", "site", "plannedHours", "completedAt"},
    "appointments": {"jobId", "staffIds", "start", "durationMin", "unreadBy", "arrivals"},
    "timeEntries": {"jobId", "staffId", "date", "hours", "note"},
}
PATHS = {collection: f"/{collection}" for collection in VISIBLE_FIELDS} | {"timeEntries": "/time-entries"}


@pytest.fixture
async def own_records(owner_client, member, colleague, job, appointment):
    """Fills every collection, for `member` and for a colleague, and returns the member's records."""
    other_job = await create_job(owner_client)
    await create_appointment(owner_client, other_job, staffIds=[colleague["id"]])
    await create_appointment(owner_client, job, staffIds=[colleague["id"]])
    await create_time_entry(owner_client, job, staffId=colleague["id"])
    customer = {"id": job["customerId"]}
    await create_job(owner_client, customer)
    await create_note(owner_client, customer)
    await create_document(owner_client, job)
    time_entry = await create_time_entry(owner_client, job, staffId=member["id"])
    return {"customers": customer, "staff": member, "jobs": job, "appointments": appointment, "timeEntries": time_entry}


def get_field_names(*records):
    return {field_name for record in records for field_name in record} - BASE_FIELDS


async def test_change_feed_has_only_staff_collections_and_fields(staff_client, own_records):
    collections = (await get_json(staff_client, "/changes"))["collections"]

    assert {name: get_field_names(*changes["records"]) for name, changes in collections.items()} == VISIBLE_FIELDS


async def test_change_feed_has_no_business_rates(staff_client):
    assert set((await get_json(staff_client, "/changes"))["business"]) == {"id", "name", "timeZone", "countryCode"}


@pytest.mark.parametrize("collection", VISIBLE_FIELDS)
async def test_read_routes_have_only_staff_fields(staff_client, own_records, collection):
    page = await get_json(staff_client, PATHS[collection])
    record = await get_json(staff_client, f"{PATHS[collection]}/{own_records[collection]['id']}")

    assert get_field_names(record, *page["items"]) == VISIBLE_FIELDS[collection]


@pytest.mark.parametrize("collection", ["customers", "jobs", "appointments", "timeEntries"])
async def test_change_feed_has_only_own_records(staff_client, own_records, collection):
    records = (await get_json(staff_client, "/changes"))["collections"][collection]["records"]

    assert [record["id"] for record in records] == [own_records[collection]["id"]]


@pytest.mark.parametrize("collection", ["customers", "jobs", "appointments", "timeEntries"])
async def test_list_has_only_own_records(staff_client, own_records, collection):
    page = await get_json(staff_client, PATHS[collection])

    assert [record["id"] for record in page["items"]] == [own_records[collection]["id"]]


@pytest.mark.parametrize("path", ["/jobs/{id}", "/customers/{customerId}"])
async def test_unassigned_job_and_its_customer_are_404(staff_client, job, path):
    assert (await staff_client.get(path.format(**job))).status_code == 404
