"""Derives the status that users see from what the portals state."""

from datetime import datetime, timedelta
from itertools import islice
from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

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


def find_expired_notice_ids(session: Session, now: datetime, limit: int) -> list[str]:
    """Return public notices that are stored as open and whose proposal period has ended."""
    candidates = select(
        Notice.id, Notice.proposal_deadline, Notice.published_at, Notice.modality_code
    ).where(
        Notice.org_id.is_(None),
        Notice.status.in_(OPEN_STATUSES),
        Notice.proposal_deadline.is_(None) | (Notice.proposal_deadline <= now),
    )
    with session.execute(candidates.execution_options(yield_per=limit)) as rows:
        return list(islice((row.id for row in rows if _get_proposal_end(row) <= now), limit))


def _is_taking_proposals(notice: Notice, now: datetime) -> bool:
    if notice.is_direct_award or notice.source_status is SourceStatus.CLOSED:
        return False
    if notice.has_result and notice.modality_code not in STANDING_CALL_CODES:
        return False
    if notice.proposal_deadline is None and notice.modality_code in DIRECT_PURCHASE_CODES:
        return False
    return _get_proposal_end(notice) > now


def _get_proposal_end(notice: Notice | Row[*tuple[Any, ...]]) -> datetime:
    is_standing_call = notice.modality_code in STANDING_CALL_CODES
    open_period = STANDING_CALL_OPEN_PERIOD if is_standing_call else DEFAULT_OPEN_PERIOD
    return notice.proposal_deadline or notice.published_at + open_period
