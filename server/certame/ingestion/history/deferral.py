"""Checks that keep background requests from delaying polls and the items of new notices."""

from datetime import timedelta

from sqlalchemy.orm import Session, sessionmaker

from certame.core.clock import get_now
from certame.ingestion.detail_queue import has_urgent_fetches
from certame.ingestion.errors import RequestDeferredError
from certame.ingestion.models import PortalState
from certame.ingestion.synchronization import find_due_window

# Longer than the interval between two requests, so that the poll finds its slot available.
POLL_MARGIN = timedelta(seconds=10)


def defer_to_polls(session_factory: sessionmaker[Session], portal: str) -> None:
    """Raise while a poll of `portal` runs or is about to, or a list of notices is being read."""
    with session_factory() as session:
        state = session.get(PortalState, portal)
        next_poll_at = state and state.next_poll_at
        if not next_poll_at or next_poll_at <= get_now() + POLL_MARGIN:
            raise RequestDeferredError
        if find_due_window(session, portal):
            raise RequestDeferredError


def defer_to_new_notices(session_factory: sessionmaker[Session], portal: str) -> None:
    """Raise as `defer_to_polls` does, and while an open notice waits for its items."""
    defer_to_polls(session_factory, portal)
    with session_factory() as session:
        if has_urgent_fetches(session, portal):
            raise RequestDeferredError
