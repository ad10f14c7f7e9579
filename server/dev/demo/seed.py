"""The test logins and their businesses."""

from datetime import timedelta

from sqlalchemy import select

from crewslate.accounts.models import User
from crewslate.accounts.schemas import RegisterRequest
from crewslate.accounts.service import register_owner
from crewslate.administration import set_plan
from crewslate.core.context import Adapters
from crewslate.core.settings import Settings

DEMO_OWNER_EMAIL = "owner@lindner.example"
EMPTY_OWNER_EMAIL = "new@crewslate.example"
TEST_PASSWORD = "crewslate-demo"


def describe_test_logins() -> str:
    return (
        f"Test logins, password {TEST_PASSWORD}\n"
        f"  {DEMO_OWNER_EMAIL}  demo business, pro plan\n"
        f"  {EMPTY_OWNER_EMAIL}  empty business, free plan"
    )


async def seed_demo_data(settings: Settings, adapters: Adapters) -> None:
    async with adapters.database.open_snapshot() as session:
        if await session.scalar(select(User).where(User.email == DEMO_OWNER_EMAIL)):
            return
    for email, business_name in [(DEMO_OWNER_EMAIL, "Lindner Elektro"), (EMPTY_OWNER_EMAIL, "Vogel Gartenbau")]:
        payload = RegisterRequest(
            email=email,
            password=TEST_PASSWORD,
            business_name=business_name,
            time_zone="Europe/Berlin",
            country_code="DE",
        )
        await register_owner(settings, adapters, payload)
    await set_plan(adapters, DEMO_OWNER_EMAIL, adapters.clock.get_time().date() + timedelta(days=365))
