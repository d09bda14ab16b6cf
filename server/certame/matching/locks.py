"""Advisory locks of matching. Each lasts until the transaction ends, and none is global."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, Text, cast, column, func, select, text
from sqlalchemy.orm import Session

from certame.core.locks import acquire_advisory_lock
from certame.notices.models import Notice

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
# Workers claim a backlog by the hash of the notice id. A lock per notice could exhaust
# PostgreSQL's lock table.
PARTITION_LOCK_CLASS = 2
PARTITION_COUNT = 1024
# Changes with each update of a row. Comparing it replaces a lock that would be held for long.
ROW_VERSION = cast(column("xmin"), Text)


def lock_organization_matches(session: Session, org_id: UUID) -> None:
    """Wait for the organization's other changes of rule and rescores. A batch does not take it."""
    acquire_advisory_lock(session, f"matches:{org_id}")


def register_batch(session: Session) -> None:
    session.execute(REGISTER_BATCH_SQL)


def wait_for_running_batches(session: Session) -> None:
    """Return once the batches that are running now have ended. Later ones are not awaited."""
    session.execute(WAIT_FOR_BATCHES_SQL)


def claim_backlog(
    session: Session, notices: Select[*tuple[Any, ...]], max_count: int
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return up to `max_count` rows of `notices` that no other worker has claimed. Lock no row."""
    partition = func.hashtext(Notice.id).bitwise_and(PARTITION_COUNT - 1).label("partition")
    ordered = notices.add_columns(partition).order_by(partition, Notice.published_at.desc())
    # Materializing sorts first, so that only the partitions of the returned rows are locked.
    backlog = ordered.cte().prefix_with("MATERIALIZED")
    is_claimed = func.pg_try_advisory_xact_lock(PARTITION_LOCK_CLASS, backlog.c.partition)
    return session.execute(select(backlog).where(is_claimed).limit(max_count)).all()
