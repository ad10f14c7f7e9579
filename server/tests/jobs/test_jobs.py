from uuid import uuid4

from tests.support.records import build_job_payload, create_customer, create_job, patch_record


async def test_job_set_to_done_gets_a_completion_time(owner_client):
    job = await create_job(owner_client)

    response = await patch_record(owner_client, f"/jobs/{job['id']}", status="done")

    assert response.json()["completedAt"] == "2027-03-15T09:00:00Z"


async def test_reopened_job_loses_its_completion_time(owner_client):
    job = await create_job(owner_client, status="done")

    response = await patch_record(owner_client, f"/jobs/{job['id']}", status="active")

    assert response.json()["completedAt"] is None


async def test_job_moves_to_another_customer(owner_client):
    job = await create_job(owner_client)
    customer = await create_customer(owner_client, name="Ben Okafor")

    response = await patch_record(owner_client, f"/jobs/{job['id']}", customerId=customer["id"])

    assert response.json()["customerId"] == customer["id"]


async def test_job_cannot_move_to_an_unknown_customer(owner_client):
    job = await create_job(owner_client)

    response = await patch_record(owner_client, f"/jobs/{job['id']}", customerId=str(uuid4()))

    assert response.status_code == 404


async def test_planned_hours_cannot_name_an_unknown_staff_member(owner_client):
    customer = await create_customer(owner_client)
    payload = build_job_payload(customer, plannedHours=[{"staffId": str(uuid4()), "hours": 2}])

    response = await owner_client.post("/jobs", json=payload)

    assert response.status_code == 404


async def test_material_quantity_stays_a_json_number(owner_client):
    job = await create_job(owner_client, materialLines=[{"name": "Cable", "qty": 12.5, "unitPrice": 135}])

    assert job["materialLines"] == [{"name": "Cable", "qty": 12.5, "unit": None, "unitPrice": 135}]
