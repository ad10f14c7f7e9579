import os
import signal

import pytest

from tests.support.records import create_customer
from tests.support.waiting import wait_until
from tests.support.websockets import authenticate_socket, open_socket, receive_message
from tests.support.write_load import pull_document_numbers, run_write_load


async def assert_each_write_is_stored_once(server, tenant, load):
    stored_numbers = await pull_document_numbers(server, tenant)
    assert stored_numbers == load.acknowledged_numbers
    assert set(stored_numbers.values()) == {f"INV-2027-{index + 1:03}" for index in range(len(stored_numbers))}


async def test_killed_workers_are_replaced_and_lose_no_write(server, tenant):
    async with run_write_load(server, [tenant], devices_per_tenant=8) as load:
        for worker_id in server.list_worker_ids():
            await load.wait_for_writes()
            os.kill(worker_id, signal.SIGKILL)
        await wait_until(lambda: server.count_started_workers() == 4)
        await load.wait_for_writes()

    assert set(load.failure_counts) == {"network"}
    await assert_each_write_is_stored_once(server, tenant, load)


# "immediate" skips the checkpoint, as a crash does.
@pytest.mark.parametrize("shutdown_mode", ["fast", "immediate"])
async def test_database_restarts_give_503_and_lose_no_write(cluster, server, tenant, shutdown_mode):
    async with run_write_load(server, [tenant], devices_per_tenant=8) as load:
        for _ in range(5):
            await load.wait_for_writes(20)
            await cluster.stop_server(shutdown_mode)
            await cluster.start_server()
        await load.wait_for_writes()

    assert set(load.failure_counts) == {503}
    await assert_each_write_is_stored_once(server, tenant, load)


async def test_open_socket_receives_changes_after_a_database_restart(cluster, server, tenant):
    async with server.create_client(tenant.auth) as client, open_socket(server.address) as websocket:
        await authenticate_socket(websocket, client)
        await cluster.stop_server()
        await cluster.start_server()
        reconnection_message = await receive_message(websocket)

        await create_customer(client)

        assert [reconnection_message, await receive_message(websocket)] == [{"type": "changed"}] * 2
