from datetime import datetime
from uuid import UUID

from pydantic import SerializeAsAny

from crewslate.businesses.schemas import BusinessResponse
from crewslate.core.schemas import RequestSchema, ResponseSchema
from crewslate.records.schemas import RecordResponse


class BusinessStaffView(ResponseSchema):
    id: UUID
    name: str
    time_zone: str
    country_code: str


class CollectionChanges(ResponseSchema):
    """`records` have the schema of the collection's GET route."""

    records: list[SerializeAsAny[RecordResponse]]
    removed_ids: list[UUID]


class ChangesResponse(ResponseSchema):
    """With `resyncRequired`, the cursor was invalid: this is the first page, and it replaces the cache."""

    business: BusinessResponse | BusinessStaffView
    collections: dict[str, CollectionChanges]
    cursor: str
    has_more: bool
    resync_required: bool
    server_time: datetime


class WebSocketCredentials(RequestSchema):
    access_token: str
