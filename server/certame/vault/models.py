from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, CreatedAt, OptionalUserKey, OrganizationKey, UuidKey


class DocumentType(StrEnum):
    """In the order in which the vault lists them."""

    TAX_CERTIFICATE = "tax_certificate"
    LABOR_CERTIFICATE = "labor_certificate"
    ATTESTATION = "attestation"
    FEDERAL_REGISTRY = "federal_registry"
    REGISTRATION_CERTIFICATE = "registration_certificate"
    OTHER = "other"


class DocumentSubtype(StrEnum):
    FEDERAL = "federal"
    STATE = "state"
    MUNICIPAL = "municipal"
    FGTS = "fgts"
    CNDT = "cndt"
    BANKRUPTCY = "bankruptcy"
    BALANCE_SHEET = "balance_sheet"
    ARTICLES_OF_ASSOCIATION = "articles_of_association"
    SIMPLIFIED_CERTIFICATE = "simplified_certificate"
    OPERATING_PERMIT = "operating_permit"
    SANITARY_LICENSE = "sanitary_license"
    ANVISA_AUTHORIZATION = "anvisa_authorization"
    ANVISA_REGISTRATION = "anvisa_registration"
    TECHNICAL_LEAD = "technical_lead"
    COUNCIL_REGISTRATION = "council_registration"
    TECHNICAL_RECORD = "technical_record"
    ENVIRONMENTAL_LICENSE = "environmental_license"
    FUEL_AUTHORIZATION = "fuel_authorization"
    PRODUCT_CERTIFICATION = "product_certification"
    ANIMAL_INSPECTION = "animal_inspection"
    FIRE_CERTIFICATE = "fire_certificate"


class VersionColumns:
    """One uploaded file, with the fields that describe it."""

    # The client's `upload_id`, for a renewal that has one.
    version_id: Mapped[UUID] = mapped_column(default=uuid4)
    type: Mapped[DocumentType]
    subtype: Mapped[DocumentSubtype | None]
    title: Mapped[str]
    issued_at: Mapped[date]
    expires_at: Mapped[date | None]
    file_key: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    uploaded_at: Mapped[CreatedAt]
    uploaded_by: Mapped[OptionalUserKey]
    # Whether the file was read for the two flags below, which are those of CertificateReading.
    is_inspected: Mapped[bool] = mapped_column(default=False, server_default=false())
    is_positive: Mapped[bool] = mapped_column(default=False, server_default=false())
    other_cnpj: Mapped[str | None]

    @hybrid_property
    def is_flagged(self) -> bool:
        return self.is_positive | (self.other_cnpj != None)  # noqa: E711

    def get_version_values(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in VersionColumns.__annotations__}

    def set_version_values(self, values: dict[str, Any]) -> None:
        for name, value in values.items():
            setattr(self, name, value)


class Document(VersionColumns, Base):
    """A document, with its current version."""

    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("org_id", "upload_id"),
        Index("ix_documents_list", "org_id", "type", "sort_date", "id"),
        Index("ix_documents_expires_at", "expires_at"),
    )

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey]
    # The client's idempotency key of the upload that created the document.
    upload_id: Mapped[UUID | None]
    # A keyset cursor cannot hold a null.
    sort_date: Mapped[date] = mapped_column(
        Computed("COALESCE(expires_at, '9999-12-31'::date)", persisted=True)
    )
    created_at: Mapped[CreatedAt]
    # When a user last made another version current.
    renewed_at: Mapped[datetime | None]


class DocumentVersion(VersionColumns, Base):
    """A version that is not the current one."""

    __tablename__ = "document_versions"
    __table_args__ = (UniqueConstraint("document_id", "version_id"),)

    # Internal: the API identifies a version by `version_id`, which moves with its file.
    id: Mapped[UuidKey]
    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id", ondelete="CASCADE"))


class VaultKeyFingerprint(Base):
    """Identifies a key that stored files can have. There are two during a rotation."""

    __tablename__ = "vault_key_fingerprints"

    fingerprint: Mapped[str] = mapped_column(primary_key=True)
    # When it last encrypted a file.
    used_at: Mapped[datetime | None]


class FileRemoval(Base):
    """A stored file or directory that no document references, until it is removed."""

    __tablename__ = "file_removals"

    file_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
