"""Evaluates the terms and filters of one rule against indexed notices."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache

from certame.classification.rule_sectors import has_agreeing_keyword, infer_rule_sectors
from certame.matching.models import MonitoringRule
from certame.matching.notice_index import NoticeFacts, NoticeIndex
from certame.matching.score import Evidence, compute_keyword_share, compute_score


@dataclass(slots=True)
class Candidate:
    """A notice that passes a rule's filters and has something in common with it."""

    rule: MonitoringRule
    notice_id: str
    evidence: Evidence
    score: int


def find_candidates(
    rule: MonitoringRule, index: NoticeIndex, min_score: int, *, is_premium: bool
) -> Iterator[Candidate]:
    """Yield the candidates that could reach `min_score`, scored by the rule terms alone."""
    codes, keyword_count = rule.cnae_codes, len(rule.keywords)
    primary_codes = _map_ids_to_codes(codes, index.ids_by_code)
    secondary_codes = _map_ids_to_codes(codes, index.ids_by_secondary_code)
    keywords_by_id = _map_ids_to_keywords(rule.keywords, index)
    regions = rule.ufs + rule.municipalities
    region_ids = set().union(*(index.ids_by_region[region] for region in regions))

    matches_everything = not codes and not keyword_count
    notice_ids = (
        index.ids if matches_everything else {*primary_codes, *secondary_codes, *keywords_by_id}
    )
    if regions and rule.is_region_required:
        notice_ids = notice_ids & region_ids
    if not notice_ids:
        return
    needs_sectors = not notice_ids.isdisjoint(secondary_codes)
    rule_sectors = (
        _get_rule_sectors(tuple(codes), tuple(rule.keywords)) if needs_sectors else frozenset()
    )

    for notice in _filter_notices(rule, index, notice_ids):
        found_keywords = keywords_by_id[notice.id]
        if matches_everything or notice.id in primary_codes:
            has_cnae_hit = True
        elif notice.id in secondary_codes:
            has_cnae_hit = not rule_sectors.isdisjoint(notice.sectors) or has_agreeing_keyword(
                found_keywords, codes, notice.sectors
            )
        else:
            are_codes_comparable = codes and (notice.cnae_codes or notice.secondary_cnae_codes)
            has_cnae_hit = bool(found_keywords) and not are_codes_comparable
        cnae_code = primary_codes.get(notice.id) or secondary_codes.get(notice.id)
        share = compute_keyword_share(len(found_keywords), keyword_count)
        has_region_hit = not regions or notice.id in region_ids
        score = max_score = compute_score(has_cnae_hit, share, has_region_hit, None)
        if is_premium:
            # A catalog can add its own term and confirm a secondary code.
            max_score = compute_score(has_cnae_hit or bool(cnae_code), share, has_region_hit, 1)
        if max_score < min_score:
            continue
        evidence = Evidence(
            has_cnae_hit=has_cnae_hit,
            cnae_code=cnae_code,
            found_keywords=found_keywords,
            keyword_count=keyword_count,
            has_region=bool(regions),
            has_region_hit=has_region_hit,
        )
        yield Candidate(rule, notice.id, evidence, score)


@lru_cache(maxsize=20_000)
def _get_rule_sectors(codes: tuple[str, ...], keywords: tuple[str, ...]) -> frozenset[str]:
    return infer_rule_sectors(codes, keywords)


def _map_ids_to_codes(codes: list[str], ids_by_code: dict[str, set[str]]) -> dict[str, str]:
    return {notice_id: code for code in reversed(codes) for notice_id in ids_by_code[code]}


def _map_ids_to_keywords(keywords: list[str], index: NoticeIndex) -> dict[str, tuple[str, ...]]:
    keywords_by_id: dict[str, tuple[str, ...]] = defaultdict(tuple)
    for keyword in keywords:
        for notice_id, alternative_text in index.find_keyword(keyword).items():
            keywords_by_id[notice_id] += (alternative_text,)
    return keywords_by_id


def _filter_notices(
    rule: MonitoringRule, index: NoticeIndex, notice_ids: set[str]
) -> list[NoticeFacts]:
    notice_ids = notice_ids.difference(*map(index.find_keyword, rule.excluded_keywords))
    notices = [index.notices[notice_id] for notice_id in notice_ids]
    # An unknown value passes both value filters.
    if min_value := rule.min_value:
        notices = [
            notice for notice in notices if (notice.estimated_value or min_value) >= min_value
        ]
    if (max_value := rule.max_value) is not None:
        notices = [
            notice for notice in notices if (notice.estimated_value or max_value) <= max_value
        ]
    if modality_codes := rule.modality_codes:
        notices = [notice for notice in notices if notice.modality_code in modality_codes]
    if portals := rule.portals:
        notices = [notice for notice in notices if notice.portal in portals]
    if rule.is_small_business_only:
        notices = [notice for notice in notices if notice.small_business_benefit]
    if rule.is_price_registration_only:
        notices = [notice for notice in notices if notice.is_price_registration]
    return notices
