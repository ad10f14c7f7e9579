"""Calls every route in the route table. A new route is expected to be owner-only until it is listed here."""

import re

import pytest

from tests.api.valid_requests import PRIVATE_TEXT, ROUTES, send_valid_request
from tests.support.accounts import grant_pro_plan
from tests.support.records import get_json
from tests.support.work_records import create_staff_member, log_in_staff_member

PUBLIC_ROUTES = {
    "GET /config",
    "GET /docs",
    "GET /docs/oauth2-redirect",
    "GET /health",
    "GET /openapi.json",
    "GET /redoc",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /auth/password-reset/confirm",
    "POST /auth/refresh",
    "POST /auth/register",
}
STAFF_ONLY_ROUTES = {"POST /appointments/{appointment_id}/arrival"}
STAFF_ROUTES = STAFF_ONLY_ROUTES | {
    "GET /appointments",
    "GET /appointments/{record_id}",
    "GET /changes",
    "GET /customers",
    "GET /customers/{record_id}",
    "GET /jobs",
    "GET /jobs/{record_id}",
    "GET /pushes",
    "GET /staff",
    "GET /staff/{record_id}",
    "GET /time-entries",
    "GET /time-entries/{record_id}",
    "GET /tips",
    "POST /appointments/{appointment_id}/read",
    "POST /auth/logout",
    "POST /auth/password",
    "POST /time-entries",
    "PATCH /time-entries/{record_id}",
    "DELETE /time-entries/{record_id}",
}
OWNER_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES | STAFF_ONLY_ROUTES]
# The other routes under /auth end the caller's session, and take no record id.
DATA_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES and " /auth/" not in route]
OWNER_ONLY_KEY_PATTERN = r'"\w*(?:cost|rate|price|margin|score|total|material|notes|documents)\w*":'


async def call_routes(client, routes, records):
    # Deleting a record or signing out would change the response of the routes that follow.
    ordered_routes = sorted(routes, key=lambda route: (route == "POST /auth/logout", route.startswith("DELETE")))
    return {route: await send_valid_request(client, route, records) for route in ordered_routes}


def contains_record_id(text, records):
    return any(record["id"] in text for record in records.values())


def get_statuses_of_requests_with_record_id(responses, records):
    return {
        route: response.status_code
        for route, response in responses.items()
        if contains_record_id(f"{response.request.url} {response.request.read()}", records)
    }


@pytest.fixture
async def other_pro_client(other_tenant_client, adapters):
    await grant_pro_plan(adapters, "other@example.com")
    return other_tenant_client


async def test_anonymous_caller_gets_401_except_on_the_public_routes(anonymous_client, records):
    responses = await call_routes(anonymous_client, ROUTES, records)

    assert {route for route, response in responses.items() if response.status_code != 401} == PUBLIC_ROUTES


async def test_staff_get_403_except_on_the_staff_routes(anonymous_client, records):
    responses = await call_routes(await log_in_staff_member(anonymous_client, records["staff"]), ROUTES, records)

    admitted_routes = {route for route, response in responses.items() if response.status_code != 403}
    assert admitted_routes == PUBLIC_ROUTES | STAFF_ROUTES


async def test_staff_receive_no_amount_score_or_customer_note(anonymous_client, records):
    responses = await call_routes(await log_in_staff_member(anonymous_client, records["staff"]), DATA_ROUTES, records)

    bodies = [response.raise_for_status().text for route, response in responses.items() if route in STAFF_ROUTES]
    assert re.findall(OWNER_ONLY_KEY_PATTERN, "".join(bodies), re.IGNORECASE) == []


async def test_unassigned_staff_find_no_record_except_a_colleague(anonymous_client, pro_client, records):
    unassigned_client = await log_in_staff_member(anonymous_client, await create_staff_member(pro_client))

    responses = await call_routes(unassigned_client, STAFF_ROUTES, records)

    statuses = get_statuses_of_requests_with_record_id(responses, records)
    assert [route for route, status_code in statuses.items() if status_code != 404] == ["GET /staff/{record_id}"]


@pytest.mark.parametrize("route", OWNER_ROUTES)
async def test_owner_request_succeeds(pro_client, records, route):
    response = await send_valid_request(pro_client, route, records)

    assert response.is_success, response.text


async def test_another_business_gets_404_for_each_record_id(other_pro_client, records):
    responses = await call_routes(other_pro_client, DATA_ROUTES, records)

    statuses = get_statuses_of_requests_with_record_id(responses, records)
    assert set(statuses.values()) == {404}, statuses


async def test_another_business_reads_nothing(other_pro_client, records):
    responses = await call_routes(other_pro_client, DATA_ROUTES, records)

    leaking_routes = [
        route
        for route, response in responses.items()
        if PRIVATE_TEXT in response.text or (response.is_success and contains_record_id(response.text, records))
    ]
    assert leaking_routes == []


async def test_another_business_changes_nothing(other_pro_client, pro_client, records):
    expected_feed = await get_json(pro_client, "/changes")

    await call_routes(other_pro_client, DATA_ROUTES, records)

    assert await get_json(pro_client, "/changes") == expected_feed
