"""Turns a source row into a valid customer. A value that fits no field gets a warning and moves to the notes."""

import re
import unicodedata
from collections.abc import Callable, Iterable
from typing import TypeVar

import phonenumbers

from crewslate.core.fields import EMAIL_PATTERN, MAX_ADDRESS_LENGTH, MAX_LINE_LENGTH, MAX_NOTE_LENGTH
from crewslate.customers.comparison import build_phone_key, build_text_key
from crewslate.customers.importing.schemas import IssueCode, RowIssue
from crewslate.customers.importing.sources import SourceContact, SourceRow, SourceSite, SourceValue
from crewslate.customers.models import Contact, Site
from crewslate.customers.schemas import MAX_LIST_LENGTH, CustomerContent

ItemT = TypeVar("ItemT")

# Control characters, lone surrogates, and the invisible direction marks that phones put around numbers.
_INVISIBLE_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\u202a-\u202e\ud800-\udfff\ufeff]")
_NO_BREAK_SPACE_PATTERN = re.compile(r"[\u00a0\u202f]")
_LINE_BREAK_PATTERN = re.compile(r"\r\n|[\r\v\f]")
_SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\+?\d([.,]\d+)?E\+?\d{1,3}", re.IGNORECASE)
_BRACKETED_EMAIL_PATTERN = re.compile(r"[^<>@]*<([^<>]+)>")


def clean_text(text: str) -> str:
    visible_text = _NO_BREAK_SPACE_PATTERN.sub(" ", _INVISIBLE_PATTERN.sub("", text))
    return unicodedata.normalize("NFC", _LINE_BREAK_PATTERN.sub("\n", visible_text)).strip()


class RowCleaner:
    """Builds the customer of one row and collects its `warnings`."""

    def __init__(self, source: SourceRow, country_code: str) -> None:
        self.warnings: list[RowIssue] = []
        self._source = source
        self._country_code = country_code
        self._notes = [clean_text(note) for note in source.notes]

    def build_customer(self) -> CustomerContent | None:
        """Return None if the row has neither a name nor a company."""
        source = self._source
        company = self._clean_line(source.company)
        name = self._clean_line(source.name) or company
        if not name:
            return None
        phone, other_phones = self._split_main_value(source.phones, self._clean_phone, self._build_phone_key)
        email, other_emails = self._split_main_value(source.emails, self._clean_email, str.casefold)
        address, other_addresses = self._split_main_value(source.addresses, self._clean_address, build_text_key)
        contacts = [
            *(Contact(label=self._clean_line(label), phone=value) for label, value in other_phones),
            *(Contact(label=self._clean_line(label), email=value) for label, value in other_emails),
            *map(self._clean_contact, source.contacts),
        ]
        sites = [
            *(Site(label=self._clean_line(label), address=value) for label, value in other_addresses),
            *map(self._clean_site, source.sites),
        ]
        return CustomerContent(
            name=name,
            company=company,
            phone=phone,
            email=email,
            address=address,
            vat_id=self._clean_line(source.vat_id),
            tags=self._limit_list("tags", dict.fromkeys(map(self._clean_line, source.tags))),
            contacts=self._limit_list("contacts", contacts),
            sites=self._limit_list("sites", sites),
            notes=self._build_notes(),  # Last, because cleaning the other fields adds notes.
        )

    def _split_main_value(
        self, values: list[SourceValue], clean_value: Callable[[str], str | None], build_key: Callable[[str], str]
    ) -> tuple[str | None, list[SourceValue]]:
        """Return the first valid value, and the other distinct ones."""
        valid_values = [SourceValue(label, text) for label, value in values if (text := clean_value(value))]
        if len(valid_values) < 2:
            return (valid_values[0].value if valid_values else None), []
        value_by_key: dict[str, SourceValue] = {}
        for item in valid_values:
            value_by_key.setdefault(build_key(item.value), item)
        main_item, *other_items = value_by_key.values()
        return main_item.value, other_items

    def _build_phone_key(self, phone: str) -> str:
        return build_phone_key(phone, self._country_code)

    def _clean_line(self, text: str) -> str | None:
        return self._limit_length(clean_text(text).replace("\n", " "), MAX_LINE_LENGTH)

    def _clean_address(self, text: str) -> str | None:
        return self._limit_length(clean_text(text), MAX_ADDRESS_LENGTH)

    def _clean_phone(self, text: str) -> str | None:
        phone = self._clean_line(text) or ""
        if _SCIENTIFIC_NOTATION_PATTERN.fullmatch(phone):
            self._move_to_notes("phone_in_scientific_notation", phone, prefix="Phone: ")
            return None
        # A spreadsheet that reads a number as numeric drops its leading `0` or `+`.
        if re.fullmatch(r"[1-9]\d{6,}", phone) and phonenumbers.ndd_prefix_for_region(self._country_code, True) == "0":
            self._add_warning("phone_without_prefix", phone)
        return phone or None

    def _clean_email(self, text: str) -> str | None:
        text = clean_text(text)
        bracket_match = _BRACKETED_EMAIL_PATTERN.fullmatch(text)
        email = bracket_match[1] if bracket_match else text.removeprefix("mailto:")
        if len(email) <= MAX_LINE_LENGTH and re.fullmatch(EMAIL_PATTERN, email):
            return email
        if text:
            self._move_to_notes("invalid_email", text, prefix="E-mail: ")
        return None

    def _clean_contact(self, source: SourceContact) -> Contact | None:
        label, phone, email = (
            self._clean_line(source.label),
            self._clean_phone(source.phone),
            self._clean_email(source.email),
        )
        return Contact(label=label, phone=phone, email=email) if label or phone or email else None

    def _clean_site(self, source: SourceSite) -> Site | None:
        address = self._clean_address(source.address)
        if not address:
            self._notes += [clean_text(source.label), clean_text(source.access_note)]
            return None
        return Site(
            label=self._clean_line(source.label), address=address, access_note=self._clean_address(source.access_note)
        )

    def _limit_length(self, text: str, max_length: int) -> str | None:
        if len(text) > max_length:
            self._move_to_notes("value_too_long", text)
        return text[:max_length] or None

    def _limit_list(self, field_name: str, items: Iterable[ItemT | None]) -> list[ItemT]:
        present_items = [item for item in items if item is not None]
        if len(present_items) > MAX_LIST_LENGTH:
            self._add_warning("too_many_values", field_name)
        return present_items[:MAX_LIST_LENGTH]

    def _build_notes(self) -> str | None:
        notes = "\n".join(dict.fromkeys(filter(None, self._notes)))
        if len(notes) > MAX_NOTE_LENGTH:
            self._add_warning("notes_truncated", notes[MAX_NOTE_LENGTH:])
        return notes[:MAX_NOTE_LENGTH] or None

    def _move_to_notes(self, code: IssueCode, value: str, prefix: str = "") -> None:
        self._add_warning(code, value)
        self._notes.append(prefix + value)

    def _add_warning(self, code: IssueCode, value: str) -> None:
        """Only the first value of each code is reported, which bounds the size of a preview row."""
        if all(warning.code != code for warning in self.warnings):
            self.warnings.append(RowIssue(code=code, value=value[:MAX_LINE_LENGTH]))
