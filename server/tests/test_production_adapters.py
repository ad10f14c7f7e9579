import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from crewslate.production import build_production_adapters
from tests.support.accounts import OWNER_EMAIL, build_registration_payload
from tests.support.mail import request_reset
from tests.support.receipts import post_receipt
from tests.support.records import FUTURE_TIME, get_json, patch_record
from tests.support.responses import get_error

PLAN_FIELDS = [{"plan": "pro"}, {"planRenewsAt": FUTURE_TIME}, {"trialEndsAt": None}, {"trial_ends_at": FUTURE_TIME}]


@pytest.fixture
def adapters(settings, database, clock):
    return replace(build_production_adapters(settings), database=database, clock=clock)


async def test_receipt_of_the_fake_is_rejected(owner_client):
    response = await post_receipt(owner_client)

    assert get_error(response) == (422, "invalid_receipt")
    assert (await get_json(owner_client, "/businesses/me"))["plan"] == "free"


@pytest.mark.parametrize("fields", PLAN_FIELDS)
async def test_business_update_rejects_plan_fields(owner_client, fields):
    assert (await patch_record(owner_client, "/businesses/me", **fields)).status_code == 422


@pytest.mark.parametrize("fields", PLAN_FIELDS)
async def test_registration_rejects_plan_fields(anonymous_client, fields):
    assert (await anonymous_client.post("/auth/register", json=build_registration_payload(**fields))).status_code == 422


async def test_trial_ends_in_the_free_plan(owner_client, clock):
    await owner_client.post("/subscription/trial")
    clock.advance_time(timedelta(days=7))

    assert (await get_json(owner_client, "/businesses/me"))["plan"] == "free"


async def test_ended_trial_cannot_start_again(owner_client, clock):
    await owner_client.post("/subscription/trial")
    clock.advance_time(timedelta(days=8))

    assert get_error(await owner_client.post("/subscription/trial")) == (409, "trial_already_used")


async def test_simultaneous_requests_start_one_trial(owner_client):
    responses = await asyncio.gather(*(owner_client.post("/subscription/trial") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_dev_route_does_not_exist(owner_client):
    assert (await owner_client.post("/dev/subscription/backdate", json={"days": 7})).status_code == 404


async def test_mail_without_smtp_settings_returns_503(anonymous_client):
    assert get_error(await request_reset(anonymous_client, OWNER_EMAIL)) == (503, "mail_not_configured")
