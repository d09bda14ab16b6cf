"""Mark the text that a later file of a tender changes, and store a company's own brands."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0039"
down_revision = "0038"


def upgrade() -> None:
    op.add_column(
        "tender_pages", sa.Column("outdated_ranges", JSONB(), server_default="[]", nullable=False)
    )
    op.add_column("company_profiles", sa.Column("own_brands", sa.Text()))
