from tests.documents.support import get_document
from tests.support.records import create_customer, patch_record


async def change_sources(client, document):
    await patch_record(client, f"/jobs/{document['jobId']}", title="Wallbox")
    await patch_record(client, "/businesses/me", name="Lindner & Sohn")
    await patch_record(client, f"/customers/{document['customerId']}", address="Ulmenweg 14")


async def get_copies(client, document):
    document = await get_document(client, document)
    return document["jobTitle"], document["issuer"]["name"], document["recipient"]["address"]


async def move_job_to_new_customer(client, job):
    customer = await create_customer(client, name="Ben Okafor")
    await patch_record(client, f"/jobs/{job['id']}", customerId=customer["id"])


async def test_draft_follows_its_sources(owner_client, draft_invoice):
    await change_sources(owner_client, draft_invoice)

    assert await get_copies(owner_client, draft_invoice) == ("Wallbox", "Lindner & Sohn", "Ulmenweg 14")


async def test_sent_invoice_keeps_its_copies(owner_client, sent_invoice):
    await change_sources(owner_client, sent_invoice)

    assert await get_copies(owner_client, sent_invoice) == ("Stairwell lighting", "Lindner Elektro", None)


async def test_draft_moves_with_its_job(owner_client, job, draft_invoice):
    await move_job_to_new_customer(owner_client, job)

    assert (await get_document(owner_client, draft_invoice))["recipient"]["name"] == "Ben Okafor"


async def test_sent_invoice_stays_with_the_billed_customer(owner_client, job, sent_invoice):
    await move_job_to_new_customer(owner_client, job)

    assert (await get_document(owner_client, sent_invoice))["customerId"] == job["customerId"]


async def test_draft_invoice_of_a_deleted_job_follows_its_remaining_sources(owner_client, job, draft_invoice):
    await owner_client.delete(f"/jobs/{job['id']}")

    await change_sources(owner_client, draft_invoice)

    assert await get_copies(owner_client, draft_invoice) == ("Stairwell lighting", "Lindner & Sohn", "Ulmenweg 14")


async def test_draft_invoice_of_a_deleted_customer_keeps_its_recipient(owner_client, job, draft_invoice):
    await owner_client.delete(f"/customers/{job['customerId']}")

    await change_sources(owner_client, draft_invoice)

    assert (await get_document(owner_client, draft_invoice))["recipient"]["name"] == "Birgit Müller"
