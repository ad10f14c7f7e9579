"""Recomputes the scores after the write that invalidated them, because that is too slow for the tenant lock."""

import logging
from uuid import UUID, uuid4

from sqlalchemy import select

from crewslate.analytics.scores import calculate_score_parts, set_score
from crewslate.businesses.models import Business
from crewslate.core.context import StorageAdapters
from crewslate.records.service import list_records
from crewslate.records.transaction import Transaction, open_tenant_transaction, run_after_commit
from crewslate.staff.models import StaffMember

logger = logging.getLogger(__name__)


def invalidate_scores(transaction: Transaction) -> None:
    transaction.business.score_invalidation_id = uuid4()
    run_after_commit(transaction, update_scores)


async def update_scores(adapters: StorageAdapters, business_id: UUID) -> None:
    """An error fails neither the committed write nor other businesses' updates. `update_stale_scores` retries."""
    try:
        await _recompute_scores(adapters, business_id)
    except Exception:
        logger.exception("score update of business_id=%s failed", business_id)


async def _recompute_scores(adapters: StorageAdapters, business_id: UUID) -> None:
    async with adapters.database.open_snapshot() as session:
        business = await session.get(Business, business_id)
        if business is None or business.score_invalidation_id is None:
            return
        parts_by_staff_id = await calculate_score_parts(await session.connection(), business)

    async with open_tenant_transaction(adapters, business_id) as transaction:
        # A write after the snapshot has its own update, whose result this one must not replace.
        if transaction.business.score_invalidation_id != business.score_invalidation_id:
            return
        transaction.business.score_invalidation_id = None
        for member in await list_records(transaction, StaffMember, StaffMember.id.in_(parts_by_staff_id)):
            set_score(member, parts_by_staff_id[member.id])


async def update_stale_scores(adapters: StorageAdapters) -> None:
    """Complete the updates that a crash or a database outage has interrupted."""
    query = select(Business.id).where(Business.score_invalidation_id.is_not(None))
    async with adapters.database.open_snapshot() as session:
        business_ids = (await session.scalars(query)).all()
    for business_id in business_ids:
        await update_scores(adapters, business_id)
