"""Add the index of a notice's items. The worker fills it when it reclassifies the notices."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("notices", sa.Column("item_index", sa.Text()))
    op.add_column("notices", sa.Column("item_keys", postgresql.ARRAY(sa.Text())))
    op.create_index(
        "ix_notices_item_keys",
        "notices",
        ["item_keys"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 1024},
        postgresql_where=sa.text("item_keys IS NOT NULL"),
    )
