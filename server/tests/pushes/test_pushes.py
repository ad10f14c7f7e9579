from datetime import UTC, datetime

import pytest

from crewslate.pushes.counter import count_due_pushes
from tests.support.records import create_job, get_json, patch_record
from tests.support.work_records import create_appointment, create_staff_member, log_in_staff_member


@pytest.fixture
async def job(owner_client):
    return await create_job(owner_client)


@pytest.fixture
async def appointment(owner_client, job):
    return await create_appointment(owner_client, job, start="2027-03-16T07:30:00Z")


@pytest.fixture
async def four_appointments(owner_client, job):
    for hour in [10, 12, 14, 16]:
        await create_appointment(owner_client, job, start=f"2027-03-16T{hour}:00:00Z")


async def list_reminders(client):
    return [push for push in (await get_json(client, "/pushes"))["pushes"] if push["kind"] == "reminder"]


async def get_push_counter(client):
    business = await get_json(client, "/businesses/me")
    return business["pushDay"], business["pushSentToday"]


async def test_reminder_names_the_local_date_and_time(owner_client, appointment):
    assert await list_reminders(owner_client) == [
        {
            "id": f"reminder:{appointment['id']}",
            "kind": "reminder",
            "dueAt": "2027-03-16T06:30:00Z",
            "held": False,
            "title": "Stairwell lighting",
            "text": "Tue 16 Mar at 08:30 · Birgit Müller",
            "appointmentId": appointment["id"],
            "appointmentStart": "2027-03-16T07:30:00Z",
        }
    ]


async def test_reminder_booked_before_the_clock_change_is_at_7_local_time(owner_client, job, clock):
    clock.set_time(datetime(2027, 3, 26, 12, tzinfo=UTC))
    await create_appointment(owner_client, job, start="2027-03-29T06:00:00Z")

    [reminder] = await list_reminders(owner_client)

    assert (reminder["dueAt"], reminder["text"]) == ("2027-03-29T05:00:00Z", "Mon 29 Mar at 08:00 · Birgit Müller")


async def test_fourth_push_of_the_free_plan_waits_until_the_next_day(owner_client, four_appointments, clock):
    clock.set_time(datetime(2027, 3, 17, 5, tzinfo=UTC))

    [reminder] = await list_reminders(owner_client)

    assert (reminder["dueAt"], reminder["held"]) == ("2027-03-17T07:00:00Z", True)


async def test_pro_plan_holds_no_reminder(pro_client, four_appointments):
    assert [reminder["held"] for reminder in await list_reminders(pro_client)] == [False] * 4


async def test_days_report_the_cap_and_the_counts(owner_client, four_appointments):
    days = (await get_json(owner_client, "/pushes"))["days"]

    assert days[1] == {"date": "2027-03-16", "cap": 3, "reminderCount": 4, "pushCount": 3}


async def test_cap_returns_on_the_day_after_the_trial_ends(owner_client):
    await owner_client.post("/subscription/trial")

    days = (await get_json(owner_client, "/pushes"))["days"]

    assert [(day["date"], day["cap"]) for day in days[7:9]] == [("2027-03-22", None), ("2027-03-23", 3)]


async def test_moved_appointment_moves_its_reminder(owner_client, appointment):
    await patch_record(owner_client, f"/appointments/{appointment['id']}", start="2027-03-18T10:00:00Z")

    [reminder] = await list_reminders(owner_client)

    assert (reminder["id"], reminder["dueAt"]) == (f"reminder:{appointment['id']}", "2027-03-18T09:00:00Z")


async def test_deleted_appointment_has_no_reminder(owner_client, appointment):
    await owner_client.delete(f"/appointments/{appointment['id']}")

    assert await list_reminders(owner_client) == []


async def test_cancelled_job_has_no_reminder(owner_client, job, appointment):
    await patch_record(owner_client, f"/jobs/{job['id']}", status="cancelled")

    assert await list_reminders(owner_client) == []


async def test_appointment_booked_after_its_reminder_time_does_not_count(owner_client, job):
    await create_appointment(owner_client, job, start="2027-03-15T09:30:00Z")

    assert (await get_json(owner_client, "/pushes"))["days"][0]["reminderCount"] == 0


async def test_another_tenant_gets_no_reminder(other_tenant_client, appointment):
    assert await list_reminders(other_tenant_client) == []


async def test_staff_get_only_their_own_reminders(owner_client, job, appointment, anonymous_client):
    member = await create_staff_member(owner_client)
    assigned_appointment = await create_appointment(owner_client, job, staffIds=[member["id"]])

    allocation = await get_json(await log_in_staff_member(anonymous_client, member), "/pushes")

    assert [push["appointmentId"] for push in allocation["pushes"]] == [assigned_appointment["id"]]
    assert allocation["days"] == []


async def test_every_day_of_a_month_has_a_distinct_tip(owner_client):
    tips = await get_json(owner_client, "/tips")

    assert list({tip["text"]: tip["day"] for tip in tips}.values()) == list(range(1, 32))


@pytest.mark.parametrize("run_count", [1, 2])
async def test_counter_counts_each_due_push_once(owner_client, four_appointments, adapters, clock, run_count):
    clock.set_time(datetime(2027, 3, 16, 11, tzinfo=UTC))
    for _ in range(run_count):
        await count_due_pushes(adapters)

    assert await get_push_counter(owner_client) == ("2027-03-16", 2)


async def test_counter_resets_at_local_midnight(owner_client, four_appointments, adapters, clock):
    for hour in [22, 23]:
        clock.set_time(datetime(2027, 3, 16, hour, tzinfo=UTC))
        await count_due_pushes(adapters)

    assert await get_push_counter(owner_client) == ("2027-03-17", 0)
