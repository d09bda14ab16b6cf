import mimetypes
from datetime import timedelta
from functools import partial
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

import structlog
from fastapi import APIRouter, Form, Request, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from certame.core.dependencies import AppServices, DatabaseSession, run_without_connection
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from certame.core.rate_limits import RateLimit, count_attempt
from certame.organizations.access import Editor, Reader
from certame.organizations.models import Organization
from certame.vault import queries, service
from certame.vault.certificates import read_certificate
from certame.vault.expiry import ExpiryStatus
from certame.vault.file_types import validate_file
from certame.vault.schemas import (
    CertificateReading,
    DocumentFileForm,
    DocumentRequest,
    DocumentResponse,
    NewDocumentForm,
    VaultSummary,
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
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[DocumentResponse]:
    return queries.list_documents(session, member.org_id, status, cursor, limit)


@router.post("", status_code=201)
def create_document(
    form: Annotated[NewDocumentForm, Form(media_type="multipart/form-data")],
    member: Editor,
    session: DatabaseSession,
    services: AppServices,
) -> DocumentResponse:
    file = validate_file(form.file.file)
    document = service.create_document(
        session, services.settings, member.org_id, form, file, form.upload_id
    )
    return DocumentResponse.model_validate(document)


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
    organization = await run_in_threadpool(session.get_one, Organization, member.org_id)
    return await run_without_connection(
        request, session, partial(read_certificate, accepted_file, organization.cnpj)
    )


@router.get("/{document_id}")
def get_document(document_id: UUID, member: Reader, session: DatabaseSession) -> DocumentResponse:
    document = queries.get_document(session, member.org_id, document_id)
    return DocumentResponse.model_validate(document)


@router.put("/{document_id}")
def update_document(
    document_id: UUID, body: DocumentRequest, member: Editor, session: DatabaseSession
) -> DocumentResponse:
    document = service.update_document(session, member.org_id, document_id, body)
    return DocumentResponse.model_validate(document)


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
    chunks = service.open_document_file(services.settings, document)
    # Vault files hold personal data, so each access is logged.
    logger.info("document_downloaded", document_id=str(document.id), user_id=str(member.user_id))
    file_name = quote(f"{document.title}{mimetypes.guess_extension(document.mime)}", safe="")
    return StreamingResponse(
        chunks,
        media_type=document.mime,
        headers={
            "Content-Length": str(document.size_bytes),
            "Content-Disposition": f"attachment; filename*=UTF-8''{file_name}",
            "Cache-Control": "no-store",
            "X-Content-Type-Options": "nosniff",
        },
    )


@router.post("/{document_id}/file")
def renew_document(
    document_id: UUID,
    form: Annotated[DocumentFileForm, Form(media_type="multipart/form-data")],
    member: Editor,
    session: DatabaseSession,
    services: AppServices,
) -> DocumentResponse:
    file = validate_file(form.file.file)
    document = service.renew_document(
        session, services.settings, member.org_id, document_id, form, file
    )
    return DocumentResponse.model_validate(document)
