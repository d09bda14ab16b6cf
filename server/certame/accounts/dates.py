"""Dates in a user's language, and in Brasília time."""

from datetime import date, datetime

from certame.accounts.models import Language
from certame.core.clock import BRASILIA_TIMEZONE, get_today

MONTH_ABBREVIATIONS = {
    Language.PORTUGUESE: "jan fev mar abr mai jun jul ago set out nov dez",
    Language.ENGLISH: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
}


def format_date(day: date, language: Language, *, has_year: bool = False) -> str:
    """Without `has_year`, the current year is omitted."""
    text = f"{day.day} {MONTH_ABBREVIATIONS[language].split()[day.month - 1]}"
    return f"{text} {day.year}" if has_year or day.year != get_today().year else text


def format_instant(instant: datetime, language: Language, *, has_year: bool = False) -> str:
    local_time = instant.astimezone(BRASILIA_TIMEZONE)
    return f"{format_date(local_time.date(), language, has_year=has_year)}, {local_time:%H:%M}"
