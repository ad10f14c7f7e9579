import asyncio

import pytest

from tests.support.records import FUTURE_TIME, build_idempotency_header, get_json, patch_record
from tests.support.work_records import build_time_entry_payload, create_time_entry


@pytest.fixture
async def entry(staff_client, job, appointment):
    return await create_time_entry(staff_client, job)


async def list_hours(client):
    return [entry["hours"] for entry in (await get_json(client, "/time-entries"))["items"]]


async def test_entry_belongs_to_the_caller(entry, member):
    assert entry["staffId"] == member["id"]


async def test_write_responses_have_no_hourly_cost(staff_client, entry):
    corrected_entry = (await patch_record(staff_client, f"/time-entries/{entry['id']}", hours=3)).json()

    assert set(entry | corrected_entry) == {"id", "createdAt", "updatedAt", "jobId", "staffId", "date", "hours", "note"}


async def test_retried_create_logs_the_hours_once(owner_client, staff_client, job, appointment):
    payload, headers = build_time_entry_payload(job), build_idempotency_header()

    await asyncio.gather(*(staff_client.post("/time-entries", json=payload, headers=headers) for _ in range(3)))

    assert await list_hours(owner_client) == [2.5]


async def test_retried_create_keeps_the_owners_correction(owner_client, staff_client, job, entry):
    await patch_record(owner_client, f"/time-entries/{entry['id']}", hours=2)

    await create_time_entry(staff_client, job, id=entry["id"])

    assert await list_hours(owner_client) == [2]


async def test_member_can_correct_own_hours(owner_client, staff_client, entry):
    await patch_record(staff_client, f"/time-entries/{entry['id']}", hours=3.25)

    assert await list_hours(owner_client) == [3.25]


async def test_member_can_delete_own_hours(owner_client, staff_client, entry):
    await staff_client.delete(f"/time-entries/{entry['id']}")

    assert await list_hours(owner_client) == []


async def test_past_assignment_can_still_log_hours(owner_client, staff_client, job, appointment):
    await owner_client.delete(f"/appointments/{appointment['id']}")

    await create_time_entry(staff_client, job)

    assert await list_hours(owner_client) == [2.5]


async def test_hours_for_a_never_assigned_job_are_404(staff_client, job):
    assert (await staff_client.post("/time-entries", json=build_time_entry_payload(job))).status_code == 404


async def test_hours_for_a_colleague_are_403(staff_client, job, appointment, colleague):
    payload = build_time_entry_payload(job, staffId=colleague["id"])

    assert (await staff_client.post("/time-entries", json=payload)).status_code == 403


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_colleagues_entry_is_404(owner_client, staff_client, job, appointment, colleague, method):
    entry = await create_time_entry(owner_client, job, staffId=colleague["id"])

    response = await staff_client.request(method, f"/time-entries/{entry['id']}", json={"updatedAt": FUTURE_TIME})

    assert response.status_code == 404


async def test_owners_entry_is_not_in_the_staff_feed(owner_client, staff_client, job, appointment):
    await create_time_entry(owner_client, job)

    assert (await get_json(staff_client, "/changes"))["collections"].get("timeEntries", {}).get("records", []) == []
