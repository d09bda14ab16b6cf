from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.billing.choices import find_pending_purchase, find_subscription
from certame.billing.coverage import (
    ORGANIZATION_LIMITS,
    is_current_grant,
    list_coverage,
    list_owned_org_ids,
    sync_entitlements,
)
from certame.billing.gates import has_premium
from certame.billing.models import Entitlement, Subscription, Tier
from certame.billing.schemas import (
    BillingResponse,
    EntitlementResponse,
    OrganizationName,
    Payer,
    SubscriptionResponse,
)
from certame.organizations.models import Organization


def get_entitlement(session: Session, org_id: UUID) -> EntitlementResponse:
    is_premium = has_premium(session, org_id)
    # A consultancy's new client is covered on its first read, without waiting for the worker.
    if not is_premium and list_coverage(session, [org_id]):
        sync_entitlements(session, [org_id])
        is_premium = has_premium(session, org_id)
    if not is_premium:
        return EntitlementResponse(org_id=org_id, tier=Tier.FREE, expires_at=None, is_premium=False)
    entitlement = session.get_one(Entitlement, org_id)
    return EntitlementResponse(
        org_id=org_id, tier=entitlement.tier, expires_at=entitlement.expires_at, is_premium=True
    )


def get_billing(session: Session, *, org_id: UUID, user_id: UUID) -> BillingResponse:
    subscription = find_subscription(session, user_id)
    payers = _list_payers(session, org_id)
    entitlement = get_entitlement(session, org_id)
    has_grant = entitlement.is_premium and is_current_grant(session.get_one(Entitlement, org_id))
    return BillingResponse(
        entitlement=entitlement,
        subscription=_describe_subscription(session, subscription, org_id)
        if subscription
        else None,
        pending_purchase=find_pending_purchase(session, user_id),
        payers=payers,
        sole_payer_id=payers[0].user_id if len(payers) == 1 and not has_grant else None,
    )


def _list_payers(session: Session, org_id: UUID) -> list[Payer]:
    buyer_ids = [coverage.buyer_id for coverage in list_coverage(session, [org_id])]
    buyers = session.scalars(select(User).where(User.id.in_(buyer_ids)).order_by(User.name))
    return [Payer(user_id=buyer.id, name=buyer.name) for buyer in buyers]


def _describe_subscription(
    session: Session, subscription: Subscription, org_id: UUID
) -> SubscriptionResponse:
    covered_org_ids = {
        coverage.org_id
        for coverage in list_coverage(session, list_owned_org_ids(session, subscription.buyer_id))
        if coverage.subscription_id == subscription.id
    }
    organizations = session.scalars(
        select(Organization)
        .where(Organization.id.in_(covered_org_ids))
        .order_by(func.lower(Organization.legal_name))
    )
    return SubscriptionResponse(
        store=subscription.store,
        plan=subscription.plan,
        state=subscription.state,
        expires_at=subscription.expires_at,
        will_renew=subscription.will_renew,
        covers_organization=org_id in covered_org_ids,
        covered_organization_count=len(covered_org_ids),
        covered_organizations=[OrganizationName.model_validate(row) for row in organizations],
        organization_limit=ORGANIZATION_LIMITS[subscription.plan],
    )
