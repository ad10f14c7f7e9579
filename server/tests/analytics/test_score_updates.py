import asyncio
from unittest.mock import patch

from crewslate.analytics.score_updates import update_stale_scores
from crewslate.analytics.scores import calculate_score_parts
from crewslate.core.errors import DatabaseUnavailableError
from tests.analytics.support import get_member, log_hours, set_job_status
from tests.support.records import create_job, patch_record

CALCULATION_PATH = "crewslate.analytics.score_updates.calculate_score_parts"
TIMEOUT_SECONDS = 30


async def test_write_during_a_calculation_proceeds_and_supersedes_it(pro_client, job, anna):
    await log_hours(pro_client, job, anna, 8)

    async def calculate_then_reopen_job(connection, business):
        outdated_parts = await calculate_score_parts(connection, business)
        with patch(CALCULATION_PATH, calculate_score_parts):
            await asyncio.wait_for(set_job_status(pro_client, job, "active"), TIMEOUT_SECONDS)
        return outdated_parts

    with patch(CALCULATION_PATH, calculate_then_reopen_job):
        await set_job_status(pro_client, job, "done")

    assert (await get_member(pro_client, anna))["doneJobCount"] == 0


async def test_scheduled_job_completes_an_interrupted_update(pro_client, adapters, job, anna):
    await log_hours(pro_client, job, anna, 8)
    with patch(CALCULATION_PATH, side_effect=DatabaseUnavailableError("database connection was lost")):
        await patch_record(pro_client, f"/jobs/{job['id']}", status="done")

    await update_stale_scores(adapters)

    assert (await get_member(pro_client, anna))["doneJobCount"] == 1


async def test_failed_update_does_not_fail_the_committed_write(pro_client, job):
    with patch(CALCULATION_PATH, side_effect=RuntimeError):
        response = await patch_record(pro_client, f"/jobs/{job['id']}", status="done")

    assert response.status_code == 200


async def test_scheduled_job_continues_after_a_failing_business(pro_client, other_tenant_client, adapters):
    with patch(CALCULATION_PATH, side_effect=RuntimeError):
        for client in (pro_client, other_tenant_client):
            await create_job(client, status="done")

    with patch(CALCULATION_PATH, side_effect=RuntimeError) as calculation:
        await update_stale_scores(adapters)

    assert calculation.await_count == 2


async def test_superseded_update_leaves_a_failed_later_one_to_the_scheduled_job(pro_client, adapters, job, anna):
    await log_hours(pro_client, job, anna, 8)

    async def calculate_then_reopen_job(connection, business):
        with patch(CALCULATION_PATH, side_effect=RuntimeError):
            await set_job_status(pro_client, job, "active")
        return await calculate_score_parts(connection, business)

    with patch(CALCULATION_PATH, calculate_then_reopen_job):
        await set_job_status(pro_client, job, "done")
    await update_stale_scores(adapters)

    assert (await get_member(pro_client, anna))["doneJobCount"] == 0
