import pytest

from tests.support.records import create_customer, patch_record

EARLIER_TIME = "2027-03-15T08:00:00Z"
LATER_TIME = "2027-03-15T08:30:00Z"


@pytest.fixture
async def customer_path(owner_client):
    customer = await create_customer(owner_client, phone="000")
    return f"/customers/{customer['id']}"


async def test_edits_to_different_fields_both_survive(owner_client, customer_path):
    await patch_record(owner_client, customer_path, phone="111", updatedAt=LATER_TIME)

    customer = (await patch_record(owner_client, customer_path, notes="Gate", updatedAt=EARLIER_TIME)).json()

    assert (customer["phone"], customer["notes"]) == ("111", "Gate")


async def test_earlier_edit_to_the_same_field_loses(owner_client, customer_path):
    await patch_record(owner_client, customer_path, phone="111", updatedAt=LATER_TIME)

    response = await patch_record(owner_client, customer_path, phone="222", updatedAt=EARLIER_TIME)

    assert response.json()["phone"] == "111"


async def test_future_edit_time_is_clamped_to_server_time(owner_client, customer_path):
    response = await patch_record(owner_client, customer_path, phone="111", updatedAt="2030-01-01T00:00:00Z")

    assert response.json()["updatedAt"] == "2027-03-15T09:00:00Z"


async def test_null_clears_an_optional_field(owner_client, customer_path):
    response = await patch_record(owner_client, customer_path, phone=None)

    assert response.json()["phone"] is None


async def test_null_is_rejected_for_a_required_field(owner_client, customer_path):
    response = await patch_record(owner_client, customer_path, name=None)

    assert response.status_code == 422


async def test_edit_of_a_tombstone_returns_410(owner_client, customer_path):
    await owner_client.delete(customer_path)

    response = await patch_record(owner_client, customer_path, phone="111")

    assert response.status_code == 410
