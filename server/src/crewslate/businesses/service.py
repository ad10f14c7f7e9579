from sqlalchemy import select

from crewslate.businesses.schemas import BusinessUpdate
from crewslate.documents.copies import update_draft_copies
from crewslate.documents.models import Issuer
from crewslate.records.service import apply_update
from crewslate.records.transaction import Transaction
from crewslate.time_entries.models import TimeEntry


async def update_business(transaction: Transaction, payload: BusinessUpdate) -> None:
    business = transaction.business
    previous_hourly_rate = business.default_hourly_rate
    previous_values = apply_update(transaction, business, payload)
    if previous_values.keys() & Issuer.model_fields.keys():
        await update_draft_copies(transaction)
    if previous_hourly_rate is None and business.default_hourly_rate:
        await _backfill_owner_hourly_cost(transaction, business.default_hourly_rate)


async def _backfill_owner_hourly_cost(transaction: Transaction, hourly_cost: int) -> None:
    """Hours that the owner logged while `default_hourly_rate` was unset would otherwise cost nothing forever."""
    # Includes tombstones, because restoring their customer brings them back.
    query = select(TimeEntry).filter_by(
        business_id=transaction.business.id, staff_id=None, hourly_cost=0, erased_at=None
    )
    for entry in await transaction.session.scalars(query):
        entry.hourly_cost = hourly_cost
