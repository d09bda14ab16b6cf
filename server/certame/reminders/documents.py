"""Reminders of the expiry of vault documents."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from certame.alerts.drafts import AlertContent, AlertDraft
from certame.alerts.models import AlertKind
from certame.alerts.service import create_alerts
from certame.core.clock import get_brasilia_date, get_end_of_day, get_now
from certame.reminders.claims import RETENTION_PERIOD, claim_reminders
from certame.reminders.models import ReminderType, SentReminder
from certame.reminders.schedule import is_before_daily_send_time
from certame.vault.expiry import EXPIRY_WARNING_PERIOD
from certame.vault.models import Document, DocumentSubtype
from certame.vault.queries import build_superseded_condition

# An FGTS certificate lasts only 30 days, and can be renewed in the last 10.
FGTS_WARNING_PERIOD = timedelta(days=10)
# Shorter than the retention of the sent reminders, which prevent a second alert.
MAX_ALERT_DELAY = RETENTION_PERIOD - timedelta(days=2)


def send_expiry_reminders(session: Session) -> int:
    now = get_now()
    if is_before_daily_send_time(now):
        return 0
    reminders: dict[UUID, SentReminder] = {}
    for reminder_type, is_due in _build_due_conditions(get_brasilia_date(now)).items():
        due_subjects = select(Document.id, Document.expires_at).where(
            is_due, ~build_superseded_condition()
        )
        reminders |= claim_reminders(session, reminder_type, due_subjects)
    documents = session.scalars(select(Document).where(Document.id.in_(reminders)))
    drafts = [_build_draft(document, reminders[document.id]) for document in documents]
    create_alerts(session, drafts)
    return len(reminders)


def _build_due_conditions(today: date) -> dict[ReminderType, ColumnElement[bool]]:
    is_expiring = Document.expires_at.between(
        today + timedelta(days=1), today + EXPIRY_WARNING_PERIOD
    )
    is_renewable = Document.subtype.is_distinct_from(DocumentSubtype.FGTS) | (
        Document.expires_at <= today + FGTS_WARNING_PERIOD
    )
    was_alerted = exists().where(
        SentReminder.subject_id == Document.id,
        SentReminder.type == ReminderType.EXPIRY_DAY,
        SentReminder.deadline == Document.expires_at,
    )
    is_recently_expired = Document.expires_at.between(
        today - MAX_ALERT_DELAY, today - timedelta(days=1)
    )
    # Whoever uploads an expired document already knows.
    was_stored_valid = Document.uploaded_at < Document.expires_at + 1
    return {
        ReminderType.EXPIRY_WARNING: is_expiring & is_renewable,
        ReminderType.EXPIRY_DAY: Document.expires_at == today,
        ReminderType.EXPIRED: is_recently_expired & was_stored_valid & ~was_alerted,
    }


def _build_draft(document: Document, reminder: SentReminder) -> AlertDraft:
    expiry_date = reminder.deadline.date()
    return AlertDraft(
        org_id=document.org_id,
        kind=AlertKind.DOC_EXPIRY,
        target_id=str(document.id),
        deduplication_key=reminder.deduplication_key,
        content=AlertContent(template=reminder.type, subject=document.title, due_date=expiry_date),
        expires_at=None if reminder.type is ReminderType.EXPIRED else get_end_of_day(expiry_date),
    )
