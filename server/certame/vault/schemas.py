from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import BeforeValidator, Field, computed_field, model_validator

from certame.core.clock import get_today
from certame.core.edits import create_edit_model
from certame.core.queued_requests import QueuedRequest
from certame.core.schemas import DateInput, RequestModel, ResponseModel, ShortText
from certame.vault.expiry import ExpiryStatus, get_expiry_status
from certame.vault.models import DocumentSubtype, DocumentType
from certame.vault.requirements import TYPES_BY_SUBTYPE

# A multipart form has no null, so an empty part stands for it.
EmptyAsNone = BeforeValidator(lambda value: None if value == "" else value)


class DocumentRequest(RequestModel):
    type: DocumentType
    subtype: Annotated[DocumentSubtype | None, EmptyAsNone] = None
    title: ShortText
    issued_at: DateInput
    expires_at: Annotated[DateInput | None, EmptyAsNone] = None

    @model_validator(mode="after")
    def validate_combination(self) -> Self:
        if self.expires_at and self.expires_at < self.issued_at:
            raise ValueError(f"expires_at {self.expires_at} is before issued_at {self.issued_at}")
        if self.subtype and TYPES_BY_SUBTYPE[self.subtype] != self.type:
            raise ValueError(f"subtype {self.subtype} needs type {TYPES_BY_SUBTYPE[self.subtype]}")
        return self


class DocumentEdit(create_edit_model(DocumentRequest)):  # type: ignore[misc]
    pass


class UploadRequest(DocumentRequest):
    # Repeating an upload with the same id stores nothing, and returns the document.
    upload_id: Annotated[UUID | None, EmptyAsNone] = None


class RenewalRequest(UploadRequest, QueuedRequest):
    pass


class NewDocumentForm(UploadRequest):
    file: UploadFile


class RenewalForm(RenewalRequest):
    file: UploadFile


class VersionFields(ResponseModel):
    type: DocumentType
    subtype: DocumentSubtype | None
    title: str
    # Differs in each version.
    file_key: str
    mime: str
    size_bytes: int
    issued_at: date
    expires_at: date | None
    is_positive: bool = Field(description="The file is a certificate that reports debts.")
    other_cnpj: str | None = Field(description="The file is a certificate of this other CNPJ.")


class DocumentResponse(VersionFields):
    id: UUID
    org_id: UUID
    created_at: datetime
    version_id: UUID = Field(description="The current version. A renewal's is its `upload_id`.")
    is_superseded: bool = Field(
        default=False, description="Another document is a later issue of this certificate."
    )

    @computed_field
    def status(self) -> ExpiryStatus:
        return get_expiry_status(self.expires_at, get_today())


class VersionResponse(VersionFields):
    id: UUID
    document_id: UUID
    is_current: bool
    uploaded_at: datetime
    uploaded_by_name: str | None


class VaultSummary(ResponseModel):
    counts: dict[ExpiryStatus, int]
    # The part of `counts` that needs no renewal, because a later issue is in the vault.
    superseded_counts: dict[ExpiryStatus, int]
    # Null with a trial or a subscription.
    free_document_limit: int | None


class CertificateReading(ResponseModel):
    """What a certificate's text proposes for the form. A field that it does not state is null."""

    type: DocumentType | None = None
    subtype: DocumentSubtype | None = None
    issued_at: date | None = None
    expires_at: date | None = None
    # The CNPJ on the certificate, when none of those printed is the organization's.
    other_cnpj: str | None = None
    # The certificate reports debts and lacks the effects of a negative one.
    is_positive: bool = False
