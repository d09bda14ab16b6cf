from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from certame.accounts.authentication import CurrentUser
from certame.core.clock import get_now
from certame.core.dependencies import DatabaseSession
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from certame.core.schemas import InstantInput
from certame.overview import service
from certame.overview.schemas import OverviewCounts, OverviewPage, OverviewViewsRequest

router = APIRouter(prefix="/overview", tags=["overview"])


@router.get("/matches")
def list_overview_matches(
    user: CurrentUser,
    session: DatabaseSession,
    org_id: UUID | None = None,
    as_of: Annotated[
        InstantInput | None, Query(description="Later views and matches do not change the list.")
    ] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> OverviewPage:
    """The matches that the user has not seen, in all their organizations, best first."""
    return service.list_unseen_matches(session, user, org_id, as_of or get_now(), cursor, limit)


@router.get("/counts")
def count_overview_matches(user: CurrentUser, session: DatabaseSession) -> OverviewCounts:
    return service.count_unseen_matches(session, user.id)


@router.post("/views", status_code=status.HTTP_204_NO_CONTENT)
def mark_overview_seen(
    request: OverviewViewsRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    service.mark_matches_seen(session, user.id, request.org_id, request.as_of)
