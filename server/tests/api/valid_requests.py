"""The route table, and a valid request for each authenticated route in it."""

import re

from fastapi.routing import APIRoute, iter_route_contexts

from crewslate.app import build_api
from tests.support import work_records
from tests.support.accounts import PASSWORD
from tests.support.images import PNG_CONTENT
from tests.support.receipts import build_receipt
from tests.support.records import FUTURE_TIME, build_customer_payload, build_job_payload

PRIVATE_TEXT = "Confidential"
LOGO_FILES = {"file": ("logo.png", PNG_CONTENT)}

ROUTES = sorted(
    f"{method} {context.path}"
    for context in iter_route_contexts(build_api().routes)
    if isinstance(context.original_route, APIRoute)
    for method in context.methods - {"HEAD"}
)

_FILES_BY_ROUTE = {
    "PUT /businesses/me/logo": LOGO_FILES,
    "POST /customers/import/preview": {"file": ("customers.csv", b"Name,Email\nPetra,petra@example.com")},
}


def get_path_record_id(path, records):
    return records[path.split("/")[1]]["id"]


async def send_valid_request(client, route, records):
    method, path = route.split()
    url = re.sub(r"{\w+}", lambda _: get_path_record_id(path, records), path)
    body = {"updatedAt": FUTURE_TIME} if method == "PATCH" else _build_body_by_route(records).get(route)
    return await client.request(method, url, json=body, files=_FILES_BY_ROUTE.get(route))


def _build_body_by_route(records):
    customer, job = records["customers"], records["jobs"]
    return {
        "POST /appointments": work_records.build_appointment_payload(job),
        "POST /appointments/{appointment_id}/arrival": {"arrivedAt": FUTURE_TIME},
        "POST /appointments/{appointment_id}/read": {"start": records["appointments"]["start"]},
        "POST /auth/account-deletion": {"password": PASSWORD},
        "POST /auth/password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "POST /customer-notes": {"customerId": customer["id"], "text": "Called"},
        "POST /customers": build_customer_payload(),
        "POST /customers/import": {"customers": [build_customer_payload()]},
        "POST /customers/import/contacts/preview": {
            "contacts": [{"name": "Petra", "emails": [{"value": "petra@example.com"}]}]
        },
        "POST /customers/{customer_id}/merge": {"otherId": records["other-customer"]["id"]},
        "POST /customers/{customer_id}/merge/preview": {"otherId": records["other-customer"]["id"]},
        "POST /documents": work_records.build_document_payload(job),
        "POST /documents/{document_id}/pdf-generations": {"generatedAt": FUTURE_TIME},
        "POST /documents/{document_id}/status": {"status": "void"},
        "POST /jobs": build_job_payload(customer),
        "POST /staff": work_records.build_staff_payload(),
        "POST /subscription/receipts": {"receipt": build_receipt()},
        "POST /time-entries": work_records.build_time_entry_payload(job),
        "PUT /documents/numbering": {"kind": "invoice", "nextNumber": 100},
    }
