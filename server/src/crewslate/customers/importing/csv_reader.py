import csv
from collections.abc import Iterator
from io import StringIO

from crewslate.customers.importing.limits import MAX_FILE_BYTES, MAX_ROW_LENGTH, check_limit
from crewslate.customers.importing.tables import Table, build_table, iterate_table_rows, score_rows

_DELIMITERS = ("\t", ";", ",", "|")


def read_csv_table(text: str) -> Table:
    # `csv.Sniffer` expects an equal number of delimiters on each line, which title rows and multi-line cells break.
    stream = StringIO(text, newline=None)
    delimiter = max(_DELIMITERS, key=lambda candidate: score_rows(iterate_table_rows(_split_rows(stream, candidate))))
    return build_table(iterate_table_rows(_split_rows(stream, delimiter)))


def _split_rows(stream: StringIO, delimiter: str) -> Iterator[list[str] | str]:
    stream.seek(0)
    reread_length = 0
    while True:
        row_offset = stream.tell()
        try:
            yield next(csv.reader(_iterate_row_lines(stream), delimiter=delimiter, skipinitialspace=True, strict=True))
        except StopIteration:
            return
        except csv.Error:
            # An unbalanced quote consumes the following rows, so reading resumes at the next line.
            # The limit keeps a file with such a quote on every line from taking quadratic time.
            reread_length += stream.tell() - row_offset
            check_limit("file_unreadable", "length of text in unbalanced quotes", reread_length, MAX_FILE_BYTES)
            stream.seek(row_offset)
            yield stream.readline()


def _iterate_row_lines(stream: StringIO) -> Iterator[str]:
    row_length = 0
    for line in stream:
        row_length += len(line)
        check_limit("too_many_columns", "row_length", row_length, MAX_ROW_LENGTH)
        yield line
