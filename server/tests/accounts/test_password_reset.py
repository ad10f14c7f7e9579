import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from crewslate.accounts.models import PasswordCode
from tests.support.accounts import OWNER_EMAIL, PASSWORD, register_owner
from tests.support.mail import NEW_PASSWORD, UNKNOWN_MAILBOX, redeem_code, request_reset
from tests.support.responses import get_error
from tests.support.work_records import create_staff_member


@pytest.fixture
def mailer(smtp_server, settings):
    return smtp_server.build_mailer(settings)


@pytest.fixture
async def code(owner_client, anonymous_client, smtp_server):
    await request_reset(anonymous_client, OWNER_EMAIL)
    return smtp_server.get_latest_code()


async def test_code_is_mailed_to_the_owner(code, smtp_server):
    assert smtp_server.recipients == ["owner@example.com"]


async def test_code_sets_the_password(code, anonymous_client):
    await redeem_code(anonymous_client, OWNER_EMAIL, code)

    response = await anonymous_client.post("/auth/login", json={"email": OWNER_EMAIL, "password": NEW_PASSWORD})

    assert response.status_code == 200


@pytest.mark.parametrize("separator", ["", " ", "-"])
async def test_code_returns_a_session_with_any_separator(code, anonymous_client, separator):
    response = await redeem_code(anonymous_client, "Owner@Example.com", code.replace(" ", separator))

    assert response.json()["user"]["email"] == "owner@example.com"


async def test_reset_ends_the_other_sessions(code, anonymous_client, owner_client):
    await redeem_code(anonymous_client, OWNER_EMAIL, code)

    assert (await owner_client.get("/businesses/me")).status_code == 401


async def test_code_is_stored_hashed(code, database):
    async with database.open_snapshot() as session:
        code_hash = await session.scalar(select(PasswordCode.code_hash))

    assert code.replace(" ", "") not in code_hash.replace(" ", "")


async def test_wrong_code_changes_nothing(code, anonymous_client, owner_client):
    response = await redeem_code(anonymous_client, OWNER_EMAIL, f"{code}0")

    assert get_error(response) == (422, "invalid_code")
    assert (await owner_client.get("/businesses/me")).status_code == 200


async def test_code_works_once_among_simultaneous_requests(code, anonymous_client):
    responses = await asyncio.gather(*(redeem_code(anonymous_client, OWNER_EMAIL, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("minute_count", "expected_status"), [(29, 200), (30, 422)])
async def test_code_expires_after_30_minutes(code, anonymous_client, clock, minute_count, expected_status):
    clock.advance_time(timedelta(minutes=minute_count))

    assert (await redeem_code(anonymous_client, OWNER_EMAIL, code)).status_code == expected_status


async def test_code_does_not_work_for_another_login(code, anonymous_client, other_tenant_client):
    assert get_error(await redeem_code(anonymous_client, "other@example.com", code)) == (422, "invalid_code")


async def test_new_code_replaces_the_previous_one(code, anonymous_client):
    await request_reset(anonymous_client, OWNER_EMAIL)

    assert get_error(await redeem_code(anonymous_client, OWNER_EMAIL, code)) == (422, "invalid_code")


async def test_password_change_revokes_the_code(code, anonymous_client, owner_client):
    await owner_client.post("/auth/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert get_error(await redeem_code(anonymous_client, OWNER_EMAIL, code)) == (422, "invalid_code")


async def test_short_password_does_not_consume_the_code(code, anonymous_client):
    await redeem_code(anonymous_client, OWNER_EMAIL, code, new_password="short")

    assert (await redeem_code(anonymous_client, OWNER_EMAIL, code)).status_code == 200


async def test_sixth_code_attempt_returns_429(code, anonymous_client):
    for _ in range(5):
        await redeem_code(anonymous_client, OWNER_EMAIL, "0")

    assert (await redeem_code(anonymous_client, OWNER_EMAIL, code)).status_code == 429


@pytest.mark.parametrize("email", [OWNER_EMAIL, "nobody@example.com"])
async def test_known_and_unknown_addresses_get_the_same_responses(owner_client, anonymous_client, email):
    responses = [await request_reset(anonymous_client, email) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


@pytest.mark.parametrize("email", [OWNER_EMAIL, "nobody@example.com"])
async def test_unreachable_mail_server_returns_503_for_any_address(owner_client, anonymous_client, smtp_server, email):
    smtp_server.stop_listening()

    assert get_error(await request_reset(anonymous_client, email)) == (503, "mail_unavailable")


async def test_unreachable_mail_server_keeps_the_previous_code(code, anonymous_client, smtp_server):
    smtp_server.stop_listening()
    await request_reset(anonymous_client, OWNER_EMAIL)

    assert (await redeem_code(anonymous_client, OWNER_EMAIL, code)).status_code == 200


async def test_refused_recipient_does_not_reveal_the_registration(anonymous_client, client_factory):
    await register_owner(await client_factory(), UNKNOWN_MAILBOX)

    assert (await request_reset(anonymous_client, UNKNOWN_MAILBOX)).status_code == 204


async def test_staff_login_gets_no_reset_mail(owner_client, anonymous_client, smtp_server):
    member = await create_staff_member(owner_client, email="anna@example.com")

    response = await request_reset(anonymous_client, member["loginEmail"])

    assert (response.status_code, smtp_server.recipients) == (204, [])
