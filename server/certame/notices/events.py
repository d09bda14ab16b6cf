"""Derives the events of a notice by comparing it before and after an update."""

from dataclasses import dataclass
from datetime import datetime

from certame.notices.models import Notice, NoticeEvent, NoticeEventType, NoticeStatus, SourceStatus


@dataclass(frozen=True)
class NoticeState:
    """The fields of a notice whose change is an event."""

    status: NoticeStatus
    source_status: SourceStatus
    proposal_deadline: datetime | None
    challenge_count: int


def capture_state(notice: Notice) -> NoticeState:
    return NoticeState(
        notice.status, notice.source_status, notice.proposal_deadline, notice.challenge_count
    )


def derive_events(notice: Notice, previous: NoticeState, at: datetime) -> list[NoticeEvent]:
    events = []
    if notice.proposal_deadline != previous.proposal_deadline:
        events.append(
            NoticeEvent(
                notice_id=notice.id,
                type=NoticeEventType.DEADLINE_CHANGED,
                previous_deadline=previous.proposal_deadline,
                new_deadline=notice.proposal_deadline,
                at=at,
            )
        )
    if reason := _find_status_change_reason(notice, previous):
        events.append(
            NoticeEvent(
                notice_id=notice.id,
                type=NoticeEventType.STATUS_CHANGED,
                detail=reason,
                previous_status=previous.status,
                new_status=notice.status,
                at=min(at, notice.proposal_deadline or at) if reason == "closed" else at,
            )
        )
    return events


def _find_status_change_reason(notice: Notice, previous: NoticeState) -> str | None:
    """Return suspended, resumed, revoked, annulled, withdrawn, closed, awarded or None."""
    if notice.source_status != previous.source_status:
        if notice.source_status is SourceStatus.PUBLISHED:
            return "resumed"
        if notice.source_status is not SourceStatus.CLOSED:
            return notice.source_status.value
    if notice.status == previous.status:
        return None
    if notice.status is NoticeStatus.AWARDED:
        return "awarded"
    # A moved deadline and a challenge have their own events, which explain the new status.
    is_deadline_unchanged = notice.proposal_deadline == previous.proposal_deadline
    return "closed" if notice.status is NoticeStatus.CLOSED and is_deadline_unchanged else None
