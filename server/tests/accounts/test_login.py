from datetime import timedelta

import pytest

from tests.support.accounts import OWNER_EMAIL, PASSWORD, build_registration_payload

pytestmark = pytest.mark.usefixtures("owner_client")


async def post_login(client, email=OWNER_EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def fail_logins(client, attempt_count):
    for _ in range(attempt_count):
        await post_login(client, password="incorrect")


async def test_login_ignores_case_and_spaces_in_the_email(anonymous_client):
    response = await post_login(anonymous_client, email=" Owner@Example.com ")

    assert response.status_code == 200


async def test_unknown_email_and_wrong_password_get_the_same_response(anonymous_client):
    unknown_email_response = await post_login(anonymous_client, email="nobody@example.com")
    wrong_password_response = await post_login(anonymous_client, password="incorrect")

    assert unknown_email_response.status_code == wrong_password_response.status_code == 401
    assert unknown_email_response.json() == wrong_password_response.json()


async def test_password_is_compared_beyond_72_bytes(anonymous_client):
    payload = build_registration_payload(email="long@example.com", password="ü" * 50 + "a")
    await anonymous_client.post("/auth/register", json=payload)

    response = await post_login(anonymous_client, "long@example.com", "ü" * 50 + "b")

    assert response.status_code == 401


async def test_login_is_throttled_after_ten_failures(anonymous_client):
    await fail_logins(anonymous_client, attempt_count=10)

    response = await post_login(anonymous_client)

    assert response.status_code == 429


async def test_throttle_ends_after_15_minutes(anonymous_client, clock):
    await fail_logins(anonymous_client, attempt_count=11)
    clock.advance_time(timedelta(minutes=15))

    response = await post_login(anonymous_client)

    assert response.status_code == 200


async def test_successful_login_resets_the_throttle(anonymous_client):
    await fail_logins(anonymous_client, attempt_count=9)
    await post_login(anonymous_client)

    response = await post_login(anonymous_client)

    assert response.status_code == 200
