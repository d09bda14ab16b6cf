"""Previews a rule against last week's notices, and suggests terms for it."""

from datetime import timedelta
from heapq import nlargest
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID
from zlib import crc32

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.classification.suggestions import suggest_cnae_codes, suggest_keywords
from certame.core.clock import get_now
from certame.core.ports.ai import AiService
from certame.core.text import normalize_text
from certame.matching.candidates import Candidate
from certame.matching.keywords import join_keywords, list_alternatives, split_exclusions
from certame.matching.models import MonitoringRule
from certame.matching.notice_loader import NoticeLoader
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
from certame.matching.scorer import Scorer
from certame.notices.models import Notice
from certame.reference.cnae import get_cnae

PREVIEW_PERIOD = timedelta(days=7)
SAMPLE_STEP = 300
# A count estimated from this many matches has a standard error of at most 7%.
SUFFICIENT_MATCH_COUNT = 200
EXAMPLE_COUNT = 4
MIN_JOIN_GAIN = 1.2
MAX_SUGGESTED_CNAE_COUNT = 3
MAX_SUGGESTED_KEYWORD_COUNT = 8


class Sample(NamedTuple):
    candidates: list[Candidate]
    # How many notices each scored one stands for.
    scale: float = 1

    def select_candidates(self, rule: MonitoringRule, min_score: int) -> list[Candidate]:
        return [
            candidate
            for candidate in self.candidates
            if candidate.rule is rule and candidate.score >= min_score
        ]

    def estimate_count(self, candidates: list[Candidate]) -> int:
        return round(len(candidates) * self.scale)

    def count_matches(self, rule: MonitoringRule) -> PreviewCounts:
        return PreviewCounts(
            feed_count=self.estimate_count(self.select_candidates(rule, FEED_THRESHOLD)),
            alert_count=self.estimate_count(self.select_candidates(rule, ALERT_THRESHOLD)),
        )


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
    sample = _score_sample(session, ai, rules)

    matches = sample.select_candidates(rule, FEED_THRESHOLD)
    matched_ids = {match.notice_id for match in matches}
    near_misses = [
        candidate
        for candidate in sample.select_candidates(rule, 0)
        if candidate.mentions_keyword and candidate.notice_id not in matched_ids
    ]
    excluded = [
        candidate
        for candidate in sample.select_candidates(unfiltered_rule, FEED_THRESHOLD)
        if candidate.notice_id not in matched_ids
    ]
    counts, joined_counts = sample.count_matches(rule), sample.count_matches(joined_rule)
    is_join_useful = (
        joined_counts.feed_count > counts.feed_count * MIN_JOIN_GAIN
        or joined_counts.alert_count > counts.alert_count * MIN_JOIN_GAIN
    )
    keyword_join = KeywordJoin(keywords=joined_rule.keywords, **dict(joined_counts))
    return RulePreview(
        **dict(counts),
        is_estimate=sample.scale > 1,
        examples=_load_examples(session, matches),
        near_miss_count=sample.estimate_count(near_misses),
        near_misses=_load_examples(session, near_misses),
        excluded_count=sample.estimate_count(excluded),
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


def _score_sample(session: Session, ai: AiService, rules: list[MonitoringRule]) -> Sample:
    """Score last week's notices in a random order, until the first rule has enough matches."""
    loader = NoticeLoader(session, rules, build_recent_scope(get_now() - PREVIEW_PERIOD))
    # The same order each time, so that a count changes only with the rule or the notices.
    notice_ids = sorted(loader.notice_ids, key=lambda notice_id: crc32(notice_id.encode()))
    scorer, sample = Scorer(session, ai, rules, min_score=0), Sample([])
    for start in range(0, len(notice_ids), SAMPLE_STEP):
        if len(sample.select_candidates(rules[0], FEED_THRESHOLD)) >= SUFFICIENT_MATCH_COUNT:
            return Sample(sample.candidates, scale=len(notice_ids) / start)
        index = loader.load_index(notice_ids[start : start + SAMPLE_STEP])
        sample.candidates.extend(scorer.score_index(index))
    return sample


def _load_examples(session: Session, candidates: list[Candidate]) -> list[PreviewExample]:
    best = nlargest(EXAMPLE_COUNT, candidates, key=attrgetter("score", "notice_id"))
    is_example = Notice.id.in_([candidate.notice_id for candidate in best])
    notices = {notice.id: notice for notice in session.scalars(select(Notice).where(is_example))}
    return [
        PreviewExample(score=candidate.score, notice=notices[candidate.notice_id])
        for candidate in best
    ]
