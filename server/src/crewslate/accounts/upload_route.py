"""The route class of endpoints that accept more than the default body size."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from crewslate.accounts.dependencies import bearer_scheme, require_member, require_owner
from crewslate.core.allocator import release_memory
from crewslate.core.context import get_adapters, get_settings
from crewslate.core.error_handlers import build_error_response
from crewslate.core.errors import InvalidInputError
from crewslate.core.spooled_request import spool_request


class OwnerUploadRoute(APIRoute):
    """Refuses everyone but an owner before the body is read. FastAPI runs dependencies only after parsing it.

    A process handles one upload at a time, because each can need half of its memory. The body is received before the
    lock is taken, so that a slow connection delays no other upload.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_owner_request(request: Request) -> Response:
            settings, adapters = await get_settings(request), await get_adapters(request)
            await require_owner(await require_member(await bearer_scheme(request), settings, adapters))
            async with spool_request(request) as spooled_request, request.app.state.upload_lock:
                try:
                    return await handle_request(spooled_request)
                except InvalidInputError as error:
                    # Its traceback holds the parsed file, which must be freed before the next upload starts.
                    return build_error_response(error)
                finally:
                    release_memory()

        return handle_owner_request
