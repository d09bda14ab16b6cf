"""Applies the current rules to the notices that were stored under older ones."""

from dataclasses import replace

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.core.database import build_any_condition
from certame.ingestion.change_set import NoticeChangeSet
from certame.ingestion.indexing import reindex_notices
from certame.ingestion.items import load_items, replace_items
from certame.ingestion.merging import derive_fields
from certame.notices.garbled_text import repair_text
from certame.notices.models import Notice

# Other writers of notices wait for one batch.
BATCH_SIZE = 200


def rederive_pending_notices(session: Session) -> int:
    """Process the newest batch of the notices that a migration marked, and return its size."""
    pending_ids = select(Notice.id).where(Notice.is_reindex_pending)
    notice_ids = session.scalars(
        pending_ids.order_by(Notice.published_at.desc()).limit(BATCH_SIZE)
    ).all()
    if not notice_ids:
        return 0
    change_set = NoticeChangeSet(session)
    notices = change_set.load_notices(build_any_condition(Notice.id, notice_ids))
    stored_items = load_items(session, notices)
    items_by_notice, repaired_items = {}, {}
    for notice in notices.values():
        items = items_by_notice[notice] = [
            replace(item, description=repair_text(item.description))
            for item in stored_items[notice.id]
        ]
        if items != stored_items[notice.id]:
            repaired_items[notice.id] = items
        object_text = repair_text(notice.object)
        if object_text != notice.object or notice.id in repaired_items:
            notice.classification_version = None
            notice.is_match_pending = True
        notice.object, notice.agency = object_text, repair_text(notice.agency)
        notice.is_reindex_pending = False
        derive_fields(notice, change_set.now)
        change_set.add_derived_events(notice, change_set.now)
    reindex_notices(session, items_by_notice)
    change_set.save()
    replace_items(session, repaired_items)
    return len(notices)
