"""Turns a description into the terms by which awards are indexed and compared."""

import re
from decimal import Decimal
from itertools import dropwhile, takewhile

from certame.core.text import STOP_WORDS, fold_accents, normalize_tokens, normalize_word

MAX_TERM_COUNT = 40
MAX_DESCRIPTION_LENGTH = 600
NUMBER_PATTERN = r"[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?(?!\d)|\d+(?:[.,]\d+)?"
# A letter keeps the digits that follow it (a4, b12), and a number drops its unit (500mg).
TERM_PATTERN = re.compile(rf"(?P<number>{NUMBER_PATTERN})|[a-wyz]\d{{1,3}}\b|[a-z]+")
THOUSANDS_PATTERN = re.compile(r"[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?")
# The agency's own numbering: "Lote 1 - ", "(ID140715) ", "0012345 - ".
PREFIX_PATTERN = re.compile(
    r"^(?:\W*(?:(?:lote|item|id|cod|codigo|br|catmat)\W*\d[\d.]*|\d[\d.]*\s*[-:)]|\d{4,}))+"
)
# The catalog's attribute names, and words that say nothing about the product.
FILLER_WORDS = frozenset(
    normalize_tokens(
        "adicional anexo aplicação apresentação aquisição característica composição concentração "
        "conforme descrição detalhada dosagem edital especificação farmacêutica forma item lote "
        "material referência termo tipo uso x"
    )
)
# What comes before a product's name: "Contratação de empresa especializada em dedetização".
OPENING_WORDS = frozenset(
    normalize_tokens(
        "ampla concorrência contratação cota empresa especializada exclusiva fornecimento "
        "medicamento prestação principal produto reservada serviço"
    )
)
# The catalog names many products after their category: "Fruta, tipo: banana".
CATEGORY_WORDS = frozenset(
    normalize_tokens(
        "aparelho bebida cloridrato condimento conjunto equipamento forno fruta in jogo kit legume "
        "leguminosa máquina natura natural reagente solução sulfato variedade verdura"
    )
)


def extract_terms(description: str) -> list[str]:
    """Return the distinct words and numbers of `description`, in order."""
    text = PREFIX_PATTERN.sub("", fold_accents(description[:MAX_DESCRIPTION_LENGTH]))
    terms = [term for term in split_terms(text) if term not in FILLER_WORDS]
    terms = list(dropwhile(OPENING_WORDS.__contains__, terms)) or terms
    return list(dict.fromkeys(terms))[:MAX_TERM_COUNT]


def list_search_terms(description_terms: list[str], unit_label: str) -> list[str]:
    words = [term for term in description_terms if not is_number(term)]
    category_count = len(list(takewhile(CATEGORY_WORDS.__contains__, words)))
    first_words = words[: category_count + 1]
    unit_terms = split_terms(fold_accents(unit_label))
    return list(
        dict.fromkeys([*map(mark_first_word, first_words), *description_terms, *unit_terms])
    )


def mark_first_word(term: str) -> str:
    """The first word names the product: rice, unlike a biscuit with rice flour."""
    return f"^{term}"


def split_terms(folded_text: str) -> list[str]:
    return [
        f"{parse_number(match[0]):f}" if match["number"] else normalize_word(match[0])
        for match in TERM_PATTERN.finditer(folded_text)
        if match[0] not in STOP_WORDS
    ]


def parse_number(text: str) -> Decimal:
    """Read "1.000,50", "2,5" or "2.5"."""
    if THOUSANDS_PATTERN.fullmatch(text):
        text = text.replace(".", "")
    return Decimal(text.replace(",", ".")).normalize()


def is_number(term: str) -> bool:
    return term[0].isdigit()
