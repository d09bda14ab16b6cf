"""Add the wins, parties and leads of the market pages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0024"
down_revision = "0023"

# An update that only clears is_index_pending changes no value.
QUEUE_SQL = """
    CREATE FUNCTION queue_win() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO pending_wins (award_id) VALUES (coalesce(NEW.id, OLD.id));
        RETURN NULL;
    END $$;
    CREATE TRIGGER queue_win AFTER INSERT OR DELETE ON awards
        FOR EACH ROW EXECUTE FUNCTION queue_win();
    CREATE TRIGGER queue_changed_win AFTER UPDATE ON awards
        FOR EACH ROW WHEN (NEW.is_index_pending) EXECUTE FUNCTION queue_win();
    INSERT INTO pending_wins (award_id) SELECT id FROM awards;
"""


def upgrade() -> None:
    op.create_table(
        "market_versions",
        sa.Column("classification_version", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("classification_version", name=op.f("pk_market_versions")),
    )
    op.create_table(
        "parties",
        sa.Column("kind", sa.Enum("supplier", "buyer", name="partykind"), nullable=False),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("cnpj", sa.Text()),
        sa.Column("name", sa.Text()),
        sa.Column("uf", sa.CHAR(length=2)),
        sa.Column("municipality", sa.Text()),
        sa.Column("sector_id", sa.Text()),
        sa.Column("award_count", sa.Integer(), nullable=False),
        sa.Column("purchase_count", sa.Integer(), nullable=False),
        sa.Column("total_value", sa.Numeric(), nullable=False),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("summarized_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("kind", "key", name=op.f("pk_parties")),
    )
    op.create_index("ix_parties_activity", "parties", ["kind", "purchase_count", "key"])
    op.create_index(
        "ix_parties_search",
        "parties",
        ["search_vector"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "pending_parties",
        sa.Column("kind", postgresql.ENUM(name="partykind", create_type=False), nullable=False),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("kind", "key", name=op.f("pk_pending_parties")),
    )
    op.create_table(
        "pending_wins",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("award_id", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_wins")),
    )
    op.create_table(
        "wins",
        sa.Column("award_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("supplier_key", sa.Text(collation="C")),
        sa.Column("buyer_key", sa.Text(collation="C")),
        sa.Column("purchase_key", sa.Text(collation="C"), nullable=False),
        sa.Column("product_key", sa.Text(collation="C")),
        sa.Column("product_name", sa.Text(collation="C")),
        sa.Column("sector_id", sa.Text(collation="C")),
        sa.Column("uf", sa.CHAR(length=2)),
        sa.Column("result_date", sa.Date(), nullable=False),
        sa.Column("value", sa.Numeric(), nullable=False),
        sa.Column("discount_rate", sa.Double()),
        sa.PrimaryKeyConstraint("award_id", name=op.f("pk_wins")),
    )
    op.create_index("ix_wins_buyer", "wins", ["buyer_key", "result_date", "award_id"])
    op.create_index("ix_wins_product", "wins", ["product_key", "result_date", "award_id"])
    op.create_index(
        "ix_wins_product_buyer",
        "wins",
        ["product_key", "buyer_key", "result_date", "award_id"],
    )
    op.create_index(
        "ix_wins_product_state",
        "wins",
        ["product_key", "uf", "result_date", "award_id"],
    )
    op.create_index("ix_wins_supplier", "wins", ["supplier_key", "result_date", "award_id"])
    op.create_table(
        "contract_leads",
        sa.Column("contract_id", sa.Text(collation="C"), nullable=False),
        sa.Column("object", sa.Text(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("uf", sa.CHAR(length=2)),
        sa.Column("municipality_code", sa.Text()),
        sa.Column("sectors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cnae_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("secondary_cnae_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contract_id"],
            ["contracts.id"],
            name=op.f("fk_contract_leads_contract_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("contract_id", name=op.f("pk_contract_leads")),
    )
    op.create_index("ix_contract_leads_end", "contract_leads", ["end_date", "contract_id"])
    op.create_index(
        "ix_contract_leads_terms",
        "contract_leads",
        ["cnae_codes", "sectors", "search_vector"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        "ix_notices_agency_open",
        "notices",
        ["agency_cnpj", "proposal_deadline"],
        postgresql_where=sa.text("is_listed AND status IN ('open', 'challenged')"),
    )
    op.execute(QUEUE_SQL)
