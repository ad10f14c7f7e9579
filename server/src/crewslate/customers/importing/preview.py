"""Builds the preview of a file or of phone contacts. CPU-bound: call it in a thread."""

import math
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO, TextIOWrapper
from typing import cast

from charset_normalizer import from_bytes
from pydantic import ValidationError

from crewslate.core.fields import MAX_LINE_LENGTH
from crewslate.customers.combination import combine_customers
from crewslate.customers.importing.cleaning import RowCleaner, clean_text
from crewslate.customers.importing.columns import describe_columns, map_columns
from crewslate.customers.importing.csv_reader import read_csv_table
from crewslate.customers.importing.duplicates import DuplicateIndex, ImportTarget
from crewslate.customers.importing.limits import MAX_FILE_BYTES, ImportFileError, check_limit
from crewslate.customers.importing.pickled_list import PickledList
from crewslate.customers.importing.schemas import ColumnField, ImportPreview, ImportRow, PhoneContact, RowIssue
from crewslate.customers.importing.sources import SourceRow, convert_phone_contact
from crewslate.customers.importing.table_rows import convert_table_row
from crewslate.customers.importing.tables import Table
from crewslate.customers.importing.vcard_reader import CARD_START_PATTERN, read_vcards
from crewslate.customers.importing.xlsx_reader import read_xlsx_table
from crewslate.customers.schemas import CustomerContent

_ZIP_SIGNATURE = b"PK\x03\x04"
# PDF, HTML, XML, JSON, RTF and iCalendar files decode as text.
_OTHER_TEXT_SIGNATURES = ("%PDF", "<", "{", "[{", "[\n", "BEGIN:")


@dataclass(slots=True)
class _ValidRow:
    row_number: int
    content: CustomerContent
    warnings: list[RowIssue]


def preview_file(content: bytes, mapping: list[ColumnField] | None, target: ImportTarget) -> ImportPreview:
    """The content decides the format, because the file names and MIME types that phones report are unreliable."""
    check_limit("file_too_large", "file_bytes", len(content), MAX_FILE_BYTES)
    if content.startswith(_ZIP_SIGNATURE):
        table, unused_sheets = read_xlsx_table(content)
        return _preview_table(table, mapping, target).model_copy(
            update={"format": "xlsx", "unused_sheets": unused_sheets}
        )
    return _preview_text_file(content, mapping, target)


def preview_contacts(contacts: Iterable[PhoneContact], target: ImportTarget) -> ImportPreview:
    sources = (convert_phone_contact(row_number, contact) for row_number, contact in enumerate(contacts, start=1))
    return ImportPreview(format="contacts", rows=_build_rows(sources, target))


def _preview_text_file(content: bytes, mapping: list[ColumnField] | None, target: ImportTarget) -> ImportPreview:
    if encoding := _detect_encoding(content):
        stream = TextIOWrapper(BytesIO(content), encoding)
        text_start = stream.read(MAX_LINE_LENGTH).lstrip()
        if CARD_START_PATTERN.match(text_start):
            untranslated_stream = TextIOWrapper(BytesIO(content), encoding, newline="")
            sources, unused_properties = read_vcards(untranslated_stream, target.country_code)
            return ImportPreview(format="vcard", rows=_build_rows(sources, target), unused_properties=unused_properties)
        if "\x00\x00" not in text_start and not text_start.startswith(_OTHER_TEXT_SIGNATURES):
            return _preview_table(read_csv_table(stream), mapping, target)
    raise ImportFileError("file_type_unsupported", f"file must be CSV, XLSX or vCard, got prefix {content[:8]!r}")


def _detect_encoding(content: bytes) -> str | None:
    """Return a codec that skips a byte order mark, or None if `content` is not text."""
    # The default `threshold` rejects valid text that consists mostly of punctuation, as a sparse table does.
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=math.inf).best()
    if match is None:
        return None
    return "utf_8_sig" if match.encoding == "utf_8" else match.encoding


def _preview_table(table: Table, mapping: list[ColumnField] | None, target: ImportTarget) -> ImportPreview:
    columns = map_columns(table.headers, mapping)
    sources = (convert_table_row(row, columns, target.country_code) for row in table.rows)
    has_row_per_site = any(
        column.qualifier == "Service" and column.field in {"address", "street"} for column in columns
    )
    return ImportPreview(
        format="csv",
        columns=describe_columns(table, columns),
        skipped_rows=table.skipped_rows,
        rows=_build_rows(sources, target, has_row_per_site=has_row_per_site),
    )


def _build_rows(
    sources: Iterable[SourceRow], target: ImportTarget, *, has_row_per_site: bool = False
) -> Iterable[ImportRow]:
    rows: Iterable[_ValidRow | ImportRow] = (_clean_row(source, target.country_code) for source in sources)
    if has_row_per_site:
        rows = _combine_site_rows(rows, target.country_code)
    index = DuplicateIndex(target)
    return (
        row if isinstance(row, ImportRow) else index.add_row(row.row_number, row.content, row.warnings) for row in rows
    )


def _clean_row(source: SourceRow, country_code: str) -> _ValidRow | ImportRow:
    """Return an `ImportRow` only for an invalid row."""
    cleaner = RowCleaner(source, country_code)
    if content := cleaner.build_customer():
        return _ValidRow(source.row_number, content, cleaner.warnings)
    details = [item.value for item in source.emails + source.phones + source.addresses if item.value]
    reason = RowIssue(
        code="missing_name" if source.unreadable_text is None else "unreadable_row",
        value=clean_text((source.unreadable_text or ", ".join(details))[:MAX_LINE_LENGTH]) or None,
    )
    return ImportRow(row_number=source.row_number, status="invalid", customer=None, reason=reason, warnings=[])


def _combine_site_rows(rows: Iterable[_ValidRow | ImportRow], country_code: str) -> Iterable[_ValidRow | ImportRow]:
    """Combine the rows of an export that repeats a customer for each of their sites."""
    combined_rows: PickledList[_ValidRow | ImportRow] = PickledList()
    first_index_by_key: dict[tuple[str | None, ...], int] = {}
    for row in rows:
        if isinstance(row, _ValidRow):
            content = row.content
            # Without a phone or e-mail address, only the address tells namesakes apart.
            key = (content.name, content.company, content.phone, content.email or content.phone or content.address)
            first_index = first_index_by_key.setdefault(key, len(combined_rows))
            if first_index < len(combined_rows):
                first_row = cast(_ValidRow, combined_rows[first_index])
                # A row that would exceed a field's limit stays separate, and is listed as a duplicate.
                with suppress(ValidationError):
                    first_row.content = combine_customers(first_row.content, content, country_code)
                    first_row.warnings += [warning for warning in row.warnings if warning not in first_row.warnings]
                    combined_rows[first_index] = first_row
                    continue
        combined_rows.append(row)
    return combined_rows
