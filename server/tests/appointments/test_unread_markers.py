import pytest

from tests.support.records import build_idempotency_header, get_json, patch_record


@pytest.fixture
def owner_id(owner_client):
    return owner_client.auth.session["user"]["id"]


@pytest.fixture
async def read_appointment(owner_client, staff_client, appointment):
    await mark_read(owner_client, appointment)
    return await mark_read(staff_client, appointment)


async def mark_read(client, appointment, headers=None):
    path = f"/appointments/{appointment['id']}/read"
    return (await client.post(path, json={"start": appointment["start"]}, headers=headers)).raise_for_status().json()


async def update_appointment(client, appointment, **fields):
    return (await patch_record(client, f"/appointments/{appointment['id']}", **fields)).raise_for_status().json()


async def test_new_appointment_is_unread_by_owner_and_staff(appointment, owner_id, member):
    assert appointment["unreadBy"] == [owner_id, member["id"]]


async def test_staff_read_keeps_the_owners_marker(owner_client, staff_client, appointment, owner_id):
    await mark_read(staff_client, appointment)

    assert (await get_json(owner_client, f"/appointments/{appointment['id']}"))["unreadBy"] == [owner_id]


async def test_owner_read_keeps_the_staff_marker(owner_client, appointment, member):
    assert (await mark_read(owner_client, appointment))["unreadBy"] == [member["id"]]


@pytest.mark.parametrize("fields", [{"start": "2027-03-17T08:00:00Z"}, {"durationMin": 60}])
async def test_new_time_marks_it_unread_again(owner_client, read_appointment, owner_id, member, fields):
    appointment = await update_appointment(owner_client, read_appointment, **fields)

    assert appointment["unreadBy"] == [owner_id, member["id"]]


async def test_new_staff_mark_it_unread_again(owner_client, read_appointment, owner_id, colleague):
    appointment = await update_appointment(owner_client, read_appointment, staffIds=[colleague["id"]])

    assert appointment["unreadBy"] == [owner_id, colleague["id"]]


async def test_update_with_the_same_values_keeps_it_read(owner_client, read_appointment):
    appointment = await update_appointment(owner_client, read_appointment, start=read_appointment["start"])

    assert appointment["unreadBy"] == []


async def test_read_of_the_previous_start_is_ignored(owner_client, staff_client, appointment, member):
    await update_appointment(owner_client, appointment, start="2027-03-17T08:00:00Z")

    assert (await mark_read(staff_client, appointment))["unreadBy"] == [member["id"]]


async def test_replayed_read_keeps_a_newer_marker(owner_client, staff_client, appointment, member):
    headers = build_idempotency_header()
    await mark_read(staff_client, appointment, headers)
    await update_appointment(owner_client, appointment, durationMin=60)

    assert (await mark_read(staff_client, appointment, headers))["unreadBy"] == [member["id"]]
