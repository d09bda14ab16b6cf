"""Business days, and the estimated last day to challenge a notice."""

from datetime import date, datetime, time, timedelta
from functools import cache

from holidays.constants import OPTIONAL, PUBLIC
from holidays.countries.brazil import Brazil

from certame.core.clock import BRASILIA_TIMEZONE, get_brasilia_date
from certame.notices.modalities import DIRECT_PURCHASE_CODES
from certame.notices.models import Notice

# Lei 14.133, art. 164, and Lei 13.303, art. 87.
CHALLENGE_BUSINESS_DAY_COUNT = 3
STATE_COMPANY_CHALLENGE_BUSINESS_DAY_COUNT = 5
END_OF_DAY = time(23, 59)
SATURDAY = 5


def is_business_day(day: date, uf: str | None = None) -> bool:
    """Optional closures, such as Carnival, and the holidays of state `uf` count as closed."""
    return day.weekday() < SATURDAY and day not in _get_closed_days(day.year, uf)


def subtract_business_days(day: date, day_count: int, uf: str | None = None) -> date:
    while day_count > 0:
        day -= timedelta(days=1)
        if is_business_day(day, uf):
            day_count -= 1
    return day


def estimate_challenge_deadline(notice: Notice) -> datetime | None:
    if notice.proposal_deadline is None or notice.modality_code in DIRECT_PURCHASE_CODES:
        return None
    day_count = (
        STATE_COMPANY_CHALLENGE_BUSINESS_DAY_COUNT
        if notice.is_state_company
        else CHALLENGE_BUSINESS_DAY_COUNT
    )
    day = subtract_business_days(get_brasilia_date(notice.proposal_deadline), day_count, notice.uf)
    return datetime.combine(day, END_OF_DAY, BRASILIA_TIMEZONE)


@cache
def _get_closed_days(year: int, uf: str | None) -> frozenset[date]:
    subdivision = uf if uf in Brazil.subdivisions else None
    return frozenset(Brazil(years=year, subdiv=subdivision, categories=(PUBLIC, OPTIONAL)))
