"""Chooses an item's comparables among the candidates, and weighs and adjusts each one."""

from collections import Counter
from datetime import date
from math import exp, log, sqrt
from typing import NamedTuple

from certame.prices.evidence import Candidate
from certame.prices.products import Product
from certame.prices.terms import is_number
from certame.prices.units import Unit, compare_units

MAX_COMPARABLE_COUNT = 20
MIN_SIMILARITY = 0.3
SAME_CODE_SIMILARITY = 0.7
SIMILARITY_EXPONENT = 3.0
OTHER_CODE_FACTOR = 0.5
SHARED_NUMBERS_RATE = 1.3
UNSTATED_NUMBERS_SHARE = 0.35
SAME_BUYER_FACTOR = 3.0
SAME_STATE_FACTOR = 2.5
QUANTITY_RATE = 0.5
AGE_EXPONENT = 0.2
ESTIMATE_RATE = 0.7
ABOVE_RATE = 1.5
BELOW_RATE = 1.5
# Twice the quantity lowers the unit price by 6%.
QUANTITY_ELASTICITY = 0.09
MIN_WEIGHT = 0.01
POSITION_SCALE = 8.0
SCALE = 0.6


class WeightedComparable(NamedTuple):
    candidate: Candidate
    weight: float
    # The award's price for the item's pack size and quantity.
    adjusted_price: float


def choose_comparables(
    product: Product, candidates: list[Candidate], today: date
) -> list[WeightedComparable]:
    """Return the closest candidates, heaviest first."""
    term_weights = _weigh_terms(product.terms)
    weighed = [_weigh(product, term_weights, candidate, today) for candidate in candidates]
    comparables = []
    counts_by_purchase: Counter[object] = Counter()
    for comparable in sorted(filter(None, weighed), key=_get_sort_key):
        # The items of one purchase share their bidders, so each further one says less.
        candidate = comparable.candidate
        purchase = candidate.purchase_id or (candidate.buyer_key, candidate.awarded_on)
        counts_by_purchase[purchase] += 1
        weight = comparable.weight / counts_by_purchase[purchase]
        if weight >= MIN_WEIGHT:
            comparables.append(comparable._replace(weight=weight))
    return sorted(comparables, key=_get_sort_key)[:MAX_COMPARABLE_COUNT]


def _get_sort_key(comparable: WeightedComparable) -> tuple[float, int]:
    return -comparable.weight, -comparable.candidate.award_id


def _weigh(
    product: Product, term_weights: dict[str, float], candidate: Candidate, today: date
) -> WeightedComparable | None:
    unit = Unit(candidate.unit_name, candidate.unit_measure, candidate.unit_size)
    unit_weight, size_factor = compare_units(product.unit, unit)
    other_weights = _weigh_terms(candidate.terms.split())
    similarity = sum(weight * other_weights.get(term, 0) for term, weight in term_weights.items())
    weight = unit_weight * SCALE
    if product.catalog_key and candidate.catalog_key:
        if product.catalog_key == candidate.catalog_key:
            similarity = max(similarity, SAME_CODE_SIMILARITY)
        else:
            weight *= OTHER_CODE_FACTOR
    if not weight or similarity < MIN_SIMILARITY:
        return None
    weight *= similarity**SIMILARITY_EXPONENT
    numbers, other_numbers = (
        set(filter(is_number, term_weights)),
        set(filter(is_number, other_weights)),
    )
    share = (
        len(numbers & other_numbers) / len(numbers | other_numbers)
        if numbers and other_numbers
        else UNSTATED_NUMBERS_SHARE
    )
    weight *= exp(SHARED_NUMBERS_RATE * share)
    if candidate.buyer_key == product.buyer_key:
        weight *= SAME_BUYER_FACTOR
    if candidate.uf == product.uf:
        weight *= SAME_STATE_FACTOR
    weight /= (1 + (today - candidate.awarded_on).days / 30) ** AGE_EXPONENT
    price = candidate.price * size_factor
    if product.quantity:
        gap = max(-4, min(4, log(product.quantity * size_factor / candidate.quantity)))
        weight *= exp(-QUANTITY_RATE * abs(gap))
        price *= exp(-QUANTITY_ELASTICITY * gap)
    if product.estimate:
        gap = log(price / product.estimate)
        weight *= exp(-ABOVE_RATE * max(gap - 0.2, 0) - BELOW_RATE * max(-gap - 0.7, 0))
        gap = (
            min(abs(log(candidate.estimate * size_factor / product.estimate)), 2)
            if candidate.estimate
            else 0.5
        )
        weight *= exp(-ESTIMATE_RATE * gap)
    return WeightedComparable(candidate, weight, price)


def _weigh_terms(terms: list[str]) -> dict[str, float]:
    """Return a unit vector. A description names its product first, so early terms weigh more."""
    weights = [1 / (1 + index / POSITION_SCALE) for index in range(len(terms))]
    length = sqrt(sum(weight**2 for weight in weights))
    return {term: weight / length for term, weight in zip(terms, weights, strict=True)}
