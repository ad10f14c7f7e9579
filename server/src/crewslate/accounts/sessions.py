from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.accounts.models import User, UserSession
from crewslate.accounts.schemas import SessionResponse, UserResponse
from crewslate.accounts.tokens import TOKEN_LIFETIMES, decode_session_id, encode_token
from crewslate.core.caller import Caller
from crewslate.core.context import StorageAdapters
from crewslate.core.errors import AuthenticationError
from crewslate.core.settings import Settings
from crewslate.records.transaction import Transaction, mark_changed


def start_session(settings: Settings, session: AsyncSession, user: User, now: datetime) -> SessionResponse:
    user_session = UserSession(id=uuid4(), user_id=user.id, expires_at=now + TOKEN_LIFETIMES["refresh"])
    session.add(user_session)
    return _build_session_response(settings, user, user_session.id, now)


async def refresh_session(settings: Settings, adapters: StorageAdapters, refresh_token: str) -> SessionResponse:
    """The old `refresh_token` stays valid, so a response lost on a weak connection does not sign the device out."""
    now = adapters.clock.get_time()
    session_id = decode_session_id(settings, "refresh", refresh_token, now)
    async with adapters.database.open_transaction() as session:
        user = await get_session_user(session, session_id)
        expires_at = now + TOKEN_LIFETIMES["refresh"]
        await session.execute(update(UserSession).where(UserSession.id == session_id).values(expires_at=expires_at))
    return _build_session_response(settings, user, session_id, now)


async def get_caller(adapters: StorageAdapters, session_id: UUID) -> Caller:
    async with adapters.database.open_snapshot() as session:
        user = await get_session_user(session, session_id)
    return Caller(user_id=user.id, session_id=session_id, business_id=user.business_id, staff_id=user.staff_id)


async def end_sessions(transaction: Transaction, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """End the sessions of `user_id` that match `conditions`. The new revision makes open WebSockets check theirs."""
    await transaction.session.execute(delete(UserSession).where(UserSession.user_id == user_id, *conditions))
    mark_changed(transaction.business)


async def get_session_user(session: AsyncSession, session_id: UUID) -> User:
    user = await session.scalar(select(User).join(UserSession).where(UserSession.id == session_id))
    if user is None:
        raise AuthenticationError("session has ended")
    return user


def _build_session_response(settings: Settings, user: User, session_id: UUID, now: datetime) -> SessionResponse:
    return SessionResponse(
        access_token=encode_token(settings, "access", session_id, now),
        refresh_token=encode_token(settings, "refresh", session_id, now),
        user=UserResponse.model_validate(user),
    )
