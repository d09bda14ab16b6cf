"""Reminders of tasks. They do not wait for the morning, since a term can be two hours."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.alerts.drafts import AlertContent, AlertDraft
from certame.alerts.models import AlertKind
from certame.alerts.service import create_alerts
from certame.board.models import Opportunity
from certame.board.task_models import IS_TASK_ACTIVE, Task
from certame.core.clock import get_now
from certame.notices.models import Notice
from certame.organizations.models import Organization
from certame.reminders.claims import BATCH_SIZE


def send_task_reminders(session: Session) -> int:
    now = get_now()
    rows = session.execute(
        select(Task, Notice.id, Notice.title)
        .join_from(Task, Opportunity)
        .join(Opportunity.notice)
        .join(Organization, Organization.id == Task.org_id)
        .where(IS_TASK_ACTIVE, Task.remind_at <= now, Task.due_at > now)
        .order_by(Task.due_at)
        .limit(BATCH_SIZE)
        # Removing a member or merging a card locks the tasks last, and this job locks them first.
        # It therefore skips the organizations and the cards that those have locked.
        .with_for_update(
            of=[Task.id, Opportunity.id, Organization.id], key_share=True, skip_locked=True
        )
    ).all()
    create_alerts(session, [_build_draft(*row) for row in rows])
    for task, *_ in rows:
        task.remind_at = None
    return len(rows)


def _build_draft(task: Task, notice_id: str, notice_title: str) -> AlertDraft:
    return AlertDraft(
        org_id=task.org_id,
        kind=AlertKind.TASK,
        target_id=notice_id,
        opportunity_id=task.opportunity_id,
        # A change of assignee keeps the key, so only members who were not reminded get an alert.
        deduplication_key=f"task:{task.id}:{task.due_at}:{task.reminder_minutes}",
        content=AlertContent(
            template="task_due", subject=task.title, details=notice_title, due_at=task.due_at
        ),
        user_ids=[task.assignee_id] if task.assignee_id else None,
        expires_at=task.due_at,
    )
