"""Reads a portal's lists of results or contracts in the worker, one day's list at a time."""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from typing import Protocol

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, sessionmaker

from certame.core.clock import get_now
from certame.core.locks import try_advisory_lock
from certame.core.services import Services
from certame.ingestion.connectors.interface import ListQuery
from certame.ingestion.connectors.pages import EntryPage
from certame.ingestion.errors import RequestDeferredError
from certame.ingestion.list_reader import advance_window, build_window
from certame.ingestion.models import ListKind, SyncWindow
from certame.ingestion.service import lock_portal_state
from certame.ingestion.synchronization import find_due_window, get_night_date, postpone_window

# These lists are not divided by modality.
ANY_MODALITY_CODE = 0


class HistoryLists(Protocol):
    portal: str
    # What the worker reads, and how many days back: once, and then each night.
    kinds: Sequence[ListKind]
    first_load_day_count: int
    nightly_day_count: int

    def fetch_page(self, kind: ListKind, day: date, page_number: int) -> EntryPage: ...

    def store_page(self, kind: ListKind, day: date, page: EntryPage) -> int:
        """Commit the page's records, and return how many were new or changed."""


def read_history(services: Services, lists: HistoryLists) -> None:
    """Read until nothing is due, the API is needed or fails, or another worker is reading."""
    queue_name = f"{lists.portal}_history"
    with try_advisory_lock(services.engine, queue_name) as lock_connection:
        if lock_connection:
            _schedule_windows(services.session_factory, lists, queue_name)
        while lock_connection and _read_page(services.session_factory, lists, queue_name):
            # The lock ends with its connection. This then raises, since another worker can have it.
            lock_connection.execute(select(1))


def build_day_windows(
    queue_name: str, kinds: Sequence[ListKind], start_date: date, end_date: date
) -> Iterator[SyncWindow]:
    for offset in range((end_date - start_date).days + 1):
        day = start_date + timedelta(days=offset)
        for kind in kinds:
            yield build_window(queue_name, ListQuery(kind, ANY_MODALITY_CODE, day, day))


def store_next_page(lists: HistoryLists, window: SyncWindow) -> tuple[EntryPage, int]:
    """Return the page, and how many records it changed."""
    page = lists.fetch_page(window.kind, window.start_date, window.next_page or 1)
    return page, lists.store_page(window.kind, window.start_date, page) if page.entries else 0


def _schedule_windows(
    session_factory: sessionmaker[Session], lists: HistoryLists, queue_name: str
) -> None:
    """Schedule the first load once. Then, each night, the recent days and any that were missed."""
    today = get_night_date()
    with session_factory.begin() as session:
        state = lock_portal_state(session, lists.portal)
        if state.history_scheduled_on == today:
            return
        start_date = today - timedelta(days=lists.first_load_day_count)
        if state.history_scheduled_on:
            recent_date = state.history_scheduled_on - timedelta(days=lists.nightly_day_count)
            start_date = max(start_date, recent_date)
        is_repeated = (SyncWindow.portal == queue_name) & (SyncWindow.start_date >= start_date)
        session.execute(delete(SyncWindow).where(is_repeated))
        now = get_now()
        for window in build_day_windows(queue_name, lists.kinds, start_date, today):
            # Of the windows that are due at one time, the newest is read first.
            window.due_at = now
            session.add(window)
        state.history_scheduled_on = today


def _read_page(
    session_factory: sessionmaker[Session], lists: HistoryLists, queue_name: str
) -> bool:
    with session_factory() as session:
        window = find_due_window(session, queue_name)
        if window is None:
            return False
        # No transaction stays open while the portal answers.
        session.commit()
        try:
            page, _ = store_next_page(lists, window)
            if advance_window(window, page):
                session.delete(window)
        except RequestDeferredError:
            return False
        except Exception as error:
            postpone_window(session, window, error)
            session.commit()
            return False
        session.commit()
    return True
