from fastapi import APIRouter

from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.schemas import NoticeId
from certame.notice_details.schemas import NoticeDetail
from certame.notice_details.service import load_notice_detail
from certame.notices.paths import NOTICE_PATH
from certame.organizations.access import Reader

router = APIRouter(tags=["notices"])


@router.get(NOTICE_PATH)
def get_notice(
    notice_id: NoticeId, member: Reader, session: DatabaseSession, services: AppServices
) -> NoticeDetail:
    return load_notice_detail(session, services.attachment_downloader, member.org_id, notice_id)
