from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, aliased

from certame.billing.gates import FREE_DOCUMENT_LIMIT, has_premium
from certame.core.clock import get_today
from certame.core.errors import NotFoundError
from certame.core.pagination import Page, fetch_page
from certame.vault.expiry import ExpiryStatus, get_expiry_ranges
from certame.vault.models import Document, DocumentSubtype
from certame.vault.schemas import DocumentResponse, VaultSummary

# A company needs one of each of these. It can need several state or municipal certificates.
NATIONAL_SUBTYPES = (DocumentSubtype.FEDERAL, DocumentSubtype.FGTS, DocumentSubtype.CNDT)
CANDIDATE_GROUP = (Document.type, Document.subtype, Document.expires_at.is_(None))
CANDIDATE_STATEMENT = (
    select(Document)
    .ext(distinct_on(*CANDIDATE_GROUP))
    .where(Document.org_id == bindparam("org_id"))
    .order_by(*CANDIDATE_GROUP, Document.expires_at.desc(), Document.issued_at.desc())
)


def get_document(
    session: Session, org_id: UUID, document_id: UUID, *, for_update: bool = False
) -> Document:
    statement = select(Document).filter_by(id=document_id, org_id=org_id)
    document = session.scalar(statement.with_for_update() if for_update else statement)
    if document is None:
        raise NotFoundError("document", document_id)
    return document


def list_documents(
    session: Session, org_id: UUID, status: ExpiryStatus | None, cursor: str | None, limit: int
) -> Page[DocumentResponse]:
    """Return the documents by type, and within a type by earliest expiry."""
    statement = select(Document).where(Document.org_id == org_id)
    return fetch_page(
        session,
        statement.where(_build_status_condition(status)) if status else statement,
        sort_columns=[Document.type, Document.sort_date, Document.id],
        cursor=cursor,
        create_item=DocumentResponse.model_validate,
        is_descending=False,
        limit=limit,
    )


def summarize_vault(session: Session, org_id: UUID) -> VaultSummary:
    columns = [func.count().filter(_build_status_condition(status)) for status in ExpiryStatus]
    counts = session.execute(select(*columns).where(Document.org_id == org_id)).one()
    return VaultSummary(
        counts=dict(zip(ExpiryStatus, counts, strict=True)),
        free_document_limit=None if has_premium(session, org_id) else FREE_DOCUMENT_LIMIT,
    )


def load_candidate_documents(session: Session, org_id: UUID) -> list[Document]:
    """Return the few documents among which `find_best_document` finds every best one."""
    return list(session.scalars(CANDIDATE_STATEMENT, {"org_id": org_id}))


def build_superseded_condition() -> ColumnElement[bool]:
    """Match a document whose successor was uploaded beside it instead of as a renewal."""
    successor = aliased(Document)
    return exists().where(
        successor.org_id == Document.org_id,
        successor.type == Document.type,
        successor.subtype == Document.subtype,
        Document.subtype.in_(NATIONAL_SUBTYPES),
        successor.expires_at > Document.expires_at,
    )


def _build_status_condition(status: ExpiryStatus) -> ColumnElement[bool]:
    return Document.sort_date.between(*get_expiry_ranges(get_today())[status])
