from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID, uuid4

from pydantic import Field

from crewslate.core.fields import Timestamp
from crewslate.core.schemas import RequestSchema, ResponseSchema

# The default of every field of a PATCH body. Its value is never read: only fields that the request set are applied.
UNCHANGED: Any = None

ItemT = TypeVar("ItemT")


class RecordCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    created_at: Timestamp | None = None


class RecordUpdate(RequestSchema):
    updated_at: Timestamp


class RecordResponse(ResponseSchema):
    id: UUID
    created_at: datetime
    updated_at: datetime


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_page_token: UUID | None
