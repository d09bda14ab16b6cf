"""Selects the lines of a price sheet that a proposal states, with the prices of one round."""

from dataclasses import dataclass
from decimal import ROUND_DOWN, Decimal

from certame.price_sheets.models import BidCriterion, LineResult
from certame.price_sheets.schemas import SheetLine, SheetLot, SheetResponse
from certame.proposals.schemas import PriceRound

DERIVED_DISCOUNT_STEP = Decimal("0.01")


@dataclass(frozen=True)
class ProposalItem:
    number: int
    lot: str | None
    description: str
    brand: str
    model: str
    unit: str
    quantity: Decimal | None
    # Both are None unless the highest discount wins.
    reference_price: Decimal | None
    discount_percent: Decimal | None
    # None for a discount off a price table that the tender does not quote.
    unit_price: Decimal | None
    total: Decimal | None

    @property
    def is_priced(self) -> bool:
        return self.unit_price is not None or self.discount_percent is not None


@dataclass(frozen=True)
class ItemSelection:
    items: list[ProposalItem]
    unpriced_items: list[ProposalItem]
    lost_item_count: int


def select_items(sheet: SheetResponse, prices: PriceRound) -> ItemSelection:
    live_lines = [line for line in sheet.lines if not line.is_removed and not line.is_cancelled]
    lines = [line for line in live_lines if prices is PriceRound.INITIAL or not _is_lost(line)]
    lots = {lot.name: lot for lot in sheet.lots}
    is_discount = sheet.settings.criterion is BidCriterion.HIGHEST_DISCOUNT
    items = [
        _build_item(line, prices, lots.get(line.lot or ""), is_discount=is_discount)
        for line in lines
    ]
    return ItemSelection(
        items=[item for item in items if item.is_priced],
        unpriced_items=[item for item in items if not item.is_priced],
        lost_item_count=len(live_lines) - len(lines),
    )


def sum_totals(items: list[ProposalItem]) -> Decimal | None:
    totals = [item.total for item in items if item.total is not None]
    return sum(totals, Decimal(0)) if totals else None


def _is_lost(line: SheetLine) -> bool:
    result = line.result or (line.portal_result.result if line.portal_result else None)
    return result in (LineResult.LOST, LineResult.VOID)


def _build_item(
    line: SheetLine, prices: PriceRound, lot: SheetLot | None, *, is_discount: bool
) -> ProposalItem:
    if prices is PriceRound.INITIAL:
        price, total, discount = line.initial_price, line.initial_total, line.discount_percent
    else:
        price, total, discount = line.price, line.total, _get_final_discount(line, lot)
    if discount is None and price is not None and line.estimated_unit_price:
        exact_discount = (1 - price / line.estimated_unit_price) * 100
        discount = exact_discount.quantize(DERIVED_DISCOUNT_STEP, ROUND_DOWN)
    return ProposalItem(
        number=line.item_number,
        lot=line.lot,
        description=line.description,
        brand=line.brand,
        model=line.model,
        unit=line.unit,
        quantity=line.quantity,
        reference_price=line.estimated_unit_price if is_discount else None,
        discount_percent=discount if is_discount else None,
        unit_price=price,
        total=total,
    )


def _get_final_discount(line: SheetLine, lot: SheetLot | None) -> Decimal | None:
    """Return the discount that sets `line.price`, or None if a price or a lot's total does."""
    if lot and lot.final_total and line.price is not None:
        return None
    for discount in (lot.final_discount_percent if lot else None, line.final_discount_percent):
        if discount is not None:
            return discount
    return line.discount_percent if line.price == line.initial_price else None
