from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from certame.board.models import Stage
from certame.core.schemas import Money, ResponseModel


class DashboardFigure(StrEnum):
    """A figure whose cards are not simply those of one stage."""

    WIN_RATE = "win_rate"
    PRICE_REGISTRATION = "price_registration"
    AVERAGE_SCORE = "average_score"
    DEADLINES = "deadlines"
    FUNNEL_PURSUED = "funnel_pursued"
    FUNNEL_SUBMITTED = "funnel_submitted"
    MARGIN = "margin"
    PRICE_GAP = "price_gap"


class StageCount(ResponseModel):
    stage: Stage
    count: int


class DailyAwardedValue(ResponseModel):
    day: date
    value: Money


class UpcomingDeadline(ResponseModel):
    opportunity_id: UUID
    kind: Literal["proposal", "challenge"]
    at: datetime
    is_estimated: bool
    title: str
    municipality: str | None


class Funnel(ResponseModel):
    """Each step counts what happened in the period, so it is no subset of the step before it."""

    matched_count: int
    pursued_count: int
    unmatched_count: int = Field(description="Of the pursued, those from Search or added by hand.")
    submitted_count: int
    won_count: int


class Margin(ResponseModel):
    """Of the won lines that have a cost."""

    costed_value: Money
    profit: Money = Field(description="After cost, freight and tax.")
    percent: Money = Field(description="`profit` as a share of `costed_value`.")
    coverage_percent: int = Field(description="`costed_value` in the awarded value, from 1 to 100.")
    card_count: int


class LossReason(ResponseModel):
    key: str = Field(description="`other`, `not_given`, a suggested reason's name, or `typed:…`.")
    text: str | None = Field(description="Only for a typed reason.")
    count: int


class PriceGapTotal(ResponseModel):
    """Of the lost lines that have both the organization's final price and the winner's."""

    bid_total: Money
    winning_total: Money
    percent: Money = Field(description="How far below `bid_total` the winners were. Can be < 0.")
    item_count: int
    card_count: int


class PeriodFigures(ResponseModel):
    first_day: date
    last_day: date
    stage_counts: list[StageCount]
    awarded_count: int
    lost_count: int
    # A percentage; null when nothing was won or lost.
    win_rate: int | None
    awarded_value: Money
    # The part of awarded_value that guarantees no purchase.
    price_registration_value: Money
    # Only the days that have a win.
    daily_awarded_values: list[DailyAwardedValue]
    average_score: int | None
    funnel: Funnel
    margin: Margin | None
    loss_reasons: list[LossReason]
    price_gap: PriceGapTotal | None


class DashboardResponse(PeriodFigures):
    previous_awarded_value: Money
    upcoming_deadlines: list[UpcomingDeadline]
