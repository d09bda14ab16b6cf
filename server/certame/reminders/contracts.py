"""Reminders of the end of a won card's contract or price register."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from certame.alerts.drafts import AlertDraft
from certame.alerts.models import AlertKind
from certame.alerts.service import create_alerts
from certame.board.models import Opportunity, Stage
from certame.core.clock import get_brasilia_date, get_end_of_day, get_now
from certame.reminders.claims import claim_reminders
from certame.reminders.contents import build_notice_content
from certame.reminders.models import ReminderType, SentReminder
from certame.reminders.schedule import is_before_daily_send_time

# A reminder is due while the number of remaining days is in its range, both ends included.
REMAINING_DAY_RANGES = {
    ReminderType.CONTRACT_60_DAYS: (8, 60),
    ReminderType.CONTRACT_7_DAYS: (0, 7),
}


def send_contract_reminders(session: Session) -> int:
    now = get_now()
    if is_before_daily_send_time(now):
        return 0
    today = get_brasilia_date(now)
    reminders: dict[UUID, SentReminder] = {}
    for reminder_type, day_counts in REMAINING_DAY_RANGES.items():
        first_date, last_date = (today + timedelta(days=day_count) for day_count in day_counts)
        due_subjects = select(Opportunity.id, Opportunity.contract_end_date).where(
            Opportunity.stage == Stage.AWARDED,
            Opportunity.contract_end_date.between(first_date, last_date),
        )
        reminders |= claim_reminders(session, reminder_type, due_subjects)
    opportunities = session.scalars(
        select(Opportunity)
        .options(joinedload(Opportunity.notice))
        .where(Opportunity.id.in_(reminders))
    )
    create_alerts(session, [_build_draft(card, reminders[card.id]) for card in opportunities])
    return len(reminders)


def _build_draft(opportunity: Opportunity, reminder: SentReminder) -> AlertDraft:
    notice, end_date = opportunity.notice, reminder.deadline.date()
    template = "register_end" if notice.is_price_registration else "contract_end"
    return AlertDraft(
        org_id=opportunity.org_id,
        kind=AlertKind.DEADLINE,
        target_id=notice.id,
        opportunity_id=opportunity.id,
        deduplication_key=reminder.deduplication_key,
        content=build_notice_content(template, notice).model_copy(update={"due_date": end_date}),
        expires_at=get_end_of_day(end_date),
    )
