import pytest

from tests.support.records import build_idempotency_header, create_job, get_json, patch_record
from tests.support.work_records import create_document

PATH = "/businesses/me"


async def test_new_business_has_the_default_profile(owner_client):
    expected = {
        "currency": "EUR",
        "defaultMarginPct": 0,
        "defaultVatPct": None,
        "defaultHourlyRate": None,
        "paymentTermDays": 14,
        "logoUrl": None,
        "plan": "free",
    }

    assert (await get_json(owner_client, PATH)).items() >= expected.items()


async def test_update_stores_every_profile_field(owner_client):
    profile = {
        "name": "Lindner & Töchter",
        "taxId": "CHE-000.000.000",
        "address": "Werkstrasse 9\n8004 Zürich",
        "email": "office@lindner.example",
        "phone": "030 23125 000",
        "timeZone": "Europe/Zurich",
        "countryCode": "CH",
        "currency": "CHF",
        "defaultMarginPct": 12.5,
        "defaultVatPct": 8.1,
        "defaultHourlyRate": 9500,
        "paymentDetails": "Bank transfer",
        "paymentTermDays": 30,
    }

    await patch_record(owner_client, PATH, **profile)

    assert (await get_json(owner_client, PATH)).items() >= profile.items()


async def test_null_clears_an_optional_field(owner_client):
    assert (await patch_record(owner_client, PATH, email=None)).json()["email"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", None),
        ("email", "office@lindner"),
        ("timeZone", "Berlin"),
        ("countryCode", "de"),
        ("currency", "JPY"),
        ("defaultMarginPct", 200.01),
        ("defaultVatPct", -1),
        ("defaultHourlyRate", 40.5),
        ("paymentTermDays", 366),
        ("plan", "pro"),
        ("planRenewsAt", "2099-01-01T00:00:00Z"),
        ("logoUrl", "logo.png"),
    ],
)
async def test_invalid_or_server_set_value_names_its_field(owner_client, field, value):
    response = await patch_record(owner_client, PATH, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_older_edit_loses_only_the_conflicting_field(owner_client):
    await patch_record(owner_client, PATH, name="Newer")

    response = await patch_record(owner_client, PATH, name="Older", taxId="DE1", updatedAt="2027-03-15T08:00:00Z")

    assert (response.json()["name"], response.json()["taxId"]) == ("Newer", "DE1")


async def test_replayed_update_changes_nothing(owner_client):
    request = {"json": {"name": "First", "updatedAt": "2027-03-15T09:00:00Z"}, "headers": build_idempotency_header()}
    await owner_client.patch(PATH, **request)
    await patch_record(owner_client, PATH, name="Second")

    assert (await owner_client.patch(PATH, **request)).json()["name"] == "Second"


async def test_update_reaches_the_issuer_of_a_draft(owner_client):
    draft = await create_document(owner_client, await create_job(owner_client))

    await patch_record(owner_client, PATH, address="Werkstraße 9")

    assert (await get_json(owner_client, f"/documents/{draft['id']}"))["issuer"]["address"] == "Werkstraße 9"
