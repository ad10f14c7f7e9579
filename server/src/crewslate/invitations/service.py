from datetime import timedelta
from uuid import UUID

from crewslate.accounts.codes import generate_code, hash_code, store_code
from crewslate.accounts.throttle import count_attempt
from crewslate.core.context import Adapters
from crewslate.core.errors import ConflictError, InvalidInputError, PlanLimitError
from crewslate.core.mail import MailMessage
from crewslate.core.settings import Settings
from crewslate.invitations.schemas import InvitationResponse
from crewslate.records.service import get_record
from crewslate.records.transaction import Transaction, open_tenant_transaction
from crewslate.staff.models import StaffMember
from crewslate.subscriptions.limits import get_plan

CODE_LIFETIME = timedelta(days=7)
INVITATION_LIMIT_PER_BUSINESS = 30

INVITATION_SUBJECT = "Join your team on Crewslate"
INVITATION_BODY = """\
Hello {member_name},

{business_name} has invited you to Crewslate, where you see your jobs and appointments and log your hours.

Open the Crewslate app, choose to enter a code on the sign-in screen, and set your password with these details:

Login: {login}
Code: {code}

The code works once, for {lifetime_days} days, and replaces any earlier code.
"""


async def invite_staff_member(
    settings: Settings, adapters: Adapters, business_id: UUID, staff_id: UUID
) -> InvitationResponse:
    """The mail is sent between two transactions: it must not hold the tenant lock, and its failure stores nothing."""
    code = generate_code()
    async with open_tenant_transaction(adapters, business_id) as transaction:
        _check_paid_plan(transaction)
        message = _build_invitation(await _get_active_member(transaction, staff_id), transaction.business.name, code)

    await count_attempt(adapters, f"invitation:{business_id}", INVITATION_LIMIT_PER_BUSINESS)
    await adapters.mailer.send_message(message)

    async with open_tenant_transaction(adapters, business_id) as transaction:
        member = await _get_active_member(transaction, staff_id)
        await store_code(transaction, member.auth_uid, hash_code(settings, code), CODE_LIFETIME)
    return InvitationResponse(email=message.recipient, expires_at=transaction.now + CODE_LIFETIME)


def _check_paid_plan(transaction: Transaction) -> None:
    if get_plan(transaction.business, transaction.now) == "free":
        message = "invitations require plan=trial or plan=pro, got plan=free"
        raise PlanLimitError(message, fields={"invitations": message})


async def _get_active_member(transaction: Transaction, staff_id: UUID) -> StaffMember:
    member = await get_record(transaction, StaffMember, staff_id)
    if not member.active:
        raise ConflictError(f"staff member with id={staff_id} is deactivated", code="staff_inactive")
    return member


def _build_invitation(member: StaffMember, business_name: str, code: str) -> MailMessage:
    if member.email is None:
        message = f"staff member with id={member.id} has no email"
        raise InvalidInputError(message, code="staff_email_missing", fields={"email": message})
    body = INVITATION_BODY.format(
        member_name=member.name,
        business_name=business_name,
        login=member.login_email,
        code=code,
        lifetime_days=CODE_LIFETIME.days,
    )
    return MailMessage(member.email, INVITATION_SUBJECT, body)
