import pytest

from tests.support.accounts import build_registration_payload
from tests.support.records import get_json
from tests.support.responses import get_error


async def test_registration_signs_in_an_owner(anonymous_client):
    response = await anonymous_client.post("/auth/register", json=build_registration_payload())

    assert (response.status_code, response.json()["user"]["role"]) == (201, "owner")


async def test_new_business_is_on_the_free_plan(owner_client):
    business = await get_json(owner_client, "/businesses/me")

    assert business["plan"] == "free"


async def test_registered_email_is_taken_in_any_case(owner_client, anonymous_client):
    response = await anonymous_client.post("/auth/register", json=build_registration_payload(email="OWNER@example.com"))

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "owner@example"),
        ("email", "anna@staff.crewslate.example"),
        ("password", "short"),
        ("businessName", "  "),
        ("timeZone", "Europe/Atlantis"),
        ("countryCode", "Germany"),
    ],
)
async def test_registration_names_the_invalid_field(anonymous_client, field_name, value):
    response = await anonymous_client.post("/auth/register", json=build_registration_payload(**{field_name: value}))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_registration_is_throttled_per_ip_address(anonymous_client, settings):
    settings.auth_attempt_limit_per_ip = 1
    await anonymous_client.post("/auth/register", json=build_registration_payload(email="a@example.com"))

    response = await anonymous_client.post("/auth/register", json=build_registration_payload(email="b@example.com"))

    assert response.status_code == 429
