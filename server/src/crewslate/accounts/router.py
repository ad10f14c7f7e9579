from fastapi import APIRouter, BackgroundTasks, Depends

from crewslate.accounts import deletion, password_change, password_reset, service, sessions
from crewslate.accounts.dependencies import Member, Owner, throttle_ip_address
from crewslate.accounts.models import UserSession
from crewslate.accounts.schemas import (
    AccountDeletionRequest,
    LoginRequest,
    PasswordChangeRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshRequest,
    RegisterRequest,
    SessionResponse,
)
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


@router.post("/password")
async def change_password(
    payload: PasswordChangeRequest, caller: Member, settings: AppSettings, adapters: AppAdapters
) -> SessionResponse:
    return await password_change.change_password(settings, adapters, caller, payload)


@router.post("/password-reset", status_code=204, dependencies=[Depends(throttle_ip_address)])
async def request_password_reset(
    payload: PasswordResetRequest, background_tasks: BackgroundTasks, settings: AppSettings, adapters: AppAdapters
) -> None:
    await password_reset.check_reset_request(adapters, payload.email)
    background_tasks.add_task(password_reset.send_reset_code, settings, adapters, payload.email)


@router.post("/password-reset/confirm", dependencies=[Depends(throttle_ip_address)])
async def confirm_password_reset(
    payload: PasswordResetConfirmation, settings: AppSettings, adapters: AppAdapters
) -> SessionResponse:
    return await password_reset.redeem_code(settings, adapters, payload)


@router.post("/account-deletion", status_code=204)
async def delete_account(
    payload: AccountDeletionRequest, owner: Owner, settings: AppSettings, adapters: AppAdapters
) -> None:
    await deletion.delete_account(settings, adapters, owner, payload.password)
