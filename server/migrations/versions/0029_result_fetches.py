"""Add the queues of results and researched prices, and read the stored notices' items again."""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"

# The items tell which results to read, and an open notice's have new columns.
QUEUE_DETAILS_SQL = """
INSERT INTO detail_fetches (notice_id, portal, kind, due_at, is_recheck, attempt_count)
SELECT id, 'pncp', 'details', fetched_at, true, 0 FROM notices
WHERE source IN ('pncp', 'compras_gov')
    AND (has_result OR (item_count > 0 AND status IN ('open', 'challenged', 'suspended')))
ON CONFLICT (notice_id, portal, kind) DO UPDATE SET due_at = excluded.due_at, is_recheck = true
WHERE detail_fetches.due_at IS NULL
"""


def upgrade() -> None:
    for kind in ("contracts", "price_registers", "awarded_items", "results"):
        op.execute(f"ALTER TYPE listkind ADD VALUE '{kind}'")
    op.add_column("portal_states", sa.Column("history_scheduled_on", sa.Date()))
    op.add_column(
        "sync_windows",
        sa.Column("is_complete", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.create_table(
        "result_fetches",
        sa.Column(
            "notice_id",
            sa.Text(collation="C"),
            sa.ForeignKey("notices.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("item_number", sa.Integer(), primary_key=True),
        sa.Column("item_version", sa.Text(), nullable=False),
        sa.Column("notice_version", sa.DateTime(timezone=True)),
        sa.Column("is_result_expected", sa.Boolean(), nullable=False),
        sa.Column("priority", sa.SmallInteger(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True)),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True)),
        sa.Column("has_answer", sa.Boolean(), nullable=False),
    )
    op.create_index(
        "ix_result_fetches_due",
        "result_fetches",
        ["priority", "due_at"],
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_table(
        "price_research_fetches",
        sa.Column("catalog_code", sa.Text(), primary_key=True),
        sa.Column("is_service", sa.Boolean(), primary_key=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute(QUEUE_DETAILS_SQL)
