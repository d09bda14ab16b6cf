"""The server's interface to the app stores."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from certame.core.errors import InvalidInputError, UnavailableError


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Plan(StrEnum):
    """Each value is also the subscription's product id in both stores."""

    PROFESSIONAL = "professional"
    CONSULTANCY = "consultancy"


class SubscriptionState(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    # A renewal has failed: access continues in the grace period, and stops on hold.
    GRACE_PERIOD = "grace_period"
    ON_HOLD = "on_hold"
    PAUSED = "paused"
    # The first payment has not cleared.
    PENDING = "pending"
    # Expired, refunded, or replaced by another purchase.
    ENDED = "ended"


@dataclass(frozen=True, kw_only=True)
class StoreSubscription:
    """A subscription as its store reported it to a request made at `fetched_at`."""

    store: Store
    store_id: str
    plan: Plan
    state: SubscriptionState
    expires_at: datetime
    will_renew: bool
    fetched_at: datetime
    # The user id that the app attached to the purchase. Absent from one made outside the app.
    buyer_id: UUID | None = None
    replaced_store_id: str | None = None
    needs_acknowledgement: bool = False


class InvalidPurchaseError(InvalidInputError):
    def __init__(self, detail: str) -> None:
        super().__init__("purchase_invalid", detail)


class StoreUnavailableError(UnavailableError):
    def __init__(self, detail: str) -> None:
        super().__init__("store_unavailable", detail)


class StoreClient(Protocol):
    """Each method can raise InvalidPurchaseError or StoreUnavailableError."""

    def read_receipt(self, receipt: str) -> str:
        """Return the store id of the subscription that `receipt` is for."""

    def read_notification(self, payload: str, authorization: str | None) -> str | None:
        """Authenticate a notification, and return the store id that it concerns, if any."""

    def fetch_subscription(self, store_id: str) -> StoreSubscription: ...

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None: ...


class PurchaseVerifier(Protocol):
    def get_client(self, store: Store) -> StoreClient:
        """Raise StoreUnavailableError if `store` is not configured."""
