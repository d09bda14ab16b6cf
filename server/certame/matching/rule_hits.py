"""Finds one rule's codes, keywords and items in indexed notices."""

from collections import defaultdict
from dataclasses import dataclass, field

from certame.classification.item_index import SECTOR_PREFIX
from certame.classification.rule_sectors import has_agreeing_keyword
from certame.matching.keyword_hits import KeywordFinder
from certame.matching.keywords import Alternative
from certame.matching.notice_index import ItemsByNotice, NoticeFacts, intersect_items, unite_items
from certame.matching.rule_terms import RuleTerms


@dataclass(slots=True)
class NoticeHits:
    """What one notice has of one rule."""

    # The first alternative found of each keyword, by the keyword's position in the rule.
    alternatives: dict[int, Alternative] = field(default_factory=dict)
    item_positions: set[int] = field(default_factory=set)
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
    index = finder.index
    hits: dict[str, NoticeHits] = defaultdict(NoticeHits)
    if terms.matches_everything:
        return {notice_id: NoticeHits() for notice_id in notice_ids}
    for code in reversed(terms.codes):
        for notice_id in index.ids_by_code[code] & notice_ids:
            hits[notice_id].primary_code = code
        for notice_id in index.ids_by_secondary_code[code] & notice_ids:
            hits[notice_id].secondary_code = code
    for sector_id in reversed(terms.code_by_sector_id):
        items = index.items_by_key[SECTOR_PREFIX + sector_id]
        for notice_id in items.keys() & notice_ids:
            hits[notice_id].item_sector_id = sector_id
            hits[notice_id].item_positions |= items[notice_id]
    trade_items = unite_items(index.items_by_key[SECTOR_PREFIX + id_] for id_ in terms.sector_ids)
    for keyword_index, alternatives in enumerate(terms.keywords):
        for alternative in alternatives:
            found = finder.find_hits(alternative)
            items = _select_items(terms, alternative, finder, trade_items)
            sector_ids = _select_sector_ids(terms, alternative)
            object_ids = found.object_ids
            if not terms.codes:
                object_ids = {i for i in object_ids if not finder.is_attribute(alternative, i)}
            mention_ids = object_ids.union(found.specification_ids, items)
            for notice_id in mention_ids & notice_ids:
                notice_hits = hits[notice_id]
                notice_hits.alternatives.setdefault(keyword_index, alternative)
                if notice_id in items:
                    notice_hits.item_positions |= items[notice_id]
                    notice_hits.is_keyword_bought = True
                elif not sector_ids.isdisjoint(index.notices[notice_id].sectors):
                    notice_hits.is_keyword_bought = True
    return hits


def has_cnae_hit(terms: RuleTerms, notice: NoticeFacts, hits: NoticeHits) -> bool:
    if terms.matches_everything or hits.primary_code or hits.item_sector_id:
        return True
    if hits.is_keyword_bought:
        return True
    if hits.secondary_code:
        keywords = [alternative.text for alternative in hits.alternatives.values()]
        return not terms.sector_ids.isdisjoint(notice.sectors) or has_agreeing_keyword(
            keywords, terms.codes, notice.sectors
        )
    are_codes_comparable = terms.codes and (notice.cnae_codes or notice.secondary_cnae_codes)
    return bool(hits.alternatives) and not are_codes_comparable


def _select_sector_ids(terms: RuleTerms, alternative: Alternative) -> frozenset[str]:
    """Return the sectors of the notices that buy `alternative` when their object has it."""
    is_phrase = len(alternative.words) > 1
    if is_phrase and alternative.sector_ids <= terms.sector_ids:
        return alternative.similar_sector_ids
    return alternative.sector_ids & terms.sector_ids


def _select_items(
    terms: RuleTerms, alternative: Alternative, finder: KeywordFinder, trade_items: ItemsByNotice
) -> ItemsByNotice:
    """Return the items that are what `alternative` names, for a supplier of the rule's trades."""
    found = finder.find_hits(alternative)
    if not found.leading_items:
        return {}
    item_sets = [intersect_items(found.leading_items, trade_items), found.unclassified_head_items]
    # A code says which "cadeira" is meant. Without one, a wheelchair is one too.
    if not terms.codes or not alternative.sector_ids:
        item_sets.append(found.head_items)
    if not terms.codes:
        specified_ids = found.specification_ids & found.leading_items.keys()
        item_sets.append({id_: found.leading_items[id_] for id_ in specified_ids})
    return unite_items(item_sets)
