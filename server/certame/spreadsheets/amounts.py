"""Reads numbers that are written with Brazilian or English separators."""

import re
from collections.abc import Iterable
from decimal import Decimal

AMOUNT_PATTERNS = {
    ",": re.compile(r"([1-9]\d{0,2}(\.\d{3})+|\d*)(,\d+)?"),
    ".": re.compile(r"([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d+)?"),
}


def list_fitting_separators(digits: str) -> list[str]:
    """Return the decimal separators with which `digits` is a number."""
    return [
        separator
        for separator, pattern in AMOUNT_PATTERNS.items()
        if digits and pattern.fullmatch(digits)
    ]


def find_evident_separators(numbers: Iterable[str]) -> set[str]:
    """Return the decimal separators of those `numbers` that have only one reading."""
    fitting_separators = map(list_fitting_separators, numbers)
    return {separators[0] for separators in fitting_separators if len(separators) == 1}


def parse_amount(digits: str, decimal_separator: str) -> Decimal:
    """`decimal_separator` decides only for digits such as 1.234. Raise ValueError if malformed."""
    separators = list_fitting_separators(digits)
    if not separators:
        raise ValueError(f"digits {digits!r} are not an amount")
    separator = decimal_separator if decimal_separator in separators else separators[0]
    integer, _, fraction = digits.partition(separator)
    return Decimal(f"0{re.sub('[.,]', '', integer)}.{fraction}")
