"""Measures how surely two descriptions name the same product."""

from functools import lru_cache
from itertools import pairwise
from math import exp, sqrt
from typing import NamedTuple

from certame.prices.terms import is_number

# The term at this index weighs half as much as the first.
HALF_WEIGHT_INDEX = 5
MIN_SIMILARITY = 0.4
SAME_CODE_SIMILARITY = 0.8
SIMILARITY_EXPONENT = 2.7
OTHER_CODE_FACTOR = 0.4
SHARED_NUMBERS_RATE = 1.8
UNSTATED_NUMBERS_SHARE = 0.35
# Another amount of one of these is another product: 25 mg and 50 mg, 9,000 BTU and 30,000 BTU.
RATING_UNITS = frozenset({"mg", "mcg", "ui", "btu", "w", "kva", "cv", "hp", "ah", "gb", "tb"})


class Description(NamedTuple):
    # A unit vector. A description names its product first, so early terms weigh more.
    term_weights: dict[str, float]
    numbers: frozenset[str]
    # The first amount of each of RATING_UNITS.
    ratings: dict[str, str]


@lru_cache(maxsize=2000)
def parse_description(joined_terms: str) -> Description:
    terms = joined_terms.split()
    weights = [1 / (HALF_WEIGHT_INDEX + index) for index in range(len(terms))]
    length = sqrt(sum(weight**2 for weight in weights))
    return Description(
        term_weights={term: weight / length for term, weight in zip(terms, weights, strict=True)},
        numbers=frozenset(filter(is_number, terms)),
        ratings={
            unit: amount
            for amount, unit in pairwise(terms)
            if unit in RATING_UNITS and is_number(amount)
        },
    )


def measure_likeness(first: Description, second: Description, is_same_code: bool | None) -> float:
    """Return 0 for different products. `is_same_code` is None unless both have a catalog code."""
    shared_terms = first.term_weights.keys() & second.term_weights.keys()
    similarity = sum(
        first.term_weights[term] * second.term_weights[term] for term in sorted(shared_terms)
    )
    if is_same_code:
        similarity = max(similarity, SAME_CODE_SIMILARITY)
    elif similarity < MIN_SIMILARITY or _has_other_rating(first, second):
        return 0
    elif len(shared_terms) == 1 and min(len(first.term_weights), len(second.term_weights)) > 2:
        # "Papel toalha branco" and "papel fotográfico brilhante".
        return 0
    shared_share = UNSTATED_NUMBERS_SHARE
    if first.numbers and second.numbers:
        shared_share = len(first.numbers & second.numbers) / len(first.numbers | second.numbers)
    likeness: float = similarity**SIMILARITY_EXPONENT * exp(SHARED_NUMBERS_RATE * shared_share)
    return likeness * OTHER_CODE_FACTOR if is_same_code is False else likeness


def _has_other_rating(first: Description, second: Description) -> bool:
    return any(
        first.ratings[unit] not in second.numbers and second.ratings[unit] not in first.numbers
        for unit in first.ratings.keys() & second.ratings.keys()
    )
