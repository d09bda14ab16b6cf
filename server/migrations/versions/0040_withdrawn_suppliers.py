"""Recognize a withdrawn result in the routes that state no result number."""

import sqlalchemy as sa
from alembic import op

revision = "0040"
down_revision = "0039"


def upgrade() -> None:
    op.add_column("withdrawn_results", sa.Column("supplier_cnpj", sa.Text()))
    op.add_column("withdrawn_results", sa.Column("duplicate_key", sa.BigInteger()))
    op.create_index("ix_withdrawn_results_duplicate_key", "withdrawn_results", ["duplicate_key"])
