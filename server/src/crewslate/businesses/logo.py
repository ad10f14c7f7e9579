"""The business logo. Each upload gets a new file name, which is the version in `logo_url`, so devices refetch it."""

import asyncio
from pathlib import PurePath
from uuid import UUID, uuid4

from crewslate.businesses.logo_storage import delete_logo_file, read_logo_file, write_logo_file
from crewslate.businesses.logo_validation import validate_logo
from crewslate.businesses.models import Business
from crewslate.core.context import StorageAdapters
from crewslate.core.errors import NotFoundError
from crewslate.core.settings import Settings
from crewslate.records.transaction import open_tenant_transaction

LOGO_URL_PREFIX = "/businesses/me/logo?version="


async def store_logo(settings: Settings, adapters: StorageAdapters, business_id: UUID, content: bytes) -> Business:
    image_format = await asyncio.to_thread(validate_logo, content)
    file_name = f"{uuid4().hex}.{image_format}"
    await write_logo_file(settings, business_id, file_name, content)
    try:
        return await replace_logo(settings, adapters, business_id, file_name)
    except NotFoundError:
        # Only this error proves a rollback. After a lost connection, `logo_url` may name the file.
        await delete_logo_file(settings, business_id, file_name)
        raise


async def replace_logo(
    settings: Settings, adapters: StorageAdapters, business_id: UUID, file_name: str | None
) -> Business:
    """Point `logo_url` at `file_name`, or clear it for None. The previous file is deleted after the commit."""
    async with open_tenant_transaction(adapters, business_id) as transaction:
        business = transaction.business
        previous_file_name = _get_file_name(business)
        business.logo_url = f"{LOGO_URL_PREFIX}{file_name}" if file_name else None
        business.updated_at = max(business.updated_at, transaction.now)
    if previous_file_name:
        await delete_logo_file(settings, business_id, previous_file_name)
    return business


async def read_logo(settings: Settings, business: Business) -> tuple[bytes, str]:
    """Return the content and the media type."""
    file_name = _get_file_name(business)
    if file_name is None:
        raise NotFoundError(f"business {business.id} has no logo")
    image_format = PurePath(file_name).suffix.removeprefix(".")
    return await read_logo_file(settings, business.id, file_name), f"image/{image_format}"


def _get_file_name(business: Business) -> str | None:
    return business.logo_url.removeprefix(LOGO_URL_PREFIX) if business.logo_url else None
