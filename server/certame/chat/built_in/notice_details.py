"""Formats the portal's fields of a notice."""

from datetime import datetime

from certame.chat.built_in.writer import AnswerWriter, Markdown
from certame.core.clock import get_now
from certame.notices.models import Notice, NoticeStatus
from certame.notices.schemas import NoticeSummary


def describe_deadline(
    writer: AnswerWriter, deadline: datetime | None, *, is_estimated: bool = False
) -> Markdown:
    if deadline is None:
        return writer.format_text("notice.no_deadline")
    key = "notice.deadline" if deadline > get_now() else "notice.past_deadline"
    text = writer.format_text(key, date=deadline)
    return writer.format_text("notice.estimate", text=text) if is_estimated else text


def describe_value(writer: AnswerWriter, notice: Notice | NoticeSummary) -> Markdown:
    if not notice.estimated_value:
        return writer.format_text("notice.no_value")
    return Markdown(writer.format_money(notice.estimated_value))


def describe_status(writer: AnswerWriter, notice: Notice | NoticeSummary) -> list[Markdown]:
    """Return the status, unless the notice is simply open."""
    is_open = notice.status is NoticeStatus.OPEN
    return [] if is_open else [writer.format_text(f"statuses.{notice.status}")]
