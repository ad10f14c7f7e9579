import pytest

from tests.support.records import build_customer_payload, create_customer, create_job, create_note, get_json


async def test_customer_keeps_every_field(owner_client):
    payload = build_customer_payload(
        company="Müller Hausverwaltung",
        email="birgit@mueller-hv.example",
        phone="+49 171 3920045",
        address="Lindenstraße 14\n10969 Berlin",
        notes="'); DROP TABLE customers; --",
        vatId="DE123456789",
        tags=["Landlord"],
        contacts=[{"label": "Caretaker", "phone": "030 23125001", "email": None}],
        sites=[{"label": "Rear house", "address": "Ulmenweg 14", "accessNote": "Code 4711"}],
    )
    await owner_client.post("/customers", json=payload)

    customer = await get_json(owner_client, f"/customers/{payload['id']}")

    assert {field_name: customer[field_name] for field_name in payload} == payload


@pytest.mark.parametrize(
    ("fields", "field_path"),
    [
        ({"name": "   "}, "name"),
        ({"name": "x" * 201}, "name"),
        ({"name": "a\x00b"}, "name"),
        ({"email": "birgit@mueller"}, "email"),
        ({"notes": "x" * 10_001}, "notes"),
        ({"contacts": [{"email": "caretaker"}]}, "contacts.0.email"),
        ({"revision": 7}, "revision"),
    ],
)
async def test_create_names_the_invalid_field(owner_client, fields, field_path):
    response = await owner_client.post("/customers", json=build_customer_payload(**fields))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_path])


@pytest.mark.parametrize(("path", "create_child"), [("/jobs", create_job), ("/customer-notes", create_note)])
async def test_delete_removes_the_customers_children(owner_client, path, create_child):
    customer = await create_customer(owner_client)
    child = await create_child(owner_client, customer)

    await owner_client.delete(f"/customers/{customer['id']}")

    assert (await owner_client.get(f"{path}/{child['id']}")).status_code == 410


async def test_note_for_a_deleted_customer_returns_410(owner_client):
    customer = await create_customer(owner_client)
    await owner_client.delete(f"/customers/{customer['id']}")

    response = await owner_client.post("/customer-notes", json={"customerId": customer["id"], "text": "Called"})

    assert response.status_code == 410


async def test_note_written_offline_keeps_its_date(owner_client):
    customer = await create_customer(owner_client)
    payload = {"customerId": customer["id"], "text": "Called", "createdAt": "2027-03-12T16:00:00Z"}

    response = await owner_client.post("/customer-notes", json=payload)

    assert response.json()["createdAt"] == "2027-03-12T16:00:00Z"
