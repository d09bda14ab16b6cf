"""Finds one rule's codes, keywords and items in indexed notices."""

from collections import defaultdict
from dataclasses import dataclass, field
from itertools import filterfalse

from certame.classification.item_index import HEAD_PREFIX, SECTOR_PREFIX, UNCLASSIFIED_HEAD_PREFIX
from certame.classification.rule_sectors import has_agreeing_keyword
from certame.matching.item_hits import NAME_PREFIXES, find_items, list_head_keys
from certame.matching.keyword_hits import KeywordFinder
from certame.matching.keywords import Alternative
from certame.matching.notice_index import NoticeFacts
from certame.matching.rule_terms import RuleTerms

# Until its items arrive, a notice of "material odontológico" is easily taken for a similar trade.
CATEGORY_WORDS = ("material", "insumo", "produto", "artigo")


@dataclass(slots=True)
class NoticeHits:
    """What one notice has of one rule."""

    # The first alternative found of each keyword, by the keyword's position in the rule.
    alternatives: dict[int, Alternative] = field(default_factory=dict)
    item_numbers: set[str] = field(default_factory=set)
    primary_code: str | None = None
    secondary_code: str | None = None
    # The first trade of the rule that has a code and an item.
    item_sector_id: str | None = None
    # Whether a keyword is what the object or an item buys, and not only a word in it.
    is_keyword_bought: bool = False


def find_rule_hits(
    terms: RuleTerms, finder: KeywordFinder, notice_ids: set[str]
) -> dict[str, NoticeHits]:
    """Return the hits of those of `notice_ids` that have any."""
    if terms.matches_everything:
        return {notice_id: NoticeHits() for notice_id in notice_ids}
    search = RuleSearch(terms, finder, notice_ids)
    search.add_code_hits()
    for keyword_index, alternatives in enumerate(terms.keywords):
        search.add_keyword_hits(keyword_index, alternatives)
    if not terms.codes:
        search.widen_object_hits()
    return search.hits


def has_cnae_hit(terms: RuleTerms, notice: NoticeFacts, hits: NoticeHits) -> bool:
    if hits.primary_code or hits.item_sector_id or hits.is_keyword_bought:
        return True
    if hits.secondary_code:
        keywords = [alternative.text for alternative in hits.alternatives.values()]
        return not terms.sector_ids.isdisjoint(notice.sectors) or has_agreeing_keyword(
            keywords, terms.codes, notice.sectors
        )
    are_codes_comparable = terms.codes and (notice.cnae_codes or notice.secondary_cnae_codes)
    return terms.matches_everything or (bool(hits.alternatives) and not are_codes_comparable)


