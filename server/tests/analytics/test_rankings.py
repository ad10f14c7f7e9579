from tests.analytics.support import (
    build_labour_line,
    build_material_line,
    get_dashboard,
    get_ranking,
    log_hours,
    send_invoice,
)
from tests.support.records import create_customer, create_job, patch_record


async def test_invoiced_hours_are_the_cost_when_none_are_logged(pro_client, job, anna):
    await send_invoice(pro_client, job, labourLines=[build_labour_line(anna, hours=10, rate=4000)])

    assert await get_ranking(pro_client, "jobRanking", "hoursSource", "labourCost") == [("invoiced", 25_000)]


async def test_logged_hours_replace_invoiced_hours(pro_client, job, anna):
    await send_invoice(pro_client, job, labourLines=[build_labour_line(anna, hours=10, rate=4000)])
    await log_hours(pro_client, job, anna, 4)

    assert await get_ranking(pro_client, "jobRanking", "hoursSource", "labourCost") == [("logged", 10_000)]


async def test_deleted_time_entry_is_not_a_cost(pro_client, job, anna):
    await send_invoice(pro_client, job, labourLines=[build_labour_line(anna, hours=10, rate=4000)])
    time_entry = await log_hours(pro_client, job, anna, 4)

    await pro_client.delete(f"/time-entries/{time_entry['id']}")

    assert await get_ranking(pro_client, "jobRanking", "labourCost") == [(25_000,)]


async def test_cost_of_each_time_entry_is_rounded_half_up(pro_client, job, anna):
    await patch_record(pro_client, f"/staff/{anna['id']}", hourlyCost=4250)
    await log_hours(pro_client, job, anna, 0.25)
    await log_hours(pro_client, job, anna, 0.25)
    await send_invoice(pro_client, job, 10_000)

    assert await get_ranking(pro_client, "jobRanking", "labourCost") == [(2126,)]


async def test_pay_rise_keeps_the_cost_of_logged_hours(pro_client, job, anna):
    await log_hours(pro_client, job, anna, 2)
    await send_invoice(pro_client, job, 10_000)

    await patch_record(pro_client, f"/staff/{anna['id']}", hourlyCost=9000)

    assert await get_ranking(pro_client, "jobRanking", "labourCost") == [(5000,)]


async def test_owner_is_ranked_at_the_default_hourly_rate(pro_client, job):
    await patch_record(pro_client, "/businesses/me", defaultHourlyRate=4000)
    await send_invoice(pro_client, job, labourLines=[build_labour_line(hours=10, rate=4000)], marginPct=20)

    ranking = await get_ranking(pro_client, "staffRanking", "staffId", "name", "profit")

    assert ranking == [(None, "Lindner Elektro", 8000)]


async def test_invoiced_materials_are_the_cost_when_the_job_lists_none(pro_client, job):
    await send_invoice(pro_client, job, materialLines=[build_material_line(10_000)], marginPct=20)

    assert await get_ranking(pro_client, "jobRanking", "materialSource", "materialCost") == [("invoiced", 10_000)]


async def test_materials_on_both_job_and_invoice_count_once(pro_client):
    job = await create_job(pro_client, materialLines=[build_material_line(8000)])
    await send_invoice(pro_client, job, materialLines=[build_material_line(10_000)])

    assert await get_ranking(pro_client, "jobRanking", "materialSource", "materialCost") == [("logged", 8000)]


async def test_job_without_hours_is_nobodys_profit(pro_client, job):
    await send_invoice(pro_client, job, labourLines=[], materialLines=[build_material_line(10_000)], marginPct=20)

    assert await get_ranking(pro_client, "staffRanking", "profit") == []


async def test_loss_has_a_negative_margin(pro_client, job, anna):
    await log_hours(pro_client, job, anna, 6)
    await send_invoice(pro_client, job, 10_000)

    assert await get_ranking(pro_client, "jobRanking", "profit", "marginPct") == [(-5000, -50)]


async def test_job_with_zero_revenue_is_last_and_has_no_margin(pro_client, job, anna):
    await log_hours(pro_client, job, anna, 6)
    await send_invoice(pro_client, job, 10_000)
    await send_invoice(pro_client, await create_job(pro_client), 0)

    assert await get_ranking(pro_client, "jobRanking", "rank", "marginPct") == [(1, -50), (2, None)]


async def test_jobs_with_equal_margins_are_ordered_by_profit(pro_client):
    for total in [1000, 3000, 2000]:
        await send_invoice(pro_client, await create_job(pro_client), total)

    assert await get_ranking(pro_client, "jobRanking", "marginPct", "profit") == [(100, 3000), (100, 2000), (100, 1000)]


async def test_staff_with_equal_profits_are_ordered_by_name(pro_client, job, anna, marek):
    await log_hours(pro_client, job, marek, 1)
    await log_hours(pro_client, job, anna, 1)
    await send_invoice(pro_client, job, 7500)

    assert await get_ranking(pro_client, "staffRanking", "name", "profit") == [("Anna", 1000), ("Marek", 1000)]


async def test_job_invoiced_before_the_trend_is_not_ranked(pro_client, job):
    await send_invoice(pro_client, job, 1000, issuedAt="2026-03-31")

    assert (await get_dashboard(pro_client))["jobCount"] == 0


async def test_ranked_job_includes_its_invoice_from_before_the_trend(pro_client, job):
    await send_invoice(pro_client, job, 9000, issuedAt="2026-03-31")
    await send_invoice(pro_client, job, 1000, issuedAt="2026-04-01")

    assert await get_ranking(pro_client, "jobRanking", "revenue") == [(10_000,)]


async def test_renamed_job_is_ranked_under_its_current_title(pro_client, job):
    await send_invoice(pro_client, job, 1000)

    await patch_record(pro_client, f"/jobs/{job['id']}", title="Wallbox")

    assert await get_ranking(pro_client, "jobRanking", "title", "customerName") == [("Wallbox", "Birgit Müller")]


async def test_deleted_job_is_ranked_from_its_invoice(pro_client, job, anna):
    await log_hours(pro_client, job, anna, 4)
    await send_invoice(pro_client, job, labourLines=[build_labour_line(anna, hours=10, rate=4000)])

    await pro_client.delete(f"/customers/{job['customerId']}")

    assert await get_ranking(pro_client, "jobRanking", "isJobDeleted", "title", "customerName", "profit") == [
        (True, "Stairwell lighting", "Birgit Müller", 15_000)
    ]


async def test_job_ranking_holds_the_best_50_and_the_worst_50(pro_client):
    customer = await create_customer(pro_client)
    for _ in range(101):
        await send_invoice(pro_client, await create_job(pro_client, customer), 1000)

    ranks = [entry["rank"] for entry in (await get_dashboard(pro_client))["jobRanking"]]

    assert ranks == [*range(1, 51), *range(52, 102)]
