"""Client of the Google Play Developer API and of its real-time developer notifications."""

import base64
from dataclasses import dataclass
from functools import partial
from urllib.parse import quote

import jwt
from google.auth.credentials import Credentials
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from pydantic import AliasChoices, AliasPath, AwareDatetime, Field

from certame.billing.stores.common import (
    TIMEOUT_SECONDS,
    BuyerId,
    StoreModel,
    parse_plan,
    parse_response,
    send_request,
)
from certame.core.clock import get_now
from certame.core.errors import UnauthenticatedError
from certame.core.ports.purchases import (
    InvalidPurchaseError,
    Store,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionState,
)
from certame.core.settings import APPLICATION_ID

PURCHASES_PATH = f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
NOTIFICATION_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
MAX_TOKEN_LENGTH = 2000
STATES_BY_NAME = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionState.ACTIVE,
    # Renewal is off, and the paid period is still running.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionState.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionState.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionState.PAUSED,
    "SUBSCRIPTION_STATE_PENDING": SubscriptionState.PENDING,
}


class LineItem(StoreModel):
    product_id: str
    # Absent while the purchase is pending.
    expiry_time: AwareDatetime | None = None
    offer_phase: dict[str, object] = Field(default_factory=dict)
    will_renew: bool = Field(
        default=False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    test_purchase: dict[str, object] | None = None
    # The second choices are those of a resubscription made in the Play Store app.
    buyer_id: BuyerId = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
            AliasPath(
                "outOfAppPurchaseContext",
                "expiredExternalAccountIdentifiers",
                "obfuscatedExternalAccountId",
            ),
        ),
    )
    replaced_token: str | None = Field(
        default=None,
        validation_alias=AliasChoices(
            "linkedPurchaseToken", AliasPath("outOfAppPurchaseContext", "expiredPurchaseToken")
        ),
    )


class DeveloperNotification(StoreModel):
    package_name: str
    purchase_token: str | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("subscriptionNotification", "purchaseToken"),
            AliasPath("voidedPurchaseNotification", "purchaseToken"),
        ),
    )


@dataclass(frozen=True)
class GooglePlayClient:
    """A store id is a purchase token."""

    base_url: str
    credentials: Credentials
    allow_test_purchases: bool
    # These three authenticate Pub/Sub, which delivers the notifications.
    jwks_client: jwt.PyJWKClient
    notification_audience: str
    notification_email: str

    def read_receipt(self, receipt: str) -> str:
        if len(receipt) > MAX_TOKEN_LENGTH or receipt.startswith("."):
            raise InvalidPurchaseError("The receipt is not a purchase token.")
        return receipt

    def read_notification(self, payload: str, authorization: str | None) -> str | None:
        self._authenticate_sender((authorization or "").removeprefix("Bearer "))
        try:
            notification = DeveloperNotification.model_validate_json(base64.b64decode(payload))
        except ValueError as error:
            raise InvalidPurchaseError("message.data is not a developer notification.") from error
        return notification.purchase_token if notification.package_name == APPLICATION_ID else None

    def fetch_subscription(self, store_id: str) -> StoreSubscription:
        fetched_at = get_now()
        url = self._build_url("subscriptionsv2", store_id)
        response = send_request("GET", url, self._get_access_token())
        purchase = parse_response(SubscriptionPurchase, response)
        if purchase.test_purchase is not None and not self.allow_test_purchases:
            raise InvalidPurchaseError("Test purchases are refused.")

        # A deferred plan change adds an item that has no expiry time yet.
        item = max(
            (item for item in purchase.line_items if item.expiry_time),
            key=lambda item: item.expiry_time or fetched_at,
            default=purchase.line_items[0],
        )
        state = STATES_BY_NAME.get(purchase.subscription_state, SubscriptionState.ENDED)
        is_active = state == SubscriptionState.ACTIVE
        is_acknowledged = purchase.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING"
        if is_active and "freeTrial" in item.offer_phase:
            state = SubscriptionState.TRIAL
        return StoreSubscription(
            store=Store.GOOGLE_PLAY,
            store_id=store_id,
            plan=parse_plan(item.product_id),
            state=state,
            expires_at=item.expiry_time or fetched_at,
            will_renew=item.will_renew,
            fetched_at=fetched_at,
            buyer_id=purchase.buyer_id,
            replaced_store_id=purchase.replaced_token,
            needs_acknowledgement=is_active and not is_acknowledged,
        )

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        url = self._build_url(f"subscriptions/{subscription.plan}", subscription.store_id)
        send_request("POST", f"{url}:acknowledge", self._get_access_token())

    def _build_url(self, resource: str, token: str) -> str:
        return f"{self.base_url}{PURCHASES_PATH}/{resource}/tokens/{quote(token, safe='')}"

    def _get_access_token(self) -> str:
        if not self.credentials.valid:
            transport = partial(Request(), timeout=TIMEOUT_SECONDS)
            try:
                self.credentials.refresh(transport)  # type: ignore[no-untyped-call]
            except GoogleAuthError as error:
                raise StoreUnavailableError("Google issued no access token.") from error
        return str(self.credentials.token)

    def _authenticate_sender(self, token: str) -> None:
        try:
            claims = jwt.decode(
                token,
                self.jwks_client.get_signing_key_from_jwt(token),
                algorithms=["RS256"],
                audience=self.notification_audience,
                issuer=NOTIFICATION_ISSUERS,
                options={"require": ["exp", "email", "email_verified"]},
            )
        except jwt.PyJWTError as error:
            raise UnauthenticatedError("unauthenticated", "The bearer token is invalid.") from error
        if claims["email"] != self.notification_email or not claims["email_verified"]:
            raise UnauthenticatedError("unauthenticated", "The token is for another account.")
