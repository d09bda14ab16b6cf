from fastapi import APIRouter

from certame.core.dependencies import DatabaseSession
from certame.core.schemas import NoticeId
from certame.notices.paths import NOTICE_PATH
from certame.organizations.access import Editor, Reader
from certame.summaries import service
from certame.summaries.schemas import TenderSummaryResponse

router = APIRouter(tags=["summaries"])


@router.get(f"{NOTICE_PATH}/summary")
def get_tender_summary(
    notice_id: NoticeId, _member: Reader, session: DatabaseSession
) -> TenderSummaryResponse:
    return service.get_summary(session, notice_id)


@router.post(f"{NOTICE_PATH}/summary")
def request_tender_summary(
    notice_id: NoticeId, member: Editor, session: DatabaseSession
) -> TenderSummaryResponse:
    return service.request_summary(session, member.org_id, notice_id)
