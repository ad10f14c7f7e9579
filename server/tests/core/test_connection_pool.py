import asyncio
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import UUID

from crewslate.core.database import POOL_SIZE
from crewslate.records.transaction import open_tenant_transaction
from tests.support.records import build_customer_payload
from tests.support.responses import get_error


@asynccontextmanager
async def hold_connections(database, connection_count):
    async with AsyncExitStack() as exit_stack:
        for _ in range(connection_count):
            await exit_stack.enter_async_context(database.open_snapshot())
        yield


async def test_returned_connection_goes_to_the_first_waiter(database):
    task_names = []

    async def connect_twice(task_name):
        for _ in range(2):
            async with database.open_snapshot():
                task_names.append(task_name)

    async with hold_connections(database, POOL_SIZE - 1):
        await asyncio.gather(*map(connect_twice, "abc"))

    assert task_names == ["a", "b", "c", "a", "b", "c"]


async def test_exhausted_pool_returns_503(database, anonymous_client, monkeypatch):
    async with hold_connections(database, POOL_SIZE):
        monkeypatch.setattr("crewslate.core.database.POOL_TIMEOUT_SECONDS", 0)

        assert get_error(await anonymous_client.get("/health")) == (503, "database_unavailable")


async def test_waiting_writers_do_not_block_another_tenant(owner_client, other_tenant_client, adapters):
    business_id = UUID(owner_client.auth.session["user"]["businessId"])

    async def lock_tenant():
        async with open_tenant_transaction(adapters, business_id):
            pass

    async with asyncio.TaskGroup() as task_group, open_tenant_transaction(adapters, business_id):
        for _ in range(POOL_SIZE):
            task_group.create_task(lock_tenant())
        response = await other_tenant_client.post("/customers", json=build_customer_payload())

    assert response.status_code == 201
