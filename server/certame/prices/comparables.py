"""Chooses an item's comparables among the candidates, and weighs and adjusts each one.

A weight of 1 is about that of a similar product, sold by the piece, in another state.
"""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from heapq import nlargest
from math import exp, log
from typing import NamedTuple

from certame.prices.evidence import Candidate
from certame.prices.likeness import Description, measure_likeness, parse_description
from certame.prices.products import Product
from certame.prices.units import Unit, compare_units

MAX_COMPARABLE_COUNT = 20
MIN_COMPARABLE_COUNT = 3
MIN_WEIGHT = 0.02
# Beside enough close matches, a candidate with less than this share of their likeness is left out.
MIN_LIKENESS_SHARE = 0.3
# The same for the final weight.
MIN_WEIGHT_SHARE = 0.1
SAME_STATE_FACTOR = 3.0
SAME_BUYER_FACTOR = 1.5
HALF_WEIGHT_AGE_DAYS = 540
# Twice or half the quantity leaves 57% of the weight.
QUANTITY_EXPONENT = 0.8
# Twice the quantity lowers the unit price by 4%.
QUANTITY_ELASTICITY = 0.06
MAX_QUANTITY_RATIO = 50
# Few items are won outside these multiples of their estimate.
PLAUSIBLE_RATIOS = (0.5, 1.2)
IMPLAUSIBILITY_EXPONENT = 1.0
ESTIMATE_EXPONENT = 0.7
UNKNOWN_ESTIMATE_FACTOR = 0.25
# Evens out the weights, so that no single comparable decides.
FLATTENING_EXPONENT = 0.7


class WeightedComparable(NamedTuple):
    candidate: Candidate
    weight: float
    # The award's price for the item's pack size and quantity.
    adjusted_price: float


class Match(NamedTuple):
    candidate: Candidate
    likeness: float
    size_factor: float


def choose_comparables(
    product: Product, candidates: list[Candidate], today: date
) -> list[WeightedComparable]:
    """Return the closest candidates, by descending weight."""
    description = parse_description(" ".join(product.terms))
    matches = [_match_product(product, description, candidate) for candidate in candidates]
    min_likeness = _find_cutoff((match.likeness for match in matches), MIN_LIKENESS_SHARE)
    weighed = [
        _weigh_match(product, each, today) for each in matches if each.likeness > min_likeness
    ]
    comparables = _downweight_repeated_purchases(weighed)
    min_weight = max(
        _find_cutoff((each.weight for each in comparables), MIN_WEIGHT_SHARE), MIN_WEIGHT
    )
    comparables = [each for each in comparables if each.weight >= min_weight]
    return sorted(comparables, key=_get_sort_key)[:MAX_COMPARABLE_COUNT]


def _find_cutoff(values: Iterable[float], share: float) -> float:
    return min(nlargest(MIN_COMPARABLE_COUNT, values), default=0) * share


def _downweight_repeated_purchases(
    comparables: list[WeightedComparable],
) -> list[WeightedComparable]:
    """Drop a purchase's repeated prices and reduce its other weights: they are correlated."""
    prices_by_purchase: dict[object, set[float]] = defaultdict(set)
    reweighted = []
    for comparable in sorted(comparables, key=_get_sort_key):
        prices = prices_by_purchase[comparable.candidate.purchase_key]
        if comparable.candidate.price not in prices:
            prices.add(comparable.candidate.price)
            reweighted.append(comparable._replace(weight=comparable.weight / len(prices)))
    return reweighted


def _get_sort_key(comparable: WeightedComparable) -> tuple[float, int]:
    return -comparable.weight, -comparable.candidate.award_id


def _match_product(product: Product, description: Description, candidate: Candidate) -> Match:
    unit = Unit(candidate.unit_name, candidate.unit_measure, candidate.unit_size)
    unit_weight, size_factor = compare_units(product.unit, unit)
    if not unit_weight:
        return Match(candidate, 0, size_factor)
    has_codes = product.catalog_key is not None and candidate.catalog_key is not None
    is_same_code = product.catalog_key == candidate.catalog_key if has_codes else None
    likeness = measure_likeness(description, parse_description(candidate.terms), is_same_code)
    return Match(candidate, likeness * unit_weight, size_factor)


def _weigh_match(product: Product, match: Match, today: date) -> WeightedComparable:
    candidate, weight, size_factor = match
    price = candidate.price * size_factor
    weight /= 1 + (today - candidate.awarded_on).days / HALF_WEIGHT_AGE_DAYS
    if product.uf and candidate.uf == product.uf:
        weight *= SAME_STATE_FACTOR
    if product.buyer_key and candidate.buyer_key == product.buyer_key:
        weight *= SAME_BUYER_FACTOR
    if product.quantity:
        ratio = product.quantity * size_factor / candidate.quantity
        ratio = min(max(ratio, 1 / MAX_QUANTITY_RATIO), MAX_QUANTITY_RATIO)
        weight *= measure_closeness(ratio, QUANTITY_EXPONENT)
        price /= ratio**QUANTITY_ELASTICITY
    weight **= FLATTENING_EXPONENT
    if product.estimate:
        # The estimate tells apart the products that one description can stand for.
        ratio = price / product.estimate
        plausible_ratio = min(max(ratio, PLAUSIBLE_RATIOS[0]), PLAUSIBLE_RATIOS[1])
        weight *= measure_closeness(ratio / plausible_ratio, IMPLAUSIBILITY_EXPONENT)
        if candidate.estimate:
            ratio = candidate.estimate * size_factor / product.estimate
            weight *= measure_closeness(ratio, ESTIMATE_EXPONENT)
        else:
            weight *= UNKNOWN_ESTIMATE_FACTOR
    return WeightedComparable(candidate, weight, price)


def measure_closeness(ratio: float, exponent: float) -> float:
    """Return 1 for a `ratio` of 1, and less the further it is above or below."""
    return exp(-exponent * abs(log(ratio)))
