"""Add the index of rules, and the order of batches and rescores."""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE match_sequence")
    op.add_column("notices", sa.Column("match_sequence", sa.BigInteger()))
    op.add_column("organizations", sa.Column("rule_change_sequence", sa.BigInteger()))
    op.add_column("monitoring_rules", sa.Column("key_version", sa.Text()))
    rule_key = sa.ForeignKey("monitoring_rules.id", ondelete="CASCADE")
    op.create_table(
        "rule_keys",
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("rule_id", sa.Uuid(), rule_key, primary_key=True, index=True),
    )
