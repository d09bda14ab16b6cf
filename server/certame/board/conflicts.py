"""Keeps what a user lost to a later action, until the user applies it again or discards it."""

from collections.abc import Collection, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from certame.board.field_changes import Action
from certame.board.history import CardValues
from certame.board.models import MoveConflict, Opportunity, Stage
from certame.board.queries import load_cards
from certame.board.schemas import ConflictValues, MoveConflictResponse
from certame.core.clock import get_now
from certame.core.errors import NotFoundError
from certame.core.pagination import Page, fetch_page


def record_conflict(
    session: Session,
    opportunity: Opportunity,
    loser: Action,
    winning_user_id: UUID | None,
    values: CardValues,
    *,
    lost_stage: Stage | None = None,
) -> None:
    """Add to the conflict of `loser`, which can lose its stage and each value separately."""
    if loser.user_id is None:
        return
    conflict = session.get(MoveConflict, loser.id) or MoveConflict(
        id=loser.id, opportunity_id=opportunity.id, user_id=loser.user_id
    )
    for field, value in values.items():
        setattr(conflict, field, value)
    conflict.to_stage = lost_stage or conflict.to_stage
    conflict.winning_stage = opportunity.stage
    conflict.winning_user_id = winning_user_id
    conflict.created_at = get_now()
    conflict.is_read = conflict.is_acknowledged = False
    session.add(conflict)


def find_pending_bid_value(
    session: Session, opportunity: Opportunity, action: Action, known_move_ids: Collection[UUID]
) -> Decimal | None:
    """Return the bid of a lost move that the author of `action` still saw on the card."""
    for conflict in _load_open_conflicts(session, opportunity, action):
        was_pending = conflict.id in known_move_ids or conflict.created_at > action.at
        if conflict.bid_value and conflict.to_stage and was_pending:
            return conflict.bid_value
    return None


def withdraw_conflicts(
    session: Session, opportunity: Opportunity, action: Action, *, is_stage_settled: bool
) -> None:
    """Close the conflicts of the author of `action` that no longer hold anything lost."""
    for conflict in _load_open_conflicts(session, opportunity, action):
        has_lost_value = any(
            getattr(conflict, name) not in (None, getattr(opportunity, name))
            for name in ("bid_value", "awarded_value", "reason")
        )
        has_lost_stage = conflict.to_stage is not None and not is_stage_settled
        if not (has_lost_value or has_lost_stage):
            conflict.is_acknowledged = True


def fetch_conflicts(
    session: Session, org_id: UUID, user_id: UUID, cursor: str | None, limit: int
) -> Page[MoveConflictResponse]:
    """Return the user's open conflicts, newest first."""
    page = fetch_page(
        session,
        select(MoveConflict)
        .join(Opportunity)
        .options(joinedload(MoveConflict.winning_user))
        .where(
            MoveConflict.user_id == user_id,
            ~MoveConflict.is_acknowledged,
            Opportunity.org_id == org_id,
        ),
        sort_columns=[MoveConflict.created_at, MoveConflict.id],
        cursor=cursor,
        create_item=lambda conflict: conflict,
        limit=limit,
    )
    card_ids = [conflict.opportunity_id for conflict in page.items]
    cards = {card.id: card for card in load_cards(session, org_id, card_ids)}
    items = [
        MoveConflictResponse(
            **{name: getattr(conflict, name) for name in ConflictValues.model_fields},
            winning_user_name=conflict.winning_user.name if conflict.winning_user else None,
            notice_title=card.notice.title,
            opportunity=card,
        )
        for conflict in page.items
        # A card can be deleted between the two statements.
        if (card := cards.get(conflict.opportunity_id))
    ]
    return Page(items=items, next_cursor=page.next_cursor)


def get_conflict(session: Session, org_id: UUID, user_id: UUID, conflict_id: UUID) -> MoveConflict:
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
    return conflict


def mark_conflict_read(session: Session, org_id: UUID, user_id: UUID, conflict_id: UUID) -> None:
    get_conflict(session, org_id, user_id, conflict_id).is_read = True


def acknowledge_conflict(session: Session, org_id: UUID, user_id: UUID, conflict_id: UUID) -> None:
    get_conflict(session, org_id, user_id, conflict_id).is_acknowledged = True


def _load_open_conflicts(
    session: Session, opportunity: Opportunity, action: Action
) -> Sequence[MoveConflict]:
    """Return the author's conflicts on the card, newest first."""
    statement = select(MoveConflict).filter_by(
        opportunity_id=opportunity.id, user_id=action.user_id, is_acknowledged=False
    )
    return session.scalars(statement.order_by(MoveConflict.created_at.desc())).all()
