"""Computes a period's figures, which the screen, the report and the spreadsheet all show."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from sqlalchemy.orm import Session

from certame.board.models import Stage
from certame.core.clock import get_brasilia_date
from certame.dashboard.card_states import CardState
from certame.dashboard.loss_reasons import count_loss_reasons
from certame.dashboard.models import SheetResult
from certame.dashboard.period_cards import PeriodCards
from certame.dashboard.schemas import (
    DailyAwardedValue,
    DashboardFigure,
    Funnel,
    Margin,
    PeriodFigures,
    PriceGapTotal,
    StageCount,
)
from certame.matching.history import count_matched_tenders
from certame.price_sheets.pricing import round_to


def compute_figures(session: Session, cards: PeriodCards) -> PeriodFigures:
    counts = Counter(card.stage for card in cards.cards)
    won_cards, lost_cards = cards.select_cards(Stage.AWARDED), cards.select_cards(Stage.LOST)
    scores = [card.score or 0 for card in cards.select_cards(DashboardFigure.AVERAGE_SCORE)]
    awarded_value = _sum_awarded_values(won_cards)
    registered_cards = cards.select_cards(DashboardFigure.PRICE_REGISTRATION)
    costed_cards = cards.select_cards(DashboardFigure.MARGIN)
    compared_cards = cards.select_cards(DashboardFigure.PRICE_GAP)
    return PeriodFigures(
        first_day=cards.period.first_day,
        last_day=cards.period.last_day,
        stage_counts=[StageCount(stage=stage, count=counts[stage]) for stage in Stage],
        awarded_count=len(won_cards),
        lost_count=len(lost_cards),
        win_rate=_divide_to_integer(100 * len(won_cards), len(won_cards) + len(lost_cards)),
        awarded_value=awarded_value,
        price_registration_value=_sum_awarded_values(registered_cards),
        daily_awarded_values=_sum_by_day(won_cards),
        average_score=_divide_to_integer(sum(scores), len(scores)),
        funnel=_compute_funnel(session, cards),
        margin=compute_margin(cards.get_results(costed_cards), awarded_value),
        loss_reasons=count_loss_reasons(lost_cards),
        price_gap=compute_price_gap(cards.get_results(compared_cards)),
    )


def compute_margin(results: Sequence[SheetResult], awarded_value: Decimal) -> Margin | None:
    costed_value = sum((result.costed_value for result in results), Decimal(0))
    if not costed_value:
        return None
    profit = sum((result.profit for result in results), Decimal(0))
    # A typed awarded value can be under the total of the won lines.
    coverage = costed_value / max(awarded_value, costed_value)
    return Margin(
        costed_value=costed_value,
        profit=profit,
        percent=_compute_percent(profit, costed_value),
        coverage_percent=max(int(100 * coverage), 1),
        card_count=len(results),
    )


def compute_price_gap(results: Sequence[SheetResult]) -> PriceGapTotal | None:
    bid_total = sum((result.bid_total for result in results), Decimal(0))
    if not bid_total:
        return None
    winning_total = sum((result.winning_total for result in results), Decimal(0))
    return PriceGapTotal(
        bid_total=bid_total,
        winning_total=winning_total,
        percent=_compute_percent(bid_total - winning_total, bid_total),
        item_count=sum(result.compared_item_count for result in results),
        card_count=len(results),
    )


def _compute_funnel(session: Session, cards: PeriodCards) -> Funnel:
    period = cards.period
    pursued_cards = cards.select_cards(DashboardFigure.FUNNEL_PURSUED)
    return Funnel(
        matched_count=count_matched_tenders(
            session, cards.org_id, period.starts_at, period.ends_at
        ),
        pursued_count=len(pursued_cards),
        unmatched_count=sum(not card.is_from_match for card in pursued_cards),
        submitted_count=len(cards.select_cards(DashboardFigure.FUNNEL_SUBMITTED)),
        won_count=len(cards.select_cards(Stage.AWARDED)),
    )


def _sum_awarded_values(cards: Sequence[CardState]) -> Decimal:
    return sum((card.awarded_value for card in cards), Decimal(0))


def _sum_by_day(won_cards: Sequence[CardState]) -> list[DailyAwardedValue]:
    values: dict[date, Decimal] = defaultdict(Decimal)
    for card in won_cards:
        values[get_brasilia_date(card.stage_changed_at)] += card.awarded_value
    return [DailyAwardedValue(day=day, value=value) for day, value in sorted(values.items())]


def _divide_to_integer(dividend: int, divisor: int) -> int | None:
    return int(round_to(Decimal(dividend) / divisor, 0, ROUND_HALF_UP)) if divisor else None


def _compute_percent(part: Decimal, whole: Decimal) -> Decimal:
    # `or` replaces a negative zero.
    return round_to(100 * part / whole, 1, ROUND_HALF_UP) or Decimal("0.0")
