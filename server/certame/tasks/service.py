"""Adds, edits and removes the tasks of a card."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.board.schemas import TaskResponse
from certame.board.service import get_opportunity, lock_assignee
from certame.board.task_models import Task, select_task_rows
from certame.core.clock import get_now
from certame.core.edits import merge_edit
from certame.core.errors import ConflictError, NotFoundError
from certame.tasks.schemas import TaskEdit, TaskFields

# Done tasks count too. Bounds the card's response, which has them all.
MAX_TASK_COUNT = 100


def add_task(
    session: Session, org_id: UUID, user_id: UUID, opportunity_id: UUID, fields: TaskFields
) -> TaskResponse:
    # The member is locked before the card, in the same order as the removal of a member.
    if fields.assignee_id:
        lock_assignee(session, org_id, fields.assignee_id)
    get_opportunity(session, org_id, opportunity_id, for_update=True)
    count_statement = select(func.count()).where(Task.opportunity_id == opportunity_id)
    if session.scalars(count_statement).one() >= MAX_TASK_COUNT:
        detail = f"Opportunity {opportunity_id} has reached the limit of {MAX_TASK_COUNT} tasks."
        raise ConflictError("task_limit_reached", detail)
    task = Task(org_id=org_id, opportunity_id=opportunity_id, created_by=user_id)
    _apply_fields(task, fields, user_id)
    session.add(task)
    return _describe_task(session, task)


def edit_task(
    session: Session, org_id: UUID, user_id: UUID, task_id: UUID, edit: TaskEdit
) -> TaskResponse:
    if edit.assignee_id:
        lock_assignee(session, org_id, edit.assignee_id)
    task = _lock_task(session, org_id, task_id)
    _apply_fields(task, merge_edit(edit, _describe_task(session, task), TaskFields), user_id)
    return _describe_task(session, task)


def remove_task(session: Session, org_id: UUID, task_id: UUID) -> None:
    session.delete(_lock_task(session, org_id, task_id))


def _apply_fields(task: Task, fields: TaskFields, user_id: UUID) -> None:
    task.title = fields.title
    if fields.is_done != (task.completed_at is not None):
        task.completed_at = get_now() if fields.is_done else None
        task.completed_by = user_id if fields.is_done else None
    schedule = (fields.due_at, fields.reminder_minutes, fields.assignee_id)
    if schedule != (task.due_at, task.reminder_minutes, task.assignee_id):
        task.due_at, task.reminder_minutes, task.assignee_id = schedule
        task.remind_at = None
        if fields.due_at and fields.reminder_minutes:
            task.remind_at = fields.due_at - timedelta(minutes=fields.reminder_minutes)


def _lock_task(session: Session, org_id: UUID, task_id: UUID) -> Task:
    task = session.scalar(select(Task).filter_by(org_id=org_id, id=task_id).with_for_update())
    if task is None:
        raise NotFoundError("task", task_id)
    return task


def _describe_task(session: Session, task: Task) -> TaskResponse:
    session.flush()
    row = session.execute(select_task_rows().where(Task.id == task.id)).one()
    return TaskResponse.model_validate(row)
