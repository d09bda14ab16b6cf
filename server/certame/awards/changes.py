from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.awards.models import ResultChange
from certame.core.database import build_any_condition
from certame.notices.models import Notice


def mark_result_changes(session: Session, purchase_ids: Collection[str]) -> None:
    """Add a ResultChange for each of `purchase_ids` that is a stored notice."""
    if not purchase_ids:
        return
    notice_ids = select(Notice.id).where(build_any_condition(Notice.id, purchase_ids))
    statement = insert(ResultChange).from_select(["notice_id"], notice_ids.order_by(Notice.id))
    # DO NOTHING would not wait for a reader that has claimed the row and is about to delete it.
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["notice_id"], set_={"notice_id": statement.excluded.notice_id}
        )
    )
