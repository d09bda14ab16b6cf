"""Client of the App Store Server API and of its notifications, version 2."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Literal

import jwt
from cryptography import x509
from pydantic import AwareDatetime

from certame.billing.stores.app_store_signatures import decode_signed_data
from certame.billing.stores.common import (
    BuyerId,
    StoreModel,
    parse_plan,
    parse_response,
    send_request,
)
from certame.core.clock import get_now
from certame.core.ports.purchases import (
    InvalidPurchaseError,
    Store,
    StoreSubscription,
    SubscriptionState,
)
from certame.core.settings import APPLICATION_ID

TOKEN_LIFETIME = timedelta(minutes=5)
# The other statuses are 2 (expired) and 5 (revoked).
STATES_BY_STATUS = {
    1: SubscriptionState.ACTIVE,
    3: SubscriptionState.ON_HOLD,
    4: SubscriptionState.GRACE_PERIOD,
}


class Transaction(StoreModel):
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    expires_date: AwareDatetime
    # A copy shared with the buyer's family would serve a second user.
    in_app_ownership_type: Literal["PURCHASED"]
    app_account_token: BuyerId = None
    offer_discount_type: str | None = None


class RenewalInfo(StoreModel):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(StoreModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class NotificationData(StoreModel):
    signed_transaction_info: str | None = None


class Notification(StoreModel):
    data: NotificationData = NotificationData()


@dataclass(frozen=True)
class AppStoreClient:
    """A store id is `<environment>:<original transaction id>`."""

    issuer_id: str
    key_id: str
    private_key: str = field(repr=False)
    root_certificate: x509.Certificate
    # The API's address for each accepted environment.
    base_urls: Mapping[str, str]

    def read_receipt(self, receipt: str) -> str:
        transaction = self._decode_transaction(receipt)
        return f"{transaction.environment}:{transaction.original_transaction_id}"

    def read_notification(self, payload: str, authorization: str | None) -> str | None:
        notification = decode_signed_data(Notification, payload, self.root_certificate)
        signed_transaction = notification.data.signed_transaction_info
        return self.read_receipt(signed_transaction) if signed_transaction else None

    def fetch_subscription(self, store_id: str) -> StoreSubscription:
        fetched_at = get_now()
        last = self._fetch_last_transaction(store_id)
        transaction = self._decode_transaction(last.signed_transaction_info)
        renewal = decode_signed_data(RenewalInfo, last.signed_renewal_info, self.root_certificate)

        state = STATES_BY_STATUS.get(last.status, SubscriptionState.ENDED)
        expires_at = transaction.expires_date
        if state == SubscriptionState.GRACE_PERIOD:
            expires_at = renewal.grace_period_expires_date or expires_at
        if state == SubscriptionState.ACTIVE and transaction.offer_discount_type == "FREE_TRIAL":
            state = SubscriptionState.TRIAL
        return StoreSubscription(
            store=Store.APP_STORE,
            store_id=store_id,
            plan=parse_plan(transaction.product_id),
            state=state,
            expires_at=expires_at,
            will_renew=renewal.auto_renew_status,
            fetched_at=fetched_at,
            buyer_id=transaction.app_account_token,
        )

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """The App Store has no acknowledgement: the app finishes the transaction."""

    def _decode_transaction(self, jws: str) -> Transaction:
        transaction = decode_signed_data(Transaction, jws, self.root_certificate)
        if transaction.bundle_id != APPLICATION_ID:
            raise InvalidPurchaseError(f"The purchase is for the app {transaction.bundle_id!r}.")
        return transaction

    def _fetch_last_transaction(self, store_id: str) -> LastTransaction:
        environment, transaction_id = store_id.split(":")
        if environment not in self.base_urls:
            raise InvalidPurchaseError(f"Purchases from environment {environment!r} are refused.")
        url = f"{self.base_urls[environment]}/inApps/v1/subscriptions/{transaction_id}"
        response = send_request("GET", url, self._create_access_token())
        for group in parse_response(StatusResponse, response).data:
            for transaction in group.last_transactions:
                if transaction.original_transaction_id == transaction_id:
                    return transaction
        raise InvalidPurchaseError(f"The App Store has no subscription {transaction_id!r}.")

    def _create_access_token(self) -> str:
        now = get_now()
        claims = {
            "iss": self.issuer_id,
            "bid": APPLICATION_ID,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, "ES256", headers={"kid": self.key_id})
