import textwrap
from decimal import Decimal

BRAZILIAN_SEPARATORS = str.maketrans(",.", ".,")
TRAILING_PUNCTUATION = " ,;:.-·/("


def shorten_text(text: str, max_length: int) -> str:
    """Cut `text` at a word to at most `max_length` characters, the ellipsis included."""
    shortened = textwrap.shorten(text, max_length, placeholder="…")
    if not shortened.endswith("…"):
        return shortened
    return shortened.removesuffix("…").rstrip(TRAILING_PUNCTUATION) + "…"


def join_present(separator: str, *parts: str | None) -> str:
    return separator.join(filter(None, parts))


def format_number(value: Decimal, decimal_count: int) -> str:
    return f"{value:,.{decimal_count}f}".translate(BRAZILIAN_SEPARATORS)


def format_money(amount: Decimal) -> str:
    return f"R$ {format_number(amount, 2)}"


def format_cnpj(cnpj: str) -> str:
    return f"{cnpj[:2]}.{cnpj[2:5]}.{cnpj[5:8]}/{cnpj[8:12]}-{cnpj[12:]}"
