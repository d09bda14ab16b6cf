"""Add a rule's radius, and the tenders that each user has seen in the Feed."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column("monitoring_rules", sa.Column("origin_municipality", sa.Text()))
    op.add_column("monitoring_rules", sa.Column("radius_km", sa.Integer()))
    op.create_table(
        "match_views",
        sa.Column(
            "org_id",
            sa.Uuid(),
            sa.ForeignKey("organizations.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column(
            "tender_id",
            sa.Text(collation="C"),
            sa.ForeignKey("tenders.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("visit_id", sa.Uuid()),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=False),
    )
