"""Converts exceptions to the API's one error format."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from crewslate.core.errors import ApiError, InvalidInputError
from crewslate.core.schemas import ErrorResponse


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return _build_response(error.status_code, ErrorResponse(code=error.code, message=str(error), fields=error.fields))


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    fields = {_get_field_path(detail): _describe_violation(detail) for detail in error.errors()}
    message = "; ".join(f"{field_path}: {violation}" for field_path, violation in fields.items())
    return await _handle_api_error(request, InvalidInputError(message, fields=fields))


async def _handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    return _build_response(error.status_code, body, error.headers)


async def _handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return _build_response(500, ErrorResponse(code="internal_error", message="unexpected server error"))


def _get_field_path(detail: ErrorDetails) -> str:
    source, *path = detail["loc"]
    return ".".join(str(segment) for segment in path or [source])


def _describe_violation(detail: ErrorDetails) -> str:
    # Only numbers are repeated: a text value may be a password.
    value = detail.get("input")
    return f"{detail['msg']}, got {value}" if isinstance(value, int | float) else detail["msg"]


def _build_response(status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)
