"""Remember the results that are no longer winners."""

import sqlalchemy as sa
from alembic import op

revision = "0035"
down_revision = "0034"


def upgrade() -> None:
    op.create_table(
        "withdrawn_results",
        sa.Column("purchase_id", sa.Text(collation="C"), primary_key=True),
        sa.Column("item_number", sa.Integer(), primary_key=True),
        sa.Column("result_number", sa.Integer(), primary_key=True),
        sa.Column("source_updated_at", sa.DateTime(timezone=True), nullable=False),
    )
