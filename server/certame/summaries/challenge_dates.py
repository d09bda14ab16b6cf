"""Reads the date that a tender states as the last one to challenge it."""

import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from datetime import date, datetime, time

from certame.core.clock import BRASILIA_TIMEZONE, get_brasilia_date
from certame.notices.deadlines import END_OF_DAY
from certame.summaries.clauses import Clause
from certame.summaries.revisions import Revision
from certame.vault.certificate_dates import MONTH_NAMES

DATE = (
    r"(?P<day>\d{1,2})o?(?:[/.]| de )"
    rf"(?P<month>\d{{1,2}}|{'|'.join(MONTH_NAMES)})(?:[/.]| de )(?P<year>20\d\d)\b"
)
TIME_PATTERN = re.compile(r"\b([01]?\d|2[0-3]) ?(?:h(?:oras|s)?|:(?=\d)) ?:?([0-5]\d)?")
# Between the subject and its date there can be a time, but no term and no other subject.
LINK = r"(?:(?!sessao|abertura|proposta|resposta|respond|publica|\bem \d)[^<?/]){0,100}?"
DEADLINE_PATTERN = re.compile(
    r"(?:(?:prazo|limite|data|fim)[a-z /-]{0,60}impugna|impugna(?=.{0,100}\bate\b))"
    rf"(?P<link>{LINK}){DATE}(?P<rest>[ ,-]*(?:(?:ate|as) )*[\d:h ]{{0,9}}(?![\d/]))?"
)
ANSWER_PATTERN = re.compile(r"respo[sn]|decis|julga|recurso|inicio")
SESSION_PATTERN = re.compile(
    rf"(?:sessao|abertura|disputa|certame)(?:(?!impugn)[^</]){{0,60}}?{DATE}"
)


def find_challenge_deadline(
    revisions: Sequence[Revision], proposal_deadline: datetime | None
) -> datetime | None:
    """Return the deadline of the latest revision that states one, if it still applies."""
    for revision in reversed(revisions):
        deadlines = set(_list_deadlines(revision.clauses))
        session_days = set(_list_session_days(revision.clauses))
        # Dates that were set for another day of the session lapsed when the session moved.
        is_moved = (
            bool(session_days)
            and proposal_deadline is not None
            and get_brasilia_date(proposal_deadline) not in session_days
        )
        if deadlines:
            has_one_day = len({deadline.date() for deadline in deadlines}) == 1
            return min(deadlines) if has_one_day and not is_moved else None
        clauses = (*revision.clauses, *revision.old_clauses)
        has_new_term = any(re.search(r"impugn.*[<\d]", clause.search_text) for clause in clauses)
        if has_new_term and (revision.is_errata or revision.has_edital):
            return None
    return None


def _list_deadlines(clauses: Sequence[Clause]) -> Iterator[datetime]:
    for clause in clauses:
        match = DEADLINE_PATTERN.search(clause.search_text)
        if match and not ANSWER_PATTERN.search(match[0]) and (day := _parse_date(match)):
            time_match = TIME_PATTERN.search(f"{match['link']} {match['rest'] or ''}")
            day_time = time(int(time_match[1]), int(time_match[2] or 0)) if time_match else None
            yield datetime.combine(day, day_time or END_OF_DAY, BRASILIA_TIMEZONE)


def _list_session_days(clauses: Sequence[Clause]) -> Iterator[date]:
    matches = (
        match for clause in clauses for match in SESSION_PATTERN.finditer(clause.search_text)
    )
    return filter(None, map(_parse_date, matches))


def _parse_date(match: re.Match[str]) -> date | None:
    month_text = match["month"]
    month = int(month_text) if month_text.isdigit() else MONTH_NAMES.index(month_text) + 1
    with suppress(ValueError):
        return date(int(match["year"]), month, int(match["day"]))
    return None
