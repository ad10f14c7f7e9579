"""Logo files, under `UPLOAD_DIRECTORY/<business id>/`."""

import asyncio
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from crewslate.core.errors import NotFoundError
from crewslate.core.settings import Settings


async def write_logo_file(settings: Settings, business_id: UUID, file_name: str, content: bytes) -> None:
    directory = _get_business_directory(settings, business_id)
    await aiofiles.os.makedirs(directory, exist_ok=True)
    async with aiofiles.open(directory / file_name, "wb") as file:
        await file.write(content)


async def read_logo_file(settings: Settings, business_id: UUID, file_name: str) -> bytes:
    try:
        async with aiofiles.open(_get_business_directory(settings, business_id) / file_name, "rb") as file:
            return await file.read()
    except FileNotFoundError as error:
        raise NotFoundError(f"logo file {file_name} is not in UPLOAD_DIRECTORY") from error


async def delete_logo_file(settings: Settings, business_id: UUID, file_name: str) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(_get_business_directory(settings, business_id) / file_name)


async def delete_business_files(settings: Settings, business_id: UUID) -> None:
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, _get_business_directory(settings, business_id))


def _get_business_directory(settings: Settings, business_id: UUID) -> Path:
    return settings.upload_directory / str(business_id)
