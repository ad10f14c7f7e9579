"""Writes that a signed-in user confirms with the current password."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from crewslate.accounts.models import User
from crewslate.accounts.passwords import verify_password
from crewslate.accounts.sessions import get_session_user
from crewslate.accounts.throttle import count_attempt, reset_attempts
from crewslate.core.caller import Caller
from crewslate.core.context import StorageAdapters
from crewslate.core.errors import InvalidInputError
from crewslate.core.settings import Settings
from crewslate.records.transaction import Transaction, open_tenant_transaction

ATTEMPT_LIMIT_PER_USER = 10


@asynccontextmanager
async def open_confirmed_transaction(
    settings: Settings, adapters: StorageAdapters, caller: Caller, password: str, field_name: str
) -> AsyncIterator[tuple[Transaction, User]]:
    """A wrong `password` is 422 on `field_name`. It is not 401, which the app treats as the end of its session."""
    throttle_key = f"password:{caller.user_id}"
    await count_attempt(adapters, throttle_key, ATTEMPT_LIMIT_PER_USER)
    async with adapters.database.open_snapshot() as session:
        user = await get_session_user(session, caller.session_id)
    if not await verify_password(settings, password, user.password_hash):
        message = f"{field_name} is incorrect"
        raise InvalidInputError(message, code="wrong_password", fields={field_name: message})

    async with open_tenant_transaction(adapters, caller.business_id) as transaction:
        # A new password or a deactivation during the hash has ended the session.
        user = await get_session_user(transaction.session, caller.session_id)
        await reset_attempts(transaction.session, throttle_key)
        yield transaction, user
