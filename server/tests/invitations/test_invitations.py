from datetime import timedelta

import pytest

from tests.support.mail import UNKNOWN_MAILBOX, redeem_code
from tests.support.records import patch_record
from tests.support.responses import get_error
from tests.support.work_records import create_staff_member

LOGIN = "anna.b@staff.crewslate.example"


@pytest.fixture
def mailer(smtp_server, settings):
    return smtp_server.build_mailer(settings)


@pytest.fixture
async def member(owner_client):
    return await create_staff_member(owner_client, loginName="anna.b", email="anna@example.com")


@pytest.fixture
async def code(pro_client, member, smtp_server):
    await post_invitation(pro_client, member)
    return smtp_server.get_latest_code()


async def post_invitation(client, member):
    return await client.post(f"/staff/{member['id']}/invitations")


async def test_response_names_the_recipient_and_the_expiry(pro_client, member):
    response = await post_invitation(pro_client, member)

    assert response.json() == {"email": "anna@example.com", "expiresAt": "2027-03-22T09:00:00Z"}


async def test_login_is_mailed_to_the_personal_address(code, smtp_server):
    assert smtp_server.recipients == ["anna@example.com"]
    assert f"Login: {LOGIN}" in smtp_server.messages[0].get_content()


async def test_code_starts_a_staff_session(code, anonymous_client):
    assert (await redeem_code(anonymous_client, LOGIN, code)).json()["user"]["role"] == "staff"


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (7, 422)])
async def test_code_expires_after_7_days(code, anonymous_client, clock, day_count, expected_status):
    clock.advance_time(timedelta(days=day_count))

    assert (await redeem_code(anonymous_client, LOGIN, code)).status_code == expected_status


async def test_code_stays_revoked_after_a_reactivation(code, anonymous_client, pro_client, member):
    await pro_client.delete(f"/staff/{member['id']}")
    await patch_record(pro_client, f"/staff/{member['id']}", active=True)

    assert get_error(await redeem_code(anonymous_client, LOGIN, code)) == (422, "invalid_code")


async def test_regenerated_password_revokes_the_code(code, anonymous_client, pro_client, member):
    await pro_client.post(f"/staff/{member['id']}/password")

    assert get_error(await redeem_code(anonymous_client, LOGIN, code)) == (422, "invalid_code")


async def test_corrected_address_revokes_the_code(code, anonymous_client, pro_client, member):
    await patch_record(pro_client, f"/staff/{member['id']}", email="anna.becker@example.com")

    assert (await redeem_code(anonymous_client, LOGIN, code)).status_code == 422


async def test_31st_invitation_returns_429(pro_client, member):
    responses = [await post_invitation(pro_client, member) for _ in range(31)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]


async def test_free_plan_returns_402(owner_client, member):
    response = await post_invitation(owner_client, member)

    assert (response.status_code, list(response.json()["fields"])) == (402, ["invitations"])


async def test_trial_can_invite(owner_client, member):
    await owner_client.post("/subscription/trial")

    assert (await post_invitation(owner_client, member)).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"email": None}, (422, "staff_email_missing")),
        ({"email": UNKNOWN_MAILBOX}, (422, "recipient_rejected")),
        ({"active": False}, (409, "staff_inactive")),
    ],
)
async def test_error_names_why_a_member_cannot_be_invited(pro_client, member, fields, expected_error):
    await patch_record(pro_client, f"/staff/{member['id']}", **fields)

    assert get_error(await post_invitation(pro_client, member)) == expected_error


async def test_member_of_another_tenant_returns_404(other_tenant_client, member):
    await other_tenant_client.post("/subscription/trial")

    assert (await post_invitation(other_tenant_client, member)).status_code == 404


async def test_unreachable_mail_server_keeps_the_previous_code(code, pro_client, member, anonymous_client, smtp_server):
    smtp_server.stop_listening()

    assert get_error(await post_invitation(pro_client, member)) == (503, "mail_unavailable")
    assert (await redeem_code(anonymous_client, LOGIN, code)).status_code == 200


async def test_business_name_stays_text(pro_client, member, smtp_server):
    await patch_record(pro_client, "/businesses/me", name="Müller {code}\r\nBcc: eve@example.com")

    await post_invitation(pro_client, member)

    assert smtp_server.recipients == ["anna@example.com"]
    assert "Müller {code}\r\nBcc: eve@example.com has invited you" in smtp_server.messages[0].get_content()
