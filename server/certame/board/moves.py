"""Applies users' moves, which can arrive late, out of order or more than once."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.board.conflicts import clear_conflicts, record_conflict
from certame.board.models import (
    FINAL_STAGES,
    STAGES_WITH_REASON,
    MoveConflict,
    Opportunity,
    Stage,
    StageLog,
    StageLogKind,
)
from certame.board.revocations import drop_opportunity, is_tender_revoked
from certame.board.schemas import MoveCreate, MoveOutcome
from certame.board.service import get_opportunity
from certame.board.stages import (
    NoticeRevokedError,
    change_stage,
    check_not_final,
    check_required_values,
)
from certame.core.clock import get_now
from certame.core.errors import ConflictError


def apply_move(
    session: Session, org_id: UUID, user_id: UUID, opportunity_id: UUID, move: MoveCreate
) -> MoveOutcome:
    opportunity = get_opportunity(session, org_id, opportunity_id, for_update=True)
    entries = _fetch_stage_log(session, opportunity_id)
    if session.get(MoveConflict, move.id):
        return MoveOutcome.SUPERSEDED
    if any(entry.id == move.id for entry in entries):
        return MoveOutcome.APPLIED
    _check_move(session, opportunity, move)

    known_entries = [entry for entry in entries if entry.id in move.known_move_ids]
    # A move follows what its author had seen, whatever the clocks and network delays suggest.
    acted_at = max([correct_action_time(move), *(entry.at for entry in known_entries)])
    is_stage_change = move.to_stage != opportunity.stage
    if entries and acted_at < opportunity.updated_at:
        if is_stage_change:
            record_conflict(session, move.id, user_id, winner=entries[-1])
        return MoveOutcome.SUPERSEDED

    if is_stage_change:
        winner = change_stage(
            session,
            opportunity,
            move.to_stage,
            kind=StageLogKind.MOVED,
            user_id=user_id,
            at=acted_at,
            entry_id=move.id,
        )
        clear_conflicts(session, opportunity_id, user_id)
        if known_entries and entries[-1] not in known_entries and entries[-1].by_user:
            record_conflict(session, entries[-1].id, entries[-1].by_user, winner=winner)
    opportunity.updated_at = acted_at
    _copy_values(move, opportunity)
    return MoveOutcome.APPLIED


def correct_action_time(move: MoveCreate) -> datetime:
    """Return `acted_at` on the server's clock, and never in the future."""
    now = get_now()
    if move.acted_at is None:
        return now
    queue_duration = (move.sent_at or now) - move.acted_at
    return min(now, now - queue_duration)


def apply_reopening(session: Session, org_id: UUID, user_id: UUID, opportunity_id: UUID) -> None:
    """Return an awarded or lost card to its previous stage."""
    opportunity = get_opportunity(session, org_id, opportunity_id, for_update=True)
    if opportunity.stage not in FINAL_STAGES:
        raise ConflictError(
            "opportunity_not_final", f"Stage {opportunity.stage} cannot be reopened."
        )
    entries = _fetch_stage_log(session, opportunity_id)
    previous_stage = entries[-1].from_stage if entries else None
    change_stage(
        session,
        opportunity,
        previous_stage or Stage.MONITORING,
        kind=StageLogKind.REOPENED,
        user_id=user_id,
        at=get_now(),
    )
    # The notice can have been revoked while the card was final.
    if opportunity.stage != Stage.DROPPED and is_tender_revoked(session, opportunity.tender_id):
        drop_opportunity(session, opportunity)


def _check_move(session: Session, opportunity: Opportunity, move: MoveCreate) -> None:
    check_not_final(opportunity.stage)
    if opportunity.stage == Stage.DROPPED and is_tender_revoked(session, opportunity.tender_id):
        raise NoticeRevokedError(opportunity.notice.id)
    check_required_values(
        move.to_stage,
        move.bid_value or opportunity.bid_value,
        move.awarded_value or opportunity.awarded_value,
    )


def _copy_values(move: MoveCreate, opportunity: Opportunity) -> None:
    opportunity.bid_value = move.bid_value or opportunity.bid_value
    opportunity.awarded_value = move.awarded_value or opportunity.awarded_value
    if move.to_stage in STAGES_WITH_REASON:
        opportunity.reason = move.reason or opportunity.reason


def _fetch_stage_log(session: Session, opportunity_id: UUID) -> Sequence[StageLog]:
    return session.scalars(
        select(StageLog)
        .where(StageLog.opportunity_id == opportunity_id)
        .order_by(StageLog.sequence)
    ).all()
