import pytest

from tests.support.records import patch_record


async def post_login(client, member):
    return await client.post("/auth/login", json={"email": member["loginEmail"], "password": member["password"]})


@pytest.fixture(params=[("DELETE", ""), ("POST", "/password")], ids=["deactivation", "new password"])
async def revoked_client(request, owner_client, staff_client, member):
    method, suffix = request.param
    (await owner_client.request(method, f"/staff/{member['id']}{suffix}")).raise_for_status()
    return staff_client


async def test_generated_password_signs_in_as_staff(anonymous_client, member):
    user = (await post_login(anonymous_client, member)).json()["user"]

    assert (user["role"], user["staffId"]) == ("staff", member["id"])


async def test_revocation_invalidates_the_access_token(revoked_client):
    assert (await revoked_client.get("/changes")).status_code == 401


async def test_revocation_invalidates_the_refresh_token(revoked_client, anonymous_client):
    payload = {"refreshToken": revoked_client.auth.session["refreshToken"]}

    assert (await anonymous_client.post("/auth/refresh", json=payload)).status_code == 401


async def test_revocation_invalidates_the_password(revoked_client, anonymous_client, member):
    assert (await post_login(anonymous_client, member)).status_code == 401


async def test_deactivating_a_colleague_keeps_access(owner_client, staff_client, colleague):
    await owner_client.delete(f"/staff/{colleague['id']}")

    assert (await staff_client.get("/changes")).status_code == 200


async def test_regenerated_password_signs_in(owner_client, anonymous_client, member):
    credentials = (await owner_client.post(f"/staff/{member['id']}/password")).json()

    assert (await post_login(anonymous_client, credentials)).status_code == 200


async def test_regenerated_password_does_not_enable_a_deactivated_login(owner_client, anonymous_client, member):
    await patch_record(owner_client, f"/staff/{member['id']}", active=False)
    credentials = (await owner_client.post(f"/staff/{member['id']}/password")).json()

    assert (await post_login(anonymous_client, credentials)).status_code == 401


async def test_reactivation_enables_the_login(owner_client, anonymous_client, member):
    await owner_client.delete(f"/staff/{member['id']}")
    await patch_record(owner_client, f"/staff/{member['id']}", active=True)

    assert (await post_login(anonymous_client, member)).status_code == 200


async def test_regenerated_password_signs_in_after_ten_wrong_passwords(owner_client, anonymous_client, member):
    for _ in range(10):
        await post_login(anonymous_client, member | {"password": "incorrect"})

    credentials = (await owner_client.post(f"/staff/{member['id']}/password")).json()

    assert (await post_login(anonymous_client, credentials)).status_code == 200
