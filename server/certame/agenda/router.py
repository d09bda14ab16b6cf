from fastapi import APIRouter, Request, Response, status

from certame.accounts.authentication import CurrentUser
from certame.agenda import service, subscriptions
from certame.agenda.schemas import AgendaEntry, CalendarAddress, CalendarSubscription
from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.pagination import Cursor, Page

router = APIRouter(tags=["agenda"])


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("/agenda")
def list_agenda(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[AgendaEntry]:
    return service.list_agenda(session, user.id, cursor)


@router.get("/agenda/today")
def list_today_agenda(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[AgendaEntry]:
    """What is due today or overdue, and the documents that expire within a week."""
    return service.list_today(session, user.id, cursor)


@router.get("/agenda/subscription")
def get_calendar_subscription(user: CurrentUser, session: DatabaseSession) -> CalendarSubscription:
    return subscriptions.describe_subscription(session, user.id)


@router.post("/agenda/subscription", status_code=status.HTTP_201_CREATED)
def create_calendar_subscription(
    user: CurrentUser, session: DatabaseSession, services: AppServices
) -> CalendarAddress:
    """Revokes the previous address."""
    return subscriptions.issue_address(session, services.settings, user.id)


@router.delete("/agenda/subscription", status_code=status.HTTP_204_NO_CONTENT)
def delete_calendar_subscription(user: CurrentUser, session: DatabaseSession) -> None:
    subscriptions.revoke_address(session, user.id)


@router.get(subscriptions.CALENDAR_PATH, response_class=CalendarResponse)
def get_calendar(token: str, request: Request, session: DatabaseSession) -> CalendarResponse:
    client_host = request.client.host if request.client else None
    return CalendarResponse(
        subscriptions.read_calendar(session, token, client_host),
        headers={"Cache-Control": "no-store", "X-Robots-Tag": "noindex"},
    )
