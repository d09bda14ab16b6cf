"""Scores the notices in which a rule has hits, and applies the rule's filters."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from decimal import Decimal

from certame.matching.item_hits import NAME_PREFIXES, find_items
from certame.matching.keyword_hits import KeywordFinder
from certame.matching.models import Rule
from certame.matching.notice_index import NoticeFacts
from certame.matching.rule_hits import NoticeHits, find_rule_hits, has_cnae_hit
from certame.matching.rule_terms import RuleTerms, get_rule_terms
from certame.matching.saved_searches import build_search_evidence
from certame.matching.score import Evidence, compute_keyword_share, compute_score


@dataclass(slots=True)
class Candidate:
    """A notice that passes a rule's filters and has something in common with it."""

    rule: Rule
    notice_id: str
    evidence: Evidence
    score: int
    # Whether the notice has a keyword, even one that does not count.
    mentions_keyword: bool


def find_candidates(
    rule: Rule, finder: KeywordFinder, min_score: int, *, is_premium: bool
) -> Iterator[Candidate]:
    """Yield the candidates that could reach `min_score`, scored by the rule terms alone."""
    if rule.search:
        evidence = build_search_evidence(rule)
        score = compute_score(*evidence.rule_terms, None)
        for notice_id in finder.index.ids_by_search_rule[rule]:
            yield Candidate(rule, notice_id, replace(evidence), score, mentions_keyword=True)
        return
    index, terms = finder.index, get_rule_terms(rule)
    regions = rule.list_regions()
    region_ids = set().union(*(index.ids_by_region[region] for region in regions))
    notice_ids = region_ids if regions and rule.is_region_required else index.ids
    hits_by_id = find_rule_hits(terms, finder, notice_ids)
    _apply_exclusions(terms, finder, hits_by_id)
    min_value, max_value = rule.min_value, rule.max_value

    for notice in _filter_notices(rule, [index.notices[notice_id] for notice_id in hits_by_id]):
        hits = hits_by_id[notice.id]
        is_hit = has_cnae_hit(terms, notice, hits)
        if not (is_hit or is_premium or hits.alternatives):
            continue
        evidence = _build_evidence(terms, notice, hits, is_hit)
        evidence.has_region = bool(regions)
        evidence.has_region_hit = not regions or notice.id in region_ids
        score = max_score = compute_score(*evidence.rule_terms, None)
        if is_premium:
            # A catalog can add its own term and confirm a secondary code.
            can_hit = evidence.has_cnae_hit or bool(evidence.cnae_code)
            share = compute_keyword_share(len(evidence.found_keywords), evidence.keyword_count)
            max_score = max(score, compute_score(can_hit, share, evidence.has_region_hit, 1))
        if max_score < min_score:
            continue
        if hits.item_numbers:
            evidence.notice_item_numbers = tuple(sorted(map(int, hits.item_numbers)))
            evidence.item_value = index.items[notice.id].sum_values(hits.item_numbers)
        if _is_in_range(evidence.item_value or notice.estimated_value, min_value, max_value):
            yield Candidate(rule, notice.id, evidence, score, bool(hits.alternatives))


def _build_evidence(
    terms: RuleTerms, notice: NoticeFacts, hits: NoticeHits, is_hit: bool
) -> Evidence:
    alternatives = list(hits.alternatives.values())
    if not is_hit and notice.sectors:
        # The notice buys something else, as "escavadeira sobre pneus" does.
        alternatives = [alternative for alternative in alternatives if not alternative.sector_ids]
    evidence = Evidence(
        has_cnae_hit=is_hit,
        cnae_code=hits.primary_code or hits.secondary_code,
        found_keywords=tuple([alternative.text for alternative in alternatives]),
        keyword_count=len(terms.keywords),
    )
    if hits.item_sector_id and (
        not evidence.cnae_code or terms.sector_ids.isdisjoint(notice.sectors)
    ):
        evidence.cnae_code = terms.code_by_sector_id[hits.item_sector_id]
        evidence.item_sector_id = hits.item_sector_id
    return evidence


def _apply_exclusions(
    terms: RuleTerms, finder: KeywordFinder, hits_by_id: dict[str, NoticeHits]
) -> None:
    """Drop the items that an exclusion names, and the notices that it names or leaves with none."""
    for exclusion in terms.exclusions:
        for notice_id in finder.find_object_ids(exclusion, set(hits_by_id)):
            del hits_by_id[notice_id]
        for notice_id in finder.find_item_word_ids(exclusion) & hits_by_id.keys():
            if numbers := hits_by_id[notice_id].item_numbers:
                numbers -= find_items(finder.index.items[notice_id], exclusion, NAME_PREFIXES)
                if not numbers:
                    del hits_by_id[notice_id]


def _is_in_range(
    value: Decimal | None, min_value: Decimal | None, max_value: Decimal | None
) -> bool:
    """An unknown value passes both limits."""
    return not value or ((min_value or 0) <= value and (max_value is None or value <= max_value))


def _filter_notices(rule: Rule, notices: list[NoticeFacts]) -> list[NoticeFacts]:
    if modality_codes := rule.modality_codes:
        notices = [notice for notice in notices if notice.modality_code in modality_codes]
    if portals := rule.portals:
        notices = [notice for notice in notices if notice.portal in portals]
    if rule.is_small_business_only:
        notices = [notice for notice in notices if notice.small_business_benefit]
    if rule.is_price_registration_only:
        notices = [notice for notice in notices if notice.is_price_registration]
    return notices
