"""Applies users' moves, which can arrive late, out of order or more than once.

The stage and each value are decided apart: the action that was made last wins, and the loser's
author gets a conflict.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.board.conflicts import (
    find_pending_bid_value,
    record_conflict,
    withdraw_conflicts,
)
from certame.board.field_changes import Action, create_action, set_field
from certame.board.history import CardValues, History, load_history
from certame.board.models import (
    FINAL_STAGES,
    STAGES_WITH_REASON,
    CardField,
    MoveConflict,
    Opportunity,
    Stage,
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
from certame.core.errors import ConflictError


def apply_move(
    session: Session, org_id: UUID, user_id: UUID, opportunity_id: UUID, move: MoveCreate
) -> MoveOutcome:
    opportunity = get_opportunity(session, org_id, opportunity_id, for_update=True)
    history = load_history(session, opportunity_id)
    if outcome := _find_earlier_outcome(session, history, move.id):
        return outcome
    # A move follows what its author had seen, whatever the clocks and network delays suggest.
    acted_at = max([move.get_action_time(), *history.list_action_times(move.known_move_ids)])
    action = Action(move.id, user_id, acted_at)
    values = _collect_values(session, opportunity, history, move, action)
    _check_move(session, opportunity, move.to_stage, values)

    is_latest = not history.entries or acted_at >= opportunity.updated_at
    is_stage_change = move.to_stage != opportunity.stage
    if is_stage_change and not is_latest:
        winner_id = history.entries[-1].by_user
        record_conflict(session, opportunity, action, winner_id, values, lost_stage=move.to_stage)
        return MoveOutcome.SUPERSEDED

    if is_stage_change:
        # A reason belongs to its stage, so it does not compete with the previous stage's.
        reason = values.pop(CardField.REASON, None)
        change_stage(session, opportunity, move.to_stage, StageLogKind.MOVED, action, reason)
    if is_latest:
        opportunity.updated_at = acted_at
    _apply_values(session, opportunity, history, move, action, values)
    check_required_values(opportunity.stage, opportunity.bid_value, opportunity.awarded_value)
    withdraw_conflicts(session, opportunity, action, is_stage_settled=is_latest)
    if is_stage_change:
        _report_replaced_move(session, opportunity, history, move, action)
    return MoveOutcome.APPLIED if is_latest else MoveOutcome.SUPERSEDED


def apply_reopening(session: Session, org_id: UUID, user_id: UUID, opportunity_id: UUID) -> None:
    """Return an awarded or lost card to its previous stage."""
    opportunity = get_opportunity(session, org_id, opportunity_id, for_update=True)
    if opportunity.stage not in FINAL_STAGES:
        raise ConflictError(
            "opportunity_not_final", f"Stage {opportunity.stage} cannot be reopened."
        )
    entries = load_history(session, opportunity_id).entries
    previous_stage = (entries[-1].from_stage if entries else None) or Stage.MONITORING
    change_stage(
        session, opportunity, previous_stage, StageLogKind.REOPENED, create_action(user_id)
    )
    # The notice can have been revoked while the card was final.
    if opportunity.stage != Stage.DROPPED and is_tender_revoked(session, opportunity.tender_id):
        drop_opportunity(session, opportunity)


def _find_earlier_outcome(session: Session, history: History, move_id: UUID) -> MoveOutcome | None:
    if history.list_action_times([move_id]):
        return MoveOutcome.APPLIED
    return MoveOutcome.SUPERSEDED if session.get(MoveConflict, move_id) else None


def _collect_values(
    session: Session, opportunity: Opportunity, history: History, move: MoveCreate, action: Action
) -> CardValues:
    """Return the values that the author expects on the card after `move`."""
    values: CardValues = {
        field: value
        for field in (CardField.BID_VALUE, CardField.AWARDED_VALUE, CardField.REASON)
        if (value := getattr(move, field))
    }
    if move.undoes_move_id:
        values |= history.get_undo_values(move.undoes_move_id)
    elif not (opportunity.bid_value or move.bid_value) and (
        bid_value := find_pending_bid_value(session, opportunity, action, move.known_move_ids)
    ):
        values[CardField.BID_VALUE] = bid_value
    if move.to_stage not in STAGES_WITH_REASON:
        values.pop(CardField.REASON, None)
    return values


def _check_move(
    session: Session, opportunity: Opportunity, to_stage: Stage, values: CardValues
) -> None:
    check_not_final(opportunity.stage)
    if opportunity.stage == Stage.DROPPED and is_tender_revoked(session, opportunity.tender_id):
        raise NoticeRevokedError(opportunity.notice.id)
    check_required_values(
        to_stage,
        values.get(CardField.BID_VALUE, opportunity.bid_value),
        values.get(CardField.AWARDED_VALUE, opportunity.awarded_value),
    )


def _apply_values(
    session: Session,
    opportunity: Opportunity,
    history: History,
    move: MoveCreate,
    action: Action,
    values: CardValues,
) -> None:
    for field, value in values.items():
        current_value = getattr(opportunity, field)
        if value == current_value:
            continue
        change = history.find_last_change(field)
        is_from_sheet = field == CardField.BID_VALUE and opportunity.is_bid_from_sheet
        if is_from_sheet or (change and change.at > action.at):
            winner_id = change.by_user if change else None
            record_conflict(session, opportunity, action, winner_id, {field: value})
            continue
        set_field(session, opportunity, field, value, action)
        if change and current_value is not None and _is_unseen(move, change.action_id):
            loser = Action(change.action_id, change.by_user, change.at)
            record_conflict(session, opportunity, loser, action.user_id, {field: current_value})


def _report_replaced_move(
    session: Session, opportunity: Opportunity, history: History, move: MoveCreate, action: Action
) -> None:
    if history.entries and _is_unseen(move, history.entries[-1].id):
        entry = history.entries[-1]
        loser = Action(entry.id, entry.by_user, entry.at)
        values = history.get_new_values(entry.id)
        record_conflict(
            session, opportunity, loser, action.user_id, values, lost_stage=entry.to_stage
        )


def _is_unseen(move: MoveCreate, action_id: UUID) -> bool:
    """A client that sends no `known_move_ids` is taken to have seen everything."""
    return bool(move.known_move_ids) and action_id not in move.known_move_ids
