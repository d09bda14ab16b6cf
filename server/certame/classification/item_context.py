"""What a notice's object and its unambiguous items say about its other items."""

import re
from collections.abc import Sequence

from certame.classification.item_lexicon import load_item_lexicon
from certame.classification.lexicon import load_lexicon
from certame.classification.meanings import Meaning, choose_sectors, count_support
from certame.classification.parser import MAX_OBJECT_LENGTH, parse_subjects
from certame.classification.subjects import Confidence
from certame.classification.taxonomy import Sector
from certame.core.text import fold_accents

# The object counts as this many items of each of its sectors.
OBJECT_WEIGHT = 3
# An ambiguous name needs this many items of one of its sectors, and this share of the main one's.
MIN_SUPPORT_COUNT = 2
MIN_SUPPORT_SHARE = 0.15
# The share of the items at which the object's sector overrides one-word and unknown names.
MIN_DOMINANT_SHARE = 0.5
MIN_UNIFORM_SHARE = 0.85
LABOR_PATTERN = re.compile(
    r"servic|obra|execu|engenharia|locac|reforma|constru|pavimenta|instalac|empresa.{0,30}manuten"
)


class ItemContext:
    def __init__(self, object_text: str, meanings: Sequence[Meaning]) -> None:
        object_text = object_text[:MAX_OBJECT_LENGTH]
        self.subjects = subjects = parse_subjects(object_text)
        self._support = count_support(meanings)
        # An object that is misread as a service has no such word, and lists only goods.
        self._hires_labor = bool(LABOR_PATTERN.search(fold_accents(object_text))) or any(
            sector.kind != "goods" for sector in self._support
        )
        # A guess from the context is too often wrong to decide an item.
        object_sectors = subjects.sectors if subjects.confidence >= Confidence.HINT else ()
        self._support.update(dict.fromkeys(object_sectors, OBJECT_WEIGHT))
        main_count = max(self._support.values(), default=0)
        self._min_support = max(MIN_SUPPORT_COUNT, MIN_SUPPORT_SHARE * main_count)
        self._main_sector = max(object_sectors, key=self._support.__getitem__, default=None)
        self._total_support = max(self._support.total(), 1)

    def resolve_meaning(self, meaning: Meaning) -> tuple[Sector, ...]:
        sectors = choose_sectors(meaning, self._support, self._min_support)
        main_sector = self._main_sector
        if main_sector is None or not set(sectors).isdisjoint(self.subjects.sectors):
            return sectors
        main_share = self._support[main_sector] / self._total_support
        if not sectors:
            return (main_sector,) if main_share >= MIN_UNIFORM_SHARE else ()
        is_only_subject = len(self.subjects.sectors) == 1 and bool(self.subjects.mentions)
        if not is_only_subject and main_share < MIN_DOMINANT_SHARE:
            return sectors
        # Among spare parts, "ventilador" is one too.
        overridden_sectors = load_item_lexicon().overridden_sectors.get(main_sector, ())
        if " " not in meaning.phrase and sectors[0] in overridden_sectors:
            return (main_sector,)
        # A vet's "dipirona" is a veterinary product.
        return tuple(sectors[0].follow_complement(main_sector)) or sectors

    def is_input(self, phrase: str, sectors: tuple[Sector, ...]) -> bool:
        """Whether an item is something that the contractor buys, or one step of the supply."""
        term = load_lexicon().get_word_term(phrase)
        if term and term.is_step and self.subjects.mentions:
            # The "treinamento" of a software contract is no tender for a school.
            return set(sectors).isdisjoint(self.subjects.sectors)
        kinds = {sector.kind for sector in self.subjects.sectors}
        is_contract = self._hires_labor and bool(kinds) and "goods" not in kinds
        if not is_contract or not set(sectors).isdisjoint(self.subjects.sectors):
            return False
        is_goods = not sectors or sectors[0].kind == "goods"
        return "works" in kinds or (is_goods and bool(self.subjects.mentions))
