import pytest

from tests.documents.support import get_document, patch_document
from tests.support.records import build_idempotency_header, patch_record
from tests.support.responses import get_error
from tests.support.work_records import create_document, get_document_content, post_status, send_document


async def create_document_with_status(client, job, kind, status):
    document = await create_document(client, job, kind=kind)
    if status != "draft":
        await send_document(client, document)
        (await post_status(client, document, status)).raise_for_status()
    return document


@pytest.mark.parametrize(
    ("kind", "status", "next_status"),
    [
        ("quote", "draft", "void"),
        ("quote", "sent", "accepted"),
        ("quote", "sent", "void"),
        ("quote", "accepted", "void"),
        ("invoice", "draft", "void"),
        ("invoice", "sent", "paid"),
        ("invoice", "sent", "void"),
        ("invoice", "paid", "sent"),
        ("invoice", "paid", "void"),
    ],
)
async def test_valid_transition_is_stored(owner_client, job, kind, status, next_status):
    document = await create_document_with_status(owner_client, job, kind, status)

    await post_status(owner_client, document, next_status)

    assert (await get_document(owner_client, document))["status"] == next_status


@pytest.mark.parametrize(
    ("kind", "status", "next_status"),
    [
        ("quote", "draft", "accepted"),
        ("quote", "sent", "paid"),
        ("quote", "accepted", "sent"),
        ("invoice", "draft", "paid"),
        ("invoice", "sent", "draft"),
        ("invoice", "sent", "accepted"),
        ("invoice", "void", "sent"),
    ],
)
async def test_invalid_transition_is_rejected(owner_client, job, kind, status, next_status):
    document = await create_document_with_status(owner_client, job, kind, status)

    assert get_error(await post_status(owner_client, document, next_status)) == (409, "invalid_status_transition")


async def test_sending_requires_the_shown_content(owner_client, draft_invoice):
    assert get_error(await post_status(owner_client, draft_invoice, "sent")) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("path_template", "fields"),
    [
        ("/documents/{id}", {"marginPct": 25}),
        ("/customers/{customerId}", {"address": "Ulmenweg 14"}),
        ("/jobs/{jobId}", {"title": "Wallbox"}),
        ("/businesses/me", {"taxId": "DE123"}),
    ],
)
async def test_sending_outdated_content_is_rejected(owner_client, draft_invoice, path_template, fields):
    await patch_record(owner_client, path_template.format_map(draft_invoice), **fields)

    response = await post_status(owner_client, draft_invoice, "sent", shownContent=get_document_content(draft_invoice))

    assert get_error(response) == (409, "document_changed")


async def test_fractional_content_matches_after_a_json_round_trip(owner_client, job):
    material_lines = [{"name": "Cable", "qty": 0.107, "unitPrice": 135}]
    invoice = await create_document(owner_client, job, materialLines=material_lines, marginPct=12.35, vatPct=8.1)

    assert (await send_document(owner_client, invoice))["status"] == "sent"


@pytest.mark.parametrize(("kind", "status"), [("invoice", "paid"), ("quote", "accepted")])
async def test_delayed_send_from_another_device_keeps_the_later_status(owner_client, job, kind, status):
    document = await create_document_with_status(owner_client, job, kind, status)

    assert (await send_document(owner_client, document))["status"] == status


@pytest.mark.parametrize("status", ["sent", "paid", "void"])
async def test_content_is_frozen_after_draft(owner_client, job, status):
    invoice = await create_document_with_status(owner_client, job, "invoice", status)

    response = await patch_document(owner_client, invoice, marginPct=50)

    assert get_error(response) == (409, "document_frozen")
    assert (await get_document(owner_client, invoice))["marginPct"] == 20


@pytest.mark.parametrize(("fields", "expected"), [({}, "2027-03-14"), ({"paidAt": "2027-03-01"}, "2027-03-01")])
async def test_payment_date_defaults_to_today_in_the_business_time_zone(owner_client, sent_invoice, fields, expected):
    await patch_record(owner_client, "/businesses/me", timeZone="Pacific/Honolulu")

    assert (await post_status(owner_client, sent_invoice, "paid", **fields)).json()["paidAt"] == expected


async def test_undoing_a_payment_clears_its_date(owner_client, sent_invoice):
    await post_status(owner_client, sent_invoice, "paid")

    assert (await post_status(owner_client, sent_invoice, "sent")).json()["paidAt"] is None


async def test_replayed_payment_does_not_reverse_its_undo(owner_client, sent_invoice):
    path, headers = f"/documents/{sent_invoice['id']}/status", build_idempotency_header()
    await owner_client.post(path, json={"status": "paid"}, headers=headers)
    await post_status(owner_client, sent_invoice, "sent")

    response = await owner_client.post(path, json={"status": "paid"}, headers=headers)

    assert response.json()["status"] == "sent"


async def test_invoice_of_a_deleted_customer_can_be_marked_paid(owner_client, sent_invoice):
    (await owner_client.delete(f"/customers/{sent_invoice['customerId']}")).raise_for_status()

    invoice = (await post_status(owner_client, sent_invoice, "paid")).json()

    assert (invoice["status"], invoice["recipient"]["name"]) == ("paid", "Birgit Müller")
