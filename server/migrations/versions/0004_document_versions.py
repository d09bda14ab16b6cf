"""Keep the earlier versions of a document, and the fingerprint of the vault's key."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("documents", sa.Column("version_id", sa.Uuid()))
    op.add_column("documents", sa.Column("uploaded_at", sa.DateTime(timezone=True)))
    op.add_column(
        "documents",
        sa.Column("uploaded_by", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
    )
    op.add_column("documents", sa.Column("renewed_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE documents SET version_id = gen_random_uuid(), uploaded_at = created_at")
    op.alter_column("documents", "version_id", nullable=False)
    op.alter_column("documents", "uploaded_at", nullable=False)
    op.create_index("ix_documents_uploaded_by", "documents", ["uploaded_by"])

    op.create_table(
        "document_versions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "document_id",
            sa.Uuid(),
            sa.ForeignKey("documents.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("type", ENUM(name="documenttype", create_type=False), nullable=False),
        sa.Column("subtype", ENUM(name="documentsubtype", create_type=False)),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.Date(), nullable=False),
        sa.Column("expires_at", sa.Date()),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "uploaded_by", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.UniqueConstraint("document_id", "version_id"),
    )
    op.create_table("vault_key_fingerprints", sa.Column("fingerprint", sa.Text(), primary_key=True))
