"""Live updates. The socket carries no data, only the hint to pull."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from crewslate.accounts.sessions import get_caller
from crewslate.accounts.tokens import decode_session_id
from crewslate.core.caller import Caller
from crewslate.core.context import Adapters, AppAdapters, AppSettings
from crewslate.core.errors import AuthenticationError, DatabaseUnavailableError
from crewslate.core.settings import Settings
from crewslate.sync.schemas import WebSocketCredentials

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
CLOSE_CODE_NOT_AUTHENTICATED = 4401


async def serve_change_socket(websocket: WebSocket, settings: AppSettings, adapters: AppAdapters) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            caller = await _authenticate_socket(websocket, settings, adapters)
            await _send_until_disconnected(websocket, adapters, caller)
        except AuthenticationError:
            await websocket.close(CLOSE_CODE_NOT_AUTHENTICATED)
        except DatabaseUnavailableError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _authenticate_socket(websocket: WebSocket, settings: Settings, adapters: Adapters) -> Caller:
    """The token arrives in the first message: a URL is logged, and React Native hides a refused handshake's status."""
    try:
        message = await asyncio.wait_for(websocket.receive_text(), AUTHENTICATION_TIMEOUT_SECONDS)
        credentials = WebSocketCredentials.model_validate_json(message)
    except (TimeoutError, KeyError, ValidationError) as error:  # receive_text raises KeyError for a binary frame.
        raise AuthenticationError("first message must be JSON text with accessToken") from error
    session_id = decode_session_id(settings, "access", credentials.access_token, adapters.clock.get_time())
    return await get_caller(adapters, session_id)


async def _send_until_disconnected(websocket: WebSocket, adapters: Adapters, caller: Caller) -> None:
    with adapters.change_notifier.subscribe_to_changes(caller.business_id) as change_event:
        # The device sends nothing after its credentials, so the next incoming message is the disconnect.
        disconnect_task = asyncio.create_task(websocket.receive())
        disconnect_task.add_done_callback(lambda _: change_event.set())
        # The first message makes the device pull what it missed while it was not subscribed.
        change_event.set()
        try:
            while not disconnect_task.done():
                message_type = "changed" if change_event.is_set() else "heartbeat"
                change_event.clear()
                await get_caller(adapters, caller.session_id)  # Raises once the session has ended.
                if not disconnect_task.done():
                    await websocket.send_json({"type": message_type})
                with suppress(TimeoutError):
                    await asyncio.wait_for(change_event.wait(), HEARTBEAT_INTERVAL_SECONDS)
        finally:
            disconnect_task.cancel()
