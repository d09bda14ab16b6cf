"""Finds the catalog product that a tender's item asks for."""

import re
from collections import defaultdict
from collections.abc import Mapping
from functools import lru_cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.catalog.models import MAX_ITEM_COUNT, CatalogItem
from certame.classification.item_names import extract_item_name, remove_item_prefix
from certame.core.text import normalize_tokens

MEASURE_PATTERN = re.compile(
    r"(\d+(?:[.,]\d+)?) ?(litros?|lts?|l|ml|mg|gramas?|gr?|quilos?|kg|mm|cm|m)\b", re.IGNORECASE
)
MEASURES_BY_SPELLING = {"litro": "l", "lt": "l", "grama": "g", "gr": "g", "quilo": "kg"}
# "Papel higiênico" is not "Papel", but "Luva nitrílica azul" can be "Luva nitrílica".
DEFINING_WORD_COUNT = 2


def match_products(
    session: Session, org_id: UUID, descriptions: Mapping[int, str]
) -> dict[int, UUID]:
    """Return a product for each description that has every word of exactly one longest name.

    A wrong product brings a wrong cost, so an item with any doubt gets none.
    """
    products_by_head = defaultdict(list)
    if descriptions:
        statement = select(CatalogItem.id, CatalogItem.name).filter_by(org_id=org_id)
        for product_id, name in session.execute(statement):
            if words := _split_product_name(name):
                products_by_head[words[0]].append((product_id, words))
    if not products_by_head:
        return {}
    matches = {}
    for number, description in descriptions.items():
        name_words = _split_words(extract_item_name(description))[:DEFINING_WORD_COUNT]
        products = products_by_head.get(name_words[0], []) if name_words else []
        if products and (match := _choose_product(products, name_words, description)):
            matches[number] = match
    return matches


def _choose_product(
    products: list[tuple[UUID, tuple[str, ...]]], name_words: list[str], description: str
) -> UUID | None:
    item_words = set(_split_words(remove_item_prefix(description)))
    ids_by_length = defaultdict(list)
    for product_id, words in products:
        if item_words.issuperset(words) and all(word in words for word in name_words):
            ids_by_length[len(set(words))].append(product_id)
    best_ids = ids_by_length[max(ids_by_length, default=0)]
    return best_ids[0] if len(best_ids) == 1 else None


# Each read of a sheet that is not started compares its items with the whole catalog.
@lru_cache(maxsize=2 * MAX_ITEM_COUNT)
def _split_product_name(name: str) -> tuple[str, ...]:
    return tuple(_split_words(name))


def _split_words(text: str) -> list[str]:
    return normalize_tokens(MEASURE_PATTERN.sub(_join_measure, text))


def _join_measure(match: re.Match[str]) -> str:
    """Return one word, so that "100 L" is not found in "50 litros, com 100 unidades"."""
    spelling = match[2].lower().removesuffix("s")
    return f" {re.sub('[.,]', 'p', match[1])}{MEASURES_BY_SPELLING.get(spelling, spelling)} "
