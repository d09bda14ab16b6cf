"""Search prices by their unit and their first word too."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.execute("TRUNCATE price_observations")
    op.execute("UPDATE awards SET is_index_pending = true WHERE NOT is_index_pending")
    op.drop_index("ix_price_observations_newest")
    op.drop_column("price_observations", "terms")
    for column in (
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("search_terms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("unit_label", sa.Text(), nullable=False),
    ):
        op.add_column("price_observations", column)
    op.create_index(
        "ix_price_observations_search_terms",
        "price_observations",
        ["search_terms"],
        postgresql_using="gin",
    )
