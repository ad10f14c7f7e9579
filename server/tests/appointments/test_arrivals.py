from datetime import timedelta

import pytest

from tests.support.records import get_json, patch_record
from tests.support.work_records import create_appointment, log_in_staff_member

ARRIVAL_TIME = "2027-03-15T08:35:00Z"


async def post_arrival(client, appointment, arrived_at=ARRIVAL_TIME):
    return await client.post(f"/appointments/{appointment['id']}/arrival", json={"arrivedAt": arrived_at})


async def move_appointment(client, appointment, start):
    return await patch_record(client, f"/appointments/{appointment['id']}", start=start)


async def test_arrival_keeps_the_device_time_when_it_syncs_days_later(staff_client, appointment, member, clock):
    clock.advance_time(timedelta(days=2))

    response = await post_arrival(staff_client, appointment)

    assert response.json()["arrivals"] == {member["id"]: ARRIVAL_TIME}


async def test_future_arrival_is_clamped_to_server_time(staff_client, appointment, member):
    response = await post_arrival(staff_client, appointment, "2027-03-15T10:00:00Z")

    assert response.json()["arrivals"] == {member["id"]: "2027-03-15T09:00:00Z"}


async def test_first_arrival_counts(staff_client, appointment, member):
    await post_arrival(staff_client, appointment)

    response = await post_arrival(staff_client, appointment, "2027-03-15T08:20:00Z")

    assert response.json()["arrivals"] == {member["id"]: ARRIVAL_TIME}


async def test_arrivals_of_two_members_are_both_kept(
    owner_client, staff_client, client_factory, job, member, colleague
):
    appointment = await create_appointment(owner_client, job, staffIds=[member["id"], colleague["id"]])
    await post_arrival(await log_in_staff_member(await client_factory(), colleague), appointment)

    await post_arrival(staff_client, appointment)

    stored_appointment = await get_json(owner_client, f"/appointments/{appointment['id']}")
    assert set(stored_appointment["arrivals"]) == {member["id"], colleague["id"]}


async def test_corrected_start_keeps_the_arrival(owner_client, staff_client, appointment, member):
    await post_arrival(staff_client, appointment)

    response = await move_appointment(owner_client, appointment, "2027-03-15T09:00:00Z")

    assert response.json()["arrivals"] == {member["id"]: ARRIVAL_TIME}


@pytest.mark.parametrize("start", ["2027-03-15T14:00:00Z", "2027-03-16T08:30:00Z", "2027-03-14T08:30:00Z"])
async def test_rescheduling_removes_the_arrival(owner_client, staff_client, appointment, start):
    await post_arrival(staff_client, appointment)

    assert (await move_appointment(owner_client, appointment, start)).json()["arrivals"] == {}


async def test_offline_arrival_for_the_previous_time_is_ignored(owner_client, staff_client, appointment):
    await move_appointment(owner_client, appointment, "2027-03-16T08:30:00Z")

    assert (await post_arrival(staff_client, appointment)).json()["arrivals"] == {}


async def test_member_can_arrive_again_after_rescheduling(owner_client, staff_client, appointment, member, clock):
    await post_arrival(staff_client, appointment)
    await move_appointment(owner_client, appointment, "2027-03-16T08:30:00Z")
    clock.advance_time(timedelta(days=1))

    response = await post_arrival(staff_client, appointment, "2027-03-16T08:55:00Z")

    assert response.json()["arrivals"] == {member["id"]: "2027-03-16T08:55:00Z"}


async def test_arrival_at_a_colleagues_appointment_is_404(owner_client, staff_client, job, colleague):
    appointment = await create_appointment(owner_client, job, staffIds=[colleague["id"]])

    assert (await post_arrival(staff_client, appointment)).status_code == 404


async def test_owner_cannot_record_an_arrival(owner_client, appointment):
    assert (await post_arrival(owner_client, appointment)).status_code == 403
