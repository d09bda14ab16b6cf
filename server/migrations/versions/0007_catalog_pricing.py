"""Keep the cost, brand and code of a catalog item."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("catalog_items", sa.Column("cost", sa.Numeric()))
    op.add_column("catalog_items", sa.Column("brand", sa.Text(), nullable=False, server_default=""))
    op.add_column("catalog_items", sa.Column("code", sa.Text(), nullable=False, server_default=""))
