import asyncio
from datetime import UTC, datetime

import pytest

from tests.documents.support import patch_document
from tests.support.accounts import log_in_client
from tests.support.records import create_job, create_record, get_json
from tests.support.responses import get_error
from tests.support.work_records import build_document_payload, create_document


async def put_next_number(client, next_number, kind="invoice"):
    return await client.put("/documents/numbering", json={"kind": kind, "nextNumber": next_number})


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({}, "INV-2027-002"), ({"kind": "quote"}, "Q-2027-001"), ({"issuedAt": "2028-01-01"}, "INV-2028-001")],
)
async def test_each_kind_and_year_has_its_own_series(owner_client, job, draft_invoice, fields, expected):
    assert (await create_document(owner_client, job, **fields))["number"] == expected


async def test_each_business_has_its_own_series(draft_invoice, other_tenant_client):
    invoice = await create_document(other_tenant_client, await create_job(other_tenant_client))

    assert invoice["number"] == "INV-2027-001"


async def test_40_simultaneous_invoices_get_consecutive_numbers(owner_client, job):
    await put_next_number(owner_client, 42)

    invoices = await asyncio.gather(*(create_document(owner_client, job) for _ in range(40)))

    assert sorted(invoice["number"] for invoice in invoices) == [f"INV-2027-0{number}" for number in range(42, 82)]


async def test_999_continues_as_1000(owner_client, job):
    await put_next_number(owner_client, 999)

    numbers = [(await create_document(owner_client, job))["number"] for _ in range(2)]

    assert numbers == ["INV-2027-999", "INV-2027-1000"]


async def test_retry_after_a_lost_response_uses_one_number(owner_client, job):
    payload = build_document_payload(job)
    await create_record(owner_client, "/documents", payload)

    retried_invoice = await create_record(owner_client, "/documents", payload)

    next_invoice = await create_document(owner_client, job)
    assert (retried_invoice["number"], next_invoice["number"]) == ("INV-2027-001", "INV-2027-002")


async def test_rejected_document_uses_no_number(owner_client, job):
    material_lines = [{"name": "Cable", "qty": 1000, "unitPrice": 999_999_999}]
    await owner_client.post("/documents", json=build_document_payload(job, materialLines=material_lines))

    assert (await create_document(owner_client, job))["number"] == "INV-2027-001"


async def test_number_of_a_deleted_quote_is_not_reused(owner_client, job):
    quote = await create_document(owner_client, job, kind="quote")
    (await owner_client.delete(f"/documents/{quote['id']}")).raise_for_status()

    assert (await create_document(owner_client, job, kind="quote"))["number"] == "Q-2027-002"


async def test_draft_keeps_its_number_when_its_year_changes(owner_client, draft_invoice):
    response = await patch_document(owner_client, draft_invoice, issuedAt="2028-01-03")

    assert response.json()["number"] == "INV-2027-001"


async def test_numbering_has_the_next_number_of_each_kind(owner_client, draft_invoice):
    numbering = await get_json(owner_client, "/documents/numbering")

    assert numbering == {"year": 2027, "nextQuoteNumber": 1, "nextInvoiceNumber": 2}


async def test_numbering_restarts_at_new_year_in_the_business_time_zone(draft_invoice, anonymous_client, clock):
    clock.set_time(datetime(2027, 12, 31, 23, tzinfo=UTC))

    numbering = await get_json(await log_in_client(anonymous_client), "/documents/numbering")

    assert numbering == {"year": 2028, "nextQuoteNumber": 1, "nextInvoiceNumber": 1}


async def test_raising_one_series_keeps_the_other(owner_client):
    response = await put_next_number(owner_client, 120, kind="quote")

    assert response.json() == {"year": 2027, "nextQuoteNumber": 120, "nextInvoiceNumber": 1}


async def test_next_number_cannot_be_lowered(owner_client, draft_invoice):
    assert get_error(await put_next_number(owner_client, 1)) == (409, "number_too_low")


async def test_unchanged_next_number_is_accepted(owner_client, draft_invoice):
    assert (await put_next_number(owner_client, 2)).status_code == 200


@pytest.mark.parametrize("next_number", [0, 1.5, 1_000_000_000])
async def test_invalid_next_number_is_rejected(owner_client, next_number):
    assert get_error(await put_next_number(owner_client, next_number)) == (422, "invalid_input")
