"""The stage rules, and the only function that changes a card's stage."""

from sqlalchemy.orm import Session

from certame.board.field_changes import Action, FieldValue, set_field
from certame.board.models import FINAL_STAGES, CardField, Opportunity, Stage, StageLog, StageLogKind
from certame.core.errors import ConflictError, InvalidInputError


class NoticeRevokedError(ConflictError):
    def __init__(self, notice_id: str) -> None:
        super().__init__("notice_revoked", f"Notice {notice_id!r} is revoked.")


def check_not_final(stage: Stage) -> None:
    if stage in FINAL_STAGES:
        raise ConflictError(
            "opportunity_final", f"Stage {stage} is final until an Owner reopens the card."
        )


def check_required_values(stage: Stage, bid_value: FieldValue, awarded_value: FieldValue) -> None:
    if stage == Stage.SUBMITTED and bid_value is None:
        raise InvalidInputError("bid_value_required", "Stage submitted requires bid_value.")
    if stage == Stage.AWARDED and awarded_value is None:
        raise InvalidInputError("awarded_value_required", "Stage awarded requires awarded_value.")


def change_stage(
    session: Session,
    opportunity: Opportunity,
    to_stage: Stage,
    kind: StageLogKind,
    action: Action,
    reason: FieldValue = None,
) -> None:
    """Set the stage and its reason, and log both. The caller holds the lock on `opportunity`."""
    session.add(
        StageLog(
            id=action.id,
            opportunity_id=opportunity.id,
            kind=kind,
            from_stage=None if kind == StageLogKind.CREATED else opportunity.stage,
            to_stage=to_stage,
            by_user=action.user_id,
            at=action.at,
        )
    )
    opportunity.stage = to_stage
    opportunity.stage_changed_at = action.at
    opportunity.updated_at = action.at
    set_field(session, opportunity, CardField.REASON, reason, action)
