"""The versions of a document. Its row holds the current one, and DocumentVersion the others."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.core.clock import get_now
from certame.core.errors import ConflictError, NotFoundError
from certame.core.pagination import Page
from certame.core.settings import Settings
from certame.vault.file_types import AcceptedFile
from certame.vault.models import Document, DocumentVersion, VersionColumns
from certame.vault.queries import get_document
from certame.vault.removals import commit_and_remove_files, reserve_file_key
from certame.vault.schemas import (
    CertificateReading,
    DocumentRequest,
    RenewalRequest,
    VersionResponse,
)
from certame.vault.service import store_file

MAX_VERSION_COUNT = 300


def list_versions(session: Session, org_id: UUID, document_id: UUID) -> Page[VersionResponse]:
    """Return the current version, then the others from the latest upload to the first."""
    document = get_document(session, org_id, document_id)
    versions: list[VersionColumns] = [document, *_load_earlier_versions(session, document)]
    uploader_ids = {version.uploaded_by for version in versions}
    uploaders = session.scalars(select(User).where(User.id.in_(uploader_ids)))
    names: dict[UUID | None, str] = {user.id: user.name for user in uploaders}
    items = [
        VersionResponse(
            **version.get_version_values(),
            id=version.version_id,
            document_id=document.id,
            uploaded_by_name=names.get(version.uploaded_by),
            is_current=version is document,
        )
        for version in versions
    ]
    return Page(items=items, next_cursor=None)


def get_version(
    session: Session, document: Document, version_id: UUID
) -> Document | DocumentVersion:
    version = _find_version(session, document, version_id)
    if version is None:
        raise NotFoundError("version", version_id)
    return version


def renew_document(
    session: Session,
    settings: Settings,
    org_id: UUID,
    user_id: UUID,
    document_id: UUID,
    renewal: RenewalRequest,
    file: AcceptedFile,
    reading: CertificateReading | None = None,
) -> Document:
    """Add a version. It becomes current unless another did after the user made `renewal`."""
    file_key = reserve_file_key(session, settings, org_id)
    document = get_document(session, org_id, document_id, for_update=True)
    if renewal.upload_id and _find_version(session, document, renewal.upload_id):
        return document
    _check_version_limit(session, document)
    acted_at = renewal.get_action_time()
    is_stale = document.renewed_at is not None and acted_at < document.renewed_at
    if not is_stale and renewal.issued_at < document.issued_at:
        raise ConflictError(
            "renewal_outdated",
            f"issued_at {renewal.issued_at} is before the stored {document.issued_at}.",
        )
    version = DocumentVersion(
        **renewal.model_dump(include=set(DocumentRequest.model_fields)),
        document_id=document.id,
        version_id=renewal.upload_id,
        uploaded_by=user_id,
        uploaded_at=acted_at,
    )
    store_file(session, settings, version, file_key, file, reading)
    if not is_stale:
        _swap_versions(document, version, acted_at)
    return document


def restore_version(
    session: Session, org_id: UUID, document_id: UUID, version_id: UUID
) -> Document:
    """Make a version current, with the fields that it had, and keep the one that it replaces."""
    document = get_document(session, org_id, document_id, for_update=True)
    version = get_version(session, document, version_id)
    if isinstance(version, DocumentVersion):
        _swap_versions(document, version, get_now())
    return document


def delete_version(
    session: Session, settings: Settings, org_id: UUID, document_id: UUID, version_id: UUID
) -> None:
    """Delete a version and its file. The latest other upload replaces a deleted current one."""
    document = get_document(session, org_id, document_id, for_update=True)
    version = get_version(session, document, version_id)
    if version is document:
        earlier_versions = _load_earlier_versions(session, document)
        if not earlier_versions:
            raise ConflictError("last_version", f"Document {document_id} has no other version.")
        version = earlier_versions[0]
        _swap_versions(document, version, get_now())
    session.delete(version)
    commit_and_remove_files(session, settings, [version.file_key])


def _swap_versions(document: Document, version: DocumentVersion, renewed_at: datetime) -> None:
    current_values = document.get_version_values()
    document.set_version_values(version.get_version_values())
    version.set_version_values(current_values)
    document.renewed_at = renewed_at


def _find_version(
    session: Session, document: Document, version_id: UUID
) -> Document | DocumentVersion | None:
    if version_id == document.version_id:
        return document
    return session.scalar(
        select(DocumentVersion).filter_by(document_id=document.id, version_id=version_id)
    )


def _load_earlier_versions(session: Session, document: Document) -> list[DocumentVersion]:
    statement = (
        select(DocumentVersion)
        .filter_by(document_id=document.id)
        .order_by(DocumentVersion.uploaded_at.desc(), DocumentVersion.issued_at.desc())
    )
    return list(session.scalars(statement))


def _check_version_limit(session: Session, document: Document) -> None:
    statement = select(func.count()).where(DocumentVersion.document_id == document.id)
    if session.execute(statement).scalar_one() + 1 >= MAX_VERSION_COUNT:
        raise ConflictError(
            "too_many_versions", f"A document has at most {MAX_VERSION_COUNT} versions."
        )
