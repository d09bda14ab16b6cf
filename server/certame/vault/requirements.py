"""Pure rules: which document best meets a requirement, and in what state.

A requirement is the value of a DocumentType or of a DocumentSubtype.
"""

from collections.abc import Iterable
from datetime import date, timedelta
from enum import StrEnum
from typing import NamedTuple

from certame.vault.expiry import get_expiry_status
from certame.vault.models import Document, DocumentSubtype, DocumentType, VersionColumns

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
TYPES_BY_SUBTYPE = dict.fromkeys(DocumentSubtype, DocumentType.OTHER) | {
    DocumentSubtype.FEDERAL: DocumentType.TAX_CERTIFICATE,
    DocumentSubtype.STATE: DocumentType.TAX_CERTIFICATE,
    DocumentSubtype.MUNICIPAL: DocumentType.TAX_CERTIFICATE,
    DocumentSubtype.FGTS: DocumentType.LABOR_CERTIFICATE,
    DocumentSubtype.CNDT: DocumentType.LABOR_CERTIFICATE,
}
CERTIFICATE_KINDS: tuple[str, ...] = (
    DocumentType.TAX_CERTIFICATE,
    DocumentType.LABOR_CERTIFICATE,
    DocumentSubtype.FEDERAL,
    DocumentSubtype.STATE,
    DocumentSubtype.MUNICIPAL,
    DocumentSubtype.FGTS,
    DocumentSubtype.CNDT,
    DocumentSubtype.BANKRUPTCY,
    DocumentSubtype.SIMPLIFIED_CERTIFICATE,
)
YEARLY_KINDS: tuple[str, ...] = (
    DocumentType.FEDERAL_REGISTRY,
    DocumentType.REGISTRATION_CERTIFICATE,
    DocumentSubtype.SANITARY_LICENSE,
    DocumentSubtype.OPERATING_PERMIT,
    DocumentSubtype.TECHNICAL_LEAD,
    DocumentSubtype.COUNCIL_REGISTRATION,
    DocumentSubtype.ENVIRONMENTAL_LICENSE,
    DocumentSubtype.FIRE_CERTIFICATE,
)
# For a document without an expiry date. 30 days is the strictest limit that tenders set.
ASSUMED_VALIDITY_DAYS = dict.fromkeys(CERTIFICATE_KINDS, 30) | dict.fromkeys(YEARLY_KINDS, 365)


class AgeLimit(NamedTuple):
    """The maximum age of a certificate, as a tender states it."""

    day_count: int
    # Whether it also binds a certificate that prints a later expiry date.
    is_strict: bool


class RequirementState(StrEnum):
    """From the most urgent to the least."""

    EXPIRED = "expired"
    # There is no document, or only a flagged one.
    MISSING = "missing"
    EXPIRES_BEFORE_DEADLINE = "expires_before_deadline"
    # The document has no expiry date, and is older than ASSUMED_VALIDITY_DAYS.
    UNKNOWN_VALIDITY = "unknown_validity"
    EXPIRING_SOON = "expiring_soon"
    VALID = "valid"

    @property
    def is_pending(self) -> bool:
        return self not in (RequirementState.EXPIRING_SOON, RequirementState.VALID)


def get_kind(version: VersionColumns) -> str:
    return version.subtype or version.type


def find_best_document(
    requirement: str, documents: Iterable[Document], age_limit: AgeLimit | None
) -> Document | None:
    """Return which of the `documents` of `requirement` lasts longest. A flagged one comes last."""
    # OTHER is no category, so only the user can tell which document meets it.
    if requirement == DocumentType.OTHER:
        return None
    return max(
        documents,
        key=lambda document: (
            not document.is_flagged,
            get_last_valid_date(requirement, document, age_limit) or date.max,
            document.issued_at,
        ),
        default=None,
    )


def get_last_valid_date(
    requirement: str, document: Document, age_limit: AgeLimit | None
) -> date | None:
    if age_limit and (age_limit.is_strict or document.expires_at is None):
        limit_date = document.issued_at + timedelta(days=age_limit.day_count)
        return min(limit_date, document.expires_at or date.max)
    assumed_days = ASSUMED_VALIDITY_DAYS.get(get_kind(document)) or ASSUMED_VALIDITY_DAYS.get(
        requirement
    )
    if document.expires_at is None and assumed_days:
        return document.issued_at + timedelta(days=assumed_days)
    return document.expires_at


def get_requirement_state(
    requirement: str,
    document: Document | None,
    age_limit: AgeLimit | None,
    *,
    today: date,
    deadline_date: date | None,
) -> RequirementState:
    if document is None or document.is_flagged:
        return RequirementState.MISSING
    last_valid_date = get_last_valid_date(requirement, document, age_limit) or date.max
    if last_valid_date >= max(today, deadline_date or today):
        return RequirementState(get_expiry_status(document.expires_at, today))
    if document.expires_at is None and age_limit is None:
        return RequirementState.UNKNOWN_VALIDITY
    if last_valid_date < today:
        return RequirementState.EXPIRED
    return RequirementState.EXPIRES_BEFORE_DEADLINE
