from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, exists, func, select
from sqlalchemy.orm import Session, aliased

from certame.billing.gates import FREE_DOCUMENT_LIMIT, has_premium
from certame.core.clock import get_today
from certame.core.errors import NotFoundError
from certame.core.pagination import Page, fetch_page
from certame.vault.expiry import ExpiryStatus, get_expiry_ranges
from certame.vault.inspections import IS_CERTIFICATE
from certame.vault.models import Document, DocumentSubtype
from certame.vault.schemas import DocumentResponse, VaultSummary

# A company needs one of each of these. It can need several state or municipal certificates.
NATIONAL_SUBTYPES = (DocumentSubtype.FEDERAL, DocumentSubtype.FGTS, DocumentSubtype.CNDT)
# The latest issue date among the documents of the same kind that expire no sooner.
LATEST_PRECEDING_ISSUE = func.max(Document.issued_at).over(
    partition_by=(
        Document.type,
        Document.subtype,
        Document.is_flagged,
        Document.expires_at.is_(None),
    ),
    order_by=(Document.expires_at.desc(), Document.issued_at.desc(), Document.id),
    rows=(None, -1),
)
CANDIDATES = (
    select(
        Document,
        func.coalesce(Document.issued_at > LATEST_PRECEDING_ISSUE, True).label("is_candidate"),
    )
    .where(Document.org_id == bindparam("org_id"))
    .subquery()
)
CANDIDATE_STATEMENT = select(aliased(Document, CANDIDATES)).where(CANDIDATES.c.is_candidate)


def get_document(
    session: Session, org_id: UUID, document_id: UUID, *, for_update: bool = False
) -> Document:
    statement = select(Document).filter_by(id=document_id, org_id=org_id)
    document = session.scalar(statement.with_for_update() if for_update else statement)
    if document is None:
        raise NotFoundError("document", document_id)
    return document


def describe_document(session: Session, document: Document) -> DocumentResponse:
    response = DocumentResponse.model_validate(document)
    _mark_superseded(session, [response])
    return response


def list_documents(
    session: Session,
    org_id: UUID,
    status: ExpiryStatus | None,
    cursor: str | None,
    limit: int,
    *,
    include_superseded: bool = True,
) -> Page[DocumentResponse]:
    """Return the documents by type, then by earliest expiry, then by title."""
    statement = select(Document).where(Document.org_id == org_id)
    if status:
        statement = statement.where(_build_status_condition(status))
    if not include_superseded:
        statement = statement.where(~build_superseded_condition())
    page = fetch_page(
        session,
        statement,
        sort_columns=[Document.type, Document.sort_date, Document.title, Document.id],
        cursor=cursor,
        create_item=DocumentResponse.model_validate,
        is_descending=False,
        limit=limit,
    )
    _mark_superseded(session, page.items)
    return page


def summarize_vault(session: Session, org_id: UUID) -> VaultSummary:
    def count_by_status(*conditions: ColumnElement[bool]) -> dict[ExpiryStatus, int]:
        columns = [func.count().filter(_build_status_condition(status)) for status in ExpiryStatus]
        statement = select(*columns).where(Document.org_id == org_id, *conditions)
        return dict(zip(ExpiryStatus, session.execute(statement).one(), strict=True))

    return VaultSummary(
        counts=count_by_status(),
        superseded_counts=count_by_status(build_superseded_condition()),
        free_document_limit=None if has_premium(session, org_id) else FREE_DOCUMENT_LIMIT,
    )


def load_candidate_documents(session: Session, org_id: UUID) -> list[Document]:
    """Return the documents for `find_best_document`, which alone computes their validity.

    A document is omitted if another of its kind is neither older nor expires sooner.
    """
    return list(session.scalars(CANDIDATE_STATEMENT, {"org_id": org_id}))


def build_superseded_condition() -> ColumnElement[bool]:
    """Match a certificate whose successor was uploaded beside it instead of as a renewal."""
    successor = aliased(Document)
    return exists().where(
        IS_CERTIFICATE,
        ~successor.is_flagged,
        successor.org_id == Document.org_id,
        _build_series_key(successor) == _build_series_key(Document),
        successor.expires_at > Document.expires_at,
        Document.subtype.in_(NATIONAL_SUBTYPES) | (successor.issued_at > Document.issued_at),
    )


def _build_series_key(document: type[Document]) -> ColumnElement[str]:
    """Return a value that the issues of one certificate share, so that a hash join pairs them."""
    title = case((document.subtype.in_(NATIONAL_SUBTYPES), ""), else_=func.lower(document.title))
    return func.concat(document.type, "/", document.subtype, "/", title)


def _mark_superseded(session: Session, documents: list[DocumentResponse]) -> None:
    statement = select(Document.id).where(
        Document.id.in_([document.id for document in documents]), build_superseded_condition()
    )
    superseded_ids = set(session.scalars(statement))
    for document in documents:
        document.is_superseded = document.id in superseded_ids


def _build_status_condition(status: ExpiryStatus) -> ColumnElement[bool]:
    return Document.sort_date.between(*get_expiry_ranges(get_today())[status])
