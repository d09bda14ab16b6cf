"""Let a rule hold the search that it was made of."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column("monitoring_rules", sa.Column("search", postgresql.JSONB(none_as_null=True)))
