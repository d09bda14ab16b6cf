"""Add the events and the alerts of new files."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.execute("ALTER TYPE noticeeventtype ADD VALUE 'file_added'")
    op.execute("ALTER TYPE noticeeventtype ADD VALUE 'file_replaced'")
    op.execute("ALTER TYPE alertkind ADD VALUE 'new_file'")
    op.add_column("notice_events", sa.Column("attachment_id", sa.Text()))
    op.add_column(
        "notices",
        sa.Column("are_files_read", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
