import asyncio
import json

from websockets.asyncio.client import connect

# Below the heartbeat interval, so that a heartbeat cannot stand in for a notification.
TIMEOUT_SECONDS = 20


def open_socket(address):
    return connect(f"ws://{address}/changes/websocket", proxy=None)


async def authenticate_socket(websocket, client):
    await websocket.send(json.dumps({"accessToken": client.auth.session["accessToken"]}))
    await receive_message(websocket)
    return websocket


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code
