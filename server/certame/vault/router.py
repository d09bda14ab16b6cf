import mimetypes
from datetime import timedelta
from functools import partial
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import APIRouter, Form, Request, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from certame.core.dependencies import AppServices, DatabaseSession, run_without_connection
from certame.core.downloads import StreamDownload
from certame.core.edits import EDIT_RESPONSES
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from certame.core.rate_limits import RateLimit, count_attempt
from certame.core.settings import Settings
from certame.organizations.access import Editor, Reader
from certame.organizations.models import Organization
from certame.vault import queries, service, versions
from certame.vault.certificates import read_certificate
from certame.vault.expiry import ExpiryStatus
from certame.vault.file_types import AcceptedFile, validate_file
from certame.vault.inspections import is_certificate
from certame.vault.models import VersionColumns
from certame.vault.schemas import (
    CertificateReading,
    DocumentEdit,
    DocumentRequest,
    DocumentResponse,
    NewDocumentForm,
    RenewalForm,
    VaultSummary,
    VersionResponse,
)

# Each reading starts a process.
READING_LIMIT = RateLimit("certificate_readings", 30, timedelta(minutes=5))

router = APIRouter(prefix="/documents", tags=["vault"])
logger = structlog.get_logger()


@router.get("")
def list_documents(
    member: Reader,
    session: DatabaseSession,
    status: ExpiryStatus | None = None,
    include_superseded: bool = True,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[DocumentResponse]:
    return queries.list_documents(
        session, member.org_id, status, cursor, limit, include_superseded=include_superseded
    )


@router.post("", status_code=201)
async def create_document(
    form: Annotated[NewDocumentForm, Form(media_type="multipart/form-data")],
    request: Request,
    member: Editor,
    session: DatabaseSession,
    services: AppServices,
) -> DocumentResponse:
    file, reading = await _inspect_upload(request, session, member.org_id, form)
    document = await run_in_threadpool(
        service.create_document,
        session,
        services.settings,
        member.org_id,
        form,
        file,
        form.upload_id,
        member.user_id,
        reading,
    )
    return await run_in_threadpool(queries.describe_document, session, document)


@router.get("/summary")
def get_vault_summary(member: Reader, session: DatabaseSession) -> VaultSummary:
    return queries.summarize_vault(session, member.org_id)


@router.post("/readings")
async def create_certificate_reading(
    file: UploadFile, request: Request, member: Editor, session: DatabaseSession
) -> CertificateReading:
    """Propose a document's fields from the text of `file`, which is not stored."""
    await run_in_threadpool(count_attempt, session, READING_LIMIT, member.user_id)
    accepted_file = await run_in_threadpool(validate_file, file.file)
    return await _read_file(request, session, member.org_id, accepted_file)


@router.get("/{document_id}")
def get_document(document_id: UUID, member: Reader, session: DatabaseSession) -> DocumentResponse:
    document = queries.get_document(session, member.org_id, document_id)
    return queries.describe_document(session, document)


@router.put("/{document_id}")
def update_document(
    document_id: UUID, body: DocumentRequest, member: Editor, session: DatabaseSession
) -> DocumentResponse:
    document = service.update_document(session, member.org_id, document_id, body)
    return queries.describe_document(session, document)


@router.patch("/{document_id}", responses=EDIT_RESPONSES)
def edit_document(
    document_id: UUID, body: DocumentEdit, member: Editor, session: DatabaseSession
) -> DocumentResponse:
    document = service.edit_document(session, member.org_id, document_id, body)
    return queries.describe_document(session, document)


@router.delete("/{document_id}", status_code=204)
def delete_document(
    document_id: UUID, member: Editor, session: DatabaseSession, services: AppServices
) -> None:
    service.delete_document(session, services.settings, member.org_id, document_id)


@router.get("/{document_id}/file", response_class=StreamingResponse)
def download_document(
    document_id: UUID, member: Reader, session: DatabaseSession, services: AppServices
) -> StreamingResponse:
    document = queries.get_document(session, member.org_id, document_id)
    return _stream_file(services.settings, member.user_id, document_id, document)


@router.post("/{document_id}/file")
async def renew_document(
    document_id: UUID,
    form: Annotated[RenewalForm, Form(media_type="multipart/form-data")],
    request: Request,
    member: Editor,
    session: DatabaseSession,
    services: AppServices,
) -> DocumentResponse:
    file, reading = await _inspect_upload(request, session, member.org_id, form)
    document = await run_in_threadpool(
        versions.renew_document,
        session,
        services.settings,
        member.org_id,
        member.user_id,
        document_id,
        form,
        file,
        reading,
    )
    return await run_in_threadpool(queries.describe_document, session, document)


@router.get("/{document_id}/versions")
def list_versions(
    document_id: UUID, member: Reader, session: DatabaseSession
) -> Page[VersionResponse]:
    return versions.list_versions(session, member.org_id, document_id)


@router.get("/{document_id}/versions/{version_id}/file", response_class=StreamingResponse)
def download_version(
    document_id: UUID,
    version_id: UUID,
    member: Reader,
    session: DatabaseSession,
    services: AppServices,
) -> StreamingResponse:
    document = queries.get_document(session, member.org_id, document_id)
    version = versions.get_version(session, document, version_id)
    return _stream_file(services.settings, member.user_id, document_id, version)


@router.post("/{document_id}/versions/{version_id}/restore")
def restore_version(
    document_id: UUID, version_id: UUID, member: Editor, session: DatabaseSession
) -> DocumentResponse:
    document = versions.restore_version(session, member.org_id, document_id, version_id)
    return queries.describe_document(session, document)


@router.delete("/{document_id}/versions/{version_id}", status_code=204)
def delete_version(
    document_id: UUID,
    version_id: UUID,
    member: Editor,
    session: DatabaseSession,
    services: AppServices,
) -> None:
    versions.delete_version(session, services.settings, member.org_id, document_id, version_id)


async def _inspect_upload(
    request: Request, session: Session, org_id: UUID, form: NewDocumentForm | RenewalForm
) -> tuple[AcceptedFile, CertificateReading | None]:
    file = await run_in_threadpool(validate_file, form.file.file)
    reading = await _read_file(request, session, org_id, file) if is_certificate(form) else None
    return file, reading


async def _read_file(
    request: Request, session: Session, org_id: UUID, file: AcceptedFile
) -> CertificateReading:
    organization = await run_in_threadpool(session.get_one, Organization, org_id)
    return await run_without_connection(
        request, session, partial(read_certificate, file.source, organization.cnpj)
    )


def _stream_file(
    settings: Settings, user_id: UUID, document_id: UUID, version: VersionColumns
) -> StreamingResponse:
    chunks = service.open_file(settings, version)
    # Vault files hold personal data, so each access is logged.
    logger.info(
        "document_downloaded",
        document_id=str(document_id),
        version_id=str(version.version_id),
        user_id=str(user_id),
    )
    file_name = f"{version.title}{mimetypes.guess_extension(version.mime)}"
    return StreamDownload(chunks, version.mime, file_name, version.size_bytes)
