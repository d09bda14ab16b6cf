from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from certame.awards.models import ContractKind
from certame.core.edits import create_edit_model
from certame.core.schemas import InstantInput, RequestModel, ResponseModel, ShortText

# A reminder is not sent after the due time, so it needs a margin for the job and the push.
MIN_REMINDER_MINUTES = 5
MAX_REMINDER_MINUTES = 30 * 24 * 60
MAX_TERM_LENGTH = 365

ReminderMinutes = Annotated[int, Field(ge=MIN_REMINDER_MINUTES, le=MAX_REMINDER_MINUTES)]


class TaskFields(RequestModel):
    title: ShortText
    assignee_id: UUID | None = Field(default=None, description="Null reminds the whole team.")
    due_at: InstantInput | None = None
    reminder_minutes: ReminderMinutes | None = Field(
        default=None, description="How long before `due_at`. Null for no reminder."
    )
    is_done: bool = False


class TaskEdit(create_edit_model(TaskFields)):  # type: ignore[misc]
    """An omitted field keeps its value, and null clears it."""


class TermUnit(StrEnum):
    HOURS = "hours"
    BUSINESS_DAYS = "business_days"


class Term(RequestModel):
    starts_at: InstantInput = Field(description="The event from which the term runs.")
    length: int = Field(ge=1, le=MAX_TERM_LENGTH)
    unit: TermUnit


class TermEnd(ResponseModel):
    due_at: datetime
    holidays: list[date] = Field(description="The weekdays that were not counted.")


class PublishedContract(ResponseModel):
    id: str
    kind: ContractKind
    number: str | None
    start_date: date | None
    end_date: date
