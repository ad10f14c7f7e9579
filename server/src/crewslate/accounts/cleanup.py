from sqlalchemy import delete

from crewslate.accounts.models import PasswordCode, ThrottleCounter, UserSession
from crewslate.accounts.tokens import TOKEN_LIFETIMES
from crewslate.core.context import StorageAdapters
from crewslate.records.models import IdempotencyKey


async def purge_expired_rows(adapters: StorageAdapters) -> None:
    now = adapters.clock.get_time()
    statements = [
        delete(UserSession).where(UserSession.expires_at <= now),
        delete(PasswordCode).where(PasswordCode.expires_at <= now),
        delete(ThrottleCounter).where(ThrottleCounter.expires_at <= now),
        # An offline device can retry a mutation for as long as its refresh token is valid.
        delete(IdempotencyKey).where(IdempotencyKey.created_at < now - TOKEN_LIFETIMES["refresh"]),
    ]
    for statement in statements:
        # One transaction per table, because requests lock these tables in other orders.
        async with adapters.database.open_transaction() as session:
            await session.execute(statement)
