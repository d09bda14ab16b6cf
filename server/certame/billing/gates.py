"""What the free tier allows, and the checks that other features call."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from certame.billing.models import Entitlement, Tier
from certame.core.clock import get_now
from certame.core.errors import PremiumRequiredError

FREE_DOCUMENT_LIMIT = 5
FREE_RULE_LIMIT = 1


def select_premium_org_ids() -> Select[UUID]:
    """Select the organizations that have a current trial or subscription."""
    return select(Entitlement.org_id).where(
        Entitlement.tier != Tier.FREE,
        Entitlement.expires_at.is_(None) | (Entitlement.expires_at > get_now()),
    )


def has_premium(session: Session, org_id: UUID) -> bool:
    return session.scalar(select_premium_org_ids().where(Entitlement.org_id == org_id)) is not None


def require_premium(session: Session, org_id: UUID, code: str = "premium_required") -> None:
    if not has_premium(session, org_id):
        raise PremiumRequiredError(code, f"Organization {org_id} is on the free tier.")
