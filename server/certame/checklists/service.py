from collections import Counter
from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.board.checklist_lines import (
    REQUIREMENT_FIELDS,
    CardRequirements,
    LineBuilder,
    count_pending_lines,
)
from certame.board.models import OPEN_STAGES, TENDER_DEMANDS, Opportunity, Stage
from certame.board.service import get_opportunity
from certame.checklists.schemas import (
    ChecklistEdit,
    ChecklistLine,
    ChecklistRequest,
    ChecklistResponse,
    ExpiryImpact,
)
from certame.core.edits import merge_edit
from certame.core.errors import ConflictError, NotFoundError
from certame.core.text import fold_words
from certame.notices.models import Notice
from certame.summaries.models import TenderSummary
from certame.vault.models import DocumentSubtype, DocumentType
from certame.vault.queries import get_document
from certame.vault.requirements import TYPES_BY_SUBTYPE, USUAL_REQUIREMENTS, RequirementState

MAX_NAMED_LINE_COUNT = 50
EXPIRY_STATES = (RequirementState.EXPIRED, RequirementState.EXPIRES_BEFORE_DEADLINE)


def get_checklist(session: Session, org_id: UUID, opportunity_id: UUID) -> ChecklistResponse:
    card = get_opportunity(session, org_id, opportunity_id)
    return _build_checklist(session, card, card.notice)


def list_tender_lines(session: Session, org_id: UUID, notice: Notice) -> list[ChecklistLine]:
    """Return the lines of the tender's card, or those that a new card would have."""
    statement = select(Opportunity).filter_by(org_id=org_id, tender_id=notice.tender_id)
    card = session.scalar(statement) or Opportunity(
        org_id=org_id,
        tender_id=notice.tender_id,
        tender_demands=session.scalar(
            select(TENDER_DEMANDS).where(TenderSummary.tender_id == notice.tender_id)
        ),
        stage=Stage.MONITORING,
        required_doc_types=list(USUAL_REQUIREMENTS),
        dismissed_doc_types=[],
        line_names={},
        chosen_document_ids={},
    )
    return _build_checklist(session, card, notice).lines


def replace_requirements(
    session: Session, org_id: UUID, opportunity_id: UUID, requirements: Iterable[str]
) -> ChecklistResponse:
    card = get_opportunity(session, org_id, opportunity_id, for_update=True)
    _set_requirements(card, _list_requirements(session, card), requirements)
    return _build_checklist(session, card, card.notice)


def edit_requirements(
    session: Session, org_id: UUID, opportunity_id: UUID, edit: ChecklistEdit
) -> ChecklistResponse:
    card = get_opportunity(session, org_id, opportunity_id, for_update=True)
    current = _list_requirements(session, card)
    request = merge_edit(edit, ChecklistRequest(requirements=current), ChecklistRequest)
    _set_requirements(card, current, request.requirements)
    return _build_checklist(session, card, card.notice)


def add_requirements(
    session: Session, org_id: UUID, opportunity_id: UUID, requirements: Iterable[str]
) -> ChecklistResponse:
    card = get_opportunity(session, org_id, opportunity_id, for_update=True)
    current = _list_requirements(session, card)
    _set_requirements(card, current, [*current, *requirements])
    return _build_checklist(session, card, card.notice)


def add_named_line(
    session: Session, org_id: UUID, opportunity_id: UUID, name: str
) -> ChecklistResponse:
    """Add a line called `name`, unless the card has one."""
    card = get_opportunity(session, org_id, opportunity_id, for_update=True)
    if fold_words(name) not in map(fold_words, card.line_names.values()):
        if len(card.line_names) >= MAX_NAMED_LINE_COUNT:
            detail = f"A checklist has at most {MAX_NAMED_LINE_COUNT} named lines."
            raise ConflictError("checklist_full", detail)
        card.line_names = card.line_names | {str(uuid4()): name}
    return _build_checklist(session, card, card.notice)


def remove_line(
    session: Session, org_id: UUID, opportunity_id: UUID, line_id: str
) -> ChecklistResponse:
    card = _lock_card_with_line(session, org_id, opportunity_id, line_id)
    card.line_names = _omit_key(card.line_names, line_id)
    current = _list_requirements(session, card)
    _set_requirements(card, current, [value for value in current if value != line_id])
    return _build_checklist(session, card, card.notice)


