"""Opens a workbook, or rejects one that openpyxl could not read in bounded memory.

openpyxl frees the content of a row or a shared string at its end tag, and retains every other XML node. A part's
name does not tell its role, so each part is scanned just before openpyxl reads it, for the role in which it is read.
"""

from contextlib import suppress
from io import BytesIO
from typing import IO, NoReturn
from xml.parsers import expat
from zipfile import ZipFile, ZipInfo

from openpyxl import Workbook
from openpyxl.reader.excel import ExcelReader
from openpyxl.xml.constants import SHARED_STRINGS, SHEET_MAIN_NS

from crewslate.customers.importing.limits import MAX_FILE_BYTES, ImportFileError, check_limit

MAX_UNCOMPRESSED_BYTES = 3 * MAX_FILE_BYTES
MAX_ITEM_BYTES = 256 * 1024
MAX_SHARED_STRING_COUNT = 400_000
# A row, its hyperlink and that link's relationship are three elements with up to 20 attributes.
MAX_RETAINED_ELEMENT_COUNT = 150_000
MAX_RETAINED_ATTRIBUTE_COUNT = 600_000

_CHUNK_BYTES = 16 * 1024
_ROW_TAG = f"{SHEET_MAIN_NS} row"
_SHARED_STRING_TAG = f"{SHEET_MAIN_NS} si"


def load_validated_workbook(content: bytes) -> Workbook:
    reader = _ValidatingReader(content)
    reader.archive.check_entries()
    reader.read()
    return reader.wb


class _ValidatingArchive(ZipFile):
    def __init__(self, content: bytes) -> None:
        super().__init__(BytesIO(content))
        self._scanner = _XmlScanner()

    def check_entries(self) -> None:
        if not any(name.startswith("xl/") for name in self.namelist()):
            raise ImportFileError("file_type_unsupported", "file must be CSV, XLSX or vCard, got another ZIP archive")
        # `zipfile` reads no more than an entry's declared size, so a false declaration does not evade the limit.
        uncompressed_bytes = sum(entry.file_size for entry in self.infolist())
        check_limit("file_too_large", "uncompressed_bytes", uncompressed_bytes, MAX_UNCOMPRESSED_BYTES)

    def scan_part(self, name: str | ZipInfo, item_tag: str | None) -> None:
        # A part can be binary. openpyxl reports malformed XML in a part that it parses.
        with self.open(name) as file, suppress(expat.ExpatError):
            self._scanner.scan_part(file, item_tag)

    def read(self, name: str | ZipInfo, pwd: bytes | None = None) -> bytes:
        """openpyxl calls this for each part that it loads whole."""
        self.scan_part(name, item_tag=None)
        return super().read(name, pwd)


class _ValidatingReader(ExcelReader):
    """Overrides the three steps that read a part with `ZipFile.open`."""

    archive: _ValidatingArchive

    def __init__(self, content: bytes) -> None:
        super().__init__(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        self.archive = _ValidatingArchive(content)

    def read_strings(self) -> None:
        if part := self.package.find(SHARED_STRINGS):  # type: ignore[no-untyped-call]  # Its stub has no types.
            self.archive.scan_part(part.PartName[1:], _SHARED_STRING_TAG)
        super().read_strings()

    def read_worksheets(self) -> None:
        for _, relationship in self.parser.find_sheets():
            if relationship.target in self.valid_files:
                self.archive.scan_part(relationship.target, _ROW_TAG)
        super().read_worksheets()

    def read_chartsheet(self, sheet: object, rel: object) -> None:
        """Skipped with its drawings, because it has no cells."""


class _XmlScanner:
    """An item is a row or a shared string. The counts are totals over all parts."""

    def __init__(self) -> None:
        self._item_tag: str | None = None
        self._item_depth = 0
        self._item_bytes = 0
        self._scanned_bytes = 0
        self._string_count = 0
        self._element_count = 0
        self._attribute_count = 0

    def scan_part(self, file: IO[bytes], item_tag: str | None) -> None:
        self._item_tag, self._item_depth, self._item_bytes = item_tag, 0, 0
        parser = expat.ParserCreate(namespace_separator=" ")
        parser.StartElementHandler = self._handle_start_tag
        parser.EndElementHandler = self._handle_end_tag
        parser.StartDoctypeDeclHandler = _reject_doctype
        while chunk := file.read(_CHUNK_BYTES):
            self._item_bytes += len(chunk)
            self._scanned_bytes += len(chunk)
            parser.Parse(chunk)
            # Exceeds the size of the archive if several sheets refer to one part.
            check_limit("file_too_large", "scanned_bytes", self._scanned_bytes, MAX_UNCOMPRESSED_BYTES)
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


def _reject_doctype(*declaration: object) -> NoReturn:
    """Its entities and default attributes would expand at each use."""
    raise ImportFileError("file_unreadable", "XLSX file must not declare an XML document type")
