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
from certame.matching.models import Rule
from certame.matching.notice_index import NoticeIndex
from certame.matching.priority import wait_for_recent_batch
from certame.matching.score import FEED_THRESHOLD

# Bounds the number of catalogs in memory at once.
RULE_CHUNK_SIZE = 100


class Scorer:
    """Scores the same rules against one notice index after another."""

    def __init__(
        self, session: Session, ai: AiService, rules: Sequence[Rule], min_score: int
    ) -> None:
        has_rule = build_any_condition(Entitlement.org_id, {rule.org_id for rule in rules})
        premium_org_ids = set(session.scalars(select_premium_org_ids().where(has_rule)))
        self._free_rules = [rule for rule in rules if rule.org_id not in premium_org_ids]
        self._premium_rules = [rule for rule in rules if rule.org_id in premium_org_ids]
        # The rules of one organization then share a chunk, and with it their similarities.
        self._premium_rules.sort(key=attrgetter("org_id"))
        self._catalog_term = CatalogTerm(session, ai)
        self._min_score = min_score

    def score_index(self, index: NoticeIndex) -> Iterator[Candidate]:
        """Yield each pair of rule and notice that scores at least `min_score`."""
        finder = KeywordFinder(index)
        candidates = chain(self._score_free_rules(finder), self._score_premium_rules(finder))
        return (candidate for candidate in candidates if candidate.score >= self._min_score)

    def _score_free_rules(self, finder: KeywordFinder) -> Iterator[Candidate]:
        for rule in self._free_rules:
            wait_for_recent_batch()
            yield from find_candidates(rule, finder, self._min_score, is_premium=False)

    def _score_premium_rules(self, finder: KeywordFinder) -> Iterator[Candidate]:
        for start in range(0, len(self._premium_rules), RULE_CHUNK_SIZE):
            candidates_by_org_id: dict[UUID, list[Candidate]] = defaultdict(list)
            for rule in self._premium_rules[start : start + RULE_CHUNK_SIZE]:
                wait_for_recent_batch()
                for candidate in find_candidates(rule, finder, self._min_score, is_premium=True):
                    candidates_by_org_id[rule.org_id].append(candidate)
            self._catalog_term.update_scores(candidates_by_org_id)
            yield from chain.from_iterable(candidates_by_org_id.values())
        self._catalog_term.clear_texts()


def score_rules(
    session: Session, ai: AiService, rules: Sequence[Rule], indexes: Iterable[NoticeIndex]
) -> Iterator[Candidate]:
    """Yield the candidates for the Feed. Each index is released before the next is loaded."""
    scorer = Scorer(session, ai, rules, FEED_THRESHOLD)
    return chain.from_iterable(map(scorer.score_index, indexes))


def select_best_candidates(candidates: Iterable[Candidate]) -> dict[tuple[UUID, str], Candidate]:
    """Keep the highest score per organization and notice. The earlier candidate wins a tie."""
    best: dict[tuple[UUID, str], Candidate] = {}
    for candidate in candidates:
        key = (candidate.rule.org_id, candidate.notice_id)
        if candidate.score > best.setdefault(key, candidate).score:
            best[key] = candidate
    return best
