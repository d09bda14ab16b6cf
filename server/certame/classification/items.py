"""Classifies the items of a notice. Its object and its other items decide an ambiguous name."""

from collections import defaultdict
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from certame.classification.item_context import ItemContext
from certame.classification.item_lexicon import load_item_lexicon
from certame.classification.item_names import extract_item_name
from certame.classification.item_reader import read_item
from certame.classification.meanings import Meaning
from certame.classification.taxonomy import Sector
from certame.classification.trade_lexicon import is_typical_product

# With fewer distinct names and a smaller share of the list, a sector's items are isolated.
MIN_ESTABLISHED_NAME_COUNT = 3
MIN_ESTABLISHED_SHARE = 0.25
# A word that more sectors use, such as "plástico", says nothing about an item.
MAX_MODIFIER_SECTOR_COUNT = 4


class ItemClass(NamedTuple):
    name: str
    # Empty for an unknown item and for an input.
    sectors: tuple[Sector, ...]
    # The contractor of a work or a service buys the item, so it is no product of the tender.
    is_input: bool


def classify_items(object_text: str, descriptions: Sequence[str]) -> list[ItemClass]:
    """Return the class of each item of one notice, in the order of `descriptions`."""
    return list(_classify_items(object_text, tuple(descriptions)))


# A notice's items are classified for its codes and, right after, for its indexes.
@lru_cache(maxsize=2)
def _classify_items(object_text: str, descriptions: tuple[str, ...]) -> list[ItemClass]:
    meanings = [read_item(description) for description in descriptions]
    context = ItemContext(object_text, meanings)
    sector_lists = [context.resolve_meaning(meaning) for meaning in meanings]
    established = _find_established_sectors(meanings, sector_lists).union(context.subjects.sectors)
    specialty_ids = {id_ for sector in context.subjects.sectors for id_ in sector.includes}
    items = []
    for description, meaning, sectors in zip(descriptions, meanings, sector_lists, strict=True):
        if is_input := context.is_input(meaning.phrase, sectors):
            sectors = ()
        elif not established.issuperset(sectors):
            sectors = _confirm_isolated_item(meaning, sectors, established, specialty_ids)
        items.append(ItemClass(extract_item_name(description), sectors, is_input))
    return items


def _find_established_sectors(
    meanings: Sequence[Meaning], sector_lists: Sequence[tuple[Sector, ...]]
) -> set[Sector]:
    """Return the sectors that have several products in the list, or a large part of it."""
    phrases_by_sector = defaultdict(list)
    for meaning, sectors in zip(meanings, sector_lists, strict=True):
        for sector in sectors:
            phrases_by_sector[sector].append("" if meaning.is_weak else meaning.phrase)
    return {
        sector
        for sector, phrases in phrases_by_sector.items()
        if len(set(phrases) - {""}) >= MIN_ESTABLISHED_NAME_COUNT
        or len(phrases) >= MIN_ESTABLISHED_SHARE * len(meanings)
    }


def _confirm_isolated_item(
    meaning: Meaning, sectors: tuple[Sector, ...], established: set[Sector], specialty_ids: set[str]
) -> tuple[Sector, ...]:
    """Return the sectors of an item that is nearly alone in them, and so often misread.

    It must be a typical product of the sector, or else the sector a specialty of the object's, and
    have no modifier of the list's own trades.
    """
    for word in meaning.modifiers:
        word_sectors = load_item_lexicon().sectors_by_word.get(word, set())
        is_specific = len(word_sectors) <= MAX_MODIFIER_SECTOR_COUNT
        if is_specific and word_sectors.isdisjoint(sectors) and word_sectors & established:
            return ()
    if meaning.is_weak:
        return ()
    return tuple(
        sector
        for sector in sectors
        if sector in established
        or sector.id in specialty_ids
        or is_typical_product(meaning.phrase, sector)
    )
