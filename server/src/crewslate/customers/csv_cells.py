"""The leading apostrophe with which the CSV export marks literal text, and which the import removes."""

import re

from crewslate.core.fields import MAX_LINE_LENGTH

TEXT_MARKER = "'"

# A spreadsheet would run the first alternative as a formula, and convert the second to a number or a date.
_UNSAFE_CELL_PATTERN = re.compile(r"['=+\-@＝＋－＠]|[\d(.][\d\s.,:/()eE+%-]*\Z")

DATE_PATTERN = r"\b\d{1,2}[./]\d{1,2}[./]\d{2,4}\b|\b\d{4}-\d\d-\d\d\b"
_FOOTER_PATTERN = re.compile(
    r"^\W*((grand |sub)?totals?|sum|count|summe|gesamt(summe)?|anzahl)( (customers|rows|records|kunden))?[\W\d]*$"
    r"|^\W*((generated|exported|printed|created|erstellt|exportiert) (on|by|at|from|am|von|mit)|end of (report|file))\b"
    r"|^(source|note|quelle|stand):|^(page|seite) \d|^\W*\d+ (customers|contacts|rows|records|kunden)\b"
    rf"|\b\d{{1,2}}:\d\d\b|{DATE_PATTERN}",
    re.IGNORECASE,
)


def resembles_footer(first_cell: str) -> bool:
    """A report ends with a total, a page number or the time at which it was created."""
    return _FOOTER_PATTERN.search(first_cell[:MAX_LINE_LENGTH]) is not None


def escape_cell(text: str) -> str:
    return TEXT_MARKER + text if _UNSAFE_CELL_PATTERN.match(text) else text


def escape_first_cell(text: str) -> str:
    """Also keeps the import from skipping a last customer named `Total` as a footer."""
    return TEXT_MARKER + text if resembles_footer(text) else escape_cell(text)


def unescape_cell(cell: str) -> str:
    """Remove the marker. An apostrophe that belongs to the text, as in `'t Hooft`, stays."""
    text = cell.removeprefix(TEXT_MARKER)
    return text if text == cell or _UNSAFE_CELL_PATTERN.match(text) or resembles_footer(text) else cell
