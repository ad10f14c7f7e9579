from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from crewslate.app import COLLECTIONS
from crewslate.customers.erasure import erase_expired_tombstones
from tests.support.accounts import log_in_client
from tests.support.records import create_job, get_json
from tests.support.work_records import create_document


async def list_stored_rows(database):
    async with database.open_snapshot() as session:
        return [row for collection in COLLECTIONS for row in await session.execute(select(collection.model.__table__))]


async def erase_after(adapters, duration):
    adapters.clock.advance_time(duration)
    await erase_expired_tombstones(adapters)


async def test_erasure_removes_the_text_of_every_collection(adapters, deleted_customer):
    await erase_after(adapters, timedelta(days=30))

    assert "Private" not in repr(await list_stored_rows(adapters.database))


async def test_erasure_keeps_each_tombstone_and_processes_it_once(adapters, deleted_customer):
    await erase_after(adapters, timedelta(days=30))
    await erase_after(adapters, timedelta(days=1))

    rows = await list_stored_rows(adapters.database)
    assert [row.erased_at for row in rows] == [datetime(2027, 4, 14, 9, tzinfo=UTC)] * 6


async def test_erasure_skips_restorable_tombstones(adapters, deleted_customer):
    rows = await list_stored_rows(adapters.database)

    await erase_after(adapters, timedelta(days=30, seconds=-1))

    assert await list_stored_rows(adapters.database) == rows


async def test_erasure_keeps_the_invoices_of_an_erased_customer(adapters, owner_client):
    invoice = await create_document(owner_client, await create_job(owner_client))
    await owner_client.delete(f"/customers/{invoice['customerId']}")

    await erase_after(adapters, timedelta(days=30))

    await log_in_client(owner_client)
    assert await get_json(owner_client, f"/documents/{invoice['id']}") == invoice