def choose_document(
    session: Session, org_id: UUID, opportunity_id: UUID, line_id: str, document_id: UUID | None
) -> ChecklistResponse:
    """Link a line to `document_id`. None restores the automatic link."""
    card = _lock_card_with_line(session, org_id, opportunity_id, line_id)
    chosen_ids = _omit_key(card.chosen_document_ids, line_id)
    if document_id:
        chosen_ids[line_id] = str(get_document(session, org_id, document_id).id)
    card.chosen_document_ids = chosen_ids
    return _build_checklist(session, card, card.notice)


def measure_expiry_impact(session: Session, org_id: UUID) -> ExpiryImpact:
    rows = session.execute(
        select(REQUIREMENT_FIELDS, Notice.proposal_deadline)
        .select_from(Opportunity)
        .join(Opportunity.notice)
        .where(Opportunity.org_id == org_id, Opportunity.stage.in_(OPEN_STAGES))
    ).all()
    cards = [CardRequirements(**fields) for fields, _ in rows]
    builder = LineBuilder(session, org_id, cards)
    counts: Counter[UUID] = Counter()
    for card, (_, proposal_deadline) in zip(cards, rows, strict=True):
        lines = builder.build_lines(card, proposal_deadline)
        counts.update(
            {line.document.id for line in lines if line.document and line.state in EXPIRY_STATES}
        )
    return ExpiryImpact(opportunity_counts=counts)


def _lock_card_with_line(
    session: Session, org_id: UUID, opportunity_id: UUID, line_id: str
) -> Opportunity:
    card = get_opportunity(session, org_id, opportunity_id, for_update=True)
    if line_id not in (*card.line_names, *_list_requirements(session, card)):
        raise NotFoundError("checklist_line", line_id)
    return card


def _list_requirements(session: Session, card: Opportunity) -> list[str]:
    return LineBuilder(session, card.org_id, [card]).list_requirements(card)


def _set_requirements(card: Opportunity, current: list[str], requested: Iterable[str]) -> None:
    """Store `requested`. What it drops from `current` stays out even if the tender demands it."""
    card.required_doc_types = list(dict.fromkeys(map(str, requested)))
    card.dismissed_doc_types = sorted(
        {*card.dismissed_doc_types, *current} - set(card.required_doc_types)
    )
    card.chosen_document_ids = {
        line_id: document_id
        for line_id, document_id in card.chosen_document_ids.items()
        if line_id in (*card.required_doc_types, *card.line_names)
    }


def _omit_key(values: dict[str, str], omitted_key: str) -> dict[str, str]:
    return {key: value for key, value in values.items() if key != omitted_key}


def _build_checklist(session: Session, card: Opportunity, notice: Notice) -> ChecklistResponse:
    builder = LineBuilder(session, card.org_id, [card])
    lines = builder.build_lines(card, notice.proposal_deadline)
    lines.sort(key=lambda line: list(RequirementState).index(line.state))
    statement = select(TenderSummary.required_documents).filter_by(tender_id=card.tender_id)
    sources = {source["requirement"]: source for source in session.scalar(statement) or []}
    missing_types = {
        TYPES_BY_SUBTYPE[DocumentSubtype(line.requirement)]
        for line in lines
        if line.document is None and line.requirement in TYPES_BY_SUBTYPE
    } - {DocumentType.OTHER}
    is_closed = card.stage not in OPEN_STAGES
    return ChecklistResponse(
        notice_id=notice.id,
        proposal_deadline=notice.proposal_deadline,
        is_closed=is_closed,
        is_tender_read=builder.get_demands(card).is_complete,
        lines=[
            ChecklistLine(
                **vars(line), is_pending=line.state.is_pending, source=sources.get(line.id)
            )
            for line in lines
        ],
        pending_count=0 if is_closed else count_pending_lines(lines),
        unclassified_documents=[
            document
            for document in builder.documents
            if document.subtype is None and document.type in missing_types
        ],
    )
