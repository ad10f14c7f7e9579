"""The change feed."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import and_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from crewslate.businesses.models import Business
from crewslate.businesses.responses import build_business_response
from crewslate.core.caller import Caller
from crewslate.records.collection import Collection
from crewslate.records.models import Record
from crewslate.sync.cursor import Cursor
from crewslate.sync.schemas import BusinessStaffView, ChangesResponse, CollectionChanges


async def read_changes(
    session: AsyncSession,
    caller: Caller,
    collections: Sequence[Collection[Any]],
    cursor: Cursor | None,
    page_size: int,
    now: datetime,
) -> ChangesResponse:
    business = await session.get_one(Business, caller.business_id)
    is_cursor_valid = cursor is None or (
        cursor.sync_epoch == business.sync_epoch and cursor.revision <= business.revision
    )
    start_revision = cursor.revision if cursor and is_cursor_valid else 0
    end_revision = business.revision
    readable_collections = [collection for collection in collections if caller.is_owner or collection.staff_access]

    if end_revision - start_revision > page_size:
        page_end = await _find_page_end(session, caller, readable_collections, start_revision, page_size)
        end_revision = page_end or end_revision

    changes_by_collection = {}
    if end_revision > start_revision:
        for collection in readable_collections:
            changes = await _read_collection_changes(session, caller, collection, start_revision, end_revision)
            if changes.records or changes.removed_ids:
                changes_by_collection[to_camel(collection.name)] = changes

    return ChangesResponse(
        business=build_business_response(business, now)
        if caller.is_owner
        else BusinessStaffView.model_validate(business),
        collections=changes_by_collection,
        cursor=str(Cursor(business.sync_epoch, end_revision)),
        has_more=end_revision < business.revision,
        resync_required=not is_cursor_valid,
        server_time=now,
    )


async def _find_page_end(
    session: AsyncSession,
    caller: Caller,
    collections: Sequence[Collection[Record]],
    start_revision: int,
    page_size: int,
) -> int | None:
    """Return the revision of the `page_size`-th record after `start_revision`, or None if there are fewer."""
    revision_queries = [
        select(collection.model.revision)
        .where(collection.model.business_id == caller.business_id, collection.model.revision > start_revision)
        .order_by(collection.model.revision)
        .limit(page_size)
        .subquery()
        .select()
        for collection in collections
    ]
    page_end: int | None = await session.scalar(
        union_all(*revision_queries).order_by("revision").offset(page_size - 1).limit(1)
    )
    return page_end


async def _read_collection_changes(
    session: AsyncSession, caller: Caller, collection: Collection[Record], start_revision: int, end_revision: int
) -> CollectionChanges:
    model = collection.model
    response_schema = collection.get_response_schema(caller)
    # Plain columns: building ORM objects would dominate the time of a first sync.
    columns = [model.__table__.c[field_name] for field_name in response_schema.model_fields]
    field_aliases = [field.alias for field in response_schema.model_fields.values()]
    visibility = and_(model.deleted_at.is_(None), collection.build_visibility_filter(caller))
    rows = await session.execute(
        select(visibility, model.id, *columns).where(
            model.business_id == caller.business_id, model.revision > start_revision, model.revision <= end_revision
        )
    )

    changes = CollectionChanges(records=[], removed_ids=[])
    for is_visible, record_id, *values in rows:
        if is_visible:
            changes.records.append(response_schema.model_validate(dict(zip(field_aliases, values, strict=True))))
        else:
            changes.removed_ids.append(record_id)
    return changes
