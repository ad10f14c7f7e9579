import asyncio
from datetime import timedelta

import pytest
from apscheduler.events import EVENT_JOB_ERROR, EVENT_JOB_EXECUTED
from sqlalchemy import func, select

from crewslate.accounts.cleanup import purge_expired_rows
from crewslate.accounts.models import PasswordCode, ThrottleCounter, UserSession
from crewslate.records.models import IdempotencyKey
from crewslate.scheduler import run_due_job, run_scheduler
from tests.support.accounts import OWNER_EMAIL
from tests.support.mail import request_reset
from tests.support.records import build_idempotency_header

TIMEOUT_SECONDS = 30
CRONTAB = "*/5 * * * *"


async def test_scheduler_runs_its_four_jobs_without_an_error(owner_client, adapters):
    job_events = asyncio.Queue()
    with run_scheduler(adapters) as scheduler:
        scheduler.add_listener(job_events.put_nowait, EVENT_JOB_EXECUTED | EVENT_JOB_ERROR)
        exceptions = [(await asyncio.wait_for(job_events.get(), TIMEOUT_SECONDS)).exception for _ in range(4)]

    assert exceptions == [None, None, None, None]


async def test_job_is_skipped_while_another_worker_runs_it(adapters):
    calls = []

    async def start_second_worker(adapters):
        calls.append("run")
        if len(calls) == 1:
            await run_due_job(start_second_worker, CRONTAB, adapters)

    await run_due_job(start_second_worker, CRONTAB, adapters)

    assert calls == ["run"]


@pytest.mark.parametrize(("delay_seconds", "expected_run_count"), [(0, 1), (299, 1), (300, 2)])
async def test_job_runs_once_per_period(adapters, clock, delay_seconds, expected_run_count):
    calls = []

    async def record_call(adapters):
        calls.append("run")

    await run_due_job(record_call, CRONTAB, adapters)
    clock.advance_time(timedelta(seconds=delay_seconds))
    await run_due_job(record_call, CRONTAB, adapters)

    assert len(calls) == expected_run_count


async def test_failed_job_releases_its_lock(adapters):
    async def raise_error(adapters):
        raise RuntimeError("job failed")

    for _ in range(2):
        with pytest.raises(RuntimeError, match="job failed"):
            await run_due_job(raise_error, CRONTAB, adapters)


@pytest.mark.parametrize(("offset_seconds", "expected_has_rows"), [(-1, True), (1, False)])
@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (ThrottleCounter, timedelta(minutes=15)),
        (PasswordCode, timedelta(minutes=30)),
        (UserSession, timedelta(days=90)),
        (IdempotencyKey, timedelta(days=90)),
    ],
)
async def test_purge_removes_only_expired_rows(
    owner_client, adapters, clock, model, lifetime, offset_seconds, expected_has_rows
):
    await owner_client.post("/subscription/trial", headers=build_idempotency_header())
    await request_reset(owner_client, OWNER_EMAIL)
    clock.advance_time(lifetime + timedelta(seconds=offset_seconds))

    await purge_expired_rows(adapters)

    async with adapters.database.open_snapshot() as session:
        row_count = await session.scalar(select(func.count()).select_from(model))
    assert (row_count > 0) == expected_has_rows
