"""Store an alert's facts in place of its text."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

# An existing alert keeps its wording, except that a share's sender becomes a reference.
CONVERT_TEXTS = r"""
UPDATE alerts SET
    content = jsonb_build_object(
        'subject', split_part(body, E'\n', 1),
        'details', coalesce(substring(body FROM E'\n(.*)'), '')
    ) || CASE kind
        WHEN 'share' THEN jsonb_build_object('template', 'share')
        ELSE jsonb_build_object('headline', split_part(title, ' · ', 1))
    END,
    actor_id = CASE kind WHEN 'share' THEN (
        SELECT from_user FROM shares WHERE id = split_part(deduplication_key, ':', 2)::uuid
    ) END
"""


def upgrade() -> None:
    op.add_column("alerts", sa.Column("content", postgresql.JSONB()))
    op.add_column("alerts", sa.Column("actor_id", sa.Uuid()))
    op.execute(CONVERT_TEXTS)
    op.alter_column("alerts", "content", nullable=False)
    op.drop_column("alerts", "title")
    op.drop_column("alerts", "body")
    op.create_foreign_key(None, "alerts", "users", ["actor_id"], ["id"], ondelete="SET NULL")
    op.create_index(
        "ix_alerts_actor_id",
        "alerts",
        ["actor_id"],
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
