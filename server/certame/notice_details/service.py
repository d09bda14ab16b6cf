"""Reads one notice with its history."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from certame.board.challenge_deadlines import build_user_fields
from certame.board.models import Opportunity
from certame.core.database import build_any_condition
from certame.core.errors import NotFoundError
from certame.core.json_rows import build_json_array, build_json_object, list_schema_columns
from certame.core.ports.attachments import AttachmentDownloader
from certame.notice_details.schemas import NoticeDetail, NoticeEventResponse
from certame.notices.models import FILE_EVENT_TYPES, DetailRequest, Notice, NoticeEvent
from certame.notices.tenders import LISTED_NOTICE_STATEMENT

MAX_EVENT_COUNT = 200
MAX_DUPLICATE_COUNT = 20

RECORD = aliased(Notice)
LATEST_EVENTS = (
    select(*list_schema_columns(NoticeEvent, NoticeEventResponse))
    .join(RECORD, RECORD.id == NoticeEvent.notice_id)
    .where(RECORD.tender_id == Notice.tender_id)
    # The other records repeat the listed one's changes, but can have files that it lacks.
    .where((RECORD.id == Notice.id) | build_any_condition(NoticeEvent.type, FILE_EVENT_TYPES))
    .order_by(NoticeEvent.at.desc(), NoticeEvent.type.desc())
    .limit(MAX_EVENT_COUNT)
)
DUPLICATES = (
    select(RECORD.id, RECORD.portal, RECORD.status, RECORD.source_url)
    .where(RECORD.tender_id == Notice.tender_id, RECORD.id != Notice.id)
    .order_by(RECORD.id)
    .limit(MAX_DUPLICATE_COUNT)
)
DETAIL_STATEMENT = LISTED_NOTICE_STATEMENT.with_only_columns(
    build_json_object(
        *list_schema_columns(Notice, NoticeDetail),
        is_manual=Notice.org_id.is_not(None),
        events=build_json_array(LATEST_EVENTS),
        duplicates=build_json_array(DUPLICATES),
    ),
    select(Opportunity.challenge_deadline)
    .where(Opportunity.org_id == bindparam("org_id"), Opportunity.tender_id == Notice.tender_id)
    .scalar_subquery(),
    maintain_column_froms=True,
)


def load_notice_detail(
    session: Session, downloader: AttachmentDownloader, org_id: UUID, notice_id: str
) -> NoticeDetail:
    """Return the tender's listed notice, and request its items and files if it has none."""
    row = session.execute(DETAIL_STATEMENT, {"org_id": org_id, "notice_id": notice_id}).first()
    if row is None:
        raise NotFoundError("notice", notice_id)
    fields, user_deadline = row
    if fields["item_count"] is None:
        request = insert(DetailRequest).values(notice_id=fields["id"])
        session.execute(request.on_conflict_do_nothing())
    fields["events"].reverse()
    for attachment in fields["attachments"]:
        url = attachment["url"]
        attachment["is_downloadable"] = url is not None and downloader.can_download(url)
    return NoticeDetail.model_validate(fields | build_user_fields(user_deadline))
