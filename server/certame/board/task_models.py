"""A card's tasks, which are part of its response. `certame.tasks` changes them."""

from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKeyConstraint, Identity, Index, Select, select, text
from sqlalchemy.orm import Mapped, aliased, mapped_column

from certame.accounts.models import User
from certame.board.models import Opportunity, OpportunityKey, Stage
from certame.board.schemas import TaskResponse
from certame.core.database import Base, CreatedAt, OptionalUserKey, OrganizationKey, UuidKey
from certame.core.json_rows import list_schema_columns


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        # Removing a member unassigns that member's tasks.
        ForeignKeyConstraint(
            ["assignee_id", "org_id"],
            ["members.user_id", "members.org_id"],
            name="fk_tasks_member",
            ondelete="SET NULL (assignee_id)",
        ),
        Index("ix_tasks_agenda", "org_id", "due_at"),
        Index("ix_tasks_reminder", "due_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    id: Mapped[UuidKey]
    # Orders the tasks that have the same `due_at`.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    org_id: Mapped[OrganizationKey]
    opportunity_id: Mapped[OpportunityKey] = mapped_column(index=True)
    title: Mapped[str]
    assignee_id: Mapped[OptionalUserKey]
    due_at: Mapped[datetime | None]
    # How long before `due_at` the reminder is sent. Null for no reminder.
    reminder_minutes: Mapped[int | None]
    # Set while the reminder is pending, and cleared by the job that sends it.
    remind_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    completed_by: Mapped[OptionalUserKey]
    created_at: Mapped[CreatedAt]
    created_by: Mapped[OptionalUserKey]


# The tasks that are in the Agenda and are reminded. Needs Task joined to its card.
IS_TASK_ACTIVE = Task.completed_at.is_(None) & (Opportunity.stage != Stage.DROPPED)


def select_task_rows() -> Select[*tuple[Any, ...]]:
    """Select the fields of TaskResponse, by due time, with undated tasks last."""
    completer = aliased(User)
    return (
        select(
            *list_schema_columns(Task, TaskResponse),
            Task.completed_at.is_not(None).label("is_done"),
            User.name.label("assignee_name"),
            completer.name.label("completed_by_name"),
        )
        .outerjoin(User, User.id == Task.assignee_id)
        .outerjoin(completer, completer.id == Task.completed_by)
        .order_by(Task.due_at, Task.sequence)
    )
