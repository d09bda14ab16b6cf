from datetime import timedelta

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.database import NOW
from certame.core.errors import NotFoundError
from certame.notices.models import OPEN_STATUSES, Notice

RECENT_STORAGE_PERIOD = timedelta(seconds=20)


def get_notice(session: Session, notice_id: str) -> Notice:
    notice = session.get(Notice, notice_id)
    if notice is None:
        raise NotFoundError("notice", notice_id)
    return notice


def build_open_condition() -> ColumnElement[bool]:
    """Return the SQL condition for the listed notices that can still take proposals."""
    return Notice.is_listed & build_proposal_period_condition()


def build_proposal_period_condition() -> ColumnElement[bool]:
    """Return the condition without `is_listed`, for a card's notice, which can be private."""
    return and_(
        Notice.status.in_(OPEN_STATUSES),
        Notice.proposal_deadline.is_(None) | (Notice.proposal_deadline > NOW),
    )


def build_recently_stored_condition() -> ColumnElement[bool]:
    """Return the condition for the notices that are matched ahead of any backlog."""
    return Notice.fetched_at > get_now() - RECENT_STORAGE_PERIOD
