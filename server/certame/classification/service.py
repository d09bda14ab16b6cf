from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.orm import Session

from certame.classification.classifier import classify_notice, get_classification_version
from certame.classification.item_index import ItemText, build_item_columns
from certame.classification.stored_products import load_item_texts, serialize_product_index
from certame.core.ports.ai import NoticeText
from certame.notices.models import LIVE_STATUSES, Notice
from certame.organizations.models import Organization

BATCH_SIZE = 1000


def classify_pending_notices(session: Session) -> int:
    """Classify one batch of new or changed notices, and return its size."""
    return _classify_batch(session, Notice.classification_version.is_(None))


def reclassify_live_notices(session: Session) -> int:
    """Reclassify one batch of live notices of another taxonomy version, and return its size.

    The matches follow through a rescore, which raises no alert, unlike `is_match_pending`.
    """
    notice_count = _classify_batch(session, _is_outdated() & Notice.status.in_(LIVE_STATUSES))
    if notice_count:
        # Rows are locked in id order so that two workers cannot deadlock.
        org_ids = select(Organization.id).order_by(Organization.id).with_for_update(key_share=True)
        session.execute(
            update(Organization).where(Organization.id.in_(org_ids)).values(is_rescore_pending=True)
        )
    return notice_count


def reclassify_ended_notices(session: Session) -> int:
    """Reclassify one batch of ended notices of another taxonomy version, and return its size."""
    return _classify_batch(session, _is_outdated() & Notice.status.not_in(LIVE_STATUSES))


def _is_outdated() -> ColumnElement[bool]:
    version = get_classification_version()
    # The index serves two ranges, but not `!=`.
    return or_(Notice.classification_version < version, Notice.classification_version > version)


def _classify_batch(session: Session, condition: ColumnElement[bool]) -> int:
    rows = session.execute(
        select(Notice.id, Notice.object)
        .where(condition)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    if not rows:
        return 0
    items_by_id = load_item_texts(session, [row.id for row in rows])
    version = get_classification_version()
    session.execute(
        update(Notice),
        [
            {"id": notice_id, "classification_version": version}
            | _build_columns(object_text, items_by_id[notice_id])
            for notice_id, object_text in rows
        ],
    )
    return len(rows)


def _build_columns(object_text: str, items: list[ItemText]) -> dict[str, object]:
    notice = NoticeText(object_text, tuple((item.number, item.description) for item in items))
    return {
        "product_index": serialize_product_index(notice),
        **vars(classify_notice(object_text, [item.description for item in items])),
        **build_item_columns(object_text, items),
    }
