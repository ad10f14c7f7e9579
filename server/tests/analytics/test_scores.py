import pytest

from tests.analytics.support import (
    attend_appointment,
    build_labour_line,
    create_done_job,
    get_member,
    log_hours,
    select_fields,
    send_invoice,
    set_job_status,
)
from tests.support.records import create_job, get_cursor, get_json
from tests.support.work_records import create_appointment, create_staff_member, create_time_entry, post_status


async def test_member_without_a_done_job_stays_at_50(pro_client, job, anna, marek):
    await log_hours(pro_client, job, marek, 8)

    await create_done_job(pro_client, anna, hours=2, total=10_000)

    assert select_fields(await get_member(pro_client, marek), "doneJobCount", "score") == (0, 50)


async def test_job_created_as_done_counts_with_neutral_parts(pro_client, anna):
    await create_job(pro_client, status="done", plannedHours=[{"staffId": anna["id"], "hours": 2}])

    assert select_fields(await get_member(pro_client, anna), "doneJobCount", "score") == (1, 50)


async def test_invoiced_hours_count_as_work_on_a_done_job(pro_client, anna):
    job = await create_job(pro_client, status="done")

    await send_invoice(pro_client, job, labourLines=[build_labour_line(anna, rate=4000)])

    assert (await get_member(pro_client, anna))["doneJobCount"] == 1


async def test_only_member_has_a_neutral_margin_percentile(pro_client, anna):
    await create_done_job(pro_client, anna, hours=2, total=10_000)

    assert select_fields(await get_member(pro_client, anna), "marginPercentile", "score") == (0.5, 60)


@pytest.mark.parametrize(("arrival_time", "expected"), [("07:30:00", 1), ("08:15:00", 1), ("08:15:01", 0)])
async def test_arrival_within_15_minutes_is_on_time(pro_client, client_factory, job, anna, arrival_time, expected):
    await attend_appointment(pro_client, client_factory, job, anna, arrival_time)

    await set_job_status(pro_client, job, "done")

    assert (await get_member(pro_client, anna))["onTimeShare"] == expected


async def test_deleted_appointment_does_not_lower_the_on_time_share(pro_client, client_factory, job, anna):
    await attend_appointment(pro_client, client_factory, job, anna, "08:00:00")
    appointment = await create_appointment(pro_client, job, staffIds=[anna["id"]])
    await pro_client.delete(f"/appointments/{appointment['id']}")

    await set_job_status(pro_client, job, "done")

    assert (await get_member(pro_client, anna))["onTimeShare"] == 1


async def test_colleague_with_an_equal_margin_counts_half(pro_client, job, anna, marek):
    await create_done_job(pro_client, await create_staff_member(pro_client), hours=8, total=1000)
    await log_hours(pro_client, job, anna, 3)
    await log_hours(pro_client, job, marek, 4)
    await send_invoice(pro_client, job, 100_001)

    await set_job_status(pro_client, job, "done")

    assert (await get_member(pro_client, anna))["marginPercentile"] == 0.75


async def test_margin_percentile_ignores_deactivated_colleagues(pro_client, anna, marek):
    await create_done_job(pro_client, marek, hours=1, total=90_000)
    await pro_client.delete(f"/staff/{marek['id']}")

    await create_done_job(pro_client, anna, hours=2, total=10_000)

    assert (await get_member(pro_client, anna))["marginPercentile"] == 0.5


async def test_hours_share_ignores_the_hours_of_the_owner(pro_client, job, anna):
    await create_time_entry(pro_client, job, hours=6)
    await log_hours(pro_client, job, anna, 2)

    await set_job_status(pro_client, job, "done")

    assert (await get_member(pro_client, anna))["hoursShare"] == 1


async def test_sending_the_invoice_of_a_done_job_recomputes_all_scores(pro_client, anna, marek):
    await create_done_job(pro_client, marek, hours=2, total=10_000)
    job = await create_done_job(pro_client, anna, hours=2, total=0)

    await send_invoice(pro_client, job, 90_000)

    assert (await get_member(pro_client, marek))["marginPercentile"] == 0


async def test_voiding_the_invoice_of_a_done_job_recomputes_all_scores(pro_client, anna, marek):
    job = await create_done_job(pro_client, anna, hours=2, total=1000)
    invoice = await send_invoice(pro_client, job, 90_000)
    await create_done_job(pro_client, marek, hours=2, total=10_000)

    await post_status(pro_client, invoice, "void")

    assert (await get_member(pro_client, marek))["marginPercentile"] == 1


async def test_reopening_the_only_done_job_resets_the_score(pro_client, anna):
    job = await create_done_job(pro_client, anna, hours=2, total=10_000)

    await set_job_status(pro_client, job, "active")

    assert select_fields(await get_member(pro_client, anna), "doneJobCount", "score") == (0, 50)


@pytest.mark.parametrize("path_template", ["/jobs/{id}", "/customers/{customerId}"])
async def test_deleting_the_only_done_job_resets_the_score(pro_client, anna, path_template):
    job = await create_done_job(pro_client, anna, hours=2, total=10_000)

    await pro_client.delete(path_template.format_map(job))

    assert select_fields(await get_member(pro_client, anna), "doneJobCount", "score") == (0, 50)


async def test_change_feed_holds_only_members_whose_values_changed(pro_client, anna, marek):
    await create_done_job(pro_client, marek, hours=2, total=10_000)
    cursor = await get_cursor(pro_client)

    await create_job(pro_client, status="done", plannedHours=[{"staffId": anna["id"], "hours": 2}])

    changes = await get_json(pro_client, "/changes", cursor=cursor)
    assert [member["name"] for member in changes["collections"]["staff"]["records"]] == ["Anna"]
