from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from certame.core.schemas import ResponseModel


class AgendaKind(StrEnum):
    PROPOSAL_DEADLINE = "proposal_deadline"
    CHALLENGE_DEADLINE = "challenge_deadline"
    DOCUMENT_EXPIRY = "document_expiry"


class AgendaEntry(ResponseModel):
    id: str
    kind: AgendaKind
    org_id: UUID
    legal_name: str
    title: str
    agency: str | None
    unit_name: str | None
    # The day in Brasília.
    due_date: date
    # Null when only the day is known.
    due_at: datetime | None
    opportunity_id: UUID | None
    document_id: UUID | None
