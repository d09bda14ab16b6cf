"""Queue e-mails, and add the token that verifies an address."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("ALTER TYPE emailtokenpurpose ADD VALUE 'email_verification'")
    link_kind = sa.Enum(
        "magic-link", "reset-password", "verify-email", "invitation", name="linkkind"
    )
    op.create_table(
        "queued_emails",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", link_kind, nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False, index=True),
        sa.Column("language", postgresql.ENUM(name="language", create_type=False), nullable=False),
        sa.Column(
            "member_id", sa.Uuid(), sa.ForeignKey("members.id", ondelete="CASCADE"), index=True
        ),
        sa.Column(
            "inviter_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
