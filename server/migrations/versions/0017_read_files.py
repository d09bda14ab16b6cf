"""Record what a summary read of each file, and the role and origin of each page."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    role_type = sa.Enum("edital", "annex", "amendment", "minutes", "other", name="filerole")
    role_type.create(op.get_bind())
    for column in (
        sa.Column("files", JSONB()),
        sa.Column("progress", JSONB()),
        sa.Column("outage_count", sa.Integer(), nullable=False, server_default="0"),
    ):
        op.add_column("tender_summaries", column)
    for page_column in (
        sa.Column("file_index", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("role", role_type, nullable=False, server_default="edital"),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.Column("is_ocr", sa.Boolean(), nullable=False, server_default=sa.false()),
    ):
        op.add_column("tender_pages", page_column)
    # These readings skipped files without saying so. Each is read again when it is next needed.
    op.execute("UPDATE tender_summaries SET is_partial = true WHERE status = 'ready'")
