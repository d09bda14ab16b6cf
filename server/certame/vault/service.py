from collections.abc import Iterator
from itertools import chain
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.billing.gates import FREE_DOCUMENT_LIMIT, require_premium
from certame.core.edits import merge_edit
from certame.core.errors import ConflictError, UnavailableError
from certame.core.locks import acquire_advisory_lock
from certame.core.settings import Settings
from certame.vault.encryption import DecryptionError
from certame.vault.file_types import AcceptedFile
from certame.vault.inspections import set_flags
from certame.vault.models import Document, DocumentVersion, VersionColumns
from certame.vault.queries import describe_document, get_document
from certame.vault.removals import commit_and_remove_files, reserve_file_key
from certame.vault.schemas import CertificateReading, DocumentEdit, DocumentRequest
from certame.vault.storage import read_file, write_file

MAX_DOCUMENT_COUNT = 2000

logger = structlog.get_logger()


def create_document(
    session: Session,
    settings: Settings,
    org_id: UUID,
    fields: DocumentRequest,
    file: AcceptedFile,
    upload_id: UUID | None = None,
    user_id: UUID | None = None,
    reading: CertificateReading | None = None,
) -> Document:
    """Store a new document, or return the one that `upload_id` already created."""
    file_key = reserve_file_key(session, settings, org_id)
    # Serializes the organization's uploads, so that the limit and `upload_id` hold in parallel.
    acquire_advisory_lock(session, f"vault:{org_id}")
    if upload_id is not None:
        statement = select(Document).filter_by(org_id=org_id, upload_id=upload_id)
        if existing_document := session.scalar(statement):
            return existing_document
    _check_document_limit(session, org_id)
    document = Document(org_id=org_id, upload_id=upload_id, uploaded_by=user_id)
    _set_fields(document, fields)
    store_file(session, settings, document, file_key, file, reading)
    return document


def update_document(
    session: Session, org_id: UUID, document_id: UUID, fields: DocumentRequest
) -> Document:
    document = get_document(session, org_id, document_id, for_update=True)
    _set_fields(document, fields)
    return document


def edit_document(
    session: Session, org_id: UUID, document_id: UUID, edit: DocumentEdit
) -> Document:
    document = get_document(session, org_id, document_id, for_update=True)
    _set_fields(document, merge_edit(edit, describe_document(session, document), DocumentRequest))
    return document


def delete_document(session: Session, settings: Settings, org_id: UUID, document_id: UUID) -> None:
    document = get_document(session, org_id, document_id, for_update=True)
    statement = select(DocumentVersion.file_key).filter_by(document_id=document.id)
    file_keys = [document.file_key, *session.scalars(statement)]
    session.delete(document)
    commit_and_remove_files(session, settings, file_keys)


def open_file(settings: Settings, version: VersionColumns) -> Iterator[bytes]:
    """Return the decrypted chunks. The first is read now, while the status can report a failure."""
    chunks = read_file(settings, version.file_key)
    try:
        return chain([next(chunks)], chunks)
    except (OSError, DecryptionError) as error:
        logger.error("file_read_failed", file_key=version.file_key, reason=str(error))
        raise UnavailableError(
            "file_unreadable", f"The file of version {version.version_id} cannot be read."
        ) from error


def store_file(
    session: Session,
    settings: Settings,
    version: VersionColumns,
    file_key: str,
    file: AcceptedFile,
    reading: CertificateReading | None,
) -> None:
    """Insert the row of `version`, and write `file` under a reserved `file_key`."""
    version.file_key, version.mime, version.size_bytes = file_key, file.mime, file.size_bytes
    if reading:
        set_flags(version, reading)
    session.add(version)
    # The row comes first: its locks make a deletion of the organization wait for the file.
    session.flush()
    try:
        write_file(settings, file_key, file.source)
    except OSError as error:
        logger.error("file_write_failed", file_key=file_key, reason=str(error))
        raise UnavailableError("storage_unavailable", "The file could not be stored.") from error


def _check_document_limit(session: Session, org_id: UUID) -> None:
    statement = select(func.count()).where(Document.org_id == org_id)
    document_count = session.execute(statement).scalar_one()
    if document_count >= FREE_DOCUMENT_LIMIT:
        require_premium(session, org_id, "document_limit_reached")
    if document_count >= MAX_DOCUMENT_COUNT:
        raise ConflictError("vault_full", f"A vault holds at most {MAX_DOCUMENT_COUNT} documents.")


def _set_fields(document: Document, fields: DocumentRequest) -> None:
    for name in DocumentRequest.model_fields:
        setattr(document, name, getattr(fields, name))
