"""Periodic jobs. Every server process schedules them, and the database decides which one runs each."""

import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

# APScheduler 3 ships no type information.
from apscheduler.schedulers.asyncio import AsyncIOScheduler  # type: ignore[import-untyped]
from apscheduler.triggers.cron import CronTrigger  # type: ignore[import-untyped]
from sqlalchemy import func, select
from sqlalchemy.orm import Mapped, mapped_column

from crewslate.accounts.cleanup import purge_expired_rows
from crewslate.analytics.score_updates import update_stale_scores
from crewslate.core.context import StorageAdapters
from crewslate.core.errors import DatabaseUnavailableError
from crewslate.core.models import Base
from crewslate.customers.erasure import erase_expired_tombstones
from crewslate.pushes.counter import count_due_pushes

ScheduledJob = Callable[[StorageAdapters], Awaitable[object]]

CRONTAB_BY_JOB: dict[ScheduledJob, str] = {
    count_due_pushes: "*/5 * * * *",
    update_stale_scores: "*/5 * * * *",
    purge_expired_rows: "12 * * * *",
    erase_expired_tombstones: "42 * * * *",
}

logger = logging.getLogger(__name__)


class JobSchedule(Base):
    __tablename__ = "scheduled_jobs"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    next_run_at: Mapped[datetime]


@contextmanager
def run_scheduler(adapters: StorageAdapters) -> Iterator[AsyncIOScheduler]:
    """Requires a running event loop."""
    # By default, APScheduler skips a run that a busy event loop has delayed by one second.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job, crontab in CRONTAB_BY_JOB.items():
        scheduler.add_job(
            run_due_job,
            _build_trigger(crontab),
            args=[job, crontab, adapters],
            name=job.__name__,
            # Makes up for a run that was due while no process was running.
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()


async def run_due_job(job: ScheduledJob, crontab: str, adapters: StorageAdapters) -> None:
    """Run `job` unless another process is running it, or has completed it since `crontab` last fired."""
    job_name, now = job.__name__, adapters.clock.get_time()
    try:
        async with adapters.database.open_transaction() as session:
            if not await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job_name)))):
                return
            schedule = await session.get(JobSchedule, job_name)
            if schedule and now < schedule.next_run_at:
                return
            await job(adapters)
            next_run_at = _build_trigger(crontab).get_next_fire_time(previous_fire_time=now, now=now)
            await session.merge(JobSchedule(job_name=job_name, next_run_at=next_run_at))
        logger.info("scheduled job %s completed: next_run_at=%s", job_name, next_run_at.isoformat())
    except DatabaseUnavailableError as error:
        logger.warning("scheduled job %s did not complete: %s", job_name, error)


def _build_trigger(crontab: str) -> CronTrigger:
    return CronTrigger.from_crontab(crontab, timezone=UTC)
