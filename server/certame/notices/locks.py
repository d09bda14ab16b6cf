from sqlalchemy.orm import Session

from certame.core.locks import acquire_advisory_lock


def lock_notice_writes(session: Session) -> None:
    """Wait for other writers, because two could each insert and list a record of one tender."""
    acquire_advisory_lock(session, "notice_writes")
