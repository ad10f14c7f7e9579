"""What the operator can do and no API request can."""

from datetime import date, datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import delete, update

from crewslate.accounts.models import UserSession
from crewslate.accounts.service import find_owner
from crewslate.businesses.models import Business
from crewslate.core.context import StorageAdapters
from crewslate.core.errors import InvalidInputError, NotFoundError
from crewslate.records.transaction import open_tenant_transaction

MAX_PLAN_DATE = date(2199, 12, 31)


async def set_plan(adapters: StorageAdapters, owner_email: str, last_pro_date: date | None) -> None:
    """Grant the pro plan through `last_pro_date` in the business's time zone. None returns it to the free plan."""
    owner = await find_owner(adapters, owner_email.lower())
    if owner is None:
        raise NotFoundError(f"no owner has the e-mail address {owner_email}")

    async with open_tenant_transaction(adapters, owner.business_id) as transaction:
        business = transaction.business
        if last_pro_date and not business.get_local_date(transaction.now) <= last_pro_date <= MAX_PLAN_DATE:
            raise InvalidInputError(f"--until must be between today and {MAX_PLAN_DATE}, got {last_pro_date}")
        business.plan_renews_at = _get_end_of_day(last_pro_date, business.time_zone) if last_pro_date else None
        # A granted plan does not renew by itself, and it replaces a running trial.
        business.cancel_at_period_end = True
        if business.trial_ends_at:
            business.trial_ends_at = min(business.trial_ends_at, transaction.now)


async def reset_sync(adapters: StorageAdapters) -> None:
    """After a restore from backup: invalidate every device's cursor and end all sessions."""
    async with adapters.database.open_transaction() as session:
        await session.execute(update(Business).values(sync_epoch=uuid4()))
        await session.execute(delete(UserSession))


def _get_end_of_day(day: date, time_zone: str) -> datetime:
    return datetime.combine(day + timedelta(days=1), time.min, ZoneInfo(time_zone))
