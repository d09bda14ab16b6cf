"""Builds the response of a sheet."""

from collections.abc import Collection

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.catalog.models import CatalogItem
from certame.price_sheets.calculation import calculate_sheet
from certame.price_sheets.models import PriceLine, SheetChange
from certame.price_sheets.portal import TenderItem
from certame.price_sheets.schemas import LotValues, SheetLine, SheetResponse, SheetSettings
from certame.price_sheets.sheets import Sheet, open_sheet


def load_sheet(session: Session, card: Opportunity) -> SheetResponse:
    """`card` has its `notice` loaded, as `get_opportunity` returns it."""
    return describe_sheet(session, open_sheet(session, card))


def describe_sheet(
    session: Session, sheet: Sheet, removed_numbers: Collection[int] = ()
) -> SheetResponse:
    """Of the removed lines, the response has only those in `removed_numbers`."""
    lines = [
        _describe_line(line, sheet.items.get(number))
        for number, line in sorted(sheet.lines.items())
        if not line.is_removed or number in removed_numbers
    ]
    _set_product_names(session, lines)
    settings = SheetSettings.model_validate(sheet.row)
    lot_bids = {name: LotValues.model_validate(bid) for name, bid in sheet.lot_bids.items()}
    lots, totals = calculate_sheet(lines, lot_bids, settings)
    has_line_bid = any(
        line.price is not None
        and (line.final_unit_price or line.final_discount_percent is not None)
        for line in lines
    )
    has_lot_bid = any(lot.final_total or lot.final_discount_percent is not None for lot in lots)
    revision = select(func.max(SheetChange.revision)).filter_by(opportunity_id=sheet.card.id)
    return SheetResponse(
        opportunity_id=sheet.card.id,
        is_started=sheet.is_started,
        revision=session.scalar(revision) or 0,
        settings=settings,
        defaults=sheet.defaults,
        has_final_bid=has_line_bid or has_lot_bid,
        next_item_number=max([0, *sheet.lines, *sheet.items]) + 1,
        totals=totals,
        lots=lots,
        lines=lines,
    )


def _describe_line(row: PriceLine, item: TenderItem | None) -> SheetLine:
    line = SheetLine.model_validate(row)
    if item is None:
        line.is_typed = True
        return line
    line.is_cancelled = item.is_cancelled
    line.portal_result = item.result
    if item.values.model_dump(mode="json") != row.copied_item:
        line.portal_change = item.values
    return line


def _set_product_names(session: Session, lines: list[SheetLine]) -> None:
    ids = {line.catalog_item_id for line in lines} - {None}
    if not ids:
        return
    statement = select(CatalogItem.id, CatalogItem.name).where(CatalogItem.id.in_(ids))
    names = {product.id: product.name for product in session.execute(statement)}
    for line in lines:
        line.catalog_item_name = names.get(line.catalog_item_id)
