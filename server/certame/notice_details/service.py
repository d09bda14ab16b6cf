"""Reads one notice with its history."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.board.challenge_deadlines import load_challenge_fields
from certame.core.ports.attachments import AttachmentDownloader
from certame.notice_details.schemas import (
    DuplicateNotice,
    NoticeAttachment,
    NoticeDetail,
    NoticeEventResponse,
    NoticeFields,
)
from certame.notices.models import FILE_EVENT_TYPES, DetailRequest, Notice, NoticeEvent
from certame.notices.schemas import Attachment
from certame.notices.tenders import get_listed_notice

MAX_EVENT_COUNT = 200
MAX_DUPLICATE_COUNT = 20


def load_notice_detail(
    session: Session, downloader: AttachmentDownloader, org_id: UUID, notice_id: str
) -> NoticeDetail:
    """Return the tender's listed notice, and request its items and files if it has none."""
    notice = get_listed_notice(session, notice_id)
    if notice.item_count is None:
        session.execute(insert(DetailRequest).values(notice_id=notice.id).on_conflict_do_nothing())
    latest_events = session.scalars(
        select(NoticeEvent)
        .join(Notice)
        .where(Notice.tender_id == notice.tender_id)
        # The other records repeat the listed one's changes, but can have files that it lacks.
        .where((Notice.id == notice.id) | NoticeEvent.type.in_(FILE_EVENT_TYPES))
        .order_by(NoticeEvent.at.desc(), NoticeEvent.type.desc())
        .limit(MAX_EVENT_COUNT)
    ).all()
    duplicates = session.execute(
        select(Notice.id, Notice.portal, Notice.status, Notice.source_url)
        .where(Notice.tender_id == notice.tender_id, Notice.id != notice.id)
        .order_by(Notice.id)
        .limit(MAX_DUPLICATE_COUNT)
    )
    return NoticeDetail(
        **dict(NoticeFields.model_validate(notice))
        | load_challenge_fields(session, org_id, notice),
        attachments=[_build_attachment(downloader, values) for values in notice.attachments],
        events=[NoticeEventResponse.model_validate(event) for event in reversed(latest_events)],
        duplicates=[DuplicateNotice.model_validate(row) for row in duplicates],
    )


def _build_attachment(downloader: AttachmentDownloader, values: object) -> NoticeAttachment:
    attachment = Attachment.model_validate(values)
    is_downloadable = attachment.url is not None and downloader.can_download(attachment.url)
    return NoticeAttachment(**dict(attachment), is_downloadable=is_downloadable)
