from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, status

from certame.board import conflicts, moves, queries, service
from certame.board.dependencies import OpportunityId
from certame.board.models import Stage
from certame.board.schemas import (
    AssigneeFilter,
    BoardResponse,
    MoveConflictResponse,
    MoveCreate,
    MoveResponse,
    OpportunityCreate,
    OpportunityResponse,
    OpportunityUpdate,
)
from certame.core.dependencies import DatabaseSession
from certame.core.edits import EDIT_RESPONSES
from certame.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Cursor, Page, PageSize
from certame.core.schemas import NoticeId
from certame.organizations.access import Editor, Owner, Reader
from certame.organizations.frequent_reads import FrequentRead

router = APIRouter(tags=["board"])


@router.get("/board")
def get_board(
    reader: Reader,
    session: DatabaseSession,
    assignee: AssigneeFilter = None,
    opportunity_id: Annotated[list[UUID] | None, Query(max_length=MAX_PAGE_SIZE)] = None,
) -> BoardResponse:
    return queries.summarize_board(session, reader.org_id, assignee, opportunity_id or [])


@router.get("/opportunities", response_model=Page[OpportunityResponse])
async def list_opportunities(
    run_read: FrequentRead,
    stage: Stage | None = None,
    assignee: AssigneeFilter = None,
    notice_id: NoticeId | None = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    return await run_read(
        lambda session, reader: queries.fetch_board_cards(
            session,
            reader.org_id,
            stage=stage,
            assignee=assignee,
            notice_id=notice_id,
            cursor=cursor,
            limit=limit,
        )
    )


@router.post(
    "/opportunities",
    status_code=status.HTTP_201_CREATED,
    responses={200: {"model": OpportunityResponse, "description": "The tender's existing card"}},
)
def create_opportunity(
    body: OpportunityCreate, editor: Editor, session: DatabaseSession, response: Response
) -> OpportunityResponse:
    opportunity, is_new = service.add_opportunity(
        session, editor.org_id, editor.user_id, body.notice_id
    )
    if not is_new:
        response.status_code = status.HTTP_200_OK
    return queries.load_card(session, editor.org_id, opportunity.id)


@router.get("/opportunities/{opportunity_id}")
def get_opportunity(
    opportunity_id: OpportunityId, reader: Reader, session: DatabaseSession
) -> OpportunityResponse:
    return queries.load_card(session, reader.org_id, opportunity_id)


@router.patch("/opportunities/{opportunity_id}", responses=EDIT_RESPONSES)
def update_opportunity(
    opportunity_id: OpportunityId, body: OpportunityUpdate, editor: Editor, session: DatabaseSession
) -> OpportunityResponse:
    service.edit_opportunity(session, editor.org_id, editor.user_id, opportunity_id, body)
    return queries.load_card(session, editor.org_id, opportunity_id)


@router.delete("/opportunities/{opportunity_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_opportunity(
    opportunity_id: OpportunityId, editor: Editor, session: DatabaseSession
) -> None:
    service.remove_opportunity(session, editor.org_id, editor.user_id, opportunity_id)


@router.post("/opportunities/{opportunity_id}/moves")
def move_opportunity(
    opportunity_id: OpportunityId, body: MoveCreate, editor: Editor, session: DatabaseSession
) -> MoveResponse:
    outcome = moves.apply_move(session, editor.org_id, editor.user_id, opportunity_id, body)
    opportunity = queries.load_card(session, editor.org_id, opportunity_id)
    return MoveResponse(outcome=outcome, opportunity=opportunity)


@router.post("/opportunities/{opportunity_id}/reopen")
def reopen_opportunity(
    opportunity_id: OpportunityId, owner: Owner, session: DatabaseSession
) -> OpportunityResponse:
    moves.apply_reopening(session, owner.org_id, owner.user_id, opportunity_id)
    return queries.load_card(session, owner.org_id, opportunity_id)


@router.get("/move-conflicts")
def list_move_conflicts(
    reader: Reader,
    session: DatabaseSession,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MoveConflictResponse]:
    return conflicts.fetch_conflicts(session, reader.org_id, reader.user_id, cursor, limit)


@router.post("/move-conflicts/{conflict_id}/read", status_code=status.HTTP_204_NO_CONTENT)
def mark_move_conflict_read(conflict_id: UUID, editor: Editor, session: DatabaseSession) -> None:
    conflicts.mark_conflict_read(session, editor.org_id, editor.user_id, conflict_id)


@router.delete("/move-conflicts/{conflict_id}", status_code=status.HTTP_204_NO_CONTENT)
def acknowledge_move_conflict(conflict_id: UUID, editor: Editor, session: DatabaseSession) -> None:
    conflicts.acknowledge_conflict(session, editor.org_id, editor.user_id, conflict_id)
