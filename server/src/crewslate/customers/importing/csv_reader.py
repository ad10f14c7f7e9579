import csv
from collections import deque
from collections.abc import Iterator
from typing import TextIO

from crewslate.customers.importing.limits import MAX_FILE_BYTES, MAX_ROW_LENGTH, check_limit
from crewslate.customers.importing.tables import Table, build_table, iterate_table_rows, score_rows

_DELIMITERS = ("\t", ";", ",", "|")


def read_csv_table(stream: TextIO) -> Table:
    # `csv.Sniffer` expects an equal number of delimiters on each line, which title rows and multi-line cells break.
    delimiter = max(_DELIMITERS, key=lambda candidate: score_rows(iterate_table_rows(_split_rows(stream, candidate))))
    return build_table(iterate_table_rows(_split_rows(stream, delimiter)))


def _split_rows(stream: TextIO, delimiter: str) -> Iterator[list[str] | str]:
    stream.seek(0)
    pending_lines: deque[str] = deque()
    reread_length = 0
    while True:
        row_lines: list[str] = []
        lines = _iterate_row_lines(stream, pending_lines, row_lines)
        try:
            yield next(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True))
        except StopIteration:
            return
        except csv.Error:
            # An unbalanced quote consumes the following rows, so reading resumes at the next line.
            # The limit keeps a file with such a quote on every line from taking quadratic time.
            reread_length += sum(map(len, row_lines))
            check_limit("file_unreadable", "length of text in unbalanced quotes", reread_length, MAX_FILE_BYTES)
            pending_lines.extendleft(reversed(row_lines[1:]))
            yield row_lines[0]


def _iterate_row_lines(stream: TextIO, pending_lines: deque[str], row_lines: list[str]) -> Iterator[str]:
    """Consume `pending_lines` and then `stream`, and append each line to `row_lines`."""
    row_length = 0
    while line := pending_lines.popleft() if pending_lines else stream.readline(MAX_ROW_LENGTH + 1):
        row_length += len(line)
        check_limit("too_many_columns", "row_length", row_length, MAX_ROW_LENGTH)
        row_lines.append(line)
        yield line
