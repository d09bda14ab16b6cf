from uuid import UUID

from sqlalchemy.orm import Session

from certame.billing.gates import has_premium
from certame.billing.models import Entitlement, Tier
from certame.billing.schemas import EntitlementResponse


def get_entitlement(session: Session, org_id: UUID) -> EntitlementResponse:
    if not has_premium(session, org_id):
        return EntitlementResponse(tier=Tier.FREE, expires_at=None, is_premium=False)
    entitlement = session.get_one(Entitlement, org_id)
    return EntitlementResponse(
        tier=entitlement.tier, expires_at=entitlement.expires_at, is_premium=True
    )
