"""Chooses the template and the facts of an alert about a notice."""

from collections.abc import Sequence
from datetime import datetime

from certame.alerts.drafts import AlertContent
from certame.board.models import Opportunity
from certame.core.clock import get_brasilia_date
from certame.notices.agencies import format_buyer
from certame.notices.models import Notice, NoticeEvent, NoticeStatus

# The details of a status event that say more than its new status.
STATUS_REASONS = ("resumed", "annulled", "withdrawn")
MAX_NAMED_FILE_COUNT = 3


def build_notice_content(
    template: str, notice: Notice, due_at: datetime | None = None
) -> AlertContent:
    return AlertContent(
        template=template, subject=notice.title, details=format_buyer(notice), due_at=due_at
    )


def build_challenge_deadline_content(opportunity: Opportunity, deadline: datetime) -> AlertContent:
    notice = opportunity.notice
    if opportunity.challenge_deadline is None and notice.is_challenge_deadline_estimated:
        content = build_notice_content("estimated_challenge_deadline", notice)
        return content.model_copy(update={"due_date": get_brasilia_date(deadline)})
    return build_notice_content("challenge_deadline", notice, deadline)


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
