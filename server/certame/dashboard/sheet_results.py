"""Each card's profit and price gap. A sheet is slow to read, so they are cached in a table."""

from collections.abc import Collection
from decimal import ROUND_HALF_UP, Decimal, localcontext
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert
from sqlalchemy.orm import Session

from certame.awards.models import Award
from certame.awards.tender_awards import load_tender_awards
from certame.board.models import Opportunity
from certame.board.service import get_opportunity
from certame.core.database import build_any_condition
from certame.dashboard.models import SheetResult
from certame.notices.models import Notice, NoticeItem
from certame.organizations.models import Organization
from certame.outcomes.gaps import compare_item_prices
from certame.outcomes.service import list_lost_items
from certame.price_sheets.models import LineResult, PriceLine, PriceSheet, SheetChange
from certame.price_sheets.pricing import EXACT_CONTEXT, HUNDRED, MIN_DECIMALS, ZERO, round_to
from certame.price_sheets.reading import load_sheet
from certame.price_sheets.schemas import SheetLine

# Increment it when a formula changes, so that the stored results are computed again.
FORMULA_VERSION = 2


def _concatenate_rows(*columns: Any) -> ColumnElement[Any]:
    row = func.concat_ws(",", *columns)
    return func.array_agg(aggregate_order_by(row, *columns))


IS_TENDER_NOTICE = Notice.tender_id == Opportunity.tender_id
SHEET_SOURCE = select(func.count()).where(SheetChange.opportunity_id == Opportunity.id)
# A stored line has its own copy of the item's other columns, such as its lot and quantity.
ITEM_SOURCE = (
    select(_concatenate_rows(NoticeItem.number, NoticeItem.is_cancelled, NoticeItem.outcome))
    .join(Notice, Notice.id == NoticeItem.notice_id)
    .where(IS_TENDER_NOTICE, Notice.is_listed)
)
AWARD_SOURCE = (
    select(
        _concatenate_rows(
            *(Award.id, Award.supplier_cnpj, Award.quantity, Award.unit_price),
            *(Award.price_caveat, Award.unit_estimate, Award.discount_rate),
        )
    )
    .join(Notice, Notice.id == Award.purchase_id)
    .where(IS_TENDER_NOTICE)
)
# The CNPJ decides which awards are the organization's, and an owner can correct it.
CNPJ_SOURCE = select(Organization.cnpj).where(Organization.id == Opportunity.org_id)
SOURCES = (SHEET_SOURCE, ITEM_SOURCE, AWARD_SOURCE, CNPJ_SOURCE)
SOURCE_DIGEST = func.md5(
    func.concat(*(source.scalar_subquery() for source in SOURCES), FORMULA_VERSION)
)
RESULT_STATEMENT = (
    select(Opportunity.id, SOURCE_DIGEST, SheetResult)
    .join(PriceSheet, PriceSheet.opportunity_id == Opportunity.id)
    .outerjoin(SheetResult, SheetResult.opportunity_id == Opportunity.id)
    .where(build_any_condition(Opportunity.id, bindparam("opportunity_ids")))
    # Concurrent requests then lock the results in the same order.
    .order_by(Opportunity.id)
    .execution_options(populate_existing=True)
)


def load_sheet_results(
    session: Session, org_id: UUID, opportunity_ids: Collection[UUID]
) -> dict[UUID, SheetResult]:
    """Return the result of each card that has a stored sheet, and store the outdated ones anew."""
    rows = session.execute(RESULT_STATEMENT, {"opportunity_ids": list(opportunity_ids)}).all()
    return {
        opportunity_id: result
        if result and result.source_digest == source_digest
        else _refresh_result(
            session, get_opportunity(session, org_id, opportunity_id), source_digest
        )
        for opportunity_id, source_digest, result in rows
    }


def _refresh_result(session: Session, card: Opportunity, source_digest: str) -> SheetResult:
    lines = load_sheet(session, card).lines
    costed_lines = [line for line in lines if line.awarded_total and line.unit_cost is not None]
    # As in the sheet's awarded total, a typed win overrides a loss on the portal.
    unawarded_lines = [line for line in lines if not (line.awarded_total or line.is_cancelled)]
    awards = load_tender_awards(session, card.notice)
    gap = compare_item_prices(list_lost_items(unawarded_lines, awards))
    values = {
        "source_digest": source_digest,
        "costed_value": sum((line.awarded_total or ZERO for line in costed_lines), ZERO),
        "profit": sum(map(_compute_awarded_profit, costed_lines), ZERO),
        "compared_item_count": gap.item_count if gap else 0,
        "bid_total": gap.bid_total if gap else ZERO,
        "winning_total": gap.winning_total if gap else ZERO,
    }
    if _has_unstored_line(session, card, lines):
        return SheetResult(opportunity_id=card.id, **values)
    statement = (
        insert(SheetResult)
        .values(opportunity_id=card.id, **values)
        .on_conflict_do_update(index_elements=[SheetResult.opportunity_id], set_=values)
        .returning(SheetResult)
    )
    return session.scalars(statement, execution_options={"populate_existing": True}).one()


def _has_unstored_line(session: Session, card: Opportunity, lines: list[SheetLine]) -> bool:
    """A won item that has no row takes its cost from the catalog, which the digest omits."""
    statement = select(PriceLine.item_number).filter_by(opportunity_id=card.id)
    return not {line.item_number for line in lines} <= set(session.scalars(statement))


def _compute_awarded_profit(line: SheetLine) -> Decimal:
    """Return the awarded total less its tax, and the cost and freight of the awarded quantity."""
    portal_result = line.portal_result
    typed_quantity = line.awarded_quantity if line.result is LineResult.WON else None
    portal_quantity = portal_result.awarded_quantity if portal_result else None
    quantity = typed_quantity or portal_quantity or line.quantity or ZERO
    with localcontext(EXACT_CONTEXT):
        net_share = (HUNDRED - (line.tax_percent or ZERO)) / HUNDRED
        cost = quantity * ((line.unit_cost or ZERO) + (line.unit_freight or ZERO))
        profit = (line.awarded_total or ZERO) * net_share - cost
    return round_to(profit, MIN_DECIMALS, ROUND_HALF_UP)
