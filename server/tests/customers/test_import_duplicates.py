import pytest

from tests.customers.import_support import import_file, import_rows, preview_rows, read_fixture, remove_empty_fields
from tests.support.records import create_customer, get_json, patch_record

HEADER_ROW = "Name;Phone;Email\n"


@pytest.fixture
async def stored_customer(owner_client):
    return await create_customer(owner_client, name="Jörg Grün", phone="030 23125002", email="joerg@gruen.example")


async def import_one_customer(client):
    await import_file(client, "Name\nPetra Lind")
    [customer] = (await get_json(client, "/customers"))["items"]
    return customer


@pytest.mark.parametrize(
    ("line", "expected_code", "expected_value"),
    [
        ("J. Grün;;JOERG@gruen.example", "same_email", "JOERG@gruen.example"),
        ("Gruen, Joerg;+49 30 231-25002;", "same_phone", "+49 30 231-25002"),
        ("JÖRG GRÜN;;", "same_name", "JÖRG GRÜN"),
    ],
)
async def test_duplicate_names_the_stored_customer(owner_client, stored_customer, line, expected_code, expected_value):
    [row] = await preview_rows(owner_client, HEADER_ROW + line)

    assert remove_empty_fields(row["reason"]) == {
        "code": expected_code,
        "value": expected_value,
        "matchedName": "Jörg Grün",
        "matchedId": stored_customer["id"],
    }


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [("Jörg Grün;0171 3920099;jg@other.example", "same_name"), ("Eva Roth;030 23125002;", "same_phone")],
)
async def test_namesake_or_colleague_is_new_with_a_warning(owner_client, stored_customer, line, expected_code):
    [row] = await preview_rows(owner_client, HEADER_ROW + line)

    assert (row["status"], row["warnings"][0]["code"]) == ("new", expected_code)


async def test_duplicate_names_the_earlier_row(owner_client):
    rows = await preview_rows(owner_client, "Name\nPetra\nPetra")

    assert (rows[1]["status"], rows[1]["reason"]["matchedRowNumber"]) == ("duplicate", 2)


async def test_customer_of_another_tenant_is_no_duplicate(other_tenant_client, stored_customer):
    [row] = await preview_rows(other_tenant_client, "Name\nJörg Grün")

    assert row["status"] == "new"


async def test_import_creates_the_duplicates_that_the_owner_includes(owner_client):
    result = await import_file(owner_client, "Name\nPetra\nPetra", statuses=("new", "duplicate"))

    assert result["createdCount"] == 2


@pytest.mark.parametrize("file_name", ["plain.csv", "jobber.csv", "google-contacts.csv", "android.vcf"])
async def test_importing_a_file_twice_adds_nothing(pro_client, file_name):
    await import_file(pro_client, read_fixture(file_name))

    result = await import_file(pro_client, read_fixture(file_name))

    assert result["createdCount"] == 0


async def test_importing_two_previews_of_one_file_adds_it_once(pro_client):
    first_rows = await preview_rows(pro_client, read_fixture("plain.csv"))
    second_rows = await preview_rows(pro_client, read_fixture("plain.csv"))
    await import_rows(pro_client, first_rows)

    assert await import_rows(pro_client, second_rows) == {"createdCount": 0, "existingCount": 3}


async def test_row_of_a_since_renamed_customer_is_a_duplicate(owner_client):
    customer = await import_one_customer(owner_client)
    await patch_record(owner_client, f"/customers/{customer['id']}", name="Petra Roth")

    [row] = await preview_rows(owner_client, "Name\nPetra Lind")

    assert (row["reason"]["code"], row["reason"]["matchedName"]) == ("already_imported", "Petra Roth")


async def test_deleted_customer_can_be_imported_again(owner_client):
    customer = await import_one_customer(owner_client)
    await owner_client.delete(f"/customers/{customer['id']}")

    assert (await import_file(owner_client, "Name\nPetra Lind"))["createdCount"] == 1


async def test_row_of_a_since_merged_customer_is_a_duplicate(owner_client):
    customer = await import_one_customer(owner_client)
    kept = await create_customer(owner_client, name="Lindhof")
    await owner_client.post(f"/customers/{kept['id']}/merge", json={"otherId": customer["id"]})

    [row] = await preview_rows(owner_client, "Name\nPetra Lind")

    assert (row["status"], row["reason"]["matchedName"]) == ("duplicate", "Lindhof")
