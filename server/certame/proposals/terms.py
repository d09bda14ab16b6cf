"""A proposal's terms: a member's own, or else the tender's, or else the usual ones."""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.board.service import get_opportunity
from certame.core.edits import resolve_changes
from certame.proposals.formatting import format_days
from certame.proposals.models import ProposalTerms
from certame.proposals.parties import is_quotation
from certame.proposals.schemas import TenderTerms, TermsEdit, TermsResponse, TermValues
from certame.summaries.findings import FactField
from certame.summaries.schemas import TenderFact
from certame.summaries.service import get_summary

USUAL_TERMS = TermValues(
    validity_days=60,
    delivery_term="Conforme o edital",
    payment_term="Conforme o edital",
    remarks="",
)
QUOTATION_TERMS = dict.fromkeys(["delivery_term", "payment_term"], "Conforme o pedido de cotação")


def load_terms(session: Session, card: Opportunity) -> TermsResponse:
    tender_terms = _read_tender_terms(session, card)
    values = get_default_terms(tender_terms).model_dump()
    if is_quotation(card.notice):
        values |= QUOTATION_TERMS
    if stored := session.get(ProposalTerms, card.id):
        values |= {name: value for name in values if (value := getattr(stored, name)) is not None}
    return TermsResponse(**values, tender=tender_terms)


def get_default_terms(tender_terms: TenderTerms) -> TermValues:
    return USUAL_TERMS.model_copy(update=tender_terms.model_dump(exclude_none=True))


def edit_terms(
    session: Session, org_id: UUID, opportunity_id: UUID, edit: TermsEdit
) -> TermsResponse:
    card = get_opportunity(session, org_id, opportunity_id, for_update=True)
    changes = resolve_changes(edit, load_terms(session, card))
    session.merge(ProposalTerms(opportunity_id=card.id, **changes))
    session.flush()
    return load_terms(session, card)


def _read_tender_terms(session: Session, card: Opportunity) -> TenderTerms:
    summary = get_summary(session, card.notice.id)
    if not summary.is_edital_read:
        # An amendment that was not read may have changed the terms.
        return TenderTerms()
    # OCR can misread a digit.
    facts = {fact.field: fact for fact in summary.facts if not fact.pages[0].is_ocr}
    validity = facts.get(FactField.PROPOSAL_VALIDITY_DAYS)
    return TenderTerms(
        validity_days=_count_calendar_days(validity) if validity else None,
        delivery_term=_format_term(facts.get(FactField.DELIVERY_DAYS)),
        payment_term=_format_term(facts.get(FactField.PAYMENT_DAYS)),
    )


def _count_calendar_days(fact: TenderFact) -> int:
    """Return a validity no shorter than the tender's. The factor covers weekends and holidays."""
    return fact.value * 2 if fact.is_business_days else fact.value


def _format_term(fact: TenderFact | None) -> str | None:
    if fact is None:
        return None
    return (
        f"Até {format_days(fact.value, is_business_days=fact.is_business_days)}, na forma do edital"
    )
