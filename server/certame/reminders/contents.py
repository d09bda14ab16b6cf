"""Chooses the template and the facts of an alert about a notice."""

from datetime import datetime

from certame.alerts.drafts import AlertContent
from certame.core.clock import get_brasilia_date
from certame.notices.models import Notice, NoticeStatus

# The details of a status event that say more than its new status.
STATUS_REASONS = ("resumed", "annulled", "withdrawn")


def build_notice_content(
    template: str, notice: Notice, due_at: datetime | None = None
) -> AlertContent:
    return AlertContent(
        template=template, subject=notice.title, details=notice.agency, due_at=due_at
    )


def build_challenge_deadline_content(notice: Notice, deadline: datetime) -> AlertContent:
    if notice.is_challenge_deadline_estimated:
        content = build_notice_content("estimated_challenge_deadline", notice)
        return content.model_copy(update={"due_date": get_brasilia_date(deadline)})
    return build_notice_content("challenge_deadline", notice, deadline)


def build_moved_deadline_content(
    notice: Notice, previous_deadline: datetime | None
) -> AlertContent:
    deadline = notice.proposal_deadline
    if previous_deadline is None or deadline is None:
        return build_notice_content("deadline_set", notice, deadline)
    template = "deadline_postponed" if deadline > previous_deadline else "deadline_advanced"
    return build_notice_content(template, notice, deadline)


def build_status_content(notice: Notice, status: NoticeStatus, reason: str = "") -> AlertContent:
    if status is NoticeStatus.OPEN:
        return build_notice_content("resumed", notice)
    return build_notice_content(reason if reason in STATUS_REASONS else status, notice)
