"""The test logins and their businesses."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from crewslate.accounts.models import User
from crewslate.accounts.passwords import hash_password
from crewslate.accounts.schemas import RegisterRequest
from crewslate.accounts.service import register_owner
from crewslate.administration import set_plan
from crewslate.businesses.schemas import BusinessUpdate
from crewslate.businesses.service import update_business
from crewslate.core.context import StorageAdapters
from crewslate.core.database import Database
from crewslate.core.settings import Settings
from crewslate.records.transaction import open_tenant_transaction
from dev.demo.content import read_jobs, read_profile
from dev.demo.context import SeedContext
from dev.demo.documents import seed_documents
from dev.demo.history import generate_history
from dev.demo.jobs import seed_job, seed_job_status
from dev.demo.people import seed_customers, seed_staff

DEMO_OWNER_EMAIL = "owner@lindner.example"
DEMO_STAFF_EMAIL = "anna.becker@staff.crewslate.example"
EMPTY_OWNER_EMAIL = "new@crewslate.example"
TEST_PASSWORD = "crewslate-demo"


class SingleTransactionDatabase(Database):
    """Runs every transaction of the services in `session`, so that they commit or roll back together."""

    def __init__(self, engine: AsyncEngine, session: AsyncSession) -> None:
        super().__init__(engine)
        self._session = session

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        yield self._session

    open_snapshot = open_transaction


def describe_test_logins() -> str:
    descriptions = {
        DEMO_OWNER_EMAIL: "demo business, pro plan",
        DEMO_STAFF_EMAIL: "staff member of the demo business",
        EMPTY_OWNER_EMAIL: "empty business, free plan",
    }
    column_width = max(map(len, descriptions))
    lines = [f"  {email:{column_width}}  {description}" for email, description in descriptions.items()]
    return "\n".join([f"Test logins, password {TEST_PASSWORD}", *lines])


async def seed_demo_data(settings: Settings, adapters: StorageAdapters) -> None:
    """Create both businesses in one transaction, unless a test owner exists already."""
    async with adapters.database.open_transaction() as session:
        if await session.scalar(select(User).where(User.email.in_([DEMO_OWNER_EMAIL, EMPTY_OWNER_EMAIL]))):
            return
        database = SingleTransactionDatabase(adapters.database.engine, session)
        seed_adapters = StorageAdapters(database, adapters.clock, adapters.change_notifier)
        await _register_business(settings, seed_adapters, EMPTY_OWNER_EMAIL, "Vogel Gartenbau")
        await _seed_demo_business(settings, seed_adapters)


async def _register_business(settings: Settings, adapters: StorageAdapters, email: str, business_name: str) -> UUID:
    payload = RegisterRequest(
        email=email, password=TEST_PASSWORD, business_name=business_name, time_zone="Europe/Berlin", country_code="DE"
    )
    return (await register_owner(settings, adapters, payload)).user.business_id


async def _seed_demo_business(settings: Settings, adapters: StorageAdapters) -> None:
    business_id = await _register_business(settings, adapters, DEMO_OWNER_EMAIL, "Lindner Elektro")
    await set_plan(adapters, DEMO_OWNER_EMAIL, adapters.clock.get_time().date() + timedelta(days=365))
    password_hash = await hash_password(settings, TEST_PASSWORD)

    async with open_tenant_transaction(adapters, business_id) as transaction:
        context = SeedContext(transaction)
        await update_business(transaction, BusinessUpdate(**read_profile(), updated_at=transaction.now))
        await seed_staff(context, settings.staff_login_domain, password_hash)
        await seed_customers(context)
        demo_jobs = generate_history(context.get_date(0)) + read_jobs()
        seeded_jobs = [(await seed_job(context, demo_job), demo_job) for demo_job in demo_jobs]
        await seed_documents(context, seeded_jobs)
        for job, demo_job in seeded_jobs:
            await seed_job_status(context, job, demo_job)
