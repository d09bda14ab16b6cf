"""Add company profiles, proposal terms, declaration confirmations and the log of ZIP downloads."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0033"
down_revision = "0032"

TAX_REGIMES = ("mei", "simples_nacional", "presumed_profit", "actual_profit")
DECLARATION_KINDS = (
    *("qualification", "tender_terms", "no_impediment", "minors", "forced_labor", "job_quotas"),
    *("labor_costs", "small_business", "contract_limit", "simples_nacional", "cooperative"),
    *("independent_proposal", "site_knowledge"),
)
PROFILE_TEXT_COLUMNS = (
    *("trade_name", "state_registration", "street_address", "district", "city", "uf"),
    *("postal_code", "phone", "contact_email", "representative_name", "representative_role"),
    *("representative_cpf", "representative_identity", "bank_name", "bank_branch"),
    *("bank_account", "pix_key"),
)


def create_card_key(**options: bool) -> sa.Column:
    foreign_key = sa.ForeignKey("opportunities.id", ondelete="CASCADE")
    return sa.Column("opportunity_id", sa.Uuid(), foreign_key, nullable=False, **options)


def create_user_key(name: str) -> sa.Column:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True)


def upgrade() -> None:
    op.create_table(
        "company_profiles",
        sa.Column(
            "org_id",
            sa.Uuid(),
            sa.ForeignKey("organizations.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("tax_regime", sa.Enum(*TAX_REGIMES, name="taxregime")),
        sa.Column("is_cooperative", sa.Boolean(), nullable=False),
        sa.Column("employs_apprentices", sa.Boolean(), nullable=False),
        *(sa.Column(name, sa.Text()) for name in PROFILE_TEXT_COLUMNS),
        sa.Column("logo", sa.LargeBinary()),
    )
    op.create_table(
        "proposal_terms",
        create_card_key(primary_key=True),
        sa.Column("validity_days", sa.Integer()),
        *(sa.Column(name, sa.Text()) for name in ("delivery_term", "payment_term", "remarks")),
    )
    op.create_table(
        "declaration_confirmations",
        create_card_key(primary_key=True),
        sa.Column("kind", sa.Enum(*DECLARATION_KINDS, name="declarationkind"), primary_key=True),
        sa.Column("text", sa.Text(), nullable=False),
        create_user_key("confirmed_by"),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "bundle_downloads",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        create_card_key(index=True),
        create_user_key("user_id"),
        sa.Column("file_names", ARRAY(sa.Text()), nullable=False),
        sa.Column("downloaded_at", sa.DateTime(timezone=True), nullable=False),
    )
