import re

_CITY_FIRST_COUNTRY_CODES = {"AU", "CA", "GB", "IE", "IN", "NZ", "US", "ZA"}


def format_address(*, street: str, postal_code: str, city: str, region: str, country: str, country_code: str) -> str:
    """Join the parts into lines. `country_code` is the business's, and decides the order where the parts do not."""
    has_state_code = re.fullmatch("[A-Z]{2,3}", region)
    has_alphanumeric_postal_code = re.match(r"[A-Z]{1,2}\d", postal_code)
    if country_code in _CITY_FIRST_COUNTRY_CODES or has_state_code or has_alphanumeric_postal_code:
        lines = [street, " ".join(filter(None, [city, region, postal_code])), country]
    else:
        lines = [street, f"{postal_code} {city}".strip(), "" if region == city else region, country]
    return "\n".join(filter(None, lines))
