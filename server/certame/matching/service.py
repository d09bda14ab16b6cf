"""Matches new and changed notices against every rule. Any number of workers can do so at once.

A batch locks only its notices, so it can miss a change of rule made while it runs. The rescore
that each change requests corrects that: see rescore.py.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, true, update
from sqlalchemy.orm import Session

from certame.core.database import build_any_condition
from certame.core.ports.ai import AiService
from certame.matching.candidates import Candidate
from certame.matching.locks import register_batch
from certame.matching.match_alerts import create_match_alerts
from certame.matching.models import MonitoringRule
from certame.matching.notice_loader import NoticeLoader
from certame.matching.rule_keys import build_shared_key_condition
from certame.matching.running_rules import load_running_rules
from certame.matching.scopes import NoticeScope, create_batch_scope
from certame.matching.scorer import score_rules, select_best_candidates
from certame.matching.store import copy_notice_data, replace_matches
from certame.notices.models import MATCH_SEQUENCE, Notice
from certame.notices.service import build_open_condition, build_recently_stored_condition
from certame.organizations.models import Organization

# A large batch shares the cost of reading every rule, and a small one raises its alerts sooner.
BATCH_SIZE = 1000
RECENT_BATCH_SIZE = 100
# More notices than this have a key of nearly every rule.
MAX_KEYED_NOTICE_COUNT = 20


def match_pending_notices(session: Session, ai: AiService) -> int:
    """Match one batch of new or changed notices, raise its alerts, and return its size."""
    return _match_batch(session, ai, true(), BATCH_SIZE)


def match_recent_notices(session: Session, ai: AiService) -> int:
    return _match_batch(session, ai, build_recently_stored_condition(), RECENT_BATCH_SIZE)


def match_backlog(session: Session, ai: AiService) -> int:
    return _match_batch(session, ai, ~build_recently_stored_condition(), BATCH_SIZE)


def _match_batch(
    session: Session, ai: AiService, condition: ColumnElement[bool], batch_size: int
) -> int:
    is_pending = Notice.is_match_pending & Notice.classification_version.is_not(None) & condition
    if not session.scalar(select(exists().where(is_pending))):
        return 0
    register_batch(session)
    rows = session.execute(
        select(
            Notice.id, Notice.tender_id, Notice.is_listed, build_open_condition().label("is_open")
        )
        .where(is_pending)
        .order_by(Notice.published_at.desc())
        .limit(batch_size)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    session.execute(
        update(Notice)
        .where(build_any_condition(Notice.id, [row.id for row in rows]))
        .values(is_match_pending=False, match_sequence=MATCH_SEQUENCE.next_value())
        .execution_options(synchronize_session=False)
    )
    open_ids = [row.id for row in rows if row.is_open]
    candidates = _lock_candidate_rules(session, score_batch(session, ai, open_ids))
    copy_notice_data(session, {row.tender_id for row in rows if row.is_listed})
    is_scored = build_any_condition(Notice.id, open_ids)
    create_match_alerts(session, replace_matches(session, candidates, is_scored))
    return len(rows)


def score_batch(
    session: Session, ai: AiService, notice_ids: Collection[str]
) -> dict[tuple[UUID, str], Candidate]:
    """Return each organization's best candidate for each of the notices. Store nothing."""
    if not notice_ids:
        return {}
    is_keyed = len(notice_ids) <= MAX_KEYED_NOTICE_COUNT
    rules = load_running_rules(
        session, build_shared_key_condition(notice_ids) if is_keyed else true()
    )
    return _find_best_candidates(session, ai, rules, create_batch_scope(session, notice_ids))


def score_notices(
    session: Session, ai: AiService, org_id: UUID, notice_ids: Collection[str]
) -> list[Candidate]:
    """Return the given notices, open or not, that reach the Feed's threshold. Store nothing."""
    rules = load_running_rules(session, MonitoringRule.org_id == org_id)
    scope = create_batch_scope(session, notice_ids)
    return list(_find_best_candidates(session, ai, rules, scope).values())


def _find_best_candidates(
    session: Session, ai: AiService, rules: Sequence[MonitoringRule], scope: NoticeScope
) -> dict[tuple[UUID, str], Candidate]:
    if not rules:
        return {}
    loader = NoticeLoader(session, rules, scope)
    indexes = loader.load_indexes(loader.notice_ids)
    return select_best_candidates(score_rules(session, ai, rules, indexes))


def _lock_candidate_rules(
    session: Session, candidates: dict[tuple[UUID, str], Candidate]
) -> dict[tuple[UUID, str], Candidate]:
    """Keep the candidates' rules from being deleted, and drop those of a deleted one."""
    rules = {candidate.rule for candidate in candidates.values()}
    # Only a deletion conflicts with this lock. That of an organization is slow, so it is skipped.
    org_ids = session.scalars(
        select(Organization.id)
        .where(build_any_condition(Organization.id, {rule.org_id for rule in rules}))
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    kept_org_ids = set(org_ids)
    rule_ids = [rule.id for rule in rules if rule.org_id in kept_org_ids]
    kept_rule_ids = set(
        session.scalars(
            select(MonitoringRule.id)
            .where(build_any_condition(MonitoringRule.id, rule_ids))
            .with_for_update(read=True, key_share=True)
        )
    )
    return {key: entry for key, entry in candidates.items() if entry.rule.id in kept_rule_ids}
