"""Previews a rule against last week's notices, and suggests terms for it."""

from datetime import timedelta
from heapq import nlargest
from operator import attrgetter
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.classification.suggestions import suggest_cnae_codes, suggest_keywords
from certame.core.clock import get_now
from certame.core.ports.ai import AiService
from certame.core.text import normalize_text
from certame.matching.candidates import Candidate
from certame.matching.keywords import join_keywords, list_alternatives, split_exclusions
from certame.matching.models import MonitoringRule
from certame.matching.notice_index import load_indexes
from certame.matching.saved_searches import build_rule_values
from certame.matching.schemas import (
    KeywordJoin,
    PreviewCounts,
    PreviewExample,
    RulePreview,
    RuleRequest,
    RuleSuggestions,
    RuleTermsRequest,
)
from certame.matching.scopes import build_recent_scope
from certame.matching.score import ALERT_THRESHOLD, FEED_THRESHOLD
from certame.matching.scorer import score_rules
from certame.notices.models import Notice
from certame.reference.cnae import get_cnae

PREVIEW_PERIOD = timedelta(days=7)
EXAMPLE_COUNT = 4
MIN_JOIN_GAIN = 1.2
MAX_SUGGESTED_CNAE_COUNT = 3
MAX_SUGGESTED_KEYWORD_COUNT = 8


def preview_rule(
    session: Session, ai: AiService, org_id: UUID, request: RuleRequest
) -> RulePreview:
    values = build_rule_values(session, request) | {"org_id": org_id}
    rule = MonitoringRule(**values)
    joined_rule = MonitoringRule(**values | {"keywords": join_keywords(rule.keywords)})
    keywords, excluded_keywords = split_exclusions(rule.keywords, rule.excluded_keywords)
    unfiltered_rule = MonitoringRule(**values | {"keywords": keywords, "excluded_keywords": []})
    rules = [rule]
    if joined_rule.keywords != rule.keywords:
        rules.append(joined_rule)
    if excluded_keywords:
        rules.append(unfiltered_rule)
    indexes = load_indexes(session, rules, build_recent_scope(get_now() - PREVIEW_PERIOD))
    all_candidates = list(score_rules(session, ai, rules, indexes, min_score=0))

    candidates = [candidate for candidate in all_candidates if candidate.rule is rule]
    matches = [candidate for candidate in candidates if candidate.score >= FEED_THRESHOLD]
    near_misses = [
        candidate
        for candidate in candidates
        if candidate.score < FEED_THRESHOLD and candidate.mentions_keyword
    ]
    matched_ids = {match.notice_id for match in matches}
    excluded = [
        candidate
        for candidate in all_candidates
        if candidate.rule is unfiltered_rule
        and candidate.score >= FEED_THRESHOLD
        and candidate.notice_id not in matched_ids
    ]
    counts = _count_candidates(all_candidates, rule)
    joined_counts = _count_candidates(all_candidates, joined_rule)
    is_join_useful = (
        joined_counts.feed_count > counts.feed_count * MIN_JOIN_GAIN
        or joined_counts.alert_count > counts.alert_count * MIN_JOIN_GAIN
    )
    keyword_join = KeywordJoin(keywords=joined_rule.keywords, **dict(joined_counts))
    return RulePreview(
        **dict(counts),
        examples=_load_examples(session, matches),
        near_miss_count=len(near_misses),
        near_misses=_load_examples(session, near_misses),
        excluded_count=len(excluded),
        excluded_examples=_load_examples(session, excluded),
        keyword_join=keyword_join if is_join_useful else None,
    )


def suggest_terms(request: RuleTermsRequest) -> RuleSuggestions:
    """Suggest codes from the keywords and keywords from the codes, except those in `request`."""
    used_keywords = {
        normalize_text(alternative.text)
        for keyword in request.keywords
        for alternative in list_alternatives(keyword)
    }
    codes = [
        code for code in suggest_cnae_codes(request.keywords) if code not in request.cnae_codes
    ]
    keywords = [
        keyword
        for keyword in suggest_keywords(request.cnae_codes)
        if normalize_text(keyword) not in used_keywords
    ]
    return RuleSuggestions(
        cnaes=[get_cnae(code) for code in codes[:MAX_SUGGESTED_CNAE_COUNT]],
        keywords=keywords[:MAX_SUGGESTED_KEYWORD_COUNT],
    )


def _count_candidates(candidates: list[Candidate], rule: MonitoringRule) -> PreviewCounts:
    scores = [candidate.score for candidate in candidates if candidate.rule is rule]
    return PreviewCounts(
        feed_count=sum(score >= FEED_THRESHOLD for score in scores),
        alert_count=sum(score >= ALERT_THRESHOLD for score in scores),
    )


def _load_examples(session: Session, candidates: list[Candidate]) -> list[PreviewExample]:
    best = nlargest(EXAMPLE_COUNT, candidates, key=attrgetter("score", "notice_id"))
    is_example = Notice.id.in_([candidate.notice_id for candidate in best])
    notices = {notice.id: notice for notice in session.scalars(select(Notice).where(is_example))}
    return [
        PreviewExample(score=candidate.score, notice=notices[candidate.notice_id])
        for candidate in best
    ]
