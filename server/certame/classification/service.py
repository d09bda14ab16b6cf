from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.orm import Session

from certame.classification.classifier import classify_notice, get_classification_version
from certame.classification.stored_products import load_notice_texts, serialize_product_index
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
    notice_ids = session.scalars(
        select(Notice.id)
        .where(condition)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    if not notice_ids:
        return 0
    version = get_classification_version()
    session.execute(
        update(Notice),
        [
            {
                "id": notice_id,
                "classification_version": version,
                "product_index": serialize_product_index(notice),
                **vars(classify_notice(notice.object, [text for _, text in notice.items])),
            }
            for notice_id, notice in load_notice_texts(session, notice_ids).items()
        ],
    )
    return len(notice_ids)
