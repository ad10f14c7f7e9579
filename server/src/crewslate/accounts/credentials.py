"""Changes to a login that end the access it has granted so far."""

from uuid import UUID

from crewslate.accounts.codes import revoke_code
from crewslate.accounts.models import User
from crewslate.accounts.service import build_login_throttle_key
from crewslate.accounts.sessions import end_sessions
from crewslate.accounts.throttle import reset_attempts
from crewslate.records.transaction import Transaction


async def replace_password(transaction: Transaction, user_id: UUID, password_hash: str) -> None:
    user = await transaction.session.get_one(User, user_id)
    user.password_hash = password_hash
    # Attempts with the forgotten password must not block the new one.
    await reset_attempts(transaction.session, build_login_throttle_key(user.email))
    await revoke_code(transaction, user_id)
    await end_sessions(transaction, user_id)


async def set_login_active(transaction: Transaction, user_id: UUID, is_active: bool) -> None:
    user = await transaction.session.get_one(User, user_id)
    user.is_active = is_active
    if not is_active:
        await revoke_code(transaction, user_id)
        await end_sessions(transaction, user_id)
