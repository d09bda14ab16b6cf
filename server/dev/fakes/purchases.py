"""Accepts the receipts of the app's fake BillingService: `fake:<plan>:<buyer id>:<trial|paid>`."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from certame.core.clock import get_now
from certame.core.ports.purchases import (
    InvalidPurchaseError,
    Plan,
    Store,
    StoreSubscription,
    SubscriptionState,
)

RECEIPT_PREFIX = "fake:"
PERIODS = {
    "trial": (SubscriptionState.TRIAL, timedelta(days=14)),
    "paid": (SubscriptionState.ACTIVE, timedelta(days=30)),
}


def create_paid_receipt(plan: Plan, buyer_id: UUID) -> str:
    return f"{RECEIPT_PREFIX}{plan}:{buyer_id}:paid"


@dataclass(frozen=True)
class FakeStoreClient:
    """Keeps no state: a store id is the plan's paid receipt, and each read begins a period."""

    store: Store

    def read_receipt(self, receipt: str) -> str:
        return receipt

    def read_notification(self, payload: str, authorization: str | None) -> str | None:
        raise InvalidPurchaseError("The fake store sends no notifications.")

    def fetch_subscription(self, store_id: str) -> StoreSubscription:
        try:
            plan_id, buyer, period_name = store_id.removeprefix(RECEIPT_PREFIX).split(":")
            plan, buyer_id = Plan(plan_id), UUID(buyer)
            state, duration = PERIODS[period_name]
        except (KeyError, ValueError) as error:
            raise InvalidPurchaseError("The receipt is not from the fake store.") from error
        (other_plan,) = set(Plan) - {plan}
        return StoreSubscription(
            store=self.store,
            store_id=create_paid_receipt(plan, buyer_id),
            plan=plan,
            state=state,
            expires_at=get_now() + duration,
            will_renew=True,
            fetched_at=get_now(),
            buyer_id=buyer_id,
            replaced_store_id=create_paid_receipt(other_plan, buyer_id),
        )

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        pass


class FakePurchaseVerifier:
    def get_client(self, store: Store) -> FakeStoreClient:
        return FakeStoreClient(store)
