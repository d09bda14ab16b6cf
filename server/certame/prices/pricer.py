"""Prices the items of one notice from the stored history."""

from collections.abc import Collection
from dataclasses import dataclass, field
from decimal import Decimal
from math import isclose
from typing import NamedTuple

from sqlalchemy.orm import Session

from certame.notices.models import Notice, NoticeItem
from certame.prices.amounts import round_price
from certame.prices.comparables import WeightedComparable, choose_comparables
from certame.prices.evidence import NO_DISCOUNTS, DiscountGroups, fetch_candidates, fetch_discounts
from certame.prices.prediction import Calibration, Forecast, find_usual_discount, forecast_price
from certame.prices.products import Product, Scope, describe_item
from certame.prices.schemas import ItemPrice, NoPredictionReason, PredictionBasis, PricePrediction


class PricedItem(NamedTuple):
    price: ItemPrice
    # With the excluded ones.
    comparables: list[WeightedComparable]


@dataclass
class NoticePricer:
    session: Session
    notice: Notice
    scope: Scope
    calibration: Calibration
    # The items of a notice share them. The key is `Product.is_service`.
    _discounts: dict[bool, DiscountGroups] = field(default_factory=dict)

    def price_item(self, item: NoticeItem, excluded_ids: Collection[int] = ()) -> PricedItem:
        if item.is_cancelled or item.is_highest_discount:
            return PricedItem(self._build_price(item, [], NoPredictionReason.NOT_UNIT_PRICED), [])
        product = describe_item(self.notice, item)
        candidates = fetch_candidates(self.session, product, self.scope)
        comparables = choose_comparables(product, candidates, self.scope.known_before)
        included = [each for each in comparables if each.candidate.award_id not in excluded_ids]
        forecast = forecast_price(product, included, self._load_discounts(product))
        return PricedItem(self._build_price(item, included, forecast), comparables)

    def _load_discounts(self, product: Product) -> DiscountGroups:
        if not product.estimate:
            return NO_DISCOUNTS
        if product.is_service not in self._discounts:
            self._discounts[product.is_service] = fetch_discounts(self.session, product, self.scope)
        return self._discounts[product.is_service]

    def _build_price(
        self,
        item: NoticeItem,
        comparables: list[WeightedComparable],
        forecast: Forecast | NoPredictionReason,
    ) -> ItemPrice:
        estimate = item.unit_value or None
        price = ItemPrice(
            item_number=item.number,
            estimate=estimate,
            comparable_count=len(comparables),
            prediction=None,
            no_prediction_reason=None,
        )
        if isinstance(forecast, NoPredictionReason):
            price.no_prediction_reason = forecast
        else:
            price.prediction = self._build_prediction(forecast, estimate, comparables)
        return price

    def _build_prediction(
        self, forecast: Forecast, estimate: Decimal | None, comparables: list[WeightedComparable]
    ) -> PricePrediction:
        lower_price, price, upper_price = forecast.find_range(self.calibration)
        if estimate and forecast.basis is PredictionBasis.COMPARABLES:
            lower_price, price, upper_price = (
                min(value, float(estimate)) for value in (lower_price, price, upper_price)
            )
        discount = 1 - price / float(estimate) if estimate else find_usual_discount(comparables)
        lower, likely, upper = sorted(
            _round_near_estimate(value, estimate) for value in (lower_price, price, upper_price)
        )
        return PricePrediction(
            price=likely,
            lower_price=lower,
            upper_price=upper,
            usual_discount=None if discount is None else round(max(discount, 0), 3),
            basis=forecast.basis,
        )


def _round_near_estimate(price: float, estimate: Decimal | None) -> Decimal:
    """A tenth of the items are won at exactly the estimate, which can have four decimals."""
    return estimate if estimate and isclose(price, estimate, rel_tol=0.002) else round_price(price)
