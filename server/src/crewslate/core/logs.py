"""Logs: one line per request, and no text that a user has entered."""

import logging
import time
import traceback
import warnings
from contextvars import ContextVar
from datetime import UTC, datetime
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-Id"
# The attributes of database and system errors that hold no values from a request or a row.
_LOGGED_ERROR_ATTRIBUTES = ("sqlstate", "table_name", "column_name", "constraint_name", "errno")

# Each request runs in its own task, so the id is still set when uvicorn logs an unhandled exception.
current_request_id = ContextVar("current_request_id", default="-")

logger = logging.getLogger("crewslate.requests")


def configure_logging() -> None:
    """Send all records to stderr through `LogFormatter`. uvicorn has set up its loggers before it imports the app."""
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter())
    logging.basicConfig(handlers=[handler])
    logging.getLogger("crewslate").setLevel(logging.INFO)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # uvicorn's own request lines contain the client address and the query string.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(lambda record: '"WebSocket ' not in str(record.msg))
    # openpyxl's warnings quote cell values and sheet names of an imported file.
    warnings.filterwarnings("ignore", module="openpyxl")


class LogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        timestamp = datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds")
        prefix = f"{timestamp} {record.levelname} {record.name} request_id={current_request_id.get()}"
        error = record.exc_info[1] if record.exc_info else None
        stack_traces = [
            f"{_describe_error(cause)}\n{''.join(traceback.format_tb(cause.__traceback__))}"
            for cause in _list_causes(error)
        ]
        return f"{prefix} {record.getMessage().strip()}\n{'Caused by '.join(stack_traces)}".rstrip()


def describe_error_chain(error: BaseException) -> str:
    return " caused by ".join(map(_describe_error, _list_causes(error)))


def _describe_error(error: BaseException) -> str:
    """Omit the message: PostgreSQL, pydantic, mail servers and built-in errors all quote the offending value."""
    details = [f"{name}={value}" for name in _LOGGED_ERROR_ATTRIBUTES if (value := getattr(error, name, None))]
    return f"{type(error).__name__}({', '.join(details)})"


def _list_causes(error: BaseException | None) -> list[BaseException]:
    causes: list[BaseException] = []
    while error is not None and error not in causes:
        causes.append(error)
        error = error.__cause__ or error.__context__
    return causes


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            return await self._app(scope, receive, send)
        request_id = uuid4().hex
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            route, duration_ms = _get_route_template(scope), (time.perf_counter() - start_time) * 1000
            if scope["type"] == "websocket":
                logger.info("WEBSOCKET %s duration_ms=%.0f", route, duration_ms)
            else:
                logger.info("%s %s status=%d duration_ms=%.0f", scope["method"], route, status_code, duration_ms)


def _get_route_template(scope: Scope) -> str:
    """Return the path without the parts that the client chooses."""
    if "route" not in scope:
        return "(unmatched)"
    placeholder_by_value = {value: f"{{{name}}}" for name, value in scope["path_params"].items()}
    return "/".join(placeholder_by_value.get(segment, segment) for segment in scope["path"].split("/"))
