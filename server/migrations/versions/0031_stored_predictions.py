"""Store a prediction without the ids of its comparables."""

from alembic import op

revision = "0031"
down_revision = "0030"


def upgrade() -> None:
    op.drop_column("stored_predictions", "comparable_ids")