class RuleSearch:
    def __init__(self, terms: RuleTerms, finder: KeywordFinder, notice_ids: set[str]) -> None:
        self.hits: dict[str, NoticeHits] = defaultdict(NoticeHits)
        self._terms = terms
        self._finder = finder
        self._index = finder.index
        self._notice_ids = notice_ids
        self._trade_keys = [SECTOR_PREFIX + sector_id for sector_id in terms.sector_ids]
        self._trade_ids = self._index.find_item_keys(self._trade_keys)
        self._trade_items: dict[str, set[str]] = {}
        # Without a code for a trade, only a keyword makes its items the rule's.
        uncoded_sector_ids = terms.sector_ids - terms.code_by_sector_id.keys()
        self._uncoded_ids = self._index.find_item_keys(
            SECTOR_PREFIX + sector_id for sector_id in uncoded_sector_ids
        )

    def add_code_hits(self) -> None:
        index, hits = self._index, self.hits
        for code in reversed(self._terms.codes):
            for notice_id in index.ids_by_code[code] & self._notice_ids:
                hits[notice_id].primary_code = code
            for notice_id in index.ids_by_secondary_code[code] & self._notice_ids:
                hits[notice_id].secondary_code = code
        for sector_id in reversed(self._terms.code_by_sector_id):
            keys = [SECTOR_PREFIX + sector_id]
            for notice_id in index.find_item_keys(keys) & self._notice_ids:
                hits[notice_id].item_sector_id = sector_id
                hits[notice_id].item_numbers |= index.items[notice_id].find_any(keys)

    def add_keyword_hits(self, keyword_index: int, alternatives: tuple[Alternative, ...]) -> None:
        # The notices that buy the keyword, to which more of its alternatives can only add items.
        bought_ids: set[str] = set()
        for alternative in alternatives:
            if self._finder.is_absent(alternative, self._notice_ids):
                continue
            for notice_id in self._add_items(alternative, bought_ids):
                self.hits[notice_id].alternatives.setdefault(keyword_index, alternative)
                self.hits[notice_id].is_keyword_bought = True
                bought_ids.add(notice_id)
            for notice_id in self._find_mentions(alternative, bought_ids):
                self.hits[notice_id].alternatives.setdefault(keyword_index, alternative)
                if self._is_bought(alternative, notice_id):
                    self.hits[notice_id].is_keyword_bought = True
                    bought_ids.add(notice_id)

    def widen_object_hits(self) -> None:
        """Make a keyword in the object of a single trade match all of it, not only a few items.

        Few items of a tender for "material de limpeza" have those words in their name.
        """
        notices = self._index.notices
        single_trade_ids = {id_ for id_ in self.hits if len(notices[id_].sectors) == 1}
        notice_ids = single_trade_ids & self._index.items.keys()
        for alternative in self._terms.iterate_alternatives():
            for notice_id in self._finder.find_object_ids(alternative, notice_ids):
                if notices[notice_id].sectors[0] in self._terms.sector_ids:
                    self.hits[notice_id].item_numbers |= self._get_trade_items(notice_id)
                else:
                    self.hits[notice_id].item_numbers.clear()

    def _add_items(self, alternative: Alternative, bought_ids: set[str]) -> list[str]:
        """Add the items that are what `alternative` names, and return their notices."""
        notice_ids = self._finder.find_item_word_ids(alternative) & self._notice_ids
        if not notice_ids:
            return []
        is_broad = alternative in self._terms.broad_alternatives
        head_keys = [] if is_broad else list_head_keys(alternative, UNCLASSIFIED_HEAD_PREFIX)
        # A code says which "cadeira" is meant. Without one, a wheelchair is one too.
        if not self._terms.codes or not alternative.sector_ids:
            head_keys += list_head_keys(alternative, HEAD_PREFIX)
        head_ids = notice_ids & self._index.find_item_keys(head_keys)
        trade_ids = (notice_ids & self._trade_ids) - bought_ids | notice_ids & self._uncoded_ids
        if alternative in self._terms.minor_alternatives:
            trade_ids = set(filterfalse(self._has_lone_item, trade_ids))
        brand_ids = set() if self._terms.codes else self._finder.find_brand_ids(alternative)

        found_ids = []
        for notice_id in head_ids | trade_ids | notice_ids & brand_ids:
            numbers = self._finder.find_leading_items(alternative, notice_id)
            if notice_id not in brand_ids:
                numbers = numbers & self._get_trade_items(notice_id)
            if notice_id in head_ids:
                items = self._index.items[notice_id]
                named_numbers = find_items(items, alternative, NAME_PREFIXES)
                numbers = numbers | named_numbers & items.find_any(head_keys)
            if numbers:
                self.hits[notice_id].item_numbers |= numbers
                found_ids.append(notice_id)
        return found_ids

    def _find_mentions(self, alternative: Alternative, bought_ids: set[str]) -> set[str]:
        finder = self._finder
        object_ids = finder.find_object_ids(alternative, self._notice_ids, bought_ids)
        if not self._terms.codes:
            object_ids = {id_ for id_ in object_ids if not finder.is_attribute(alternative, id_)}
        elif alternative in self._terms.broad_alternatives:
            object_ids = set(filter(self._is_in_trade, object_ids))
        return object_ids | finder.find_brand_ids(alternative) & self._notice_ids

    def _is_bought(self, alternative: Alternative, notice_id: str) -> bool:
        """Whether a notice that mentions `alternative` is of the trade that the rule means."""
        notice_sector_ids = self._index.notices[notice_id].sectors
        is_category = alternative.words[0] in CATEGORY_WORDS and notice_id not in self._index.items
        if is_category and alternative.sector_ids <= self._terms.sector_ids:
            return not alternative.similar_sector_ids.isdisjoint(notice_sector_ids)
        return not (alternative.sector_ids & self._terms.sector_ids).isdisjoint(notice_sector_ids)

    def _is_in_trade(self, notice_id: str) -> bool:
        """Whether the notice has a trade of the rule or, for lack of items, a guess of its code."""
        sector_ids, hits = self._index.notices[notice_id].sectors, self.hits.get(notice_id)
        is_guessed = not sector_ids and notice_id not in self._index.items
        has_code = hits and (hits.primary_code or (hits.secondary_code and is_guessed))
        return bool(has_code) or not self._terms.sector_ids.isdisjoint(sector_ids)

    def _has_lone_item(self, notice_id: str) -> bool:
        """Whether one item is all that the notice has of the rule's trades."""
        return not self._is_in_trade(notice_id) and len(self._get_trade_items(notice_id)) == 1

    def _get_trade_items(self, notice_id: str) -> set[str]:
        if notice_id not in self._trade_items:
            self._trade_items[notice_id] = self._index.items[notice_id].find_any(self._trade_keys)
        return self._trade_items[notice_id]
