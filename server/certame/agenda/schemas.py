from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from certame.board.models import Stage
from certame.core.schemas import ResponseModel


class AgendaKind(StrEnum):
    PROPOSAL_DEADLINE = "proposal_deadline"
    CHALLENGE_DEADLINE = "challenge_deadline"
    DOCUMENT_EXPIRY = "document_expiry"
    TASK = "task"
    CONTRACT_END = "contract_end"
    REGISTER_END = "register_end"


class AgendaEntry(ResponseModel):
    id: str
    kind: AgendaKind
    org_id: UUID
    legal_name: str
    title: str = Field(description="The title of the notice or the document.")
    agency: str | None
    unit_name: str | None
    # The day in Brasília.
    due_date: date
    # Null when only the day is known.
    due_at: datetime | None
    opportunity_id: UUID | None
    document_id: UUID | None
    stage: Stage | None = Field(description="A submitted card's proposal deadline is its session.")
    task_id: UUID | None
    task_title: str | None
    assignee_name: str | None = Field(description="The assignee of the task.")


class CalendarSubscription(ResponseModel):
    is_active: bool
    created_at: datetime | None
    last_read_at: datetime | None


class CalendarAddress(ResponseModel):
    url: str = Field(description="Secret, and returned only once.")
