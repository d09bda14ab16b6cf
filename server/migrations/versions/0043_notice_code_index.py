"""Index the notices' CNAE codes, which a rule's preview and rescore look up."""

from alembic import op

revision = "0043"
down_revision = "0042"


def upgrade() -> None:
    op.create_index(
        "ix_notices_cnae_codes",
        "notices",
        ["cnae_codes", "secondary_cnae_codes"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
