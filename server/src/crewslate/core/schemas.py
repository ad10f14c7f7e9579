"""Base classes of the request and response bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


class RequestSchema(BaseModel):
    """Rejects unknown fields, and with them every field that only the server sets."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, extra="forbid")


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    fields: dict[str, str] | None = None
