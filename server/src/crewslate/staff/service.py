from uuid import uuid4

from sqlalchemy.exc import IntegrityError

from crewslate.accounts.codes import revoke_code
from crewslate.accounts.credentials import set_login_active
from crewslate.accounts.models import User
from crewslate.core.errors import ConflictError
from crewslate.records.service import add_record, apply_update
from crewslate.records.transaction import Transaction
from crewslate.staff.models import StaffMember
from crewslate.staff.schemas import StaffCreate, StaffUpdate
from crewslate.subscriptions.limits import check_plan_limit


async def create_staff_member(
    transaction: Transaction, payload: StaffCreate, login_domain: str, password_hash: str
) -> StaffMember:
    await check_plan_limit(transaction, "staff")
    user = User(
        id=uuid4(),
        business_id=transaction.business.id,
        staff_id=payload.id,
        email=f"{payload.login_name}@{login_domain}",
        password_hash=password_hash,
    )
    transaction.session.add(user)
    try:
        await transaction.session.flush()
    except IntegrityError as error:
        message = f"login already taken: loginName={payload.login_name}"
        raise ConflictError(message, code="login_taken", fields={"loginName": message}) from error
    return add_record(transaction, StaffMember, payload, login_email=user.email, auth_uid=user.id)


async def update_staff_member(transaction: Transaction, member: StaffMember, payload: StaffUpdate) -> None:
    previous_values = apply_update(transaction, member, payload)
    if "active" in previous_values:
        if member.active:
            with transaction.session.no_autoflush:  # A flush would count `member` among the active staff already.
                await check_plan_limit(transaction, "staff")
        await set_login_active(transaction, member.auth_uid, member.active)
    if "email" in previous_values:
        # An invitation to a mistyped address has reached another person.
        await revoke_code(transaction, member.auth_uid)


async def deactivate_staff_member(transaction: Transaction, member: StaffMember) -> None:
    await update_staff_member(transaction, member, StaffUpdate(active=False, updated_at=transaction.now))
