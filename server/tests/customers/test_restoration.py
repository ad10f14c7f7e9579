from datetime import timedelta

import pytest

from tests.support.records import (
    build_idempotency_header,
    create_customer,
    create_customers,
    create_job,
    get_cursor,
    get_json,
)
from tests.support.work_records import create_appointment, create_staff_member, create_time_entry, log_in_staff_member


async def post_restore(client, customer, headers=None):
    return await client.post(f"/customers/{customer['id']}/restore", headers=headers)


async def count_changed_records(client, cursor):
    changes = (await get_json(client, "/changes", cursor=cursor))["collections"]
    return {name: len(collection["records"]) for name, collection in changes.items()}


async def test_deleted_list_states_the_dates_and_what_comes_back(owner_client, deleted_customer):
    page = await get_json(owner_client, "/customers/deleted")

    assert page["items"] == [
        {
            "id": deleted_customer["id"],
            "name": "Private name",
            "company": None,
            "deletedAt": "2027-03-15T09:00:00Z",
            "erasesAt": "2027-04-14T09:00:00Z",
            "counts": {"jobCount": 1, "appointmentCount": 1, "timeEntryCount": 1, "quoteCount": 1, "noteCount": 1},
        }
    ]


async def test_deleted_list_is_paged_newest_first(owner_client, clock):
    for customer in await create_customers(owner_client, 3):
        clock.advance_time(timedelta(minutes=1))
        await owner_client.delete(f"/customers/{customer['id']}")

    first_page = await get_json(owner_client, "/customers/deleted", pageSize=2)
    second_page = await get_json(owner_client, "/customers/deleted", pageToken=first_page["nextPageToken"])

    names = [item["name"] for item in first_page["items"] + second_page["items"]]
    assert names == ["Customer 2", "Customer 1", "Customer 0"]


async def test_restore_sends_every_record_to_a_second_device(owner_client, deleted_customer):
    cursor = await get_cursor(owner_client)

    await post_restore(owner_client, deleted_customer)

    assert await count_changed_records(owner_client, cursor) == {
        "customers": 1,
        "customerNotes": 1,
        "jobs": 1,
        "appointments": 1,
        "timeEntries": 1,
        "documents": 1,
    }


async def test_restore_reaches_assigned_staff(owner_client, anonymous_client):
    member = await create_staff_member(owner_client)
    customer = await create_customer(owner_client)
    await create_appointment(owner_client, await create_job(owner_client, customer), staffIds=[member["id"]])
    await owner_client.delete(f"/customers/{customer['id']}")
    staff_client = await log_in_staff_member(anonymous_client, member)
    cursor = await get_cursor(staff_client)

    await post_restore(owner_client, customer)

    assert await count_changed_records(staff_client, cursor) == {"customers": 1, "jobs": 1, "appointments": 1}


async def test_restore_omits_a_job_that_was_deleted_separately(owner_client):
    customer = await create_customer(owner_client)
    job = await create_job(owner_client, customer)
    await owner_client.delete(f"/jobs/{job['id']}")
    await owner_client.delete(f"/customers/{customer['id']}")

    await post_restore(owner_client, customer)

    assert (await owner_client.get(f"/jobs/{job['id']}")).status_code == 410


async def test_restore_checks_the_customer_limit(owner_client, deleted_customer):
    await create_customers(owner_client, 3)

    response = await post_restore(owner_client, deleted_customer)

    assert (response.status_code, list(response.json()["fields"])) == (402, ["customers"])


async def test_restore_checks_the_job_limit(owner_client, deleted_customer):
    customer = await create_customer(owner_client)
    for _ in range(3):
        await create_job(owner_client, customer)

    response = await post_restore(owner_client, deleted_customer)

    assert (response.status_code, list(response.json()["fields"])) == (402, ["jobs"])


async def test_repeated_restore_returns_the_customer(owner_client, deleted_customer):
    await post_restore(owner_client, deleted_customer)

    assert (await post_restore(owner_client, deleted_customer)).json() == deleted_customer


async def test_replayed_restore_does_not_undo_a_later_deletion(owner_client, deleted_customer):
    headers = build_idempotency_header()
    await post_restore(owner_client, deleted_customer, headers)
    await owner_client.delete(f"/customers/{deleted_customer['id']}")

    assert (await post_restore(owner_client, deleted_customer, headers)).status_code == 410


@pytest.fixture
def expired_customer(clock, deleted_customer):
    clock.advance_time(timedelta(days=30))
    return deleted_customer


@pytest.fixture
async def merged_customer(owner_client):
    kept_customer, other_customer = await create_customers(owner_client, 2)
    await owner_client.post(f"/customers/{kept_customer['id']}/merge", json={"otherId": other_customer["id"]})
    return other_customer


async def test_customer_is_not_restorable_after_30_days(owner_client, expired_customer):
    assert (await post_restore(owner_client, expired_customer)).json()["code"] == "restore_expired"


async def test_merged_customer_is_not_restorable(owner_client, merged_customer):
    assert (await post_restore(owner_client, merged_customer)).json()["code"] == "customer_merged"


async def test_restore_of_another_tenants_customer_is_404(other_tenant_client, deleted_customer):
    assert (await post_restore(other_tenant_client, deleted_customer)).status_code == 404


async def test_deleted_list_omits_a_customer_after_30_days(owner_client, expired_customer):
    assert (await get_json(owner_client, "/customers/deleted"))["items"] == []


async def test_deleted_list_omits_a_merged_customer(owner_client, merged_customer):
    assert (await get_json(owner_client, "/customers/deleted"))["items"] == []


async def test_deleted_list_omits_another_tenants_customer(other_tenant_client, deleted_customer):
    assert (await get_json(other_tenant_client, "/customers/deleted"))["items"] == []


async def test_restored_done_job_counts_in_staff_scores_again(owner_client):
    member = await create_staff_member(owner_client)
    customer = await create_customer(owner_client)
    await create_time_entry(owner_client, await create_job(owner_client, customer, status="done"), staffId=member["id"])
    await owner_client.delete(f"/customers/{customer['id']}")

    await post_restore(owner_client, customer)

    assert (await get_json(owner_client, f"/staff/{member['id']}"))["doneJobCount"] == 1
