import pytest

from tests.customers.import_support import get_preview, preview_customers, preview_rows, remove_empty_fields


def build_card(*lines, version="3.0"):
    return "\r\n".join(["BEGIN:VCARD", f"VERSION:{version}", "N:Lind;Petra;;;", *lines, "END:VCARD", ""])


async def preview_contacts(client, contacts):
    response = await client.post("/customers/import/contacts/preview", json={"contacts": contacts})
    return remove_empty_fields(response.raise_for_status().json()["rows"])


@pytest.mark.parametrize(
    ("version", "lines", "expected_fields"),
    [
        ("2.1", ["ORG:Roth, Weber & Partner"], {"company": "Roth, Weber & Partner"}),
        ("2.1", ["NOTE:Dog, friendly; ring twice"], {"notes": "Dog, friendly; ring twice"}),
        ("2.1", ["NOTE;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:T=FCr=0D=0A=", "links"], {"notes": "Tür\nlinks"}),
        ("2.1", ["NOTE;ENCODING=QUOTED-PRINTABLE:T=C3=  ", "=BCr"], {"notes": "Tür"}),
        ("2.1", ["PHOTO;ENCODING=BASE64;JPEG:/9j/", " 4AAQ", ""], {}),
        ("2.1", ["TEL;FAX:030 111", "TEL;CELL:0171 222"], {"phone": "0171 222", "notes": "Fax: 030 111"}),
        ("3.0", [r"NOTE:Dog\, frien", r" dly\nRing\; wait"], {"notes": "Dog, friendly\nRing; wait"}),
        ("3.0", ["ADR;TYPE=HOME:;;Seeweg 2;Potsdam;;14467;"], {"address": "Seeweg 2\n14467 Potsdam"}),
        ("3.0", ["CATEGORIES:Garden,myContacts"], {"tags": ["Garden"]}),
        (
            "3.0",
            ["TEL:030 111", "item1.TEL:030 222", "item1.X-ABLabel:_$!<Assistant>!$_"],
            {"phone": "030 111", "contacts": [{"label": "Assistant", "phone": "030 222"}]},
        ),
        (
            "4.0",
            ['TEL;VALUE=uri;TYPE="voice,home":tel:+49-30-111', "TEL;VALUE=uri;PREF=1:tel:+49-30-222"],
            {"phone": "+49-30-222", "contacts": [{"label": "Home", "phone": "+49-30-111"}]},
        ),
    ],
)
async def test_vcard_properties_fill_the_customer_fields(owner_client, version, lines, expected_fields):
    customers = await preview_customers(owner_client, build_card(*lines, version=version))

    assert customers == [{"name": "Petra Lind"} | expected_fields]


async def test_preview_names_the_unused_vcard_properties(owner_client):
    preview = await get_preview(owner_client, build_card("BDAY:1980-03-21", "PHOTO;ENCODING=b:/9j/"))

    assert preview["unusedProperties"] == ["BDAY", "PHOTO"]


@pytest.mark.parametrize("bad_card", [build_card("no property"), "BEGIN:VCARD\r\nFN:Truncated\r\n"])
async def test_unreadable_card_does_not_stop_the_file(owner_client, bad_card):
    rows = await preview_rows(owner_client, bad_card + build_card())

    assert [row["status"] for row in rows] == ["invalid", "new"]


async def test_phone_contact_with_unvalidated_text_becomes_a_valid_customer(owner_client):
    contact = {
        "name": " Petra\x00 Lind ",
        "company": None,
        "phones": [
            {"value": "\u202a+49 171 3920011\u202c"},
            {"value": "0171 3920011"},
            {"label": "work", "value": "030 1"},
        ],
        "emails": [{"label": None, "value": "petra at lind"}],
        "addresses": [{"label": "home", "value": None}],
        "note": "",
    }

    [row] = await preview_contacts(owner_client, [contact])

    assert row["customer"] == {
        "name": "Petra Lind",
        "phone": "+49 171 3920011",
        "contacts": [{"label": "work", "phone": "030 1"}],
        "notes": "E-mail: petra at lind",
    }


async def test_phone_contacts_get_the_statuses_of_file_rows(owner_client):
    rows = await preview_contacts(owner_client, [{"name": "Petra"}, {"name": "PETRA"}, {"name": None}])

    assert [row["status"] for row in rows] == ["new", "duplicate", "invalid"]


@pytest.mark.parametrize("line_end", ["\n", "\r", "\r\r\n"])
async def test_cards_are_read_with_any_line_end(owner_client, line_end):
    card = build_card("NOTE;ENCODING=QUOTED-PRINTABLE:T=C3=", "=BCr", version="2.1").replace("\r\n", line_end)

    assert await preview_customers(owner_client, line_end + card * 2) == [{"name": "Petra Lind", "notes": "Tür"}] * 2
