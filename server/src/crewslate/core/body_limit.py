"""The size limit of request bodies. A route raises it with `max_body_size`."""

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewslate.core.error_handlers import build_error_response
from crewslate.core.errors import PayloadTooLargeError

MAX_JSON_BODY_BYTES = 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's limit, with its plain-text 413 replaced by one in the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == PayloadTooLargeError.status_code:
                is_replaced = True
                response = build_error_response(PayloadTooLargeError("body exceeds the size limit of this route"))
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)
