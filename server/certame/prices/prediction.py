"""Predicts a winning price from comparables and discounts. It reads no database."""

from dataclasses import dataclass
from math import exp, log
from statistics import median
from typing import NamedTuple

from certame.prices.comparables import MIN_COMPARABLE_COUNT, WeightedComparable, measure_closeness
from certame.prices.evidence import Discount, DiscountGroups
from certame.prices.products import Product
from certame.prices.schemas import NoPredictionReason, PredictionBasis
from certame.prices.votes import Vote, Votes

MIN_DISCOUNT_COUNT = 30
# Weights, on the scale of the comparables'. A group has its own once it has many discounts.
BUYER_WEIGHT = 4.0
STATE_WEIGHT = 2.0
MODALITY_WEIGHT = 2.0
HALF_WEIGHT_DISCOUNT_COUNT = 4
OTHER_MODALITY_FACTOR = 0.25
TOTAL_VALUE_EXPONENT = 0.35
# The weight of a comparable's discount, as a share of that of its price.
OWN_DISCOUNT_SHARE = 0.25
# Low-weight comparables can agree by chance, so this is the prior of their spread.
PRIOR_SPREAD = 0.8
PRIOR_WEIGHT = 3.0
MAX_SPREAD = 0.43


@dataclass(frozen=True)
class Calibration:
    """What makes a range hold 80% of the prices. The defaults, for little history, are wide."""

    # With an estimate: the share of the votes that is cut from each end.
    tail_share: float = 0.08
    # Without one: the range's half-width, in spreads of the comparables.
    spread_multiple: float = 2.1


class Forecast(NamedTuple):
    """A prediction before it is given a range."""

    basis: PredictionBasis
    log_price: float
    votes: Votes
    # The comparables' mean distance from the price. None when the votes rely on the estimate.
    spread: float | None

    def find_range(self, calibration: Calibration) -> tuple[float, float, float]:
        """Return the lower, the likely and the upper price."""
        if self.spread is None:
            lower = self.votes.find_quantile(calibration.tail_share)
            upper = self.votes.find_quantile(1 - calibration.tail_share)
        else:
            lower = self.log_price - calibration.spread_multiple * self.spread
            upper = self.log_price + calibration.spread_multiple * self.spread
        return exp(min(lower, self.log_price)), exp(self.log_price), exp(max(upper, self.log_price))


def forecast_price(
    product: Product, comparables: list[WeightedComparable], discounts: DiscountGroups
) -> Forecast | NoPredictionReason:
    if product.estimate and len(discounts.modality) >= MIN_DISCOUNT_COUNT:
        return _forecast_with_estimate(product, product.estimate, comparables, discounts)
    purchases = {comparable.candidate.purchase_key for comparable in comparables}
    if len(purchases) < MIN_COMPARABLE_COUNT or not product.unit.label:
        return NoPredictionReason.TOO_LITTLE_EVIDENCE
    votes = Votes([(log(each.adjusted_price), each.weight) for each in comparables])
    log_price = votes.find_mode()
    distance = sum(weight * min(abs(value - log_price), 1) for value, weight in votes.votes)
    spread = (distance + PRIOR_WEIGHT * PRIOR_SPREAD) / (votes.total_weight + PRIOR_WEIGHT)
    if spread <= MAX_SPREAD:
        return Forecast(PredictionBasis.COMPARABLES, log_price, votes, spread)
    if distance / votes.total_weight > MAX_SPREAD:
        return NoPredictionReason.COMPARABLES_DISAGREE
    return NoPredictionReason.TOO_LITTLE_EVIDENCE


def find_usual_discount(comparables: list[WeightedComparable]) -> float | None:
    candidates = [comparable.candidate for comparable in comparables]
    ratios = [each.price / each.estimate for each in candidates if each.estimate]
    return 1 - median(ratios) if len(ratios) >= MIN_COMPARABLE_COUNT else None


def _forecast_with_estimate(
    product: Product,
    estimate: float,
    comparables: list[WeightedComparable],
    discounts: DiscountGroups,
) -> Forecast:
    vote_list = [
        *_list_discount_votes(product, estimate, discounts.buyer, BUYER_WEIGHT),
        *_list_discount_votes(product, estimate, discounts.state, STATE_WEIGHT),
        *_list_discount_votes(product, estimate, discounts.modality, MODALITY_WEIGHT),
    ]
    for candidate, weight, adjusted_price in comparables:
        # A bid above the estimate is rejected.
        vote_list.append((log(min(adjusted_price, estimate)), weight))
        if candidate.estimate:
            discounted_price = estimate * (candidate.price / candidate.estimate)
            vote_list.append((log(discounted_price), weight * OWN_DISCOUNT_SHARE))
    votes = Votes(vote_list)
    basis = PredictionBasis.COMPARABLES_AND_ESTIMATE if comparables else PredictionBasis.ESTIMATE
    return Forecast(basis, min(votes.find_mode(), log(estimate)), votes, spread=None)


def _list_discount_votes(
    product: Product, estimate: float, discounts: list[Discount], group_weight: float
) -> list[Vote]:
    """Apply each discount to `estimate`. Items of a similar total value weigh more."""
    total_estimate = estimate * (product.quantity or 1)
    weights = [
        measure_closeness(discount.total_estimate / total_estimate, TOTAL_VALUE_EXPONENT)
        * (1 if discount.modality_code == product.modality_code else OTHER_MODALITY_FACTOR)
        for discount in discounts
    ]
    scale = group_weight / (sum(weights) + HALF_WEIGHT_DISCOUNT_COUNT)
    return [
        (log(estimate * discount.price_ratio), weight * scale)
        for discount, weight in zip(discounts, weights, strict=True)
    ]
