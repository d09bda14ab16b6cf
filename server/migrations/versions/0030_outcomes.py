"""Remember each card's outcome, so that only a change raises an alert."""

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.create_table(
        "seen_outcomes",
        sa.Column(
            "opportunity_id",
            sa.Uuid(),
            sa.ForeignKey("opportunities.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "won", "lost", "void", name="outcomestatus"),
            nullable=False,
        ),
        sa.Column("final_value", sa.Numeric()),
        sa.Column("change_count", sa.Integer(), nullable=False),
    )
