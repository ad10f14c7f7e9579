import pytest

from tests.support.records import build_job_payload, create_customer, create_job, get_json, patch_record
from tests.support.work_records import create_appointment


class DeviceCache:
    """The job and customer ids that a device holds after following the change feed."""

    def __init__(self, client):
        self._client = client
        self._params = {}
        self._record_ids = set()

    async def pull_ids(self):
        page = await get_json(self._client, "/changes", **self._params)
        self._params = {"cursor": page["cursor"]}
        for name, changes in page["collections"].items():
            if name in ("jobs", "customers"):
                self._record_ids |= {record["id"] for record in changes["records"]}
                self._record_ids -= set(changes["removedIds"])
        return self._record_ids


@pytest.fixture
async def empty_cache(staff_client, job):
    cache = DeviceCache(staff_client)
    assert await cache.pull_ids() == set()
    return cache


@pytest.fixture
async def assigned_cache(staff_client, job, appointment):
    cache = DeviceCache(staff_client)
    assert await cache.pull_ids() == {job["id"], job["customerId"]}
    return cache


async def plan_hours(client, job, *members):
    planned_hours = [{"staffId": member["id"], "hours": 4} for member in members]
    (await patch_record(client, f"/jobs/{job['id']}", plannedHours=planned_hours)).raise_for_status()


async def test_appointment_delivers_job_and_customer(owner_client, empty_cache, job, member):
    await create_appointment(owner_client, job, staffIds=[member["id"]])

    assert await empty_cache.pull_ids() == {job["id"], job["customerId"]}


async def test_planned_hours_deliver_job_and_customer(owner_client, empty_cache, job, member):
    await plan_hours(owner_client, job, member)

    assert await empty_cache.pull_ids() == {job["id"], job["customerId"]}


async def test_new_job_delivers_its_existing_customer(owner_client, empty_cache, job, member):
    planned_hours = [{"staffId": member["id"], "hours": 4}]

    new_job = await create_job(owner_client, {"id": job["customerId"]}, plannedHours=planned_hours)

    assert await empty_cache.pull_ids() == {new_job["id"], job["customerId"]}


async def test_removal_from_planned_hours_removes_job_and_customer(owner_client, empty_cache, job, member):
    await plan_hours(owner_client, job, member)
    await empty_cache.pull_ids()

    await plan_hours(owner_client, job)

    assert await empty_cache.pull_ids() == set()


async def test_removal_from_appointment_removes_job_and_customer(owner_client, assigned_cache, appointment, colleague):
    await patch_record(owner_client, f"/appointments/{appointment['id']}", staffIds=[colleague["id"]])

    assert await assigned_cache.pull_ids() == set()


@pytest.mark.parametrize("path", ["/appointments/{appointment[id]}", "/jobs/{job[id]}", "/customers/{job[customerId]}"])
async def test_deletion_removes_job_and_customer(owner_client, assigned_cache, job, appointment, path):
    await owner_client.delete(path.format(appointment=appointment, job=job))

    assert await assigned_cache.pull_ids() == set()


async def test_reassignment_delivers_job_and_customer_again(owner_client, assigned_cache, job, appointment, member):
    await owner_client.delete(f"/appointments/{appointment['id']}")
    await assigned_cache.pull_ids()

    await plan_hours(owner_client, job, member)

    assert await assigned_cache.pull_ids() == {job["id"], job["customerId"]}


async def test_job_stays_while_planned_hours_name_the_member(owner_client, assigned_cache, job, appointment, member):
    await plan_hours(owner_client, job, member)

    await owner_client.delete(f"/appointments/{appointment['id']}")

    assert await assigned_cache.pull_ids() == {job["id"], job["customerId"]}


async def test_customer_stays_while_another_job_is_assigned(owner_client, assigned_cache, job, member):
    other_job = await create_job(owner_client, {"id": job["customerId"]})
    await plan_hours(owner_client, other_job, member)

    await owner_client.delete(f"/jobs/{job['id']}")

    assert await assigned_cache.pull_ids() == {other_job["id"], job["customerId"]}


async def test_job_moved_to_another_customer_replaces_the_customer(owner_client, assigned_cache, job):
    other_customer = await create_customer(owner_client)
    await assigned_cache.pull_ids()

    await patch_record(owner_client, f"/jobs/{job['id']}", customerId=other_customer["id"])

    assert await assigned_cache.pull_ids() == {job["id"], other_customer["id"]}


async def test_appointment_moved_to_another_job_replaces_job_and_customer(owner_client, assigned_cache, appointment):
    other_job = await create_job(owner_client)
    await assigned_cache.pull_ids()

    await patch_record(owner_client, f"/appointments/{appointment['id']}", jobId=other_job["id"])

    assert await assigned_cache.pull_ids() == {other_job["id"], other_job["customerId"]}


async def test_planning_another_tenants_member_is_404(other_tenant_client, member):
    customer = await create_customer(other_tenant_client)
    payload = build_job_payload(customer, plannedHours=[{"staffId": member["id"], "hours": 4}])

    assert (await other_tenant_client.post("/jobs", json=payload)).status_code == 404
