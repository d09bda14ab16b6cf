"""The stage rules, and the only function that changes a card's stage."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from certame.board.models import FINAL_STAGES, Opportunity, Stage, StageLog, StageLogKind
from certame.core.errors import ConflictError, InvalidInputError


class NoticeRevokedError(ConflictError):
    def __init__(self, notice_id: str) -> None:
        super().__init__("notice_revoked", f"Notice {notice_id!r} is revoked.")


def check_not_final(stage: Stage) -> None:
    if stage in FINAL_STAGES:
        raise ConflictError(
            "opportunity_final", f"Stage {stage} is final until an Owner reopens the card."
        )


def check_required_values(
    stage: Stage, bid_value: Decimal | None, awarded_value: Decimal | None
) -> None:
    if stage == Stage.SUBMITTED and bid_value is None:
        raise InvalidInputError("bid_value_required", "Stage submitted requires bid_value.")
    if stage == Stage.AWARDED and awarded_value is None:
        raise InvalidInputError("awarded_value_required", "Stage awarded requires awarded_value.")


def change_stage(
    session: Session,
    opportunity: Opportunity,
    to_stage: Stage,
    *,
    kind: StageLogKind,
    user_id: UUID | None,
    at: datetime,
    entry_id: UUID | None = None,
) -> StageLog:
    """Set the stage and append its log entry. The caller holds the lock on `opportunity`."""
    entry = StageLog(
        id=entry_id or uuid4(),
        opportunity_id=opportunity.id,
        kind=kind,
        from_stage=None if kind == StageLogKind.CREATED else opportunity.stage,
        to_stage=to_stage,
        by_user=user_id,
        at=at,
    )
    session.add(entry)
    opportunity.stage = to_stage
    opportunity.stage_changed_at = at
    opportunity.updated_at = at
    opportunity.reason = None
    return entry
