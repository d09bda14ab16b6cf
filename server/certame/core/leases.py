"""Leases the rows of a work queue, for work that runs outside the claiming transaction.

A lease moves the row's due time into the future. Other workers then skip the row, and it is due
again if the attempt fails or its process is killed.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, case, inspect, tuple_, update
from sqlalchemy.orm import InstrumentedAttribute, Session, class_mapper

from certame.core.clock import get_now

AnyColumns = tuple[Any, ...]


@dataclass(frozen=True)
class Lease:
    due_at: InstrumentedAttribute[Any]
    # One for each attempt, and the last for any further one. None schedules no retry.
    durations: Sequence[timedelta | None]
    # Required with more than one duration.
    attempt_count: InstrumentedAttribute[int] | None = None

    def acquire(
        self, session: Session, statement: Select[*AnyColumns]
    ) -> Sequence[Row[*AnyColumns]]:
        """Lease the unlocked rows of `statement`, whose first entity is the queue's model."""
        model = self.due_at.parent.mapper.class_
        rows = session.execute(statement.with_for_update(of=model, skip_locked=True)).all()
        if rows:
            keys = [inspect(row[0]).identity for row in rows]
            is_selected = tuple_(*class_mapper(model).primary_key).in_(keys)
            leased = update(model).where(is_selected).values(self.build_values()).returning(model)
            # Reading the result refreshes the objects in `rows`.
            session.scalars(leased, execution_options={"populate_existing": True}).all()
        return rows

    def build_values(self, can_retry: ColumnElement[bool] | None = None) -> dict[Any, Any]:
        """Return the values of an UPDATE that leases rows. No retry follows unless `can_retry`."""
        now = get_now()
        *first_ends, last_end = (duration and now + duration for duration in self.durations)
        end: Any = last_end
        if first_ends:
            end = case(dict(enumerate(first_ends)), value=self.attempt_count, else_=last_end)
        values: dict[Any, Any] = {self.due_at: end if can_retry is None else case((can_retry, end))}
        if self.attempt_count is not None:
            values[self.attempt_count] = self.attempt_count + 1
        return values
