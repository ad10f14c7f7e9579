import pytest
from sqlalchemy import func, select

from crewslate.core.database import Database, create_engine
from dev.databases import connect_to_server
from tests.support.responses import get_error


@pytest.fixture
def database(unused_tcp_port):
    return Database(create_engine(f"postgresql://127.0.0.1:{unused_tcp_port}/crewslate"))


async def test_unreachable_database_returns_503(anonymous_client):
    response = await anonymous_client.get("/health")

    assert get_error(response) == (503, "database_unavailable")


async def test_pool_replaces_a_connection_that_the_database_closed(database_url):
    database = Database(create_engine(database_url))
    async with database.open_snapshot() as session:
        closed_backend_id = await session.scalar(select(func.pg_backend_pid()))
    async with connect_to_server(database_url) as connection:
        await connection.execute("SELECT pg_terminate_backend($1, 10000)", closed_backend_id)

    async with database.open_snapshot() as session:
        assert await session.scalar(select(1)) == 1
    await database.engine.dispose()
