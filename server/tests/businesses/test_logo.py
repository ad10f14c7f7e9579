import asyncio
from uuid import UUID, uuid4

import pytest
from PIL import Image

from crewslate.businesses.logo import store_logo
from crewslate.businesses.logo_storage import delete_business_files
from crewslate.core.errors import NotFoundError
from tests.support.images import PNG_CONTENT, encode_image
from tests.support.records import get_cursor
from tests.support.responses import get_error

PATH = "/businesses/me/logo"
MEBIBYTE = 1024 * 1024


async def put_logo(client, content=PNG_CONTENT):
    return await client.put(PATH, files={"file": ("logo.png", content, "image/png")})


def read_stored_files(settings):
    return [path.read_bytes() for path in settings.upload_directory.glob("*/*")]


async def test_logo_url_serves_the_uploaded_file(owner_client):
    business = (await put_logo(owner_client)).json()

    assert (await owner_client.get(business["logoUrl"])).content == PNG_CONTENT


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (PNG_CONTENT, "image/png"),
        (encode_image("JPEG"), "image/jpeg"),
        (encode_image("MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]), "image/jpeg"),
        (encode_image("WEBP"), "image/webp"),
    ],
    ids=["PNG", "JPEG", "multi-picture JPEG", "WebP"],
)
async def test_media_type_follows_the_content(owner_client, content, expected):
    await put_logo(owner_client, content)

    assert (await owner_client.get(PATH)).headers["Content-Type"] == expected


async def test_each_upload_changes_the_logo_url(owner_client):
    logo_urls = {(await put_logo(owner_client)).json()["logoUrl"] for _ in range(2)}

    assert len(logo_urls) == 2


async def test_upload_advances_the_change_feed(owner_client):
    cursor = await get_cursor(owner_client)

    await put_logo(owner_client)

    assert await get_cursor(owner_client) != cursor


async def test_upload_removes_the_previous_file(owner_client, settings):
    await put_logo(owner_client, encode_image("JPEG"))

    await put_logo(owner_client)

    assert read_stored_files(settings) == [PNG_CONTENT]


async def test_simultaneous_uploads_leave_one_served_file(owner_client, settings):
    await asyncio.gather(*(put_logo(owner_client) for _ in range(4)))

    assert read_stored_files(settings) == [(await owner_client.get(PATH)).content]


async def test_failed_transaction_leaves_no_file(settings, adapters):
    with pytest.raises(NotFoundError):
        await store_logo(settings, adapters, uuid4(), PNG_CONTENT)

    assert read_stored_files(settings) == []


async def test_logo_at_both_limits_is_accepted(owner_client):
    content = encode_image(size=(5000, 5000), mode="1").ljust(5 * MEBIBYTE, b"\0")

    assert (await put_logo(owner_client, content)).status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(PNG_CONTENT.ljust(5 * MEBIBYTE + 1, b"\0"), "logo_too_large", id="over 5 MB"),
        pytest.param(encode_image(size=(5001, 5000), mode="1"), "logo_too_many_pixels", id="over 25 megapixels"),
        pytest.param(encode_image("WEBP", (3001, 2000), method=0), "logo_too_many_pixels", id="WebP over 6 megapixels"),
        pytest.param(encode_image("JPEG", (512, 512))[:-1000], "logo_not_an_image", id="truncated JPEG"),
        pytest.param(
            encode_image("JPEG", (3001, 2000), progressive=True),
            "logo_too_many_pixels",
            id="progressive JPEG over 6 megapixels",
        ),
        pytest.param(b"", "logo_not_an_image", id="empty"),
        pytest.param(b"<svg></svg>", "logo_not_an_image", id="SVG"),
        pytest.param(encode_image("TIFF"), "logo_not_an_image", id="TIFF"),
        pytest.param(PNG_CONTENT[:50], "logo_not_an_image", id="truncated"),
    ],
)
async def test_invalid_logo_gets_its_error_code(owner_client, content, expected_code):
    response = await put_logo(owner_client, content)

    assert get_error(response) == (422, expected_code)


async def test_rejected_upload_keeps_the_current_logo(owner_client):
    await put_logo(owner_client)

    await put_logo(owner_client, b"not an image")

    assert (await owner_client.get(PATH)).content == PNG_CONTENT


async def test_delete_clears_the_url_and_the_file(owner_client, settings):
    await put_logo(owner_client)

    response = await owner_client.delete(PATH)

    assert (response.json()["logoUrl"], read_stored_files(settings)) == (None, [])


async def test_delete_without_a_logo_succeeds(owner_client):
    assert (await owner_client.delete(PATH)).status_code == 200


async def test_another_tenants_logo_url_is_404(owner_client, other_tenant_client):
    business = (await put_logo(owner_client)).json()

    assert (await other_tenant_client.get(business["logoUrl"])).status_code == 404


async def test_logo_whose_file_is_missing_is_404(owner_client, settings):
    await delete_business_files(settings, UUID((await put_logo(owner_client)).json()["id"]))

    assert (await owner_client.get(PATH)).status_code == 404


async def test_delete_business_files_keeps_other_businesses(owner_client, other_tenant_client, settings):
    business = (await put_logo(owner_client, encode_image("JPEG"))).json()
    await put_logo(other_tenant_client)

    await delete_business_files(settings, UUID(business["id"]))

    assert read_stored_files(settings) == [PNG_CONTENT]
