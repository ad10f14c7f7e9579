"""The change feed."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Executable, and_, bindparam, func, or_, select, union_all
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
    if cursor is None or not is_cursor_valid:
        cursor = Cursor(business.sync_epoch, revision=0, initial_revision=business.revision)
    end_revision = business.revision
    readable_collections = [collection for collection in collections if caller.is_owner or collection.staff_access]

    if end_revision - cursor.revision > page_size:
        page_end = await _find_page_end(session, caller, readable_collections, cursor, page_size)
        end_revision = page_end or end_revision

    changes_by_collection = {}
    if end_revision > cursor.revision:
        for collection in await _list_changed_collections(session, caller, readable_collections, cursor):
            changes = await _read_collection_changes(session, caller, collection, cursor, end_revision)
            if changes.records or changes.removed_ids:
                changes_by_collection[to_camel(collection.name)] = changes

    return ChangesResponse(
        business=build_business_response(business, now)
        if caller.is_owner
        else BusinessStaffView.model_validate(business),
        collections=changes_by_collection,
        cursor=str(replace(cursor, revision=end_revision)),
        has_more=end_revision < business.revision,
        resync_required=not is_cursor_valid,
        server_time=now,
    )


async def _list_changed_collections(
    session: AsyncSession, caller: Caller, collections: Sequence[Collection[Record]], cursor: Cursor
) -> list[Collection[Record]]:
    """Most pulls follow a single write, so this one query saves the queries of all other collections."""
    query = _build_latest_revisions_query(tuple(collection.model for collection in collections))
    revisions = (await session.execute(query, {"business_id": caller.business_id})).one()
    return [
        collection for collection, revision in zip(collections, revisions, strict=True) if revision > cursor.revision
    ]


@cache
def _build_latest_revisions_query(models: tuple[type[Record], ...]) -> Executable:
    queries = [
        select(func.coalesce(func.max(model.revision), 0)).where(model.business_id == bindparam("business_id"))
        for model in models
    ]
    return select(*(query.scalar_subquery() for query in queries))


async def _find_page_end(
    session: AsyncSession,
    caller: Caller,
    collections: Sequence[Collection[Record]],
    cursor: Cursor,
    page_size: int,
) -> int | None:
    """Return the revision of the `page_size`-th record after `cursor`, or None if there are fewer."""
    revision_queries = [
        select(collection.model.revision)
        .where(_build_feed_filter(caller, collection, cursor))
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
    session: AsyncSession, caller: Caller, collection: Collection[Record], cursor: Cursor, end_revision: int
) -> CollectionChanges:
    model = collection.model
    response_schema = collection.get_response_schema(caller)
    # Plain columns: building ORM objects would dominate the time of a first sync.
    columns = [model.__table__.c[field_name] for field_name in response_schema.model_fields]
    field_aliases = [field.alias for field in response_schema.model_fields.values()]
    rows = await session.execute(
        select(_build_visibility_filter(caller, collection), model.id, *columns).where(
            _build_feed_filter(caller, collection, cursor), model.revision <= end_revision
        )
    )

    changes = CollectionChanges(records=[], removed_ids=[])
    for is_visible, record_id, *values in rows:
        if is_visible:
            changes.records.append(collection.build_response(caller, dict(zip(field_aliases, values, strict=True))))
        else:
            changes.removed_ids.append(record_id)
    return changes


def _build_feed_filter(caller: Caller, collection: Collection[Record], cursor: Cursor) -> ColumnElement[bool]:
    """Select the rows after `cursor` that the device receives, as a record or as a removed id."""
    model = collection.model
    return and_(
        model.business_id == caller.business_id,
        model.revision > cursor.revision,
        or_(model.revision > cursor.initial_revision, _build_visibility_filter(caller, collection)),
    )


def _build_visibility_filter(caller: Caller, collection: Collection[Record]) -> ColumnElement[bool]:
    return and_(collection.model.deleted_at.is_(None), collection.build_visibility_filter(caller))
