from typing import Annotated

from fastapi import APIRouter, Query

from certame.core.dependencies import DatabaseSession
from certame.core.schemas import NoticeId
from certame.notices.paths import NOTICE_PATH
from certame.organizations.access import Editor, Reader
from certame.summaries import page_search, service
from certame.summaries.schemas import PageSearchResponse, TenderSummaryResponse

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


@router.get(f"{NOTICE_PATH}/summary/search")
def search_tender_pages(
    notice_id: NoticeId,
    q: Annotated[str, Query(max_length=page_search.MAX_QUERY_LENGTH)],
    _member: Reader,
    session: DatabaseSession,
) -> PageSearchResponse:
    return page_search.search_pages(session, notice_id, q)
