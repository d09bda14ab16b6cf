from typing import Annotated

from fastapi import APIRouter, Query

from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from certame.core.schemas import NoticeId
from certame.notices.paths import NOTICE_PATH
from certame.organizations.access import Reader
from certame.reference.lookup import LookupQuery
from certame.search import details, items, service
from certame.search.schemas import (
    NoticeCount,
    NoticeDetail,
    NoticeFilters,
    NoticeItemResponse,
    NoticeSearchRequest,
    SearchFilterOptions,
    SearchResult,
)

router = APIRouter(tags=["notices"])


@router.get("/notices")
def search_notices(
    request: Annotated[NoticeSearchRequest, Query()], _member: Reader, session: DatabaseSession
) -> Page[SearchResult]:
    return service.search_notices(session, request)


@router.get("/notices/count")
def count_notices(
    filters: Annotated[NoticeFilters, Query()], _member: Reader, session: DatabaseSession
) -> NoticeCount:
    return service.count_notices(session, filters)


@router.get("/notices/filter-options")
def get_search_filter_options(_member: Reader) -> SearchFilterOptions:
    return service.build_filter_options()


@router.get(NOTICE_PATH)
def get_notice(
    notice_id: NoticeId, _member: Reader, session: DatabaseSession, services: AppServices
) -> NoticeDetail:
    return details.load_notice_detail(session, services.attachment_downloader, notice_id)


@router.get(f"{NOTICE_PATH}/items")
def list_notice_items(
    notice_id: NoticeId,
    _member: Reader,
    session: DatabaseSession,
    q: LookupQuery = "",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[NoticeItemResponse]:
    return items.list_items(session, notice_id, q, cursor, limit)
