"""Add the private notices of manual cards, and the order of simultaneous annotations."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"

IS_CURRENT = "(is_listed OR org_id IS NOT NULL)"


def upgrade() -> None:
    for table in ("tenders", "notices"):
        foreign_key = sa.ForeignKey("organizations.id", ondelete="CASCADE")
        op.add_column(table, sa.Column("org_id", sa.Uuid(), foreign_key))
        op.create_index(
            f"ix_{table}_org_id", table, ["org_id"], postgresql_where=sa.text("org_id IS NOT NULL")
        )
    op.create_check_constraint(
        "private_is_unlisted", "notices", "org_id IS NULL OR NOT (is_listed OR is_reindex_pending)"
    )
    board_columns = ["id", "status", "proposal_deadline", "challenge_deadline"]
    op.drop_index("ix_notices_board")
    op.create_index(
        "ix_notices_board",
        "notices",
        ["tender_id"],
        postgresql_include=[*board_columns, "estimated_value", "is_price_registration"],
        postgresql_where=sa.text(IS_CURRENT),
    )
    op.drop_index("ix_notices_board_open")
    op.create_index(
        "ix_notices_board_open",
        "notices",
        ["tender_id"],
        postgresql_include=board_columns,
        postgresql_where=sa.text(f"{IS_CURRENT} AND status IN ('open', 'challenged')"),
    )
    op.add_column(
        "annotations", sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False)
    )
