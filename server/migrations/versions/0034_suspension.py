"""Let the operator suspend an organization."""

import sqlalchemy as sa
from alembic import op

revision = "0034"
down_revision = "0033"


def upgrade() -> None:
    column = sa.Column("is_suspended", sa.Boolean(), nullable=False, server_default=sa.false())
    op.add_column("organizations", column)
