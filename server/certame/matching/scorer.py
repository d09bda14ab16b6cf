"""Scores a set of rules against a set of notices. Every kind of matching goes through here."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from certame.core.ports.ai import AiService
from certame.matching.candidates import Candidate, find_candidates
from certame.matching.catalog_term import CatalogTerm, compute_max_score
from certame.matching.models import MonitoringRule
from certame.matching.notice_index import NoticeIndex
from certame.matching.score import FEED_THRESHOLD

# The number of organizations whose catalogs are in memory at once.
ORGANIZATION_CHUNK_SIZE = 200


def score_rules(
    session: Session,
    ai: AiService,
    rules: Sequence[MonitoringRule],
    indexes: Iterable[NoticeIndex],
    min_score: int = FEED_THRESHOLD,
) -> Iterator[Candidate]:
    """Yield each pair of rule and notice that scores at least `min_score`."""
    rules_by_org_id = defaultdict(list)
    for rule in rules:
        rules_by_org_id[rule.org_id].append(rule)
    org_ids = list(rules_by_org_id)
    for index in indexes:
        catalog_term = CatalogTerm(session, ai)
        for start in range(0, len(org_ids), ORGANIZATION_CHUNK_SIZE):
            candidates_by_org_id = {
                org_id: candidates
                for org_id in org_ids[start : start + ORGANIZATION_CHUNK_SIZE]
                if (
                    candidates := _list_viable_candidates(rules_by_org_id[org_id], index, min_score)
                )
            }
            if candidates_by_org_id:
                catalog_term.update_scores(candidates_by_org_id)
            for candidates in candidates_by_org_id.values():
                yield from (candidate for candidate in candidates if candidate.score >= min_score)


def select_best_candidates(candidates: Iterable[Candidate]) -> dict[tuple[UUID, str], Candidate]:
    """Keep the highest score per organization and notice. The earlier candidate wins a tie."""
    best: dict[tuple[UUID, str], Candidate] = {}
    for candidate in candidates:
        key = (candidate.rule.org_id, candidate.notice_id)
        if candidate.score > best.setdefault(key, candidate).score:
            best[key] = candidate
    return best


def _list_viable_candidates(
    rules: list[MonitoringRule], index: NoticeIndex, min_score: int
) -> list[Candidate]:
    return [
        candidate
        for rule in rules
        for candidate in find_candidates(rule, index)
        if candidate.score >= min_score or compute_max_score(candidate) >= min_score
    ]
