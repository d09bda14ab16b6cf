from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, exists, literal
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.organizations.models import Organization
from certame.reminders.models import ReminderType, SentReminder

BATCH_SIZE = 500
RETENTION_PERIOD = timedelta(days=32)


def claim_reminders(
    session: Session, reminder_type: ReminderType, due_subjects: Select[UUID, Any]
) -> dict[UUID, SentReminder]:
    """Mark one batch of unsent reminders as sent, and return them by subject id.

    `due_subjects` selects the id and the deadline of every subject whose reminder is due.
    The table of that id has an `org_id` column.
    """
    subject_id, deadline = due_subjects.selected_columns
    is_sent = exists().where(
        SentReminder.subject_id == subject_id,
        SentReminder.type == reminder_type,
        SentReminder.deadline == deadline,
    )
    batch = (
        due_subjects.add_columns(literal(reminder_type, SentReminder.type.type))
        .join(Organization, Organization.id == subject_id.table.c.org_id)
        .where(~is_sent)
        .limit(BATCH_SIZE)
        # Removing a member locks the member and then the cards, the reverse of this job. Both
        # therefore lock the organization.
        .with_for_update(of=[subject_id, Organization.id], key_share=True, skip_locked=True)
    )
    reminders = session.scalars(
        insert(SentReminder)
        .from_select(["subject_id", "deadline", "type"], batch)
        .on_conflict_do_nothing()
        .returning(SentReminder)
    )
    return {reminder.subject_id: reminder for reminder in reminders}


def remove_past_reminders(session: Session) -> int:
    statement = delete(SentReminder).where(SentReminder.deadline < get_now() - RETENTION_PERIOD)
    return len(session.scalars(statement.returning(SentReminder.subject_id)).all())
