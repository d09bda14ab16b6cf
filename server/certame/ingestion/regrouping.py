"""Updates the tenders of changed notices: their members, listed notice and events to alert."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import (
    exists,
    select,
    update,
)
from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.core.bulk_insert import copy_rows
from certame.ingestion.grouping import group_by_tender, join_tenders, split_tender
from certame.matching.models import Match
from certame.notices.duplicates import select_listed_notice
from certame.notices.events import NoticeState, derive_events
from certame.notices.models import (
    LIVE_STATUSES,
    Notice,
    NoticeEvent,
    NoticeEventType,
    NoticeStatus,
    Tender,
)


@dataclass
class NoticeBatch:
    """The notices and events of a change set that is not yet written."""

    now: datetime
    new_notices: list[Notice] = field(default_factory=list)
    stored_notices: dict[str, Notice] = field(default_factory=dict)
    # The state in which each of `stored_notices` was loaded.
    previous_states: dict[str, NoticeState] = field(default_factory=dict)
    events: list[NoticeEvent] = field(default_factory=list)


def regroup_tenders(
    session: Session,
    batch: NoticeBatch,
    stored_tenders: dict[str, list[Notice]],
    changed_notices: Collection[Notice],
) -> dict[str, str]:
    """Split, join and relist the tenders. Return the id that replaces each merged one."""
    previous_listed_ids = {
        notice.tender_id: notice.id for notice in batch.stored_notices.values() if notice.is_listed
    }
    for tender_id in {notice.tender_id for notice in changed_notices} & stored_tenders.keys():
        split_tender(stored_tenders[tender_id])
    notices = [*batch.stored_notices.values(), *batch.new_notices]
    merged_tender_ids = join_tenders(notices, changed_notices, stored_tenders)
    _store_tenders(session, _relist_notices(session, batch, notices), previous_listed_ids)
    return merged_tender_ids


def _relist_notices(session: Session, batch: NoticeBatch, notices: list[Notice]) -> list[Notice]:
    """Return the listed notice of each tender, and leave only its new events to be alerted."""
    updated_ids = {event.notice_id for event in batch.events}
    # What users were last shown of each tender, by the id of the notice that is now listed.
    shown_states: dict[str, NoticeState] = {}
    for group in group_by_tender(notices).values():
        listed_notice = select_listed_notice(group, updated_ids)
        # A merged tender has two notices that were listed.
        for notice in sorted(group, key=lambda notice: notice is listed_notice):
            if notice.is_listed:
                shown_states[listed_notice.id] = batch.previous_states[notice.id]
            notice.is_listed = notice is listed_notice
            if notice.id not in batch.stored_notices:
                notice.is_match_pending = notice.status in LIVE_STATUSES or len(group) > 1
    for event in batch.events:
        shown_state = shown_states.get(event.notice_id)
        notice = batch.stored_notices[event.notice_id]
        event.is_processed = shown_state is None or not _is_alertable(event, notice, shown_state)
    _add_republication_events(session, batch, shown_states)
    return [notice for notice in notices if notice.is_listed]


def _add_republication_events(
    session: Session, batch: NoticeBatch, shown_states: dict[str, NoticeState]
) -> None:
    """Announce a revoked tender that returns as a new record to those who follow it.

    They get no new match for it, and a card of theirs was dropped.
    """
    for notice in batch.new_notices:
        state = shown_states.get(notice.id)
        if state and state.status is NoticeStatus.REVOKED and notice.status in LIVE_STATUSES:
            is_matched = exists().where(Match.tender_id == notice.tender_id)
            is_boarded = exists().where(Opportunity.tender_id == notice.tender_id)
            if session.scalar(select(is_matched | is_boarded)):
                batch.events += derive_events(notice, state, batch.now)


def _store_tenders(
    session: Session, listed_notices: list[Notice], previous_ids: dict[str, str]
) -> None:
    """Write the tenders. `previous_ids` has the listed notice id of each stored one."""
    rows = [
        {"id": notice.tender_id, "notice_id": notice.id}
        for notice in listed_notices
        if previous_ids.get(notice.tender_id) != notice.id
    ]
    copy_rows(session, Tender, [row for row in rows if row["id"] not in previous_ids])
    if relisted_rows := [row for row in rows if row["id"] in previous_ids]:
        session.execute(update(Tender), relisted_rows)


def _is_alertable(event: NoticeEvent, notice: Notice, shown_state: NoticeState) -> bool:
    """Return False for an event that repeats what another record of the tender has reported."""
    if event.type is NoticeEventType.CHALLENGE:
        is_new = notice.challenge_count > shown_state.challenge_count
        return is_new and notice.status in LIVE_STATUSES
    if event.type is NoticeEventType.DEADLINE_CHANGED:
        return notice.proposal_deadline != shown_state.proposal_deadline
    return notice.status != shown_state.status
