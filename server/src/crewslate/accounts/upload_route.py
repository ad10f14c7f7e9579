"""The route class of endpoints that accept more than the default body size."""

import asyncio
import json
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import HTTPException, Request, Response, status
from fastapi.routing import APIRoute

from crewslate.accounts.dependencies import bearer_scheme, require_member, require_owner
from crewslate.core.context import get_adapters, get_settings

# A parsed value takes up to 30 times the memory of its text, and each unknown key becomes a validation error.
MAX_JSON_VALUE_COUNT = 1_500_000
MAX_JSON_KEY_COUNT = 100


class OwnerUploadRoute(APIRoute):
    """Refuses everyone but an owner before the body is read. FastAPI runs dependencies only after parsing it."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_owner_request(request: Request) -> Response:
            settings, adapters = await get_settings(request), await get_adapters(request)
            await require_owner(await require_member(await bearer_scheme(request), settings, adapters))
            return await handle_request(_LargeBodyRequest(request.scope, request.receive))

        return handle_owner_request


class _LargeBodyRequest(Request):
    async def json(self) -> object:
        return await asyncio.to_thread(_parse_json, await self.body())


def _parse_json(body: bytes) -> object:
    # An upper bound, because one of these characters precedes each array item and each object member.
    if sum(map(body.count, (b",", b"[", b"{"))) > MAX_JSON_VALUE_COUNT:
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE)
    # Calling a Python hook also lets the parser release the GIL, so the event loop keeps running.
    return json.loads(body, object_hook=_check_key_count)


def _check_key_count(json_object: dict[str, object]) -> dict[str, object]:
    if len(json_object) > MAX_JSON_KEY_COUNT:
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE)
    return json_object
