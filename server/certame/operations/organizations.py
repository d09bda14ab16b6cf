"""What an operator does to one organization."""

from datetime import date
from uuid import UUID

from sqlalchemy import Text, cast, select
from sqlalchemy.orm import Session

from certame.billing.coverage import lock_billing, sync_entitlements
from certame.billing.models import Entitlement, Tier
from certame.core.clock import get_end_of_day, get_now, get_today
from certame.core.cnpj import normalize_cnpj
from certame.core.errors import ConflictError, InvalidInputError, NotFoundError
from certame.organizations.models import Organization
from certame.organizations.service import request_rescore


def find_organization(session: Session, reference: str) -> Organization:
    """`reference` is an id, or a CNPJ that only one organization has."""
    has_id = cast(Organization.id, Text) == reference.strip().lower()
    statement = select(Organization).where(
        has_id | (Organization.cnpj == normalize_cnpj(reference))
    )
    organizations = session.scalars(statement.order_by(Organization.created_at)).all()
    if not organizations:
        raise NotFoundError("organization", reference)
    if len(organizations) > 1:
        lines = "".join(f"\n{entry.id} {entry.legal_name}" for entry in organizations)
        raise ConflictError("ambiguous_cnpj", f"Several organizations have it. Give an id:{lines}")
    return organizations[0]


def grant_plan(session: Session, org_id: UUID, last_day: date) -> None:
    """Make the organization premium through `last_day`. Its subscription, if any, then resumes."""
    if last_day < get_today():
        raise InvalidInputError("date_in_past", f"--until {last_day} is in the past.")
    lock_billing(session)
    expires_at = get_end_of_day(last_day)
    session.merge(
        Entitlement(org_id=org_id, tier=Tier.PREMIUM, expires_at=expires_at, is_purchased=False)
    )
    request_rescore(session, org_id)


def revoke_plan(session: Session, org_id: UUID) -> None:
    """End a granted plan now. A purchased one is left as it is."""
    lock_billing(session)
    entitlement = session.get(Entitlement, org_id)
    if entitlement is None or entitlement.is_purchased or entitlement.tier is Tier.FREE:
        raise ConflictError("no_granted_plan", f"Organization {org_id} has no granted plan.")
    entitlement.expires_at = get_now()
    sync_entitlements(session, [org_id])


def set_suspension(session: Session, organization: Organization, *, is_suspended: bool) -> None:
    organization.is_suspended = is_suspended
    if not is_suspended:
        request_rescore(session, organization.id)
