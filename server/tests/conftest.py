import asyncio
from contextlib import AsyncExitStack
from dataclasses import replace
from datetime import UTC, datetime

import asyncpg
import httpx
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete

from crewslate.accounts.models import ThrottleCounter
from crewslate.app import build_api
from crewslate.businesses.models import Business
from crewslate.core.database import Database, create_engine, exit_on_connection_error
from crewslate.core.garbage_collection import configure_garbage_collector
from crewslate.scheduler import JobSchedule
from dev.adapters import build_dev_adapters
from dev.databases import connect_to_server, create_temporary_database, get_database_url
from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer
from dev.settings import build_dev_settings
from tests.support.accounts import OWNER_EMAIL, grant_pro_plan, register_owner
from tests.support.mail import SmtpServer

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.register_profile("thorough", hypothesis_settings.get_profile("seeded"), max_examples=1000)
hypothesis_settings.load_profile("seeded")


def pytest_sessionstart():
    async def check_connection():
        async with connect_to_server(get_database_url()):
            pass

    try:
        with exit_on_connection_error(get_database_url()):
            asyncio.run(check_connection())
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def empty_database_url():
    async with create_temporary_database() as url:
        connection = await asyncpg.connect(url)
        await connection.execute("DROP SCHEMA public CASCADE")
        await connection.close()
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def database(engine):
    """A database without businesses."""
    database = Database(engine)
    async with database.open_transaction() as session:
        await session.execute(delete(Business))
        await session.execute(delete(ThrottleCounter))
        await session.execute(delete(JobSchedule))
    return database


@pytest.fixture
def clock():
    return FakeClock(datetime(2027, 3, 15, 9, 0, tzinfo=UTC))


@pytest.fixture
def settings(database_url, tmp_path):
    return build_dev_settings(database_url).model_copy(
        update={"upload_directory": tmp_path, "scheduler_enabled": False}
    )


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def smtp_server(unused_tcp_port):
    server = SmtpServer(unused_tcp_port)
    yield server
    server.stop_listening()


@pytest.fixture
def adapters(settings, database, clock, mailer):
    return replace(build_dev_adapters(settings), database=database, clock=clock, mailer=mailer)


@pytest.fixture(scope="session")
def api():
    """Built once, because building the routes takes longer than most tests."""
    api = build_api()
    configure_garbage_collector()
    return api


@pytest.fixture
def app(api, settings, adapters):
    api.state.settings = settings
    api.state.adapters = adapters
    return api


@pytest.fixture
async def client_factory(app):
    async with AsyncExitStack() as exit_stack:

        async def create_client():
            client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://localhost")
            return await exit_stack.enter_async_context(client)

        yield create_client


@pytest.fixture
async def anonymous_client(client_factory):
    return await client_factory()


@pytest.fixture
async def owner_client(client_factory):
    """The owner of an empty business on the free plan."""
    return await register_owner(await client_factory(), OWNER_EMAIL)


@pytest.fixture
async def pro_client(owner_client, adapters):
    """`owner_client` on the pro plan."""
    await grant_pro_plan(adapters, OWNER_EMAIL)
    return owner_client


@pytest.fixture
async def other_tenant_client(client_factory):
    return await register_owner(await client_factory(), "other@example.com")
