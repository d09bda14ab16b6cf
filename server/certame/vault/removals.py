"""Keeps stored files consistent with the rows, since the file system has no rollback.

Every stored file has a Document, a DocumentVersion or a FileRemoval at each commit. The worker
removes what a failed or killed request left behind.
"""

from collections.abc import Collection, Iterable
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.settings import Settings
from certame.vault.key_check import record_key_use
from certame.vault.models import FileRemoval
from certame.vault.storage import create_file_key, remove_path

BATCH_SIZE = 100
REMOVAL_DELAY = timedelta(minutes=1)

logger = structlog.get_logger()


def reserve_file_key(session: Session, settings: Settings, org_id: UUID) -> str:
    """Return a key whose file the worker removes unless the next commit of `session` succeeds.

    This commits `session`, so call it before any other write.
    """
    # The server also starts while the database is down, and then has not verified its key.
    record_key_use(session, settings)
    removal = FileRemoval(file_key=create_file_key(org_id), due_at=get_now() + REMOVAL_DELAY)
    session.add(removal)
    session.commit()
    # The uncommitted delete also locks the row against the worker.
    session.delete(removal)
    session.flush()
    return removal.file_key


def commit_and_remove_files(
    session: Session, settings: Settings, file_keys: Collection[str]
) -> None:
    """Commit `session`, in which the rows of `file_keys` were deleted, then remove the files."""
    session.add_all(FileRemoval(file_key=file_key, due_at=get_now()) for file_key in file_keys)
    session.commit()
    _remove_files(session, settings, FileRemoval.file_key.in_(file_keys))


def commit_and_remove_organization_files(
    session: Session, settings: Settings, org_ids: Iterable[UUID]
) -> None:
    """Commit `session`, in which `org_ids` were deleted, then remove all of their files."""
    commit_and_remove_files(session, settings, [str(org_id) for org_id in org_ids])


def remove_due_files(session: Session, settings: Settings) -> int:
    return _remove_files(session, settings, FileRemoval.due_at <= get_now())


def _remove_files(session: Session, settings: Settings, condition: ColumnElement[bool]) -> int:
    removals = session.scalars(
        select(FileRemoval).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    ).all()
    for removal in removals:
        try:
            remove_path(settings, removal.file_key)
        except OSError as error:
            logger.error("file_removal_failed", file_key=removal.file_key, reason=str(error))
            removal.due_at = get_now() + REMOVAL_DELAY
        else:
            session.delete(removal)
    return len(removals)
