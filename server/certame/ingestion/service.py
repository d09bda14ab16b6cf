"""When each portal was last read."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.settings import Settings
from certame.ingestion.models import PortalState
from certame.ingestion.schemas import PortalReadStatus, PortalsStatus

MAX_NORMAL_LAG = timedelta(minutes=30)


def lock_portal_state(session: Session, portal: str) -> PortalState:
    """Return the row of `portal` for update, creating it if needed."""
    session.execute(insert(PortalState).values(portal=portal).on_conflict_do_nothing())
    return session.get_one(PortalState, portal, with_for_update=True)


def list_portal_statuses(session: Session, settings: Settings) -> list[PortalReadStatus]:
    """Return the enabled portals or, in a process that enables none, those that have been read."""
    states = {state.portal: state for state in session.scalars(select(PortalState))}
    portals = sorted({*settings.enabled_portals} or states.keys())
    return [_build_status(states.get(portal) or PortalState(portal=portal)) for portal in portals]


def summarize_portal_statuses(session: Session, settings: Settings) -> PortalsStatus:
    statuses = list_portal_statuses(session, settings)
    read_times = [status.last_read_at for status in statuses if status.last_read_at]
    return PortalsStatus(
        last_read_at=min(read_times, default=None),
        is_delayed=any(status.is_delayed for status in statuses),
        portals=statuses,
    )


def _build_status(state: PortalState) -> PortalReadStatus:
    lag = get_now() - state.last_read_at if state.last_read_at else None
    return PortalReadStatus(
        portal=state.portal,
        last_read_at=state.last_read_at,
        newest_record_at=state.newest_record_at,
        lag_seconds=None if lag is None else int(lag.total_seconds()),
        is_delayed=lag is None or lag > MAX_NORMAL_LAG,
    )
