"""Add the tender's own requirements, named and linked checklist lines, and certificate flags."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0018"
down_revision = "0017"

SUBTYPES = (
    "simplified_certificate",
    "operating_permit",
    "sanitary_license",
    "anvisa_authorization",
    "anvisa_registration",
    "technical_lead",
    "council_registration",
    "technical_record",
    "environmental_license",
    "fuel_authorization",
    "product_certification",
    "animal_inspection",
    "fire_certificate",
)


def upgrade() -> None:
    for subtype in SUBTYPES:
        op.execute(f"ALTER TYPE documentsubtype ADD VALUE '{subtype}'")
    op.execute("ALTER TYPE remindertype ADD VALUE 'expired'")
    for table in ("documents", "document_versions"):
        op.add_column(table, sa.Column("other_cnpj", sa.Text()))
        for name in ("is_positive", "is_inspected"):
            op.add_column(
                table, sa.Column(name, sa.Boolean(), nullable=False, server_default=sa.false())
            )
    for table, name, column_type, default in (
        ("opportunities", "dismissed_doc_types", ARRAY(sa.Text()), "{}"),
        ("opportunities", "line_names", JSONB(), "{}"),
        ("opportunities", "chosen_document_ids", JSONB(), "{}"),
        ("tender_summaries", "required_documents", JSONB(), "[]"),
        ("tender_summaries", "age_limits", JSONB(), "{}"),
    ):
        op.add_column(table, sa.Column(name, column_type, nullable=False, server_default=default))
