from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from certame.board.models import CardField, Stage, StageLogKind
from certame.core.edits import create_edit_model
from certame.core.queued_requests import QueuedRequest
from certame.core.schemas import (
    DateInput,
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


class OpportunityFields(RequestModel):
    assignee_id: UUID | None = None
    bid_value: PositiveMoneyInput | None = None
    awarded_value: PositiveMoneyInput | None = None
    reason: Reason | None = None
    challenge_deadline: InstantInput | None = None
    contract_end_date: DateInput | None = None


class OpportunityUpdate(create_edit_model(OpportunityFields)):  # type: ignore[misc]
    """An omitted field keeps its value, and null clears it."""


class MoveCreate(QueuedRequest):
    id: UUID = Field(default_factory=uuid4, description="A repeated id changes nothing.")
    to_stage: Stage
    bid_value: PositiveMoneyInput | None = None
    awarded_value: PositiveMoneyInput | None = None
    reason: Reason | None = None
    known_move_ids: list[UUID] = Field(
        default=[],
        max_length=MAX_KNOWN_MOVE_COUNT,
        description="The ids of the latest stage log entries and queued moves that the client had, "
        "and the `action_id` of its latest field changes.",
    )
    undoes_move_id: UUID | None = Field(
        default=None, description="Restores the values that this move replaced."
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


class FieldChangeResponse(ResponseModel):
    id: UUID
    action_id: UUID = Field(description="For a move, the id of its stage log entry.")
    field: CardField
    old_value: str | None
    new_value: str | None
    old_assignee_name: str | None
    new_assignee_name: str | None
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


class TaskResponse(ResponseModel):
    id: UUID
    opportunity_id: UUID
    title: str
    assignee_id: UUID | None
    assignee_name: str | None
    due_at: datetime | None
    reminder_minutes: int | None
    is_done: bool
    completed_at: datetime | None
    completed_by_name: str | None
    created_by: UUID | None


class OpportunityResponse(ResponseModel):
    """A card with all of its detail, so that a cached column can open it offline."""

    id: UUID
    org_id: UUID
    notice_id: str
    notice: NoticeSummary
    is_manual: bool = Field(description="Whether a member typed `notice`, which no portal has.")
    stage: Stage
    assignee_id: UUID | None
    assignee_name: str | None
    bid_value: Money | None
    is_bid_from_sheet: bool = Field(description="Only the price sheet changes `bid_value` then.")
    awarded_value: Money | None
    reason: str | None
    challenge_deadline: datetime | None = Field(
        description="The date that a member set. `notice` has the one that applies."
    )
    contract_end_date: date | None
    score: int | None
    required_doc_types: list[str]
    pending_document_count: int
    # Whether the checklist has what the tender demands. Otherwise it may lack lines.
    is_tender_read: bool
    stage_log: list[StageLogResponse] = Field(description="Oldest entry first.")
    field_changes: list[FieldChangeResponse] = Field(description="Oldest change first.")
    merged_cards: list[MergedCardResponse]
    tasks: list[TaskResponse] = Field(description="By due time, with undated tasks last.")
    stage_changed_at: datetime
    updated_at: datetime


class MoveOutcome(StrEnum):
    APPLIED = "applied"
    SUPERSEDED = "superseded"


class MoveResponse(ResponseModel):
    outcome: MoveOutcome
    opportunity: OpportunityResponse


class ConflictValues(ResponseModel):
    id: UUID
    opportunity_id: UUID
    to_stage: Stage | None = Field(description="Null if only values were lost.")
    bid_value: Money | None
    awarded_value: Money | None
    reason: str | None
    winning_stage: Stage
    created_at: datetime
    is_read: bool


class MoveConflictResponse(ConflictValues):
    """What the user typed and lost, beside the card as it is now."""

    notice_title: str
    winning_user_name: str | None
    opportunity: OpportunityResponse


class BoardColumn(ResponseModel):
    stage: Stage
    count: int
    total_value: Money


class CountedCard(ResponseModel):
    id: UUID
    stage: Stage
    value: Money


class BoardResponse(ResponseModel):
    columns: list[BoardColumn]
    counted_cards: list[CountedCard] = Field(
        description="How `columns` counts each requested `opportunity_id`."
    )
