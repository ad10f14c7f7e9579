import csv

import pytest
from openpyxl.chart import BarChart

from tests.customers.import_support import (
    build_csv,
    build_workbook,
    get_preview,
    post_preview,
    preview_customers,
    preview_rows,
    read_fixture,
    save_workbook,
)

ROWS = list(csv.reader(read_fixture("plain.csv").decode().splitlines()))
HEADER_ROW, *DATA_ROWS = ROWS
RESAVED_FILES = {
    "semicolons": build_csv(ROWS, delimiter=";"),
    "separator hint": b"sep=;\n" + build_csv(ROWS, delimiter=";"),
    "UTF-16 with tabs": build_csv(ROWS, "utf-16", delimiter="\t"),
    "Windows-1252": build_csv(ROWS, "cp1252"),
    "byte order mark": build_csv(ROWS, "utf-8-sig", quoting=csv.QUOTE_ALL),
    "no-break spaces": build_csv(ROWS).replace(b" ", b"\xc2\xa0"),
    "NUL in a value": build_csv(ROWS).replace(b"GmbH", b"Gm\x00bH"),
    "CR line ends": build_csv(ROWS, lineterminator="\r"),
    "upper-case headers": build_csv([[header.upper() for header in HEADER_ROW], *DATA_ROWS]),
    "empty rows": build_csv([[], HEADER_ROW, [""] * 6, *DATA_ROWS, []]),
    "title and footer rows": build_csv([["Customer"], ["Date", "2027-01-08"], *ROWS, [], ["Total", "3"]]),
    "repeated columns": build_csv([row + row for row in ROWS]),
    "repeated header row": build_csv([*ROWS[:2], HEADER_ROW, *ROWS[2:]]),
    "XLSX": save_workbook(build_workbook([["Customer list"], [], *ROWS])),
}


@pytest.mark.parametrize("variant_name", RESAVED_FILES)
async def test_resaved_file_gives_the_customers_of_the_clean_file(owner_client, variant_name):
    customers = await preview_customers(owner_client, RESAVED_FILES[variant_name])

    assert customers == await preview_customers(owner_client, read_fixture("plain.csv"))


@pytest.mark.parametrize(
    ("content", "expected_fields"),
    [
        ("Name\nPetra Lind", {}),
        ("Name;Vorname\nLind;Petra", {}),
        ("Name;Phone\nPetra Lind;4.9171E+11", {"notes": "Phone: 4.9171E+11"}),
        ("Name;Email\nPetra Lind;Petra <petra@lind.example>", {"email": "petra@lind.example"}),
        ("Name;Phone;Phone\nPetra Lind;030 111;030 222", {"phone": "030 111", "contacts": [{"phone": "030 222"}]}),
        (
            "Name;Phone\nPetra Lind;Fax: 030 111 Phone: 030 222",
            {"phone": "030 222", "contacts": [{"label": "Fax", "phone": "030 111"}]},
        ),
        ("Name;Straße;Hausnummer;PLZ;Ort\nPetra Lind;Seeweg;2a;14467;Potsdam", {"address": "Seeweg 2a\n14467 Potsdam"}),
        ("Name;Address 1;Address 2;City\nPetra Lind;Flat 2;4 Mill Lane;York", {"address": "Flat 2\n4 Mill Lane\nYork"}),
        ("Name;Address;City\nPetra Lind;4 York Road;York", {"address": "4 York Road\nYork"}),
    ],
)
async def test_cells_fill_the_customer_fields(owner_client, content, expected_fields):
    assert await preview_customers(owner_client, content) == [{"name": "Petra Lind"} | expected_fields]


@pytest.mark.parametrize(
    ("header", "value", "expected_code"),
    [
        ("Phone", "4.9171E+11", "phone_in_scientific_notation"),
        ("Phone", "4,9171E+11", "phone_in_scientific_notation"),
        ("Phone", "1713920011", "phone_without_prefix"),
        pytest.param("Company", "x" * 201, "value_too_long", id="long company"),
        pytest.param("Notes", "x" * 10_001, "notes_truncated", id="long notes"),
        pytest.param("Tags", ",".join(map(str, range(201))), "too_many_values", id="many tags"),
    ],
)
async def test_damaged_value_is_flagged(owner_client, header, value, expected_code):
    [row] = await preview_rows(owner_client, build_csv([["Name", header], ["Petra Lind", value]]))

    assert [warning["code"] for warning in row["warnings"]] == [expected_code]


async def test_unbalanced_quote_invalidates_only_its_row(owner_client):
    rows = await preview_rows(owner_client, 'Name,Notes\nPetra,"Dog\nSean,Cat\nNora,"Key, red"')

    assert [row["status"] for row in rows] == ["invalid", "new", "new"]


async def test_unknown_headers_are_offered_for_mapping(owner_client):
    preview = await get_preview(owner_client, "Asiakas;Puhelin\nPetra Lind;030 23125001")

    assert preview["columns"] == [
        {"index": 0, "header": "Asiakas", "sample": "Petra Lind", "field": "unused"},
        {"index": 1, "header": "Puhelin", "sample": "030 23125001", "field": "unused"},
    ]


@pytest.mark.parametrize("header_row", ["Asiakas;Puhelin\n", "Company;Notes\n", ""])
async def test_mapping_replaces_the_detected_fields(owner_client, header_row):
    customers = await preview_customers(owner_client, f"{header_row}Petra;030 23125001", mapping='["name", "phone"]')

    assert customers == [{"name": "Petra", "phone": "030 23125001"}]


@pytest.mark.parametrize("mapping", ['["name"]', '["name", "birthday"]', "name"])
async def test_invalid_mapping_is_rejected(owner_client, mapping):
    response = await post_preview(owner_client, "Name,Phone\nPetra,030 1", mapping=mapping)

    assert response.json()["code"] == "invalid_mapping"


async def test_numeric_xlsx_cell_keeps_its_displayed_leading_zero(owner_client):
    workbook = build_workbook([["Name", "PLZ", "Ort"], ["Petra", 1067, "Dresden"]])
    workbook.active["B2"].number_format = "00000"

    customers = await preview_customers(owner_client, save_workbook(workbook))

    assert customers == [{"name": "Petra", "address": "01067 Dresden"}]


async def test_preview_reads_the_sheet_with_customers_and_names_the_others(owner_client):
    workbook = build_workbook(ROWS)
    workbook.create_sheet("Cover", 0).append(["Annual report"])

    preview = await get_preview(owner_client, save_workbook(workbook))

    assert (len(preview["rows"]), preview["unusedSheets"]) == (3, ["Cover"])


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
async def test_first_umlaut_after_2_mb_keeps_its_encoding(owner_client, encoding):
    content = build_csv([["Name", "Phone", "Id"], *[["Petra", "", "x" * 100_000]] * 21, ["Jörg Grün"]], encoding)

    assert (await preview_customers(owner_client, content))[-1] == {"name": "Jörg Grün"}


async def test_undecodable_byte_after_11_mb_is_rejected(owner_client):
    content = build_csv([["Name", "Id"], *[["Jörg", "x" * 100_000]] * 110], "cp1252") + b"\x81"

    assert (await post_preview(owner_client, content)).json()["code"] == "file_type_unsupported"


async def test_chartsheet_is_ignored(owner_client):
    workbook = build_workbook(ROWS)
    workbook.active.print_title_rows = "1:1"  # Refers to its sheet by an index that counts chartsheets.
    workbook.create_chartsheet("Chart", 0).add_chart(BarChart())

    assert len(await preview_rows(owner_client, save_workbook(workbook))) == 3
