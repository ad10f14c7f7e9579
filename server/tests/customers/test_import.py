import pytest

from tests.customers.import_support import get_preview, post_import, read_fixture
from tests.support.records import build_customer_payload, get_cursor, get_json


def build_payloads(customer_count, **overrides):
    return [build_customer_payload(**overrides) for _ in range(customer_count)]


async def test_preview_writes_nothing(owner_client):
    cursor = await get_cursor(owner_client)

    await get_preview(owner_client, read_fixture("plain.csv"))

    assert await get_cursor(owner_client) == cursor


async def test_each_imported_customer_reaches_the_change_feed_once(pro_client):
    payloads = build_payloads(1200)
    page = {"cursor": await get_cursor(pro_client), "hasMore": True}
    await post_import(pro_client, payloads)

    received_ids = []
    while page["hasMore"]:
        page = await get_json(pro_client, "/changes", cursor=page["cursor"], pageSize=400)
        received_ids += [record["id"] for record in page["collections"].get("customers", {}).get("records", [])]

    assert sorted(received_ids) == sorted(payload["id"] for payload in payloads)


async def test_import_accepts_a_body_over_the_general_limit(pro_client):
    response = await post_import(pro_client, build_payloads(120, notes="x" * 10_000))

    assert response.json() == {"createdCount": 120, "existingCount": 0}


async def test_retry_at_the_plan_limit_succeeds_and_adds_nothing(owner_client):
    payloads = build_payloads(3)
    await post_import(owner_client, payloads)

    response = await post_import(owner_client, payloads)

    assert response.json() == {"createdCount": 0, "existingCount": 3}


@pytest.mark.parametrize(
    ("payloads", "expected_status"),
    [
        pytest.param(build_payloads(4), 402, id="plan limit"),
        pytest.param(build_payloads(1) + build_payloads(1, email="invalid"), 422, id="invalid customer"),
        pytest.param(build_payloads(1) * 2, 422, id="repeated id"),
        pytest.param([{"name": "Petra"}], 422, id="missing id"),
        pytest.param(build_payloads(20_001), 422, id="too many customers"),
    ],
)
async def test_rejected_import_writes_nothing(owner_client, payloads, expected_status):
    response = await post_import(owner_client, payloads)

    assert (response.status_code, (await get_json(owner_client, "/customers"))["items"]) == (expected_status, [])


async def test_validation_error_names_the_customer_and_field(owner_client):
    response = await post_import(owner_client, build_payloads(1) + build_payloads(1, email="invalid"))

    assert list(response.json()["fields"]) == ["customers.1.email"]
