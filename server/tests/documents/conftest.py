import pytest

from tests.support.records import create_job
from tests.support.work_records import create_document, send_document


@pytest.fixture
async def job(owner_client):
    return await create_job(owner_client)


@pytest.fixture
async def draft_invoice(owner_client, job):
    return await create_document(owner_client, job)


@pytest.fixture
async def sent_invoice(owner_client, draft_invoice):
    return await send_document(owner_client, draft_invoice)
