"""Reads what a shortlist shows: public facts and the reasons of a match, never the team's work."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.billing.gates import has_premium
from certame.board.challenge_deadlines import load_challenge_fields
from certame.core.clock import get_now
from certame.matching.models import Match
from certame.matching.reasons import build_reasons
from certame.matching.score import Evidence
from certame.notices.models import OPEN_STATUSES, Notice, NoticeItem, NoticeStatus
from certame.notices.private import check_notice_access
from certame.notices.service import build_proposal_period_condition
from certame.notices.tenders import get_listed_notice
from certame.organizations.access import Membership
from certame.organizations.models import Organization
from certame.shortlists.schemas import ShortlistRequest

MAX_MATCHED_ITEM_COUNT = 10
MAX_UNMATCHED_ITEM_COUNT = 5


@dataclass(frozen=True)
class ShortlistEntry:
    notice: Notice
    status: NoticeStatus
    # The chosen notices that `notice` has replaced as the record of their tender.
    merged_notice_ids: list[str]
    challenge_deadline: datetime | None
    is_challenge_deadline_estimated: bool
    reasons: list[str]
    # The most valuable of the `item_count` matched items, or of all items if none is matched.
    items: list[NoticeItem]
    item_count: int
    are_items_matched: bool


@dataclass(frozen=True)
class Shortlist:
    organization: Organization
    author_name: str
    message: str
    created_at: datetime
    entries: list[ShortlistEntry]


def load_shortlist(session: Session, reader: Membership, request: ShortlistRequest) -> Shortlist:
    chosen_ids_by_notice: dict[Notice, list[str]] = {}
    for notice_id in dict.fromkeys(request.notice_ids):
        check_notice_access(session, reader.org_id, notice_id)
        chosen_ids_by_notice.setdefault(get_listed_notice(session, notice_id), []).append(notice_id)
    evidence_by_tender_id = _load_evidence(session, reader, list(chosen_ids_by_notice))
    return Shortlist(
        organization=session.get_one(Organization, reader.org_id),
        author_name=session.get_one(User, reader.user_id).name,
        message=request.message,
        created_at=get_now(),
        entries=[
            _load_entry(session, reader, notice, ids, evidence_by_tender_id.get(notice.tender_id))
            for notice, ids in chosen_ids_by_notice.items()
        ],
    )


def _load_evidence(
    session: Session, reader: Membership, notices: list[Notice]
) -> dict[str, Evidence]:
    tender_ids = [notice.tender_id for notice in notices]
    matches = session.scalars(
        select(Match).where(Match.org_id == reader.org_id, Match.tender_id.in_(tender_ids))
    )
    evidence_by_tender_id = {match.tender_id: match.get_evidence() for match in matches}
    # A match keeps the evidence of an ended plan until it is scored again.
    if not has_premium(session, reader.org_id):
        for evidence in evidence_by_tender_id.values():
            evidence.catalog_item_names = ()
    return evidence_by_tender_id


def _load_entry(
    session: Session,
    reader: Membership,
    notice: Notice,
    chosen_ids: list[str],
    evidence: Evidence | None,
) -> ShortlistEntry:
    challenge_fields = load_challenge_fields(session, reader.org_id, notice)
    matched_numbers = evidence.notice_item_numbers if evidence else ()
    items, item_count = _load_items(session, notice, matched_numbers)
    return ShortlistEntry(
        notice=notice,
        status=_get_current_status(session, notice),
        merged_notice_ids=[notice_id for notice_id in chosen_ids if notice_id != notice.id],
        challenge_deadline=challenge_fields["challenge_deadline"],
        is_challenge_deadline_estimated=challenge_fields["is_challenge_deadline_estimated"],
        reasons=build_reasons(evidence, notice.sectors, reader.language) if evidence else [],
        items=items,
        item_count=item_count,
        are_items_matched=bool(matched_numbers),
    )


def _get_current_status(session: Session, notice: Notice) -> NoticeStatus:
    """The stored status stays open past the deadline until the worker closes the notice."""
    is_open = session.scalar(
        select(build_proposal_period_condition()).where(Notice.id == notice.id)
    )
    return NoticeStatus.CLOSED if notice.status in OPEN_STATUSES and not is_open else notice.status


def _load_items(
    session: Session, notice: Notice, matched_numbers: tuple[int, ...]
) -> tuple[list[NoticeItem], int]:
    """Return the items to show, in the notice's order, and the count that they are taken from."""
    statement = (
        select(NoticeItem, func.count().over())
        .where(NoticeItem.notice_id == notice.id, ~NoticeItem.is_cancelled)
        .order_by(NoticeItem.total_value.desc().nulls_last(), NoticeItem.number)
        .limit(MAX_MATCHED_ITEM_COUNT if matched_numbers else MAX_UNMATCHED_ITEM_COUNT)
    )
    if matched_numbers:
        statement = statement.where(NoticeItem.number.in_(matched_numbers))
    rows = session.execute(statement).all()
    items = sorted((item for item, _ in rows), key=lambda item: item.number)
    return items, rows[0][1] if rows else 0
