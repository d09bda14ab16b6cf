"""Business days, and the last day to challenge a notice."""

from datetime import date, datetime, time, timedelta
from functools import cache

from holidays.constants import OPTIONAL, PUBLIC
from holidays.countries.brazil import Brazil

from certame.core.clock import BRASILIA_TIMEZONE, get_brasilia_date
from certame.notices.modalities import DIRECT_PURCHASE_CODES
from certame.notices.models import ChallengeSource, Notice
from certame.reference.municipal_holidays import is_municipal_holiday

# Lei 14.133, art. 164, and Lei 13.303, art. 87.
CHALLENGE_BUSINESS_DAY_COUNT = 3
STATE_COMPANY_CHALLENGE_BUSINESS_DAY_COUNT = 5
# An earlier date in a document was set for a session that has been postponed since.
MAX_CHALLENGE_INTERVAL = timedelta(days=15)
END_OF_DAY = time(23, 59)
SATURDAY = 5


def is_business_day(
    day: date,
    uf: str | None = None,
    municipality_code: str | None = None,
    *,
    has_optional_closures: bool = True,
) -> bool:
    """National, state and municipal holidays are closed. Carnival is an optional closure."""
    return (
        day.weekday() < SATURDAY
        and day not in _get_closed_days(day.year, uf, has_optional_closures)
        and not is_municipal_holiday(day, municipality_code)
    )


def add_business_days(
    day: date, day_count: int, uf: str | None, municipality_code: str | None
) -> date:
    """A negative `day_count` goes back."""
    step = timedelta(days=1 if day_count > 0 else -1)
    for _ in range(abs(day_count)):
        day += step
        while not is_business_day(day, uf, municipality_code):
            day += step
    return day


def derive_challenge_deadline(notice: Notice) -> None:
    """Use the portal's date, or else the documents' date, their term or the legal term."""
    if notice.challenge_deadline_source is ChallengeSource.PORTAL:
        return
    stated_deadline = _get_document_deadline(notice)
    notice.challenge_deadline = stated_deadline or estimate_challenge_deadline(notice)
    notice.is_challenge_deadline_estimated = stated_deadline is None
    has_document_term = notice.challenge_deadline and notice.document_challenge_day_count
    notice.challenge_deadline_source = (
        ChallengeSource.DOCUMENT
        if stated_deadline or has_document_term
        else ChallengeSource.ESTIMATE
    )


def estimate_challenge_deadline(notice: Notice) -> datetime | None:
    if notice.proposal_deadline is None or notice.modality_code in DIRECT_PURCHASE_CODES:
        return None
    day_count = notice.document_challenge_day_count or (
        STATE_COMPANY_CHALLENGE_BUSINESS_DAY_COUNT
        if notice.is_state_company
        else CHALLENGE_BUSINESS_DAY_COUNT
    )
    proposal_day = get_brasilia_date(notice.proposal_deadline)
    if notice.document_challenge_day_count and not notice.is_document_challenge_in_business_days:
        day = proposal_day - timedelta(days=day_count)
        if not is_business_day(day, notice.uf, notice.municipality_code):
            day = add_business_days(day, -1, notice.uf, notice.municipality_code)
    else:
        day = add_business_days(proposal_day, -day_count, notice.uf, notice.municipality_code)
    return datetime.combine(day, END_OF_DAY, BRASILIA_TIMEZONE)


def _get_document_deadline(notice: Notice) -> datetime | None:
    deadline, proposal_deadline = notice.document_challenge_deadline, notice.proposal_deadline
    if not deadline or not proposal_deadline or notice.modality_code in DIRECT_PURCHASE_CODES:
        return None
    is_current = proposal_deadline - MAX_CHALLENGE_INTERVAL <= deadline <= proposal_deadline
    return deadline if is_current else None


@cache
def _get_closed_days(year: int, uf: str | None, has_optional_closures: bool) -> frozenset[date]:
    subdivision = uf if uf in Brazil.subdivisions else None
    categories = (PUBLIC, OPTIONAL) if has_optional_closures else (PUBLIC,)
    return frozenset(Brazil(years=year, subdiv=subdivision, categories=categories))
