"""The notices of manual cards, which belong to one organization and are never listed."""

from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from certame.core.errors import NotFoundError
from certame.notices.models import Notice, Tender

# No portal's id starts with it, so the access check of a public notice needs no query.
PRIVATE_ID_PREFIX = "manual-"


def generate_private_id() -> str:
    return f"{PRIVATE_ID_PREFIX}{uuid4().hex}"


def check_notice_access(session: Session, org_id: UUID, notice_id: str) -> None:
    """Raise if `notice_id` names a private notice that is not the organization's."""
    if not notice_id.startswith(PRIVATE_ID_PREFIX):
        return
    if not session.scalar(select(exists().where(Notice.id == notice_id, Notice.org_id == org_id))):
        raise NotFoundError("notice", notice_id)


def delete_private_notice(session: Session, notice: Notice) -> None:
    session.execute(delete(Notice).filter_by(id=notice.id))
    session.execute(delete(Tender).filter_by(id=notice.tender_id))
