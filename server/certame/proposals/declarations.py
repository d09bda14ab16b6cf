"""Offers a card's declarations, and records which ones a member has confirmed."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.board.models import Opportunity, Stage
from certame.board.service import get_opportunity
from certame.core.clock import get_now, get_start_of_day, get_today
from certame.core.errors import ConflictError
from certame.notices.models import Notice
from certame.organizations.access import Membership
from certame.proposals.declaration_texts import (
    Circumstances,
    DeclarationText,
    list_declaration_texts,
)
from certame.proposals.declarations_pdf import write_declarations_pdf
from certame.proposals.models import DeclarationConfirmation, DeclarationKind
from certame.proposals.parties import build_file_stem, load_bidder
from certame.proposals.schemas import Declaration, DeclarationsResponse

FILE_KIND = "declaracoes"


def list_declarations(session: Session, org_id: UUID, opportunity_id: UUID) -> DeclarationsResponse:
    return _describe_declarations(session, get_opportunity(session, org_id, opportunity_id))


def confirm_declaration(
    session: Session, member: Membership, opportunity_id: UUID, kind: DeclarationKind, text: str
) -> DeclarationsResponse:
    card = get_opportunity(session, member.org_id, opportunity_id, for_update=True)
    offered = _describe_declarations(session, card).declarations
    declaration = next((entry for entry in offered if entry.kind is kind), None)
    if declaration is None:
        raise ConflictError("declaration_false", f"Declaration {kind} is false for this company.")
    if declaration.text != text:
        raise ConflictError("declaration_changed", f"text is not that of declaration {kind}.")
    if declaration.confirmed_at is None:
        session.merge(
            DeclarationConfirmation(
                opportunity_id=card.id,
                kind=kind,
                text=text,
                confirmed_by=member.user_id,
                confirmed_at=get_now(),
            )
        )
    return _describe_declarations(session, card)


def withdraw_declaration(
    session: Session, org_id: UUID, opportunity_id: UUID, kind: DeclarationKind
) -> DeclarationsResponse:
    card = get_opportunity(session, org_id, opportunity_id, for_update=True)
    session.execute(delete(DeclarationConfirmation).filter_by(opportunity_id=card.id, kind=kind))
    return _describe_declarations(session, card)


def write_declarations(session: Session, org_id: UUID, opportunity_id: UUID) -> tuple[str, bytes]:
    """Return the file stem and the PDF of the confirmed declarations that are still offered."""
    card = get_opportunity(session, org_id, opportunity_id)
    response = _describe_declarations(session, card)
    kinds = {entry.kind for entry in response.declarations if entry.confirmed_at}
    if not kinds:
        detail = f"Opportunity {card.id} has no confirmed declaration."
        raise ConflictError("no_confirmed_declaration", detail)
    texts = [entry for entry in _list_texts(session, card) if entry.kind in kinds]
    content = write_declarations_pdf(load_bidder(session, org_id), card.notice, texts)
    return response.file_stem, content


def _describe_declarations(session: Session, card: Opportunity) -> DeclarationsResponse:
    rows = session.execute(
        select(DeclarationConfirmation.text, DeclarationConfirmation.confirmed_at, User.name)
        .outerjoin(User, User.id == DeclarationConfirmation.confirmed_by)
        .where(DeclarationConfirmation.opportunity_id == card.id)
    )
    confirmations = {text: (confirmed_at, name) for text, confirmed_at, name in rows}
    declarations = []
    for entry in _list_texts(session, card):
        confirmed_at, name = confirmations.get(entry.text, (None, None))
        declarations.append(
            Declaration(**vars(entry), confirmed_at=confirmed_at, confirmed_by_name=name)
        )
    return DeclarationsResponse(
        declarations=declarations, file_stem=build_file_stem(FILE_KIND, card.notice)
    )


def _list_texts(session: Session, card: Opportunity) -> list[DeclarationText]:
    year = get_today().year
    circumstances = Circumstances(
        bidder=load_bidder(session, card.org_id),
        year=year,
        contracted_total=_sum_contracts(session, card, year),
        is_state_company=card.notice.is_state_company,
    )
    return list_declaration_texts(circumstances)


def _sum_contracts(session: Session, card: Opportunity, year: int) -> Decimal:
    """Sum the other cards won in `year`. A price register binds no agency, so it is no contract."""
    statement = (
        select(func.sum(Opportunity.awarded_value))
        .join(Opportunity.notice)
        .where(
            Opportunity.org_id == card.org_id,
            Opportunity.id != card.id,
            Opportunity.stage == Stage.AWARDED,
            Opportunity.stage_changed_at >= get_start_of_day(date(year, 1, 1)),
            ~Notice.is_price_registration,
        )
    )
    return session.scalar(statement) or Decimal(0)
