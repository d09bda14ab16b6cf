"""Finds the notices in which the words of a keyword occur together."""

from collections import defaultdict
from collections.abc import Collection

from certame.classification.taxonomy import get_sectors
from certame.classification.tokenizer import LIST_LINKS, tokenize_text
from certame.matching.item_hits import LEADING_PREFIXES, find_items
from certame.matching.keywords import Alternative
from certame.matching.notice_index import NoticeIndex
from certame.matching.proximity import Proximity, measure_proximity
from certame.notices.search_vector import split_tokens


class KeywordFinder:
    """Keeps what it finds in one notice index, since many rules have the same keywords."""

    def __init__(self, index: NoticeIndex) -> None:
        self.index = index
        self._possible_ids: dict[Alternative, set[str]] = {}
        self._item_word_ids: dict[Alternative, set[str]] = {}
        self._is_together_by_id: dict[Alternative, dict[str, bool]] = defaultdict(dict)
        self._leading_items: dict[tuple[Alternative, str], set[str]] = {}
        self._object_tokens: dict[str, list[str]] = {}

    def is_absent(self, alternative: Alternative, notice_ids: set[str]) -> bool:
        """Whether none of `notice_ids` has the words, which is the usual case and a quick test."""
        if alternative not in self._possible_ids:
            self._possible_ids[alternative] = self.find_item_word_ids(alternative).union(
                self.index.ids_by_tsquery[alternative.object_tsquery],
                self.find_brand_ids(alternative),
            )
        return self._possible_ids[alternative].isdisjoint(notice_ids)

    def find_object_ids(
        self, alternative: Alternative, notice_ids: set[str], skipped_ids: Collection[str] = ()
    ) -> set[str]:
        """Return those of `notice_ids`, less `skipped_ids`, whose object has `alternative`."""
        found_ids = self.index.ids_by_tsquery[alternative.object_tsquery] & notice_ids
        found_ids = found_ids.difference(skipped_ids)
        if found_ids and len(alternative.words) > 1:
            is_together = self._is_together_by_id[alternative]
            for notice_id in found_ids - is_together.keys():
                is_together[notice_id] = self._is_together(alternative, notice_id)
            found_ids = set(filter(is_together.__getitem__, found_ids))
        return self._remove_excluded(alternative, found_ids)

    def find_brand_ids(self, alternative: Alternative) -> set[str]:
        """Return the notices that have words of no trade, such as a brand, anywhere in an item."""
        if alternative.sector_ids:
            return set()
        notice_ids = self.index.ids_by_tsquery[alternative.item_tsquery]
        return self._remove_excluded(alternative, notice_ids)

    def find_item_word_ids(self, alternative: Alternative) -> set[str]:
        """Return the notices that have each word at the start of an item, perhaps not the same."""
        if alternative not in self._item_word_ids:
            notice_ids = set().union(*map(self._find_item_words, alternative.spellings))
            if alternative.is_quoted:
                notice_ids &= self.index.ids_by_tsquery[alternative.item_tsquery]
            self._item_word_ids[alternative] = self._remove_excluded(alternative, notice_ids)
        return self._item_word_ids[alternative]

    def find_leading_items(self, alternative: Alternative, notice_id: str) -> set[str]:
        """Return the items that have the words in their name or soon after it. Do not mutate it."""
        key = (alternative, notice_id)
        if key not in self._leading_items:
            items = self.index.items[notice_id]
            self._leading_items[key] = find_items(items, alternative, LEADING_PREFIXES)
        return self._leading_items[key]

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

    def _find_item_words(self, words: tuple[str, ...]) -> set[str]:
        key_lists = ([prefix + word for prefix in LEADING_PREFIXES] for word in words)
        return set.intersection(*map(self.index.find_item_keys, key_lists))

    def _remove_excluded(self, alternative: Alternative, notice_ids: set[str]) -> set[str]:
        for exclusion in alternative.exclusions:
            notice_ids = notice_ids - self.find_object_ids(exclusion, notice_ids)
        return notice_ids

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


def _is_other_trade(alternative: Alternative, notice_sector_ids: list[str]) -> bool:
    are_comparable = bool(alternative.sector_ids and notice_sector_ids)
    return are_comparable and alternative.similar_sector_ids.isdisjoint(notice_sector_ids)
