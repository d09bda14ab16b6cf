"""Let a search read the ids of late notices from their index alone."""

import sqlalchemy as sa
from alembic import op

revision = "0042"
down_revision = "0041"


def upgrade() -> None:
    op.drop_index("ix_notices_published_late")
    op.create_index(
        "ix_notices_published_late",
        "notices",
        ["proposal_deadline"],
        postgresql_include=["id"],
        postgresql_where=sa.text("published_at > proposal_deadline"),
    )
