"""The built-in catalog similarity. docs/classification.md explains the calibration."""

from certame.ai.products import index_catalog, index_notice
from certame.classification.parser import Confidence
from certame.core.ports.ai import CatalogEntry, NoticeText, Similarity

CLEAR_MATCH = 0.9
UNCERTAIN_MATCH = 0.5
# Added to a clear match when the catalog covers every sector of the notice.
FULL_COVERAGE_BONUS = 0.08
# The share of a notice's items that makes a clear match whatever its sectors are.
CLEAR_ITEM_SHARE = 0.2
MAX_CATALOG_NAME_COUNT = 3
NO_SIMILARITY = Similarity(0.0)


def compute_similarity(catalog_items: tuple[CatalogEntry, ...], notice: NoticeText) -> Similarity:
    catalog = index_catalog(catalog_items)
    demand = index_notice(notice)
    sectors = [sector for sector in demand.subjects.sectors if sector in catalog.name_by_sector]
    object_keys = {key for key in demand.object_keys if key in catalog.name_by_key}
    item_keys = demand.item_numbers_by_key.keys() & catalog.name_by_key.keys()
    if not (sectors or object_keys or item_keys):
        return NO_SIMILARITY

    item_numbers = {number for key in item_keys for number in demand.item_numbers_by_key[key]}
    is_certain = demand.subjects.confidence is Confidence.PHRASE
    if sectors and is_certain:
        coverage = len(sectors) / len(demand.subjects.sectors)
        value = 1.0 if object_keys or item_keys else CLEAR_MATCH + FULL_COVERAGE_BONUS * coverage
    elif object_keys or len(item_numbers) >= max(CLEAR_ITEM_SHARE * len(notice.items), 1):
        value = CLEAR_MATCH
    else:
        value = UNCERTAIN_MATCH

    names = sorted({catalog.name_by_key[key] for key in object_keys | item_keys})
    names = names or list(dict.fromkeys(catalog.name_by_sector[sector] for sector in sectors))
    return Similarity(value, tuple(names[:MAX_CATALOG_NAME_COUNT]), tuple(sorted(item_numbers)))
