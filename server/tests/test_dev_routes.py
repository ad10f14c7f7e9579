import pytest

from crewslate.app import build_api
from dev.router import router as dev_router
from tests.support.accounts import OWNER_EMAIL
from tests.support.mail import extract_code, redeem_code, request_reset
from tests.support.receipts import post_receipt
from tests.support.records import get_json


@pytest.fixture(scope="module")
def api():
    api = build_api()
    api.include_router(dev_router)
    return api


async def test_backdating_ends_a_cancelled_trial(owner_client):
    await post_receipt(owner_client)
    await post_receipt(owner_client, issuedAt="2027-03-15T09:00:01Z", willRenew=False)

    response = await owner_client.post("/dev/subscription/backdate", json={"days": 7})

    assert response.json()["plan"] == "free"


async def test_backdating_does_not_affect_another_tenant(owner_client, other_tenant_client):
    await other_tenant_client.post("/subscription/trial")

    await owner_client.post("/dev/subscription/backdate", json={"days": 7})

    assert (await get_json(other_tenant_client, "/businesses/me"))["plan"] == "trial"


async def test_latest_message_carries_a_valid_code(owner_client, anonymous_client):
    await request_reset(anonymous_client, OWNER_EMAIL)

    message = await get_json(anonymous_client, "/dev/mail/latest", recipient=OWNER_EMAIL)

    assert (await redeem_code(anonymous_client, OWNER_EMAIL, extract_code(message["body"]))).status_code == 200
