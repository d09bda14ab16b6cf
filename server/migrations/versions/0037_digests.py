"""Add the daily digest."""

import sqlalchemy as sa
from alembic import op

revision = "0037"
down_revision = "0036"


def upgrade() -> None:
    op.execute("ALTER TYPE linkkind ADD VALUE 'digest'")
    op.create_table(
        "digest_subscriptions",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("unsubscribe_token", sa.Text(), nullable=False, unique=True),
        sa.Column("queued_on", sa.Date()),
        sa.Column("attempted_at", sa.DateTime(timezone=True)),
        sa.Column("covered_until", sa.DateTime(timezone=True), nullable=False),
    )
