from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import replace

from crewslate.core.context import Adapters
from crewslate.core.settings import Settings
from crewslate.production import build_production_adapters
from dev.fake_mailer import FakeMailer
from dev.fake_receipts import FakeReceiptVerifier
from dev.memory import InProcessChangeNotifier, create_memory_database


def build_dev_adapters(settings: Settings) -> Adapters:
    return replace(build_production_adapters(settings), mailer=FakeMailer(), receipt_verifier=FakeReceiptVerifier())


@asynccontextmanager
async def create_memory_adapters(settings: Settings) -> AsyncIterator[Adapters]:
    async with create_memory_database() as database:
        yield replace(build_dev_adapters(settings), database=database, change_notifier=InProcessChangeNotifier())
