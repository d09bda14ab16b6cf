"""Stores what a store has reported about a subscription."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.billing.coverage import (
    ACCESS_STATES,
    list_owned_org_ids,
    lock_billing,
    sync_entitlements,
)
from certame.billing.models import PurchaseIntent, Subscription
from certame.core.clock import get_now
from certame.core.errors import ConflictError
from certame.core.ports.purchases import Store, StoreSubscription, SubscriptionState

# The regular check covers notifications that were lost.
CHECK_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=10)


def claim_purchase(
    session: Session, report: StoreSubscription, *, user_id: UUID, org_id: UUID
) -> None:
    """Store a purchase that `user_id` submitted in `org_id`, unless it is another user's."""
    lock_billing(session)
    if _find_buyer_id(session, report) not in (None, user_id):
        raise ConflictError("purchase_of_another_user", "The purchase belongs to another account.")
    affected_org_ids = _list_affected_org_ids(session, report, user_id)
    subscription = _save_report(session, report, user_id)
    # Restoring in a second organization must not move the plan there.
    if set(subscription.org_ids).isdisjoint(list_owned_org_ids(session, user_id)):
        subscription.org_ids = [org_id]
    sync_entitlements(session, affected_org_ids)


def update_subscription(session: Session, report: StoreSubscription) -> None:
    """Store a change that no user submitted. One with no known buyer waits for a restore."""
    lock_billing(session)
    buyer_id = _find_buyer_id(session, report)
    if buyer_id is not None:
        affected_org_ids = _list_affected_org_ids(session, report, buyer_id)
        _save_report(session, report, buyer_id)
        sync_entitlements(session, affected_org_ids)


def _find_subscription(session: Session, store: Store, store_id: str | None) -> Subscription | None:
    return session.scalar(select(Subscription).filter_by(store=store, store_id=store_id))


def _find_buyer_id(session: Session, report: StoreSubscription) -> UUID | None:
    if report.buyer_id is not None and session.get(User, report.buyer_id) is not None:
        return report.buyer_id
    for store_id in (report.store_id, report.replaced_store_id):
        if subscription := _find_subscription(session, report.store, store_id):
            return subscription.buyer_id
    return None


def _list_affected_org_ids(
    session: Session, report: StoreSubscription, buyer_id: UUID
) -> list[UUID]:
    # The App Store keeps a subscription's id when its account resubscribes for another user.
    previous = _find_subscription(session, report.store, report.store_id)
    user_ids = {buyer_id, previous.buyer_id} if previous else {buyer_id}
    return [org_id for user_id in user_ids for org_id in list_owned_org_ids(session, user_id)]


def _save_report(session: Session, report: StoreSubscription, buyer_id: UUID) -> Subscription:
    subscription = _find_subscription(session, report.store, report.store_id)
    if subscription is not None and subscription.fetched_at > report.fetched_at:
        return subscription

    replaced = _find_subscription(session, report.store, report.replaced_store_id)
    # Until a plan change is paid for, the previous subscription stays in force.
    if replaced is not None and report.state in ACCESS_STATES:
        replaced.state = SubscriptionState.ENDED
        replaced.fetched_at = report.fetched_at
        replaced.next_check_at = None

    if subscription is None:
        org_ids = replaced.org_ids if replaced else []
        subscription = Subscription(store=report.store, store_id=report.store_id, org_ids=org_ids)
        session.add(subscription)
    subscription.buyer_id = buyer_id
    subscription.plan = report.plan
    subscription.state = report.state
    subscription.expires_at = report.expires_at
    subscription.will_renew = report.will_renew
    subscription.fetched_at = report.fetched_at
    subscription.next_check_at = _get_next_check_time(report)
    if report.state in ACCESS_STATES:
        _apply_intent(session, subscription)
    return subscription


def _apply_intent(session: Session, subscription: Subscription) -> None:
    """Put first the organization for which the plan was bought, however its approval arrives."""
    intent = session.get(PurchaseIntent, subscription.buyer_id)
    if intent is not None and intent.plan == subscription.plan:
        subscription.org_ids = list(dict.fromkeys([intent.org_id, *subscription.org_ids]))
        session.delete(intent)


def _get_next_check_time(report: StoreSubscription) -> datetime | None:
    now = get_now()
    if report.state == SubscriptionState.ENDED:
        return None
    if report.needs_acknowledgement:
        return now
    if report.state not in ACCESS_STATES:
        return now + CHECK_INTERVAL
    if report.expires_at <= now:
        return now + RETRY_INTERVAL
    return min(report.expires_at, now + CHECK_INTERVAL)
