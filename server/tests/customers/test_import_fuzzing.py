"""Any input gives a file error, or a preview whose customers `POST /customers/import` accepts unchanged."""

import json
from contextlib import suppress
from typing import get_args
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from crewslate.customers.importing.bodies import build_preview_response
from crewslate.customers.importing.duplicates import ImportTarget
from crewslate.customers.importing.limits import ImportFileError
from crewslate.customers.importing.preview import preview_contacts, preview_file
from crewslate.customers.importing.schemas import ColumnField, ImportCustomer, LabelledValue, PhoneContact
from tests.customers.import_support import FIXTURE_DIRECTORY, build_csv, build_workbook, save_workbook

TARGET = ImportTarget(UUID(int=1), "DE", customers=[])
HEADERS = ["Name", "Company", "E-mail", "Phone", "Service Street", "City", "Tags", "Notes", "Contact 1 Email"]
SAMPLE_FILES = [path.read_bytes() for path in sorted(FIXTURE_DIRECTORY.glob("[!.]*"))]

fragments = st.sampled_from(
    [*"\"',;:=\\<>@ \n\t", "Petra", "a@b.de", "+49 171 3920045", "4,9E+11", "Total", "=C3", "_xD800_", "x" * 199]
)
special_characters = st.sampled_from("\x00\r\x1c\x85\xa0\u2028\ufeff")
texts = st.lists(fragments | special_characters | st.text(max_size=5), max_size=5).map("".join)
# XML cannot hold control characters.
worksheet_cells = st.one_of(
    st.lists(fragments, max_size=4).map("".join), st.integers(), st.floats(), st.booleans(), st.dates(), st.none()
)
vcard_lines = st.builds(
    "{}{}:{}".format,
    st.sampled_from(["FN", "N", "ORG", "TEL", "a.TEL", "EMAIL", "ADR", "LABEL", "NOTE", "CATEGORIES", "a.X-ABLABEL"]),
    st.lists(
        st.sampled_from(
            [";TYPE=FAX", ";PREF", ";ENCODING=QUOTED-PRINTABLE", ";QUOTED-PRINTABLE", ";ENCODING=b", ";CHARSET="]
        )
        | st.sampled_from(["UTF-16", "utf-7", "hex", "idna", "unknown", "\x00"]).map(";CHARSET={}".format),
        max_size=3,
    ).map("".join),
    texts,
)
# JSON can carry a lone surrogate.
contact_texts = st.none() | texts | st.just("a\ud800")
labelled_values = st.lists(st.builds(LabelledValue, label=contact_texts, value=contact_texts), max_size=3)
phone_contacts = st.builds(
    PhoneContact,
    **dict.fromkeys(["name", "company", "note"], contact_texts),
    **dict.fromkeys(["phones", "emails", "addresses"], labelled_values),
)


def assert_importable(preview):
    rows = json.loads(build_preview_response(preview).body)["rows"]
    customers = [row["customer"] for row in rows if row["status"] != "invalid"]
    assert [ImportCustomer.model_validate(customer).model_dump(mode="json") for customer in customers] == customers


def assert_importable_or_rejected(content):
    with suppress(ImportFileError):
        assert_importable(preview_file(content, None, TARGET))


@given(st.binary())
def test_arbitrary_bytes(content):
    assert_importable_or_rejected(content)


@given(st.sampled_from(SAMPLE_FILES), st.integers(0, 2000), st.integers(0, 20), st.binary(max_size=8))
def test_damaged_export_of_another_product(content, offset, removed_length, inserted_bytes):
    offset %= len(content)

    assert_importable_or_rejected(content[:offset] + inserted_bytes + content[offset + removed_length :])


@given(
    st.permutations(HEADERS),
    st.lists(st.lists(texts, max_size=10), max_size=4),
    st.sampled_from(",;\t|"),
    st.sampled_from(["utf-8", "utf-8-sig", "utf-16"]),
)
def test_arbitrary_csv_cells(headers, rows, delimiter, encoding):
    assert_importable_or_rejected(build_csv([headers, *rows], encoding, delimiter=delimiter))


@given(st.lists(st.tuples(st.sampled_from(get_args(ColumnField)), texts), min_size=8, max_size=8))
def test_arbitrary_column_mapping(columns):
    fields, cells = zip(*columns, strict=True)
    content = build_csv([HEADERS, ["Petra " * 30, *cells]], "utf-8-sig")

    assert_importable(preview_file(content, ["name", *fields], TARGET))


@given(st.lists(st.lists(worksheet_cells, max_size=10), max_size=3))
def test_arbitrary_worksheet_cells(rows):
    assert_importable_or_rejected(save_workbook(build_workbook([HEADERS, *rows])))


@given(st.lists(vcard_lines, max_size=6))
def test_arbitrary_vcard_properties(lines):
    assert_importable_or_rejected("\r\n".join(["BEGIN:VCARD", *lines, "FN:Petra", "END:VCARD"]).encode())


@given(st.lists(phone_contacts, max_size=3))
def test_arbitrary_phone_contacts(contacts):
    assert_importable(preview_contacts(contacts, TARGET))
