from typing import Annotated

from fastapi import APIRouter, Query, Response

from certame.accounts.expensive_requests import EXPENSIVE
from certame.core.dependencies import DatabaseSession
from certame.core.downloads import build_download_headers
from certame.core.pagination import Page
from certame.organizations.access import Reader
from certame.organizations.frequent_reads import FrequentRead
from certame.search import buyers, export, service
from certame.search.query import MAX_QUERY_LENGTH
from certame.search.schemas import (
    Buyer,
    NoticeCount,
    NoticeFilters,
    NoticeSearchRequest,
    OrderedSearchRequest,
    SearchFilterOptions,
    SearchPage,
)
from certame.search.spelling import complete_text
from certame.spreadsheets.workbook import XLSX_MEDIA_TYPE

router = APIRouter(tags=["notices"])

TypedText = Annotated[str, Query(max_length=MAX_QUERY_LENGTH)]


@router.get("/notices", response_model=SearchPage)
async def search_notices(
    request: Annotated[NoticeSearchRequest, Query()], run_read: FrequentRead
) -> Response:
    return await run_read(lambda session, _member: service.search_notices(session, request))


@router.get("/notices/count")
def count_notices(
    filters: Annotated[NoticeFilters, Query()], _member: Reader, session: DatabaseSession
) -> NoticeCount:
    return service.count_notices(session, filters)


@router.get("/notices/completions")
def list_completions(_member: Reader, session: DatabaseSession, q: TypedText = "") -> Page[str]:
    """The text with its last word completed in each usual way."""
    return Page(items=complete_text(session.connection(), q), next_cursor=None)


@router.get("/notices/buyers")
def list_buyers(_member: Reader, session: DatabaseSession, q: TypedText = "") -> Page[Buyer]:
    """The agencies and buying units with that name, acronym, city, CNPJ or code."""
    return Page(items=buyers.find_buyers(session, q), next_cursor=None)


@router.get(
    "/notices/export",
    response_class=Response,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
    dependencies=EXPENSIVE,
)
def export_notices(
    request: Annotated[OrderedSearchRequest, Query()], reader: Reader, session: DatabaseSession
) -> Response:
    return Response(
        export.export_notices(session, request, reader.language),
        media_type=XLSX_MEDIA_TYPE,
        headers=build_download_headers("certame-search.xlsx"),
    )


@router.get("/notices/filter-options")
def get_search_filter_options(_member: Reader) -> SearchFilterOptions:
    return service.build_filter_options()
