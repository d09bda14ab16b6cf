"""Matches new and changed notices against every rule. Any number of workers can do so at once.

A batch locks only its notices, so it can miss a change of rule made while it runs. The rescore
that each change requests corrects that: see rescore.py.
"""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists, select, true, update
from sqlalchemy.orm import Session, sessionmaker

from certame.core.database import build_any_condition
from certame.core.ports.ai import AiService
from certame.matching.candidates import Candidate
from certame.matching.locks import ROW_VERSION, claim_backlog, register_batch
from certame.matching.match_alerts import create_match_alerts
from certame.matching.models import MonitoringRule, Rule
from certame.matching.notice_loader import NoticeLoader
from certame.matching.priority import RECENT_BATCH_LOCK, wait_for_recent_batch
from certame.matching.rule_keys import build_shared_key_condition
from certame.matching.running_rules import load_rule_snapshots
from certame.matching.scopes import NoticeScope, create_batch_scope
from certame.matching.scorer import score_rules, select_best_candidates
from certame.matching.store import copy_notice_data, replace_matches
from certame.notices.models import MATCH_SEQUENCE, Notice
from certame.notices.service import build_open_condition, build_recently_stored_condition
from certame.organizations.models import Organization

# A large batch shares the cost of reading every rule, and a small one raises its alerts sooner.
BATCH_SIZE = 1000
RECENT_BATCH_SIZE = 100
TRANSACTION_NOTICE_COUNT = 100
# More notices than this have a key of nearly every rule.
MAX_KEYED_NOTICE_COUNT = 20

NoticeRow = Row[*tuple[Any, ...]]


def match_pending_notices(session: Session, ai: AiService) -> int:
    """Match one batch of new or changed notices, raise its alerts, and return its size."""
    return _match_batch(session, ai, true(), BATCH_SIZE)


def match_recent_notices(session: Session, ai: AiService) -> int:
    with RECENT_BATCH_LOCK:
        return _match_batch(session, ai, build_recently_stored_condition(), RECENT_BATCH_SIZE)


def match_backlog(session: Session, ai: AiService, session_factory: sessionmaker[Session]) -> int:
    """Match one batch of the notices that were not stored recently, and return its size.

    Ingestion and the board wait for a locked notice, so the batch is scored with none locked, and
    stored in several transactions. A notice that has changed meanwhile stays pending.
    """
    is_pending = _build_pending_condition() & ~build_recently_stored_condition()
    if not session.scalar(select(exists().where(is_pending))):
        return 0
    register_batch(session)
    rows = claim_backlog(session, _select_notices().where(is_pending), BATCH_SIZE)
    candidates = score_batch(session, ai, [row.id for row in rows if row.is_open])
    for start in range(0, len(rows), TRANSACTION_NOTICE_COUNT):
        versions = {row.id: row.version for row in rows[start : start + TRANSACTION_NOTICE_COUNT]}
        wait_for_recent_batch()
        with session_factory.begin() as write_session:
            statement = _select_notices().where(build_any_condition(Notice.id, versions))
            locked_rows = _lock_notices(write_session, statement)
            unchanged_rows = [row for row in locked_rows if row.version == versions[row.id]]
            alerted = _store_matches(write_session, unchanged_rows, candidates)
            create_match_alerts(write_session, alerted, is_backlog=True)
    return len(rows)


def _match_batch(
    session: Session, ai: AiService, condition: ColumnElement[bool], batch_size: int
) -> int:
    is_pending = _build_pending_condition() & condition
    if not session.scalar(select(exists().where(is_pending))):
        return 0
    register_batch(session)
    statement = _select_notices().where(is_pending).order_by(Notice.published_at.desc())
    rows = _lock_notices(session, statement.limit(batch_size))
    candidates = score_batch(session, ai, [row.id for row in rows if row.is_open])
    create_match_alerts(session, _store_matches(session, rows, candidates))
    return len(rows)


def _build_pending_condition() -> ColumnElement[bool]:
    return Notice.is_match_pending & Notice.classification_version.is_not(None)


def _select_notices() -> Select[*tuple[Any, ...]]:
    is_open = build_open_condition().label("is_open")
    return select(
        Notice.id, Notice.tender_id, Notice.is_listed, is_open, ROW_VERSION.label("version")
    )


def _lock_notices(session: Session, statement: Select[*tuple[Any, ...]]) -> Sequence[NoticeRow]:
    return session.execute(statement.with_for_update(key_share=True, skip_locked=True)).all()


def _store_matches(
    session: Session, rows: Sequence[NoticeRow], candidates: dict[tuple[UUID, str], Candidate]
) -> list[Candidate]:
    """Store those of `candidates` that belong to the locked `rows`. Return the ones to alert."""
    session.execute(
        update(Notice)
        .where(build_any_condition(Notice.id, [row.id for row in rows]))
        .values(is_match_pending=False, match_sequence=MATCH_SEQUENCE.next_value())
        .execution_options(synchronize_session=False)
    )
    open_ids = {row.id for row in rows if row.is_open}
    candidates = _lock_candidate_rules(
        session, {key: entry for key, entry in candidates.items() if entry.notice_id in open_ids}
    )
    copy_notice_data(session, {row.tender_id for row in rows if row.is_listed})
    return replace_matches(session, candidates, build_any_condition(Notice.id, open_ids))


def score_batch(
    session: Session, ai: AiService, notice_ids: Collection[str]
) -> dict[tuple[UUID, str], Candidate]:
    """Return each organization's best candidate for each of the notices. Store nothing."""
    if not notice_ids:
        return {}
    is_keyed = len(notice_ids) <= MAX_KEYED_NOTICE_COUNT
    rules = load_rule_snapshots(
        session, build_shared_key_condition(notice_ids) if is_keyed else true()
    )
    return find_best_candidates(session, ai, rules, create_batch_scope(session, notice_ids))


def score_notices(
    session: Session, ai: AiService, org_id: UUID, notice_ids: Collection[str]
) -> list[Candidate]:
    """Return the given notices, open or not, that reach the Feed's threshold. Store nothing."""
    rules = load_rule_snapshots(session, MonitoringRule.org_id == org_id)
    scope = create_batch_scope(session, notice_ids)
    return list(find_best_candidates(session, ai, rules, scope).values())


def find_best_candidates(
    session: Session, ai: AiService, rules: Sequence[Rule], scope: NoticeScope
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
