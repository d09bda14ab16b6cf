from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from certame.core.edits import create_edit_model
from certame.core.schemas import RequestModel, ResponseModel, ShortText
from certame.summaries.schemas import RequiredDocument
from certame.vault.requirements import Requirement, RequirementState
from certame.vault.schemas import DocumentResponse


class ChecklistRequest(RequestModel):
    requirements: list[Requirement] = Field(max_length=50)


class ChecklistEdit(create_edit_model(ChecklistRequest)):  # type: ignore[misc]
    pass


class NamedLineRequest(RequestModel):
    name: ShortText


class DocumentChoice(RequestModel):
    # Null links the best document of the line's kind again.
    document_id: UUID | None


class ChecklistLine(ResponseModel):
    # The requirement, or the UUID of a named line.
    id: str
    requirement: Requirement
    name: str | None
    state: RequirementState
    is_pending: bool
    document: DocumentResponse | None
    is_document_chosen: bool
    # The last day on which this tender accepts the document.
    valid_until: date | None
    # The tender's maximum age, when it decides `valid_until` or there is no document.
    max_age_days: int | None
    # Where the tender demands the document.
    source: RequiredDocument | None


class ChecklistResponse(ResponseModel):
    # The record whose attachments the sources cite.
    notice_id: str
    proposal_deadline: datetime | None
    # An awarded, lost or dropped card has nothing pending.
    is_closed: bool
    # Whether the lines include what the tender demands. Otherwise some may be lacking.
    is_tender_read: bool
    # Most urgent first.
    lines: list[ChecklistLine]
    pending_count: int
    # Documents without a subtype, which could meet a missing line once they have one.
    unclassified_documents: list[DocumentResponse]


class ExpiryImpact(ResponseModel):
    # By document id: the open cards for which it is expired, or will be by the proposal deadline.
    opportunity_counts: dict[UUID, int]
