"""Offers a new organization what its CNPJ has won, as its catalog and its first rule."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from certame.accounts.models import Language
from certame.awards.models import Award
from certame.catalog.models import MAX_DESCRIPTION_LENGTH, CatalogItem
from certame.classification.item_names import extract_item_name
from certame.classification.taxonomy import get_sectors
from certame.core.database import build_any_condition
from certame.core.ports.ai import AiService
from certame.market.keys import format_item_name
from certame.market.models import PartyKind
from certame.market.profiles import get_own_supplier_key, load_summary
from certame.market.schemas import Offer, OfferAcceptance, OfferedProduct, OfferedRule, OfferResult
from certame.market.summaries import Summary
from certame.matching.drafts import draft_rule
from certame.matching.locks import lock_organization_matches
from certame.matching.models import MonitoringRule
from certame.matching.rules import create_rule
from certame.matching.schemas import RuleDraftRequest, RuleRequest
from certame.organizations.service import request_rescore

MAX_UNIT_LENGTH = 50
MAX_BRAND_LENGTH = 100
# A supplier that has won in this many states sells to the whole country.
NATIONAL_STATE_COUNT = 8


def describe_offer(session: Session, org_id: UUID, language: Language) -> Offer:
    summary = _load_own_summary(session, org_id)
    products = _list_products(session, org_id, summary)
    rule = None
    if sectors := get_sectors(_list_trade_ids(session, org_id, summary)):
        trade_names = [sector.names[language.value] for sector in sectors]
        rule = OfferedRule(trade_names=trade_names, ufs=_list_states(summary))
    return Offer(
        is_available=bool(products or rule),
        award_count=summary.award_count,
        purchase_count=summary.purchase_count,
        total_value=summary.total_value,
        products=products,
        rule=rule,
    )


def accept_offer(
    session: Session, ai: AiService, org_id: UUID, acceptance: OfferAcceptance
) -> OfferResult:
    """Store what is still offered, which is nothing after an earlier acceptance."""
    # In the order of a rule's and then a catalog's edit. They serialize concurrent acceptances.
    lock_organization_matches(session, org_id)
    request_rescore(session, org_id)
    summary = _load_own_summary(session, org_id)
    keys = acceptance.product_keys
    products = [
        product
        for product in _list_products(session, org_id, summary)
        if keys is None or product.key in keys
    ]
    session.add_all(
        CatalogItem(org_id=org_id, **product.model_dump(exclude={"key", "award_count"}))
        for product in products
    )
    trade_ids = _list_trade_ids(session, org_id, summary) if acceptance.creates_rule else []
    if trade_ids:
        draft, ufs = draft_rule(RuleDraftRequest(trade_ids=trade_ids)), _list_states(summary)
        request = RuleRequest(
            cnae_codes=draft.cnae_codes,
            keywords=draft.keywords,
            ufs=ufs,
            is_region_required=bool(ufs),
        )
        create_rule(session, ai, org_id, request)
    return OfferResult(new_item_count=len(products), is_rule_created=bool(trade_ids))


def _load_own_summary(session: Session, org_id: UUID) -> Summary:
    found = load_summary(session, PartyKind.SUPPLIER, get_own_supplier_key(session, org_id))
    return found[1] if found else Summary()


def _list_products(session: Session, org_id: UUID, summary: Summary) -> list[OfferedProduct]:
    """Each product is described as in its last award. Its price is no cost, and is left out."""
    if not summary.products or session.scalar(select(exists().where(CatalogItem.org_id == org_id))):
        return []
    award_ids = [share.last_award_id for share in summary.products]
    awards = session.scalars(select(Award).where(build_any_condition(Award.id, award_ids)))
    awards_by_id = {award.id: award for award in awards}
    return [
        OfferedProduct(
            key=share.key,
            name=format_item_name(extract_item_name(award.description)) or share.name or share.key,
            description=award.description[:MAX_DESCRIPTION_LENGTH],
            unit=(award.unit or "")[:MAX_UNIT_LENGTH],
            brand=(award.brand or "")[:MAX_BRAND_LENGTH],
            award_count=share.award_count,
        )
        for share in summary.products
        if (award := awards_by_id.get(share.last_award_id))
    ]


def _list_trade_ids(session: Session, org_id: UUID, summary: Summary) -> list[str]:
    if session.scalar(select(exists().where(MonitoringRule.org_id == org_id))):
        return []
    return [sector.id for sector in get_sectors(summary.list_main_keys(summary.trades))]


def _list_states(summary: Summary) -> list[str]:
    ufs = [state.key for state in summary.states]
    return ufs if len(ufs) < NATIONAL_STATE_COUNT else []
