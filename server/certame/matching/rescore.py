"""Scores one organization's rules against the open notices, without waiting for a batch.

A change of rule rescores in its request, and leaves out the notices that a batch has locked or has
matched meanwhile. It also requests a rescore from the worker, which starts once the batches that
could have read the old rules have ended, and so corrects what either of the two missed.
"""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.orm import Session

from certame.billing.gates import has_premium
from certame.core.database import build_any_condition
from certame.core.ports.ai import AiService
from certame.matching.candidates import Candidate
from certame.matching.locks import ROW_VERSION, lock_organization_matches, wait_for_running_batches
from certame.matching.match_alerts import create_match_alerts
from certame.matching.models import Match, MonitoringRule, Rule
from certame.matching.notice_loader import NoticeLoader
from certame.matching.running_rules import load_running_rules
from certame.matching.scopes import NoticeScope, build_open_scope
from certame.matching.score import FEED_THRESHOLD
from certame.matching.scorer import Scorer, score_rules, select_best_candidates
from certame.matching.store import replace_matches
from certame.notices.models import MATCH_SEQUENCE, Notice
from certame.notices.service import build_open_condition
from certame.organizations.models import Organization

# A request scores the newest of the notices that its rule can match, and the worker the others.
MAX_REQUEST_NOTICE_COUNT = 5000
# The worker holds this many notices in memory. Ingestion and the batches wait while it stores them.
TRANSACTION_NOTICE_COUNT = 1000


class Rescore:
    """Call `score_notices` for each set of rules, or `score_parts`, then `store_matches`."""

    def __init__(
        self, session: Session, ai: AiService, org_id: UUID, max_notice_count: int | None = None
    ) -> None:
        self.start_sequence = session.scalars(select(MATCH_SEQUENCE.next_value())).one()
        self.rules = load_running_rules(session, MonitoringRule.org_id == org_id)
        # Whether `store_matches` left out a notice that no batch is going to match.
        self.has_skipped_notice = False
        self._session = session
        self._ai = ai
        self._org_id = org_id
        self._max_notice_count = max_notice_count
        self._unscored_ids: set[str] = set()

    def score_notices(self, rules: Sequence[MonitoringRule], scope: NoticeScope) -> list[Candidate]:
        """Return the best candidate of each notice."""
        if not rules:
            return []
        loader = NoticeLoader(self._session, rules, scope)
        notice_ids = loader.notice_ids[: self._max_notice_count]
        self._unscored_ids.update(loader.notice_ids[len(notice_ids) :])
        candidates = score_rules(self._session, self._ai, rules, loader.load_indexes(notice_ids))
        return list(select_best_candidates(candidates).values())

    def score_parts(self) -> Iterator[tuple[list[Candidate], list[str]]]:
        """Yield the arguments of `store_matches` for one part of the open notices at a time."""
        stale_ids = set(self.list_affected_ids([]))
        if self.rules:
            loader = NoticeLoader(self._session, self.rules, build_open_scope())
            scorer = Scorer(self._session, self._ai, self.rules, FEED_THRESHOLD)
            for notice_ids in _split_ids(loader.notice_ids):
                best = select_best_candidates(scorer.score_index(loader.load_index(notice_ids)))
                affected_ids = stale_ids.intersection(notice_ids) | {id_ for _, id_ in best}
                stale_ids -= affected_ids
                yield list(best.values()), list(affected_ids)
        for notice_ids in _split_ids(sorted(stale_ids)):
            yield [], list(notice_ids)

    def list_affected_ids(
        self, candidates: list[Candidate], *conditions: ColumnElement[bool]
    ) -> list[str]:
        """Return the notices of `candidates`, and of the open matches that meet `conditions`."""
        matched_ids = self._session.scalars(
            select(Notice.id)
            .join_from(Match, Match.notice)
            .where(Match.org_id == self._org_id, Match.is_open, build_open_condition(), *conditions)
        )
        notice_ids = {candidate.notice_id for candidate in candidates}.union(matched_ids)
        return sorted(notice_ids - self._unscored_ids)

    def store_matches(self, candidates: list[Candidate], notice_ids: list[str]) -> list[Candidate]:
        """Replace the matches of `notice_ids`. Return the new ones at alert level."""
        locked_ids = self._lock_notices(set(notice_ids))
        best = select_best_candidates(
            entry for entry in candidates if entry.notice_id in locked_ids
        )
        is_replaced = (Match.org_id == self._org_id) & build_any_condition(Notice.id, locked_ids)
        return replace_matches(self._session, best, is_replaced)

    def _lock_notices(self, notice_ids: set[str]) -> set[str]:
        """Return those that no writer holds, and that no batch has matched since the start."""
        is_unchanged = func.coalesce(Notice.match_sequence, 0) < self.start_sequence
        statement = select(Notice.id).where(
            build_any_condition(Notice.id, notice_ids), is_unchanged
        )
        locked_ids = set(
            self._session.scalars(statement.with_for_update(read=True, skip_locked=True))
        )
        is_skipped = build_any_condition(Notice.id, notice_ids - locked_ids)
        is_missed = exists().where(is_skipped, is_unchanged, ~Notice.is_match_pending)
        self.has_skipped_notice |= self._session.scalars(select(is_missed)).one()
        return locked_ids


