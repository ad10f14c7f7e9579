"""What an entry point hands to the application."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from crewslate.core.change_notifier import ChangeNotifier
from crewslate.core.clock import Clock
from crewslate.core.database import Database
from crewslate.core.mail import Mailer
from crewslate.core.receipts import ReceiptVerifier
from crewslate.core.settings import Settings


@dataclass(frozen=True)
class StorageAdapters:
    """The subset that a write transaction needs, also outside a request."""

    database: Database
    clock: Clock
    change_notifier: ChangeNotifier


@dataclass(frozen=True)
class Adapters(StorageAdapters):
    """Every interface to a system outside the process."""

    mailer: Mailer
    receipt_verifier: ReceiptVerifier


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_adapters(connection: HTTPConnection) -> Adapters:
    adapters: Adapters = connection.app.state.adapters
    return adapters


AppSettings = Annotated[Settings, Depends(get_settings)]
AppAdapters = Annotated[Adapters, Depends(get_adapters)]
