from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from certame.vault.models import Document


def load_candidate_documents(session: Session, org_id: UUID) -> list[Document]:
    """Return the few documents among which `find_best_document` finds every best one."""
    group = (Document.type, Document.subtype, Document.expires_at.is_(None))
    return list(
        session.scalars(
            select(Document)
            .ext(distinct_on(*group))
            .where(Document.org_id == org_id)
            .order_by(*group, Document.expires_at.desc(), Document.issued_at.desc())
        )
    )
