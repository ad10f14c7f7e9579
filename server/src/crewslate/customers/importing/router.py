from collections.abc import Iterable
from typing import Annotated, get_args

from fastapi import APIRouter, Depends, Form, Response, UploadFile

from crewslate.accounts.dependencies import Owner
from crewslate.accounts.upload_route import OwnerUploadRoute
from crewslate.core.context import AppAdapters
from crewslate.core.schemas import ErrorResponse
from crewslate.customers.importing import preview, service
from crewslate.customers.importing.bodies import (
    build_preview_response,
    parse_mapping,
    validate_customers,
    validate_items,
)
from crewslate.customers.importing.duplicates import ImportTarget
from crewslate.customers.importing.limits import MAX_FILE_BYTES, MAX_FORM_BYTES, MAX_JSON_BYTES, FileErrorCode
from crewslate.customers.importing.schemas import (
    ContactsPreviewRequest,
    ImportCustomer,
    ImportPreview,
    ImportRequest,
    ImportResult,
    PhoneContact,
)
from crewslate.records.dependencies import OwnerTransaction

router = APIRouter(prefix="/import", route_class=OwnerUploadRoute)

_FILE_ERROR_DESCRIPTION = f"`code` is one of: {', '.join(get_args(FileErrorCode))}, invalid_mapping, invalid_input"


async def _load_target(owner: Owner, adapters: AppAdapters) -> ImportTarget:
    async with adapters.database.open_snapshot() as session:
        return await service.load_import_target(session, owner.business_id)


# FastAPI runs each function below that is not `async` in a thread.
def _validate_customers(owner: Owner, payload: ImportRequest) -> Iterable[ImportCustomer]:
    return validate_customers(payload.customers)


Target = Annotated[ImportTarget, Depends(_load_target)]
ValidatedCustomers = Annotated[Iterable[ImportCustomer], Depends(_validate_customers)]
MappingJson = Annotated[str | None, Form(description="A JSON array with the `field` of each column, by index")]


@router.post(
    "/preview",
    response_model=ImportPreview,
    max_body_size=MAX_FORM_BYTES,
    responses={422: {"model": ErrorResponse, "description": _FILE_ERROR_DESCRIPTION}},
)
def preview_file(target: Target, file: UploadFile, mapping: MappingJson = None) -> Response:
    """Read a CSV, XLSX or vCard file. Nothing is written."""
    fields = parse_mapping(mapping) if mapping else None
    return build_preview_response(preview.preview_file(file.file.read(MAX_FILE_BYTES + 1), fields, target))


@router.post("/contacts/preview", response_model=ImportPreview, max_body_size=MAX_JSON_BYTES)
def preview_contacts(target: Target, payload: ContactsPreviewRequest) -> Response:
    """Read contacts from the phone's address book. Nothing is written."""
    contacts = validate_items(PhoneContact, payload.contacts, "contacts")
    return build_preview_response(preview.preview_contacts(contacts, target))


# `customers` precedes `transaction`, so that validation ends before the tenant lock is taken.
@router.post("", max_body_size=MAX_JSON_BYTES)
async def import_customers(customers: ValidatedCustomers, transaction: OwnerTransaction) -> ImportResult:
    """Create all customers or none. An id that is already stored is skipped, so a retry adds nothing."""
    return await service.import_customers(transaction, customers)
