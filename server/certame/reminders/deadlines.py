"""Reminders of the deadlines of boarded notices.

Nothing is scheduled ahead. Each run selects what is due now, so a reminder is still sent after
downtime, and one whose condition no longer holds is not.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from certame.alerts.drafts import AlertDraft
from certame.alerts.models import AlertKind
from certame.alerts.service import create_alerts
from certame.board.challenge_deadlines import CHALLENGE_DEADLINE
from certame.board.models import OPEN_STAGES, STAGES_BEFORE_SUBMISSION, Opportunity
from certame.core.clock import get_brasilia_date, get_end_of_day, get_now
from certame.core.database import build_any_condition
from certame.notices.deadlines import add_business_days
from certame.notices.models import Notice
from certame.notices.service import build_proposal_period_condition
from certame.reminders.claims import claim_reminders
from certame.reminders.contents import build_challenge_deadline_content, build_notice_content
from certame.reminders.models import ReminderType, SentReminder
from certame.reminders.schedule import is_before_daily_send_time

# A reminder is due while the remaining time is over the first value and at most the second.
PROPOSAL_WINDOWS = {
    ReminderType.PROPOSAL_72_HOURS: (timedelta(hours=24), timedelta(hours=72)),
    ReminderType.PROPOSAL_24_HOURS: (timedelta(0), timedelta(hours=24)),
}
# No run of weekends and holidays is longer.
MAX_CLOSURE_DURATION = timedelta(days=10)


def send_proposal_reminders(session: Session) -> int:
    now = get_now()
    reminders: dict[UUID, SentReminder] = {}
    for reminder_type, (min_remaining, max_remaining) in PROPOSAL_WINDOWS.items():
        due_subjects = (
            select(Opportunity.id, Notice.proposal_deadline)
            .join(Opportunity.notice)
            .where(
                Opportunity.stage.in_(STAGES_BEFORE_SUBMISSION),
                build_proposal_period_condition(),
                Notice.proposal_deadline > now + min_remaining,
                Notice.proposal_deadline <= now + max_remaining,
            )
        )
        reminders |= claim_reminders(session, reminder_type, due_subjects)
    return _create_reminder_alerts(session, reminders)


def send_challenge_reminders(session: Session) -> int:
    """Remind of each challenge deadline from the morning of the business day before it."""
    now = get_now()
    if is_before_daily_send_time(now):
        return 0
    upcoming_subjects = (
        select(Opportunity.id, CHALLENGE_DEADLINE)
        .join(Opportunity.notice)
        .where(
            Opportunity.stage.in_(OPEN_STAGES),
            build_proposal_period_condition(),
            now < CHALLENGE_DEADLINE,
            now + MAX_CLOSURE_DURATION >= CHALLENGE_DEADLINE,
        )
    )
    rows = session.execute(upcoming_subjects.add_columns(Notice.uf, Notice.municipality_code))
    today = get_brasilia_date(now)
    due_ids = [
        opportunity_id
        for opportunity_id, deadline, uf, municipality_code in rows
        if deadline <= get_end_of_day(add_business_days(today, 1, uf, municipality_code))
    ]
    due_subjects = upcoming_subjects.where(build_any_condition(Opportunity.id, due_ids))
    reminders = claim_reminders(session, ReminderType.CHALLENGE_DEADLINE, due_subjects)
    return _create_reminder_alerts(session, reminders)


def _create_reminder_alerts(session: Session, reminders: dict[UUID, SentReminder]) -> int:
    opportunities = session.scalars(
        select(Opportunity)
        .options(joinedload(Opportunity.notice))
        .where(Opportunity.id.in_(reminders))
    )
    drafts = [_build_draft(opportunity, reminders[opportunity.id]) for opportunity in opportunities]
    create_alerts(session, drafts)
    return len(reminders)


def _build_draft(opportunity: Opportunity, reminder: SentReminder) -> AlertDraft:
    if reminder.type is ReminderType.CHALLENGE_DEADLINE:
        content = build_challenge_deadline_content(opportunity, reminder.deadline)
    else:
        content = build_notice_content(reminder.type, opportunity.notice, reminder.deadline)
    return AlertDraft(
        org_id=opportunity.org_id,
        kind=AlertKind.DEADLINE,
        target_id=opportunity.notice.id,
        opportunity_id=opportunity.id,
        deduplication_key=reminder.deduplication_key,
        content=content,
        expires_at=reminder.deadline,
    )
