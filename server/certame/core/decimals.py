from decimal import Decimal

CENT = Decimal("0.01")


def count_decimals(value: Decimal) -> int:
    return len(f"{value:f}".partition(".")[2].rstrip("0"))
