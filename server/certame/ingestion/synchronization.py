"""Keeps one portal's notices current: polls first, and the longer reads between polls."""

from datetime import date, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from certame.core.clock import get_brasilia_date, get_now, get_today
from certame.core.locks import try_advisory_lock
from certame.core.services import Services
from certame.ingestion.connectors.interface import Connector
from certame.ingestion.errors import PortalError
from certame.ingestion.list_reader import advance_window, build_window, fetch_next_page
from certame.ingestion.models import SyncWindow
from certame.ingestion.polling import poll_portal
from certame.ingestion.service import lock_portal_state
from certame.ingestion.store import store_records

# Brasília time. PNCP's maintenance starts at 04:00.
NIGHTLY_READ_TIME = timedelta(hours=1)
WINDOW_RETRY_INTERVAL = timedelta(minutes=2)
MAX_INCOMPLETE_PASS_COUNT = 9

logger = structlog.get_logger()


def synchronize_portal(services: Services, connector: Connector) -> None:
    """Do all the work that is due. Return at once if another worker is reading this portal."""
    with try_advisory_lock(services.engine, f"synchronize_{connector.name}") as lock_connection:
        while lock_connection:
            # The lock ends with its connection. This then raises, since another worker can have it.
            lock_connection.execute(select(1))
            with services.session_factory.begin() as session:
                next_poll_at = lock_portal_state(session, connector.name).next_poll_at
            if next_poll_at is None or next_poll_at <= get_now():
                poll_portal(services.session_factory, connector)
                _schedule_windows(services.session_factory, connector)
            if not _read_window_page(services.session_factory, connector):
                return


def get_night_date() -> date:
    """Return the day of the latest nightly read that is due."""
    return get_brasilia_date(get_now() - NIGHTLY_READ_TIME)


def find_due_window(session: Session, portal: str) -> SyncWindow | None:
    return session.scalar(
        select(SyncWindow)
        .where(SyncWindow.portal == portal, SyncWindow.due_at <= get_now())
        .order_by(SyncWindow.due_at, SyncWindow.kind.desc(), SyncWindow.modality_code)
        .order_by(SyncWindow.start_date.desc())
        .limit(1)
    )


def postpone_window(session: Session, window: SyncWindow, error: Exception) -> None:
    """The window would otherwise stay first in the queue, and no other would be read."""
    if isinstance(error, PortalError):
        logger.error("window_read_failed", portal=window.portal, reason=str(error))
    else:
        session.rollback()
        logger.error("window_read_failed", portal=window.portal, exc_info=error)
    window.due_at = get_now() + WINDOW_RETRY_INTERVAL * 2**window.incomplete_pass_count
    if window.incomplete_pass_count >= MAX_INCOMPLETE_PASS_COUNT:
        session.delete(window)


def _schedule_windows(session_factory: sessionmaker[Session], connector: Connector) -> None:
    """Schedule the first load once, and after it one re-read a night."""
    day = get_night_date()
    modality_codes = connector.list_modality_codes()
    with session_factory.begin() as session:
        state = lock_portal_state(session, connector.name)
        if state.windows_scheduled_on == day:
            return
        schedule = connector.schedule
        for window in [schedule.nightly] if state.windows_scheduled_on else schedule.first_load:
            for modality_code in modality_codes:
                query = window.build_query(modality_code, get_today())
                session.merge(build_window(connector.name, query))
        state.windows_scheduled_on = day


def _read_window_page(session_factory: sessionmaker[Session], connector: Connector) -> bool:
    """Read one page of the window that has been due the longest. Return False if none is due."""
    with session_factory() as session:
        window = find_due_window(session, connector.name)
        if window is None:
            return False
        # No transaction stays open while the portal answers.
        session.commit()
        try:
            page = fetch_next_page(connector, window)
            store_records(session, page.records)
            if advance_window(window, page):
                session.delete(window)
        except Exception as error:
            postpone_window(session, window, error)
        session.commit()
    return True
