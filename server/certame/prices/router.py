from typing import Annotated

from fastapi import APIRouter, Path, Query

from certame.billing.dependencies import PremiumEditor, PremiumReader
from certame.core.dependencies import DatabaseSession
from certame.core.pagination import Page
from certame.core.schemas import ItemNumber, NoticeId
from certame.notices.paths import NOTICE_PATH
from certame.prices import coverage, search, service
from certame.prices.schemas import (
    AwardedPrice,
    ItemPrice,
    ItemPriceDetail,
    ItemPricesRequest,
    PriceCoverage,
    PriceFilters,
    PriceSearchRequest,
    PriceSummary,
)

router = APIRouter(tags=["prices"])

ITEM_PATH = f"{NOTICE_PATH}/items/{{item_number}}"
EXCLUSION_PATH = f"{ITEM_PATH}/excluded-comparables/{{award_id}}"

AwardId = Annotated[int, Path(ge=1, lt=10**18)]


@router.get(f"{NOTICE_PATH}/prices")
def list_item_prices(
    notice_id: NoticeId,
    request: Annotated[ItemPricesRequest, Query()],
    member: PremiumReader,
    session: DatabaseSession,
) -> Page[ItemPrice]:
    """The likely prices of `item_numbers`, or of every item in pages of 20."""
    return service.list_item_prices(
        session, member.org_id, notice_id, request.item_numbers, request.cursor
    )


@router.get(f"{ITEM_PATH}/price")
def get_item_price(
    notice_id: NoticeId, item_number: ItemNumber, member: PremiumReader, session: DatabaseSession
) -> ItemPriceDetail:
    return service.load_item_price(session, member.org_id, notice_id, item_number)


@router.put(EXCLUSION_PATH)
def exclude_comparable(
    notice_id: NoticeId,
    item_number: ItemNumber,
    award_id: AwardId,
    member: PremiumEditor,
    session: DatabaseSession,
) -> ItemPriceDetail:
    return service.exclude_comparable(session, member.org_id, notice_id, item_number, award_id)


@router.delete(EXCLUSION_PATH)
def restore_comparable(
    notice_id: NoticeId,
    item_number: ItemNumber,
    award_id: AwardId,
    member: PremiumEditor,
    session: DatabaseSession,
) -> ItemPriceDetail:
    return service.restore_comparable(session, member.org_id, notice_id, item_number, award_id)


@router.get("/prices")
def search_prices(
    request: Annotated[PriceSearchRequest, Query()],
    _member: PremiumReader,
    session: DatabaseSession,
) -> Page[AwardedPrice]:
    """The awards with the words or the catalog code `q`, newest first."""
    return search.search_prices(session, request)


@router.get("/prices/summary")
def get_price_summary(
    filters: Annotated[PriceFilters, Query()], _member: PremiumReader, session: DatabaseSession
) -> PriceSummary:
    return search.summarize_search(session, filters)


@router.get("/prices/coverage")
def get_price_coverage(_member: PremiumReader, session: DatabaseSession) -> PriceCoverage:
    return coverage.load_coverage(session)
