import pytest

from tests.support.accounts import OWNER_EMAIL, PASSWORD, build_bearer_header, log_in_client
from tests.support.mail import NEW_PASSWORD
from tests.support.responses import get_error
from tests.support.work_records import create_staff_member, log_in_staff_member


async def change_password(client, current_password=PASSWORD):
    return await client.post("/auth/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD})


async def test_returned_session_is_valid(owner_client, anonymous_client):
    headers = build_bearer_header((await change_password(owner_client)).json()["accessToken"])

    assert (await anonymous_client.get("/businesses/me", headers=headers)).status_code == 200


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_only_the_new_password_logs_in(owner_client, anonymous_client, password, expected_status):
    await change_password(owner_client)

    response = await anonymous_client.post("/auth/login", json={"email": OWNER_EMAIL, "password": password})

    assert response.status_code == expected_status


async def test_other_sessions_end(owner_client, client_factory):
    other_device_client = await log_in_client(await client_factory())
    await change_password(owner_client)

    assert (await other_device_client.get("/businesses/me")).status_code == 401


async def test_wrong_current_password_keeps_the_session(owner_client):
    assert get_error(await change_password(owner_client, "incorrect")) == (422, "wrong_password")
    assert (await owner_client.get("/businesses/me")).status_code == 200


async def test_eleventh_attempt_returns_429(owner_client):
    for _ in range(10):
        await change_password(owner_client, "incorrect")

    assert (await change_password(owner_client)).status_code == 429


async def test_staff_can_change_their_password(owner_client, anonymous_client):
    member = await create_staff_member(owner_client)
    staff_client = await log_in_staff_member(anonymous_client, member)

    assert (await change_password(staff_client, member["password"])).status_code == 200
