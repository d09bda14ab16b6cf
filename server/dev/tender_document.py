from functools import cache
from pathlib import Path

from dev.pdf import build_pdf

TEXT_PATH = Path(__file__).with_name("tender_document.txt")
PAGE_SEPARATOR = "\n---\n"


@cache
def build_tender_pdf() -> bytes:
    """Return an invented tender document that has the usual clauses."""
    return build_pdf(TEXT_PATH.read_text(encoding="utf-8").split(PAGE_SEPARATOR))
