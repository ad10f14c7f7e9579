"""Keeps `pushSentToday` and `pushDay` of every business current."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.businesses.models import Business
from crewslate.core.context import StorageAdapters
from crewslate.pushes.appointments import load_reminder_sources
from crewslate.pushes.service import allocate_business_pushes

BATCH_SIZE = 200


async def count_due_pushes(adapters: StorageAdapters) -> None:
    """The count is recomputed and never incremented, so a repeated or missed run cannot distort it."""
    async with adapters.database.open_snapshot() as session:
        business_ids = (await session.scalars(select(Business.id))).all()
    for index in range(0, len(business_ids), BATCH_SIZE):
        # No revision is needed: each page of the change feed carries the business.
        async with adapters.database.open_transaction() as session:
            await _update_counters(session, business_ids[index : index + BATCH_SIZE], adapters.clock.get_time())


async def _update_counters(session: AsyncSession, business_ids: Sequence[UUID], now: datetime) -> None:
    sources_by_business_id = await load_reminder_sources(session, business_ids, now, day_count=1)
    for business in await session.scalars(select(Business).where(Business.id.in_(business_ids))):
        [today] = allocate_business_pushes(business, sources_by_business_id[business.id], now, day_count=1)
        business.push_day = today.date
        business.push_sent_today = sum(business.created_at <= push.due_at <= now for push in today.pushes)
