import pytest

from tests.support.records import (
    build_job_payload,
    create_customer,
    create_job,
    create_note,
    get_json,
)


@pytest.fixture
async def records(owner_client):
    customer = await create_customer(owner_client)
    return {
        "customers": customer,
        "customer-notes": await create_note(owner_client, customer),
        "jobs": await create_job(owner_client, customer),
    }


async def test_another_tenants_customer_cannot_be_a_parent(other_tenant_client, records):
    response = await other_tenant_client.post("/jobs", json=build_job_payload(records["customers"]))

    assert response.status_code == 404


async def test_create_with_another_tenants_id_makes_a_separate_record(other_tenant_client, records):
    customer = await create_customer(other_tenant_client, id=records["customers"]["id"], name="Ben Okafor")

    assert customer["name"] == "Ben Okafor"


async def test_change_feed_omits_other_tenants(other_tenant_client, records):
    assert (await get_json(other_tenant_client, "/changes"))["collections"] == {}
