import pytest

from tests.support.records import create_job, get_cursor, get_json, patch_record
from tests.support.work_records import build_appointment_payload, create_appointment, create_staff_member


@pytest.fixture(params=["jobId", "staffIds"])
async def foreign_reference(request, other_tenant_client):
    if request.param == "jobId":
        return {"jobId": (await create_job(other_tenant_client))["id"]}
    return {"staffIds": [(await create_staff_member(other_tenant_client))["id"]]}


async def post_appointment(client, job, **overrides):
    return await client.post("/appointments", json=build_appointment_payload(job, **overrides))


async def test_owner_without_staff_can_plan(owner_client, job):
    assert (await create_appointment(owner_client, job))["staffIds"] == []


async def test_start_in_the_repeated_hour_of_a_clock_change_keeps_its_instant(owner_client, job):
    appointment = await create_appointment(owner_client, job, start="2027-10-31T02:30:00+01:00")

    assert appointment["start"] == "2027-10-31T01:30:00Z"


async def test_repeated_staff_id_is_stored_once(owner_client, job, member):
    appointment = await create_appointment(owner_client, job, staffIds=[member["id"], member["id"]])

    assert appointment["staffIds"] == [member["id"]]


async def test_busy_member_can_be_booked_again(owner_client, job, appointment):
    response = await post_appointment(owner_client, job, staffIds=appointment["staffIds"], start=appointment["start"])

    assert response.status_code == 201


async def test_appointment_planned_offline_survives_a_deactivation(owner_client, job, member):
    await owner_client.delete(f"/staff/{member['id']}")

    appointment = await create_appointment(owner_client, job, staffIds=[member["id"]])

    assert appointment["staffIds"] == [member["id"]]


async def test_appointment_of_a_deactivated_member_stays_editable(owner_client, appointment, member):
    await owner_client.delete(f"/staff/{member['id']}")

    response = await patch_record(owner_client, f"/appointments/{appointment['id']}", durationMin=30)

    assert response.json()["durationMin"] == 30


async def test_unassignment_removes_the_appointment_from_the_feed(owner_client, staff_client, appointment):
    cursor = await get_cursor(staff_client)
    await patch_record(owner_client, f"/appointments/{appointment['id']}", staffIds=[])

    page = await get_json(staff_client, "/changes", cursor=cursor)

    assert page["collections"]["appointments"] == {"records": [], "removedIds": [appointment["id"]]}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("durationMin", 0),
        ("durationMin", -30),
        ("durationMin", 1441),
        ("start", "2027-03-16T08:30:00"),
        ("unreadBy", []),
        ("arrivals", {}),
    ],
)
async def test_invalid_value_names_its_field(owner_client, job, field, value):
    response = await post_appointment(owner_client, job, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_appointment_for_a_deleted_job_is_410(owner_client, job):
    await owner_client.delete(f"/jobs/{job['id']}")

    assert (await post_appointment(owner_client, job)).status_code == 410


async def test_create_with_another_tenants_id_is_404(owner_client, job, foreign_reference):
    assert (await post_appointment(owner_client, job, **foreign_reference)).status_code == 404


async def test_update_with_another_tenants_id_is_404_and_changes_nothing(owner_client, appointment, foreign_reference):
    path = f"/appointments/{appointment['id']}"

    response = await patch_record(owner_client, path, **foreign_reference)

    assert (response.status_code, await get_json(owner_client, path)) == (404, appointment)
