"""Keeps the terms, confirmations and download log of a card that is merged into another."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.proposals.models import BundleDownload, DeclarationConfirmation, ProposalTerms
from certame.proposals.schemas import TermValues


def merge_proposals(session: Session, card: Opportunity, kept_card: Opportunity) -> None:
    """Where both cards have a term or a confirmation, the kept card's stays."""
    if terms := session.get(ProposalTerms, card.id):
        kept_terms = session.merge(ProposalTerms(opportunity_id=kept_card.id))
        for name in TermValues.model_fields:
            if getattr(kept_terms, name) is None:
                setattr(kept_terms, name, getattr(terms, name))
    kept_kinds = select(DeclarationConfirmation.kind).filter_by(opportunity_id=kept_card.id)
    session.execute(
        update(DeclarationConfirmation)
        .filter_by(opportunity_id=card.id)
        .where(DeclarationConfirmation.kind.not_in(kept_kinds))
        .values(opportunity_id=kept_card.id)
    )
    session.execute(
        update(BundleDownload).filter_by(opportunity_id=card.id).values(opportunity_id=kept_card.id)
    )
