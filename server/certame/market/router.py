from fastapi import APIRouter

from certame.accounts.expensive_requests import EXPENSIVE
from certame.billing.dependencies import PremiumReader
from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from certame.core.schemas import ItemNumber, NoticeId
from certame.market import competitors, leads, offers, profiles
from certame.market.models import PartyKind
from certame.market.schemas import (
    BuyerProfile,
    CompetitorList,
    LeadKind,
    LeadPage,
    Offer,
    OfferAcceptance,
    OfferResult,
    PartySummary,
    SupplierProfile,
)
from certame.notices.paths import NOTICE_PATH
from certame.organizations.access import Editor, Reader
from certame.prices.schemas import AwardedPrice
from certame.reference.lookup import LookupQuery
from certame.search.schemas import AgencyCnpj

router = APIRouter(tags=["market"])


@router.get("/suppliers")
def list_suppliers(
    reader: PremiumReader, session: DatabaseSession, q: LookupQuery = ""
) -> Page[PartySummary]:
    """By name or CNPJ. Without `q`, the leaders in the organization's trades and states."""
    return profiles.list_parties(session, reader.org_id, PartyKind.SUPPLIER, q, reader.language)


@router.get("/suppliers/{supplier_cnpj}")
def get_supplier(
    supplier_cnpj: AgencyCnpj, reader: PremiumReader, session: DatabaseSession
) -> SupplierProfile:
    return profiles.describe_supplier(session, reader.org_id, supplier_cnpj, reader.language)


@router.get("/suppliers/{supplier_cnpj}/awards")
def list_supplier_awards(
    supplier_cnpj: AgencyCnpj,
    _reader: PremiumReader,
    session: DatabaseSession,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[AwardedPrice]:
    return profiles.list_awards(session, PartyKind.SUPPLIER, supplier_cnpj, cursor, limit)


@router.get("/buyers")
def list_market_buyers(
    reader: PremiumReader, session: DatabaseSession, q: LookupQuery = ""
) -> Page[PartySummary]:
    """By name, acronym or CNPJ. Without `q`, the leaders as for suppliers."""
    return profiles.list_parties(session, reader.org_id, PartyKind.BUYER, q, reader.language)


@router.get("/buyers/{buyer_cnpj}")
def get_buyer(
    buyer_cnpj: AgencyCnpj, reader: PremiumReader, session: DatabaseSession
) -> BuyerProfile:
    return profiles.describe_buyer(session, buyer_cnpj, reader.language)


@router.get("/buyers/{buyer_cnpj}/awards")
def list_buyer_awards(
    buyer_cnpj: AgencyCnpj,
    _reader: PremiumReader,
    session: DatabaseSession,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[AwardedPrice]:
    return profiles.list_awards(session, PartyKind.BUYER, buyer_cnpj, cursor, limit)


@router.get(f"{NOTICE_PATH}/competitors")
def list_competitors(
    notice_id: NoticeId,
    reader: PremiumReader,
    session: DatabaseSession,
    item_number: ItemNumber | None = None,
) -> CompetitorList:
    return competitors.list_competitors(session, reader.org_id, notice_id, item_number)


@router.get("/expiring-contracts")
def list_expiring_contracts(
    reader: PremiumReader,
    session: DatabaseSession,
    kind: LeadKind | None = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> LeadPage:
    """Those of the organization's trade and region that end within six months, earliest first."""
    return leads.list_leads(session, reader.org_id, kind, cursor, limit)


@router.get("/past-awards/offer")
def get_past_awards_offer(reader: Reader, session: DatabaseSession) -> Offer:
    return offers.describe_offer(session, reader.org_id, reader.language)


@router.post("/past-awards/offer/accept", dependencies=EXPENSIVE)
def accept_past_awards_offer(
    request: OfferAcceptance, editor: Editor, session: DatabaseSession, services: AppServices
) -> OfferResult:
    return offers.accept_offer(session, services.ai, editor.org_id, request)
