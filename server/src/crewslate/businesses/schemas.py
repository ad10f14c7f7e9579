from datetime import date, datetime
from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from crewslate.core.fields import AddressText, Cents, DecimalNumber, EmailText, LineText, MarginPercent, VatPercent
from crewslate.core.schemas import ResponseSchema
from crewslate.records.schemas import UNCHANGED, RecordUpdate
from crewslate.subscriptions.limits import Plan

# Every amount is integer cents, so only currencies with two decimals are offered.
Currency = Literal["EUR", "GBP", "CHF", "USD", "CAD", "AUD", "NZD", "SEK", "NOK", "DKK", "PLN", "CZK", "RON", "ZAR"]

_get_time_zone_names = cache(available_timezones)


def _check_time_zone(time_zone: str) -> str:
    if time_zone not in _get_time_zone_names():
        raise ValueError(f"timeZone must be an IANA time zone name, got {time_zone!r}")
    return time_zone


TimeZoneName = Annotated[LineText, AfterValidator(_check_time_zone)]
CountryCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$")]


class BusinessUpdate(RecordUpdate):
    name: LineText = UNCHANGED
    tax_id: LineText | None = UNCHANGED
    address: AddressText | None = UNCHANGED
    email: EmailText | None = UNCHANGED
    phone: LineText | None = UNCHANGED
    time_zone: TimeZoneName = UNCHANGED
    country_code: CountryCode = UNCHANGED
    currency: Currency = UNCHANGED
    default_margin_pct: MarginPercent = UNCHANGED
    default_vat_pct: VatPercent | None = UNCHANGED
    default_hourly_rate: Cents | None = UNCHANGED
    payment_details: AddressText | None = UNCHANGED
    payment_term_days: Annotated[int, Field(ge=0, le=365)] = UNCHANGED


class StoredBusiness(ResponseSchema):
    id: UUID
    owner_uid: UUID
    name: str
    tax_id: str | None
    address: str | None
    email: str | None
    phone: str | None
    logo_url: str | None
    time_zone: str
    country_code: str
    currency: Currency
    default_margin_pct: DecimalNumber
    default_vat_pct: DecimalNumber | None
    default_hourly_rate: int | None
    payment_details: str | None
    payment_term_days: int
    trial_ends_at: datetime | None
    plan_renews_at: datetime | None
    cancel_at_period_end: bool
    push_sent_today: int
    push_day: date | None
    created_at: datetime
    updated_at: datetime


class BusinessResponse(StoredBusiness):
    plan: Plan
