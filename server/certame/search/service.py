from dataclasses import replace
from datetime import datetime
from typing import NamedTuple

from pydantic import AwareDatetime, NonNegativeInt
from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.orm import Session, undefer

from certame.core.clock import get_now
from certame.core.pagination import Page, decode_cursor, encode_cursor
from certame.core.schemas import InstantInput, NoticeId
from certame.notices.modalities import MODALITY_LABELS
from certame.notices.models import Notice
from certame.notices.portals import PORTAL_NAMES
from certame.search.criteria import SearchCriteria, build_criteria
from certame.search.query import parse_query
from certame.search.results import build_results
from certame.search.scan import (
    NoticeScan,
    SortKey,
    count_matches,
    fetch_sort_keys,
    prepare_connection,
)
from certame.search.schemas import (
    ModalityOption,
    NoticeCount,
    NoticeFilters,
    NoticeSearchRequest,
    SearchFilterOptions,
    SearchOrder,
    SearchResult,
)

MAX_COUNT = 1000
# The filter lists these first.
FREQUENT_MODALITY_CODES = (6, 8, 4, 12, 9, 7, 5)
# When the first page was read, the index of the scan in progress, and its last sort key.
CURSOR_TYPES = (InstantInput, NonNegativeInt, AwareDatetime, NoticeId)
SELECT_PAGE_NOTICES = (
    select(Notice)
    .where(Notice.id == any_(bindparam("notice_ids")))
    .options(undefer(Notice.attachments))
)


class NoticePage(NamedTuple):
    items: list[Notice]
    next_cursor: str | None


def search_notices(session: Session, request: NoticeSearchRequest) -> Page[SearchResult]:
    notices, next_cursor = find_notices(session, request)
    results = build_results(session, notices, parse_query(request.q))
    return Page(items=results, next_cursor=next_cursor)


def find_notices(session: Session, request: NoticeSearchRequest) -> NoticePage:
    started_at, first_scan_index, last_key = get_now(), 0, None
    if request.cursor:
        started_at, first_scan_index, *key_values = decode_cursor(request.cursor, CURSOR_TYPES)
        last_key = SortKey(*key_values)
    scans = _build_scans(request, started_at)
    connection = prepare_connection(session)

    # One more than the page shows whether a next page exists.
    matches: list[tuple[int, SortKey]] = []
    for scan_index in range(first_scan_index, len(scans)):
        limit = request.limit + 1 - len(matches)
        keys = fetch_sort_keys(connection, scans[scan_index], last_key, limit)
        matches += [(scan_index, key) for key in keys]
        if len(matches) > request.limit:
            break
        last_key = None

    if not matches:
        return NoticePage([], None)
    next_cursor = None
    if len(matches) > request.limit:
        scan_index, key = matches[request.limit - 1]
        next_cursor = encode_cursor([started_at, scan_index, *key])
    notice_ids = [key.notice_id for _, key in matches[: request.limit]]
    notices = session.scalars(SELECT_PAGE_NOTICES, {"notice_ids": notice_ids})
    return NoticePage(sorted(notices, key=lambda notice: notice_ids.index(notice.id)), next_cursor)


def count_notices(session: Session, filters: NoticeFilters) -> NoticeCount:
    connection = prepare_connection(session)
    count = 0
    for scan in _build_newest_scans(build_criteria(filters)):
        count += count_matches(connection, scan, MAX_COUNT + 1 - count)
    return NoticeCount(count=min(count, MAX_COUNT), is_capped=count > MAX_COUNT)


def build_filter_options() -> SearchFilterOptions:
    codes = dict.fromkeys([*FREQUENT_MODALITY_CODES, *MODALITY_LABELS])
    modalities = [ModalityOption(code=code, label=MODALITY_LABELS[code]) for code in codes]
    return SearchFilterOptions(modalities=modalities, portals=list(PORTAL_NAMES))


def _build_scans(request: NoticeSearchRequest, started_at: datetime) -> list[NoticeScan]:
    """Return the scans whose matches, one scan after the other, are the results in order."""
    criteria = build_criteria(request)
    if request.order is SearchOrder.NEWEST:
        return _build_newest_scans(criteria)
    # With the current time instead of `started_at`, a notice whose deadline passed between two
    # pages would be listed by both scans.
    is_upcoming = Notice.proposal_deadline > started_at
    upcoming_criteria = criteria
    if criteria.index_conditions and not criteria.deadline_index_conditions:
        # The last window would otherwise read every match whose deadline has passed.
        upcoming_criteria = replace(criteria, deadline_index_conditions=(is_upcoming,))
    upcoming_scan = NoticeScan(
        upcoming_criteria,
        Notice.proposal_deadline,
        is_descending=False,
        date_conditions=(is_upcoming, *criteria.deadline_conditions),
    )
    other_conditions = (*criteria.row_conditions, is_upcoming.is_not(True))
    return [upcoming_scan, *_build_newest_scans(replace(criteria, row_conditions=other_conditions))]


def _build_newest_scans(criteria: SearchCriteria) -> list[NoticeScan]:
    scan = NoticeScan(criteria, Notice.published_at, is_descending=True)
    if criteria.deadline_end is None:
        return [scan]
    # The few matches newer than the deadline range were published after their own deadline, and
    # have their own index. The second scan can then skip the months since the range.
    late_ids = select(Notice.id).where(
        Notice.published_at > Notice.proposal_deadline, *criteria.deadline_conditions
    )
    is_late = Notice.id == any_(func.array(late_ids.correlate(None).scalar_subquery()))
    return [
        replace(
            scan,
            criteria=replace(criteria, index_conditions=(is_late, *criteria.index_conditions)),
            date_conditions=(Notice.published_at >= criteria.deadline_end,),
            window_day_counts=(),
        ),
        replace(scan, date_conditions=(Notice.published_at < criteria.deadline_end,)),
    ]
