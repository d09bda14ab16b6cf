"""Reads the amounts of a cost column, written with Brazilian or English separators."""

import re
from collections.abc import Iterable
from decimal import Decimal

from certame.core.decimals import CENT
from certame.spreadsheets.amounts import find_evident_separators, parse_amount

MAX_COST = 999_999_999_999
COST_PRECISION = Decimal("0.0001")
# An amount, which can have a currency before it and a unit after it: "R$ 12,50/kg".
CELL_PATTERN = re.compile(r"'?(?:R\$|BRL)? ?([\d.,][\d., ]{0,30}?) ?(?:R\$|BRL|/? ?[^\W\d]+\.?)?")


def find_decimal_separator(cells: Iterable[str]) -> str:
    """Return the separator that reads 1.234 and 1,234: the comma, unless only a point fits."""
    return "." if find_evident_separators(map(_extract_digits, cells)) == {"."} else ","


def parse_cost(cell: str, decimal_separator: str) -> Decimal | None:
    """Return None for zero and for text such as "sob consulta". Raise ValueError if malformed."""
    if not any(map(str.isdigit, cell)):
        return None
    cost = parse_amount(_extract_digits(cell), decimal_separator)
    if cost > MAX_COST:
        raise ValueError(f"cost {cell!r} exceeds {MAX_COST}")
    has_whole_cents = cost.quantize(COST_PRECISION) % CENT == 0
    return cost.quantize(CENT if has_whole_cents else COST_PRECISION) or None


def _extract_digits(cell: str) -> str:
    match = CELL_PATTERN.fullmatch(cell)
    return match[1].replace(" ", "") if match else ""