def rescore_changed_rule(session: Session, ai: AiService, rule: MonitoringRule) -> None:
    """Update the Feed for `rule`, with no alert. The caller holds `lock_organization_matches`."""
    rescore = Rescore(session, ai, rule.org_id, MAX_REQUEST_NOTICE_COUNT)
    scope = build_open_scope()
    other_rules = [other for other in rescore.rules if other is not rule]
    # On the free tier, a change to one rule can make another the only running one.
    if other_rules and has_premium(session, rule.org_id):
        candidates = rescore.score_notices([rule] if rule in rescore.rules else [], scope)
        is_affected = _build_affected_condition(session, rule, candidates)
        scope = replace(scope, condition=is_affected & build_open_condition())
        candidates += rescore.score_notices(other_rules, scope)
        # The older rule wins a tie.
        positions: dict[Rule, int] = {entry: index for index, entry in enumerate(rescore.rules)}
        candidates.sort(key=lambda candidate: positions[candidate.rule])
        rescore.store_matches(candidates, rescore.list_affected_ids(candidates, is_affected))
    else:
        candidates = rescore.score_notices(rescore.rules, scope)
        rescore.store_matches(candidates, rescore.list_affected_ids(candidates))
    earliest_sequence = func.least(Organization.rule_change_sequence, rescore.start_sequence)
    session.execute(
        update(Organization)
        .filter_by(id=rule.org_id)
        .values(is_rescore_pending=True, rule_change_sequence=earliest_sequence)
    )


def run_requested_rescore(session: Session, ai: AiService, org_id: UUID) -> None:
    """Rescore the organization and clear its request, unless another request is made meanwhile.

    This commits `session` after each part of the matches.
    """
    is_requested = (Organization.id == org_id) & Organization.is_rescore_pending
    # A lock on the row would block catalog edits. Instead, a new request changes its version.
    statement = select(ROW_VERSION, Organization.rule_change_sequence).where(is_requested)
    request = session.execute(statement).first()
    if request is None:
        return
    row_version, rule_change_sequence = request
    wait_for_running_batches(session)
    rescore = Rescore(session, ai, org_id)
    for candidates, notice_ids in rescore.score_parts():
        lock_organization_matches(session, org_id)
        if session.execute(statement).first() != request:
            return
        new_candidates = rescore.store_matches(candidates, notice_ids)
        if rule_change_sequence:
            _alert_missed_notices(session, new_candidates, rule_change_sequence)
        session.commit()
    if not rescore.has_skipped_notice:
        session.execute(
            update(Organization)
            .where(is_requested, ROW_VERSION.is_not_distinct_from(row_version))
            .values(is_rescore_pending=False, rule_change_sequence=None)
        )
        session.commit()


def _split_ids(notice_ids: Sequence[str]) -> Iterator[Sequence[str]]:
    for start in range(0, len(notice_ids), TRANSACTION_NOTICE_COUNT):
        yield notice_ids[start : start + TRANSACTION_NOTICE_COUNT]


def _alert_missed_notices(session: Session, candidates: list[Candidate], sequence: int) -> None:
    """Alert the notices that arrived after a change of rule began, and met the earlier rules."""
    is_candidate = build_any_condition(Notice.id, {entry.notice_id for entry in candidates})
    statement = select(Notice.id).where(is_candidate, Notice.match_sequence > sequence)
    missed_ids = set(session.scalars(statement))
    create_match_alerts(session, [entry for entry in candidates if entry.notice_id in missed_ids])


def _build_affected_condition(
    session: Session, rule: MonitoringRule, candidates: list[Candidate]
) -> ColumnElement[bool]:
    """Return the condition for the notices that `rule` has matched, or matches now."""
    matched_ids = session.scalars(
        select(Notice.id).join_from(Match, Match.notice).where(Match.rule_id == rule.id)
    )
    notice_ids = {candidate.notice_id for candidate in candidates}.union(matched_ids)
    return build_any_condition(Notice.id, notice_ids)
