import asyncio
from datetime import timedelta

import pytest

from tests.support.receipts import post_receipt
from tests.support.records import build_customer_payload, create_customers, get_json
from tests.support.responses import get_error
from tests.support.work_records import create_staff_member

TRIAL_CANCELLATION = {"issuedAt": "2027-03-17T09:00:00Z", "willRenew": False}
PRO_CANCELLATION = {"issuedAt": "2027-04-01T09:00:00Z", "willRenew": False}
RENEWAL = {"issuedAt": "2027-04-22T09:00:00Z", "expiresAt": "2027-05-22T09:00:00Z"}


@pytest.fixture
async def subscriber_client(owner_client):
    await post_receipt(owner_client)
    return owner_client


async def get_plan_state(client):
    business = await get_json(client, "/businesses/me")
    return business["plan"], business["planRenewsAt"], business["cancelAtPeriodEnd"]


async def test_first_purchase_starts_the_trial(owner_client):
    business = (await post_receipt(owner_client)).json()

    assert (business["plan"], business["trialEndsAt"]) == ("trial", "2027-03-22T09:00:00Z")


async def test_trial_continues_as_pro(subscriber_client, clock):
    clock.advance_time(timedelta(days=7))

    assert await get_plan_state(subscriber_client) == ("pro", "2027-04-22T09:00:00Z", False)


async def test_purchase_after_a_used_trial_is_pro_at_once(owner_client, clock):
    await owner_client.post("/subscription/trial")
    clock.advance_time(timedelta(days=8))

    assert (await post_receipt(owner_client, issuedAt="2027-03-23T09:00:00Z")).json()["plan"] == "pro"


async def test_trial_request_after_a_purchase_returns_409(subscriber_client):
    assert get_error(await subscriber_client.post("/subscription/trial")) == (409, "trial_already_used")


async def test_cancellation_during_the_trial_ends_the_plan_with_the_trial(subscriber_client):
    await post_receipt(subscriber_client, **TRIAL_CANCELLATION)

    assert await get_plan_state(subscriber_client) == ("trial", "2027-03-22T09:00:00Z", True)


async def test_trial_cancellation_detected_at_the_period_end_applies_the_limits(subscriber_client, clock):
    await create_customers(subscriber_client, customer_count=4)
    clock.advance_time(timedelta(days=7))
    await post_receipt(subscriber_client, **TRIAL_CANCELLATION)

    assert (await subscriber_client.post("/customers", json=build_customer_payload())).status_code == 402


@pytest.mark.parametrize(("day_count", "expected_plan"), [(37, "pro"), (38, "free")])
async def test_cancelled_pro_lasts_until_the_period_end(subscriber_client, clock, day_count, expected_plan):
    clock.advance_time(timedelta(days=day_count))
    await post_receipt(subscriber_client, **PRO_CANCELLATION)

    assert await get_plan_state(subscriber_client) == (expected_plan, "2027-04-22T09:00:00Z", True)


async def test_resuming_a_cancelled_trial_restores_the_period(subscriber_client):
    await post_receipt(subscriber_client, **TRIAL_CANCELLATION)
    await post_receipt(subscriber_client, issuedAt="2027-03-18T09:00:00Z")

    assert await get_plan_state(subscriber_client) == ("trial", "2027-04-22T09:00:00Z", False)


async def test_renewal_restores_a_lapsed_plan(subscriber_client, clock):
    clock.advance_time(timedelta(days=40))
    await post_receipt(subscriber_client, **RENEWAL)

    assert await get_plan_state(subscriber_client) == ("pro", "2027-05-22T09:00:00Z", False)


async def test_replayed_purchase_does_not_undo_a_cancellation(subscriber_client):
    await post_receipt(subscriber_client, **TRIAL_CANCELLATION)
    await post_receipt(subscriber_client)

    assert await get_plan_state(subscriber_client) == ("trial", "2027-03-22T09:00:00Z", True)


async def test_reissued_trial_cancellation_does_not_grant_pro(subscriber_client, clock):
    await post_receipt(subscriber_client, **TRIAL_CANCELLATION)
    clock.advance_time(timedelta(days=8))
    await post_receipt(subscriber_client, issuedAt="2027-03-23T09:00:00Z", willRenew=False)

    assert await get_plan_state(subscriber_client) == ("free", "2027-03-22T09:00:00Z", True)


async def test_out_of_order_cancellation_changes_nothing(subscriber_client, clock):
    clock.advance_time(timedelta(days=40))
    await post_receipt(subscriber_client, **RENEWAL)
    await post_receipt(subscriber_client, **PRO_CANCELLATION)

    assert await get_plan_state(subscriber_client) == ("pro", "2027-05-22T09:00:00Z", False)


async def test_receipt_does_not_shorten_a_granted_plan(pro_client):
    await post_receipt(pro_client)

    assert await get_plan_state(pro_client) == ("pro", "2099-12-31T23:00:00Z", True)


async def test_expired_receipt_does_not_start_the_trial(owner_client):
    response = await post_receipt(owner_client, issuedAt="2027-01-01T00:00:00Z", expiresAt="2027-02-01T00:00:00Z")

    assert (response.json()["plan"], response.json()["trialEndsAt"]) == ("free", None)


async def test_receipt_of_another_business_returns_409(subscriber_client, other_tenant_client):
    assert get_error(await post_receipt(other_tenant_client, **RENEWAL)) == (409, "receipt_already_used")


async def test_receipt_posted_simultaneously_upgrades_one_business(owner_client, other_tenant_client):
    responses = await asyncio.gather(post_receipt(owner_client), post_receipt(other_tenant_client))

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("receipt", ["not JSON", "{}", "[]"])
async def test_malformed_receipt_returns_422(owner_client, receipt):
    response = await owner_client.post("/subscription/receipts", json={"receipt": receipt})

    assert get_error(response) == (422, "invalid_receipt")


async def test_staff_over_the_limit_can_log_in_after_a_downgrade(subscriber_client, anonymous_client, clock):
    await create_staff_member(subscriber_client)
    member = await create_staff_member(subscriber_client)
    clock.advance_time(timedelta(days=40))

    payload = {"email": member["loginEmail"], "password": member["password"]}

    assert (await anonymous_client.post("/auth/login", json=payload)).status_code == 200
