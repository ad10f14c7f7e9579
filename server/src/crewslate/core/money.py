from decimal import ROUND_HALF_UP, Decimal


def round_to_cents(amount: Decimal) -> int:
    """Round `amount`, which is in cents, half up to a whole cent."""
    return int(amount.to_integral_value(ROUND_HALF_UP))
