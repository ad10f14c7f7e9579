from datetime import timedelta

import pytest

from tests.customers.import_support import remove_empty_fields
from tests.support.records import (
    build_idempotency_header,
    create_customer,
    create_job,
    get_cursor,
    get_json,
)
from tests.support.work_records import create_document, create_staff_member, log_in_staff_member, send_document


async def post_merge(client, kept_customer, other_customer, path="merge", headers=None):
    return await client.post(
        f"/customers/{kept_customer['id']}/{path}", json={"otherId": other_customer["id"]}, headers=headers
    )


@pytest.fixture
async def kept_customer(owner_client):
    return await create_customer(owner_client, name="Petra Lind", tags=["Garden"])


@pytest.fixture
async def other_customer(owner_client):
    return await create_customer(owner_client, name="Lind, Petra", tags=["Garden"], phone="030 23125001")


@pytest.mark.parametrize(
    ("kept_fields", "other_fields", "expected_additions"),
    [
        ({}, {"email": "b@example.com", "address": "Seeweg 2"}, {"email": "b@example.com", "address": "Seeweg 2"}),
        ({"tags": ["Garden"]}, {"tags": ["garden", "Roof"]}, {"tags": ["Garden", "Roof"]}),
        ({"phone": "0171 3920011"}, {"phone": "+49 171 3920011"}, {}),
        (
            {"phone": "030 111"},
            {"name": "Eva", "phone": "030 222"},
            {"contacts": [{"label": "Eva", "phone": "030 222"}]},
        ),
        ({"email": "a@example.com"}, {"email": "b@example.com"}, {"contacts": [{"email": "b@example.com"}]}),
        ({"address": "Seeweg 2"}, {"address": "Ulmenweg 14"}, {"sites": [{"address": "Ulmenweg 14"}]}),
        ({"notes": "Dog"}, {"notes": "Cat"}, {"notes": "Dog\n\nCat"}),
        ({"company": "A", "vatId": "DE1"}, {"company": "B", "vatId": "DE2"}, {"notes": "Company: B\n\nVAT ID: DE2"}),
    ],
)
async def test_merge_keeps_each_distinct_value(owner_client, kept_fields, other_fields, expected_additions):
    kept_customer = await create_customer(owner_client, **kept_fields)
    other_customer = await create_customer(owner_client, **other_fields)

    response = await post_merge(owner_client, kept_customer, other_customer)

    assert remove_empty_fields(response.json()) == {"name": "Birgit Müller"} | kept_fields | expected_additions


async def test_merge_gives_the_kept_customer_all_jobs(owner_client, kept_customer, other_customer):
    for customer in (kept_customer, kept_customer, other_customer):
        await create_job(owner_client, customer)

    await post_merge(owner_client, kept_customer, other_customer)

    assert [job["customerId"] for job in (await get_json(owner_client, "/jobs"))["items"]] == [kept_customer["id"]] * 3


async def test_merge_reaches_a_second_device(owner_client, kept_customer, customer_with_history):
    cursor = await get_cursor(owner_client)

    await post_merge(owner_client, kept_customer, customer_with_history)

    changes = (await get_json(owner_client, "/changes", cursor=cursor))["collections"]
    moved_records = [record for name in ("jobs", "documents", "customerNotes") for record in changes[name]["records"]]
    assert [record["customerId"] for record in moved_records] == [kept_customer["id"]] * 3
    assert changes["customers"]["removedIds"] == [customer_with_history["id"]]


async def test_assigned_staff_receive_the_unchanged_kept_customer(owner_client, anonymous_client, kept_customer):
    member = await create_staff_member(owner_client)
    other_customer = await create_customer(owner_client, name=kept_customer["name"])
    await create_job(owner_client, other_customer, plannedHours=[{"staffId": member["id"], "hours": 1}])
    staff_client = await log_in_staff_member(anonymous_client, member)
    cursor = await get_cursor(staff_client)

    await post_merge(owner_client, kept_customer, other_customer)

    changes = (await get_json(staff_client, "/changes", cursor=cursor))["collections"]
    assert [record["id"] for record in changes["customers"]["records"]] == [kept_customer["id"]]


