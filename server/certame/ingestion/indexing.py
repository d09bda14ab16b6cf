"""Keeps the search documents of stored notices, and the search vocabulary, current."""

from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.ingestion.change_set import lock_notice_writes
from certame.ingestion.items import load_items
from certame.ingestion.records import ItemRecord
from certame.notices.models import Notice
from certame.notices.search_vector import index_notice
from certame.search.vocabulary import record_words

# Other writers of notices wait for one batch.
REINDEX_BATCH_SIZE = 200


def reindex_notices(session: Session, items_by_notice: Mapping[Notice, list[ItemRecord]]) -> None:
    # A cancelled item keeps its index, which is its position in the search vector.
    descriptions_by_notice = {
        notice: ["" if item.is_cancelled else item.description for item in items]
        for notice, items in items_by_notice.items()
    }
    for notice, descriptions in descriptions_by_notice.items():
        index_notice(notice, descriptions)
    record_words(session, descriptions_by_notice)


def reindex_stored_notices(session: Session, notices: list[Notice]) -> None:
    items_by_id = load_items(session, [notice.id for notice in notices])
    reindex_notices(session, {notice: items_by_id[notice.id] for notice in notices})


def reindex_pending_notices(session: Session) -> int:
    """Reindex the newest batch of the notices that a migration marked, and return its size."""
    pending_notices = select(Notice).where(Notice.is_reindex_pending)
    if not session.scalar(select(pending_notices.exists())):
        return 0
    lock_notice_writes(session)
    notices = session.scalars(
        pending_notices.order_by(Notice.published_at.desc())
        .limit(REINDEX_BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    reindex_stored_notices(session, list(notices))
    return len(notices)
