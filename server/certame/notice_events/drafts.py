"""Decides which organizations get an alert for each notice event."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.alerts.drafts import AlertContent, AlertDraft
from certame.alerts.models import AlertKind
from certame.board.models import OPEN_STAGES, Opportunity, Stage
from certame.core.clock import get_now
from certame.matching.models import Match, MatchState
from certame.notice_events.contents import (
    build_file_content,
    build_moved_deadline_content,
    build_status_content,
)
from certame.notices.models import (
    FILE_EVENT_TYPES,
    OPEN_STATUSES,
    Notice,
    NoticeEvent,
    NoticeEventType,
    NoticeStatus,
)

KINDS_BY_EVENT_TYPE = {
    NoticeEventType.DEADLINE_CHANGED: AlertKind.DEADLINE,
    NoticeEventType.CHALLENGE: AlertKind.CHALLENGE,
    NoticeEventType.STATUS_CHANGED: AlertKind.STATUS_CHANGE,
}
# Every tender ends in these, so only an organization with a card gets an unread alert.
ROUTINE_STATUSES = (NoticeStatus.CLOSED, NoticeStatus.AWARDED)
FINAL_STATUSES = (NoticeStatus.AWARDED, NoticeStatus.REVOKED)


class Subscriber(NamedTuple):
    """An organization that matched or boarded a tender."""

    org_id: UUID
    opportunity_id: UUID | None = None
    stage: Stage | None = None


def build_event_drafts(
    session: Session, events: Sequence[NoticeEvent], notices: dict[str, Notice]
) -> list[AlertDraft]:
    """`notices` maps the `notice_id` of each event to the listed notice of its tender."""
    subscribers = _load_subscribers(session, {notice.tender_id for notice in notices.values()})
    drafts = []
    for event in _filter_current_events(events, notices):
        notice = notices[event.notice_id]
        drafts += _build_drafts(event, notice, subscribers[notice.tender_id].values())
    for notice_id, file_events in _group_file_events(events).items():
        notice = notices[notice_id]
        drafts += _build_file_drafts(file_events, notice, subscribers[notice.tender_id].values())
    return drafts


def _load_subscribers(
    session: Session, tender_ids: Collection[str]
) -> dict[str, dict[UUID, Subscriber]]:
    """Return the subscribers by tender id, then by organization id."""
    subscribers: dict[str, dict[UUID, Subscriber]] = defaultdict(dict)
    matches = session.execute(
        select(Match.tender_id, Match.org_id).where(
            Match.tender_id.in_(tender_ids), Match.state != MatchState.DISMISSED
        )
    )
    for tender_id, org_id in matches:
        subscribers[tender_id][org_id] = Subscriber(org_id)
    for card in session.scalars(select(Opportunity).where(Opportunity.tender_id.in_(tender_ids))):
        subscribers[card.tender_id][card.org_id] = Subscriber(card.org_id, card.id, card.stage)
    return subscribers


def _filter_current_events(
    events: Sequence[NoticeEvent], notices: dict[str, Notice]
) -> Collection[NoticeEvent]:
    """Keep every challenge that still matters, and each notice's latest status and deadline."""
    current_events = {}
    for event in events:
        if _is_current(event, notices[event.notice_id]):
            challenge_id = event.id if event.type is NoticeEventType.CHALLENGE else None
            current_events[event.notice_id, event.type, challenge_id] = event
    return current_events.values()


def _is_current(event: NoticeEvent, notice: Notice) -> bool:
    match event.type:
        case NoticeEventType.STATUS_CHANGED if event.new_status is NoticeStatus.OPEN:
            return notice.status in OPEN_STATUSES
        case NoticeEventType.STATUS_CHANGED:
            return notice.status is event.new_status
        case NoticeEventType.CHALLENGE:
            return notice.status not in FINAL_STATUSES
        case NoticeEventType.DEADLINE_CHANGED:
            has_passed_since_event = event.at < (event.new_deadline or event.at) <= get_now()
            return (
                event.new_deadline == notice.proposal_deadline
                and notice.status not in (*FINAL_STATUSES, NoticeStatus.SUSPENDED)
                and not has_passed_since_event
            )
    return False


def _build_drafts(
    event: NoticeEvent, notice: Notice, subscribers: Collection[Subscriber]
) -> list[AlertDraft]:
    kind = KINDS_BY_EVENT_TYPE[event.type]
    if kind is AlertKind.DEADLINE:
        subscribers = [subscriber for subscriber in subscribers if subscriber.stage in OPEN_STAGES]
    content = _build_event_content(event, notice)
    is_routine = kind is AlertKind.STATUS_CHANGE and event.new_status in ROUTINE_STATUSES
    return [
        AlertDraft(
            org_id=subscriber.org_id,
            kind=kind,
            target_id=notice.id,
            # A challenge opens its file, or else the notice.
            opportunity_id=None if kind is AlertKind.CHALLENGE else subscriber.opportunity_id,
            deduplication_key=f"event:{event.id}",
            content=content,
            is_silent=is_routine and subscriber.stage in (None, Stage.DROPPED),
        )
        for subscriber in subscribers
    ]


def _group_file_events(events: Sequence[NoticeEvent]) -> dict[str, list[NoticeEvent]]:
    events_by_notice_id = defaultdict(list)
    for event in events:
        if event.type in FILE_EVENT_TYPES:
            events_by_notice_id[event.notice_id].append(event)
    return events_by_notice_id


def _build_file_drafts(
    events: Sequence[NoticeEvent], notice: Notice, subscribers: Collection[Subscriber]
) -> list[AlertDraft]:
    return [
        AlertDraft(
            org_id=subscriber.org_id,
            kind=AlertKind.NEW_FILE,
            # The files belong to this record, which need not be the listed one.
            target_id=events[0].notice_id,
            deduplication_key=f"event:{events[0].id}",
            content=build_file_content(notice, events),
        )
        for subscriber in subscribers
        if subscriber.stage in OPEN_STAGES
    ]


def _build_event_content(event: NoticeEvent, notice: Notice) -> AlertContent:
    if event.type is NoticeEventType.DEADLINE_CHANGED:
        return build_moved_deadline_content(notice, event.previous_deadline)
    if event.type is NoticeEventType.CHALLENGE:
        content = build_status_content(notice, NoticeStatus.CHALLENGED)
        attachment_id = event.attachment_id if event.notice_id == notice.id else None
        return content.model_copy(update={"attachment_id": attachment_id})
    return build_status_content(notice, event.new_status or notice.status, event.detail)
