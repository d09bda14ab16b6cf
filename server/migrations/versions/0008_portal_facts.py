"""Store the buying unit, the start of proposals and cancelled items; count each pass of a list."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("notices", sa.Column("unit_name", sa.Text()))
    op.add_column("notices", sa.Column("unit_code", sa.Text()))
    op.add_column("notices", sa.Column("process_number", sa.Text()))
    op.add_column("notices", sa.Column("proposal_start", sa.DateTime(timezone=True)))
    op.add_column(
        "notice_items",
        sa.Column("is_cancelled", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    # The first load runs again, and fills the new columns of the open notices.
    op.execute("UPDATE portal_states SET windows_scheduled_on = NULL")

    op.add_column("poll_cursors", sa.Column("incomplete_since", sa.DateTime(timezone=True)))
    op.add_column("sync_windows", sa.Column("expected_count", sa.Integer()))
    op.add_column("sync_windows", sa.Column("pass_started_at", sa.DateTime(timezone=True)))
    # A pass in progress has no announced total, so it starts again.
    op.execute(
        "UPDATE sync_windows SET next_page = NULL, seen_ids = '{}', pass_started_at = due_at"
    )
    op.alter_column("sync_windows", "pass_started_at", nullable=False)
