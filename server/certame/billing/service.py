from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.billing.coverage import (
    ACCESS_STATES,
    ORGANIZATION_LIMITS,
    list_coverage,
    list_owned_org_ids,
    sync_entitlements,
)
from certame.billing.gates import has_premium
from certame.billing.models import Entitlement, Subscription, Tier
from certame.billing.schemas import BillingResponse, EntitlementResponse, SubscriptionResponse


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
    subscription = session.scalar(
        select(Subscription)
        .where(Subscription.buyer_id == user_id)
        .order_by(Subscription.state.not_in(ACCESS_STATES), Subscription.expires_at.desc())
        .limit(1)
    )
    return BillingResponse(
        entitlement=get_entitlement(session, org_id),
        subscription=_describe_subscription(session, subscription, org_id)
        if subscription
        else None,
    )


def _describe_subscription(
    session: Session, subscription: Subscription, org_id: UUID
) -> SubscriptionResponse:
    covered_org_ids = {
        coverage.org_id
        for coverage in list_coverage(session, list_owned_org_ids(session, subscription.buyer_id))
        if coverage.subscription_id == subscription.id
    }
    return SubscriptionResponse(
        store=subscription.store,
        plan=subscription.plan,
        state=subscription.state,
        expires_at=subscription.expires_at,
        will_renew=subscription.will_renew,
        covers_organization=org_id in covered_org_ids,
        covered_organization_count=len(covered_org_ids),
        organization_limit=ORGANIZATION_LIMITS[subscription.plan],
    )
