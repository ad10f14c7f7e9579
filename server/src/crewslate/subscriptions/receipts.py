"""Applies a purchase, renewal or cancellation to the plan dates of a business."""

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from crewslate.core.errors import ConflictError
from crewslate.core.receipts import VerifiedReceipt
from crewslate.records.transaction import Transaction
from crewslate.subscriptions.limits import get_plan
from crewslate.subscriptions.models import StoreSubscription
from crewslate.subscriptions.service import start_trial


async def apply_receipt(transaction: Transaction, receipt: VerifiedReceipt) -> None:
    """A receipt changes nothing unless it is the business's newest and reports a new state of its subscription."""
    session, business = transaction.session, transaction.business
    tenant_filter = StoreSubscription.business_id == business.id
    latest_issued_at = await session.scalar(select(func.max(StoreSubscription.issued_at)).where(tenant_filter))
    known_subscription = await session.scalar(
        select(StoreSubscription).where(tenant_filter, StoreSubscription.id == receipt.subscription_id)
    )
    subscription = known_subscription or await _bind_subscription(transaction, receipt)
    if latest_issued_at and receipt.issued_at <= latest_issued_at:
        return

    is_state_equal = (subscription.expires_at, subscription.will_renew) == (receipt.expires_at, receipt.will_renew)
    is_replay = known_subscription is not None and is_state_equal
    # A later `plan_renews_at` comes from the operator or from another subscription, which this one must not shorten.
    period_end = max(subscription.expires_at, receipt.expires_at)
    is_superseded = business.plan_renews_at is not None and business.plan_renews_at > period_end

    subscription.issued_at = receipt.issued_at
    subscription.expires_at = receipt.expires_at
    subscription.will_renew = receipt.will_renew
    if not is_replay and not is_superseded:
        _update_plan_dates(transaction, receipt)


async def _bind_subscription(transaction: Transaction, receipt: VerifiedReceipt) -> StoreSubscription:
    subscription = StoreSubscription(
        id=receipt.subscription_id,
        business_id=transaction.business.id,
        issued_at=receipt.issued_at,
        expires_at=receipt.expires_at,
        will_renew=receipt.will_renew,
    )
    transaction.session.add(subscription)
    try:
        await transaction.session.flush()
    except IntegrityError as error:
        raise ConflictError("receipt belongs to another business", code="receipt_already_used") from error
    return subscription


def _update_plan_dates(transaction: Transaction, receipt: VerifiedReceipt) -> None:
    business, now = transaction.business, transaction.now
    if business.trial_ends_at is None and get_plan(business, now) == "free" and receipt.expires_at > now:
        start_trial(transaction)
    # Compared with `issued_at`, because a cancellation during the trial can be posted after it.
    is_issued_in_trial = business.trial_ends_at is not None and receipt.issued_at <= business.trial_ends_at
    is_trial_cancelled = is_issued_in_trial and not receipt.will_renew
    business.plan_renews_at = business.trial_ends_at if is_trial_cancelled else receipt.expires_at
    business.cancel_at_period_end = not receipt.will_renew
