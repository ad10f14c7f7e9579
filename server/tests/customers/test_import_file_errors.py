from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.customers.import_support import build_workbook, post_preview, preview_customers, save_workbook

MEBIBYTE = 1024 * 1024
WORKBOOK = save_workbook(build_workbook([["Name", "Phone"], ["Petra", "030 1"]]))


def build_archive(content_by_name):
    stream = BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    return stream.getvalue()


def replace_workbook_xml(old_xml, new_xml):
    with ZipFile(BytesIO(WORKBOOK)) as archive:
        assert old_xml in archive.read("xl/worksheets/sheet1.xml")
        return build_archive({name: archive.read(name).replace(old_xml, new_xml) for name in archive.namelist()})


BAD_FILES = {
    "no bytes": (lambda: b"", "file_empty"),
    "only empty rows": (lambda: b"\r\n \r\n", "file_empty"),
    "only a header": (lambda: b"Name,Phone\n", "file_empty"),
    "PDF": (lambda: b"%PDF-1.7\n1 0 obj", "file_type_unsupported"),
    "PNG": (lambda: b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "file_type_unsupported"),
    "XLS": (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(64), "file_type_unsupported"),
    "HTML": (lambda: b"<!doctype html>\n<title>Sign in</title>", "file_type_unsupported"),
    "DOCX": (lambda: build_archive({"word/document.xml": "<document/>"}), "file_type_unsupported"),
    "truncated XLSX": (lambda: WORKBOOK[:2000], "file_unreadable"),
    "over 20 MB": (lambda: b"x" * (20 * MEBIBYTE + 1), "file_too_large"),
    "zip bomb": (lambda: build_archive({"xl/sharedStrings.xml": bytes(61 * MEBIBYTE)}), "file_too_large"),
    "3 million cells": (lambda: replace_workbook_xml(b"</row>", b"<c/>" * 1_500_000 + b"</row>"), "file_too_large"),
    "20,001 rows": (lambda: b"Name\n" + b"Petra\n" * 20_001, "too_many_rows"),
    "20,001 cards": (lambda: b"BEGIN:VCARD\nFN:Petra\nEND:VCARD\n" * 20_001, "too_many_rows"),
    "huge row index": (lambda: replace_workbook_xml(b'<row r="2"', b'<row r="2000000000"'), "too_many_rows"),
    "one row of 20 MB": (lambda: b"ab," * (20 * MEBIBYTE // 3), "too_many_columns"),
    "unbalanced quote on every line": (lambda: b"Name,Phone\n" + b'x","y\n' * 20_000 + b"z", "file_unreadable"),
    "card with 2,001 properties": (lambda: b"BEGIN:VCARD\n" + b"TEL:1\n" * 2001 + b"END:VCARD", "too_many_columns"),
    "2,001 columns": (lambda: b"Name\n" + b"x," * 2001, "too_many_columns"),
}


@pytest.mark.parametrize(("build_content", "expected_code"), BAD_FILES.values(), ids=BAD_FILES)
async def test_bad_file_is_rejected_with_its_cause(owner_client, build_content, expected_code):
    response = await post_preview(owner_client, build_content())

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("dimension", [b"A1:XFD1048576", b"A1:A1"])
async def test_declared_xlsx_dimension_is_ignored(owner_client, dimension):
    customers = await preview_customers(owner_client, replace_workbook_xml(b"A1:B2", dimension))

    assert customers == [{"name": "Petra", "phone": "030 1"}]
