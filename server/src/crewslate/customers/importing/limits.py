"""The limits of an import, and the errors that reject a whole file."""

from typing import Literal

from crewslate.core.errors import InvalidInputError

MAX_FILE_BYTES = 20 * 1024 * 1024
# Above the file limit, so that a moderately oversized file gets `file_too_large` and not the generic 413.
MAX_FORM_BYTES = 2 * MAX_FILE_BYTES
# Of a preview, and of the customers or contacts in a request. Parsed, they take four times as much.
MAX_JSON_BYTES = 12 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 2_000
# Checked before a row is split into cells. The largest customer that the export writes has less than half of it.
MAX_ROW_LENGTH = 1_000_000
# The cells of a workbook can repeat one long shared string.
MAX_FILLED_CELL_COUNT = 800_000
MAX_TEXT_LENGTH = MAX_FILE_BYTES
MAX_VCARD_VALUE_COUNT = 2_000_000
# These two count empty rows and cells too, which a small file can declare in any number.
MAX_SCANNED_ROW_COUNT = 1_048_576
MAX_SCANNED_CELL_COUNT = MAX_FILE_BYTES

FileErrorCode = Literal[
    "file_empty", "file_type_unsupported", "file_unreadable", "file_too_large", "too_many_rows", "too_many_columns"
]


class ImportFileError(InvalidInputError):
    def __init__(self, code: FileErrorCode, message: str) -> None:
        super().__init__(message, code=code)


def check_limit(code: FileErrorCode, quantity_name: str, value: int, limit: int) -> None:
    if value > limit:
        raise ImportFileError(code, f"{quantity_name} must be at most {limit}, got {value} or more")


def check_row_count(row_count: int) -> None:
    check_limit("too_many_rows", "row_count", row_count, MAX_ROW_COUNT)
