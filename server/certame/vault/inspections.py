"""Flags the stored certificates that no agency accepts: positive ones, and another company's."""

from io import BytesIO

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.core.services import Services
from certame.organizations.models import Organization
from certame.vault.certificates import read_certificate
from certame.vault.encryption import DecryptionError
from certame.vault.models import Document, DocumentSubtype, DocumentType, VersionColumns
from certame.vault.schemas import CertificateReading, DocumentRequest
from certame.vault.storage import read_file

BATCH_SIZE = 50
CERTIFICATE_TYPES = (
    DocumentType.TAX_CERTIFICATE,
    DocumentType.LABOR_CERTIFICATE,
    DocumentType.FEDERAL_REGISTRY,
)
IS_CERTIFICATE = Document.type.in_(CERTIFICATE_TYPES) | (
    Document.subtype == DocumentSubtype.BANKRUPTCY
)

logger = structlog.get_logger()


def is_certificate(fields: DocumentRequest) -> bool:
    return fields.type in CERTIFICATE_TYPES or fields.subtype == DocumentSubtype.BANKRUPTCY


def set_flags(version: VersionColumns, reading: CertificateReading) -> None:
    version.is_positive, version.other_cnpj = reading.is_positive, reading.other_cnpj
    version.is_inspected = True


def inspect_documents(services: Services) -> None:
    """Read the certificates that were not read at upload, with no transaction open meanwhile."""
    statement = (
        select(Document.file_key, Organization.cnpj)
        .join(Organization, Organization.id == Document.org_id)
        .where(IS_CERTIFICATE, ~Document.is_inspected)
        # An unreadable file stays pending, and must not keep the others waiting.
        .order_by(func.random())
    )
    with services.session_factory() as session:
        rows = session.execute(statement.limit(BATCH_SIZE)).all()
    for file_key, cnpj in rows:
        try:
            content = b"".join(read_file(services.settings, file_key))
        except (OSError, DecryptionError) as error:
            logger.error("file_read_failed", file_key=file_key, reason=str(error))
            continue
        reading = read_certificate(BytesIO(content), cnpj)
        with services.session_factory.begin() as session:
            _store_reading(session, file_key, reading)


def _store_reading(session: Session, file_key: str, reading: CertificateReading) -> None:
    # The document can be renewed or deleted while its file is read.
    if document := session.scalar(select(Document).filter_by(file_key=file_key).with_for_update()):
        set_flags(document, reading)
