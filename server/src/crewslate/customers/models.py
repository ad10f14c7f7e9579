from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from crewslate.core.fields import AddressText, EmailText, LineText
from crewslate.core.models import TypedJson
from crewslate.core.schemas import RequestSchema
from crewslate.records.models import Record, build_table_args


class Contact(RequestSchema):
    """A further person or number of a customer."""

    label: LineText | None = None
    phone: LineText | None = None
    email: EmailText | None = None


class Site(RequestSchema):
    label: LineText | None = None
    address: AddressText
    access_note: AddressText | None = None


class Customer(Record):
    __tablename__ = "customers"
    __table_args__ = build_table_args(merged_into_id="customers")

    name: Mapped[str]
    company: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[str | None]
    notes: Mapped[str | None]
    vat_id: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(TypedJson(list[str]))
    contacts: Mapped[list[Contact]] = mapped_column(TypedJson(list[Contact]))
    sites: Mapped[list[Site]] = mapped_column(TypedJson(list[Site]))
    merged_into_id: Mapped[UUID | None]


class CustomerNote(Record):
    __tablename__ = "customer_notes"
    __table_args__ = build_table_args(customer_id="customers")

    customer_id: Mapped[UUID]
    text: Mapped[str]
