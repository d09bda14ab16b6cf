"""Deletes the items and the document text of old tenders that nobody used and that have no award.

The notice stays, and is found by its object. Opening it reads its items from the portal again.
"""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.orm import Session, aliased

from certame.annotations.models import Annotation
from certame.awards.models import Award
from certame.board.models import Opportunity
from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.ingestion.change_set import NoticeChangeSet
from certame.ingestion.indexing import reindex_notices
from certame.ingestion.items import replace_items
from certame.notices.models import LIVE_STATUSES, Notice
from certame.summaries.models import TenderPage, TenderSummary

# Other writers of notices wait for one batch.
BATCH_SIZE = 200


def prune_old_tenders(session: Session, day_count: int) -> int:
    """Prune one batch of the notices unchanged for `day_count` days, and return its size."""
    is_prunable = _build_prunable_condition(day_count)
    notice_ids = session.scalars(select(Notice.id).where(is_prunable).limit(BATCH_SIZE)).all()
    if not notice_ids:
        return 0
    change_set = NoticeChangeSet(session)
    is_selected = build_any_condition(Notice.id, notice_ids)
    # The lock keeps a card from being added, so the second test is final.
    notices = change_set.load_notices(is_selected)
    pruned = [
        notices[id_] for id_ in session.scalars(select(Notice.id).where(is_selected, is_prunable))
    ]
    for notice in pruned:
        notice.item_count = notice.item_index = notice.item_keys = notice.product_index = None
    reindex_notices(session, {notice: [] for notice in pruned})
    change_set.save()
    replace_items(session, {notice.id: [] for notice in pruned})
    tender_ids = {notice.tender_id for notice in pruned}
    for model in (TenderPage, TenderSummary):
        session.execute(delete(model).where(build_any_condition(model.tender_id, tender_ids)))
    return len(pruned)


def _build_prunable_condition(day_count: int) -> ColumnElement[bool]:
    cutoff = get_now() - timedelta(days=day_count)
    record = aliased(Notice)
    is_record_kept = (
        record.has_result
        | record.status.in_(LIVE_STATUSES)
        | (record.fetched_at >= cutoff)
        | exists().where(Award.purchase_id == record.id)
    )
    return (
        (Notice.item_count > 0)
        & (Notice.published_at < cutoff)
        & ~exists().where(record.tender_id == Notice.tender_id, is_record_kept)
        & ~exists().where(Opportunity.tender_id == Notice.tender_id)
        & ~exists().where(Annotation.tender_id == Notice.tender_id)
    )
