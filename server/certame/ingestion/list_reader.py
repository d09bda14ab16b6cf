"""Reads a whole list, a page at a time, while the portal keeps changing it."""

from collections.abc import Iterator

from certame.core.clock import get_now
from certame.ingestion.connectors.interface import Connector, ListQuery
from certame.ingestion.connectors.pages import RecordPage
from certame.ingestion.errors import IncompleteListError
from certame.ingestion.models import SyncWindow

MAX_PASS_COUNT = 3


def build_window(portal: str, query: ListQuery) -> SyncWindow:
    return SyncWindow(
        portal=portal,
        **vars(query),
        next_page=None,
        seen_ids=[],
        incomplete_pass_count=0,
        due_at=get_now(),
    )


def fetch_next_page(connector: Connector, window: SyncWindow) -> RecordPage:
    query = ListQuery(window.kind, window.modality_code, window.start_date, window.end_date)
    return connector.fetch_page(query, window.next_page or 1)


def advance_window(window: SyncWindow, page: RecordPage) -> bool:
    """Record that `page` is stored, and return whether the list is now complete.

    A pass reads page 1 to learn the page count, then goes from the last page to the first. When a
    notice leaves the list the later ones move up, so reading forwards would skip one.
    """
    window.seen_ids = sorted({*window.seen_ids, *page.entry_ids})
    if window.next_page is None and page.page_count > 1:
        window.next_page = page.page_count
        return False
    if window.next_page is not None and window.next_page > 1:
        window.next_page -= 1
        return False
    if len(window.seen_ids) >= page.total_count:
        return True
    window.next_page = None
    window.incomplete_pass_count += 1
    if window.incomplete_pass_count % MAX_PASS_COUNT == 0:
        raise IncompleteListError(
            f"{window.portal} announced {page.total_count} notices of modality "
            f"{window.modality_code} from {window.start_date} to {window.end_date}, "
            f"but listed {len(window.seen_ids)} in {window.incomplete_pass_count} passes."
        )
    return False


def iterate_pages(connector: Connector, window: SyncWindow) -> Iterator[RecordPage]:
    """Yield the remaining pages of `window`. After a failure, a new call resumes it."""
    while True:
        page = fetch_next_page(connector, window)
        yield page
        if advance_window(window, page):
            return
