"""Database access for endpoints. `scope="function"` commits before the response is sent."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.accounts.dependencies import Member, Owner
from crewslate.core.context import AppAdapters
from crewslate.records.models import IdempotencyKey
from crewslate.records.transaction import RequestTransaction, Transaction, open_tenant_transaction


async def _open_snapshot(caller: Member, adapters: AppAdapters) -> AsyncIterator[AsyncSession]:
    # Depends on `caller` so that authentication has returned its connection before this one is taken from the pool.
    async with adapters.database.open_snapshot() as session:
        yield session


async def _open_member_transaction(
    caller: Member, adapters: AppAdapters, idempotency_key: Annotated[UUID | None, Header()] = None
) -> AsyncIterator[RequestTransaction]:
    async with open_tenant_transaction(adapters, caller.business_id) as transaction:
        is_replay = idempotency_key is not None and not await _store_idempotency_key(transaction, idempotency_key)
        yield RequestTransaction(transaction.session, transaction.business, transaction.now, caller, is_replay)


async def _store_idempotency_key(transaction: Transaction, key: UUID) -> bool:
    """Store `key` with the write. Return False if it is already stored."""
    if await transaction.session.get(IdempotencyKey, (transaction.business.id, key)):
        return False
    transaction.session.add(IdempotencyKey(business_id=transaction.business.id, key=key, created_at=transaction.now))
    return True


Snapshot = Annotated[AsyncSession, Depends(_open_snapshot, scope="function")]
MemberTransaction = Annotated[RequestTransaction, Depends(_open_member_transaction, scope="function")]


async def _get_owner_transaction(owner: Owner, transaction: MemberTransaction) -> RequestTransaction:
    return transaction


OwnerTransaction = Annotated[RequestTransaction, Depends(_get_owner_transaction)]
