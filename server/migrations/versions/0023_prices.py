"""Add the price index, stored predictions and excluded comparables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.create_table(
        "price_history",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("calibration", postgresql.JSONB(none_as_null=True)),
        sa.Column("coverage", postgresql.JSONB(none_as_null=True)),
        sa.Column("measured_revision", sa.BigInteger()),
        sa.Column("measured_at", sa.DateTime(timezone=True)),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_history")),
    )
    op.create_table(
        "price_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("award_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("term", name=op.f("pk_price_terms")),
    )
    op.create_table(
        "discount_samples",
        sa.Column("purchase_id", sa.Text(collation="C"), nullable=False),
        sa.Column("slot", sa.SmallInteger(), nullable=False),
        sa.Column("award_id", sa.BigInteger(), nullable=False),
        sa.Column("known_on", sa.Date(), nullable=False),
        sa.Column("buyer_key", sa.Integer()),
        sa.Column("uf", sa.CHAR(length=2)),
        sa.Column("modality_code", sa.Integer()),
        sa.Column("is_service", sa.Boolean(), nullable=False),
        sa.Column("price_ratio", sa.Double(), nullable=False),
        sa.Column("total_estimate", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["award_id"],
            ["awards.id"],
            name=op.f("fk_discount_samples_award_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("purchase_id", "slot", name=op.f("pk_discount_samples")),
    )
    op.create_index(
        op.f("ix_discount_samples_award_id"), "discount_samples", ["award_id"], unique=False
    )
    op.create_index(
        "ix_discount_samples_buyer",
        "discount_samples",
        ["buyer_key", "is_service", "known_on"],
        unique=False,
    )
    op.create_index(
        "ix_discount_samples_modality",
        "discount_samples",
        ["modality_code", "is_service", "known_on"],
        unique=False,
    )
    op.create_index("ix_discount_samples_newest", "discount_samples", ["known_on"])
    op.create_index(
        "ix_discount_samples_state",
        "discount_samples",
        ["uf", "modality_code", "is_service", "known_on"],
        unique=False,
    )
    op.create_table(
        "price_observations",
        sa.Column("award_id", sa.BigInteger(), nullable=False),
        sa.Column("purchase_id", sa.Text(collation="C")),
        sa.Column("awarded_on", sa.Date(), nullable=False),
        sa.Column("known_on", sa.Date(), nullable=False),
        sa.Column("price", sa.Double(), nullable=False),
        sa.Column("estimate", sa.Double()),
        sa.Column("quantity", sa.Double(), nullable=False),
        sa.Column("terms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("unit_name", sa.Text(), nullable=False),
        sa.Column("unit_measure", sa.Text()),
        sa.Column("unit_size", sa.Double()),
        sa.Column("uf", sa.CHAR(length=2)),
        sa.Column("buyer_key", sa.Integer()),
        sa.Column("catalog_key", sa.Integer()),
        sa.Column("description_key", sa.Integer()),
        sa.Column("name_key", sa.Integer()),
        sa.Column("size_key", sa.Integer()),
        sa.Column("unit_key", sa.Integer()),
        sa.Column("local_key", sa.Integer()),
        sa.ForeignKeyConstraint(
            ["award_id"],
            ["awards.id"],
            name=op.f("fk_price_observations_award_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("award_id", name=op.f("pk_price_observations")),
    )
    op.create_index(
        "ix_price_observations_catalog_key",
        "price_observations",
        ["catalog_key", "known_on", "award_id"],
        unique=False,
        postgresql_where=sa.text("catalog_key IS NOT NULL"),
    )
    op.create_index(
        "ix_price_observations_description_key",
        "price_observations",
        ["description_key", "known_on", "award_id"],
        unique=False,
        postgresql_where=sa.text("description_key IS NOT NULL"),
    )
    op.create_index(
        "ix_price_observations_local_key",
        "price_observations",
        ["local_key", "known_on", "award_id"],
        unique=False,
        postgresql_where=sa.text("local_key IS NOT NULL"),
    )
    op.create_index(
        "ix_price_observations_name_key",
        "price_observations",
        ["name_key", "known_on", "award_id"],
        unique=False,
        postgresql_where=sa.text("name_key IS NOT NULL"),
    )
    op.create_index(
        "ix_price_observations_newest",
        "price_observations",
        ["awarded_on", "award_id"],
        unique=False,
    )
    op.create_index(
        "ix_price_observations_size_key",
        "price_observations",
        ["size_key", "known_on", "award_id"],
        unique=False,
        postgresql_where=sa.text("size_key IS NOT NULL"),
    )
    op.create_index(
        "ix_price_observations_terms",
        "price_observations",
        ["terms"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_price_observations_unit_key",
        "price_observations",
        ["unit_key", "known_on", "award_id"],
        unique=False,
        postgresql_where=sa.text("unit_key IS NOT NULL"),
    )
    op.create_table(
        "excluded_comparables",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column("item_number", sa.Integer(), nullable=False),
        sa.Column("award_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["award_id"],
            ["awards.id"],
            name=op.f("fk_excluded_comparables_award_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_excluded_comparables_notice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_excluded_comparables_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "org_id", "notice_id", "item_number", "award_id", name=op.f("pk_excluded_comparables")
        ),
    )
    op.create_index(
        op.f("ix_excluded_comparables_award_id"), "excluded_comparables", ["award_id"], unique=False
    )
    op.create_index(
        op.f("ix_excluded_comparables_notice_id"),
        "excluded_comparables",
        ["notice_id"],
        unique=False,
    )
    op.create_table(
        "stored_predictions",
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.Column("item_number", sa.Integer(), nullable=False),
        sa.Column("item_hash", sa.Integer(), nullable=False),
        sa.Column("price", postgresql.JSONB(), nullable=False),
        sa.Column("comparable_ids", postgresql.JSONB(), nullable=False),
        sa.Column("history_revision", sa.BigInteger(), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_stored_predictions_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notice_id", "item_number", name=op.f("pk_stored_predictions")),
    )
    op.create_index(
        op.f("ix_stored_predictions_computed_at"),
        "stored_predictions",
        ["computed_at"],
        unique=False,
    )
