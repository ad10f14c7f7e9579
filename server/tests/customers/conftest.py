import pytest

from tests.support.records import create_customer, create_job, create_note
from tests.support.work_records import create_appointment, create_document, create_time_entry


@pytest.fixture
async def customer_with_history(owner_client):
    """A customer with one note, job, appointment, time entry and quote. Each text contains `Private`."""
    customer = await create_customer(owner_client, name="Private name", sites=[{"address": "Private site"}])
    await create_note(owner_client, customer, "Private note")
    job = await create_job(owner_client, customer, title="Private job", site={"accessNote": "Private code"})
    await create_appointment(owner_client, job)
    await create_time_entry(owner_client, job, note="Private hours")
    await create_document(owner_client, job, kind="quote", note="Private quote")
    return customer


@pytest.fixture
async def deleted_customer(owner_client, customer_with_history):
    await owner_client.delete(f"/customers/{customer_with_history['id']}")
    return customer_with_history
