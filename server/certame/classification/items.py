"""Classifies the items of a notice. Its object and its other items decide an ambiguous name."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from functools import lru_cache
from operator import attrgetter
from typing import NamedTuple

from certame.classification.item_lexicon import load_item_lexicon
from certame.classification.item_names import extract_item_name
from certame.classification.item_reader import read_item
from certame.classification.meanings import Meaning, choose_sectors, count_support
from certame.classification.parser import MAX_OBJECT_LENGTH, parse_subjects
from certame.classification.subjects import Confidence, Subjects
from certame.classification.taxonomy import Sector
from certame.classification.trade_lexicon import is_typical_product

# The object counts as this many items of each of its sectors.
OBJECT_WEIGHT = 3
# An ambiguous name needs this many items of one of its sectors, and this share of the list.
MIN_SUPPORT_COUNT = 2
MIN_SUPPORT_SHARE = 0.15
# The share of the list that lets a sector absorb one-word names, and then unknown names too.
MIN_DOMINANT_SHARE = 0.5
MIN_UNIFORM_SHARE = 0.85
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
    context = ItemContext(parse_subjects(object_text[:MAX_OBJECT_LENGTH]), meanings)
    sector_lists = [context.resolve_meaning(meaning) for meaning in meanings]
    established = _find_established_sectors(meanings, sector_lists).union(context.subjects.sectors)
    items = []
    for description, meaning, sectors in zip(descriptions, meanings, sector_lists, strict=True):
        if is_input := context.is_input(sectors):
            sectors = ()
        elif not established.issuperset(sectors):
            sectors = _confirm_isolated_item(meaning, sectors, established)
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
    meaning: Meaning, sectors: tuple[Sector, ...], established: set[Sector]
) -> tuple[Sector, ...]:
    """Return the sectors of an item that is nearly alone in them, and so often misread.

    It keeps a sector only as a typical product, with no modifier of the list's own trades.
    """
    for word in meaning.modifiers:
        word_sectors = load_item_lexicon().sectors_by_word.get(word, set())
        is_specific = len(word_sectors) <= MAX_MODIFIER_SECTOR_COUNT
        if is_specific and word_sectors.isdisjoint(sectors) and word_sectors & established:
            return (min(word_sectors & established, key=attrgetter("id")),)
    return tuple(
        sector
        for sector in sectors
        if sector in established
        or (not meaning.is_weak and is_typical_product(meaning.phrase, sector))
    )


class ItemContext:
    """What a notice's object and its unambiguous items say about the others."""

    def __init__(self, subjects: Subjects, meanings: Sequence[Meaning]) -> None:
        self.subjects = subjects
        self.support: Counter[Sector] = count_support(meanings)
        if subjects.confidence >= Confidence.HINT:
            self.support.update(dict.fromkeys(subjects.sectors, OBJECT_WEIGHT))
        self.main_sector = max(self.support, key=self.support.__getitem__, default=None)
        main_count = max(self.support.values(), default=0)
        self.main_share = main_count / max(self.support.total(), 1)
        self.min_support = max(MIN_SUPPORT_COUNT, MIN_SUPPORT_SHARE * main_count)

    def resolve_meaning(self, meaning: Meaning) -> tuple[Sector, ...]:
        sectors = choose_sectors(meaning, self.support, self.min_support)
        main_sector = self.main_sector
        if main_sector not in self.subjects.sectors or main_sector is None:
            return sectors
        if not sectors:
            return (main_sector,) if self.main_share >= MIN_UNIFORM_SHARE else ()
        if sectors[0] in self.subjects.sectors:
            return sectors
        # Among spare parts, "ventilador" is one too.
        absorbed_sectors = load_item_lexicon().absorbed_sectors.get(main_sector, ())
        is_doubtful = " " not in meaning.phrase and self.main_share >= MIN_DOMINANT_SHARE
        if is_doubtful and sectors[0] in absorbed_sectors:
            return (main_sector,)
        # A vet's "dipirona" is a veterinary product.
        return tuple(sectors[0].follow_complement(main_sector)) or sectors

    def is_input(self, sectors: tuple[Sector, ...]) -> bool:
        kinds = {sector.kind for sector in self.subjects.sectors}
        if not kinds or "goods" in kinds or not set(sectors).isdisjoint(self.subjects.sectors):
            return False
        is_goods = not sectors or sectors[0].kind == "goods"
        return "works" in kinds or (is_goods and bool(self.subjects.mentions))
