"""Single-use codes that set a password: a reset code for an owner, an invitation code for a staff member."""

import hmac
import re
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from crewslate.accounts.models import PasswordCode
from crewslate.core.settings import Settings
from crewslate.records.transaction import Transaction

GROUP_COUNT = 3


def generate_code() -> str:
    """Return groups of three digits, which a phone's number pad can type."""
    return " ".join(f"{secrets.randbelow(1000):03}" for _ in range(GROUP_COUNT))


def hash_code(settings: Settings, code: str) -> str:
    """The hash is keyed, because a code is short enough to be recovered from a plain one. Separators are ignored."""
    digits = re.sub(r"[^0-9]", "", code)
    return hmac.digest(settings.jwt_secret.get_secret_value().encode(), f"code:{digits}".encode(), "sha256").hex()


async def store_code(transaction: Transaction, user_id: UUID, code_hash: str, lifetime: timedelta) -> None:
    """Replace the previous code of `user_id`."""
    expires_at = transaction.now + lifetime
    await transaction.session.merge(PasswordCode(user_id=user_id, code_hash=code_hash, expires_at=expires_at))


async def revoke_code(transaction: Transaction, user_id: UUID) -> None:
    await transaction.session.execute(delete(PasswordCode).where(PasswordCode.user_id == user_id))
