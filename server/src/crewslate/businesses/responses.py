from datetime import datetime

from crewslate.businesses.models import Business
from crewslate.businesses.schemas import BusinessResponse, StoredBusiness
from crewslate.subscriptions.limits import get_plan


def build_business_response(business: Business, now: datetime) -> BusinessResponse:
    return BusinessResponse(**dict(StoredBusiness.model_validate(business)), plan=get_plan(business, now))
