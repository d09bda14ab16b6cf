"""Record each change of a card's fields, and keep the typed values of a lost move."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "0010"
down_revision = "0009"

STAGE = ENUM(name="stage", create_type=False)


def upgrade() -> None:
    op.create_table(
        "field_changes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column(
            "opportunity_id",
            sa.Uuid(),
            sa.ForeignKey("opportunities.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("action_id", sa.Uuid(), nullable=False),
        sa.Column(
            "field",
            sa.Enum("assignee_id", "bid_value", "awarded_value", "reason", name="cardfield"),
            nullable=False,
        ),
        sa.Column("old_value", sa.Text()),
        sa.Column("new_value", sa.Text()),
        sa.Column("by_user", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_field_changes_opportunity", "opportunity_id", "sequence"),
    )

    for column in (
        sa.Column("to_stage", STAGE),
        sa.Column("bid_value", sa.Numeric()),
        sa.Column("awarded_value", sa.Numeric()),
        sa.Column("reason", sa.Text()),
        sa.Column("winning_stage", STAGE),
        sa.Column("winning_user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("created_at", sa.DateTime(timezone=True)),
        sa.Column("is_read", sa.Boolean()),
    ):
        op.add_column("move_conflicts", column)
    # A move that lost on arrival has no log entry, so its stage is unknown.
    op.execute(
        """
        UPDATE move_conflicts
        SET to_stage = (SELECT to_stage FROM stage_logs WHERE id = move_conflicts.id),
            winning_stage = winner.to_stage,
            winning_user_id = winner.by_user,
            created_at = winner.at,
            is_read = is_acknowledged
        FROM stage_logs AS winner
        WHERE winner.id = winning_move_id
        """
    )
    for name in ("winning_stage", "created_at", "is_read"):
        op.alter_column("move_conflicts", name, nullable=False)
    op.drop_column("move_conflicts", "winning_move_id")
    op.create_index("ix_move_conflicts_winning_user_id", "move_conflicts", ["winning_user_id"])
