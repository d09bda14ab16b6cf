"""The keys by which awards are grouped into suppliers, buyers and products."""

from functools import lru_cache
from typing import NamedTuple

from certame.classification.item_names import MAX_READ_LENGTH, extract_item_name
from certame.classification.products import build_product_keys
from certame.core.cnpj import get_cnpj_root
from certame.core.text import fold_words, normalize_tokens
from certame.notices.casing import capitalize_first, format_sentence

# Marks the key of a party whose source states no CNPJ.
NAME_KEY_PREFIX = "~"
MAX_KEY_LENGTH = 150
MAX_ACRONYM_LENGTH = 4


class Product(NamedTuple):
    key: str
    name: str
    sector_id: str | None


def build_supplier_key(cnpj: str | None, name: str | None = None) -> str | None:
    """The branches of a company share the root of their CNPJ, and so one key."""
    return get_cnpj_root(cnpj) if cnpj else _build_name_key(name)


def build_buyer_key(cnpj: str | None, name: str | None = None) -> str | None:
    return cnpj or _build_name_key(name)


def identify_product(description: str) -> Product | None:
    """Return the product of an item without its specification: "Pneu" for "PNEU 175/70 R13"."""
    # The rest is never read, and would be kept in the keys of the classifier's caches.
    description = description[:MAX_READ_LENGTH]
    if not (product_keys := build_product_keys(description)):
        return None
    sector, phrase = product_keys[0]
    return _build_product(extract_item_name(description), phrase, sector.id if sector else None)


def format_item_name(name: str) -> str:
    """Return "Carne suína" for "CARNE SUÍNA" and for "Carne Suína"."""
    words = format_sentence(name).split()
    return capitalize_first(
        " ".join(word.lower() if _is_plain_word(word) else word for word in words)
    )


def _is_plain_word(word: str) -> bool:
    return word.isalpha() and (word.istitle() or len(word) > MAX_ACRONYM_LENGTH)


@lru_cache(maxsize=10_000)
def _build_product(item_name: str, phrase: str, sector_id: str | None) -> Product:
    words, tokens = item_name.split(), phrase.split()
    word_count = next(
        (index for index, word in enumerate(words, 1) if tokens[-1] in normalize_tokens(word)),
        len(words),
    )
    # "Sulfato de amicacina" and "sulfato de zinco" have one phrase, but are two products.
    complement = words[word_count : word_count + 2]
    if len(tokens) == 1 and len(complement) == 2 and complement[0].lower() == "de":
        tokens += normalize_tokens(complement[1])
        word_count += 2
    key = f"{sector_id or ''}:{' '.join(tokens)}"[:MAX_KEY_LENGTH]
    return Product(key, format_item_name(" ".join(words[:word_count])) or phrase, sector_id)


@lru_cache(maxsize=10_000)
def _build_name_key(name: str | None) -> str | None:
    words = fold_words(name or "")
    return NAME_KEY_PREFIX + words[:MAX_KEY_LENGTH] if words else None
