"""Chooses the template and the facts of an alert about a notice event."""

from collections.abc import Sequence
from datetime import datetime

from certame.alerts.drafts import AlertContent
from certame.notices.models import Notice, NoticeEvent, NoticeStatus
from certame.reminders.contents import build_notice_content

# The details of a status event that say more than its new status.
STATUS_REASONS = ("resumed", "annulled", "withdrawn")
MAX_NAMED_FILE_COUNT = 3


def build_moved_deadline_content(
    notice: Notice, previous_deadline: datetime | None
) -> AlertContent:
    deadline = notice.proposal_deadline
    if deadline is None:
        return build_notice_content("deadline_removed", notice)
    if previous_deadline is None:
        return build_notice_content("deadline_set", notice, deadline)
    template = "deadline_postponed" if deadline > previous_deadline else "deadline_advanced"
    return build_notice_content(template, notice, deadline)


def build_status_content(notice: Notice, status: NoticeStatus, reason: str = "") -> AlertContent:
    if status is NoticeStatus.OPEN:
        return build_notice_content("resumed", notice)
    return build_notice_content(reason if reason in STATUS_REASONS else status, notice)


def build_file_content(notice: Notice, events: Sequence[NoticeEvent]) -> AlertContent:
    """An alert about one file opens it. One about several opens the list of files."""
    if len(events) == 1:
        [event] = events
        return AlertContent(
            template=event.type,
            subject=notice.title,
            details=event.detail,
            attachment_id=event.attachment_id,
        )
    titles = ", ".join(event.detail for event in events[:MAX_NAMED_FILE_COUNT])
    ending = "…" if len(events) > MAX_NAMED_FILE_COUNT else ""
    return AlertContent(template="files_added", subject=notice.title, details=titles + ending)
