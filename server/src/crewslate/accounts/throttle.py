"""Attempt counters in the database, shared by all server processes."""

import hashlib
from datetime import timedelta

from sqlalchemy import bindparam, delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.accounts.models import ThrottleCounter
from crewslate.core.context import StorageAdapters
from crewslate.core.errors import RateLimitError
from crewslate.core.models import UtcDateTime

THROTTLE_WINDOW = timedelta(minutes=15)

# Plain SQL, because SQLAlchemy has a separate upsert construct for each dialect.
_INCREMENT_COUNTER = text("""
    INSERT INTO throttle_counters AS counter (key_hash, attempt_count, expires_at) VALUES (:key_hash, 1, :expires_at)
    ON CONFLICT (key_hash) DO UPDATE SET
        attempt_count = CASE WHEN counter.expires_at > :now THEN counter.attempt_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > :now THEN counter.expires_at ELSE :expires_at END
    RETURNING attempt_count
""").bindparams(bindparam("now", type_=UtcDateTime), bindparam("expires_at", type_=UtcDateTime))


async def count_attempt(adapters: StorageAdapters, key: str, attempt_limit: int) -> None:
    """Raise 429 above `attempt_limit`. The count commits on its own, so a failing request does not roll it back."""
    now = adapters.clock.get_time()
    parameters = {"key_hash": _hash_key(key), "now": now, "expires_at": now + THROTTLE_WINDOW}
    async with adapters.database.open_transaction() as session:
        attempt_count = await session.scalar(_INCREMENT_COUNTER, parameters)
    if attempt_count > attempt_limit:
        raise RateLimitError(f"attempt_limit={attempt_limit} exceeded within {THROTTLE_WINDOW}")


async def reset_attempts(session: AsyncSession, key: str) -> None:
    await session.execute(delete(ThrottleCounter).where(ThrottleCounter.key_hash == _hash_key(key)))


def _hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()
