"""A request whose large body is held in a temporary file until it is parsed."""

import asyncio
import json
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager

from aiofiles.tempfile import TemporaryFile
from aiofiles.threadpool.binary import AsyncBufferedReader
from fastapi import HTTPException, Request, status
from starlette.requests import ClientDisconnect

# A parsed value takes up to 30 times the memory of its text, and each unknown key becomes a validation error.
MAX_JSON_VALUE_COUNT = 1_500_000
MAX_JSON_KEY_COUNT = 100

_CHUNK_BYTES = 256 * 1024


@asynccontextmanager
async def spool_request(request: Request) -> AsyncIterator[Request]:
    async with TemporaryFile("w+b") as file:
        try:
            async for chunk in request.stream():
                await file.write(chunk)
        except ClientDisconnect as error:
            raise HTTPException(status.HTTP_400_BAD_REQUEST, "body is incomplete") from error
        yield _SpooledRequest(request, file)


class _SpooledRequest(Request):
    def __init__(self, request: Request, file: AsyncBufferedReader) -> None:
        super().__init__(request.scope, request.receive)
        self._file = file

    async def stream(self) -> AsyncGenerator[bytes, None]:
        await self._file.seek(0)
        while chunk := await self._file.read(_CHUNK_BYTES):
            yield chunk

    async def json(self) -> object:
        return await asyncio.to_thread(_parse_json, await self.body())


def _parse_json(body: bytes) -> object:
    # An upper bound, because one of these characters precedes each array item and each object member.
    if sum(map(body.count, (b",", b"[", b"{"))) > MAX_JSON_VALUE_COUNT:
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE)
    # Calling a Python hook also lets the parser release the GIL, so the event loop keeps running.
    return json.loads(body, object_hook=_check_key_count)


def _check_key_count(json_object: dict[str, object]) -> dict[str, object]:
    if len(json_object) > MAX_JSON_KEY_COUNT:
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE)
    return json_object
