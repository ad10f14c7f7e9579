"""The storage of `python -m dev --database memory`, which needs no PostgreSQL."""

import asyncio
import sqlite3
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager, closing
from uuid import UUID, uuid4

from sqlalchemy import AsyncAdaptedQueuePool, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from crewslate.core.change_notifier import ChangeNotifier
from crewslate.core.database import Database
from crewslate.core.models import Base


class MemoryDatabase(Database):
    def open_snapshot(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Transactions run one at a time, so each is a snapshot."""
        return self.open_transaction()


class InProcessChangeNotifier(ChangeNotifier):
    async def publish_change(self, session: AsyncSession, business_id: UUID) -> None:
        event.listen(session.sync_session, "after_commit", lambda _: self.notify_subscribers(business_id))

    async def receive_changes(self) -> None:
        """No other process publishes changes, so this only waits for its cancellation."""
        await asyncio.Future()


@asynccontextmanager
async def create_memory_database() -> AsyncIterator[Database]:
    uri = f"file:{uuid4().hex}?mode=memory&cache=shared"
    # A pool of one connection serialises the transactions.
    engine = create_async_engine(
        f"sqlite+aiosqlite:///{uri}&uri=true", poolclass=AsyncAdaptedQueuePool, pool_size=1, max_overflow=0
    )
    event.listen(engine.sync_engine, "connect", _enable_foreign_keys)
    # SQLite drops the data with its last connection, and the pool replaces its own after a cancelled request.
    with closing(sqlite3.connect(uri, uri=True)):
        try:
            async with engine.begin() as connection:
                await connection.run_sync(Base.metadata.create_all)
            yield MemoryDatabase(engine)
        finally:
            await engine.dispose()


def _enable_foreign_keys(connection: DBAPIConnection, connection_record: object) -> None:
    with closing(connection.cursor()) as cursor:
        cursor.execute("PRAGMA foreign_keys = ON")
