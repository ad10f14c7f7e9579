from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewslate.core.fields import AddressText, EmailText, LineText, NoteText
from crewslate.customers.models import Contact, Site
from crewslate.records.schemas import UNCHANGED, RecordCreate, RecordResponse, RecordUpdate

MAX_LIST_LENGTH = 200

Tags = Annotated[list[LineText], Field(max_length=MAX_LIST_LENGTH)]
Contacts = Annotated[list[Contact], Field(max_length=MAX_LIST_LENGTH)]
Sites = Annotated[list[Site], Field(max_length=MAX_LIST_LENGTH)]


class CustomerCreate(RecordCreate):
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
