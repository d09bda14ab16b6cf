"""Cards for a purchase that no portal has. Each has a private notice, and so every tool."""

from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.board.service import add_opportunity, get_opportunity
from certame.core.clock import get_now
from certame.core.edits import merge_edit
from certame.core.errors import NotFoundError
from certame.manual_cards.schemas import (
    ManualCardEdit,
    ManualCardFields,
    ManualCardRequest,
    ManualCardResponse,
)
from certame.notices.deadlines import estimate_challenge_deadline
from certame.notices.modalities import MODALITY_LABELS
from certame.notices.models import Notice, NoticeStatus, Tender
from certame.notices.private import generate_private_id
from certame.reference.municipalities import get_municipality

MANUAL_SOURCE = "manual"
MANUAL_PORTAL_NAME = "Manual"
QUOTATION_LABEL = "Cotação"


def create_card(
    session: Session, org_id: UUID, user_id: UUID, request: ManualCardRequest
) -> ManualCardResponse:
    notice_id = generate_private_id()
    session.add(Tender(id=notice_id, notice_id=notice_id, org_id=org_id))
    session.flush()
    notice = Notice(
        id=notice_id,
        tender_id=notice_id,
        org_id=org_id,
        is_listed=False,
        is_match_pending=False,
        search_vector="",
        source=MANUAL_SOURCE,
        portal=MANUAL_PORTAL_NAME,
        published_at=get_now(),
        # No portal will send its items or files.
        item_count=0,
        are_files_read=True,
    )
    _apply_fields(notice, request)
    session.add(notice)
    session.flush()
    close_expired_notices(session, Notice.id == notice.id)
    opportunity, _ = add_opportunity(session, org_id, user_id, notice_id)
    return _build_response(opportunity.id, notice)


def load_card(session: Session, org_id: UUID, card_id: UUID) -> ManualCardResponse:
    return _build_response(card_id, _get_manual_opportunity(session, org_id, card_id).notice)


def edit_card(
    session: Session, org_id: UUID, card_id: UUID, edit: ManualCardEdit
) -> ManualCardResponse:
    notice = _get_manual_opportunity(session, org_id, card_id, for_update=True).notice
    _apply_fields(notice, merge_edit(edit, _build_response(card_id, notice), ManualCardRequest))
    close_expired_notices(session, Notice.id == notice.id)
    return _build_response(card_id, notice)


def close_expired_notices(session: Session, *conditions: ColumnElement[bool]) -> int:
    """Close the private notices whose deadline has passed, and return their count."""
    is_expired = (Notice.status == NoticeStatus.OPEN) & (Notice.proposal_deadline <= get_now())
    statement = update(Notice).where(Notice.org_id.is_not(None), is_expired, *conditions)
    return len(
        session.scalars(statement.values(status=NoticeStatus.CLOSED).returning(Notice.id)).all()
    )


def _get_manual_opportunity(
    session: Session, org_id: UUID, card_id: UUID, *, for_update: bool = False
) -> Opportunity:
    opportunity = get_opportunity(session, org_id, card_id, for_update=for_update)
    if not opportunity.notice.is_manual:
        raise NotFoundError("opportunity", card_id)
    return opportunity


def _apply_fields(notice: Notice, request: ManualCardRequest) -> None:
    for name, value in request:
        setattr(notice, name, value)
    code = request.municipality_code
    municipality = get_municipality(code) if code else None
    notice.municipality = municipality.name if municipality else None
    notice.uf = municipality.uf if municipality else None
    notice.estimated_value = request.estimated_value or None
    notice.object = request.title
    notice.fetched_at = get_now()
    notice.status = NoticeStatus.OPEN
    if request.modality_code is None:
        notice.modality, notice.challenge_deadline = QUOTATION_LABEL, None
    else:
        notice.modality = MODALITY_LABELS[request.modality_code]
        notice.challenge_deadline = estimate_challenge_deadline(notice)


def _build_response(card_id: UUID, notice: Notice) -> ManualCardResponse:
    return ManualCardResponse(id=card_id, **dict(ManualCardFields.model_validate(notice)))
