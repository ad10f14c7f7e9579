"""Keys under which differently spelled values compare equal."""

import re
import unicodedata

import phonenumbers

_UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
_SEPARATOR_PATTERN = re.compile(r"[\s.,;:/()&+'’\"-]+")


def build_text_key(text: str) -> str:
    """Ignores case, accents, spacing and punctuation."""
    folded_text = unicodedata.normalize("NFKC", text).casefold().translate(_UMLAUT_SPELLINGS)
    unaccented_text = _ACCENT_PATTERN.sub("", unicodedata.normalize("NFD", folded_text))
    return _SEPARATOR_PATTERN.sub(" ", unaccented_text).strip() or text


def build_name_key(name: str) -> str:
    """Also ignores word order, so that `Lind, Petra` equals `Petra Lind`."""
    return " ".join(sorted(build_text_key(name).split()))


def build_phone_key(phone: str, country_code: str) -> str:
    """Equal for the international form of a number and its national form in `country_code`."""
    try:
        number = phonenumbers.parse(phone, country_code)
    except phonenumbers.NumberParseException:
        return phone
    return f"+{number.country_code} {number.national_number} {number.extension or ''}"
