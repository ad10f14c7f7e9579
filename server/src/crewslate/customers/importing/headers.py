"""Maps a column header to a customer field through one table of synonyms."""

import re
from dataclasses import dataclass

from crewslate.core.fields import MAX_LINE_LENGTH
from crewslate.customers.comparison import build_text_key
from crewslate.customers.importing.schemas import ColumnField

# A synonym is a header in lower case, without its spaces, punctuation, numbers, qualifiers and filler words.
_SYNONYMS_BY_FIELD: dict[ColumnField, str] = {
    "name": "name fullname displayname customer client kunde kundenname anzeigename vollstaendigername nom nombre naam",
    "firstName": "firstname first givenname forename vorname prenom voornaam",
    "middleName": "middlename additionalname vornamen",
    "lastName": "lastname last familyname surname nachname familienname apellido apellidos cognome achternaam",
    "company": "company companyname business businessname organization organizationname organisation organisationname "
    "accountname firma firmenname unternehmen societe entreprise empresa azienda bedrijf",
    "email": "email emails emailaddress emailaddresses emailid mail emailadresse mailadresse courriel correo",
    "phone": "phone phones telephone tel mobile cell cellphone landline companyphone carphone telefon telefonnummer "
    "telefonfirma rufnummer festnetz mobil mobiltelefon mobilnummer handy handynummer haupttelefon autotelefon "
    "businessnumber portable telefono movil telefoon",
    "address": "address fulladdress formatted postaladdress adresse anschrift rechnungsadresse direccion adres",
    "street": "street streetaddress streetline addressline extendedaddress box house strasse str "
    "hausnummer hausnr strassehausnummer strassehausnr adresszusatz postfach rue straat",
    "postalCode": "postalcode postcode zip zipcode zippostalcode plz postleitzahl codepostal",
    "city": "city town towncity suburb ort stadt wohnort plzort ville ciudad plaats",
    "region": "region state province stateprovince county bundesland bundeslandkanton kanton",
    "country": "country countryregion land landregion pays pais",
    "notes": "notes note comments comment remarks memo description notiz notizen bemerkung bemerkungen kommentar",
    "vatId": "vat vatid vatregistration taxid taxnumber ustid ustidnr umsatzsteuerid tva",
    "tags": "tags tag labels categories category groups groupmembership kategorie kategorien stichwoerter",
}
_SYNONYMS_BY_QUALIFIER = {
    "Main": "main primary default",
    "Mobile": "mobile cell mobil",
    "Work": "work business office geschaeftlich",
    "Home": "home privat",
    "Other": "other additional alt alternate alternative secondary weitere weiterer weiteres",
    "Billing": "billing bill invoice mailing po",
    "Shipping": "shipping ship delivery sa",
    "Service": "service property",
    "Site": "site",
    "Contact": "contact person kontakt ansprechpartner",
}
_FILLER_WORDS = {"customer", "client", "value", "number", "numbers", "no", "nr", "to", "and", "und"}
_FIELD_BY_SYNONYM = {synonym: field for field, text in _SYNONYMS_BY_FIELD.items() for synonym in text.split()}
_QUALIFIER_BY_WORD = {word: qualifier for qualifier, text in _SYNONYMS_BY_QUALIFIER.items() for word in text.split()}

ADDRESS_FIELDS: tuple[ColumnField, ...] = ("address", "street", "postalCode", "city", "region", "country")
_CONTACT_FIELDS: dict[ColumnField, ColumnField] = {
    "name": "contactName",
    "firstName": "contactName",
    "lastName": "contactName",
    "phone": "contactPhone",
    "email": "contactEmail",
}
_SITE_FIELDS: dict[ColumnField, ColumnField] = {
    "name": "siteLabel",
    "address": "siteAddress",
    "notes": "siteAccessNote",
}

_CAMEL_CASE_BOUNDARY_PATTERN = re.compile(r"(?<=[a-z])(?=[A-Z])|(?<=[A-Z])(?=[A-Z][a-z])")
# German headers offer grammatical endings after a slash: `Weiteres/r Bundesland`.
_ENDING_PATTERN = re.compile(r"/[a-z]\b", re.IGNORECASE)


@dataclass(frozen=True)
class Column:
    """`qualifier` and `number` tell which columns belong together: `Billing Street 2` has `Billing` and `2`."""

    header: str
    field: ColumnField
    qualifier: str
    number: str


def parse_header(header: str) -> Column:
    header = header[:MAX_LINE_LENGTH]
    text = build_text_key(_CAMEL_CASE_BOUNDARY_PATTERN.sub(" ", _ENDING_PATTERN.sub("", header)))
    words = re.findall(r"[^\W\d_]+", text)
    number = next(iter(re.findall(r"\d+", text)), "")
    qualifier = next((_QUALIFIER_BY_WORD[word] for word in words if word in _QUALIFIER_BY_WORD), "")
    # A question heads a yes/no column: `Address 1 Billing?`.
    field = "unused" if header.endswith("?") else _find_field(words)
    if qualifier == "Contact" and number:
        field = _CONTACT_FIELDS.get(field, "unused")
    elif qualifier == "Site" or (qualifier == "Service" and field == "name"):
        field = _SITE_FIELDS.get(field, field)
    return Column(header, field, qualifier, number)


def _find_field(words: list[str]) -> ColumnField:
    significant_words = [word for word in words if word not in _FILLER_WORDS]
    unqualified_words = [word for word in significant_words if word not in _QUALIFIER_BY_WORD]
    for candidate_words in (words, significant_words, unqualified_words):
        if field := _FIELD_BY_SYNONYM.get("".join(candidate_words)):
            return field

    qualifiers = {_QUALIFIER_BY_WORD.get(word) for word in words}
    is_number = not {"number", "no", "nr"}.isdisjoint(words)
    match unqualified_words:
        case ["address", *part_words]:  # `Address 1 - City`
            return _FIELD_BY_SYNONYM.get("".join(part_words), "unused")
        case ["access", "note" | "notes"]:
            return "notes"
        case [] if is_number and qualifiers & {"Main", "Work", "Home", "Other", "Contact"}:  # `Home Number`
            return "phone"
        case [] if "Contact" in qualifiers:  # `Contact Person`
            return "name"
    return "unused"
