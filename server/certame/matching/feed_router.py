from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from certame.core.clock import get_now
from certame.core.dependencies import DatabaseSession
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from certame.core.schemas import NoticeId
from certame.matching import feed, views
from certame.matching.feed_schemas import (
    AllMatchViewsRequest,
    FeedFilter,
    FeedOrder,
    MatchDetail,
    MatchPage,
    MatchStateRequest,
    MatchViewsRequest,
)
from certame.notice_details.schemas import NoticeItemResponse
from certame.notices.paths import NOTICE_PATH
from certame.organizations.access import Editor, Reader
from certame.organizations.frequent_reads import FrequentRead
from certame.reference.lookup import LookupQuery

router = APIRouter(tags=["matching"])


@router.get("/matches", response_model=MatchPage)
async def list_matches(
    run_read: FrequentRead,
    feed_filter: Annotated[FeedFilter, Query(alias="filter")] = FeedFilter.ALL,
    order: FeedOrder = FeedOrder.SCORE,
    visit_id: Annotated[UUID | None, Query(description="Its views do not count yet.")] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await run_read(
        lambda session, membership: feed.list_matches(
            session, membership, feed_filter, order, visit_id, cursor, limit
        )
    )


@router.post("/matches/views", status_code=204)
def mark_matches_seen(
    request: MatchViewsRequest, membership: Reader, session: DatabaseSession
) -> None:
    views.mark_seen(session, membership, request.match_ids, request.visit_id)


@router.post("/matches/views/all", status_code=204)
def mark_all_matches_seen(
    request: AllMatchViewsRequest, membership: Reader, session: DatabaseSession
) -> None:
    listed_at = request.listed_at or get_now()
    views.mark_all_seen(session, membership.user_id, [membership.org_id], listed_at)


@router.patch("/matches/{match_id}", status_code=204)
def set_match_state(
    match_id: UUID, request: MatchStateRequest, membership: Editor, session: DatabaseSession
) -> None:
    feed.set_match_state(session, membership.org_id, match_id, request.state)


@router.get(f"{NOTICE_PATH}/match")
def get_notice_match(
    notice_id: NoticeId, membership: Reader, session: DatabaseSession
) -> MatchDetail | None:
    return feed.find_notice_match(session, membership, notice_id)


@router.get(f"{NOTICE_PATH}/matched-items")
def list_matched_items(
    notice_id: NoticeId,
    membership: Reader,
    session: DatabaseSession,
    q: LookupQuery = "",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[NoticeItemResponse]:
    return feed.list_matched_items(session, membership.org_id, notice_id, q, cursor, limit)
