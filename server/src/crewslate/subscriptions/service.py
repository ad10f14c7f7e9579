from datetime import timedelta

from crewslate.core.errors import ConflictError
from crewslate.records.transaction import Transaction

TRIAL_DURATION = timedelta(days=7)


def start_trial(transaction: Transaction) -> None:
    business = transaction.business
    if business.trial_ends_at:
        message = f"business has already started its trial: trialEndsAt={business.trial_ends_at.isoformat()}"
        raise ConflictError(message, code="trial_already_used")
    business.trial_ends_at = transaction.now + TRIAL_DURATION
