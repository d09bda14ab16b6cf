"""Spaces the requests to one API. The state is in PostgreSQL, so it holds across processes."""

import time
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from certame.core.clock import get_now
from certame.ingestion.models import RequestSlot


@dataclass(frozen=True)
class RateLimiter:
    session_factory: sessionmaker[Session]
    api_name: str
    interval_seconds: float

    def acquire_slot(self) -> None:
        """Block until this process may send one request."""
        # No slot is reserved ahead, so a cooldown also stops the callers that are already waiting.
        while (wait_seconds := self._try_acquire_slot()) is not None:
            time.sleep(wait_seconds)

    def start_cooldown(self, duration_seconds: float) -> None:
        end = get_now() + timedelta(seconds=duration_seconds)
        with self.session_factory.begin() as session:
            self._postpone_slot(session, duration_seconds, RequestSlot.available_at < end)

    def _try_acquire_slot(self) -> float | None:
        """Return None on success, otherwise the seconds until the next slot."""
        with self.session_factory.begin() as session:
            is_available = RequestSlot.available_at <= get_now()
            if self._postpone_slot(session, self.interval_seconds, is_available):
                return None
            statement = select(RequestSlot.available_at).filter_by(api_name=self.api_name)
            return max(0, (session.scalars(statement).one() - get_now()).total_seconds())

    def _postpone_slot(
        self, session: Session, delay_seconds: float, condition: ColumnElement[bool]
    ) -> bool:
        values = {"available_at": get_now() + timedelta(seconds=delay_seconds)}
        api_name = session.scalar(
            insert(RequestSlot)
            .values(api_name=self.api_name, **values)
            .on_conflict_do_update(index_elements=["api_name"], set_=values, where=condition)
            .returning(RequestSlot.api_name)
        )
        return api_name is not None
