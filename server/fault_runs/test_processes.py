import re

from tests.support.production_server import run_production_server
from tests.support.records import create_customer
from tests.support.websockets import authenticate_socket, open_socket, receive_message
from tests.support.write_load import run_write_load


async def test_write_in_one_process_reaches_a_socket_in_another(database_url, server, tenant):
    async with (
        run_production_server(database_url) as other_server,
        open_socket(other_server.address) as websocket,
        server.create_client(tenant.auth) as client,
    ):
        await authenticate_socket(websocket, client)

        await create_customer(client)

        assert await receive_message(websocket) == {"type": "changed"}


def list_job_runs(log):
    return re.findall(r"scheduled job (\w+) completed: next_run_at=(.+)", log)


async def test_three_processes_run_each_scheduled_job_once_per_period(database_url, server, tenant):
    # Each process attempts every job when it starts: two workers at the same time, and a third one later.
    async with run_production_server(database_url) as other_server, run_write_load(other_server, [tenant]) as load:
        await load.wait_for_writes()
        job_runs = list_job_runs(server.read_log() + other_server.read_log())

    assert len({job_name for job_name, _ in job_runs}) == 4
    assert sorted(job_runs) == sorted(set(job_runs))
