"""Mark the changes of a price sheet that came from a file."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column(
        "sheet_changes",
        sa.Column("is_import", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
