"""The write transaction of a tenant: one lock, and a new revision for each changed record."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import flag_modified

from crewslate.businesses.models import Business
from crewslate.core.caller import Caller
from crewslate.core.context import StorageAdapters
from crewslate.core.errors import NotFoundError
from crewslate.records.models import Record

_LOCKED_BUSINESS_KEY = "locked_business"
_COMMIT_CALLBACKS_KEY = "commit_callbacks"


@dataclass(frozen=True)
class Transaction:
    session: AsyncSession
    business: Business
    now: datetime


@dataclass(frozen=True)
class RequestTransaction(Transaction):
    """`is_replay` is true when an earlier request with the same `Idempotency-Key` has committed."""

    caller: Caller
    is_replay: bool


@asynccontextmanager
async def open_tenant_transaction(adapters: StorageAdapters, business_id: UUID) -> AsyncIterator[Transaction]:
    """Lock the business row until the commit.

    The lock orders revisions by commit and frees plan limits and document numbers of races. Other writes of the
    business wait for it, so password hashing, mail and file parsing belong outside.
    """
    async with adapters.database.get_writer_lock(business_id), adapters.database.open_transaction() as session:
        business = await session.get(Business, business_id, with_for_update={"key_share": True})
        if business is None:
            raise NotFoundError(f"business {business_id} does not exist")
        initial_revision = business.revision
        session.info[_LOCKED_BUSINESS_KEY] = business

        yield Transaction(session, business, adapters.clock.get_time())

        await session.flush()
        if business.revision != initial_revision:
            await adapters.change_notifier.publish_change(session, business_id)
    for callback in session.info.pop(_COMMIT_CALLBACKS_KEY, ()):
        await callback(adapters, business_id)


def run_after_commit(transaction: Transaction, callback: Callable[[StorageAdapters, UUID], Awaitable[None]]) -> None:
    """Run `callback` once with the business id, after the lock is released and before the response is sent."""
    transaction.session.info.setdefault(_COMMIT_CALLBACKS_KEY, set()).add(callback)


def mark_changed(row: Record | Business) -> None:
    """Give an unmodified row a new revision, so that devices receive it again."""
    flag_modified(row, "updated_at")


@event.listens_for(Session, "before_flush")
def _assign_revisions(session: Session, flush_context: object, instances: object) -> None:
    """Stamp each new or modified record at flush, so that no service can omit a change from the change feed."""
    business: Business | None = session.info.get(_LOCKED_BUSINESS_KEY)
    if business is None:
        return
    if session.is_modified(business):
        business.revision += 1
    for row in [*session.new, *filter(session.is_modified, session.dirty)]:
        if isinstance(row, Record):
            business.revision += 1
            row.revision = business.revision
