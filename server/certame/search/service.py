from typing import NamedTuple

from pydantic import AwareDatetime, NonNegativeInt
from sqlalchemy import Connection, bindparam, select
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.core.pagination import decode_cursor, encode_cursor
from certame.core.schemas import InstantInput, NoticeId
from certame.notices.modalities import MODALITY_LABELS
from certame.notices.models import Notice
from certame.notices.portals import PORTAL_NAMES
from certame.search.ordering import build_count_scans, build_scans
from certame.search.planning import SearchPlan, plan_search
from certame.search.results import ROW_COLUMNS, NoticeRow, build_results
from certame.search.scan import SortKey, count_matches, fetch_sort_keys
from certame.search.schemas import (
    ModalityOption,
    NoticeCount,
    NoticeFilters,
    NoticeSearchRequest,
    SearchFilterOptions,
    SearchOrder,
    SearchPage,
)

MAX_COUNT = 1000
# The filter lists these first.
FREQUENT_MODALITY_CODES = (6, 8, 4, 12, 9, 7, 5)
# When the first page was read, the index of the scan in progress, and its last sort key.
CURSOR_TYPES = (InstantInput, NonNegativeInt, AwareDatetime, NoticeId)
SELECT_PAGE_ROWS = select(*ROW_COLUMNS).where(
    build_any_condition(Notice.id, bindparam("notice_ids"))
)


class NoticePage(NamedTuple):
    items: list[NoticeRow]
    next_cursor: str | None
    plan: SearchPlan


def search_notices(session: Session, request: NoticeSearchRequest) -> SearchPage:
    notices, next_cursor, plan = find_notices(session, request)
    return SearchPage(
        items=build_results(session, notices, plan.interpretation),
        next_cursor=next_cursor,
        explanation=plan.build_explanation(),
    )


def find_notices(session: Session, request: NoticeSearchRequest) -> NoticePage:
    connection = session.connection()
    plan = plan_search(connection, request)
    notice_ids, next_cursor = fetch_page_ids(
        connection, plan, request.order, request.cursor, request.limit
    )
    if not notice_ids:
        return NoticePage([], None, plan)
    rows = connection.execute(SELECT_PAGE_ROWS, {"notice_ids": notice_ids}).all()
    return NoticePage(sorted(rows, key=lambda row: notice_ids.index(row.id)), next_cursor, plan)


def fetch_page_ids(
    connection: Connection, plan: SearchPlan, order: SearchOrder, cursor: str | None, limit: int
) -> tuple[list[str], str | None]:
    """Return the ids of one page, and the cursor of the next."""
    started_at, first_scan_index, last_key = get_now(), 0, None
    if cursor:
        started_at, first_scan_index, *key_values = decode_cursor(cursor, CURSOR_TYPES)
        last_key = SortKey(*key_values)
    scans = build_scans(connection, plan, order, started_at)

    # One more than the page shows whether a next page exists.
    matches: list[tuple[int, SortKey]] = []
    for scan_index in range(first_scan_index, len(scans)):
        keys = fetch_sort_keys(connection, scans[scan_index], last_key, limit + 1 - len(matches))
        matches += [(scan_index, key) for key in keys]
        if len(matches) > limit:
            break
        last_key = None

    next_cursor = None
    if len(matches) > limit:
        scan_index, key = matches[limit - 1]
        next_cursor = encode_cursor([started_at, scan_index, *key])
    return [key.notice_id for _, key in matches[:limit]], next_cursor


def count_notices(session: Session, filters: NoticeFilters) -> NoticeCount:
    connection = session.connection()
    count = 0
    for scan in build_count_scans(plan_search(connection, filters).criteria):
        count += count_matches(connection, scan, MAX_COUNT + 1 - count)
        if count > MAX_COUNT:
            break
    return NoticeCount(count=min(count, MAX_COUNT), is_capped=count > MAX_COUNT)


def build_filter_options() -> SearchFilterOptions:
    codes = dict.fromkeys([*FREQUENT_MODALITY_CODES, *MODALITY_LABELS])
    modalities = [ModalityOption(code=code, label=MODALITY_LABELS[code]) for code in codes]
    return SearchFilterOptions(modalities=modalities, portals=list(PORTAL_NAMES))
