"""Routes for end-to-end tests. Only the dev entry point serves them."""

from datetime import timedelta
from typing import Annotated, cast

from fastapi import APIRouter, Body

from crewslate.businesses.responses import build_business_response
from crewslate.businesses.schemas import BusinessResponse
from crewslate.core.context import AppAdapters
from crewslate.core.errors import NotFoundError
from crewslate.core.mail import MailMessage
from crewslate.records.dependencies import OwnerTransaction
from dev.fake_mailer import FakeMailer

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/subscription/backdate")
async def backdate_subscription(
    days: Annotated[int, Body(embed=True, ge=1, le=3650)], transaction: OwnerTransaction
) -> BusinessResponse:
    """Simulate the passing of `days` for one business. The clock is shared with the other tests' businesses."""
    business = transaction.business
    if business.trial_ends_at:
        business.trial_ends_at -= timedelta(days=days)
    if business.plan_renews_at:
        business.plan_renews_at -= timedelta(days=days)
    return build_business_response(business, transaction.now)


@router.get("/mail/latest")
async def get_latest_message(recipient: str, adapters: AppAdapters) -> MailMessage:
    message = cast(FakeMailer, adapters.mailer).get_latest_message(recipient)
    if message is None:
        raise NotFoundError(f"no message has been sent to recipient={recipient}")
    return message
