"""Mark the pushes of a backlog, which are sent after the others."""

import sqlalchemy as sa
from alembic import op

revision = "0036"
down_revision = "0035"


def upgrade() -> None:
    op.add_column(
        "push_deliveries",
        sa.Column("is_backlog", sa.Boolean(), server_default="false", nullable=False),
    )
