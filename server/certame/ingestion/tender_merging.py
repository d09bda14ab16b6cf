"""Merges two stored tenders that turn out to be one, with every organization's data."""

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from certame.annotations.models import Annotation
from certame.board.merging import merge_opportunities
from certame.matching.merging import merge_matches
from certame.notices.models import Tender
from certame.price_sheets.card_values import refresh_bid_values
from certame.price_sheets.merging import merge_sheets
from certame.proposals.merging import merge_proposals
from certame.shares.models import Share

MODELS_WITHOUT_UNIQUE_KEY = (Annotation, Share)
CARD_MERGERS = (
    merge_sheets,
    merge_proposals,
)


def merge_tenders(session: Session, merged_id: str, kept_id: str) -> None:
    """Delete the tender `merged_id`, whose notices already have the `tender_id` `kept_id`."""
    merge_matches(session, merged_id, kept_id)
    merge_opportunities(session, merged_id, kept_id, CARD_MERGERS)
    refresh_bid_values(session, [kept_id])
    for model in MODELS_WITHOUT_UNIQUE_KEY:
        session.execute(update(model).filter_by(tender_id=merged_id).values(tender_id=kept_id))
    session.execute(delete(Tender).filter_by(id=merged_id))
