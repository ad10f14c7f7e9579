from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt

from crewslate.core.errors import AuthenticationError
from crewslate.core.settings import Settings

TokenType = Literal["access", "refresh"]

ALGORITHM = "HS256"
TOKEN_LIFETIMES: dict[TokenType, timedelta] = {"access": timedelta(minutes=15), "refresh": timedelta(days=90)}


def encode_token(settings: Settings, token_type: TokenType, session_id: UUID, now: datetime) -> str:
    claims = {"aud": token_type, "sid": str(session_id), "exp": now + TOKEN_LIFETIMES[token_type]}
    return jwt.encode(claims, _load_key(settings), ALGORITHM)


def decode_session_id(settings: Settings, token_type: TokenType, token: str, now: datetime) -> UUID:
    try:
        # PyJWT would compare `exp` with the system time and not with the injected clock.
        claims = jwt.decode(token, _load_key(settings), [ALGORITHM], audience=token_type, options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise AuthenticationError(f"{token_type} token is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise AuthenticationError(f"{token_type} token has expired")
    return UUID(claims["sid"])


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), ALGORITHM)
