from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from certame.board.models import Stage, StageLogKind
from certame.core.schemas import (
    InstantInput,
    Money,
    MoneyInput,
    NoticeId,
    RequestModel,
    ResponseModel,
)
from certame.notices.schemas import NoticeSummary

MAX_REASON_LENGTH = 500
MAX_KNOWN_MOVE_COUNT = 100

PositiveMoneyInput = Annotated[MoneyInput, Field(gt=0)]
Reason = Annotated[str, StringConstraints(max_length=MAX_REASON_LENGTH)]
# A user id, or "none" for the cards without an assignee.
AssigneeFilter = UUID | Literal["none"] | None


class OpportunityCreate(RequestModel):
    notice_id: NoticeId


class OpportunityUpdate(RequestModel):
    """An omitted field keeps its value, and null clears it."""

    assignee_id: UUID | None = None
    bid_value: PositiveMoneyInput | None = None
    awarded_value: PositiveMoneyInput | None = None
    reason: Reason | None = None


class MoveCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="A repeated id changes nothing.")
    to_stage: Stage
    bid_value: PositiveMoneyInput | None = None
    awarded_value: PositiveMoneyInput | None = None
    reason: Reason | None = None
    acted_at: InstantInput | None = Field(
        default=None, description="When the user moved the card, by the client's clock."
    )
    sent_at: InstantInput | None = Field(
        default=None, description="When this request was sent, by the client's clock."
    )
    known_move_ids: list[UUID] = Field(
        default=[],
        max_length=MAX_KNOWN_MOVE_COUNT,
        description="The latest stage log entries and queued moves that the client had.",
    )


class StageLogResponse(ResponseModel):
    id: UUID
    opportunity_id: UUID
    kind: StageLogKind
    from_stage: Stage | None
    to_stage: Stage
    by_user: UUID | None
    by_user_name: str | None
    at: datetime


class MergedCardResponse(ResponseModel):
    """The last values of a card that was merged into this one."""

    id: UUID
    stage: Stage
    assignee_name: str | None
    bid_value: Money | None
    awarded_value: Money | None
    reason: str | None
    merged_at: datetime


class OpportunityResponse(ResponseModel):
    """A card with all of its detail, so that a cached column can open it offline."""

    id: UUID
    org_id: UUID
    notice_id: str
    notice: NoticeSummary
    stage: Stage
    assignee_id: UUID | None
    assignee_name: str | None
    bid_value: Money | None
    awarded_value: Money | None
    reason: str | None
    score: int | None
    required_doc_types: list[str]
    pending_document_count: int
    stage_log: list[StageLogResponse] = Field(description="Oldest entry first.")
    merged_cards: list[MergedCardResponse]
    stage_changed_at: datetime
    updated_at: datetime


class MoveOutcome(StrEnum):
    APPLIED = "applied"
    SUPERSEDED = "superseded"


class MoveResponse(ResponseModel):
    outcome: MoveOutcome
    opportunity: OpportunityResponse


class MoveConflictResponse(ResponseModel):
    id: UUID
    opportunity_id: UUID
    notice_title: str
    winning_stage: Stage
    winning_user_name: str | None


class BoardColumn(ResponseModel):
    stage: Stage
    count: int
    total_value: Money


class BoardResponse(ResponseModel):
    columns: list[BoardColumn]
