from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from crewslate.accounts.dependencies import Member, require_owner
from crewslate.records import operations
from crewslate.records.collection import Collection
from crewslate.records.dependencies import MemberTransaction, Snapshot
from crewslate.records.schemas import Page

PageToken = Annotated[UUID | None, Query(alias="pageToken")]
PageSize = Annotated[int, Query(alias="pageSize", ge=1, le=500)]


def build_collection_router(collection: Collection[Any]) -> APIRouter:
    """Return the list, read, create, update and delete routes of `collection`."""
    path = collection.name.replace("_", "-")
    router = APIRouter(prefix=f"/{path}", tags=[path])
    _add_read_routes(router, collection)
    _add_write_routes(router, collection)
    return router


def _get_response_model(collection: Collection[Any]) -> object:
    if collection.staff_access:
        return collection.response_schema | collection.staff_access.response_schema
    return collection.response_schema


# FastAPI reads schemas from annotations at run time. mypy accepts no variable as a type, hence the ignores below.
def _add_read_routes(router: APIRouter, collection: Collection[Any]) -> None:
    response_model = _get_response_model(collection)
    page_model = Page[response_model]  # type: ignore[valid-type]
    guards = [] if collection.staff_access else [Depends(require_owner)]

    @router.get("", response_model=page_model, dependencies=guards)
    async def list_records(
        caller: Member, session: Snapshot, page_token: PageToken = None, page_size: PageSize = 100
    ) -> object:
        return await operations.list_page(collection, session, caller, page_token, page_size)

    @router.get("/{record_id}", response_model=response_model, dependencies=guards)
    async def get_record(record_id: UUID, caller: Member, session: Snapshot) -> object:
        record = await operations.get_visible_record(collection, session, caller, record_id)
        return collection.build_response(caller, record)


def _add_write_routes(router: APIRouter, collection: Collection[Any]) -> None:
    response_model = _get_response_model(collection)
    create_schema, update_schema = collection.create_schema, collection.update_schema
    guards = [] if collection.staff_access and collection.staff_access.is_writable else [Depends(require_owner)]

    if create_schema:

        @router.post("", response_model=response_model, dependencies=guards, status_code=201)
        async def create_record(
            payload: create_schema,  # type: ignore[valid-type]
            transaction: MemberTransaction,
        ) -> object:
            return await operations.create_record(collection, transaction, payload)

    @router.patch("/{record_id}", response_model=response_model, dependencies=guards)
    async def update_record(
        record_id: UUID,
        payload: update_schema,  # type: ignore[valid-type]
        transaction: MemberTransaction,
    ) -> object:
        return await operations.update_record(collection, transaction, record_id, payload)

    @router.delete(
        "/{record_id}", response_model=response_model, dependencies=guards, responses={204: {"description": "Deleted"}}
    )
    async def delete_record(record_id: UUID, transaction: MemberTransaction) -> object:
        return await operations.delete_record(collection, transaction, record_id) or Response(status_code=204)
