import asyncio
from unittest.mock import patch

from crewslate.customers.importing.service import load_import_target
from tests.customers.import_support import get_preview, post_preview

CONTENT = "Name\nPetra"


async def test_simultaneous_uploads_are_handled_one_at_a_time(owner_client):
    events = []

    async def record_load(session, business_id):
        events.append("start")
        target = await load_import_target(session, business_id)
        events.append("end")
        return target

    with patch("crewslate.customers.importing.service.load_import_target", record_load):
        await asyncio.gather(*(get_preview(owner_client, CONTENT) for _ in range(5)))

    assert events == ["start", "end"] * 5


async def test_incomplete_upload_does_not_delay_another(owner_client, other_tenant_client):
    status_codes = []

    async def generate_chunks():
        yield b'{"customers":'
        status_codes.append((await post_preview(other_tenant_client, CONTENT)).status_code)
        yield b"[]}"

    await owner_client.post("/customers/import", content=generate_chunks())

    assert status_codes == [200]
