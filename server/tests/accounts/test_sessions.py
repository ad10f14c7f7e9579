from datetime import timedelta

import pytest

from tests.support.accounts import build_bearer_header, log_in_client


@pytest.fixture
def tokens(owner_client):
    return owner_client.auth.session


async def get_status_code(client, token):
    return (await client.get("/customers", headers=build_bearer_header(token))).status_code


async def test_access_token_expires_after_15_minutes(anonymous_client, tokens, clock):
    clock.advance_time(timedelta(minutes=15))

    assert await get_status_code(anonymous_client, tokens["accessToken"]) == 401


async def test_refresh_returns_a_valid_access_token(anonymous_client, tokens, clock):
    clock.advance_time(timedelta(days=30))

    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    assert await get_status_code(anonymous_client, response.json()["accessToken"]) == 200


async def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert await get_status_code(anonymous_client, tokens["refreshToken"]) == 401


async def test_logout_revokes_the_access_token(owner_client, anonymous_client, tokens):
    await owner_client.post("/auth/logout")

    assert await get_status_code(anonymous_client, tokens["accessToken"]) == 401


async def test_logout_revokes_the_refresh_token(owner_client, anonymous_client, tokens):
    await owner_client.post("/auth/logout")

    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    assert response.status_code == 401


async def test_logout_keeps_other_devices_signed_in(owner_client, client_factory):
    second_device_client = await log_in_client(await client_factory())

    await owner_client.post("/auth/logout")

    assert (await second_device_client.get("/customers")).status_code == 200
