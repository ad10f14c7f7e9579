import pytest

from tests.customers.import_support import (
    get_preview,
    preview_customers,
    preview_rows,
    read_fixture,
    remove_empty_fields,
)

EXPECTED_CUSTOMERS_BY_FILE_NAME = {
    "plain.csv": [
        {
            "name": "Inès Köhler-Weiß",
            "company": "Köhler Dach GmbH",
            "email": "ines@koehler-dach.example",
            "phone": "+49 171 3920011",
            "address": "Ulmenweg 14, 04109 Leipzig",
            "notes": "Gate code 4711",
        },
        {
            "name": "Petra Lind",
            "email": "petra@lind.example",
            "phone": "030 23125001",
            "address": "Seeweg 2, 14467 Potsdam",
        },
        {"name": "Sean O'Brien", "phone": "0171 3920012", "notes": "Dog, friendly"},
    ],
    "google-contacts.csv": [
        {
            "name": "Jörg Grün",
            "company": "Grün & Söhne",
            "email": "joerg@gruen.example",
            "phone": "030 23125002",
            "address": "Parkallee 7\n10115 Berlin",
            "tags": ["Garden"],
            "contacts": [{"phone": "030 23125003"}],
        },
        {"name": "Café Lumen", "company": "Café Lumen", "phone": "+49 30 23125004"},
    ],
    "outlook-de.csv": [
        {
            "name": "Bärbel Schäfer",
            "company": "Schäfer Immobilien",
            "email": "b.schaefer@immo.example",
            "phone": "0171 3920013",
            "address": "Große Straße 3\n01067 Dresden",
            "notes": "Schlüssel im Büro\nRechnung über 50 € per Post",
        }
    ],
    "jobber.csv": [
        {
            "name": "Nora Walsh",
            "email": "nora@walsh.example",
            "phone": "020 7946 0101",
            "address": "4 Mill Lane\nLondon N1 1AA",
            "tags": ["landlord"],
            "contacts": [{"label": "Main", "phone": "020 7946 0102"}],
            "sites": [{"address": "9 Canal Street\nLondon"}, {"address": "22 Orchard Road\nLondon"}],
        }
    ],
    "housecall-pro.csv": [
        {
            "name": "Dale Ortiz",
            "phone": "(202) 555-0143",
            "address": "18 Birch Court\nSalem MA 01970",
            "notes": "E-mail: dale at ortiz",
            "tags": ["annual"],
        }
    ],
    "quickbooks.csv": [
        {
            "name": "Harbour Bakery",
            "email": "office@harbour.example",
            "phone": "(202) 555-0177",
            "address": "5 Dock Road\nSalem MA 01970",
            "contacts": [{"label": "Mia Chen"}],
        }
    ],
    "lexoffice.csv": [
        {
            "name": "Roth, Weber & Partner",
            "company": "Roth, Weber & Partner",
            "email": "post@roth-weber.example",
            "phone": "030 23125005",
            "address": "Am Markt 1\n04109 Leipzig",
            "vatId": "DE000000000",
            "contacts": [{"label": "Eva Roth", "phone": "0171 3920014"}],
        }
    ],
    "android.vcf": [{"name": "Jörg", "phone": "01713920015"}, None],
}


@pytest.mark.parametrize("file_name", EXPECTED_CUSTOMERS_BY_FILE_NAME)
async def test_export_gives_its_customers(owner_client, file_name):
    customers = await preview_customers(owner_client, read_fixture(file_name))

    assert customers == EXPECTED_CUSTOMERS_BY_FILE_NAME[file_name]


@pytest.mark.parametrize(
    "header_row",
    [
        "*ContactName,EmailAddress,PhoneNumber",
        "Name,E-mail 1 - Value,Phone 1 - Value",
        "Display Name,E-mail Address,Business Phone",
        "Customer Name,EmailID,MobilePhone",
        "Client Name,Contact Email,Client Phone",
        "Customer,Main Email,Main Phone",
        "full_name,primary_email,contact_number",
        "KUNDE,E-MAIL,TEL.-NR.",
        "Nom,Courriel,Téléphone",
    ],
)
async def test_header_synonyms_find_name_email_and_phone(owner_client, header_row):
    customers = await preview_customers(owner_client, f"{header_row}\nPetra Lind,petra@lind.example,030 23125001")

    assert customers == [{"name": "Petra Lind", "email": "petra@lind.example", "phone": "030 23125001"}]


async def test_malformed_email_causes_a_warning(owner_client):
    [row] = await preview_rows(owner_client, read_fixture("housecall-pro.csv"))

    assert remove_empty_fields(row["warnings"]) == [{"code": "invalid_email", "value": "dale at ortiz"}]


async def test_card_without_a_name_is_invalid(owner_client):
    rows = await preview_rows(owner_client, read_fixture("android.vcf"))

    assert remove_empty_fields(rows[1]) == {
        "rowNumber": 2,
        "status": "invalid",
        "reason": {"code": "missing_name", "value": "unnamed@example.com"},
    }


async def test_preview_names_the_unused_columns(owner_client):
    preview = await get_preview(owner_client, read_fixture("lexoffice.csv"))

    unused_columns = [column for column in preview["columns"] if column["field"] == "unused" and column["sample"]]
    assert unused_columns == [{"index": 0, "header": "Kundennummer", "sample": "10001", "field": "unused"}]


async def test_preview_names_the_title_and_footer_rows(owner_client):
    preview = await get_preview(owner_client, read_fixture("quickbooks.csv"))

    assert [row["rowNumber"] for row in preview["skippedRows"]] == [1, 2, 7]
