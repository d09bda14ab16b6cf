"""Reads and advances the one row that describes the whole history."""

from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.prices.models import PriceHistory
from certame.prices.prediction import Calibration

HISTORY_ID = 1
SELECT_STATE = select(PriceHistory.revision, PriceHistory.calibration)


class HistoryState(NamedTuple):
    revision: int
    calibration: Calibration


def load_history_state(session: Session) -> HistoryState:
    revision, calibration = session.execute(SELECT_STATE).first() or (0, None)
    return HistoryState(revision, Calibration(**calibration or {}))


def create_history(session: Session) -> None:
    """Store the row of an empty history, unless there is one."""
    session.execute(insert(PriceHistory).values(id=HISTORY_ID, revision=0).on_conflict_do_nothing())


def increase_revision(session: Session, award_count: int) -> None:
    session.execute(
        insert(PriceHistory)
        .values(id=HISTORY_ID, revision=award_count)
        .on_conflict_do_update(
            index_elements=[PriceHistory.id], set_={"revision": PriceHistory.revision + award_count}
        )
    )
