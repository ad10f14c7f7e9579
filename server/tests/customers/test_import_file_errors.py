import re
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl.xml.constants import ARC_CONTENT_TYPES, ARC_SHARED_STRINGS, ARC_WORKBOOK, SHARED_STRINGS, SHEET_MAIN_NS

from tests.customers.import_support import build_workbook, post_preview, preview_customers, save_workbook
from tests.support.responses import get_error

MEBIBYTE = 1024 * 1024
SHEET_PART_NAME = "xl/worksheets/sheet1.xml"
WORKBOOK = save_workbook(build_workbook([["Name", "Phone"], ["Petra", "030 1"]]))


def build_archive(content_by_name):
    stream = BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    return stream.getvalue()


def read_workbook_parts(workbook=WORKBOOK):
    with ZipFile(BytesIO(workbook)) as archive:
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


def rename_part(workbook, old_name, new_name):
    """Also updates the content type and the relationship that refer to the part."""
    parts = read_workbook_parts(workbook)
    parts[new_name] = parts.pop(old_name)
    return build_archive({name: xml.replace(old_name.encode(), new_name.encode()) for name, xml in parts.items()})


def build_workbook_with_rows_in_part(part_name, end_tag):
    """Adds 200,000 cells, which openpyxl frees only in a worksheet."""
    parts = read_workbook_parts(build_shared_string_workbook(["Petra"]))
    rows = f'<row xmlns="{SHEET_MAIN_NS}">{"<c/>" * 1000}</row>'.encode() * 200
    parts[part_name] = parts[part_name].replace(end_tag, rows + end_tag)
    return build_archive(parts)


def build_workbook_with_repeated_sheet(sheet_count):
    """Every sheet refers to one part of 200 KB."""
    parts = read_workbook_parts(replace_workbook_xml(b"Petra", b"x" * 200_000))
    sheet = re.search(rb"<sheet .*?/>", parts[ARC_WORKBOOK])[0]
    parts[ARC_WORKBOOK] = parts[ARC_WORKBOOK].replace(sheet, sheet * sheet_count)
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
    "XML default attribute": (
        lambda: insert_workbook_xml(b'<!DOCTYPE a [<!ATTLIST c b CDATA "c">]>', b"<worksheet "),
        "file_unreadable",
    ),
    "400 sheets in one part": (lambda: build_workbook_with_repeated_sheet(400), "file_too_large"),
    "400,001 shared strings": (lambda: build_shared_string_workbook(["Name"] * 400_001), "file_too_large"),
    "long string in each row": (lambda: build_shared_string_workbook(["x" * 30_000], row_count=700), "file_too_large"),
    "long string in each column": (
        lambda: build_shared_string_workbook(["x" * 30_000], column_count=34),
        "too_many_columns",
    ),
    "801,000 filled cells": (lambda: (b"x," * 100 + b"\n") * 8010, "file_too_large"),
    "2 million vCard values": (lambda: b"BEGIN:VCARD\nCATEGORIES:" + b"ab," * 2_000_000, "file_too_large"),
    "13 MB of customers": (lambda: b"Name,Notes\n" + (b"Petra," + b"x" * 10_000 + b"\n") * 1300, "file_too_large"),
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

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize("dimension", [b"A1:XFD1048576", b"A1:A1"])
async def test_declared_xlsx_dimension_is_ignored(owner_client, dimension):
    customers = await preview_customers(owner_client, replace_workbook_xml(b"A1:B2", dimension))

    assert customers == [{"name": "Petra", "phone": "030 1"}]


@pytest.mark.parametrize("part_name", ["xl/media/sheet.xml", "xl/comments1.xml", "sheet.bin"])
async def test_oversized_sheet_is_rejected_under_any_part_name(owner_client, part_name):
    workbook = rename_part(insert_workbook_xml(b"<a/>" * 150_000, b"</worksheet>"), SHEET_PART_NAME, part_name)

    assert get_error(await post_preview(owner_client, workbook)) == (422, "file_too_large")


@pytest.mark.parametrize(("part_name", "end_tag"), [(ARC_SHARED_STRINGS, b"</sst>"), (ARC_WORKBOOK, b"</workbook>")])
async def test_part_named_as_a_worksheet_has_the_limits_of_its_role(owner_client, part_name, end_tag):
    workbook = rename_part(build_workbook_with_rows_in_part(part_name, end_tag), part_name, "xl/worksheets/other.xml")

    assert get_error(await post_preview(owner_client, workbook)) == (422, "file_too_large")


async def test_large_sheet_is_read_under_any_part_name(owner_client):
    empty_rows = (b"<row>" + b"<c/>" * 1000 + b"</row>") * 150
    workbook = rename_part(insert_workbook_xml(empty_rows, b"</sheetData>"), SHEET_PART_NAME, "xl/sheet1.xml")

    assert await preview_customers(owner_client, workbook) == [{"name": "Petra", "phone": "030 1"}]
