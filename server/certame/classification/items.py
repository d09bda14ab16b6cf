"""Classifies the items of a notice. Its object and its other items decide an ambiguous name."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

from certame.classification.item_lexicon import load_item_lexicon
from certame.classification.item_names import extract_item_name
from certame.classification.item_reader import read_item
from certame.classification.meanings import Meaning, choose_sectors, count_support
from certame.classification.parser import MAX_OBJECT_LENGTH, parse_subjects
from certame.classification.subjects import Confidence, Subjects
from certame.classification.taxonomy import Sector

# The object counts as this many items of each of its sectors.
OBJECT_WEIGHT = 3
# An ambiguous name needs this many items of one of its sectors, and this share of the list.
MIN_SUPPORT_COUNT = 2
MIN_SUPPORT_SHARE = 0.15
# The share of the list that lets a sector absorb one-word names, and then unknown names too.
MIN_DOMINANT_SHARE = 0.5
MIN_UNIFORM_SHARE = 0.85


class ItemClass(NamedTuple):
    name: str
    # Empty for an unknown item and for an input.
    sectors: tuple[Sector, ...]
    # The contractor of a work or a service buys the item, so it is no product of the tender.
    is_input: bool


def classify_items(object_text: str, descriptions: Sequence[str]) -> list[ItemClass]:
    """Return the class of each item of one notice, in the order of `descriptions`."""
    meanings = [read_item(description) for description in descriptions]
    context = ItemContext(parse_subjects(object_text[:MAX_OBJECT_LENGTH]), meanings)
    items = []
    for description, meaning in zip(descriptions, meanings, strict=True):
        sectors = context.resolve_meaning(meaning)
        is_input = context.is_input(sectors)
        items.append(
            ItemClass(extract_item_name(description), () if is_input else sectors, is_input)
        )
    return items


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
