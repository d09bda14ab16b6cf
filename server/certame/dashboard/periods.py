"""Periods of whole Brasília days, and the query parameters that choose one."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Annotated

from fastapi import Depends, Query

from certame.core.clock import get_start_of_day, get_today
from certame.core.errors import InvalidInputError
from certame.core.schemas import DateInput

ONE_DAY = timedelta(days=1)
# Five years, with their leap days.
MAX_DAY_COUNT = 1827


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
class Period:
    first_day: date
    # Never after today, so the current month has only the days up to today.
    last_day: date
    is_month: bool = False

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    @property
    def starts_at(self) -> datetime:
        return get_start_of_day(self.first_day)

    @property
    def ends_at(self) -> datetime:
        """The first instant after the period."""
        return get_start_of_day(self.last_day + ONE_DAY)

    @property
    def previous(self) -> "Period":
        """The preceding month, or else the preceding period of the same length."""
        last_day = self.first_day - ONE_DAY
        if self.is_month:
            return Period(last_day.replace(day=1), last_day, is_month=True)
        return Period(self.first_day - timedelta(days=self.day_count), last_day)


async def parse_period(
    period: Annotated[
        DashboardPeriod | None, Query(description="Ends today. The default is 90d.")
    ] = None,
    month: Annotated[
        str | None, Query(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", description="As 2027-01.")
    ] = None,
    first_day: DateInput | None = None,
    last_day: DateInput | None = None,
) -> Period:
    if sum(map(bool, (period, month, first_day or last_day))) > 1:
        detail = "period, month and first_day with last_day exclude each other."
        raise InvalidInputError("invalid_period", detail)
    if month:
        return _build_month(date.fromisoformat(f"{month}-01"))
    if first_day or last_day:
        return _build_range(first_day, last_day)
    today = get_today()
    day_count = DAY_COUNTS[period or DashboardPeriod.DAYS_90]
    return Period(today - timedelta(days=day_count - 1), today)


RequestedPeriod = Annotated[Period, Depends(parse_period)]


def _build_month(first_day: date) -> Period:
    _check_not_in_future(first_day)
    _, day_count = monthrange(first_day.year, first_day.month)
    return Period(first_day, min(first_day.replace(day=day_count), get_today()), is_month=True)


def _build_range(first_day: date | None, last_day: date | None) -> Period:
    if not (first_day and last_day):
        raise InvalidInputError("invalid_period", "first_day and last_day require each other.")
    if first_day > last_day:
        detail = f"first_day {first_day} is after last_day {last_day}."
        raise InvalidInputError("period_reversed", detail)
    _check_not_in_future(last_day)
    period = Period(first_day, last_day)
    if period.day_count > MAX_DAY_COUNT:
        detail = f"The period has {period.day_count} days, and the limit is {MAX_DAY_COUNT}."
        raise InvalidInputError("period_too_long", detail)
    return period


def _check_not_in_future(day: date) -> None:
    if day > get_today():
        raise InvalidInputError("period_in_future", f"{day} is after today in Brasília.")
