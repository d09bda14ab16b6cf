"""Pure rules: which document best meets a requirement, and in what state.

A requirement is the value of a DocumentType or of a DocumentSubtype.
"""

from collections.abc import Collection, Iterable, Mapping
from datetime import date, datetime, timedelta
from enum import StrEnum

from certame.core.clock import get_brasilia_date
from certame.vault.expiry import get_expiry_status
from certame.vault.models import Document, DocumentSubtype, DocumentType

# The strictest age limit that tenders set for a certificate that prints no expiry date.
UNDATED_CERTIFICATE_VALIDITY = timedelta(days=30)

Requirement = DocumentType | DocumentSubtype

# What nearly every tender demands, under arts. 66 to 69 of Lei 14.133/2021.
USUAL_REQUIREMENTS: tuple[str, ...] = (
    DocumentSubtype.ARTICLES_OF_ASSOCIATION.value,
    DocumentSubtype.FEDERAL.value,
    DocumentSubtype.STATE.value,
    DocumentSubtype.MUNICIPAL.value,
    DocumentSubtype.FGTS.value,
    DocumentSubtype.CNDT.value,
    DocumentSubtype.BANKRUPTCY.value,
)
TYPES_BY_SUBTYPE = {
    DocumentSubtype.FEDERAL: DocumentType.TAX_CERTIFICATE,
    DocumentSubtype.STATE: DocumentType.TAX_CERTIFICATE,
    DocumentSubtype.MUNICIPAL: DocumentType.TAX_CERTIFICATE,
    DocumentSubtype.FGTS: DocumentType.LABOR_CERTIFICATE,
    DocumentSubtype.CNDT: DocumentType.LABOR_CERTIFICATE,
    DocumentSubtype.BANKRUPTCY: DocumentType.OTHER,
    DocumentSubtype.BALANCE_SHEET: DocumentType.OTHER,
    DocumentSubtype.ARTICLES_OF_ASSOCIATION: DocumentType.OTHER,
}
CERTIFICATE_SUBTYPES = frozenset(DocumentSubtype) - {
    DocumentSubtype.BALANCE_SHEET,
    DocumentSubtype.ARTICLES_OF_ASSOCIATION,
}


class RequirementState(StrEnum):
    """From the most urgent to the least."""

    EXPIRED = "expired"
    MISSING = "missing"
    EXPIRES_BEFORE_DEADLINE = "expires_before_deadline"
    EXPIRING_SOON = "expiring_soon"
    # A certificate without an expiry date that is older than some tenders accept.
    UNKNOWN_VALIDITY = "unknown_validity"
    VALID = "valid"


PENDING_STATES = frozenset(
    {RequirementState.EXPIRES_BEFORE_DEADLINE, RequirementState.EXPIRED, RequirementState.MISSING}
)


def find_best_document(requirement: str, documents: Iterable[Document]) -> Document | None:
    """Return the document that meets `requirement` and stays valid longest."""
    return max(
        (document for document in documents if _meets_requirement(document, requirement)),
        key=lambda document: (_get_last_valid_date(document), document.issued_at),
        default=None,
    )


def find_best_documents(documents: Collection[Document]) -> dict[str, Document | None]:
    """Return the best document for every requirement."""
    requirements = (*DocumentType, *DocumentSubtype)
    return {requirement: find_best_document(requirement, documents) for requirement in requirements}


def get_requirement_state(
    document: Document | None, proposal_deadline: datetime | None, today: date
) -> RequirementState:
    """Return the state of a requirement that `document` meets."""
    if document is None:
        return RequirementState.MISSING
    required_date = max(today, get_brasilia_date(proposal_deadline)) if proposal_deadline else today
    if document.expires_at is None:
        is_recent = _get_last_valid_date(document) >= required_date
        return RequirementState.VALID if is_recent else RequirementState.UNKNOWN_VALIDITY
    if today <= document.expires_at < required_date:
        return RequirementState.EXPIRES_BEFORE_DEADLINE
    return RequirementState(get_expiry_status(document.expires_at, today))


def count_pending_requirements(
    requirements: Iterable[str],
    best_documents: Mapping[str, Document | None],
    proposal_deadline: datetime | None,
    today: date,
) -> int:
    """Count the requirements that would disqualify a bid: see PENDING_STATES."""
    return sum(
        get_requirement_state(best_documents[requirement], proposal_deadline, today)
        in PENDING_STATES
        for requirement in requirements
    )


def _meets_requirement(document: Document, requirement: str) -> bool:
    # OTHER is no category: a balance sheet does not meet a request for some other document.
    if requirement == DocumentType.OTHER and document.subtype is not None:
        return False
    return requirement in (document.type, document.subtype)


def _get_last_valid_date(document: Document) -> date:
    if document.expires_at is not None:
        return document.expires_at
    if document.subtype in CERTIFICATE_SUBTYPES:
        return document.issued_at + UNDATED_CERTIFICATE_VALIDITY
    return date.max
