"""A buyer's choice of the organizations that a plan covers."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from certame.billing.coverage import (
    ACCESS_STATES,
    ORGANIZATION_LIMITS,
    list_coverage,
    list_owned_org_ids,
    lock_billing,
    sync_entitlements,
)
from certame.billing.models import PurchaseIntent, Subscription
from certame.billing.schemas import OrganizationName, PendingPurchase, PurchaseIntentRequest
from certame.core.clock import get_now
from certame.core.errors import ConflictError, InvalidInputError, NotFoundError
from certame.organizations.models import Organization

# A store does not tell the app that a pending payment was declined or has lapsed.
MAX_PENDING_PERIOD = timedelta(days=7)


def find_subscription(session: Session, buyer_id: UUID) -> Subscription | None:
    """Return the buyer's current subscription, or else the latest."""
    return session.scalar(
        select(Subscription)
        .where(Subscription.buyer_id == buyer_id)
        .order_by(Subscription.state.not_in(ACCESS_STATES), Subscription.expires_at.desc())
        .limit(1)
    )


def save_purchase_intent(session: Session, buyer_id: UUID, request: PurchaseIntentRequest) -> None:
    lock_billing(session)
    _check_ownership(session, buyer_id, [request.org_id])
    subscription = _find_current_subscription(session, buyer_id)
    if subscription and subscription.plan == request.plan:
        # The store's approval arrived first, or the screen is stale.
        raise ConflictError("already_subscribed", f"User {buyer_id} has the plan {request.plan}.")
    if subscription is None and list_coverage(session, [request.org_id]):
        raise ConflictError("already_covered", f"Another Owner's plan covers {request.org_id}.")
    pending_since = get_now() if request.is_pending else None
    session.merge(
        PurchaseIntent(
            buyer_id=buyer_id, org_id=request.org_id, plan=request.plan, pending_since=pending_since
        )
    )


def find_pending_purchase(session: Session, buyer_id: UUID) -> PendingPurchase | None:
    row = session.execute(
        select(PurchaseIntent.plan, Organization)
        .join(Organization)
        .where(
            PurchaseIntent.buyer_id == buyer_id,
            PurchaseIntent.pending_since > get_now() - MAX_PENDING_PERIOD,
        )
    ).first()
    if row is None:
        return None
    plan, organization = row
    return PendingPurchase(plan=plan, organization=OrganizationName.model_validate(organization))


def dismiss_pending_purchase(session: Session, buyer_id: UUID) -> None:
    """Stop showing the purchase. Its organization stays, in case the store still approves it."""
    session.execute(update(PurchaseIntent).filter_by(buyer_id=buyer_id).values(pending_since=None))


def choose_covered_organizations(session: Session, buyer_id: UUID, org_ids: list[UUID]) -> None:
    lock_billing(session)
    _check_ownership(session, buyer_id, org_ids)
    subscription = _find_current_subscription(session, buyer_id)
    if subscription is None:
        raise ConflictError("no_subscription", f"User {buyer_id} has no current subscription.")
    limit = ORGANIZATION_LIMITS[subscription.plan]
    if len(set(org_ids)) > limit:
        raise InvalidInputError(
            "plan_limit_exceeded", f"org_ids exceeds the plan's limit of {limit}."
        )
    subscription.org_ids = list(dict.fromkeys(org_ids))
    sync_entitlements(session, list_owned_org_ids(session, buyer_id))


def _find_current_subscription(session: Session, buyer_id: UUID) -> Subscription | None:
    subscription = find_subscription(session, buyer_id)
    is_current = (
        subscription and subscription.state in ACCESS_STATES and subscription.expires_at > get_now()
    )
    return subscription if is_current else None


def _check_ownership(session: Session, buyer_id: UUID, org_ids: Sequence[UUID]) -> None:
    if unowned_ids := set(org_ids).difference(list_owned_org_ids(session, buyer_id)):
        raise NotFoundError("organization", min(unowned_ids))
