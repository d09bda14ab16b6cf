from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, CreatedAt, OrganizationKey, UuidKey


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


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("org_id", "upload_id"),
        Index("ix_documents_list", "org_id", "type", "sort_date", "id"),
    )

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey]
    # The client's idempotency key of the upload that created the document.
    upload_id: Mapped[UUID | None]
    type: Mapped[DocumentType]
    subtype: Mapped[DocumentSubtype | None]
    title: Mapped[str]
    file_key: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    issued_at: Mapped[date]
    expires_at: Mapped[date | None] = mapped_column(index=True)
    # A keyset cursor cannot hold a null.
    sort_date: Mapped[date] = mapped_column(
        Computed("COALESCE(expires_at, '9999-12-31'::date)", persisted=True)
    )
    created_at: Mapped[CreatedAt]


class FileRemoval(Base):
    """A stored file or directory that no document references, until it is removed."""

    __tablename__ = "file_removals"

    file_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
