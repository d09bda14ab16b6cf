"""Finds where the words of a keyword occur together: in the object, or in one item."""

from functools import reduce
from typing import NamedTuple

from certame.classification.item_index import (
    DETAIL_PREFIX,
    HEAD_PREFIX,
    NAME_PREFIX,
    UNCLASSIFIED_HEAD_PREFIX,
)
from certame.classification.taxonomy import get_sectors
from certame.classification.tokenizer import LIST_LINKS, tokenize_text
from certame.matching.keywords import Alternative
from certame.matching.lookups import list_head_keys
from certame.matching.notice_index import (
    ItemsByNotice,
    NoticeIndex,
    intersect_items,
    unite_items,
)
from certame.matching.proximity import Proximity, measure_proximity
from certame.notices.search_vector import split_tokens


class AlternativeHits(NamedTuple):
    object_ids: set[str]
    # The notices that have a brand or an attribute anywhere in an item.
    specification_ids: set[str]
    # The items that have the words in their name or soon after it.
    leading_items: ItemsByNotice
    # The items that have the words in their name.
    named_items: ItemsByNotice
    # Of those, the items whose name starts with the first word, with a sector and without.
    head_items: ItemsByNotice
    unclassified_head_items: ItemsByNotice


class KeywordFinder:
    """Keeps what it finds in one notice index, since many rules have the same keywords."""

    def __init__(self, index: NoticeIndex) -> None:
        self.index = index
        self._hits: dict[Alternative, AlternativeHits] = {}
        self._object_tokens: dict[str, list[str]] = {}

    def find_hits(self, alternative: Alternative) -> AlternativeHits:
        if alternative not in self._hits:
            hits = self._find_words(alternative)
            for exclusion in alternative.exclusions:
                hits = _remove_hits(hits, self.find_hits(exclusion))
            self._hits[alternative] = hits
        return self._hits[alternative]

    def _find_words(self, alternative: Alternative) -> AlternativeHits:
        ids_by_tsquery = self.index.ids_by_tsquery
        object_ids = ids_by_tsquery[alternative.object_tsquery]
        if len(alternative.words) > 1:
            object_ids = {id_ for id_ in object_ids if self._is_together(alternative, id_)}
        named_items = self._find_items(alternative, NAME_PREFIX)
        return AlternativeHits(
            object_ids,
            set() if alternative.sector_ids else ids_by_tsquery[alternative.item_tsquery],
            self._find_items(alternative, NAME_PREFIX, DETAIL_PREFIX),
            named_items,
            *(
                intersect_items(named_items, self._unite_keys(list_head_keys(alternative, prefix)))
                for prefix in (HEAD_PREFIX, UNCLASSIFIED_HEAD_PREFIX)
            ),
        )

    def _is_together(self, alternative: Alternative, notice_id: str) -> bool:
        notice = self.index.notices[notice_id]
        if notice_id not in self._object_tokens:
            self._object_tokens[notice_id] = split_tokens(notice.object)
        # "Condicionadores de ar da Câmara" is near, but of another trade than "câmara de ar".
        if not alternative.sector_ids.isdisjoint(notice.sectors):
            required = Proximity.NEAR
        elif _is_other_trade(alternative, notice.sectors):
            required = Proximity.ADJACENT
        else:
            required = Proximity.NEAR_IN_ORDER
        return measure_proximity(alternative.words, self._object_tokens[notice_id]) >= required

    def is_attribute(self, alternative: Alternative, notice_id: str) -> bool:
        """Whether the words only describe the object's product: "escavadeira sobre pneus"."""
        notice = self.index.notices[notice_id]
        if not _is_other_trade(alternative, notice.sectors):
            return False
        sectors = get_sectors(notice.sectors)
        if any(not alternative.sector_ids.isdisjoint(sector.includes) for sector in sectors):
            return False
        names_goods = any(sector.kind == "goods" for sector in get_sectors(alternative.sector_ids))
        if not names_goods or any(sector.kind != "goods" for sector in sectors):
            return False
        tokens = [t for t in tokenize_text(notice.object) if t.key == alternative.words[0]]
        return bool(tokens) and all(token.link not in LIST_LINKS for token in tokens)

    def _find_items(self, alternative: Alternative, *prefixes: str) -> ItemsByNotice:
        """Return the items that have each word of one spelling under any of `prefixes`."""
        items = unite_items(
            reduce(
                intersect_items,
                (self._unite_keys([prefix + word for prefix in prefixes]) for word in words),
            )
            for words in alternative.spellings
        )
        if alternative.is_quoted:
            phrase_ids = self.index.ids_by_tsquery[alternative.item_tsquery]
            return {notice_id: items[notice_id] for notice_id in items.keys() & phrase_ids}
        return items

    def _unite_keys(self, keys: list[str]) -> ItemsByNotice:
        return unite_items(self.index.items_by_key[key] for key in keys)


def _is_other_trade(alternative: Alternative, notice_sector_ids: list[str]) -> bool:
    are_comparable = bool(alternative.sector_ids and notice_sector_ids)
    return are_comparable and alternative.similar_sector_ids.isdisjoint(notice_sector_ids)


def _remove_hits(hits: AlternativeHits, excluded: AlternativeHits) -> AlternativeHits:
    def remove_items(items: ItemsByNotice) -> ItemsByNotice:
        return {
            notice_id: positions
            for notice_id in items.keys() - excluded.object_ids
            if (positions := items[notice_id].difference(excluded.named_items.get(notice_id, ())))
        }

    object_ids, specification_ids, *item_sets = hits
    return AlternativeHits(
        object_ids - excluded.object_ids,
        specification_ids - excluded.object_ids,
        *map(remove_items, item_sets),
    )
