"""Sizes the ranges by predicting recent awards from what was known before them."""

from datetime import date, timedelta
from math import log
from statistics import quantiles

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.awards.models import Award
from certame.prices.comparables import choose_comparables
from certame.prices.evidence import NO_DISCOUNTS, fetch_candidates, fetch_discounts
from certame.prices.models import DiscountSample
from certame.prices.prediction import Calibration, Forecast, forecast_price
from certame.prices.products import Scope, describe_award

BACKTEST_COUNT = 800
MIN_BACKTEST_COUNT = 100
# An award does not state when its notice was published. This is about the usual interval.
PUBLICATION_LEAD = timedelta(days=21)


def calibrate_ranges(session: Session, known_before: date) -> Calibration:
    """Move the default calibration toward the one that held 80% of the latest awards."""
    sample_ids = (
        select(DiscountSample.award_id)
        .where(DiscountSample.known_on < known_before)
        .order_by(DiscountSample.known_on.desc(), DiscountSample.award_id.desc())
        .limit(BACKTEST_COUNT)
    )
    tail_shares, spread_multiples = [], []
    for award in session.scalars(select(Award).where(Award.id.in_(sample_ids))).all():
        log_price = log(award.unit_price)
        for forecast in _backtest_award(session, award):
            if forecast.spread is None:
                tail_shares.append(forecast.votes.measure_tail_share(log_price))
            else:
                spread_multiples.append(abs(log_price - forecast.log_price) / forecast.spread)
    # The latest awards favor quick, easy purchases, so they narrow a range only halfway.
    tail_share, spread_multiple = Calibration.tail_share, Calibration.spread_multiple
    if len(tail_shares) >= MIN_BACKTEST_COUNT:
        measured_share = quantiles(tail_shares, n=5)[0]
        tail_share = min(measured_share, (measured_share + tail_share) / 2)
    if len(spread_multiples) >= MIN_BACKTEST_COUNT:
        measured_multiple = quantiles(spread_multiples, n=5)[-1]
        spread_multiple = max(measured_multiple, (measured_multiple + spread_multiple) / 2)
    return Calibration(tail_share, spread_multiple)


def _backtest_award(session: Session, award: Award) -> list[Forecast]:
    """Predict `award` with its estimate, and as if the estimate had been secret."""
    product = describe_award(award)
    published_on = award.result_date - PUBLICATION_LEAD
    scope = Scope(published_on, (award.purchase_id or "",), published_on)
    candidates = fetch_candidates(session, product, scope)
    cases = (
        (product, fetch_discounts(session, product, scope)),
        (product._replace(estimate=None), NO_DISCOUNTS),
    )
    forecasts = (
        forecast_price(each, choose_comparables(each, candidates, published_on), discounts)
        for each, discounts in cases
    )
    return [forecast for forecast in forecasts if isinstance(forecast, Forecast)]
