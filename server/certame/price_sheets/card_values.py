"""Keeps a card's bid and awarded values equal to the totals of its sheet."""

from collections.abc import Collection
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from certame.board.field_changes import Action, create_action, set_field
from certame.board.models import FINAL_STAGES, CardField, Opportunity, Stage
from certame.price_sheets.models import PriceSheet
from certame.price_sheets.reading import load_sheet

# A finished card can be reopened to Submitted.
STAGES_THAT_NEED_BID = (Stage.SUBMITTED, *FINAL_STAGES)


def set_bid_value(session: Session, card: Opportunity, total: Decimal, action: Action) -> None:
    """A sheet without prices leaves a typed value alone."""
    if total or (card.is_bid_from_sheet and card.stage not in STAGES_THAT_NEED_BID):
        set_field(session, card, CardField.BID_VALUE, total or None, action)
    card.is_bid_from_sheet = bool(total)


def set_awarded_value(session: Session, card: Opportunity, total: Decimal, action: Action) -> None:
    if total or card.stage != Stage.AWARDED:
        set_field(session, card, CardField.AWARDED_VALUE, total or None, action)


def refresh_bid_values(session: Session, tender_ids: Collection[str]) -> None:
    """Update the unfinished cards of tenders that were merged, or whose items changed."""
    if not tender_ids:
        return
    cards = session.scalars(
        select(Opportunity)
        .join(PriceSheet, PriceSheet.opportunity_id == Opportunity.id)
        .where(Opportunity.tender_id.in_(tender_ids), Opportunity.stage.not_in(FINAL_STAGES))
        .options(selectinload(Opportunity.notice))
        .order_by(Opportunity.id)
        .with_for_update(of=Opportunity)
        .execution_options(populate_existing=True)
    ).all()
    for card in cards:
        set_bid_value(session, card, load_sheet(session, card).totals.total, create_action(None))
