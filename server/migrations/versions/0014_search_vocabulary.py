"""Add the search vocabulary, and mark every notice for the worker to reindex.

The stored documents stay valid meanwhile: the new format only adds lexemes.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "search_words",
        sa.Column("token", sa.Text(collation="C"), nullable=False),
        sa.Column("spelling", sa.Text(collation="C"), nullable=False),
        sa.Column("notice_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("token", "spelling", name=op.f("pk_search_words")),
    )
    op.add_column("notices", sa.Column("search_parts", postgresql.ARRAY(postgresql.TSVECTOR())))
    # A default marks the stored rows without rewriting them.
    op.add_column(
        "notices",
        sa.Column("is_reindex_pending", sa.Boolean(), nullable=False, server_default=sa.true()),
    )
    op.alter_column("notices", "is_reindex_pending", server_default=None)
    op.create_index(
        "ix_notices_reindex_pending",
        "notices",
        ["published_at"],
        postgresql_where=sa.text("is_reindex_pending"),
    )
    op.create_index("ix_notices_agency_cnpj", "notices", ["agency_cnpj"])
