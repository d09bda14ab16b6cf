"""Queue the rechecks of a record apart from its items."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    fetch_kind = sa.Enum("details", "record", name="fetchkind")
    fetch_kind.create(op.get_bind())
    op.add_column(
        "detail_fetches", sa.Column("kind", fetch_kind, nullable=False, server_default="details")
    )
    op.alter_column("detail_fetches", "kind", server_default=None)
    op.drop_constraint("pk_detail_fetches", "detail_fetches")
    op.create_primary_key("pk_detail_fetches", "detail_fetches", ["notice_id", "portal", "kind"])
    op.execute(
        "INSERT INTO detail_fetches (notice_id, portal, kind, due_at, is_recheck, attempt_count) "
        "SELECT notice_id, portal, 'record', due_at, true, 0 FROM detail_fetches "
        "WHERE portal = 'pncp' AND is_recheck"
    )

    # PNCP's certificate does not cover its bare host.
    op.execute(
        "UPDATE notices SET source_url = replace(source_url, '//pncp.gov.br', '//www.pncp.gov.br') "
        "WHERE source_url LIKE 'https://pncp.gov.br/%' AND ("
        "status IN ('open', 'challenged', 'suspended') "
        "OR tender_id IN (SELECT tender_id FROM opportunities))"
    )
