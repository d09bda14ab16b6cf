from dataclasses import replace
from functools import partial

import structlog
from sqlalchemy import select

from certame.billing.coverage import sync_entitlements
from certame.billing.models import Subscription
from certame.billing.purchases import RETRY_INTERVAL, update_subscription
from certame.core.clock import get_now
from certame.core.jobs import Job
from certame.core.leases import Lease
from certame.core.ports.purchases import (
    InvalidPurchaseError,
    StoreClient,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionState,
)
from certame.core.services import Services

LEASE = Lease(Subscription.next_check_at, [RETRY_INTERVAL])

logger = structlog.get_logger()


def create_jobs(services: Services) -> list[Job]:
    return [
        Job("check_subscriptions", 30, partial(check_due_subscriptions, services)),
        Job("sync_entitlements", 60, partial(sync_all_entitlements, services)),
    ]


def check_due_subscriptions(services: Services) -> None:
    """Read each due subscription from its store, and acknowledge new purchases."""
    while subscription := _claim_due_subscription(services):
        try:
            client = services.purchase_verifier.get_client(subscription.store)
            report = _fetch_report(client, subscription)
            if report.needs_acknowledgement:
                client.acknowledge_purchase(report)
        except (InvalidPurchaseError, StoreUnavailableError) as error:
            logger.warning(
                "subscription_check_failed", subscription_id=str(subscription.id), error=str(error)
            )
            continue
        with services.session_factory.begin() as session:
            update_subscription(session, replace(report, needs_acknowledgement=False))


def sync_all_entitlements(services: Services) -> None:
    """Apply what no store reports: elapsed periods, changes of Owner and deleted accounts."""
    with services.session_factory.begin() as session:
        sync_entitlements(session)


def _claim_due_subscription(services: Services) -> Subscription | None:
    oldest = (
        select(Subscription)
        .where(Subscription.next_check_at <= get_now())
        .order_by(Subscription.next_check_at)
        .limit(1)
    )
    with services.session_factory.begin() as session:
        return next((subscription for (subscription,) in LEASE.acquire(session, oldest)), None)


def _fetch_report(client: StoreClient, subscription: Subscription) -> StoreSubscription:
    try:
        return client.fetch_subscription(subscription.store_id)
    except InvalidPurchaseError:
        # A store deletes a subscription some time after its end. A paid period is never shortened.
        if subscription.expires_at > get_now():
            raise
        return StoreSubscription(
            store=subscription.store,
            store_id=subscription.store_id,
            plan=subscription.plan,
            state=SubscriptionState.ENDED,
            expires_at=subscription.expires_at,
            will_renew=False,
            fetched_at=get_now(),
        )
