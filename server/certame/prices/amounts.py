"""Rounds computed prices, and summarizes lists of them."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from statistics import median, quantiles
from typing import NamedTuple

from certame.prices.schemas import PricePoint


class PriceSpread(NamedTuple):
    median_price: Decimal
    lower_price: Decimal
    upper_price: Decimal


def round_price(price: float) -> Decimal:
    """Round to centavos, or to three digits below R$ 1, where bids have up to four decimals."""
    decimal_count = 2 if price >= 1 else 3 if price >= 0.1 else 4
    return Decimal(f"{max(price, 0.0001):.{decimal_count}f}")


def summarize_prices(prices: list[float]) -> PriceSpread:
    """Return the median and the 10th and 90th percentiles of `prices`, which is not empty."""
    deciles = quantiles(prices, n=10, method="inclusive") if len(prices) > 1 else prices
    return PriceSpread(*map(round_price, (median(prices), deciles[0], deciles[-1])))


def build_series(dated_prices: Iterable[tuple[date, float]]) -> list[PricePoint]:
    prices_by_month = defaultdict(list)
    for day, price in dated_prices:
        prices_by_month[day.replace(day=1)].append(price)
    return [
        PricePoint(month=month, award_count=len(prices), **summarize_prices(prices)._asdict())
        for month, prices in sorted(prices_by_month.items())
    ]
