"""Allocates a lot's final bid to its unit prices, for the adjusted proposal."""

from collections.abc import Mapping
from decimal import Decimal, localcontext
from typing import NamedTuple

from certame.price_sheets.pricing import (
    EXACT_CONTEXT,
    STEPS,
    compute_total,
    normalize_number,
    round_to,
)


class LotItem(NamedTuple):
    quantity: Decimal
    # The lowest of the initial price, the estimate and the typed final price.
    cap: Decimal
    # The user typed this item's final price, so the other items are reduced first.
    is_pinned: bool = False


def allocate_bid(items: Mapping[int, LotItem], bid: Decimal, decimals: int) -> dict[int, Decimal]:
    """Return each item's unit price. None exceeds its cap, and their totals never exceed `bid`."""
    with localcontext(EXACT_CONTEXT):
        items = {
            key: item._replace(cap=round_to(item.cap, decimals)) for key, item in items.items()
        }
        if sum(compute_total(item.quantity, item.cap) for item in items.values()) <= bid:
            prices = {key: item.cap for key, item in items.items()}
        else:
            pinned_prices = {key: item.cap for key, item in items.items() if item.is_pinned}
            prices = _allocate_remaining_bid(items, pinned_prices, bid, decimals)
    return {key: normalize_number(prices[key]) for key in items}


def _allocate_remaining_bid(
    items: Mapping[int, LotItem], fixed_prices: dict[int, Decimal], bid: Decimal, decimals: int
) -> dict[int, Decimal]:
    """Keep `fixed_prices` unless they take the whole bid, and reduce the other items."""
    available = bid - sum(items[key].quantity * price for key, price in fixed_prices.items())
    if available <= 0:
        return _reduce_prices(items, bid, decimals)
    free_items = {key: item for key, item in items.items() if key not in fixed_prices}
    prices = _reduce_prices(free_items, available, decimals)
    # An agency rejects a price of zero, and with it the lot.
    lowest_prices = {
        key: STEPS[decimals] for key, price in prices.items() if not price and items[key].cap
    }
    if lowest_prices:
        return _allocate_remaining_bid(items, fixed_prices | lowest_prices, bid, decimals)
    return fixed_prices | prices


def _reduce_prices(items: Mapping[int, LotItem], bid: Decimal, decimals: int) -> dict[int, Decimal]:
    """Scale the caps down to `bid`, and return what truncation left to the largest quantities."""
    capped_total = max(bid, sum(item.quantity * item.cap for item in items.values()))
    prices = {key: round_to(item.cap * bid / capped_total, decimals) for key, item in items.items()}
    remainder = bid - sum(item.quantity * prices[key] for key, item in items.items())
    for key, item in sorted(items.items(), key=lambda entry: (-entry[1].quantity, entry[0])):
        increase = min(item.cap - prices[key], round_to(remainder / item.quantity, decimals))
        prices[key] += increase
        remainder -= increase * item.quantity
    return prices
