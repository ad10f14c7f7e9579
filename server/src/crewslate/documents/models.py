from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewslate.core.fields import AddressText, Cents, EmailText, Hours, LineText
from crewslate.core.models import Base, TypedJson
from crewslate.core.schemas import RequestSchema
from crewslate.jobs.models import MaterialLine
from crewslate.records.models import Record, build_table_args

DocumentKind = Literal["quote", "invoice"]
DocumentStatus = Literal["draft", "sent", "accepted", "paid", "void"]


class LabourLine(RequestSchema):
    """A line without `staffId` is the owner's. `description` is the text that the PDF prints."""

    staff_id: UUID | None = None
    description: LineText
    hours: Hours
    rate: Cents


class Issuer(RequestSchema):
    name: LineText
    address: AddressText | None
    email: EmailText | None
    phone: LineText | None
    tax_id: LineText | None
    payment_details: AddressText | None


class Recipient(RequestSchema):
    name: LineText
    company: LineText | None
    address: AddressText | None
    vat_id: LineText | None


class Document(Record):
    __tablename__ = "documents"
    __table_args__ = (
        *build_table_args(job_id="jobs", customer_id="customers"),
        UniqueConstraint("business_id", "number"),
    )

    job_id: Mapped[UUID]
    customer_id: Mapped[UUID]
    kind: Mapped[DocumentKind] = mapped_column(Text)
    number: Mapped[str]
    status: Mapped[DocumentStatus] = mapped_column(Text, default="draft")
    watermarked: Mapped[bool] = mapped_column(default=False)
    paid_at: Mapped[date | None]

    labour_lines: Mapped[list[LabourLine]] = mapped_column(TypedJson(list[LabourLine]))
    material_lines: Mapped[list[MaterialLine]] = mapped_column(TypedJson(list[MaterialLine]))
    margin_pct: Mapped[Decimal]
    show_margin: Mapped[bool]
    vat_pct: Mapped[Decimal]
    currency: Mapped[str]
    issued_at: Mapped[date]
    due_at: Mapped[date | None]
    service_date: Mapped[date | None]
    note: Mapped[str | None]

    subtotal: Mapped[int] = mapped_column(BigInteger)
    total: Mapped[int] = mapped_column(BigInteger)
    vat_amount: Mapped[int] = mapped_column(BigInteger)
    gross_total: Mapped[int] = mapped_column(BigInteger)

    # Copies that follow their sources while the document is a draft.
    job_title: Mapped[str]
    issuer: Mapped[Issuer] = mapped_column(TypedJson(Issuer))
    recipient: Mapped[Recipient] = mapped_column(TypedJson(Recipient))


class DocumentCounter(Base):
    __tablename__ = "document_counters"

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), primary_key=True)
    kind: Mapped[DocumentKind] = mapped_column(Text, primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    next_number: Mapped[int]
