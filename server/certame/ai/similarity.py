"""The built-in catalog similarity. docs/classification.md explains the calibration."""

from certame.classification.products import index_catalog
from certame.classification.stored_products import load_product_index
from certame.classification.subjects import Confidence, Subjects
from certame.classification.taxonomy import Sector
from certame.core.ports.ai import CatalogEntry, NoticeText, Similarity

SAME_PRODUCT = 1.0
# With the CNAE and region hits, this reaches the alert threshold without any keyword.
SAME_TRADE = 0.98
CLEAR_MATCH = 0.9
UNCERTAIN_MATCH = 0.5
# The share of a notice's items that makes a clear match whatever its sectors are.
CLEAR_ITEM_SHARE = 0.2
NO_SIMILARITY = Similarity(0.0)


def compute_similarity(catalog_items: tuple[CatalogEntry, ...], notice: NoticeText) -> Similarity:
    catalog = index_catalog(catalog_items)
    products = load_product_index(notice)
    sectors = [sector for sector in products.subjects.sectors if sector in catalog.name_by_sector]
    object_keys = [key for key in products.object_keys if key in catalog.name_by_key]
    item_keys = products.item_numbers_by_key.keys() & catalog.name_by_key.keys()
    if not (sectors or object_keys or item_keys):
        return NO_SIMILARITY

    item_numbers = {number for key in item_keys for number in products.item_numbers_by_key[key]}
    has_certain_sector = bool(sectors) and products.subjects.confidence is Confidence.PHRASE
    has_many_items = len(item_numbers) >= max(CLEAR_ITEM_SHARE * products.item_count, 1)
    if has_certain_sector and (object_keys or item_keys):
        value = SAME_PRODUCT
    elif has_certain_sector and _covers_trade(sectors, products.subjects):
        value = SAME_TRADE
    elif has_certain_sector or has_many_items or object_keys:
        value = CLEAR_MATCH
    else:
        value = UNCERTAIN_MATCH

    names = sorted(catalog.name_by_key[key] for key in object_keys)
    names += sorted(catalog.name_by_key[key] for key in item_keys)
    return Similarity(value, tuple(dict.fromkeys(names)), tuple(sorted(item_numbers)))


def _covers_trade(catalog_sectors: list[Sector], subjects: Subjects) -> bool:
    # "Material de limpeza" includes a catalog's detergent; "vassouras" does not.
    is_whole_trade = subjects.is_typical or subjects.sectors[0].kind != "goods"
    return is_whole_trade and len(catalog_sectors) == len(subjects.sectors)
