from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, CreatedAt, OrganizationKey, UuidKey


class DocumentType(StrEnum):
    REGISTRATION_CERTIFICATE = "registration_certificate"
    FEDERAL_REGISTRY = "federal_registry"
    ATTESTATION = "attestation"
    TAX_CERTIFICATE = "tax_certificate"
    LABOR_CERTIFICATE = "labor_certificate"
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

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey] = mapped_column(index=True)
    type: Mapped[DocumentType]
    subtype: Mapped[DocumentSubtype | None]
    title: Mapped[str]
    file_key: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    issued_at: Mapped[date]
    expires_at: Mapped[date | None] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
