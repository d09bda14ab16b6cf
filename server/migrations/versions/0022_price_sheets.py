"""Add price sheets."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0022"
down_revision = "0021"

LINE_NUMBER_COLUMNS = (
    "quantity",
    "estimated_unit_price",
    "unit_cost",
    "unit_freight",
    "tax_percent",
    "margin_percent",
    "last_unit_price",
    "unit_price",
    "discount_percent",
    "final_unit_price",
    "final_discount_percent",
    "awarded_quantity",
    "awarded_unit_price",
)


def build_parent_key(name: str, target: str, *, primary_key: bool = True) -> sa.Column:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, primary_key=primary_key, nullable=False)


def build_sheet_key(*, primary_key: bool = True) -> sa.Column:
    return build_parent_key(
        "opportunity_id", "price_sheets.opportunity_id", primary_key=primary_key
    )


def upgrade() -> None:
    op.add_column(
        "opportunities",
        sa.Column("is_bid_from_sheet", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.create_table(
        "pricing_defaults",
        build_parent_key("org_id", "organizations.id"),
        sa.Column("tax_percent", sa.Numeric()),
        sa.Column("margin_percent", sa.Numeric()),
    )
    criterion_type = sa.Enum("lowest_price", "highest_discount", name="bidcriterion")
    op.create_table(
        "price_sheets",
        build_parent_key("opportunity_id", "opportunities.id"),
        sa.Column("criterion", criterion_type, nullable=False),
        sa.Column("price_decimals", sa.Integer()),
        sa.Column("is_engineering", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "price_lines",
        build_sheet_key(),
        sa.Column("item_number", sa.Integer(), primary_key=True),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("typed_fields", ARRAY(sa.Text()), nullable=False),
        sa.Column("lot", sa.Text()),
        *(
            sa.Column(name, sa.Text(), nullable=False)
            for name in ("description", "unit", "brand", "model")
        ),
        *(sa.Column(name, sa.Numeric()) for name in LINE_NUMBER_COLUMNS),
        sa.Column("copied_item", JSONB()),
        sa.Column(
            "catalog_item_id",
            sa.Uuid(),
            sa.ForeignKey("catalog_items.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("priced_at", sa.DateTime(timezone=True)),
        sa.Column("result", sa.Enum("won", "lost", "void", name="lineresult")),
        sa.Column("merged_values", JSONB()),
    )
    op.create_table(
        "lot_bids",
        build_sheet_key(),
        sa.Column("name", sa.Text(), primary_key=True),
        sa.Column("final_total", sa.Numeric()),
        sa.Column("final_discount_percent", sa.Numeric()),
    )
    op.create_table(
        "sheet_actions", build_sheet_key(), sa.Column("id", sa.Uuid(), primary_key=True)
    )
    op.create_table(
        "sheet_changes",
        sa.Column("revision", sa.BigInteger(), sa.Identity(), primary_key=True),
        build_sheet_key(primary_key=False),
        sa.Column("item_number", sa.Integer()),
        sa.Column("lot", sa.Text()),
        sa.Column("old_values", JSONB(), nullable=False),
        sa.Column("new_values", JSONB(), nullable=False),
        sa.Column("by_user", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_sheet_changes_opportunity", "sheet_changes", ["opportunity_id", "revision"])
