"""Reads a whole list, a page at a time, while the portal keeps changing it.

A pass reads page 1 to learn the page count, then goes from the last page to the first. When a
notice leaves the list the later ones move up, so reading forwards would skip one.
"""

from collections.abc import Iterator
from datetime import datetime

from certame.core.clock import get_now
from certame.ingestion.connectors.interface import Connector, ListQuery
from certame.ingestion.connectors.pages import EntryPage, RecordPage
from certame.ingestion.errors import IncompleteListError
from certame.ingestion.models import SyncWindow
from certame.ingestion.records import NoticeRecord

MAX_PASS_COUNT = 3


def build_window(portal: str, query: ListQuery) -> SyncWindow:
    return SyncWindow(
        portal=portal,
        **vars(query),
        next_page=None,
        pass_started_at=get_now(),
        expected_count=None,
        seen_ids=[],
        incomplete_pass_count=0,
        due_at=get_now(),
    )


def fetch_next_page(connector: Connector, window: SyncWindow) -> RecordPage:
    query = ListQuery(window.kind, window.modality_code, window.start_date, window.end_date)
    return connector.fetch_page(query, window.next_page or 1)


def advance_window(
    window: SyncWindow, page: RecordPage | EntryPage, updated_after: datetime | None = None
) -> bool:
    """Record that `page` is stored, and return whether the list is now complete.

    For a list in update order, `updated_after` ends a pass at the first page that starts before it.
    """
    if window.next_page is None:
        return _begin_pass(window, page)
    _add_entries(window, page)
    # The first record decides, so that one entry out of order does not end the pass early.
    records = _get_notice_records(page)
    is_old = updated_after and records and records[0].get_version_time() < updated_after
    if window.next_page > 1 and not is_old:
        window.next_page -= 1
        return False
    # Page 1 was read when the pass began.
    unread_page_count = max(window.next_page - 2, 0)
    return _end_pass(window, unread_page_count * page.page_size)


def iterate_pages(
    connector: Connector, window: SyncWindow, updated_after: datetime | None = None
) -> Iterator[RecordPage]:
    """Yield the remaining pages of `window`. After a failure, a new call resumes it."""
    while True:
        page = fetch_next_page(connector, window)
        yield page
        if advance_window(window, page, updated_after):
            return


def _begin_pass(window: SyncWindow, first_page: RecordPage | EntryPage) -> bool:
    was_empty = window.expected_count == 0
    window.pass_started_at = get_now()
    window.expected_count = first_page.total_count
    if first_page.total_count == 0 and not was_empty:
        # A portal can answer 204 by mistake, so an empty list takes two such answers in a row.
        return False
    _add_entries(window, first_page)
    if first_page.page_count <= 1:
        return _end_pass(window, unread_count=0)
    window.next_page = first_page.page_count
    return False


def _get_notice_records(page: RecordPage | EntryPage) -> list[NoticeRecord]:
    return page.records if isinstance(page, RecordPage) else []


def _add_entries(window: SyncWindow, page: RecordPage | EntryPage) -> None:
    seen_ids = set(window.seen_ids)
    now = get_now()
    # The announced total lacks these. Each can have pushed an older one onto a page already read.
    arrived_ids = {
        record.id
        for record in _get_notice_records(page)
        if window.pass_started_at < record.published_at <= now
    }
    window.expected_count = (window.expected_count or 0) + len(arrived_ids - seen_ids)
    window.seen_ids = sorted(seen_ids.union(page.list_entry_ids()))


def _end_pass(window: SyncWindow, unread_count: int) -> bool:
    expected_count = (window.expected_count or 0) - unread_count
    if len(window.seen_ids) >= expected_count:
        return True
    window.next_page = None
    window.incomplete_pass_count += 1
    if window.incomplete_pass_count % MAX_PASS_COUNT == 0:
        code = window.modality_code
        raise IncompleteListError(
            f"{window.portal} announced {expected_count} "
            f"{f'notices of modality {code}' if code else window.kind} "
            f"from {window.start_date} to {window.end_date}, "
            f"but listed {len(window.seen_ids)} in {window.incomplete_pass_count} passes."
        )
    return False
