"""Recognizes a control number, or a PNCP link, in pasted text."""

import re
from urllib.parse import unquote

CNPJ_PATTERN = r"(?P<cnpj>[0-9A-Z]{12}[0-9]{2})"
YEAR_PATTERN = r"(?P<year>[0-9]{4})"
SEQUENCE_PATTERN = r"(?P<sequence>[0-9]{1,9})"
REFERENCE_PATTERNS = (
    re.compile(rf"{CNPJ_PATTERN}\s*-\s*1\s*-\s*{SEQUENCE_PATTERN}\s*[/-]\s*{YEAR_PATTERN}"),
    re.compile(rf"/{CNPJ_PATTERN}/(?:COMPRAS/)?{YEAR_PATTERN}/{SEQUENCE_PATTERN}"),
)


def find_control_number(text: str) -> str | None:
    text = unquote(text).upper()
    for pattern in REFERENCE_PATTERNS:
        if match := pattern.search(text):
            return f"{match['cnpj']}-1-{int(match['sequence']):06d}/{match['year']}"
    return None
