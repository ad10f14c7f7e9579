import pytest

from tests.api.valid_requests import LOGO_FILES, PRIVATE_TEXT
from tests.support.records import create_customer, create_job, create_note, patch_record
from tests.support.work_records import (
    create_appointment,
    create_document,
    create_staff_member,
    create_time_entry,
    send_document,
)


@pytest.fixture
async def records(pro_client):
    """One record of each collection, by the first segment of its path. The staff member is assigned to the job."""
    await patch_record(pro_client, "/businesses/me", name=PRIVATE_TEXT)
    await pro_client.put("/businesses/me/logo", files=LOGO_FILES)
    deleted_customer = await create_customer(pro_client, name=PRIVATE_TEXT)
    await pro_client.delete(f"/customers/{deleted_customer['id']}")

    member = await create_staff_member(pro_client, name=PRIVATE_TEXT, email="anna@example.com")
    customer = await create_customer(pro_client, name=PRIVATE_TEXT, email="petra@example.com")
    job = await create_job(pro_client, customer, title=PRIVATE_TEXT)
    await send_document(pro_client, await create_document(pro_client, job))
    return {
        "staff": member,
        "customers": customer,
        "other-customer": await create_customer(pro_client, name=PRIVATE_TEXT),
        "customer-notes": await create_note(pro_client, customer, PRIVATE_TEXT),
        "jobs": job,
        "appointments": await create_appointment(pro_client, job, staffIds=[member["id"]]),
        "time-entries": await create_time_entry(pro_client, job, staffId=member["id"], note=PRIVATE_TEXT),
        "documents": await create_document(pro_client, job, kind="quote"),
    }
