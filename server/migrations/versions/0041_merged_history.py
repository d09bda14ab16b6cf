"""Keep the dashboard's past figures when tenders merge."""

import sqlalchemy as sa
from alembic import op

revision = "0041"
down_revision = "0040"


def upgrade() -> None:
    op.add_column("stage_logs", sa.Column("merged_card_id", sa.Uuid()))
    op.add_column("field_changes", sa.Column("merged_card_id", sa.Uuid()))
    op.create_index("ix_deleted_matches_tender_id", "deleted_matches", ["tender_id"])
