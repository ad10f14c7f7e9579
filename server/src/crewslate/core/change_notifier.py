"""Tells the WebSockets of a business, in every server process, that it has a new revision."""

import asyncio
import logging
from abc import ABC, abstractmethod
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import asyncpg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.core.database import CONNECT_TIMEOUT_SECONDS

CHANNEL = "crewslate_changes"
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


class ChangeNotifier(ABC):
    def __init__(self) -> None:
        self._events_by_business_id: dict[UUID, set[asyncio.Event]] = {}

    @abstractmethod
    async def publish_change(self, session: AsyncSession, business_id: UUID) -> None:
        """Notify the subscribers of `business_id` when the transaction of `session` commits."""

    @abstractmethod
    async def receive_changes(self) -> None:
        """Forward changes from all server processes to this process's subscribers, until cancelled."""

    @contextmanager
    def subscribe_to_changes(self, business_id: UUID) -> Iterator[asyncio.Event]:
        change_event = asyncio.Event()
        events = self._events_by_business_id.setdefault(business_id, set())
        events.add(change_event)
        try:
            yield change_event
        finally:
            events.remove(change_event)
            if not events:
                del self._events_by_business_id[business_id]

    def notify_subscribers(self, business_id: UUID) -> None:
        for change_event in self._events_by_business_id.get(business_id, ()):
            change_event.set()


class PostgresChangeNotifier(ChangeNotifier):
    def __init__(self, database_url: str) -> None:
        super().__init__()
        self._database_url = database_url

    async def publish_change(self, session: AsyncSession, business_id: UUID) -> None:
        await session.execute(select(func.pg_notify(CHANNEL, str(business_id))))

    async def receive_changes(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError, asyncpg.InternalClientError) as error:
                logger.warning("LISTEN connection to DATABASE_URL failed, reconnecting: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(self._database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        try:
            await connection.add_listener(CHANNEL, self._handle_notification)
            # PostgreSQL does not keep the notifications that were sent while this process was not listening.
            for business_id in self._events_by_business_id:
                self.notify_subscribers(business_id)
            while True:
                await asyncio.sleep(PING_INTERVAL_SECONDS)
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(self, connection: object, process_id: int, channel: str, payload: object) -> None:
        self.notify_subscribers(UUID(str(payload)))
