"""Converts exceptions to the API's one error format."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from crewslate.core.errors import ApiError, InvalidInputError
from crewslate.core.logs import REQUEST_ID_HEADER, current_request_id, describe_error_chain
from crewslate.core.schemas import ErrorResponse

MAX_REPORTED_FIELD_COUNT = 50

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


def build_error_response(error: ApiError) -> JSONResponse:
    return _build_response(error.status_code, ErrorResponse(code=error.code, message=str(error), fields=error.fields))


async def _handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.warning("%s: %s", error.code, describe_error_chain(error))
    return build_error_response(error)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    details = error.errors()[:MAX_REPORTED_FIELD_COUNT]
    fields = {_get_field_path(detail): _describe_violation(detail) for detail in details}
    message = "; ".join(f"{field_path}: {violation}" for field_path, violation in fields.items())
    return build_error_response(InvalidInputError(message, fields=fields))


async def _handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    return _build_response(error.status_code, body, error.headers)


async def _handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    # Starlette calls this handler outside all middleware, so `RequestLogMiddleware` cannot add its header.
    headers = {REQUEST_ID_HEADER: current_request_id.get()}
    return _build_response(500, ErrorResponse(code="internal_error", message="unexpected server error"), headers)


def _get_field_path(detail: ErrorDetails) -> str:
    source, *path = detail["loc"]
    return ".".join(str(segment) for segment in path or [source])


def _describe_violation(detail: ErrorDetails) -> str:
    # Only numbers are repeated: a text value may be a password.
    value = detail.get("input")
    return f"{detail['msg']}, got {value}" if isinstance(value, int | float) else detail["msg"]


def _build_response(status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)
