"""The connection pool and its transactions."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from functools import partial
from uuid import UUID
from weakref import WeakValueDictionary

import asyncpg
from sqlalchemy import AdaptedConnection, event, make_url
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from crewslate.core.errors import DatabaseUnavailableError

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 30


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses `database_url` itself, so that libpq parameters such as `sslmode` work.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(asyncpg.connect, database_url, timeout=CONNECT_TIMEOUT_SECONDS),
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(dbapi_connection: AdaptedConnection, pool_entry: object, proxy: object) -> None:
    """Make the pool replace a connection that a database restart has closed, without the round trips of a ping."""
    if dbapi_connection.driver_connection.is_closed():
        raise DisconnectionError


class Database:
    def __init__(self, engine: AsyncEngine) -> None:
        self.engine = engine
        self._snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
        self._connection_semaphore = asyncio.Semaphore(POOL_SIZE)
        self._lock_by_business_id: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()

    def get_writer_lock(self, business_id: UUID) -> asyncio.Lock:
        """Return the lock on which this process's writers of `business_id` wait without holding a connection."""
        return self._lock_by_business_id.setdefault(business_id, asyncio.Lock())

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on exit and rolls back on an exception."""
        async with self._reserve_connection(), _open_session(self.engine) as session:
            yield session

    @asynccontextmanager
    async def open_snapshot(self) -> AsyncIterator[AsyncSession]:
        """Yield a session whose statements all read the same committed state."""
        async with self._reserve_connection(), _open_session(self._snapshot_engine) as session:
            yield session

    @asynccontextmanager
    async def _reserve_connection(self) -> AsyncIterator[None]:
        """Serve waiters in FIFO order.

        The pool alone gives a returned connection to any task that asks before the first waiter resumes, and moves
        that waiter to the end of the queue. Under load, some requests then wait many times longer than the median.
        """
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._connection_semaphore.acquire()
        except TimeoutError as error:
            raise DatabaseUnavailableError(f"no database connection within {POOL_TIMEOUT_SECONDS} s") from error
        try:
            yield
        finally:
            self._connection_semaphore.release()


@asynccontextmanager
async def _open_session(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(engine, expire_on_commit=False) as session:
        try:
            await session.connection()
        except (OSError, asyncpg.PostgresError, DBAPIError, PoolTimeoutError) as error:
            raise DatabaseUnavailableError("database connection failed") from error
        try:
            yield session
            await session.commit()
        except DBAPIError as error:
            if error.connection_invalidated:
                raise DatabaseUnavailableError("database connection was lost") from error
            raise


@contextmanager
def exit_on_connection_error(database_url: str) -> Iterator[None]:
    """Replace the stack trace of a failed connection with one line, for commands that a person runs."""
    try:
        yield
    except (OSError, asyncpg.PostgresError, DatabaseUnavailableError) as error:
        address = make_url(database_url).render_as_string(hide_password=True)
        reason = str(error.__cause__ or error).partition("\n")[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at {address} ({reason}). Check DATABASE_URL.") from None
