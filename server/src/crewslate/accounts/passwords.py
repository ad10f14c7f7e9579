"""Password hashing, in a thread. `bcrypt_sha256` has no 72-byte input limit."""

import asyncio

from passlib.context import CryptContext

from crewslate.core.settings import Settings


def _create_context(settings: Settings) -> CryptContext:
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__default_rounds=settings.bcrypt_rounds)


async def hash_password(settings: Settings, password: str) -> str:
    return await asyncio.to_thread(_create_context(settings).hash, password)


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None costs one hash too, so that timing does not reveal whether a login exists."""
    if password_hash is None:
        await hash_password(settings, password)
        return False
    return await asyncio.to_thread(_create_context(settings).verify, password, password_hash)
