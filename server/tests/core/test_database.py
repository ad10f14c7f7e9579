import pytest

from crewslate.core.database import Database, create_engine


@pytest.fixture
def database(unused_tcp_port):
    return Database(create_engine(f"postgresql://127.0.0.1:{unused_tcp_port}/crewslate"))


async def test_unreachable_database_returns_503(anonymous_client):
    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
