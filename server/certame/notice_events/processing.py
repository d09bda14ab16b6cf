"""Applies the consequences of notice events: alerts, and dropping the cards of revoked tenders."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session, aliased

from certame.alerts.service import create_alerts
from certame.board.revocations import drop_revoked_opportunities
from certame.notice_events.drafts import build_event_drafts
from certame.notices.models import Notice, NoticeEvent, NoticeStatus

BATCH_SIZE = 100


def process_notice_events(session: Session) -> int:
    events = session.scalars(
        select(NoticeEvent)
        .where(~NoticeEvent.is_processed)
        .order_by(NoticeEvent.at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    if not events:
        return 0
    notices = _load_listed_notices(session, {event.notice_id for event in events})
    # This locks the members before the cards, in the same order as the removal of a member.
    create_alerts(session, build_event_drafts(session, events, notices))
    revoked_ids = {
        notices[event.notice_id].tender_id
        for event in events
        if event.new_status is NoticeStatus.REVOKED
    }
    if revoked_ids:
        drop_revoked_opportunities(session, revoked_ids)
    for event in events:
        event.is_processed = True
    return len(events)


def _load_listed_notices(session: Session, notice_ids: Collection[str]) -> dict[str, Notice]:
    """Map each of `notice_ids` to the listed notice of its tender."""
    record = aliased(Notice)
    rows = session.execute(
        select(record.id, Notice)
        .join(Notice, Notice.tender_id == record.tender_id)
        .where(record.id.in_(notice_ids), Notice.is_listed)
    )
    return dict(rows.all())
