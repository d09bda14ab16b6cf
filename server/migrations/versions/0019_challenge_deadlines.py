"""Add the sources of a challenge deadline, and the amendments of a summary."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    source_type = sa.Enum("portal", "document", "estimate", name="challengesource")
    source_type.create(op.get_bind())
    for column in (
        sa.Column(
            "challenge_deadline_source", source_type, nullable=False, server_default="estimate"
        ),
        sa.Column("document_challenge_deadline", sa.DateTime(timezone=True)),
        sa.Column("document_challenge_day_count", sa.Integer()),
        sa.Column(
            "is_document_challenge_in_business_days",
            sa.Boolean(),
            nullable=False,
            server_default=sa.false(),
        ),
    ):
        op.add_column("notices", column)
    op.add_column("opportunities", sa.Column("challenge_deadline", sa.DateTime(timezone=True)))
    op.drop_index("ix_opportunities_column")
    op.create_index(
        "ix_opportunities_column",
        "opportunities",
        ["org_id", "stage", "stage_changed_at", "id"],
        postgresql_include=["tender_id", "awarded_value", "challenge_deadline"],
    )
    op.execute("ALTER TYPE cardfield ADD VALUE 'challenge_deadline'")
    op.add_column(
        "tender_summaries", sa.Column("amendments", JSONB(), nullable=False, server_default="[]")
    )
    op.execute(
        "UPDATE notices SET challenge_deadline_source = 'portal' "
        "WHERE NOT is_challenge_deadline_estimated"
    )
