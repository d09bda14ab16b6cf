"""Add awards, contracts and the outcome of items."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_table(
        "awards",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("pncp", "compras_gov", "price_research", name="awardsource"),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(collation="C")),
        sa.Column("item_number", sa.Integer()),
        sa.Column("result_number", sa.Integer(), nullable=False),
        sa.Column("rank", sa.Integer()),
        sa.Column("compras_gov_id", sa.Text()),
        sa.Column("source_updated_at", sa.DateTime(timezone=True)),
        sa.Column("duplicate_key", sa.BigInteger()),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text()),
        sa.Column("pack_size", sa.Numeric()),
        sa.Column("pack_unit", sa.Text()),
        sa.Column("catalog_code", sa.Text()),
        sa.Column("is_service", sa.Boolean()),
        sa.Column("brand", sa.Text()),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.Column("unit_estimate", sa.Numeric()),
        sa.Column("discount_rate", sa.Double()),
        sa.Column(
            "price_caveat",
            sa.Enum(
                "discount_item",
                "implausible_price",
                "lot_total",
                "direct_award",
                name="pricecaveat",
            ),
        ),
        sa.Column("result_date", sa.Date(), nullable=False),
        sa.Column("published_on", sa.Date()),
        sa.Column("supplier_cnpj", sa.Text()),
        sa.Column("supplier_name", sa.Text()),
        sa.Column("buyer_cnpj", sa.Text()),
        sa.Column("buyer_name", sa.Text()),
        sa.Column("buyer_unit_code", sa.Text()),
        sa.Column("buyer_unit_name", sa.Text()),
        sa.Column("uf", sa.CHAR(length=2)),
        sa.Column("municipality", sa.Text()),
        sa.Column("municipality_code", sa.Text()),
        sa.Column("modality_code", sa.Integer()),
        sa.Column("is_direct_award", sa.Boolean(), nullable=False),
        sa.Column("is_index_pending", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_awards")),
        sa.UniqueConstraint(
            "purchase_id",
            "item_number",
            "result_number",
            name=op.f("uq_awards_purchase_id_item_number_result_number"),
        ),
    )
    op.create_index(
        "ix_awards_duplicate_key",
        "awards",
        ["duplicate_key"],
        postgresql_where=sa.text("duplicate_key IS NOT NULL"),
    )
    op.create_index(
        "ix_awards_index_pending", "awards", ["id"], postgresql_where=sa.text("is_index_pending")
    )
    op.create_table(
        "contracts",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("contract", "commitment", "price_register", name="contractkind"),
            nullable=False,
        ),
        sa.Column("number", sa.Text()),
        sa.Column("purchase_id", sa.Text(collation="C")),
        sa.Column("object", sa.Text()),
        sa.Column("value", sa.Numeric()),
        sa.Column("supplier_cnpj", sa.Text()),
        sa.Column("supplier_name", sa.Text()),
        sa.Column("start_date", sa.Date()),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("buyer_cnpj", sa.Text(), nullable=False),
        sa.Column("buyer_name", sa.Text()),
        sa.Column("buyer_unit_code", sa.Text()),
        sa.Column("buyer_unit_name", sa.Text()),
        sa.Column("uf", sa.CHAR(length=2)),
        sa.Column("municipality", sa.Text()),
        sa.Column("municipality_code", sa.Text()),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("source_updated_at", sa.DateTime(timezone=True)),
        sa.Column("is_index_pending", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contracts")),
    )
    op.create_index(op.f("ix_contracts_end_date"), "contracts", ["end_date"])
    op.create_index(
        "ix_contracts_index_pending",
        "contracts",
        ["id"],
        postgresql_where=sa.text("is_index_pending"),
    )
    op.create_index(op.f("ix_contracts_purchase_id"), "contracts", ["purchase_id"])
    op.create_table(
        "result_changes",
        sa.Column("notice_id", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_result_changes_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notice_id", name=op.f("pk_result_changes")),
    )
    outcome_type = sa.Enum("awarded", "deserted", "failed", name="itemoutcome")
    outcome_type.create(op.get_bind())
    op.add_column("notice_items", sa.Column("catalog_code", sa.Text()))
    op.add_column("notice_items", sa.Column("is_service", sa.Boolean()))
    op.add_column(
        "notice_items",
        sa.Column(
            "is_highest_discount", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.add_column("notice_items", sa.Column("lot_number", sa.Integer()))
    op.add_column("notice_items", sa.Column("outcome", outcome_type))
