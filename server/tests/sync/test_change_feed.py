import pytest

from crewslate.administration import reset_sync
from tests.support.accounts import log_in_client
from tests.support.records import (
    create_customer,
    create_customers,
    create_job,
    get_cursor,
    get_json,
    patch_record,
    pull_pages,
)


def count_records(page):
    return sum(len(changes["records"]) for changes in page["collections"].values())


async def test_feed_returns_a_record_as_its_route_does(owner_client):
    customer = await create_customer(owner_client, sites=[{"address": "Ulmenweg 14"}])

    page = await get_json(owner_client, "/changes")

    assert page["collections"] == {"customers": {"records": [customer], "removedIds": []}}


async def test_feed_returns_only_records_changed_after_the_cursor(owner_client):
    customers = await create_customers(owner_client, customer_count=2)
    cursor = await get_cursor(owner_client)
    await patch_record(owner_client, f"/customers/{customers[0]['id']}", name="Ben Okafor")

    page = await get_json(owner_client, "/changes", cursor=cursor)

    assert [record["name"] for record in page["collections"]["customers"]["records"]] == ["Ben Okafor"]


async def test_tombstone_is_a_removed_id(owner_client):
    customer = await create_customer(owner_client)
    cursor = await get_cursor(owner_client)
    await owner_client.delete(f"/customers/{customer['id']}")

    page = await get_json(owner_client, "/changes", cursor=cursor)

    assert page["collections"]["customers"] == {"records": [], "removedIds": [customer["id"]]}


@pytest.mark.parametrize("page_size", [1, 100])
async def test_first_pull_omits_earlier_deletions_on_every_page(owner_client, page_size):
    customers = await create_customers(owner_client, customer_count=3)
    await owner_client.delete(f"/customers/{customers[0]['id']}")

    pages = await pull_pages(owner_client, pageSize=page_size)

    assert customers[0]["id"] not in str(pages)


async def test_record_deleted_between_the_pages_of_a_first_pull_is_removed(owner_client):
    customers = await create_customers(owner_client, customer_count=3)
    first_page = await get_json(owner_client, "/changes", pageSize=1)
    await owner_client.delete(f"/customers/{customers[0]['id']}")

    page = await get_json(owner_client, "/changes", cursor=first_page["cursor"])

    assert page["collections"]["customers"]["removedIds"] == [customers[0]["id"]]


async def test_page_size_bounds_all_collections_together(owner_client):
    customers = await create_customers(owner_client, customer_count=3)
    for customer in customers[:2]:
        await create_job(owner_client, customer)

    pages = await pull_pages(owner_client, pageSize=2)

    assert [count_records(page) for page in pages] == [2, 2, 1]


async def test_profile_edit_advances_the_cursor(owner_client):
    cursor = await get_cursor(owner_client)

    await patch_record(owner_client, "/businesses/me", name="Lindner & Sohn")

    assert await get_cursor(owner_client) != cursor


async def test_cursor_of_an_earlier_epoch_restarts_the_feed(owner_client, anonymous_client, adapters):
    await create_customer(owner_client)
    cursor = await get_cursor(owner_client)
    await reset_sync(adapters)

    page = await get_json(await log_in_client(anonymous_client), "/changes", cursor=cursor)

    assert (page["resyncRequired"], count_records(page)) == (True, 1)
