"""Scores a set of rules against a set of notices. Every kind of matching goes through here."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from itertools import chain
from operator import attrgetter
from uuid import UUID

from sqlalchemy.orm import Session

from certame.billing.gates import select_premium_org_ids
from certame.billing.models import Entitlement
from certame.core.database import build_any_condition
from certame.core.ports.ai import AiService
from certame.matching.candidates import Candidate, find_candidates
from certame.matching.catalog_term import CatalogTerm
from certame.matching.keyword_hits import KeywordFinder
from certame.matching.models import MonitoringRule
from certame.matching.notice_index import NoticeIndex
from certame.matching.score import FEED_THRESHOLD

# Bounds the number of catalogs in memory at once.
RULE_CHUNK_SIZE = 100


def score_rules(
    session: Session,
    ai: AiService,
    rules: Sequence[MonitoringRule],
    indexes: Iterable[NoticeIndex],
    min_score: int = FEED_THRESHOLD,
) -> Iterator[Candidate]:
    """Yield each pair of rule and notice that scores at least `min_score`."""
    has_rule = build_any_condition(Entitlement.org_id, {rule.org_id for rule in rules})
    premium_org_ids = set(session.scalars(select_premium_org_ids().where(has_rule)))
    free_rules = [rule for rule in rules if rule.org_id not in premium_org_ids]
    premium_rules = [rule for rule in rules if rule.org_id in premium_org_ids]
    # The rules of one organization then share a chunk, and with it their similarities.
    premium_rules.sort(key=attrgetter("org_id"))
    for finder in map(KeywordFinder, indexes):
        candidates = chain(
            chain.from_iterable(
                find_candidates(rule, finder, min_score, is_premium=False) for rule in free_rules
            ),
            _score_with_catalogs(CatalogTerm(session, ai), premium_rules, finder, min_score),
        )
        yield from (candidate for candidate in candidates if candidate.score >= min_score)


def select_best_candidates(candidates: Iterable[Candidate]) -> dict[tuple[UUID, str], Candidate]:
    """Keep the highest score per organization and notice. The earlier candidate wins a tie."""
    best: dict[tuple[UUID, str], Candidate] = {}
    for candidate in candidates:
        key = (candidate.rule.org_id, candidate.notice_id)
        if candidate.score > best.setdefault(key, candidate).score:
            best[key] = candidate
    return best


def _score_with_catalogs(
    catalog_term: CatalogTerm, rules: list[MonitoringRule], finder: KeywordFinder, min_score: int
) -> Iterator[Candidate]:
    for start in range(0, len(rules), RULE_CHUNK_SIZE):
        candidates_by_org_id: dict[UUID, list[Candidate]] = defaultdict(list)
        for rule in rules[start : start + RULE_CHUNK_SIZE]:
            if candidates := list(find_candidates(rule, finder, min_score, is_premium=True)):
                candidates_by_org_id[rule.org_id] += candidates
        if candidates_by_org_id:
            catalog_term.update_scores(candidates_by_org_id)
        yield from chain.from_iterable(candidates_by_org_id.values())
