"""Builds a card's proposal from its price sheet, its terms and the company's profile."""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.board.service import get_opportunity
from certame.core.errors import ConflictError
from certame.notices.models import Notice
from certame.price_sheets.reading import load_sheet
from certame.price_sheets.schemas import SheetResponse
from certame.proposals.anonymity import IdentityFilter
from certame.proposals.content import (
    Proposal,
    build_proposal_stem,
    compose_proposal,
    list_identifying_terms,
)
from certame.proposals.items import ItemSelection, select_items, sum_totals
from certame.proposals.models import CompanyProfile
from certame.proposals.parties import load_bidder
from certame.proposals.schemas import PriceRound, ProfileSection, ProposalOverview, ProposalVersion
from certame.proposals.terms import load_terms


def load_proposal(
    session: Session,
    org_id: UUID,
    opportunity_id: UUID,
    prices: PriceRound | None,
    *,
    is_anonymous: bool,
) -> Proposal:
    """Return the proposal with `prices`, or by default with the latest prices."""
    card = get_opportunity(session, org_id, opportunity_id)
    selections = _select_versions(load_sheet(session, card))
    if not selections:
        raise ConflictError("no_priced_item", f"Opportunity {card.id} has no priced item.")
    prices = prices or list(selections)[-1]
    if prices not in selections:
        raise ConflictError("prices_unavailable", f"Opportunity {card.id} has no {prices} prices.")
    return compose_proposal(
        load_bidder(session, org_id),
        card.notice,
        selections[prices].items,
        load_terms(session, card),
        prices,
        is_anonymous=is_anonymous,
    )


def get_overview(session: Session, org_id: UUID, opportunity_id: UUID) -> ProposalOverview:
    card = get_opportunity(session, org_id, opportunity_id)
    bidder = load_bidder(session, org_id)
    identity = IdentityFilter(bidder)
    terms = load_terms(session, card)
    return ProposalOverview(
        versions=[
            _describe_version(card.notice, prices, selection, identity)
            for prices, selection in _select_versions(load_sheet(session, card)).items()
        ],
        terms=terms,
        identifying_terms=list_identifying_terms(terms, identity),
        missing_profile_sections=_list_missing_sections(bidder.profile),
    )


def _select_versions(sheet: SheetResponse) -> dict[PriceRound, ItemSelection]:
    # A discount off a table that the tender does not quote has no price, so the sheet omits it.
    has_final_discount = any(line.final_discount_percent is not None for line in sheet.lines)
    rounds = list(PriceRound) if sheet.has_final_bid or has_final_discount else [PriceRound.INITIAL]
    selections = {prices: select_items(sheet, prices) for prices in rounds}
    return {prices: selection for prices, selection in selections.items() if selection.items}


def _describe_version(
    notice: Notice, prices: PriceRound, selection: ItemSelection, identity: IdentityFilter
) -> ProposalVersion:
    items = selection.items
    priced_lots = {item.lot for item in items}
    names = {text for item in items for text in (item.brand, item.model)}
    own_names = set(filter(identity.is_identifying, names))
    return ProposalVersion(
        prices=prices,
        item_count=len(items),
        total=sum_totals(items),
        unpriced_item_count=len(selection.unpriced_items),
        lost_item_count=selection.lost_item_count,
        incomplete_lots=list(
            dict.fromkeys(
                item.lot
                for item in selection.unpriced_items
                if item.lot and item.lot in priced_lots
            )
        ),
        own_brand_item_count=sum(bool({item.brand, item.model} & own_names) for item in items),
        file_stem=build_proposal_stem(notice, prices, is_anonymous=False),
        anonymous_file_stem=build_proposal_stem(notice, prices, is_anonymous=True),
    )


def _list_missing_sections(profile: CompanyProfile) -> list[ProfileSection]:
    values = {
        ProfileSection.ADDRESS: profile.street_address and profile.city,
        ProfileSection.CONTACTS: profile.phone or profile.contact_email,
        ProfileSection.REPRESENTATIVE: profile.representative_name,
        ProfileSection.BANK_ACCOUNT: profile.bank_account or profile.pix_key,
        ProfileSection.TAX_REGIME: profile.tax_regime,
    }
    return [section for section, value in values.items() if not value]
