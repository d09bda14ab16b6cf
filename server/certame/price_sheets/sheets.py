"""Loads a card's sheet, and builds the lines that are not stored yet."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.classification.taxonomy import load_sectors
from certame.matching.models import Match
from certame.price_sheets.defaults import build_default_values, load_defaults, load_products
from certame.price_sheets.models import (
    MAX_LINE_COUNT,
    BidCriterion,
    LineResult,
    LotBid,
    PriceLine,
    PriceSheet,
)
from certame.price_sheets.portal import TenderItem, load_tender_items
from certame.price_sheets.products import match_products
from certame.price_sheets.schemas import PortalItem, PricingDefaultsResponse

BLANK_ITEM = PortalItem(description="", unit="", quantity=None, estimated_unit_price=None)


@dataclass
class Sheet:
    """A draft's `row` and `lines` are not in the session."""

    card: Opportunity
    row: PriceSheet
    is_started: bool
    defaults: PricingDefaultsResponse
    items: dict[int, TenderItem]
    lines: dict[int, PriceLine]
    lot_bids: dict[str, LotBid]


def open_sheet(session: Session, card: Opportunity) -> Sheet:
    items = load_tender_items(session, card)
    row = session.get(PriceSheet, card.id, populate_existing=True)
    sheet = Sheet(
        card=card,
        row=row or _build_row(card, items),
        is_started=row is not None,
        defaults=load_defaults(session, card.org_id),
        items=items,
        lines={},
        lot_bids={},
    )
    # An item that the organization won counts in its awarded value, even if it was never priced.
    numbers = {
        number
        for number, item in items.items()
        if item.result and item.result.result == LineResult.WON
    }
    if row:
        lines = session.scalars(select(PriceLine).filter_by(opportunity_id=card.id))
        bids = session.scalars(select(LotBid).filter_by(opportunity_id=card.id))
        sheet.lines = {line.item_number: line for line in lines}
        sheet.lot_bids = {bid.name: bid for bid in bids}
    else:
        numbers.update(_choose_first_items(session, card, items))
    sheet.lines |= build_lines(session, sheet, numbers - sheet.lines.keys())
    return sheet


def build_lines(session: Session, sheet: Sheet, numbers: Collection[int]) -> dict[int, PriceLine]:
    """Return a line with its defaults for each of `numbers`: a blank one if it has no item."""
    items = {number: sheet.items[number] for number in numbers if number in sheet.items}
    descriptions = {number: item.values.description for number, item in items.items()}
    product_ids = match_products(session, sheet.card.org_id, descriptions)
    products = load_products(session, sheet.card, set(product_ids.values()))
    lines = {}
    for number in numbers:
        item = items.get(number)
        values = item.values if item else BLANK_ITEM
        product = products.get(product_ids[number]) if number in product_ids else None
        lines[number] = PriceLine(
            opportunity_id=sheet.card.id,
            item_number=number,
            is_removed=False,
            typed_fields=[],
            lot=item and item.lot,
            copied_item=item and values.model_dump(mode="json"),
            catalog_item_id=product and product.item.id,
            **dict(values),
            **build_default_values(product, values.unit, sheet.defaults),
        )
    return lines


def _build_row(card: Opportunity, items: dict[int, TenderItem]) -> PriceSheet:
    is_discount = 2 * sum(item.is_highest_discount for item in items.values()) > len(items)
    sectors = filter(None, map(load_sectors().get, card.notice.sectors[:1]))
    return PriceSheet(
        opportunity_id=card.id,
        criterion=BidCriterion.HIGHEST_DISCOUNT if is_discount else BidCriterion.LOWEST_PRICE,
        is_engineering=any(sector.kind == "works" for sector in sectors),
    )


def _choose_first_items(
    session: Session, card: Opportunity, items: dict[int, TenderItem]
) -> list[int]:
    """Return the match's items with the rest of their lots, or every item if it names none."""
    match = session.scalar(select(Match).filter_by(org_id=card.org_id, tender_id=card.tender_id))
    matched_numbers = items.keys() & (match.get_evidence().notice_item_numbers if match else ())
    lots = {items[number].lot for number in matched_numbers} - {None}
    return [
        number
        for number, item in items.items()
        if not item.is_cancelled
        and (not matched_numbers or number in matched_numbers or item.lot in lots)
    ][:MAX_LINE_COUNT]
