"""Setting a password with a mailed code."""

import logging
from datetime import timedelta

from sqlalchemy import select

from crewslate.accounts.codes import generate_code, hash_code, store_code
from crewslate.accounts.credentials import replace_password
from crewslate.accounts.models import PasswordCode, User
from crewslate.accounts.passwords import hash_password
from crewslate.accounts.schemas import PasswordResetConfirmation, SessionResponse
from crewslate.accounts.service import find_owner
from crewslate.accounts.sessions import start_session
from crewslate.accounts.throttle import count_attempt, reset_attempts
from crewslate.core.context import Adapters
from crewslate.core.errors import ApiError, InvalidInputError
from crewslate.core.mail import MailMessage
from crewslate.core.settings import Settings
from crewslate.records.transaction import open_tenant_transaction

CODE_LIFETIME_MINUTES = 30
REQUEST_LIMIT_PER_LOGIN = 3
CODE_ATTEMPT_LIMIT_PER_LOGIN = 5

RESET_SUBJECT = "Your code to reset your Crewslate password"
RESET_BODY = """\
Enter this code in Crewslate to choose a new password:

Code: {code}

It works once, for {lifetime_minutes} minutes, and replaces any earlier code.

If you didn't ask for it, ignore this e-mail. Your password stays the same.
"""

logger = logging.getLogger(__name__)


async def check_reset_request(adapters: Adapters, email: str) -> None:
    """Raise the errors that the response may show. None of them depends on whether `email` is registered."""
    await adapters.mailer.check_connection()
    await count_attempt(adapters, f"reset:{email}", REQUEST_LIMIT_PER_LOGIN)


async def send_reset_code(settings: Settings, adapters: Adapters, email: str) -> None:
    """Run this after the response: its duration and its errors would reveal whether an owner has `email`."""
    owner = await find_owner(adapters, email)
    if owner is None:
        return
    code = generate_code()
    body = RESET_BODY.format(code=code, lifetime_minutes=CODE_LIFETIME_MINUTES)
    try:
        await adapters.mailer.send_message(MailMessage(owner.email, RESET_SUBJECT, body))
        async with open_tenant_transaction(adapters, owner.business_id) as transaction:
            await store_code(transaction, owner.id, hash_code(settings, code), timedelta(minutes=CODE_LIFETIME_MINUTES))
    except ApiError as error:
        logger.warning("reset code for user_id=%s was not issued: %s", owner.id, error.code)


async def redeem_code(settings: Settings, adapters: Adapters, payload: PasswordResetConfirmation) -> SessionResponse:
    throttle_key = f"code:{payload.email}"
    await count_attempt(adapters, throttle_key, CODE_ATTEMPT_LIMIT_PER_LOGIN)
    user_query = (
        select(User)
        .join(PasswordCode)
        .where(
            User.email == payload.email,
            PasswordCode.code_hash == hash_code(settings, payload.code),
            PasswordCode.expires_at > adapters.clock.get_time(),
        )
    )
    async with adapters.database.open_snapshot() as session:
        user = _require_code_user(await session.scalar(user_query))
    password_hash = await hash_password(settings, payload.new_password)

    async with open_tenant_transaction(adapters, user.business_id) as transaction:
        # Read again under the lock: the code may have been used or revoked during the hash.
        user = _require_code_user(await transaction.session.scalar(user_query))
        await replace_password(transaction, user.id, password_hash)
        await reset_attempts(transaction.session, throttle_key)
        return start_session(settings, transaction.session, user, transaction.now)


def _require_code_user(user: User | None) -> User:
    if user is None:
        message = "code is incorrect, used or expired"
        raise InvalidInputError(message, code="invalid_code", fields={"code": message})
    return user
