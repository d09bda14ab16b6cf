"""Store the organizations that a buyer chooses for a purchase and for a plan."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("subscriptions", sa.Column("org_ids", postgresql.ARRAY(sa.Uuid())))
    op.execute("UPDATE subscriptions SET org_ids = array_remove(ARRAY[org_id], NULL)")
    op.alter_column("subscriptions", "org_ids", nullable=False)
    op.drop_column("subscriptions", "org_id")
    op.create_table(
        "purchase_intents",
        sa.Column(
            "buyer_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "org_id",
            sa.Uuid(),
            sa.ForeignKey("organizations.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("plan", postgresql.ENUM(name="plan", create_type=False), nullable=False),
        sa.Column("pending_since", sa.DateTime(timezone=True)),
    )
