import asyncio
from dataclasses import replace
from uuid import UUID

import pytest

from dev.adapters import create_memory_adapters
from dev.demo.seed import DEMO_OWNER_EMAIL, TEST_PASSWORD, seed_demo_data
from tests.support.accounts import PASSWORD, log_in_client
from tests.support.receipts import post_receipt
from tests.support.records import build_customer_payload, create_customer, create_job, get_json
from tests.support.work_records import create_appointment, create_document, send_document

READ_PATHS = ["/changes", "/customers", "/jobs", "/documents", "/staff", "/dashboard", "/pushes", "/market-rates"]


@pytest.fixture
async def adapters(settings, clock):
    async with create_memory_adapters(settings) as adapters:
        yield replace(adapters, clock=clock)


async def test_main_routes_serve_the_demo_data(app, settings, adapters, anonymous_client):
    await seed_demo_data(settings, adapters)
    async with app.router.lifespan_context(app):
        client = await log_in_client(anonymous_client, DEMO_OWNER_EMAIL, TEST_PASSWORD)
        status_by_path = {path: (await client.get(path)).status_code for path in READ_PATHS}

    assert status_by_path == dict.fromkeys(READ_PATHS, 200)


async def test_invoice_is_numbered_and_sent(owner_client):
    invoice = await send_document(owner_client, await create_document(owner_client, await create_job(owner_client)))

    assert (invoice["number"], invoice["status"], invoice["total"]) == ("INV-2027-001", "sent", 60000)


async def test_receipts_apply_in_order(owner_client):
    await post_receipt(owner_client, issuedAt="2027-03-15T09:00:01Z", willRenew=False)

    assert (await post_receipt(owner_client)).json()["cancelAtPeriodEnd"] is True


async def test_simultaneous_creates_cannot_pass_the_limit(owner_client):
    responses = await asyncio.gather(
        *(owner_client.post("/customers", json=build_customer_payload()) for _ in range(5))
    )

    assert sorted(response.status_code for response in responses) == [201, 201, 201, 402, 402]


async def test_write_notifies_subscribers(owner_client, adapters):
    business_id = UUID(owner_client.auth.session["user"]["businessId"])
    with adapters.change_notifier.subscribe_to_changes(business_id) as change_event:
        await create_customer(owner_client)

    assert change_event.is_set()


async def test_data_survives_a_replaced_connection(owner_client, adapters):
    await adapters.database.engine.dispose()

    assert (await get_json(owner_client, "/businesses/me"))["name"] == "Lindner Elektro"


async def test_account_deletion_cascades_to_the_sessions(owner_client):
    await create_appointment(owner_client, await create_job(owner_client))

    await owner_client.post("/auth/account-deletion", json={"password": PASSWORD})

    assert (await owner_client.get("/changes")).status_code == 401
