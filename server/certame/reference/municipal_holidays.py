"""The fixed-date holidays of 3,830 municipalities. Movable ones are not known."""

from datetime import date
from functools import cache

from certame.reference.tables import read_table


def is_municipal_holiday(day: date, municipality_code: str | None) -> bool:
    return f"{day.month:02d}-{day.day:02d}" in _load_holidays().get(municipality_code or "", ())


@cache
def _load_holidays() -> dict[str, list[str]]:
    return {row["code"]: row["days"].split() for row in read_table("holidays.tsv")}
