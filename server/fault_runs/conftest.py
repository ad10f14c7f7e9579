"""Faults under write load, with the production entry point in real processes: `pytest fault_runs`."""

import pytest

from dev.databases import prepare_database
from fault_runs.cluster import create_cluster
from tests.support.production_server import run_production_server
from tests.support.write_load import create_tenant


@pytest.fixture(scope="session")
async def cluster():
    async with create_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="session")
async def database_url(cluster):
    database_url = cluster.build_database_url("crewslate")
    await prepare_database(database_url)
    return database_url


@pytest.fixture(scope="session")
async def server(database_url):
    async with run_production_server(database_url, worker_count=2) as server:
        yield server


@pytest.fixture(autouse=True)
def server_warnings(server):
    yield
    # pytest shows this for a failed run.
    print(*(line for line in server.read_log().splitlines() if " INFO " not in line), sep="\n")


@pytest.fixture
async def tenant(server):
    return await create_tenant(server)
