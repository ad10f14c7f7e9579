"""Validates and serialises large bodies item by item: one pydantic call holds the GIL, and stalls the event loop."""

from collections.abc import Iterable
from typing import TypeVar

from fastapi import Response
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, TypeAdapter, ValidationError

from crewslate.core.errors import InvalidInputError
from crewslate.customers.importing.schemas import ColumnField, ImportPreview

SchemaT = TypeVar("SchemaT", bound=BaseModel)

_MAPPING_ADAPTER = TypeAdapter(list[ColumnField])


def validate_items(schema: type[SchemaT], items: Iterable[object], field_name: str) -> list[SchemaT]:
    validated_items = []
    for index, item in enumerate(items):
        try:
            validated_items.append(schema.model_validate(item))
        except ValidationError as error:
            details = [{**detail, "loc": ("body", field_name, index, *detail["loc"])} for detail in error.errors()]
            raise RequestValidationError(details) from error
    return validated_items


def parse_mapping(mapping_json: str) -> list[ColumnField]:
    try:
        return _MAPPING_ADAPTER.validate_json(mapping_json)
    except ValidationError as error:
        message = f"mapping must be a JSON array of column fields: {error.errors()[0]['msg']}"
        raise InvalidInputError(message, code="invalid_mapping") from error


def build_preview_response(preview: ImportPreview) -> Response:
    return Response(preview.model_dump_json(), media_type="application/json")
