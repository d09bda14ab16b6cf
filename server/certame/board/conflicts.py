"""Records which move lost a conflict, until the app has told its author."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Bundle, Session

from certame.accounts.models import User
from certame.board.models import MoveConflict, Opportunity, StageLog
from certame.board.schemas import MoveConflictResponse
from certame.core.errors import NotFoundError
from certame.core.pagination import Page, fetch_page
from certame.notices.models import Notice


def record_conflict(session: Session, move_id: UUID, user_id: UUID, *, winner: StageLog) -> None:
    session.execute(
        insert(MoveConflict)
        .values(
            id=move_id,
            opportunity_id=winner.opportunity_id,
            user_id=user_id,
            winning_move_id=winner.id,
        )
        .on_conflict_do_nothing()
    )


def clear_conflicts(session: Session, opportunity_id: UUID, user_id: UUID) -> None:
    """Withdraw the user's earlier losses on a card, once a later move of that user has won."""
    session.execute(
        update(MoveConflict)
        .where(MoveConflict.opportunity_id == opportunity_id, MoveConflict.user_id == user_id)
        .values(is_acknowledged=True)
    )


def fetch_conflicts(
    session: Session, org_id: UUID, user_id: UUID, cursor: str | None
) -> Page[MoveConflictResponse]:
    conflict: Bundle[object] = Bundle(
        "conflict",
        MoveConflict.id,
        MoveConflict.opportunity_id,
        Notice.title.label("notice_title"),
        StageLog.to_stage.label("winning_stage"),
        User.name.label("winning_user_name"),
    )
    statement = (
        select(conflict)
        .join_from(MoveConflict, Opportunity)
        .join(Opportunity.notice)
        .join(StageLog, StageLog.id == MoveConflict.winning_move_id)
        .outerjoin(User, User.id == StageLog.by_user)
        .where(
            MoveConflict.user_id == user_id,
            ~MoveConflict.is_acknowledged,
            Opportunity.org_id == org_id,
        )
    )
    return fetch_page(
        session,
        statement,
        sort_columns=[MoveConflict.id],
        cursor=cursor,
        create_item=MoveConflictResponse.model_validate,
    )


def acknowledge_conflict(session: Session, org_id: UUID, user_id: UUID, conflict_id: UUID) -> None:
    conflict = session.scalar(
        select(MoveConflict)
        .join(Opportunity)
        .where(
            MoveConflict.id == conflict_id,
            MoveConflict.user_id == user_id,
            Opportunity.org_id == org_id,
        )
    )
    if conflict is None:
        raise NotFoundError("move_conflict", conflict_id)
    conflict.is_acknowledged = True
