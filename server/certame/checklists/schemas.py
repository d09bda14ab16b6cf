from datetime import datetime
from uuid import UUID

from pydantic import Field

from certame.core.edits import create_edit_model
from certame.core.schemas import RequestModel, ResponseModel
from certame.vault.requirements import Requirement, RequirementState
from certame.vault.schemas import DocumentResponse


class ChecklistRequest(RequestModel):
    requirements: list[Requirement] = Field(max_length=50)


class ChecklistEdit(create_edit_model(ChecklistRequest)):  # type: ignore[misc]
    pass


class ChecklistLine(ResponseModel):
    requirement: Requirement
    state: RequirementState
    document: DocumentResponse | None


class ChecklistResponse(ResponseModel):
    proposal_deadline: datetime | None
    # Most urgent first.
    lines: list[ChecklistLine]
    pending_count: int
    # Documents without a subtype, which could meet a missing line once they have one.
    unclassified_documents: list[DocumentResponse]


class ExpiryImpact(ResponseModel):
    # By document id: the open cards for which it is expired, or will be by the proposal deadline.
    opportunity_counts: dict[UUID, int]
