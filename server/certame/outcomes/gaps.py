"""Who won the items that an organization lost, and by how much."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from certame.awards.models import Award, PriceCaveat
from certame.core.cnpj import get_cnpj_root
from certame.outcomes.schemas import OutcomeWinner, PriceGap
from certame.price_sheets.pricing import compute_total
from certame.price_sheets.schemas import SheetLine

# A bid value further than this from the winning total is taken to be for other items.
MAX_COMPARABLE_RATIO = 2


class LostItem(NamedTuple):
    line: SheetLine
    awards: list[Award]


def list_winners(items: Sequence[LostItem]) -> list[OutcomeWinner]:
    """Return one winner per company, highest value first."""
    winners: dict[str | None, OutcomeWinner] = {}
    numbers_by_key: dict[str | None, set[int]] = {}
    for line, awards in items:
        for award in awards:
            cnpj, name = award.supplier_cnpj, award.supplier_name
            key = get_cnpj_root(cnpj) if cnpj else name
            winner = winners.setdefault(key, OutcomeWinner(cnpj=cnpj, name=name))
            numbers_by_key.setdefault(key, set()).add(line.item_number)
            winner.item_count = len(numbers_by_key[key])
            winner.total_value += compute_total(award.quantity, award.unit_price)
    return sorted(winners.values(), key=lambda winner: -winner.total_value)


def compare_item_prices(items: Sequence[LostItem]) -> PriceGap | None:
    pairs = [
        (item.line.total, winning_total)
        for item in items
        if item.line.total and (winning_total := _compute_winning_total(item))
    ]
    if not pairs:
        return None
    bid_total, winning_total = (sum(totals, Decimal(0)) for totals in zip(*pairs, strict=True))
    return _build_gap(bid_total, winning_total, len(pairs), is_approximate=False)


def compare_bid_value(items: Sequence[LostItem], bid_value: Decimal | None) -> PriceGap | None:
    """Compare a typed total with the winning total, if the two can be for the same items."""
    totals = [_compute_winning_total(item) for item in items]
    if not (bid_value and totals and all(totals)):
        return None
    winning_total = sum(filter(None, totals), Decimal(0))
    estimates = [(line.quantity or 0) * (line.estimated_unit_price or 0) for line, _ in items]
    # A bid above the estimate would have been rejected.
    max_value = sum(estimates) if all(estimates) else MAX_COMPARABLE_RATIO * winning_total
    if not winning_total / MAX_COMPARABLE_RATIO <= bid_value <= max_value:
        return None
    return _build_gap(bid_value, winning_total, len(items), is_approximate=True)


def _compute_winning_total(item: LostItem) -> Decimal | None:
    """Return the line's quantity at the lowest winning price."""
    prices = [price for award in item.awards if (price := _get_unit_price(award))]
    quantity = item.line.quantity
    return compute_total(quantity, min(prices)) if prices and quantity else None


def _get_unit_price(award: Award) -> Decimal | None:
    if award.price_caveat is PriceCaveat.IMPLAUSIBLE_PRICE:
        return None
    if award.price_caveat is not PriceCaveat.DISCOUNT_ITEM:
        return award.unit_price
    # The stated price can be the whole budget, so the discount gives the one to compare.
    if award.unit_estimate is None or award.discount_rate is None:
        return None
    return award.unit_estimate * (1 - Decimal(f"{award.discount_rate:.6f}"))


def _build_gap(
    bid_total: Decimal, winning_total: Decimal, item_count: int, *, is_approximate: bool
) -> PriceGap:
    return PriceGap(
        bid_total=bid_total,
        winning_total=winning_total,
        difference=bid_total - winning_total,
        difference_rate=round(float(1 - winning_total / bid_total), 4),
        item_count=item_count,
        is_approximate=is_approximate,
    )
