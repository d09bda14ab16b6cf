from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from certame.organizations.models import Organization


def request_rescore(session: Session, org_id: UUID) -> None:
    """Mark the organization's matches for rescoring by the worker."""
    session.execute(
        update(Organization).where(Organization.id == org_id).values(is_rescore_pending=True)
    )
