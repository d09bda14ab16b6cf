"""Derives the status that users see from what the portals state."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, case, or_

from certame.notices.modalities import DIRECT_PURCHASE_CODES, STANDING_CALL_CODES
from certame.notices.models import OPEN_STATUSES, Notice, NoticeStatus, SourceStatus

REVOKING_STATUSES = (SourceStatus.REVOKED, SourceStatus.ANNULLED, SourceStatus.WITHDRAWN)
# How long after its publication a notice with no usable deadline counts as open.
DEFAULT_OPEN_PERIOD = timedelta(days=60)
STANDING_CALL_OPEN_PERIOD = timedelta(days=365)


def derive_status(notice: Notice, now: datetime) -> NoticeStatus:
    if notice.source_status in REVOKING_STATUSES:
        return NoticeStatus.REVOKED
    if notice.source_status is SourceStatus.SUSPENDED:
        return NoticeStatus.SUSPENDED
    if _is_taking_proposals(notice, now):
        return NoticeStatus.CHALLENGED if notice.challenge_count else NoticeStatus.OPEN
    return NoticeStatus.AWARDED if notice.has_result else NoticeStatus.CLOSED


def build_expired_condition(now: datetime) -> ColumnElement[bool]:
    """Return the SQL condition for the notices stored as open whose proposal period has ended."""
    oldest_open_publication = case(
        (Notice.modality_code.in_(STANDING_CALL_CODES), now - STANDING_CALL_OPEN_PERIOD),
        else_=now - DEFAULT_OPEN_PERIOD,
    )
    return Notice.status.in_(OPEN_STATUSES) & or_(
        Notice.proposal_deadline <= now,
        and_(Notice.proposal_deadline.is_(None), Notice.published_at <= oldest_open_publication),
    )


def _is_taking_proposals(notice: Notice, now: datetime) -> bool:
    is_standing_call = notice.modality_code in STANDING_CALL_CODES
    if notice.is_direct_award or notice.source_status is SourceStatus.CLOSED:
        return False
    if notice.has_result and not is_standing_call:
        return False
    if notice.proposal_deadline:
        return notice.proposal_deadline > now
    if notice.modality_code in DIRECT_PURCHASE_CODES:
        return False
    open_period = STANDING_CALL_OPEN_PERIOD if is_standing_call else DEFAULT_OPEN_PERIOD
    return notice.published_at > now - open_period
