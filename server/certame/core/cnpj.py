"""The company tax id, in its numeric and alphanumeric forms."""

import re

CNPJ_PATTERN = re.compile(r"[0-9A-Z]{12}[0-9]{2}")
MASK_PATTERN = re.compile(r"[\s./-]")
CHECK_DIGIT_WEIGHTS = (6, 5, 4, 3, 2, 9, 8, 7, 6, 5, 4, 3, 2)
CNPJ_ROOT_LENGTH = 8


def normalize_cnpj(text: str) -> str:
    return MASK_PATTERN.sub("", text).upper()


def get_cnpj_root(cnpj: str) -> str:
    """Return the part that a company's head office and its branches share."""
    return cnpj[:CNPJ_ROOT_LENGTH]


def is_valid_cnpj(cnpj: str) -> bool:
    # All zeros passes the checksum.
    if not CNPJ_PATTERN.fullmatch(cnpj) or cnpj == "0" * 14:
        return False
    return cnpj[12:] == _compute_check_digit(cnpj[:12]) + _compute_check_digit(cnpj[:13])


def _compute_check_digit(characters: str) -> str:
    weights = CHECK_DIGIT_WEIGHTS[-len(characters) :]
    values = [ord(character) - ord("0") for character in characters]
    remainder = sum(value * weight for value, weight in zip(values, weights, strict=True)) % 11
    return "0" if remainder < 2 else str(11 - remainder)
