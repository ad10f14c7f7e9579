from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl.xml.constants import ARC_CONTENT_TYPES, ARC_SHARED_STRINGS, SHARED_STRINGS, SHEET_MAIN_NS

from tests.customers.import_support import build_workbook, post_preview, preview_customers, save_workbook

MEBIBYTE = 1024 * 1024
SHEET_PART_NAME = "xl/worksheets/sheet1.xml"
WORKBOOK = save_workbook(build_workbook([["Name", "Phone"], ["Petra", "030 1"]]))


def build_archive(content_by_name):
    stream = BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    return stream.getvalue()


def read_workbook_parts():
    with ZipFile(BytesIO(WORKBOOK)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def replace_workbook_xml(old_xml, new_xml):
    parts = read_workbook_parts()
    assert any(old_xml in xml for xml in parts.values())
    return build_archive({name: xml.replace(old_xml, new_xml) for name, xml in parts.items()})


def insert_workbook_xml(xml, before):
    return replace_workbook_xml(before, xml + before)


def build_shared_string_workbook(strings, row_count=1, column_count=1):
    """Every cell refers to the first of `strings`."""
    row = "<row>" + '<c t="s"><v>0</v></c>' * column_count + "</row>"
    items = "".join(f"<si><t>{text}</t></si>" for text in strings)
    override = f'<Override PartName="/{ARC_SHARED_STRINGS}" ContentType="{SHARED_STRINGS}"/></Types>'
    parts = read_workbook_parts()
    parts[ARC_CONTENT_TYPES] = parts[ARC_CONTENT_TYPES].replace(b"</Types>", override.encode())
    parts[ARC_SHARED_STRINGS] = f'<sst xmlns="{SHEET_MAIN_NS}">{items}</sst>'
    parts[SHEET_PART_NAME] = f'<worksheet xmlns="{SHEET_MAIN_NS}"><sheetData>{row * row_count}</sheetData></worksheet>'
    return build_archive(parts)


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
    "row of 100,000 cells": (lambda: insert_workbook_xml(b"<c/>" * 100_000, b"</row>"), "file_too_large"),
    "150,000 styles": (lambda: insert_workbook_xml(b"<xf/>" * 150_000, b"</cellXfs>"), "file_too_large"),
    "600,000 row attributes": (
        lambda: insert_workbook_xml(b'<row a="" b="" c="" d="" e="" f=""/>' * 100_000, b"</sheetData>"),
        "file_too_large",
    ),
    "XML entity": (lambda: insert_workbook_xml(b'<!DOCTYPE a [<!ENTITY b "c">]>', b"<worksheet "), "file_unreadable"),
    "400,001 shared strings": (lambda: build_shared_string_workbook(["Name"] * 400_001), "file_too_large"),
    "long string in each row": (lambda: build_shared_string_workbook(["x" * 30_000], row_count=700), "file_too_large"),
    "long string in each column": (
        lambda: build_shared_string_workbook(["x" * 30_000], column_count=34),
        "too_many_columns",
    ),
    "801,000 filled cells": (lambda: (b"x," * 100 + b"\n") * 8010, "file_too_large"),
    "2 million vCard values": (lambda: b"BEGIN:VCARD\nCATEGORIES:" + b"ab," * 2_000_000, "file_too_large"),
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
