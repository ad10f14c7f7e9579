import asyncio
import json
import socket

import pytest
import uvicorn
from websockets.asyncio.client import connect

from tests.support.records import create_customer

TIMEOUT_SECONDS = 10


@pytest.fixture
async def websocket(app):
    listening_socket = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    server_task = asyncio.create_task(server.serve([listening_socket]))
    async with connect(f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/changes/websocket") as connection:
        yield connection
    server.should_exit = True
    await server_task


@pytest.fixture
async def owner_websocket(websocket, owner_client):
    await websocket.send(json.dumps({"accessToken": owner_client.auth.session["accessToken"]}))
    await receive_message(websocket)
    return websocket


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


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
