"""Who may call an endpoint. `Owner` is the default; `Member` also admits staff."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from crewslate.accounts.sessions import get_caller
from crewslate.accounts.throttle import count_attempt
from crewslate.accounts.tokens import decode_session_id
from crewslate.core.caller import Caller
from crewslate.core.context import AppAdapters, AppSettings
from crewslate.core.errors import AuthenticationError, ForbiddenError

bearer_scheme = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def require_member(credentials: BearerCredentials, settings: AppSettings, adapters: AppAdapters) -> Caller:
    if credentials is None:
        raise AuthenticationError("Authorization header with a bearer token is required")
    session_id = decode_session_id(settings, "access", credentials.credentials, adapters.clock.get_time())
    return await get_caller(adapters, session_id)


Member = Annotated[Caller, Depends(require_member)]


async def require_owner(caller: Member) -> Caller:
    if not caller.is_owner:
        raise ForbiddenError("route requires role=owner, got role=staff")
    return caller


Owner = Annotated[Caller, Depends(require_owner)]


async def throttle_ip_address(request: Request, settings: AppSettings, adapters: AppAdapters) -> None:
    ip_address = request.client.host if request.client else "unknown"
    await count_attempt(adapters, f"ip:{ip_address}", settings.auth_attempt_limit_per_ip)
