"""Reads what a portal has published or changed since the last poll."""

from collections.abc import Iterator
from datetime import datetime, timedelta

import structlog
from sqlalchemy.orm import Session, sessionmaker

from certame.core.clock import get_brasilia_date, get_now, get_today
from certame.ingestion.connectors.interface import Connector, ListQuery
from certame.ingestion.connectors.pages import RecordPage
from certame.ingestion.errors import IncompleteListError, PortalError
from certame.ingestion.list_reader import build_window, iterate_pages
from certame.ingestion.models import ListKind, PollCursor
from certame.ingestion.service import lock_portal_state
from certame.ingestion.store import store_records

CURSOR_OVERLAP = timedelta(minutes=10)
# The update list has run hours behind the clock, so a cursor follows the data. Only that of a
# modality with no updates follows the clock, at this distance.
MAX_LIST_DELAY = timedelta(days=2)
# An empty list that would move a cursor further than this, as after downtime, is requested twice.
MAX_UNCONFIRMED_CURSOR_STEP = timedelta(minutes=30)
# A list that is always short of its total would otherwise make each poll longer than the last.
MAX_CURSOR_HOLD_DURATION = timedelta(hours=6)
MAX_WINDOW_LENGTH = timedelta(days=364)
FAILED_POLL_RETRY_INTERVAL = timedelta(seconds=30)

logger = structlog.get_logger()


def poll_portal(session_factory: sessionmaker[Session], connector: Connector) -> None:
    """Poll every modality. One that fails keeps its cursor, and does not stop the others."""
    started_at = get_now()
    update_times = []
    has_failed = False
    for modality_code in connector.list_modality_codes():
        try:
            update_times.append(_poll_modality(session_factory, connector, modality_code))
        except PortalError as error:
            has_failed = True
            logger.error("poll_failed", portal=connector.name, reason=str(error))
        except Exception:
            has_failed = True
            logger.exception("poll_failed", portal=connector.name, modality_code=modality_code)

    with session_factory.begin() as session:
        state = lock_portal_state(session, connector.name)
        update_times.append(state.newest_record_at)
        state.newest_record_at = max(filter(None, update_times), default=None)
        if has_failed:
            state.next_poll_at = get_now() + FAILED_POLL_RETRY_INTERVAL
        else:
            state.next_poll_at = started_at + connector.schedule.poll_interval
            state.last_read_at = get_now()


def _poll_modality(
    session_factory: sessionmaker[Session], connector: Connector, modality_code: int
) -> datetime | None:
    """Return the latest update time seen."""
    if connector.schedule.poll:
        query = connector.schedule.poll.build_query(modality_code, get_today())
        pages = iterate_pages(connector, build_window(connector.name, query))
        return _store_pages(session_factory, pages)
    return _poll_from_cursor(session_factory, connector, modality_code)


def _poll_from_cursor(
    session_factory: sessionmaker[Session], connector: Connector, modality_code: int
) -> datetime | None:
    """Store the pages from the newest back to the cursor, then move the cursor."""
    now = get_now()
    with session_factory() as session:
        stored_cursor = session.get(PollCursor, (connector.name, modality_code))
    cursor = stored_cursor or PollCursor(
        portal=connector.name, modality_code=modality_code, updated_at=now - MAX_LIST_DELAY
    )
    start = max(cursor.updated_at - CURSOR_OVERLAP, now - MAX_WINDOW_LENGTH)
    query = ListQuery(ListKind.UPDATED, modality_code, get_brasilia_date(start), get_today())
    window = build_window(connector.name, query)
    if start > now - MAX_LIST_DELAY - MAX_UNCONFIRMED_CURSOR_STEP:
        window.expected_count = 0
    # The first poll reads only the newest page, and leaves the others to the first load.
    pages = iterate_pages(connector, window, start if stored_cursor else now)
    try:
        latest_update = _store_pages(session_factory, pages)
    except IncompleteListError:
        _hold_cursor(session_factory, cursor, query)
        raise
    cursor.updated_at = max(filter(None, [cursor.updated_at, latest_update, now - MAX_LIST_DELAY]))
    cursor.incomplete_since = None
    with session_factory.begin() as session:
        session.merge(cursor)
    return latest_update


def _hold_cursor(
    session_factory: sessionmaker[Session], cursor: PollCursor, query: ListQuery
) -> None:
    """Keep `cursor` for MAX_CURSOR_HOLD_DURATION, then leave `query` to a background read."""
    now = get_now()
    cursor.incomplete_since = cursor.incomplete_since or now
    with session_factory.begin() as session:
        if now - cursor.incomplete_since >= MAX_CURSOR_HOLD_DURATION:
            session.merge(build_window(cursor.portal, query))
            cursor.updated_at = max(cursor.updated_at, cursor.incomplete_since)
            cursor.incomplete_since = None
        session.merge(cursor)


def _store_pages(
    session_factory: sessionmaker[Session], pages: Iterator[RecordPage]
) -> datetime | None:
    """Store `pages`, and return the latest update time in them that is not in the future."""
    started_at = get_now()
    update_times = []
    for page in pages:
        with session_factory.begin() as session:
            store_records(session, page.records)
        update_times += [record.get_version_time() for record in page.records]
    return max((time for time in update_times if time <= started_at), default=None)
