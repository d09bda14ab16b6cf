"""Joins a card's own requirements with its tender's, and links each to a vault document."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import cache, cached_property
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.core.clock import get_brasilia_date, get_today
from certame.core.json_rows import build_json_object
from certame.vault.models import Document, DocumentType
from certame.vault.queries import load_candidate_documents
from certame.vault.requirements import (
    AgeLimit,
    RequirementState,
    find_best_document,
    get_last_valid_date,
    get_requirement_state,
)


class CardRequirements(NamedTuple):
    """The attributes of Opportunity that its lines derive from."""

    tender_id: str
    tender_demands: dict[str, Any] | None
    required_doc_types: list[str]
    dismissed_doc_types: list[str]
    line_names: dict[str, str]
    chosen_document_ids: dict[str, str]


REQUIREMENT_FIELDS = build_json_object(
    **{name: getattr(Opportunity, name) for name in CardRequirements._fields}
)
Card = Opportunity | CardRequirements


@dataclass(frozen=True)
class TenderDemands:
    requirements: list[str] = field(default_factory=list)
    age_limits: dict[str, AgeLimit] = field(default_factory=dict)
    # Whether every tender document was read, and its list of qualification documents was found.
    is_complete: bool = False


NO_DEMANDS = TenderDemands()


@dataclass(frozen=True)
class Line:
    # The requirement, or the UUID of a named line.
    id: str
    requirement: str
    name: str | None
    document: Document | None
    is_document_chosen: bool
    state: RequirementState
    valid_until: date | None
    max_age_days: int | None


class LineBuilder:
    """Builds the lines of an organization's `cards`, with a fixed number of statements."""

    def __init__(self, session: Session, org_id: UUID, cards: Sequence[Card]) -> None:
        self._session = session
        self._org_id = org_id
        self._demands = {
            card.tender_id: _parse_demands(card.tender_demands)
            for card in cards
            if card.tender_demands
        }
        linked_documents = _load_linked_documents(session, org_id, cards)
        self._documents_by_id = {str(document.id): document for document in linked_documents}
        self._documents_by_title = {document.title: document for document in linked_documents}
        # Most lines repeat between cards.
        self._get_line = cache(self._build_line)
        self._find_best_document = cache(self._search_documents)
        self._today = get_today()

    @cached_property
    def documents(self) -> list[Document]:
        return load_candidate_documents(self._session, self._org_id)

    @cached_property
    def _documents_by_requirement(self) -> dict[str | None, list[Document]]:
        groups: dict[str | None, list[Document]] = defaultdict(list)
        for document in self.documents:
            groups[document.type].append(document)
            groups[document.subtype].append(document)
        return groups

    def get_demands(self, card: Card) -> TenderDemands:
        return self._demands.get(card.tender_id) or NO_DEMANDS

    def list_requirements(self, card: Card) -> list[str]:
        demanded = self.get_demands(card).requirements
        kept = [value for value in demanded if value not in card.dismissed_doc_types]
        return list(dict.fromkeys([*card.required_doc_types, *kept]))

    def build_lines(self, card: Card, proposal_deadline: datetime | None) -> list[Line]:
        deadline_date = get_brasilia_date(proposal_deadline) if proposal_deadline else None
        names, chosen_ids = card.line_names, card.chosen_document_ids
        age_limits = self.get_demands(card).age_limits
        return [
            self._get_line(
                line_id,
                names.get(line_id),
                chosen_ids.get(line_id),
                age_limits.get(line_id),
                deadline_date,
            )
            for line_id in [*self.list_requirements(card), *names]
        ]

    def _search_documents(self, requirement: str, age_limit: AgeLimit | None) -> Document | None:
        return find_best_document(
            requirement, self._documents_by_requirement[requirement], age_limit
        )

    def _build_line(
        self,
        line_id: str,
        name: str | None,
        chosen_id: str | None,
        age_limit: AgeLimit | None,
        deadline_date: date | None,
    ) -> Line:
        requirement = DocumentType.OTHER if name else line_id
        chosen_document = self._documents_by_id.get(chosen_id or "")
        document = (
            chosen_document
            or self._documents_by_title.get(name or "")
            or self._find_best_document(requirement, age_limit)
        )
        valid_until = get_last_valid_date(requirement, document, age_limit) if document else None
        is_limited = document is None or valid_until != document.expires_at
        return Line(
            id=line_id,
            requirement=requirement,
            name=name,
            document=document,
            is_document_chosen=chosen_document is not None,
            state=get_requirement_state(
                requirement, document, age_limit, today=self._today, deadline_date=deadline_date
            ),
            valid_until=valid_until,
            max_age_days=age_limit.day_count if age_limit and is_limited else None,
        )


def count_pending_lines(lines: list[Line]) -> int:
    return sum(line.state.is_pending for line in lines)


def _load_linked_documents(
    session: Session, org_id: UUID, cards: Sequence[Card]
) -> Sequence[Document]:
    """Return the chosen documents and those titled like a named line, by issue date."""
    chosen_ids = {UUID(value) for card in cards for value in card.chosen_document_ids.values()}
    names = {name for card in cards for name in card.line_names.values()}
    if not chosen_ids and not names:
        return []
    is_linked = Document.id.in_(chosen_ids) | Document.title.in_(names)
    statement = select(Document).where(Document.org_id == org_id, is_linked)
    return session.scalars(statement.order_by(Document.issued_at, Document.id)).all()


def _parse_demands(values: dict[str, Any]) -> TenderDemands:
    return TenderDemands(
        requirements=values["requirements"],
        age_limits={kind: AgeLimit(*limit) for kind, limit in values["age_limits"].items()},
        is_complete=values["is_read"] and bool(values["requirements"]),
    )
