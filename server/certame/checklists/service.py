from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from certame.board.models import OPEN_STAGES, Opportunity
from certame.board.service import get_opportunity
from certame.checklists.schemas import (
    ChecklistEdit,
    ChecklistLine,
    ChecklistRequest,
    ChecklistResponse,
    ExpiryImpact,
)
from certame.core.clock import get_end_of_day, get_today
from certame.core.edits import merge_edit
from certame.notices.models import Notice
from certame.vault.models import DocumentSubtype, DocumentType
from certame.vault.queries import load_candidate_documents
from certame.vault.requirements import (
    PENDING_STATES,
    TYPES_BY_SUBTYPE,
    RequirementState,
    find_best_document,
    find_best_documents,
    get_requirement_state,
)


def get_checklist(session: Session, org_id: UUID, opportunity_id: UUID) -> ChecklistResponse:
    return _build_checklist(session, get_opportunity(session, org_id, opportunity_id))


def replace_requirements(
    session: Session, org_id: UUID, opportunity_id: UUID, requirements: Iterable[str]
) -> ChecklistResponse:
    opportunity = get_opportunity(session, org_id, opportunity_id, for_update=True)
    opportunity.required_doc_types = _remove_duplicates(requirements)
    return _build_checklist(session, opportunity)


def edit_requirements(
    session: Session, org_id: UUID, opportunity_id: UUID, edit: ChecklistEdit
) -> ChecklistResponse:
    opportunity = get_opportunity(session, org_id, opportunity_id, for_update=True)
    current = ChecklistRequest(requirements=opportunity.required_doc_types)
    request = merge_edit(edit, current, ChecklistRequest)
    return replace_requirements(session, org_id, opportunity_id, request.requirements)


def add_requirements(
    session: Session, org_id: UUID, opportunity_id: UUID, requirements: Iterable[str]
) -> ChecklistResponse:
    opportunity = get_opportunity(session, org_id, opportunity_id, for_update=True)
    opportunity.required_doc_types = _remove_duplicates(
        [*opportunity.required_doc_types, *requirements]
    )
    return _build_checklist(session, opportunity)


def measure_expiry_impact(session: Session, org_id: UUID) -> ExpiryImpact:
    documents = load_candidate_documents(session, org_id)
    requirements_by_document = defaultdict(list)
    for requirement, document in find_best_documents(documents).items():
        requirements_by_document[document].append(requirement)
    conditions = {
        document.id: _build_affected_condition(requirements, document.expires_at)
        for document, requirements in requirements_by_document.items()
        if document and document.expires_at
    }
    if not conditions:
        return ExpiryImpact(opportunity_counts={})
    counts = session.execute(
        select(*(func.count().filter(condition) for condition in conditions.values()))
        .select_from(Opportunity)
        .join(Opportunity.notice)
        .where(Opportunity.org_id == org_id, Opportunity.stage.in_(OPEN_STAGES))
    ).one()
    pairs = zip(conditions, counts, strict=True)
    return ExpiryImpact(
        opportunity_counts={document_id: count for document_id, count in pairs if count}
    )


def _build_affected_condition(requirements: Iterable[str], expires_at: date) -> ColumnElement[bool]:
    is_required: ColumnElement[bool] = Opportunity.required_doc_types.overlap(list(requirements))
    if expires_at < get_today():
        return is_required
    last_valid_instant = get_end_of_day(expires_at)
    return (Notice.proposal_deadline > last_valid_instant) & is_required


def _build_checklist(session: Session, opportunity: Opportunity) -> ChecklistResponse:
    documents = load_candidate_documents(session, opportunity.org_id)
    deadline = opportunity.notice.proposal_deadline
    lines = []
    for requirement in opportunity.required_doc_types:
        document = find_best_document(requirement, documents)
        state = get_requirement_state(document, deadline, get_today())
        lines.append(ChecklistLine(requirement=requirement, state=state, document=document))
    lines.sort(key=lambda line: list(RequirementState).index(line.state))
    missing_types = {
        TYPES_BY_SUBTYPE[line.requirement]
        for line in lines
        if line.document is None and isinstance(line.requirement, DocumentSubtype)
    } - {DocumentType.OTHER}
    return ChecklistResponse(
        proposal_deadline=deadline,
        lines=lines,
        pending_count=sum(line.state in PENDING_STATES for line in lines),
        unclassified_documents=[
            document
            for document in documents
            if document.subtype is None and document.type in missing_types
        ],
    )


def _remove_duplicates(requirements: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(map(str, requirements)))
