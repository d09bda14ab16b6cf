from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy.orm import Session, sessionmaker


@dataclass(frozen=True)
class Job:
    """An idempotent function that the worker calls every `interval_seconds`."""

    name: str
    interval_seconds: float
    run: Callable[[], object]


def process_batches(
    session_factory: sessionmaker[Session], process_batch: Callable[[Session], int]
) -> int:
    """Call `process_batch`, in one transaction per call, until it returns 0. Return the total."""
    total_count = 0
    while True:
        with session_factory.begin() as session:
            row_count = process_batch(session)
        if row_count == 0:
            return total_count
        total_count += row_count
