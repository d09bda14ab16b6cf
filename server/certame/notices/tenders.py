"""Resolves the id of any notice to its tender."""

from sqlalchemy import ScalarSelect, bindparam, select
from sqlalchemy.orm import Session, aliased

from certame.core.errors import NotFoundError
from certame.notices.models import Notice, Tender

# Building an alias costs more than running these statements, so it is built once.
GIVEN_NOTICE = aliased(Notice)
LISTED_NOTICE_STATEMENT = (
    select(Notice)
    .join(Tender, Tender.notice_id == Notice.id)
    .join(GIVEN_NOTICE, GIVEN_NOTICE.tender_id == Tender.id)
    .where(GIVEN_NOTICE.id == bindparam("notice_id"))
)


def get_listed_notice(session: Session, notice_id: str) -> Notice:
    """Return the notice that currently represents the tender of `notice_id`."""
    notice = session.scalar(LISTED_NOTICE_STATEMENT, {"notice_id": notice_id})
    if notice is None:
        raise NotFoundError("notice", notice_id)
    return notice


def select_tender_id(notice_id: str) -> ScalarSelect[str]:
    return select(GIVEN_NOTICE.tender_id).where(GIVEN_NOTICE.id == notice_id).scalar_subquery()


def lock_tender(session: Session, notice_id: str) -> str:
    """Return the id of the tender, which cannot be merged or revoked until the commit.

    Call it before inserting a row that references the tender. The lock is on one notice, because
    ingestion locks all the notices of a tender before it changes the tender.
    """
    tender_id = session.scalar(
        select(Notice.tender_id).where(Notice.id == notice_id).with_for_update(read=True)
    )
    if tender_id is None:
        raise NotFoundError("notice", notice_id)
    return tender_id
