"""Registration and login."""

from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from crewslate.accounts.models import User
from crewslate.accounts.passwords import hash_password, verify_password
from crewslate.accounts.schemas import LoginRequest, RegisterRequest, SessionResponse
from crewslate.accounts.sessions import start_session
from crewslate.accounts.throttle import count_attempt, reset_attempts
from crewslate.businesses.models import Business
from crewslate.core.context import StorageAdapters
from crewslate.core.errors import AuthenticationError, ConflictError, InvalidInputError
from crewslate.core.settings import Settings

ATTEMPT_LIMIT_PER_LOGIN = 10


async def register_owner(settings: Settings, adapters: StorageAdapters, payload: RegisterRequest) -> SessionResponse:
    if payload.email.endswith(f"@{settings.staff_login_domain}"):
        message = f"email must not be on the staff login domain {settings.staff_login_domain}"
        raise InvalidInputError(message, code="email_reserved", fields={"email": message})

    now = adapters.clock.get_time()
    password_hash = await hash_password(settings, payload.password)
    owner = User(id=uuid4(), business_id=uuid4(), email=payload.email, password_hash=password_hash)
    business = Business(
        id=owner.business_id,
        owner_uid=owner.id,
        name=payload.business_name,
        email=payload.email,
        time_zone=payload.time_zone,
        country_code=payload.country_code,
        created_at=now,
        updated_at=now,
    )
    async with adapters.database.open_transaction() as session:
        session.add(business)
        await session.flush()
        session.add(owner)
        try:
            await session.flush()
        except IntegrityError as error:
            message = "email is already registered"
            raise ConflictError(message, code="email_taken", fields={"email": message}) from error
        return start_session(settings, session, owner, now)


async def find_owner(adapters: StorageAdapters, email: str) -> User | None:
    async with adapters.database.open_snapshot() as session:
        return (await session.scalars(select(User).where(User.email == email, User.staff_id.is_(None)))).one_or_none()


def build_login_throttle_key(email: str) -> str:
    return f"login:{email}"


async def log_in_user(settings: Settings, adapters: StorageAdapters, payload: LoginRequest) -> SessionResponse:
    throttle_key = build_login_throttle_key(payload.email)
    await count_attempt(adapters, throttle_key, ATTEMPT_LIMIT_PER_LOGIN)

    async with adapters.database.open_snapshot() as session:
        password_hash = await session.scalar(select(User.password_hash).where(User.email == payload.email))
    is_password_valid = await verify_password(settings, payload.password, password_hash)

    async with adapters.database.open_transaction() as session:
        # Read again under a row lock: the password may have been replaced or the login disabled during the hash.
        user = await session.scalar(
            select(User)
            .where(User.email == payload.email, User.password_hash == password_hash, User.is_active)
            .with_for_update(read=True)
        )
        if user is None or not is_password_valid:
            raise AuthenticationError("email or password is incorrect", code="invalid_credentials")
        await reset_attempts(session, throttle_key)
        return start_session(settings, session, user, adapters.clock.get_time())
