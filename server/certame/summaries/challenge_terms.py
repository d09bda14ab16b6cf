"""Gives a tender's notices the challenge term and date that its documents state."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.notices.deadlines import derive_challenge_deadline
from certame.notices.models import Notice
from certame.summaries.amendments import CurrentFacts
from certame.summaries.challenge_dates import find_challenge_deadline
from certame.summaries.findings import FactField


def store_challenge_terms(session: Session, tender_id: str, current: CurrentFacts) -> None:
    """The caller holds the lock of `lock_notice_writes`."""
    term = current.facts.get(FactField.CHALLENGE_BUSINESS_DAYS)
    for notice in session.scalars(select(Notice).filter_by(tender_id=tender_id, org_id=None)):
        notice.document_challenge_day_count = term.value if term else None
        notice.is_document_challenge_in_business_days = bool(term and term.is_business_days)
        notice.document_challenge_deadline = find_challenge_deadline(
            current.revisions, notice.proposal_deadline
        )
        derive_challenge_deadline(notice)
