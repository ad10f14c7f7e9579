import pytest

from tests.support.records import create_job, get_cursor, get_json, patch_record
from tests.support.work_records import build_time_entry_payload, create_time_entry


async def get_hourly_cost(client, entry):
    return (await get_json(client, f"/time-entries/{entry['id']}"))["hourlyCost"]


@pytest.mark.parametrize("hours", [0.25, 7.75, 24])
async def test_quarter_hours_up_to_24_are_accepted(owner_client, job, hours):
    assert (await create_time_entry(owner_client, job, hours=hours))["hours"] == hours


@pytest.mark.parametrize("hours", [0, -1, 0.1, 2.3, 24.25, 1e300, "NaN", "Infinity", "two", None])
async def test_invalid_hours_are_rejected(owner_client, job, hours):
    response = await owner_client.post("/time-entries", json=build_time_entry_payload(job, hours=hours))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["hours"])


async def test_correction_to_invalid_hours_is_rejected(owner_client, job):
    entry = await create_time_entry(owner_client, job)

    assert (await patch_record(owner_client, f"/time-entries/{entry['id']}", hours=2.3)).status_code == 422


async def test_owner_can_correct_a_members_hours(owner_client, job, member):
    entry = await create_time_entry(owner_client, job, staffId=member["id"])

    assert (await patch_record(owner_client, f"/time-entries/{entry['id']}", hours=3)).json()["hours"] == 3


async def test_pay_rise_keeps_the_cost_of_past_hours(owner_client, job, member):
    entry = await create_time_entry(owner_client, job, staffId=member["id"])

    await patch_record(owner_client, f"/staff/{member['id']}", hourlyCost=3000)

    assert await get_hourly_cost(owner_client, entry) == 2500


async def test_owners_hours_keep_the_default_rate_of_their_time(owner_client, job):
    await patch_record(owner_client, "/businesses/me", defaultHourlyRate=5500)
    entry = await create_time_entry(owner_client, job)

    await patch_record(owner_client, "/businesses/me", defaultHourlyRate=6000)

    assert await get_hourly_cost(owner_client, entry) == 5500


async def test_first_default_rate_applies_to_the_owners_earlier_hours(owner_client, job):
    entry = await create_time_entry(owner_client, job)

    await patch_record(owner_client, "/businesses/me", defaultHourlyRate=5500)

    assert await get_hourly_cost(owner_client, entry) == 5500


async def test_owners_hours_cost_nothing_while_the_default_rate_is_unset(owner_client, job):
    assert (await create_time_entry(owner_client, job))["hourlyCost"] == 0


async def test_first_default_rate_applies_to_hours_that_are_restored_later(owner_client, job):
    entry = await create_time_entry(owner_client, job)
    await owner_client.delete(f"/customers/{job['customerId']}")
    await patch_record(owner_client, "/businesses/me", defaultHourlyRate=5500)

    await owner_client.post(f"/customers/{job['customerId']}/restore")

    assert await get_hourly_cost(owner_client, entry) == 5500


async def test_hours_repriced_by_the_first_default_rate_reach_the_change_feed(owner_client, job):
    await create_time_entry(owner_client, job)
    cursor = await get_cursor(owner_client)

    await patch_record(owner_client, "/businesses/me", defaultHourlyRate=5500)

    [entry] = (await get_json(owner_client, "/changes", cursor=cursor))["collections"]["timeEntries"]["records"]
    assert entry["hourlyCost"] == 5500


async def test_hours_for_a_deleted_job_are_410(owner_client, job):
    await owner_client.delete(f"/jobs/{job['id']}")

    assert (await owner_client.post("/time-entries", json=build_time_entry_payload(job))).status_code == 410


async def test_hours_for_another_tenants_job_are_404(other_tenant_client, job):
    assert (await other_tenant_client.post("/time-entries", json=build_time_entry_payload(job))).status_code == 404


async def test_hours_for_another_tenants_member_are_404(other_tenant_client, member):
    payload = build_time_entry_payload(await create_job(other_tenant_client), staffId=member["id"])

    assert (await other_tenant_client.post("/time-entries", json=payload)).status_code == 404
