"""The effective plan and the free plan's limits. `client/domain/subscriptions/plans.js` applies the same rules."""

from datetime import datetime
from typing import Literal

from sqlalchemy import func, select

from crewslate.businesses.models import Business
from crewslate.core.errors import PlanLimitError
from crewslate.customers.models import Customer
from crewslate.jobs.models import Job
from crewslate.records.transaction import Transaction
from crewslate.staff.models import StaffMember

Plan = Literal["free", "trial", "pro"]
LimitedCollection = Literal["customers", "jobs", "staff"]

FREE_RECORD_LIMITS: dict[LimitedCollection, int] = {"staff": 1, "customers": 3, "jobs": 3}
FREE_PUSHES_PER_DAY = 3

_COUNT_QUERIES = {
    "customers": select(func.count()).select_from(Customer).where(Customer.deleted_at.is_(None)),
    "jobs": select(func.count()).select_from(Job).where(Job.deleted_at.is_(None)),
    "staff": select(func.count()).select_from(StaffMember).where(StaffMember.active),
}


def get_plan(business: Business, now: datetime) -> Plan:
    """Derived from the dates at each read, so that a missed scheduler run extends nothing."""
    if business.trial_ends_at and now < business.trial_ends_at:
        return "trial"
    if business.plan_renews_at and now < business.plan_renews_at:
        return "pro"
    return "free"


async def check_plan_limit(transaction: Transaction, collection: LimitedCollection, added_count: int = 1) -> None:
    """Raise 402 unless the plan has room for `added_count` more records. The error's `fields` key is `collection`."""
    if added_count == 0 or get_plan(transaction.business, transaction.now) != "free":
        return
    count_query = _COUNT_QUERIES[collection].filter_by(business_id=transaction.business.id)
    record_count = (await transaction.session.execute(count_query)).scalar_one()
    record_limit = FREE_RECORD_LIMITS[collection]
    if record_count + added_count > record_limit:
        message = f"{collection} limit reached: {record_count=}, {added_count=}, {record_limit=}"
        raise PlanLimitError(message, fields={collection: message})
