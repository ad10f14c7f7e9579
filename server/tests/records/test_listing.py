from tests.support.records import create_customer, create_customers, get_json


async def test_pages_list_each_record_once(owner_client):
    await create_customers(owner_client, customer_count=3)

    first_page = await get_json(owner_client, "/customers", pageSize=2)
    last_page = await get_json(owner_client, "/customers", pageSize=2, pageToken=first_page["nextPageToken"])

    names = sorted(customer["name"] for customer in first_page["items"] + last_page["items"])
    assert names == ["Customer 0", "Customer 1", "Customer 2"]


async def test_last_page_has_no_token(owner_client):
    await create_customers(owner_client, customer_count=2)

    assert (await get_json(owner_client, "/customers", pageSize=2))["nextPageToken"] is None


async def test_list_omits_tombstones(owner_client):
    customer = await create_customer(owner_client)
    await owner_client.delete(f"/customers/{customer['id']}")

    assert (await get_json(owner_client, "/customers"))["items"] == []
