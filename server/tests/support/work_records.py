"""Factories for staff and for the records that belong to a job."""

from uuid import uuid4

from crewslate.documents.schemas import DocumentContent
from tests.support.accounts import log_in_client
from tests.support.records import create_record


def build_staff_payload(**overrides):
    return {
        "id": str(uuid4()),
        "name": "Anna Becker",
        "loginName": f"staff.{uuid4().hex[:12]}",
        "hourlyCost": 2500,
        "hourlyRate": 4000,
    } | overrides


async def create_staff_member(client, **overrides):
    return await create_record(client, "/staff", build_staff_payload(**overrides))


async def log_in_staff_member(client, member):
    return await log_in_client(client, member["loginEmail"], member["password"])


def build_appointment_payload(job, **overrides):
    return {"id": str(uuid4()), "jobId": job["id"], "start": "2027-03-16T07:30:00Z", "durationMin": 240} | overrides


async def create_appointment(client, job, **overrides):
    return await create_record(client, "/appointments", build_appointment_payload(job, **overrides))


def build_time_entry_payload(job, **overrides):
    return {"id": str(uuid4()), "jobId": job["id"], "date": "2027-03-15", "hours": 2.5} | overrides


async def create_time_entry(client, job, **overrides):
    return await create_record(client, "/time-entries", build_time_entry_payload(job, **overrides))


def build_document_payload(job, **overrides):
    return {
        "id": str(uuid4()),
        "jobId": job["id"],
        "kind": "invoice",
        "currency": "EUR",
        "labourLines": [{"description": "Labour", "hours": 10, "rate": 4000}],
        "materialLines": [{"name": "Door buzzer", "qty": 1, "unitPrice": 10000}],
        "marginPct": 20,
        "issuedAt": "2027-03-15",
    } | overrides


async def create_document(client, job, **overrides):
    return await create_record(client, "/documents", build_document_payload(job, **overrides))


async def post_status(client, document, status, **fields):
    return await client.post(f"/documents/{document['id']}/status", json={"status": status} | fields)


def get_document_content(document):
    return {field.alias: document[field.alias] for field in DocumentContent.model_fields.values()}


async def send_document(client, document):
    response = await post_status(client, document, "sent", shownContent=get_document_content(document))
    assert response.status_code == 200, response.text
    return response.json()
