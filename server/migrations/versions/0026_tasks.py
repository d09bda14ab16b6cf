"""Add tasks, the end date of a won card, and calendar addresses."""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"

USER_COLUMNS = ("assignee_id", "completed_by", "created_by")


def upgrade() -> None:
    _create_tasks()
    op.create_table(
        "calendar_tokens",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("token_hash", sa.Text(), nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.add_column("opportunities", sa.Column("contract_end_date", sa.Date()))
    op.create_index(
        "ix_opportunities_contract_end",
        "opportunities",
        ["contract_end_date", "org_id"],
        postgresql_where=sa.text("contract_end_date IS NOT NULL"),
    )
    op.execute("ALTER TYPE cardfield ADD VALUE 'contract_end_date'")
    op.execute("ALTER TYPE alertkind ADD VALUE 'task'")
    op.execute("ALTER TYPE remindertype ADD VALUE 'contract_60_days'")
    op.execute("ALTER TYPE remindertype ADD VALUE 'contract_7_days'")


def _create_tasks() -> None:
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("opportunity_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True)),
        sa.Column("reminder_minutes", sa.Integer()),
        sa.Column("remind_at", sa.DateTime(timezone=True)),
        sa.Column("completed_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        *(
            sa.Column(name, sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True)
            for name in USER_COLUMNS
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["opportunity_id"], ["opportunities.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["assignee_id", "org_id"],
            ["members.user_id", "members.org_id"],
            name="fk_tasks_member",
            ondelete="SET NULL (assignee_id)",
        ),
    )
    op.create_index("ix_tasks_agenda", "tasks", ["org_id", "due_at"])
    op.create_index(
        "ix_tasks_reminder", "tasks", ["due_at"], postgresql_where=sa.text("remind_at IS NOT NULL")
    )
