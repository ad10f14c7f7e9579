from datetime import timedelta

from tests.documents.support import get_document


async def record_pdf_generation(client, document, generated_at="2027-03-15T09:00:00Z"):
    response = await client.post(f"/documents/{document['id']}/pdf-generations", json={"generatedAt": generated_at})
    response.raise_for_status()


async def test_pdf_on_the_free_plan_is_watermarked_after_draft_too(owner_client, sent_invoice):
    await record_pdf_generation(owner_client, sent_invoice)

    assert (await get_document(owner_client, sent_invoice))["watermarked"] is True


async def test_pdf_on_the_pro_plan_is_not_watermarked(pro_client, draft_invoice):
    await record_pdf_generation(pro_client, draft_invoice)

    assert (await get_document(pro_client, draft_invoice))["watermarked"] is False


async def test_pdf_generated_offline_follows_the_plan_at_generation_time(owner_client, draft_invoice, clock):
    await record_pdf_generation(owner_client, draft_invoice)
    await owner_client.post("/subscription/trial")
    clock.advance_time(timedelta(days=8))

    await record_pdf_generation(owner_client, draft_invoice, generated_at="2027-03-16T09:00:00Z")

    assert (await get_document(owner_client, draft_invoice))["watermarked"] is False
