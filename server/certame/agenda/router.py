from fastapi import APIRouter

from certame.accounts.authentication import CurrentUser
from certame.agenda import service
from certame.agenda.schemas import AgendaEntry
from certame.core.dependencies import DatabaseSession
from certame.core.pagination import Cursor, Page

router = APIRouter(tags=["agenda"])


@router.get("/agenda")
def list_agenda(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[AgendaEntry]:
    return service.list_agenda(session, user.id, cursor)
