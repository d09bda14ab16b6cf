"""Chooses the template and the facts of an alert about a notice."""

from datetime import datetime

from certame.alerts.drafts import AlertContent
from certame.board.models import Opportunity
from certame.core.clock import get_brasilia_date
from certame.notices.agencies import format_buyer
from certame.notices.models import Notice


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
