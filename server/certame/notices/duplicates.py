"""Decides whether two records are one tender, and which record of a tender is listed."""

import hashlib
from collections.abc import Collection
from decimal import ROUND_HALF_UP, Decimal
from operator import attrgetter

from certame.core.clock import get_brasilia_date
from certame.core.decimals import CENT
from certame.core.text import normalize_text, normalize_tokens
from certame.notices.models import LIVE_STATUSES, Notice, NoticeStatus
from certame.notices.portals import PNCP_NAME

# PNCP is the official record, and has the most fields.
SOURCE_RANKS = {"pncp": 2, "compras_gov": 1, "pcp": 0}
# Agencies enter R$ 0.01 or R$ 1.00 for a tender that has no price.
MAX_PLACEHOLDER_VALUE = 1
ROUND_VALUE_STEP = 1000
# The rest of a title is usually the buyer and the purpose, which different tenders share.
SUBJECT_WORD_COUNT = 3


def build_duplicate_key(notice: Notice) -> int | None:
    """Return a 64-bit hash of the agency, the object and the day of the deadline."""
    if not notice.agency_cnpj or not notice.object:
        return None
    day = get_brasilia_date(notice.proposal_deadline or notice.published_at)
    content = f"{notice.agency_cnpj} {day} {normalize_text(notice.object)}"
    return int.from_bytes(hashlib.blake2b(content.encode(), digest_size=8).digest(), signed=True)


def build_number_key(notice: Notice) -> tuple[str, str, Decimal] | None:
    """Return the municipality, number and value, or None if one of them is unknown."""
    value = _get_real_value(notice)
    if notice.municipality_code and notice.number and value:
        return notice.municipality_code, notice.number, value
    return None


def is_same_tender(first: Notice, second: Notice) -> bool:
    if _are_linked(first, second):
        return True
    if first.duplicate_key is not None and first.duplicate_key == second.duplicate_key:
        agreements = (_have_same_number(first, second), _have_same_value(first, second))
        # With no deadline: an agency awards several contracts of one object and price in a day.
        return any(agreements) if first.proposal_deadline else all(agreements)
    # Two systems can word the object differently, or publish for a city and for its fund.
    return (
        _have_same_number(first, second)
        and _have_same_value(first, second)
        and _have_same_deadline_day(first, second)
        and _have_same_subject(first, second)
    )


def are_distinct_tenders(first: Notice, second: Notice) -> bool:
    """Return whether two records of one tender have stopped agreeing.

    A different deadline or status does not count, because one record often lags behind the other.
    """
    if _are_linked(first, second):
        return False
    values = {_get_real_value(first), _get_real_value(second)} - {None}
    has_other_identity = len(values) == 2 and not _have_same_number(first, second)
    return has_other_identity or not _have_same_subject(first, second)


def select_listed_notice(notices: Collection[Notice], updated_ids: Collection[str]) -> Notice:
    """Return the record to show. `updated_ids` are the records that have just had an event."""
    current = max(
        notices,
        key=lambda notice: (
            notice.status in LIVE_STATUSES,
            # Among revoked records the last one is listed, so that its event raises the alert.
            -1 if notice.status is NoticeStatus.REVOKED else SOURCE_RANKS[notice.source],
            notice.id in updated_ids,
            notice.is_listed,
            notice.estimated_value is not None,
            notice.portal != PNCP_NAME,
            notice.id,
        ),
    )
    # An object such as "MATERIAL DE CONSUMO" would hide the tender from search and from rules.
    get_state = attrgetter("source", "status", "proposal_deadline", "estimated_value")
    detailed_notices = [
        notice
        for notice in notices
        if current.status in LIVE_STATUSES
        and get_state(notice) == get_state(current)
        and len(notice.object) > len(current.object)
        and not _contains_subject(current, notice)
    ]
    return max(detailed_notices, key=lambda notice: len(notice.object), default=current)


def _are_linked(first: Notice, second: Notice) -> bool:
    return bool(first.pcp_id) and first.pcp_id == second.pcp_id and first.source != second.source


def _get_real_value(notice: Notice) -> Decimal | None:
    value = notice.estimated_value
    if value is None or value <= MAX_PLACEHOLDER_VALUE:
        return None
    # Rounded as PostgreSQL rounds when it looks up a number key.
    return value.quantize(CENT, ROUND_HALF_UP)


def _have_same_number(first: Notice, second: Notice) -> bool:
    # The units of a federal agency share its CNPJ, and each numbers its own tenders.
    return (
        first.number is not None
        and first.number == second.number
        and first.municipality_code == second.municipality_code
    )


def _have_same_value(first: Notice, second: Notice) -> bool:
    value = _get_real_value(first)
    return value is not None and value == _get_real_value(second)


def _have_same_deadline_day(first: Notice, second: Notice) -> bool:
    if first.proposal_deadline is None or second.proposal_deadline is None:
        return False
    return get_brasilia_date(first.proposal_deadline) == get_brasilia_date(second.proposal_deadline)


def _have_same_subject(first: Notice, second: Notice) -> bool:
    if normalize_text(first.object) == normalize_text(second.object):
        return True
    if _contains_subject(first, second) or _contains_subject(second, first):
        return True
    # Some systems publish a budget heading as the object. Only a round value repeats by chance.
    return (
        first.agency_cnpj == second.agency_cnpj
        and _have_same_number(first, second)
        and _have_same_value(first, second)
        and bool((first.estimated_value or 0) % ROUND_VALUE_STEP)
    )


def _contains_subject(notice: Notice, other: Notice) -> bool:
    """Return whether the object of `notice` has most of the first words of the title of `other`."""
    subject_words = set(normalize_tokens(other.title)[:SUBJECT_WORD_COUNT])
    shared_words = subject_words.intersection(normalize_tokens(notice.object))
    return len(shared_words) * 2 > len(subject_words)
