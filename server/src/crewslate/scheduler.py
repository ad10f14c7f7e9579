"""Periodic jobs. Every server process schedules them, so each is idempotent and runs under an advisory lock."""

import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC

# APScheduler 3 ships no type information.
from apscheduler.schedulers.asyncio import AsyncIOScheduler  # type: ignore[import-untyped]
from apscheduler.triggers.cron import CronTrigger  # type: ignore[import-untyped]
from sqlalchemy import func, select

from crewslate.accounts.cleanup import purge_expired_rows
from crewslate.core.context import StorageAdapters
from crewslate.core.errors import DatabaseUnavailableError
from crewslate.customers.erasure import erase_expired_tombstones
from crewslate.pushes.counter import count_due_pushes

ScheduledJob = Callable[[StorageAdapters], Awaitable[object]]

CRONTAB_BY_JOB: dict[ScheduledJob, str] = {
    count_due_pushes: "*/5 * * * *",
    purge_expired_rows: "12 * * * *",
    erase_expired_tombstones: "42 * * * *",
}

logger = logging.getLogger(__name__)


@contextmanager
def run_scheduler(adapters: StorageAdapters) -> Iterator[AsyncIOScheduler]:
    """Requires a running event loop."""
    # By default, APScheduler skips a run that a busy event loop has delayed by one second.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job, crontab in CRONTAB_BY_JOB.items():
        trigger = CronTrigger.from_crontab(crontab, timezone=UTC)
        scheduler.add_job(run_exclusive_job, trigger, args=[job, adapters], name=job.__name__)
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()


async def run_exclusive_job(job: ScheduledJob, adapters: StorageAdapters) -> None:
    """Run `job` unless another process is running it."""
    lock_query = select(func.pg_try_advisory_xact_lock(func.hashtext(job.__name__)))
    try:
        async with adapters.database.open_transaction() as session:
            if await session.scalar(lock_query):
                await job(adapters)
    except DatabaseUnavailableError as error:
        logger.warning("scheduled job %s did not complete: %s", job.__name__, error)
