from fastapi import APIRouter, Depends

from crewslate.accounts import service, sessions
from crewslate.accounts.dependencies import throttle_ip_address
from crewslate.accounts.models import UserSession
from crewslate.accounts.schemas import LoginRequest, RefreshRequest, RegisterRequest, SessionResponse
from crewslate.core.context import AppAdapters, AppSettings
from crewslate.records.dependencies import MemberTransaction

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201, dependencies=[Depends(throttle_ip_address)])
async def register_owner(payload: RegisterRequest, settings: AppSettings, adapters: AppAdapters) -> SessionResponse:
    return await service.register_owner(settings, adapters, payload)


@router.post("/login", dependencies=[Depends(throttle_ip_address)])
async def log_in_user(payload: LoginRequest, settings: AppSettings, adapters: AppAdapters) -> SessionResponse:
    return await service.log_in_user(settings, adapters, payload)


@router.post("/refresh")
async def refresh_session(payload: RefreshRequest, settings: AppSettings, adapters: AppAdapters) -> SessionResponse:
    return await sessions.refresh_session(settings, adapters, payload.refresh_token)


@router.post("/logout", status_code=204)
async def log_out_user(transaction: MemberTransaction) -> None:
    caller = transaction.caller
    await sessions.end_sessions(transaction, caller.user_id, UserSession.id == caller.session_id)
