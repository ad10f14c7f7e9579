"""Rejects a workbook that openpyxl could not read in bounded memory.

openpyxl frees the content of a row or a shared string at its end tag, and retains every other XML node.
"""

from contextlib import suppress
from typing import IO, NoReturn
from xml.parsers import expat
from zipfile import ZipFile

from crewslate.customers.importing.limits import MAX_FILE_BYTES, ImportFileError, check_limit

MAX_UNCOMPRESSED_BYTES = 3 * MAX_FILE_BYTES
MAX_ITEM_BYTES = 256 * 1024
MAX_SHARED_STRING_COUNT = 400_000
# A row, its hyperlink and that link's relationship are three elements with up to 20 attributes.
MAX_RETAINED_ELEMENT_COUNT = 150_000
MAX_RETAINED_ATTRIBUTE_COUNT = 600_000

_CHUNK_BYTES = 16 * 1024
_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
_ROW_TAG = f"{_NAMESPACE} row"
_SHARED_STRING_TAG = f"{_NAMESPACE} si"
_UNREAD_PART_PREFIXES = ("xl/calcChain", "xl/comments", "xl/externalLinks/", "xl/media/", "xl/pivotCache/")


def validate_workbook(archive: ZipFile) -> None:
    entries = archive.infolist()
    if not any(entry.filename.startswith("xl/") for entry in entries):
        raise ImportFileError("file_type_unsupported", "file must be CSV, XLSX or vCard, got another ZIP archive")
    # `zipfile` reads no more than an entry's declared size, so a false declaration does not evade the limit.
    uncompressed_bytes = sum(entry.file_size for entry in entries)
    check_limit("file_too_large", "uncompressed_bytes", uncompressed_bytes, MAX_UNCOMPRESSED_BYTES)

    scanner = _XmlScanner()
    for entry in entries:
        if not entry.filename.startswith(_UNREAD_PART_PREFIXES):
            # A part can be binary. openpyxl reports malformed XML in a part that it needs.
            with archive.open(entry) as file, suppress(expat.ExpatError):
                scanner.scan_part(file, _get_item_tag(entry.filename))


def _get_item_tag(part_name: str) -> str | None:
    if part_name.startswith("xl/worksheets/"):
        return _ROW_TAG
    return _SHARED_STRING_TAG if part_name.lower() == "xl/sharedstrings.xml" else None


class _XmlScanner:
    """An item is a row or a shared string. The counts are totals over all parts."""

    def __init__(self) -> None:
        self._item_tag: str | None = None
        self._item_depth = 0
        self._item_bytes = 0
        self._string_count = 0
        self._element_count = 0
        self._attribute_count = 0

    def scan_part(self, file: IO[bytes], item_tag: str | None) -> None:
        self._item_tag, self._item_depth, self._item_bytes = item_tag, 0, 0
        parser = expat.ParserCreate(namespace_separator=" ")
        parser.StartElementHandler = self._handle_start_tag
        parser.EndElementHandler = self._handle_end_tag
        parser.EntityDeclHandler = _reject_entity
        while chunk := file.read(_CHUNK_BYTES):
            self._item_bytes += len(chunk)
            parser.Parse(chunk)
            check_limit("file_too_large", "xml_item_bytes", self._item_bytes, MAX_ITEM_BYTES)
            check_limit("file_too_large", "shared_string_count", self._string_count, MAX_SHARED_STRING_COUNT)
            check_limit("file_too_large", "xml_element_count", self._element_count, MAX_RETAINED_ELEMENT_COUNT)
            check_limit("file_too_large", "xml_attribute_count", self._attribute_count, MAX_RETAINED_ATTRIBUTE_COUNT)

    def _handle_start_tag(self, tag: str, attributes: dict[str, str]) -> None:
        if self._item_depth:
            self._item_depth += 1
            return

        self._item_bytes = 0
        self._attribute_count += len(attributes)
        if tag == self._item_tag:
            self._item_depth = 1
        if self._item_depth and tag == _SHARED_STRING_TAG:
            self._string_count += 1
        else:
            self._element_count += 1

    def _handle_end_tag(self, tag: str) -> None:
        if self._item_depth:
            self._item_depth -= 1


def _reject_entity(*declaration: object) -> NoReturn:
    raise ImportFileError("file_unreadable", "XLSX file must not declare an XML entity")
