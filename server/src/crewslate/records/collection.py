"""The declaration from which a collection gets its REST routes and its part of the change feed."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, Generic
from uuid import UUID

from sqlalchemy import ColumnElement, false, true

from crewslate.core.caller import Caller
from crewslate.records import service
from crewslate.records.models import RecordT
from crewslate.records.schemas import RecordCreate, RecordResponse, RecordUpdate
from crewslate.records.transaction import RequestTransaction


@dataclass(frozen=True, kw_only=True)
class StaffAccess:
    """`build_filter` takes a staff id and selects the records which that member may see.

    `redact_response` takes a response and a staff id, and removes in place the values which that member may not see.
    """

    response_schema: type[RecordResponse]
    build_filter: Callable[[UUID], ColumnElement[bool]]
    redact_response: Callable[[Any, UUID], None] | None = None
    is_writable: bool = False


@dataclass(frozen=True, kw_only=True)
class Collection(Generic[RecordT]):
    """A collection without `staff_access` is owner-only. One without `create_schema` declares its own POST route."""

    model: type[RecordT]
    response_schema: type[RecordResponse]
    update_schema: type[RecordUpdate]
    create_schema: type[RecordCreate] | None = None
    create_record: Callable[[RequestTransaction, Any], Awaitable[RecordT]] | None = None
    update_record: Callable[[RequestTransaction, RecordT, Any], Awaitable[None]] = service.update_record
    delete_record: Callable[[RequestTransaction, RecordT], Awaitable[None]] = service.delete_record
    staff_access: StaffAccess | None = None

    @property
    def name(self) -> str:
        return str(self.model.__tablename__)

    def get_response_schema(self, caller: Caller) -> type[RecordResponse]:
        if caller.is_owner:
            return self.response_schema
        return self.staff_access.response_schema if self.staff_access else RecordResponse

    def build_response(self, caller: Caller, record: RecordT | dict[Any, object]) -> RecordResponse:
        response = self.get_response_schema(caller).model_validate(record)
        if caller.staff_id and self.staff_access and self.staff_access.redact_response:
            self.staff_access.redact_response(response, caller.staff_id)
        return response

    def build_visibility_filter(self, caller: Caller) -> ColumnElement[bool]:
        if caller.staff_id is None:
            return true()
        return self.staff_access.build_filter(caller.staff_id) if self.staff_access else false()
