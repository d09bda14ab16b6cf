"""The only source of the current time, so that tests control it. SQL never calls now()."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

BRASILIA_TIMEZONE = ZoneInfo("America/Sao_Paulo")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    """Return the current date in Brasília."""
    return get_brasilia_date(get_now())


def get_brasilia_date(instant: datetime) -> date:
    return instant.astimezone(BRASILIA_TIMEZONE).date()


def get_start_of_day(day: date) -> datetime:
    """Return the first instant of `day` in Brasília."""
    return datetime.combine(day, time.min, BRASILIA_TIMEZONE)


def get_end_of_day(day: date) -> datetime:
    """Return the last instant of `day` in Brasília."""
    return datetime.combine(day, time.max, BRASILIA_TIMEZONE)
