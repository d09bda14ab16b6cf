"""Remember deleted matches for the funnel, and cache each price sheet's margin and price gap."""

import sqlalchemy as sa
from alembic import op

revision = "0038"
down_revision = "0037"


def upgrade() -> None:
    op.create_table(
        "deleted_matches",
        sa.Column(
            "org_id",
            sa.Uuid(),
            sa.ForeignKey("organizations.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("tender_id", sa.Text(collation="C"), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_deleted_matches_period", "deleted_matches", ["org_id", "created_at"])
    op.create_table(
        "sheet_results",
        sa.Column(
            "opportunity_id",
            sa.Uuid(),
            sa.ForeignKey("opportunities.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("source_digest", sa.Text(), nullable=False),
        sa.Column("costed_value", sa.Numeric(), nullable=False),
        sa.Column("profit", sa.Numeric(), nullable=False),
        sa.Column("compared_item_count", sa.Integer(), nullable=False),
        sa.Column("bid_total", sa.Numeric(), nullable=False),
        sa.Column("winning_total", sa.Numeric(), nullable=False),
    )
