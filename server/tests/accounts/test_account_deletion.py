from uuid import UUID

from sqlalchemy import func, select

from crewslate.businesses.logo_storage import write_logo_file
from crewslate.core.models import Base
from tests.support.accounts import OWNER_EMAIL, PASSWORD
from tests.support.mail import request_reset
from tests.support.receipts import post_receipt
from tests.support.records import build_customer_payload, build_idempotency_header, create_job, create_note
from tests.support.responses import get_error
from tests.support.work_records import (
    create_appointment,
    create_document,
    create_staff_member,
    create_time_entry,
    log_in_staff_member,
)

GLOBAL_TABLE_NAMES = {"market_rates", "scheduled_jobs", "throttle_counters"}


async def delete_account(client, password=PASSWORD):
    return await client.post("/auth/account-deletion", json={"password": password})


async def populate_tenant_tables(client, email):
    response = await client.post("/customers", json=build_customer_payload(), headers=build_idempotency_header())
    customer = response.json()
    job = await create_job(client, customer)
    member = await create_staff_member(client)
    await create_note(client, customer)
    await create_appointment(client, job, staffIds=[member["id"]])
    await create_time_entry(client, job)
    await create_document(client, job)
    await post_receipt(client, subscriptionId=email)
    await request_reset(client, email)


async def count_tenant_rows(database):
    async with database.open_snapshot() as session:
        return {
            table_name: await session.scalar(select(func.count()).select_from(table))
            for table_name, table in Base.metadata.tables.items()
            if table_name not in GLOBAL_TABLE_NAMES
        }


async def test_deletion_removes_only_the_tenants_rows_from_every_table(owner_client, other_tenant_client, database):
    await populate_tenant_tables(owner_client, OWNER_EMAIL)
    await populate_tenant_tables(other_tenant_client, "other@example.com")
    row_counts = await count_tenant_rows(database)

    await delete_account(owner_client)

    assert [table_name for table_name, row_count in row_counts.items() if row_count == 0] == []
    assert await count_tenant_rows(database) == {name: row_count / 2 for name, row_count in row_counts.items()}


async def test_deletion_removes_only_the_tenants_files(owner_client, other_tenant_client, settings):
    for client, file_name in [(owner_client, "deleted.png"), (other_tenant_client, "kept.png")]:
        await write_logo_file(settings, UUID(client.auth.session["user"]["businessId"]), file_name, b"logo")

    await delete_account(owner_client)

    assert [path.name for path in settings.upload_directory.rglob("*.png")] == ["kept.png"]


async def test_wrong_password_deletes_nothing(owner_client):
    assert get_error(await delete_account(owner_client, "incorrect")) == (422, "wrong_password")
    assert (await owner_client.get("/businesses/me")).status_code == 200


async def test_deletion_ends_staff_sessions(owner_client, anonymous_client):
    staff_client = await log_in_staff_member(anonymous_client, await create_staff_member(owner_client))

    await delete_account(owner_client)

    assert (await staff_client.get("/changes")).status_code == 401
