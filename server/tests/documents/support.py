from tests.support.records import get_json, patch_record


async def get_document(client, document):
    return await get_json(client, f"/documents/{document['id']}")


async def patch_document(client, document, **fields):
    return await patch_record(client, f"/documents/{document['id']}", **fields)
