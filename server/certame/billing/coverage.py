"""Derives each organization's Entitlement from its Owners' subscriptions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, case, func, select
from sqlalchemy.orm import Session

from certame.billing.models import Entitlement, Subscription, Tier
from certame.core.clock import get_now
from certame.core.locks import acquire_advisory_lock
from certame.core.ports.purchases import Plan, SubscriptionState
from certame.organizations.models import Member, MemberStatus, Role
from certame.organizations.service import request_rescore

ORGANIZATION_LIMITS = {Plan.PROFESSIONAL: 1, Plan.CONSULTANCY: 20}
ACCESS_STATES = (SubscriptionState.TRIAL, SubscriptionState.ACTIVE, SubscriptionState.GRACE_PERIOD)
# Keeps access between the end of a period and the store's report of its renewal.
RENEWAL_MARGIN = timedelta(hours=1)
IS_OWNER = and_(Member.role == Role.OWNER, Member.status == MemberStatus.ACTIVE)


@dataclass(frozen=True)
class Coverage:
    org_id: UUID
    subscription_id: UUID
    buyer_id: UUID
    tier: Tier
    expires_at: datetime


def lock_billing(session: Session) -> None:
    """Serialize writes to subscriptions and entitlements until the transaction ends."""
    acquire_advisory_lock(session, "billing")


def list_owned_org_ids(session: Session, user_id: UUID) -> Sequence[UUID]:
    return session.scalars(select(Member.org_id).where(Member.user_id == user_id, IS_OWNER)).all()


def list_coverage(session: Session, org_ids: Sequence[UUID] | None = None) -> list[Coverage]:
    """List the current subscriptions that cover `org_ids`, or any organization if it is None.

    A subscription covers the organizations that its buyer chose, then the buyer's others from the
    oldest membership on, up to the plan's limit.
    """
    rank = func.row_number().over(
        partition_by=Subscription.id,
        order_by=(
            func.array_position(Subscription.org_ids, Member.org_id).nulls_last(),
            Member.created_at,
            Member.id,
        ),
    )
    limit = case(
        *((Subscription.plan == plan, count) for plan, count in ORGANIZATION_LIMITS.items())
    )
    statement = (
        select(Subscription, Member.org_id, rank <= limit)
        .join(Member, and_(Member.user_id == Subscription.buyer_id, IS_OWNER))
        .where(Subscription.state.in_(ACCESS_STATES))
    )
    if org_ids is not None:
        owner_ids = select(Member.user_id).where(Member.org_id.in_(org_ids), IS_OWNER)
        statement = statement.where(Subscription.buyer_id.in_(owner_ids))
    candidates = (
        _build_coverage(subscription, org_id)
        for subscription, org_id, is_within_limit in session.execute(statement)
        if is_within_limit and (org_ids is None or org_id in org_ids)
    )
    now = get_now()
    return [coverage for coverage in candidates if coverage.expires_at > now]


def sync_entitlements(session: Session, org_ids: Sequence[UUID] | None = None) -> None:
    """Update the entitlements of `org_ids`, or of every organization if it is None.

    An organization that enters or leaves the free tier is marked for rescoring.
    """
    lock_billing(session)
    by_expiry = sorted(list_coverage(session, org_ids), key=lambda coverage: coverage.expires_at)
    longest_coverage = {coverage.org_id: coverage for coverage in by_expiry}
    statement = select(Entitlement).where(Entitlement.tier != Tier.FREE)
    if org_ids is not None:
        statement = statement.where(Entitlement.org_id.in_(org_ids))
    entitlements = {row.org_id: row for row in session.scalars(statement)}

    for org_id in sorted(entitlements.keys() | longest_coverage.keys()):
        entitlement = entitlements.get(org_id)
        coverage = longest_coverage.get(org_id)
        if entitlement and is_current_grant(entitlement):
            continue
        if entitlement is None or coverage is None:
            request_rescore(session, org_id)
        if entitlement is None:
            entitlement = session.merge(Entitlement(org_id=org_id))
        entitlement.tier = coverage.tier if coverage else Tier.FREE
        entitlement.expires_at = coverage.expires_at if coverage else None
        entitlement.is_purchased = coverage is not None


def _build_coverage(subscription: Subscription, org_id: UUID) -> Coverage:
    margin = RENEWAL_MARGIN if subscription.will_renew else timedelta()
    return Coverage(
        org_id=org_id,
        subscription_id=subscription.id,
        buyer_id=subscription.buyer_id,
        tier=Tier.TRIAL if subscription.state == SubscriptionState.TRIAL else Tier.PREMIUM,
        expires_at=subscription.expires_at + margin,
    )


def is_current_grant(entitlement: Entitlement) -> bool:
    has_expired = entitlement.expires_at is not None and entitlement.expires_at <= get_now()
    return not entitlement.is_purchased and not has_expired
