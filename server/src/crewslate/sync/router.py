from collections.abc import Sequence
from typing import Annotated, Any

from fastapi import APIRouter, Query

from crewslate.accounts.dependencies import Member
from crewslate.core.context import AppAdapters
from crewslate.records.collection import Collection
from crewslate.records.dependencies import Snapshot
from crewslate.sync import service
from crewslate.sync.cursor import CURSOR_PATTERN, Cursor
from crewslate.sync.schemas import ChangesResponse
from crewslate.sync.websocket import serve_change_socket

MAX_PAGE_SIZE = 2000

CursorText = Annotated[str | None, Query(pattern=CURSOR_PATTERN)]
PageSize = Annotated[int, Query(alias="pageSize", ge=1, le=MAX_PAGE_SIZE)]


def build_sync_router(collections: Sequence[Collection[Any]]) -> APIRouter:
    router = APIRouter(prefix="/changes", tags=["sync"])
    router.add_api_websocket_route("/websocket", serve_change_socket)

    @router.get("")
    async def read_changes(
        caller: Member,
        session: Snapshot,
        adapters: AppAdapters,
        cursor: CursorText = None,
        page_size: PageSize = MAX_PAGE_SIZE,
    ) -> ChangesResponse:
        parsed_cursor = Cursor.from_text(cursor) if cursor else None
        now = adapters.clock.get_time()
        return await service.read_changes(session, caller, collections, parsed_cursor, page_size, now)

    return router
