"""Reduces catalogs and notices to product keys, so that comparing them is a set intersection."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import lru_cache
from itertools import chain, pairwise
from operator import attrgetter

from certame.classification.classifier import (
    classify_item,
    infer_sectors,
)
from certame.classification.item_names import extract_item_name
from certame.classification.item_reader import read_item
from certame.classification.lexicon import load_lexicon
from certame.classification.parser import MAX_OBJECT_LENGTH
from certame.classification.subjects import Confidence, Subjects, resolve_ambiguous_subjects
from certame.classification.taxonomy import Sector, get_own_sectors
from certame.classification.tokenizer import tokenize_text
from certame.core.ports.ai import CatalogEntry, NoticeText

# A sector and one of its phrases or, for a product that the taxonomy lacks, None and the first two
# words of its name. Portuguese names start with the product and continue with its attributes.
ProductKey = tuple[Sector | None, str]

# A few misclassified items of a long catalog must not make it match a whole other trade.
MIN_SECTOR_SHARE = 0.03
SUFFICIENT_SECTOR_ITEM_COUNT = 20
# About 60 MB.
MAX_CACHED_KEY_COUNT = 250_000


@dataclass(frozen=True, slots=True)
class CatalogIndex:
    """Each mapping holds the name of the first catalog item that has the key."""

    name_by_sector: dict[Sector, str]
    name_by_key: dict[ProductKey, str]


@dataclass(frozen=True, slots=True)
class ProductIndex:
    subjects: Subjects
    object_keys: frozenset[ProductKey]
    item_numbers_by_key: dict[ProductKey, list[int]]
    item_count: int


class CatalogReference:
    """A cache key that compares by identity: hashing 5,000 items costs more than a similarity."""

    def __init__(self, catalog_items: tuple[CatalogEntry, ...]) -> None:
        self.catalog_items = catalog_items

    def __hash__(self) -> int:
        return id(self.catalog_items)

    def __eq__(self, other: object) -> bool:
        return isinstance(other, CatalogReference) and other.catalog_items is self.catalog_items


class CatalogIndexCache:
    """Every batch loads the catalogs again, and indexing a large one takes seconds.

    Their sizes differ a thousandfold, so the limit counts product keys instead of catalogs.
    """

    def __init__(self) -> None:
        self._indexes_by_hash: dict[int, CatalogIndex] = {}
        self._key_count = 0

    def get_index(self, entries: tuple[CatalogEntry, ...]) -> CatalogIndex:
        content_hash = hash(entries)
        if index := self._indexes_by_hash.get(content_hash):
            return index
        if self._key_count > MAX_CACHED_KEY_COUNT:
            self._indexes_by_hash, self._key_count = {}, 0
        index = self._indexes_by_hash[content_hash] = _build_catalog_index(entries)
        self._key_count += 1 + len(index.name_by_key)
        return index


_index_cache = CatalogIndexCache()


def index_catalog(catalog_items: tuple[CatalogEntry, ...]) -> CatalogIndex:
    return _index_catalog_reference(CatalogReference(catalog_items))


def index_notice(notice: NoticeText) -> ProductIndex:
    items = list(notice.items)
    subjects = infer_sectors(notice.object, [description for _, description in items])
    object_keys: set[ProductKey] = set(subjects.mentions)
    if not object_keys or subjects.confidence is not Confidence.PHRASE:
        words = _extract_product_words(notice.object[:MAX_OBJECT_LENGTH])
        object_keys = {(None, text) for text in (*words, *map(" ".join, pairwise(words)))}
    item_numbers_by_key = defaultdict(list)
    for number, description in items:
        for key in build_product_keys(description):
            item_numbers_by_key[key].append(number)
    return ProductIndex(subjects, frozenset(object_keys), item_numbers_by_key, len(items))


@lru_cache(maxsize=8)
def _index_catalog_reference(reference: CatalogReference) -> CatalogIndex:
    return _index_cache.get_index(reference.catalog_items)


def _build_catalog_index(entries: tuple[CatalogEntry, ...]) -> CatalogIndex:
    entry_subjects = [_classify_entry(entry) for entry in entries]
    entry_sectors = resolve_ambiguous_subjects(entry_subjects)
    counts = Counter(chain.from_iterable(entry_sectors))
    min_count = min(MIN_SECTOR_SHARE * len(entries), SUFFICIENT_SECTOR_ITEM_COUNT)
    index = CatalogIndex({}, {})
    for entry, subjects, sectors in zip(entries, entry_subjects, entry_sectors, strict=True):
        for key in build_product_keys(entry.name) + subjects.mentions:
            index.name_by_key.setdefault(key, entry.name)
        for sector in sectors:
            if counts[sector] >= min_count:
                index.name_by_sector.setdefault(sector, entry.name)
    return index


@lru_cache(maxsize=20_000)
def _classify_entry(entry: CatalogEntry) -> Subjects:
    # The name may be a brand or a model number.
    subjects = classify_item(entry.name)
    if subjects.confidence is not Confidence.PHRASE and entry.description:
        subjects = max(subjects, classify_item(entry.description), key=attrgetter("confidence"))
    if subjects.confidence is Confidence.PHRASE:
        return subjects
    if (meaning := read_item(entry.name)).sectors and not meaning.alternatives:
        return Subjects(meaning.sectors, Confidence.PHRASE)
    if entry.cnae and (sectors := get_own_sectors(entry.cnae)):
        return Subjects(tuple(sectors), Confidence.PHRASE)
    return subjects._replace(mentions=())


@lru_cache(maxsize=20_000)
def build_product_keys(description: str) -> tuple[ProductKey, ...]:
    meaning = read_item(description)
    if meaning.phrase and meaning.sectors:
        return tuple((sector, meaning.phrase) for sector in meaning.sectors)
    words = _extract_product_words(extract_item_name(description))
    return ((None, " ".join(words[:2])),) if words else ()


def _extract_product_words(text: str) -> list[str]:
    lexicon = load_lexicon()
    return [token.key for token in tokenize_text(text) if not lexicon.is_generic_word(token.key)]
