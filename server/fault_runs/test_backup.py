import asyncio

from crewslate import cli
from tests.support.accounts import log_in_client
from tests.support.production_server import run_production_server
from tests.support.records import get_cursor, pull_pages
from tests.support.work_records import create_document
from tests.support.write_load import get_document_numbers, run_write_load


async def restore_backup(cluster, monkeypatch):
    restored_url = cluster.build_database_url("restored")
    await cluster.run_program("createdb", "--maintenance-db", cluster.build_database_url("postgres"), "restored")
    await cluster.run_program("pg_restore", "--single-transaction", "--no-owner", "--dbname", restored_url, "dump")
    monkeypatch.setenv("DATABASE_URL", restored_url)
    await asyncio.to_thread(cli.main, ["reset-sync"])
    return restored_url


async def test_device_resyncs_to_a_backup_taken_under_load(cluster, database_url, server, tenant, monkeypatch):
    async with server.create_client(tenant.auth) as client, run_write_load(server, [tenant]) as load:
        await load.wait_for_writes()
        # This cursor's revision exists in the backup, so only the new epoch can invalidate it.
        cursor = await get_cursor(client)
        numbers_before_backup = dict(load.acknowledged_numbers)
        await cluster.run_program("pg_dump", "--format=custom", "--file=dump", database_url)
        await load.wait_for_writes()

    restored_url = await restore_backup(cluster, monkeypatch)

    async with run_production_server(restored_url) as new_server, new_server.create_client(tenant.auth) as client:
        old_session_response = await client.get("/changes")
        pages = await pull_pages(await log_in_client(client, tenant.email), cursor=cursor)
        next_invoice = await create_document(client, tenant.job)

    restored_numbers = get_document_numbers(pages)
    assert (old_session_response.status_code, pages[0]["resyncRequired"]) == (401, True)
    assert numbers_before_backup.items() <= restored_numbers.items() < load.acknowledged_numbers.items()
    assert next_invoice["number"] == f"INV-2027-{len(restored_numbers) + 1:03}"
