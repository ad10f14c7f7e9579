import asyncio

import pytest

from tests.support.records import get_json, patch_record
from tests.support.responses import get_error
from tests.support.work_records import build_staff_payload, create_staff_member


async def post_staff_member(client, **overrides):
    return await client.post("/staff", json=build_staff_payload(**overrides))


@pytest.fixture
async def deactivated_member_path(owner_client):
    path = f"/staff/{(await create_staff_member(owner_client))['id']}"
    await owner_client.delete(path)
    return path


async def test_login_name_becomes_an_address_on_the_staff_domain(owner_client):
    member = await create_staff_member(owner_client, loginName="anna.b")

    assert member["loginEmail"] == "anna.b@staff.crewslate.example"


async def test_new_member_starts_with_score_50(member):
    assert member["score"] == 50


async def test_password_cannot_be_read_again(owner_client, member):
    assert "password" not in await get_json(owner_client, f"/staff/{member['id']}")


async def test_repeated_create_returns_the_member_without_a_password(owner_client, member):
    repeated_member = await create_staff_member(owner_client, id=member["id"])

    assert repeated_member == member | {"password": None}


@pytest.mark.parametrize("login_name", ["ab", "a" * 31, "Anna", "anna b", "anna@b", "jürgen", "anna\n", ""])
async def test_login_name_outside_the_rule_is_rejected(owner_client, login_name):
    response = await post_staff_member(owner_client, loginName=login_name)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["loginName"])


async def test_login_name_is_unique_across_businesses(owner_client, other_tenant_client):
    await create_staff_member(other_tenant_client, loginName="anna.b")

    response = await post_staff_member(owner_client, loginName="anna.b")

    assert get_error(response) == (409, "login_taken")


@pytest.mark.parametrize(
    ("field", "value"), [("score", 100), ("loginName", "other"), ("hourlyCost", -1), ("skills", ["x"]), ("name", " ")]
)
async def test_invalid_update_names_its_field(owner_client, member, field, value):
    response = await patch_record(owner_client, f"/staff/{member['id']}", **{field: value})

    assert (response.status_code, response.json()["message"].startswith(field)) == (422, True)


async def test_delete_deactivates_and_keeps_the_member(owner_client, deactivated_member_path):
    assert (await get_json(owner_client, deactivated_member_path))["active"] is False


async def test_second_member_on_the_free_plan_returns_402(owner_client):
    await create_staff_member(owner_client)

    response = await post_staff_member(owner_client)

    assert (response.status_code, list(response.json()["fields"])) == (402, ["staff"])


async def test_simultaneous_creates_cannot_pass_the_free_limit(owner_client):
    responses = await asyncio.gather(*(post_staff_member(owner_client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 402, 402, 402]


async def test_deactivated_member_does_not_count_towards_the_limit(owner_client, deactivated_member_path):
    assert (await post_staff_member(owner_client)).status_code == 201


async def test_reactivation_within_the_free_limit_succeeds(owner_client, deactivated_member_path):
    response = await patch_record(owner_client, deactivated_member_path, active=True)

    assert response.json()["active"] is True


async def test_reactivation_over_the_free_limit_returns_402(owner_client, deactivated_member_path):
    await create_staff_member(owner_client)

    response = await patch_record(owner_client, deactivated_member_path, active=True)

    assert response.status_code == 402


async def test_reactivation_older_than_the_deactivation_does_not_reach_the_limit(owner_client, deactivated_member_path):
    await create_staff_member(owner_client)

    response = await patch_record(owner_client, deactivated_member_path, active=True, updatedAt="2027-03-15T08:00:00Z")

    assert (response.status_code, response.json()["active"]) == (200, False)
