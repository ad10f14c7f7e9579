from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewslate.core.fields import AddressText, EmailText, LineText, NoteText
from crewslate.core.schemas import RequestSchema, ResponseSchema
from crewslate.customers.models import Contact, Site
from crewslate.records.schemas import UNCHANGED, RecordCreate, RecordResponse, RecordUpdate

MAX_LIST_LENGTH = 200

Tags = Annotated[list[LineText], Field(max_length=MAX_LIST_LENGTH)]
Contacts = Annotated[list[Contact], Field(max_length=MAX_LIST_LENGTH)]
Sites = Annotated[list[Site], Field(max_length=MAX_LIST_LENGTH)]


class CustomerContent(RequestSchema):
    name: LineText
    company: LineText | None = None
    email: EmailText | None = None
    phone: LineText | None = None
    address: AddressText | None = None
    notes: NoteText | None = None
    vat_id: LineText | None = None
    tags: Tags = Field(default_factory=list)
    contacts: Contacts = Field(default_factory=list)
    sites: Sites = Field(default_factory=list)


class CustomerCreate(CustomerContent, RecordCreate):
    pass


class CustomerUpdate(RecordUpdate):
    name: LineText = UNCHANGED
    company: LineText | None = UNCHANGED
    email: EmailText | None = UNCHANGED
    phone: LineText | None = UNCHANGED
    address: AddressText | None = UNCHANGED
    notes: NoteText | None = UNCHANGED
    vat_id: LineText | None = UNCHANGED
    tags: Tags = UNCHANGED
    contacts: Contacts = UNCHANGED
    sites: Sites = UNCHANGED


class CustomerStaffView(RecordResponse):
    name: str
    company: str | None
    phone: str | None


class CustomerResponse(CustomerStaffView):
    email: str | None
    address: str | None
    notes: str | None
    vat_id: str | None
    tags: list[str]
    contacts: list[Contact]
    sites: list[Site]


class CustomerNoteCreate(RecordCreate):
    customer_id: UUID
    text: NoteText


class CustomerNoteUpdate(RecordUpdate):
    text: NoteText = UNCHANGED


class CustomerNoteResponse(RecordResponse):
    customer_id: UUID
    text: str


class MergeRequest(RequestSchema):
    other_id: UUID


class MergeCounts(ResponseSchema):
    """The records that move to the kept customer."""

    job_count: int
    quote_count: int
    invoice_count: int
    note_count: int


class MergePreview(ResponseSchema):
    customer: CustomerResponse
    counts: MergeCounts


class RestoreCounts(ResponseSchema):
    """The records that a restore brings back with the customer."""

    job_count: int
    appointment_count: int
    time_entry_count: int
    quote_count: int
    note_count: int


class DeletedCustomer(ResponseSchema):
    id: UUID
    name: str
    company: str | None
    deleted_at: datetime
    erases_at: datetime
    counts: RestoreCounts
