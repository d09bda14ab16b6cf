"""Derives the prices, totals and warnings of a sheet from its stored values."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from decimal import ROUND_HALF_UP, Decimal, localcontext

from certame.core.decimals import count_decimals
from certame.price_sheets.adjustment import LotItem, allocate_bid
from certame.price_sheets.models import LineResult
from certame.price_sheets.pricing import (
    EXACT_CONTEXT,
    HUNDRED,
    MIN_DECIMALS,
    ZERO,
    apply_discount,
    choose_decimals,
    compute_maximum_discount,
    compute_minimum_price,
    compute_total,
    round_to,
)
from certame.price_sheets.schemas import (
    LineWarning,
    LotValues,
    SheetLine,
    SheetLot,
    SheetSettings,
    Totals,
)

# Shares of the estimate: IN SEGES 73/2022 art. 34, and Lei 14.133/2021 art. 59 §§4-5.
UNENFORCEABLE_SHARE = Decimal("0.5")
ENGINEERING_UNENFORCEABLE_SHARE = Decimal("0.75")
ENGINEERING_GUARANTEE_SHARE = Decimal("0.85")


def calculate_sheet(
    lines: Sequence[SheetLine], lot_bids: Mapping[str, LotValues], settings: SheetSettings
) -> tuple[list[SheetLot], Totals]:
    """Set the derived fields of `lines`. Lots are in the order of their first lines."""
    active_lines = [line for line in lines if not (line.is_removed or line.is_cancelled)]
    lines_by_lot: dict[str | None, list[SheetLine]] = defaultdict(list)
    for line in active_lines:
        lines_by_lot[line.lot].append(line)
    lines_by_lot.pop(None, None)
    bids = [lot_bids.get(name) or LotValues(name=name) for name in lines_by_lot if name]
    with localcontext(EXACT_CONTEXT):
        for line in active_lines:
            _set_floors(line, settings.price_decimals)
            _set_prices(line, settings.price_decimals)
        for bid in bids:
            _apply_lot_bid(lines_by_lot[bid.name], bid, settings.price_decimals)
        for line in active_lines:
            _set_totals(line)
            line.warnings = [*_find_item_warnings(line), *_find_price_warnings(line, settings)]
        for line in lines:
            if line.is_cancelled:
                line.warnings = [LineWarning.ITEM_CANCELLED]
        lots = [_summarize_lot(lines_by_lot[bid.name], bid) for bid in bids]
        return lots, _add_lines(active_lines)


def _get_cost(line: SheetLine) -> Decimal | None:
    return None if line.unit_cost is None else line.unit_cost + (line.unit_freight or ZERO)


def _set_floors(line: SheetLine, limit: int | None) -> None:
    if (cost := _get_cost(line)) is None:
        return
    decimals = choose_decimals(limit, [line.estimated_unit_price, line.unit_price])
    tax = line.tax_percent or ZERO
    line.break_even_price = compute_minimum_price(cost, tax, decimals)
    line.minimum_price = compute_minimum_price(cost, tax + (line.margin_percent or ZERO), decimals)
    if line.estimated_unit_price:
        line.maximum_discount_percent = compute_maximum_discount(
            line.estimated_unit_price, line.minimum_price
        )


def _get_price(
    line: SheetLine, unit_price: Decimal | None, discount: Decimal | None, limit: int | None
) -> Decimal | None:
    if unit_price is None and discount is not None and line.estimated_unit_price:
        return apply_discount(line.estimated_unit_price, discount, limit)
    return unit_price


def _set_prices(line: SheetLine, limit: int | None) -> None:
    line.initial_price = _get_price(line, line.unit_price, line.discount_percent, limit)
    final_price = _get_price(line, line.final_unit_price, line.final_discount_percent, limit)
    line.price = line.initial_price if final_price is None else final_price


def _apply_lot_bid(lines: Sequence[SheetLine], bid: LotValues, limit: int | None) -> None:
    if bid.final_discount_percent is not None:
        for line in lines:
            if line.estimated_unit_price:
                line.price = _get_price(line, None, bid.final_discount_percent, limit)
    if bid.final_total is None:
        return
    items = {
        line.item_number: LotItem(
            line.quantity,
            cap=min(filter(None, [line.price, line.initial_price, line.estimated_unit_price])),
            is_pinned=line.final_unit_price is not None or line.final_discount_percent is not None,
        )
        for line in lines
        if line.quantity and line.price
    }
    typed_prices = [
        price
        for line in lines
        for price in (line.estimated_unit_price, line.unit_price, line.final_unit_price)
    ]
    prices = allocate_bid(items, bid.final_total, choose_decimals(limit, typed_prices))
    for line in lines:
        line.price = prices.get(line.item_number, line.price)


def _set_totals(line: SheetLine) -> None:
    line.initial_total = _compute_line_total(line.quantity, line.initial_price)
    line.total = _compute_line_total(line.quantity, line.price)
    line.awarded_total = _compute_awarded_total(line)
    cost = _get_cost(line)
    if line.total is not None and line.quantity and cost is not None:
        net_revenue = line.total * (HUNDRED - (line.tax_percent or ZERO)) / HUNDRED
        line.profit = _round_half_up(net_revenue - cost * line.quantity)
        line.profit_percent = _compute_percent(line.profit, line.total)


def _compute_awarded_total(line: SheetLine) -> Decimal | None:
    portal_result = line.portal_result
    if line.result not in (None, LineResult.WON):
        return None
    has_typed_award = line.result and (line.awarded_quantity or line.awarded_unit_price)
    if portal_result and portal_result.result == LineResult.WON:
        if not has_typed_award:
            return portal_result.awarded_total
        quantity, price = portal_result.awarded_quantity, portal_result.awarded_unit_price
    elif line.result:
        quantity, price = line.quantity, line.price
    else:
        return None
    return _compute_line_total(line.awarded_quantity or quantity, line.awarded_unit_price or price)


def _find_item_warnings(line: SheetLine) -> Iterator[LineWarning]:
    if line.portal_change:
        yield LineWarning.ITEM_CHANGED
    if line.merged_values:
        yield LineWarning.MERGED_VALUES
    if line.quantity is None:
        yield LineWarning.MISSING_QUANTITY
    has_discount = line.discount_percent is not None or line.final_discount_percent is not None
    if has_discount and line.estimated_unit_price is None:
        yield LineWarning.MISSING_ESTIMATE


def _find_price_warnings(line: SheetLine, settings: SheetSettings) -> Iterator[LineWarning]:
    price, estimate = line.price, line.estimated_unit_price
    if price is None:
        return
    if estimate and price > estimate:
        yield LineWarning.ABOVE_ESTIMATE
    if line.initial_price and price > line.initial_price:
        yield LineWarning.ABOVE_INITIAL_PRICE
    if (cost := _get_cost(line)) is not None:
        net_percent = HUNDRED - (line.tax_percent or ZERO)
        if price * net_percent < cost * HUNDRED:
            yield LineWarning.BELOW_COST
        elif price * (net_percent - (line.margin_percent or ZERO)) < cost * HUNDRED:
            yield LineWarning.BELOW_MINIMUM
    share = ENGINEERING_UNENFORCEABLE_SHARE if settings.is_engineering else UNENFORCEABLE_SHARE
    if not price or (estimate and price < estimate * share):
        yield LineWarning.POSSIBLY_UNENFORCEABLE
    elif estimate and settings.is_engineering and price < estimate * ENGINEERING_GUARANTEE_SHARE:
        yield LineWarning.EXTRA_GUARANTEE
    if settings.price_decimals and count_decimals(price) > settings.price_decimals:
        yield LineWarning.TOO_MANY_DECIMALS


def _summarize_lot(lines: Sequence[SheetLine], bid: LotValues) -> SheetLot:
    totals = _add_lines(lines)
    remainder = None if bid.final_total is None else bid.final_total - totals.total
    return SheetLot(**dict(bid), totals=totals, remainder=remainder)


def _add_lines(lines: Sequence[SheetLine]) -> Totals:
    priced_count = sum(line.total is not None for line in lines)
    costed_lines = [line for line in lines if line.profit is not None]
    profit = _sum_amounts(line.profit for line in costed_lines) if costed_lines else None
    return Totals(
        line_count=len(lines),
        priced_line_count=priced_count,
        estimated_total=_sum_complete_totals(lines, "estimated_unit_price"),
        minimum_total=_sum_complete_totals(lines, "minimum_price"),
        break_even_total=_sum_complete_totals(lines, "break_even_price"),
        initial_total=_sum_amounts(line.initial_total for line in lines),
        total=_sum_amounts(line.total for line in lines),
        profit=profit,
        profit_percent=_compute_percent(profit, _sum_amounts(line.total for line in costed_lines)),
        uncosted_line_count=priced_count - len(costed_lines),
        warning_line_count=sum(bool(line.warnings) for line in lines),
        awarded_total=_sum_amounts(line.awarded_total for line in lines),
    )


def _sum_amounts(values: Iterable[Decimal | None]) -> Decimal:
    return sum(filter(None, values), ZERO)


def _sum_complete_totals(lines: Sequence[SheetLine], price_field: str) -> Decimal | None:
    """Return the total of `lines` at the price in `price_field`, or None if a line lacks it."""
    totals = [_compute_line_total(line.quantity, getattr(line, price_field)) for line in lines]
    return _sum_amounts(totals) if totals and all(total is not None for total in totals) else None


def _compute_line_total(quantity: Decimal | None, unit_price: Decimal | None) -> Decimal | None:
    return None if quantity is None or unit_price is None else compute_total(quantity, unit_price)


def _compute_percent(part: Decimal | None, whole: Decimal) -> Decimal | None:
    return _round_half_up(part * HUNDRED / whole) if part is not None and whole else None


def _round_half_up(value: Decimal) -> Decimal:
    # `or` replaces a negative zero.
    return round_to(value, MIN_DECIMALS, ROUND_HALF_UP) or ZERO
