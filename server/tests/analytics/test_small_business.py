"""A business whose figures are worked out here, in euros. Anna costs 25 an hour and Marek 30.

Job        Invoiced  Revenue  Labour                      Materials  Profit  Margin
Wallbox    10 March  1,000    Anna 6 h + Marek 2 h = 210  190        600     60%
Door bell  10 Feb      400    Marek 8 h = 240              60        100     25%

Anna:  3/4 of Wallbox             = profit 450 on 750 (60%);   on time;             6 of 16 hours
Marek: 1/4 of Wallbox + Door bell = profit 250 on 650 (38.5%); late and unrecorded; 10 of 16 hours
"""

import pytest
from sqlalchemy import event

from tests.analytics.support import (
    attend_appointment,
    build_material_line,
    create_done_job,
    get_dashboard,
    get_member,
    get_ranking,
    log_hours,
    select_fields,
    send_invoice,
    set_job_status,
)
from tests.support.records import create_job
from tests.support.work_records import create_appointment

SCORE_FIELDS = ("onTimeShare", "marginPercentile", "hoursShare", "doneJobCount", "score")


@pytest.fixture(autouse=True)
async def small_business(pro_client, client_factory, anna, marek):
    wallbox = await create_job(pro_client, title="Wallbox", materialLines=[build_material_line(9500, qty=2)])
    await attend_appointment(pro_client, client_factory, wallbox, anna, "08:05:00")
    await attend_appointment(pro_client, client_factory, wallbox, marek, "08:40:00")
    await log_hours(pro_client, wallbox, anna, 6)
    await log_hours(pro_client, wallbox, marek, 2)
    await send_invoice(pro_client, wallbox, 100_000, issuedAt="2027-03-10", vatPct=19)
    await set_job_status(pro_client, wallbox, "done")

    door_bell = await create_job(pro_client, title="Door bell", materialLines=[build_material_line(6000)])
    await create_appointment(pro_client, door_bell, staffIds=[marek["id"]], start="2027-02-09T08:00:00Z")
    await log_hours(pro_client, door_bell, marek, 8)
    await send_invoice(pro_client, door_bell, 40_000, issuedAt="2027-02-10")
    await set_job_status(pro_client, door_bell, "done")


async def count_statements(engine, operation):
    statements = []

    def record_statement(statement, **event_arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    try:
        await operation
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_revenue_is_the_invoiced_total_before_vat(pro_client):
    dashboard = await get_dashboard(pro_client)

    assert select_fields(dashboard, "monthRevenue", "previousMonthRevenue") == (100_000, 40_000)


async def test_jobs_are_ranked_by_margin(pro_client):
    field_names = ("title", "revenue", "labourCost", "materialCost", "profit", "marginPct")

    assert await get_ranking(pro_client, "jobRanking", *field_names) == [
        ("Wallbox", 100_000, 21_000, 19_000, 60_000, 60),
        ("Door bell", 40_000, 24_000, 6000, 10_000, 25),
    ]


async def test_staff_are_ranked_by_their_share_of_the_profit(pro_client):
    assert await get_ranking(pro_client, "staffRanking", "name", "jobCount", "hours", "revenue", "profit") == [
        ("Anna", 1, 6, 75_000, 45_000),
        ("Marek", 2, 10, 65_000, 25_000),
    ]


async def test_score_of_87_and_a_half_rounds_up(pro_client, anna):
    assert select_fields(await get_member(pro_client, anna), *SCORE_FIELDS) == (1, 1, 0.375, 1, 88)


async def test_score_weights_its_three_parts(pro_client, marek):
    assert select_fields(await get_member(pro_client, marek), *SCORE_FIELDS) == (0.25, 0, 0.625, 2, 25)


async def test_dashboard_statement_count_is_independent_of_the_data(pro_client, engine, anna):
    initial_count = await count_statements(engine, get_dashboard(pro_client))

    await create_done_job(pro_client, anna, hours=1, total=5000)

    assert await count_statements(engine, get_dashboard(pro_client)) == initial_count > 0


async def test_score_statement_count_is_independent_of_the_data(pro_client, engine, job, anna):
    initial_count = await count_statements(engine, set_job_status(pro_client, job, "done"))

    await create_done_job(pro_client, anna, hours=1, total=5000)

    assert await count_statements(engine, set_job_status(pro_client, job, "active")) == initial_count > 0
