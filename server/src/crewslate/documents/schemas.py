from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewslate.businesses.schemas import Currency
from crewslate.core.fields import (
    MAX_LINE_COUNT,
    CalendarDate,
    DecimalNumber,
    LineText,
    MarginPercent,
    NoteText,
    Timestamp,
    VatPercent,
)
from crewslate.core.schemas import RequestSchema, ResponseSchema
from crewslate.documents.models import DocumentKind, DocumentStatus, Issuer, LabourLine, Recipient
from crewslate.jobs.models import MaterialLine
from crewslate.jobs.schemas import MaterialLines
from crewslate.records.schemas import UNCHANGED, RecordCreate, RecordResponse, RecordUpdate

MAX_NEXT_NUMBER = 999_999_999

LabourLines = Annotated[list[LabourLine], Field(max_length=MAX_LINE_COUNT)]


class DocumentCreate(RecordCreate):
    job_id: UUID
    kind: DocumentKind
    currency: Currency
    labour_lines: LabourLines = Field(default_factory=list)
    material_lines: MaterialLines = Field(default_factory=list)
    margin_pct: MarginPercent = Decimal(0)
    show_margin: bool = False
    vat_pct: VatPercent = Decimal(0)
    issued_at: CalendarDate
    due_at: CalendarDate | None = None
    service_date: CalendarDate | None = None
    note: NoteText | None = None


class DocumentUpdate(RecordUpdate):
    labour_lines: LabourLines = UNCHANGED
    material_lines: MaterialLines = UNCHANGED
    margin_pct: MarginPercent = UNCHANGED
    show_margin: bool = UNCHANGED
    vat_pct: VatPercent = UNCHANGED
    issued_at: CalendarDate = UNCHANGED
    due_at: CalendarDate | None = UNCHANGED
    service_date: CalendarDate | None = UNCHANGED
    note: NoteText | None = UNCHANGED


class DocumentContent(RequestSchema):
    """Everything on the PDF that can change while the document is a draft."""

    labour_lines: LabourLines
    material_lines: MaterialLines
    margin_pct: MarginPercent
    show_margin: bool
    vat_pct: VatPercent
    issued_at: CalendarDate
    due_at: CalendarDate | None
    service_date: CalendarDate | None
    note: NoteText | None
    job_title: LineText
    issuer: Issuer
    recipient: Recipient


class StatusChange(RequestSchema):
    """A draft becomes sent only with `shownContent`, and a paid invoice only without it.

    `paidAt` defaults to today in the business's time zone.
    """

    status: DocumentStatus
    shown_content: DocumentContent | None = None
    paid_at: CalendarDate | None = None


class PdfGeneration(RequestSchema):
    generated_at: Timestamp


class DocumentNumbering(ResponseSchema):
    """The next numbers in the current year of the business's time zone."""

    year: int
    next_quote_number: int
    next_invoice_number: int


class DocumentNumberingUpdate(RequestSchema):
    kind: DocumentKind
    next_number: int = Field(ge=1, le=MAX_NEXT_NUMBER)


class DocumentResponse(RecordResponse):
    job_id: UUID
    customer_id: UUID
    kind: DocumentKind
    number: str
    status: DocumentStatus
    watermarked: bool
    paid_at: date | None
    currency: Currency
    labour_lines: list[LabourLine]
    material_lines: list[MaterialLine]
    margin_pct: DecimalNumber
    show_margin: bool
    vat_pct: DecimalNumber
    issued_at: date
    due_at: date | None
    service_date: date | None
    note: str | None
    subtotal: int
    total: int
    vat_amount: int
    gross_total: int
    job_title: str
    issuer: Issuer
    recipient: Recipient
