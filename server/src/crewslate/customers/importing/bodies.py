"""Validates and serialises large bodies item by item: one pydantic call holds the GIL, and stalls the event loop."""

from io import BytesIO
from typing import TypeVar

from fastapi import Response
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, TypeAdapter, ValidationError

from crewslate.core.errors import InvalidInputError
from crewslate.customers.importing.limits import MAX_JSON_BYTES, check_limit
from crewslate.customers.importing.pickled_list import PickledList
from crewslate.customers.importing.schemas import ColumnField, ImportCustomer, ImportPreview

SchemaT = TypeVar("SchemaT", bound=BaseModel)

_MAPPING_ADAPTER = TypeAdapter(list[ColumnField])


def validate_items(schema: type[SchemaT], items: list[SchemaT], field_name: str) -> PickledList[SchemaT]:
    """Removes each item from `items`, which the request would otherwise hold until its response."""
    validated_items: PickledList[SchemaT] = PickledList()
    items.reverse()
    for index in range(len(items)):
        try:
            validated_items.append(schema.model_validate(items.pop()))
        except ValidationError as error:
            details = [{**detail, "loc": ("body", field_name, index, *detail["loc"])} for detail in error.errors()]
            raise RequestValidationError(details) from error
    return validated_items


def validate_customers(items: list[ImportCustomer]) -> PickledList[ImportCustomer]:
    customers = validate_items(ImportCustomer, items, "customers")
    if repeated_count := len(customers) - len({customer.id for customer in customers}):
        raise InvalidInputError(f"customers must have distinct ids, got {repeated_count} repeated")
    return customers


def parse_mapping(mapping_json: str) -> list[ColumnField]:
    try:
        return _MAPPING_ADAPTER.validate_json(mapping_json)
    except ValidationError as error:
        message = f"mapping must be a JSON array of column fields: {error.errors()[0]['msg']}"
        raise InvalidInputError(message, code="invalid_mapping") from error


def build_preview_response(preview: ImportPreview) -> Response:
    body = BytesIO()
    body.write(preview.model_dump_json(exclude={"rows"}).encode().removesuffix(b"}") + b',"rows":[')
    for index, row in enumerate(preview.rows):
        body.write((b"," if index else b"") + row.model_dump_json().encode())
        # The app sends these customers back, so a file that is too large for that is rejected here already.
        check_limit("file_too_large", "preview_bytes", body.tell(), MAX_JSON_BYTES)
    body.write(b"]}")
    return Response(body.getvalue(), media_type="application/json")
