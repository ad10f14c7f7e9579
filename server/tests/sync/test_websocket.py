import pytest

from tests.support.accounts import PASSWORD
from tests.support.mail import NEW_PASSWORD
from tests.support.records import create_customer
from tests.support.server import serve_app
from tests.support.websockets import authenticate_socket, open_socket, receive_message, wait_for_close_code


@pytest.fixture
async def websocket(app):
    async with serve_app(app) as address, open_socket(address) as connection:
        yield connection


@pytest.fixture
async def owner_websocket(websocket, owner_client):
    return await authenticate_socket(websocket, owner_client)


@pytest.fixture
async def staff_websocket(websocket, staff_client):
    return await authenticate_socket(websocket, staff_client)


async def test_write_is_announced(owner_websocket, owner_client):
    await create_customer(owner_client)

    assert await receive_message(owner_websocket) == {"type": "changed"}


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "not JSON", b"binary"])
async def test_invalid_credentials_close_the_socket(websocket, message):
    await websocket.send(message)

    assert await wait_for_close_code(websocket) == 4401


async def test_logout_closes_the_socket(owner_websocket, owner_client):
    await owner_client.post("/auth/logout")

    assert await wait_for_close_code(owner_websocket) == 4401


async def test_new_password_closes_the_socket(owner_websocket, owner_client):
    await owner_client.post("/auth/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert await wait_for_close_code(owner_websocket) == 4401


async def test_account_deletion_closes_the_socket(owner_websocket, owner_client):
    await owner_client.post("/auth/account-deletion", json={"password": PASSWORD})

    assert await wait_for_close_code(owner_websocket) == 4401


async def test_deactivation_closes_the_members_socket(staff_websocket, pro_client, member):
    await pro_client.delete(f"/staff/{member['id']}")

    assert await wait_for_close_code(staff_websocket) == 4401


async def test_regenerated_password_closes_the_members_socket(staff_websocket, pro_client, member):
    await pro_client.post(f"/staff/{member['id']}/password")

    assert await wait_for_close_code(staff_websocket) == 4401
