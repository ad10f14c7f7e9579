from uuid import uuid4

import pytest

from tests.documents.support import get_document, patch_document
from tests.support.records import patch_record
from tests.support.responses import get_error
from tests.support.work_records import build_document_payload, create_document, create_staff_member

SERVER_SET_FIELDS = {
    "number": "INV-2027-777",
    "status": "paid",
    "subtotal": 1,
    "total": 1,
    "vatAmount": 1,
    "grossTotal": 1,
    "watermarked": False,
    "paidAt": "2027-03-15",
    "jobTitle": "Wallbox",
}


def build_material_fields(**overrides):
    return {"materialLines": [{"name": "Cable", "qty": 1, "unitPrice": 100} | overrides]}


def build_labour_fields(**overrides):
    return {"labourLines": [{"description": "Labour", "hours": 1, "rate": 100} | overrides]}


def get_totals(document):
    return document["subtotal"], document["total"], document["vatAmount"], document["grossTotal"]


async def test_ten_hours_at_40_and_materials_of_100_with_20_percent_total_600(draft_invoice):
    assert get_totals(draft_invoice) == (50_000, 60_000, 0, 60_000)


async def test_edit_recomputes_the_totals(owner_client, draft_invoice):
    response = await patch_document(owner_client, draft_invoice, vatPct=19)

    assert get_totals(response.json()) == (50_000, 60_000, 11_400, 71_400)


@pytest.mark.parametrize(("margin_pct", "expected"), [(0, 50_000), (200, 150_000)])
async def test_margin_bounds_are_inclusive(owner_client, job, margin_pct, expected):
    assert (await create_document(owner_client, job, marginPct=margin_pct))["total"] == expected


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"marginPct": -1}, "marginPct"),
        ({"marginPct": 200.01}, "marginPct"),
        ({"marginPct": "NaN"}, "marginPct"),
        ({"vatPct": 101}, "vatPct"),
        ({"issuedAt": "2027-02-30"}, "issuedAt"),
        ({"issuedAt": None}, "issuedAt"),
        (build_material_fields(qty=0), "materialLines.0.qty"),
        (build_material_fields(qty=-1), "materialLines.0.qty"),
        (build_material_fields(unitPrice="12,50"), "materialLines.0.unitPrice"),
        (build_material_fields(unitPrice=12.5), "materialLines.0.unitPrice"),
        (build_material_fields(unitPrice=1_000_000_000), "materialLines.0.unitPrice"),
        (build_labour_fields(hours=0), "labourLines.0.hours"),
        ({"labourLines": build_labour_fields()["labourLines"] * 501}, "labourLines"),
    ],
)
async def test_invalid_edit_names_its_field_and_keeps_the_draft(owner_client, draft_invoice, fields, expected_path):
    response = await patch_document(owner_client, draft_invoice, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_path])
    assert await get_document(owner_client, draft_invoice) == draft_invoice


@pytest.mark.parametrize(("labour_line_count", "expected_status"), [(499, 200), (500, 422)])
async def test_limit_of_500_lines_counts_the_stored_material_line(
    owner_client, draft_invoice, labour_line_count, expected_status
):
    labour_lines = build_labour_fields()["labourLines"] * labour_line_count

    response = await patch_document(owner_client, draft_invoice, labourLines=labour_lines)

    assert response.status_code == expected_status


async def test_new_document_with_501_lines_in_two_lists_is_rejected(owner_client, job):
    payload = build_document_payload(job, labourLines=build_labour_fields()["labourLines"] * 500)

    assert get_error(await owner_client.post("/documents", json=payload)) == (422, "invalid_input")


async def test_oversized_total_is_rejected_and_keeps_the_draft(owner_client, draft_invoice):
    fields = build_material_fields(qty=1_000_000, unitPrice=999_999_999)

    assert get_error(await patch_document(owner_client, draft_invoice, **fields)) == (422, "total_too_large")
    assert await get_document(owner_client, draft_invoice) == draft_invoice


async def test_create_rejects_server_set_fields(owner_client, job):
    response = await owner_client.post("/documents", json=build_document_payload(job, **SERVER_SET_FIELDS))

    assert response.json()["fields"].keys() == SERVER_SET_FIELDS.keys()


async def test_edit_rejects_server_set_fields(owner_client, draft_invoice):
    response = await patch_document(owner_client, draft_invoice, **SERVER_SET_FIELDS)

    assert response.json()["fields"].keys() == SERVER_SET_FIELDS.keys()


async def test_create_rejects_a_staff_member_of_another_business(owner_client, job, other_tenant_client):
    member = await create_staff_member(other_tenant_client)
    payload = build_document_payload(job, **build_labour_fields(staffId=member["id"]))

    assert get_error(await owner_client.post("/documents", json=payload)) == (404, "not_found")


async def test_edit_rejects_an_unknown_staff_member(owner_client, draft_invoice):
    response = await patch_document(owner_client, draft_invoice, **build_labour_fields(staffId=str(uuid4())))

    assert get_error(response) == (404, "not_found")


async def test_hours_of_a_deactivated_member_can_be_invoiced(owner_client, draft_invoice):
    member = await create_staff_member(owner_client)
    await owner_client.delete(f"/staff/{member['id']}")

    response = await patch_document(owner_client, draft_invoice, **build_labour_fields(staffId=member["id"]))

    assert response.status_code == 200


async def test_issue_date_survives_saves_in_different_time_zones(owner_client, job):
    invoice = await create_document(owner_client, job, issuedAt="2027-03-01")

    for time_zone in ["Europe/Berlin", "America/Halifax", "Europe/Berlin"]:
        await patch_record(owner_client, "/businesses/me", timeZone=time_zone)
        invoice = (await patch_document(owner_client, invoice, issuedAt=invoice["issuedAt"])).json()

    assert invoice["issuedAt"] == "2027-03-01"


async def test_invoice_cannot_be_deleted(owner_client, draft_invoice):
    assert get_error(await owner_client.delete(f"/documents/{draft_invoice['id']}")) == (409, "invoice_not_deletable")


async def test_quote_is_deleted_with_its_job(owner_client, job):
    quote = await create_document(owner_client, job, kind="quote")

    await owner_client.delete(f"/jobs/{job['id']}")

    assert get_error(await owner_client.get(f"/documents/{quote['id']}")) == (410, "record_deleted")


async def test_deleted_job_gets_no_new_document(owner_client, job):
    await owner_client.delete(f"/jobs/{job['id']}")

    assert get_error(await owner_client.post("/documents", json=build_document_payload(job))) == (410, "record_deleted")
