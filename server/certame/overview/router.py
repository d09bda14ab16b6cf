from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from certame.accounts.authentication import CurrentUser
from certame.accounts.expensive_requests import EXPENSIVE
from certame.core.clock import get_now
from certame.core.dependencies import DatabaseSession
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from certame.core.schemas import InstantInput
from certame.overview import service
from certame.overview.schemas import OverviewCounts, OverviewPage, OverviewViewsRequest

router = APIRouter(prefix="/overview", tags=["overview"])

FeedVisitId = Annotated[
    UUID | None, Query(description="The views of this Feed visit do not count.")
]


@router.get("/matches")
def list_overview_matches(
    user: CurrentUser,
    session: DatabaseSession,
    org_id: UUID | None = None,
    as_of: Annotated[
        InstantInput | None, Query(description="Later views and matches do not change the list.")
    ] = None,
    visit_id: FeedVisitId = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> OverviewPage:
    """The matches that the user has not seen, in all their organizations, best first."""
    visit = service.Visit(as_of or get_now(), visit_id)
    return service.list_unseen_matches(session, user, org_id, visit, cursor, limit)


@router.get("/counts")
def count_overview_matches(
    user: CurrentUser, session: DatabaseSession, visit_id: FeedVisitId = None
) -> OverviewCounts:
    return service.count_unseen_matches(session, user.id, service.Visit(get_now(), visit_id))


@router.post("/views", status_code=status.HTTP_204_NO_CONTENT, dependencies=EXPENSIVE)
def mark_overview_seen(
    request: OverviewViewsRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    service.mark_matches_seen(session, user.id, request.org_id, request.as_of)
