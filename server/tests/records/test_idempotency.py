from tests.support.records import (
    FUTURE_TIME,
    build_customer_payload,
    build_idempotency_header,
    create_customer,
    create_customers,
    get_json,
    patch_record,
)


async def test_repeated_create_stores_one_record(owner_client):
    payload = build_customer_payload()
    await owner_client.post("/customers", json=payload)

    await owner_client.post("/customers", json=payload)

    assert len((await get_json(owner_client, "/customers"))["items"]) == 1


async def test_repeated_create_returns_the_current_record(owner_client):
    payload = build_customer_payload()
    await owner_client.post("/customers", json=payload)
    await patch_record(owner_client, f"/customers/{payload['id']}", name="Birgit Lang")

    response = await owner_client.post("/customers", json=payload)

    assert response.json()["name"] == "Birgit Lang"


async def test_repeated_create_succeeds_at_the_free_limit(owner_client):
    customers = await create_customers(owner_client, customer_count=3)

    response = await owner_client.post("/customers", json=build_customer_payload(id=customers[2]["id"]))

    assert response.status_code == 201


async def test_repeated_create_does_not_resurrect_a_tombstone(owner_client):
    payload = build_customer_payload()
    await owner_client.post("/customers", json=payload)
    await owner_client.delete(f"/customers/{payload['id']}")

    response = await owner_client.post("/customers", json=payload)

    assert response.status_code == 410


async def test_replayed_update_changes_nothing(owner_client):
    path = f"/customers/{(await create_customer(owner_client))['id']}"
    request = {"json": {"phone": "111", "updatedAt": FUTURE_TIME}, "headers": build_idempotency_header()}
    await owner_client.patch(path, **request)
    await patch_record(owner_client, path, phone="222")

    response = await owner_client.patch(path, **request)

    assert response.json()["phone"] == "222"


async def test_rejected_request_does_not_use_up_its_key(owner_client):
    path = f"/customers/{(await create_customer(owner_client))['id']}"
    headers = build_idempotency_header()
    await owner_client.patch(path, json={"name": "", "updatedAt": FUTURE_TIME}, headers=headers)

    response = await owner_client.patch(path, json={"name": "Ben", "updatedAt": FUTURE_TIME}, headers=headers)

    assert response.json()["name"] == "Ben"
