from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, func, select
from sqlalchemy.orm import Session


def acquire_advisory_lock(session: Session | Connection, name: str) -> None:
    """Block until the lock `name` is available, and hold it until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


@contextmanager
def try_advisory_lock(engine: Engine, name: str) -> Iterator[Connection | None]:
    """Yield the connection that holds the lock, or None if another one does."""
    key = func.hashtext(name)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        is_locked = bool(connection.scalar(select(func.pg_try_advisory_lock(key))))
        try:
            yield connection if is_locked else None
        finally:
            if is_locked and not connection.invalidated:
                connection.execute(select(func.pg_advisory_unlock(key)))
