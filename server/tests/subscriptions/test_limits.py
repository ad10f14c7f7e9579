import asyncio
from datetime import timedelta

from tests.support.records import (
    build_customer_payload,
    build_job_payload,
    create_customer,
    create_customers,
    create_job,
    patch_record,
)


async def post_customer(client):
    return await client.post("/customers", json=build_customer_payload())


async def test_fourth_customer_returns_402(owner_client):
    await create_customers(owner_client, customer_count=3)

    assert (await post_customer(owner_client)).status_code == 402


async def test_fourth_job_returns_402(owner_client):
    customer = await create_customer(owner_client)
    for _ in range(3):
        await create_job(owner_client, customer)

    response = await owner_client.post("/jobs", json=build_job_payload(customer))

    assert (response.status_code, list(response.json()["fields"])) == (402, ["jobs"])


async def test_deleted_customer_does_not_count(owner_client):
    customers = await create_customers(owner_client, customer_count=3)
    await owner_client.delete(f"/customers/{customers[0]['id']}")

    assert (await post_customer(owner_client)).status_code == 201


async def test_ten_simultaneous_creates_cannot_pass_the_limit(owner_client):
    responses = await asyncio.gather(*(post_customer(owner_client) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [402] * 7


async def test_trial_removes_the_limit(owner_client):
    await create_customers(owner_client, customer_count=3)
    await owner_client.post("/subscription/trial")

    assert (await post_customer(owner_client)).status_code == 201


async def test_limit_returns_after_seven_days_of_trial(owner_client, clock):
    await owner_client.post("/subscription/trial")
    await create_customers(owner_client, customer_count=4)
    clock.advance_time(timedelta(days=7))

    assert (await post_customer(owner_client)).status_code == 402


async def test_records_over_the_limit_stay_editable(owner_client, clock):
    await owner_client.post("/subscription/trial")
    customers = await create_customers(owner_client, customer_count=4)
    clock.advance_time(timedelta(days=7))

    response = await patch_record(owner_client, f"/customers/{customers[3]['id']}", phone="111")

    assert response.status_code == 200


async def test_second_trial_returns_409(owner_client):
    await owner_client.post("/subscription/trial")

    assert (await owner_client.post("/subscription/trial")).status_code == 409