async def test_merge_updates_the_recipient_of_drafts_only(owner_client, kept_customer, other_customer):
    job = await create_job(owner_client, other_customer)
    await create_document(owner_client, job)
    await send_document(owner_client, await create_document(owner_client, job))

    await post_merge(owner_client, kept_customer, other_customer)

    documents = (await get_json(owner_client, "/documents"))["items"]
    assert {item["status"]: item["recipient"]["name"] for item in documents} == {
        "draft": "Petra Lind",
        "sent": "Lind, Petra",
    }


async def test_merge_moves_the_invoice_of_a_deleted_job(owner_client, kept_customer, other_customer):
    invoice = await create_document(owner_client, await create_job(owner_client, other_customer))
    await owner_client.delete(f"/jobs/{invoice['jobId']}")

    await post_merge(owner_client, kept_customer, other_customer)

    assert (await get_json(owner_client, f"/documents/{invoice['id']}"))["customerId"] == kept_customer["id"]


async def test_older_offline_edit_does_not_overwrite_a_merged_field(owner_client, clock, kept_customer, other_customer):
    clock.advance_time(timedelta(minutes=2))
    await post_merge(owner_client, kept_customer, other_customer)

    response = await owner_client.patch(
        f"/customers/{kept_customer['id']}", json={"phone": None, "updatedAt": "2027-03-15T09:01:00Z"}
    )

    assert response.json()["phone"] == "030 23125001"


@pytest.mark.parametrize("headers", [None, build_idempotency_header()])
async def test_repeated_merge_returns_the_same_customer(owner_client, kept_customer, other_customer, headers):
    first_response = await post_merge(owner_client, kept_customer, other_customer, headers=headers)

    second_response = await post_merge(owner_client, kept_customer, other_customer, headers=headers)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


async def test_preview_returns_the_customer_that_the_merge_stores(owner_client, kept_customer, other_customer):
    preview = (await post_merge(owner_client, kept_customer, other_customer, "merge/preview")).json()

    assert preview["customer"] == (await post_merge(owner_client, kept_customer, other_customer)).json()


async def test_preview_counts_the_records_that_move(owner_client, kept_customer, customer_with_history):
    response = await post_merge(owner_client, kept_customer, customer_with_history, "merge/preview")

    assert response.json()["counts"] == {"jobCount": 1, "quoteCount": 1, "invoiceCount": 0, "noteCount": 1}


async def test_preview_writes_nothing(owner_client, kept_customer, customer_with_history):
    cursor = await get_cursor(owner_client)

    (await post_merge(owner_client, kept_customer, customer_with_history, "merge/preview")).raise_for_status()

    assert await get_cursor(owner_client) == cursor


async def test_merge_with_itself_is_rejected(owner_client, kept_customer):
    assert (await post_merge(owner_client, kept_customer, kept_customer)).json()["code"] == "same_customer"


async def test_opposite_merge_from_a_second_device_is_410(owner_client, kept_customer, other_customer):
    await post_merge(owner_client, kept_customer, other_customer)

    assert (await post_merge(owner_client, other_customer, kept_customer)).status_code == 410


@pytest.mark.parametrize("path", ["merge", "merge/preview"])
async def test_merge_with_another_tenants_customer_is_404(owner_client, other_tenant_client, kept_customer, path):
    assert (
        await post_merge(owner_client, kept_customer, await create_customer(other_tenant_client), path)
    ).status_code == 404


async def test_merge_that_would_truncate_notes_is_rejected(owner_client):
    kept_customer = await create_customer(owner_client, notes="a" * 6000)
    other_customer = await create_customer(owner_client, notes="b" * 6000)

    assert (await post_merge(owner_client, kept_customer, other_customer)).json()["code"] == "merge_too_large"
