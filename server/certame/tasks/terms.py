"""Counts a term forward from its starting event, by Lei 14.133, art. 183."""

from datetime import datetime, time, timedelta

from certame.core.clock import BRASILIA_TIMEZONE, get_brasilia_date
from certame.notices.deadlines import SATURDAY, is_business_day
from certame.tasks.schemas import Term, TermEnd, TermUnit

# A portal takes files until midnight, but a sample or a signature needs an open office.
END_OF_OFFICE_HOURS = time(18)


def compute_term_end(term: Term, uf: str | None, municipality_code: str | None) -> TermEnd:
    """Omit the starting day and include the last.

    An optional closure, such as Carnival, counts as a business day, which gives the earlier date.
    """
    if term.unit is TermUnit.HOURS:
        return TermEnd(due_at=term.starts_at + timedelta(hours=term.length), holidays=[])
    day = get_brasilia_date(term.starts_at)
    holidays = []
    remaining_day_count = term.length
    while remaining_day_count:
        day += timedelta(days=1)
        if is_business_day(day, uf, municipality_code, has_optional_closures=False):
            remaining_day_count -= 1
        elif day.weekday() < SATURDAY:
            holidays.append(day)
    due_at = datetime.combine(day, END_OF_OFFICE_HOURS, BRASILIA_TIMEZONE)
    return TermEnd(due_at=due_at, holidays=holidays)
