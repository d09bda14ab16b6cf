from sqlalchemy import Connection, func, select
from sqlalchemy.orm import Session


def acquire_advisory_lock(
    session: Session | Connection, name: str, *, is_shared: bool = False
) -> None:
    """Block until the lock `name` is available, and hold it until the transaction ends."""
    lock_function = func.pg_advisory_xact_lock_shared if is_shared else func.pg_advisory_xact_lock
    session.execute(select(lock_function(func.hashtextextended(name, 0))))
