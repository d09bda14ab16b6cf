from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from certame.board.models import Stage
from certame.core.schemas import Money, ResponseModel


class DashboardFigure(StrEnum):
    """A figure whose cards are not simply those of one stage."""

    WIN_RATE = "win_rate"
    PRICE_REGISTRATION = "price_registration"
    AVERAGE_SCORE = "average_score"
    DEADLINES = "deadlines"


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


class DashboardResponse(ResponseModel):
    first_day: date
    last_day: date
    stage_counts: list[StageCount]
    awarded_count: int
    lost_count: int
    # A percentage; null when nothing was won or lost.
    win_rate: int | None
    awarded_value: Money
    previous_awarded_value: Money
    # The part of awarded_value that guarantees no purchase.
    price_registration_value: Money
    # Only the days that have a win.
    daily_awarded_values: list[DailyAwardedValue]
    average_score: int | None
    upcoming_deadlines: list[UpcomingDeadline]
