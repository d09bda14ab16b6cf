"""Infers the sectors and CNAE codes of a notice from its object and items."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

import structlog

from certame.classification.items import ItemClass, classify_items
from certame.classification.parser import MAX_OBJECT_LENGTH, parse_subjects
from certame.classification.subjects import Confidence, Subjects
from certame.classification.taxonomy import Sector, compute_data_checksum, get_shared_codes

logger = structlog.get_logger()

# Increment when a code change alters the classification or the product index of stored notices.
ALGORITHM_VERSION = 3

# An item's description starts with its name; the rest lists attributes.
MAX_ITEM_LENGTH = 100
MIN_ITEM_SHARE = 0.2
# A single item that disagrees with the object or with many other items is often misclassified.
MIN_SECTOR_ITEM_COUNT = 2
# Items overrule a subject of the object when this share has a sector, and all subjects when this
# many have.
MIN_UNDERSTOOD_SHARE = 0.6
MIN_OVERRULING_COUNT = 4


@dataclass(frozen=True)
class Classification:
    sectors: list[str]
    # Codes that only suppliers of these sectors have.
    cnae_codes: list[str]
    # Codes that other kinds of supplier have too, and codes guessed from the context.
    secondary_cnae_codes: list[str]


def get_classification_version() -> str:
    return f"{ALGORITHM_VERSION}-{compute_data_checksum():08x}"


def classify_notice(object_text: str, item_descriptions: Sequence[str] = ()) -> Classification:
    try:
        subjects = infer_sectors(object_text, item_descriptions)
    except Exception:
        # Notices are classified in batches, which one failing text would block on every retry.
        logger.exception("classification_failed")
        return Classification(sectors=[], cnae_codes=[], secondary_cnae_codes=[])
    sectors = subjects.sectors
    all_codes = dict.fromkeys(code for sector in sectors for code in sector.codes)
    all_codes |= dict.fromkeys(code for sector in sectors for code in sector.secondary_codes)
    if _is_guess(subjects):
        # Most such guesses are wrong, so a keyword of the rule must confirm each code.
        return Classification(sectors=[], cnae_codes=[], secondary_cnae_codes=list(all_codes))
    shared_codes = get_shared_codes()
    return Classification(
        sectors=[sector.id for sector in sectors],
        cnae_codes=[code for code in all_codes if code not in shared_codes],
        secondary_cnae_codes=[code for code in all_codes if code in shared_codes],
    )


def infer_sectors(object_text: str, item_descriptions: Sequence[str] = ()) -> Subjects:
    """Return the sectors of the object and of its items, which decide when the object is vague."""
    subjects = parse_subjects(object_text[:MAX_OBJECT_LENGTH])
    kind = subjects.sectors[0].kind if subjects.sectors else None
    if not item_descriptions or kind == "works" or (subjects.mentions and kind == "service"):
        return subjects
    items = classify_items(object_text, item_descriptions)
    item_counts = _count_main_item_sectors(items)
    if subjects.confidence is not Confidence.PHRASE:
        return Subjects(tuple(item_counts), Confidence.PHRASE) if item_counts else subjects
    goods = [
        sector
        for sector, count in item_counts.items()
        if sector.kind == "goods" and count >= MIN_SECTOR_ITEM_COUNT
    ]
    sectors = _remove_absent_goods(subjects.sectors, items) + goods
    return subjects._replace(sectors=tuple(dict.fromkeys(sectors or subjects.sectors)))


def _is_guess(subjects: Subjects) -> bool:
    """Whether the sectors come from the context or from an unreliable hint."""
    if subjects.confidence is Confidence.HINT and not subjects.mentions:
        sector = subjects.sectors[0]
        return sector.kind != "works" and not sector.has_reliable_hints
    return subjects.confidence < Confidence.HINT


def _remove_absent_goods(sectors: Sequence[Sector], items: Sequence[ItemClass]) -> list[Sector]:
    """Drop the goods that an object names although its well-understood items have none."""
    recognized_count = sum(bool(item.sectors) for item in items)
    item_sectors = {sector for item in items for sector in item.sectors}
    present = [sector for sector in sectors if sector.kind != "goods" or sector in item_sectors]
    is_understood = recognized_count >= MIN_UNDERSTOOD_SHARE * len(items)
    is_conclusive = recognized_count >= (MIN_SECTOR_ITEM_COUNT if present else MIN_OVERRULING_COUNT)
    return present if is_understood and is_conclusive else list(sectors)


def classify_item(description: str) -> Subjects:
    """Return the sectors of a notice's item or of a catalog item."""
    return _classify_item_name(description[:MAX_ITEM_LENGTH])


@lru_cache(maxsize=50_000)
def _classify_item_name(name: str) -> Subjects:
    return parse_subjects(name, is_single_subject=True)


def _count_main_item_sectors(items: Sequence[ItemClass]) -> dict[Sector, int]:
    recognized = [item for item in items if item.sectors]
    if len(recognized) < MIN_ITEM_SHARE * len(items):
        return {}
    counts = Counter(sector for item in recognized for sector in item.sectors)
    min_count = max(
        MIN_ITEM_SHARE * len(recognized), min(MIN_ITEM_SHARE * len(items), MIN_SECTOR_ITEM_COUNT)
    )
    min_count = min(min_count, max(counts.values(), default=0))
    return {sector: count for sector, count in counts.most_common() if count >= min_count}
