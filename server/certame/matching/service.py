"""Matches new notices against every rule, and an organization's rules against the open notices."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Text,
    any_,
    cast,
    column,
    exists,
    literal,
    select,
    tuple_,
    update,
)
from sqlalchemy.orm import Session, aliased

from certame.alerts.drafts import build_new_match_draft
from certame.alerts.service import create_alerts
from certame.billing.gates import has_premium, select_premium_org_ids
from certame.billing.models import Entitlement
from certame.core.ports.ai import AiService
from certame.matching.candidates import Candidate
from certame.matching.locks import lock_all_matches, lock_organization_matches
from certame.matching.models import Match, MonitoringRule
from certame.matching.notice_loader import load_indexes
from certame.matching.scopes import NoticeScope, build_open_scope, create_batch_scope
from certame.matching.scorer import score_rules, select_best_candidates
from certame.matching.store import copy_notice_data, replace_matches
from certame.notices.agencies import format_buyer
from certame.notices.models import Notice
from certame.notices.service import build_open_condition
from certame.organizations.models import Organization

# A larger batch clears a backlog sooner, but keeps a rule that is being saved waiting longer.
BATCH_SIZE = 1500


def match_pending_notices(session: Session, ai: AiService) -> int:
    """Match one batch of new or changed notices, raise its alerts, and return its size."""
    is_pending = Notice.is_match_pending & Notice.classification_version.is_not(None)
    if not session.scalar(select(exists().where(is_pending))):
        return 0
    lock_all_matches(session)
    rows = session.execute(
        select(Notice.id, Notice.tender_id, build_open_condition().label("is_open"))
        .where(is_pending)
        # A backlog of old notices does not delay today's alerts.
        .order_by(Notice.published_at.desc())
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    notice_ids = [row.id for row in rows]
    session.execute(
        update(Notice).where(Notice.id == any_(literal(notice_ids))).values(is_match_pending=False)
    )
    copy_notice_data(session, {row.tender_id for row in rows})
    if open_ids := [row.id for row in rows if row.is_open]:
        scope = create_batch_scope(session, open_ids)
        candidates = find_best_candidates(session, ai, load_running_rules(session), scope)
        is_scored = Notice.id == any_(literal(open_ids))
        _create_match_alerts(session, replace_matches(session, candidates, is_scored))
    return len(rows)


def rescore_organization(
    session: Session, ai: AiService, org_id: UUID, changed_rule: MonitoringRule | None = None
) -> None:
    """Bring the organization's matches in line with its rules, catalog and plan, with no alert.

    With `changed_rule`, the notices that it neither matched nor matches are left as they are.
    """
    lock_organization_matches(session, org_id)
    rules = load_running_rules(session, MonitoringRule.org_id == org_id)
    scope = build_open_scope()
    is_scored = (Match.org_id == org_id) & Match.is_open & build_open_condition()
    other_rules = [rule for rule in rules if rule is not changed_rule]
    # On the free tier, a change to one rule can make another the only running one.
    if not (changed_rule and other_rules and has_premium(session, org_id)):
        replace_matches(session, find_best_candidates(session, ai, rules, scope), is_scored)
        return
    changed_rules = [changed_rule] if changed_rule in rules else []
    candidates = list(find_best_candidates(session, ai, changed_rules, scope).values())
    is_affected = _build_affected_condition(session, changed_rule, candidates)
    scope = replace(scope, condition=is_affected & build_open_condition())
    candidates += find_best_candidates(session, ai, other_rules, scope).values()
    # The older rule wins a tie.
    candidates.sort(key=lambda candidate: rules.index(candidate.rule))
    replace_matches(session, select_best_candidates(candidates), is_scored & is_affected)


def run_requested_rescore(session: Session, ai: AiService, org_id: UUID) -> None:
    """Rescore the organization if that is still requested, and clear the request."""
    lock_organization_matches(session, org_id)
    # Locking the row would block catalog edits during the rescore. Instead, a request made
    # meanwhile changes the row's version and so stays pending.
    row_version = cast(column("xmin"), Text)
    is_requested = (Organization.id == org_id) & Organization.is_rescore_pending
    initial_version = session.scalar(select(row_version).where(is_requested))
    if initial_version is None:
        return
    rescore_organization(session, ai, org_id)
    session.execute(
        update(Organization)
        .where(is_requested, row_version == initial_version)
        .values(is_rescore_pending=False)
    )


def score_notices(
    session: Session, ai: AiService, org_id: UUID, notice_ids: Collection[str]
) -> list[Candidate]:
    """Return the given notices, open or not, that reach the Feed's threshold. Store nothing."""
    rules = load_running_rules(session, MonitoringRule.org_id == org_id)
    scope = create_batch_scope(session, notice_ids)
    return list(find_best_candidates(session, ai, rules, scope).values())


def find_best_candidates(
    session: Session, ai: AiService, rules: Sequence[MonitoringRule], scope: NoticeScope
) -> dict[tuple[UUID, str], Candidate]:
    indexes = load_indexes(session, rules, scope) if rules else ()
    return select_best_candidates(score_rules(session, ai, rules, indexes))


def load_running_rules(
    session: Session, *conditions: ColumnElement[bool]
) -> Sequence[MonitoringRule]:
    return session.scalars(
        select(MonitoringRule)
        .where(build_running_condition(), *conditions)
        .order_by(MonitoringRule.created_at, MonitoringRule.id)
    ).all()


def build_running_condition() -> ColumnElement[bool]:
    """Return the SQL condition for the active rules, of which the free tier runs the oldest."""
    other_rule = aliased(MonitoringRule)
    has_older_rule = exists().where(
        other_rule.org_id == MonitoringRule.org_id,
        other_rule.active,
        tuple_(other_rule.created_at, other_rule.id)
        < tuple_(MonitoringRule.created_at, MonitoringRule.id),
    )
    is_premium = (
        select_premium_org_ids().where(Entitlement.org_id == MonitoringRule.org_id).exists()
    )
    return MonitoringRule.active & (is_premium | ~has_older_rule)


def _build_affected_condition(
    session: Session, rule: MonitoringRule, candidates: list[Candidate]
) -> ColumnElement[bool]:
    """Return the condition for the notices that `rule` has matched, or matches now."""
    matched_ids = session.scalars(
        select(Notice.id).join_from(Match, Match.notice).where(Match.rule_id == rule.id)
    )
    notice_ids = {candidate.notice_id for candidate in candidates}.union(matched_ids)
    return Notice.id == any_(literal(list(notice_ids)))


def _create_match_alerts(session: Session, candidates: list[Candidate]) -> None:
    notice_ids = list({candidate.notice_id for candidate in candidates})
    notices = {
        notice.id: notice
        for notice in session.scalars(select(Notice).where(Notice.id == any_(literal(notice_ids))))
    }
    drafts = [
        build_new_match_draft(
            org_id=candidate.rule.org_id,
            notice_id=candidate.notice_id,
            tender_id=notices[candidate.notice_id].tender_id,
            notice_title=notices[candidate.notice_id].title,
            agency=format_buyer(notices[candidate.notice_id]),
            score=candidate.score,
        )
        for candidate in candidates
    ]
    create_alerts(session, drafts)
