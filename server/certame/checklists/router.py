from uuid import UUID

from fastapi import APIRouter

from certame.board.dependencies import OpportunityId
from certame.checklists import service
from certame.checklists.schemas import (
    ChecklistEdit,
    ChecklistRequest,
    ChecklistResponse,
    DocumentChoice,
    ExpiryImpact,
    NamedLineRequest,
)
from certame.core.dependencies import DatabaseSession
from certame.organizations.access import Editor, Reader
from certame.vault.requirements import Requirement

router = APIRouter(tags=["checklists"])


@router.get("/opportunities/{opportunity_id}/checklist")
def get_checklist(
    opportunity_id: OpportunityId, member: Reader, session: DatabaseSession
) -> ChecklistResponse:
    return service.get_checklist(session, member.org_id, opportunity_id)


@router.put("/opportunities/{opportunity_id}/checklist")
def replace_requirements(
    opportunity_id: OpportunityId, body: ChecklistRequest, member: Editor, session: DatabaseSession
) -> ChecklistResponse:
    return service.replace_requirements(session, member.org_id, opportunity_id, body.requirements)


@router.patch("/opportunities/{opportunity_id}/checklist")
def edit_requirements(
    opportunity_id: OpportunityId, body: ChecklistEdit, member: Editor, session: DatabaseSession
) -> ChecklistResponse:
    return service.edit_requirements(session, member.org_id, opportunity_id, body)


@router.post("/opportunities/{opportunity_id}/checklist")
def add_requirements(
    opportunity_id: OpportunityId, body: ChecklistRequest, member: Editor, session: DatabaseSession
) -> ChecklistResponse:
    return service.add_requirements(session, member.org_id, opportunity_id, body.requirements)


@router.post("/opportunities/{opportunity_id}/checklist/lines")
def add_named_line(
    opportunity_id: OpportunityId, body: NamedLineRequest, member: Editor, session: DatabaseSession
) -> ChecklistResponse:
    return service.add_named_line(session, member.org_id, opportunity_id, body.name)


@router.put("/opportunities/{opportunity_id}/checklist/lines/{line_id}")
def choose_line_document(
    opportunity_id: OpportunityId,
    line_id: Requirement | UUID,
    body: DocumentChoice,
    member: Editor,
    session: DatabaseSession,
) -> ChecklistResponse:
    return service.choose_document(
        session, member.org_id, opportunity_id, str(line_id), body.document_id
    )


@router.delete("/opportunities/{opportunity_id}/checklist/lines/{line_id}")
def remove_line(
    opportunity_id: OpportunityId,
    line_id: Requirement | UUID,
    member: Editor,
    session: DatabaseSession,
) -> ChecklistResponse:
    return service.remove_line(session, member.org_id, opportunity_id, str(line_id))


@router.get("/checklists/expiry-impact")
def get_expiry_impact(member: Reader, session: DatabaseSession) -> ExpiryImpact:
    return service.measure_expiry_impact(session, member.org_id)
