"""Advisory locks of matching. Each lasts until the transaction ends, and none is global."""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from certame.core.locks import acquire_advisory_lock

# The first of the two keys of a batch's lock. The second is the id of its database process.
BATCH_LOCK_CLASS = 1
REGISTER_BATCH_SQL = text(f"SELECT pg_advisory_xact_lock({BATCH_LOCK_CLASS}, pg_backend_pid())")
# Each lock is released at once, or it would block the next batch of the same process.
WAIT_FOR_BATCHES_SQL = text(f"""
    SELECT pg_advisory_lock_shared({BATCH_LOCK_CLASS}, pid),
        pg_advisory_unlock_shared({BATCH_LOCK_CLASS}, pid)
    FROM pg_locks
    WHERE locktype = 'advisory' AND classid = {BATCH_LOCK_CLASS} AND objsubid = 2
        AND mode = 'ExclusiveLock'
        AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
""")


def lock_organization_matches(session: Session, org_id: UUID) -> None:
    """Wait for the organization's other changes of rule and rescores. A batch does not take it."""
    acquire_advisory_lock(session, f"matches:{org_id}")


def register_batch(session: Session) -> None:
    session.execute(REGISTER_BATCH_SQL)


def wait_for_running_batches(session: Session) -> None:
    """Return once the batches that are running now have ended. Later ones are not awaited."""
    session.execute(WAIT_FOR_BATCHES_SQL)
