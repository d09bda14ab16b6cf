from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from certame.board.dependencies import OpportunityId
from certame.board.schemas import TaskResponse
from certame.board.service import get_opportunity
from certame.core.dependencies import DatabaseSession
from certame.core.edits import EDIT_RESPONSES
from certame.core.pagination import Page
from certame.organizations.access import Editor, Reader
from certame.tasks import contracts, service
from certame.tasks.schemas import PublishedContract, TaskEdit, TaskFields, Term, TermEnd
from certame.tasks.terms import compute_term_end

router = APIRouter(tags=["tasks"])


@router.post("/opportunities/{opportunity_id}/tasks", status_code=status.HTTP_201_CREATED)
def create_task(
    opportunity_id: OpportunityId, body: TaskFields, editor: Editor, session: DatabaseSession
) -> TaskResponse:
    return service.add_task(session, editor.org_id, editor.user_id, opportunity_id, body)


@router.patch("/tasks/{task_id}", responses=EDIT_RESPONSES)
def update_task(
    task_id: UUID, body: TaskEdit, editor: Editor, session: DatabaseSession
) -> TaskResponse:
    return service.edit_task(session, editor.org_id, editor.user_id, task_id, body)


@router.delete("/tasks/{task_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_task(task_id: UUID, editor: Editor, session: DatabaseSession) -> None:
    service.remove_task(session, editor.org_id, task_id)


@router.get("/opportunities/{opportunity_id}/term-end")
def get_term_end(
    opportunity_id: OpportunityId,
    term: Annotated[Term, Query()],
    reader: Reader,
    session: DatabaseSession,
) -> TermEnd:
    """Count a term with the holidays of the card's buyer."""
    notice = get_opportunity(session, reader.org_id, opportunity_id).notice
    return compute_term_end(term, notice.uf, notice.municipality_code)


@router.get("/opportunities/{opportunity_id}/contracts")
def list_published_contracts(
    opportunity_id: OpportunityId, reader: Reader, session: DatabaseSession
) -> Page[PublishedContract]:
    return contracts.list_contracts(session, reader.org_id, opportunity_id)
