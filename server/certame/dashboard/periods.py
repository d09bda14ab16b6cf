from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum

from certame.core.clock import get_start_of_day, get_today


class DashboardPeriod(StrEnum):
    DAYS_30 = "30d"
    DAYS_90 = "90d"
    MONTHS_12 = "12m"


DAY_COUNTS = {
    DashboardPeriod.DAYS_30: 30,
    DashboardPeriod.DAYS_90: 90,
    DashboardPeriod.MONTHS_12: 365,
}


@dataclass(frozen=True)
class PeriodBounds:
    first_day: date
    last_day: date
    starts_at: datetime
    # The start of the preceding period of the same length.
    previous_starts_at: datetime


def get_period_bounds(period: DashboardPeriod) -> PeriodBounds:
    """Return the period as whole Brasília days, of which today is the last."""
    today = get_today()
    length = timedelta(days=DAY_COUNTS[period])
    first_day = today - length + timedelta(days=1)
    starts_at = get_start_of_day(first_day)
    return PeriodBounds(first_day, today, starts_at, starts_at - length)
