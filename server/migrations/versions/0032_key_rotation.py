"""Record when each vault key last encrypted a file."""

import sqlalchemy as sa
from alembic import op

revision = "0032"
down_revision = "0031"


def upgrade() -> None:
    op.add_column("vault_key_fingerprints", sa.Column("used_at", sa.DateTime(timezone=True)))
