from fastapi import APIRouter

from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from certame.core.schemas import NoticeId
from certame.notice_details.items import list_items
from certame.notice_details.schemas import NoticeDetail, NoticeItemResponse
from certame.notice_details.service import load_notice_detail
from certame.notices.paths import NOTICE_PATH
from certame.organizations.access import Reader
from certame.reference.lookup import LookupQuery

router = APIRouter(tags=["notices"])


@router.get(f"{NOTICE_PATH}/items")
def list_notice_items(
    notice_id: NoticeId,
    _member: Reader,
    session: DatabaseSession,
    q: LookupQuery = "",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[NoticeItemResponse]:
    return list_items(session, notice_id, q, cursor, limit)


@router.get(NOTICE_PATH)
def get_notice(
    notice_id: NoticeId, member: Reader, session: DatabaseSession, services: AppServices
) -> NoticeDetail:
    return load_notice_detail(session, services.attachment_downloader, member.org_id, notice_id)
