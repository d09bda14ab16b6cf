"""The production PurchaseVerifier.

A receipt or a notification only identifies a subscription. Its state is always read from the
store, so replayed, repeated and reordered messages are harmless.
"""

from collections.abc import Mapping
from dataclasses import dataclass

import jwt
import structlog
from cryptography import x509
from google.oauth2.service_account import Credentials

from certame.billing.stores.app_store import AppStoreClient
from certame.billing.stores.common import TIMEOUT_SECONDS
from certame.billing.stores.google_play import GooglePlayClient
from certame.core.ports.purchases import (
    InvalidPurchaseError,
    PurchaseVerifier,
    Store,
    StoreClient,
    StoreSubscription,
    StoreUnavailableError,
)
from certame.core.settings import Settings

GOOGLE_PLAY_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

logger = structlog.get_logger()


@dataclass(frozen=True)
class StoreUrls:
    app_store: str
    app_store_sandbox: str
    google_play: str
    google_signing_keys: str


STORE_URLS = StoreUrls(
    app_store="https://api.storekit.apple.com",
    app_store_sandbox="https://api.storekit-sandbox.apple.com",
    google_play="https://androidpublisher.googleapis.com",
    google_signing_keys="https://www.googleapis.com/oauth2/v3/certs",
)


@dataclass(frozen=True)
class StorePurchaseVerifier:
    clients: Mapping[Store, StoreClient | None]

    def get_client(self, store: Store) -> StoreClient:
        client = self.clients[store]
        if client is None:
            raise StoreUnavailableError(f"The server has no settings for store {store}.")
        return client


def create_purchase_verifier(settings: Settings, urls: StoreUrls = STORE_URLS) -> PurchaseVerifier:
    return StorePurchaseVerifier(
        {
            Store.APP_STORE: _create_app_store_client(settings, urls),
            Store.GOOGLE_PLAY: _create_google_play_client(settings, urls),
        }
    )


def verify_receipt(client: StoreClient, receipt: str) -> StoreSubscription:
    return client.fetch_subscription(client.read_receipt(receipt))


def verify_notification(
    client: StoreClient, payload: str, authorization: str | None
) -> StoreSubscription | None:
    store_id = client.read_notification(payload, authorization)
    if store_id is None:
        return None
    try:
        return client.fetch_subscription(store_id)
    except InvalidPurchaseError as error:
        # An error response would make the store deliver it again for days.
        logger.warning("store_notification_ignored", error=str(error))
        return None


def _create_app_store_client(settings: Settings, urls: StoreUrls) -> AppStoreClient | None:
    key_file = settings.app_store_private_key_file
    root_file = settings.app_store_root_certificate_file
    if not (settings.app_store_issuer_id and settings.app_store_key_id and key_file and root_file):
        return None
    base_urls = {"Production": urls.app_store}
    if settings.allow_test_purchases:
        base_urls["Sandbox"] = urls.app_store_sandbox
    return AppStoreClient(
        issuer_id=settings.app_store_issuer_id,
        key_id=settings.app_store_key_id,
        private_key=key_file.read_text(),
        root_certificate=x509.load_der_x509_certificate(root_file.read_bytes()),
        base_urls=base_urls,
    )


def _create_google_play_client(settings: Settings, urls: StoreUrls) -> GooglePlayClient | None:
    key_file = settings.google_play_service_account_file
    if not (key_file and settings.google_play_notification_email):
        return None
    credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
        key_file, scopes=[GOOGLE_PLAY_SCOPE]
    )
    return GooglePlayClient(
        base_url=urls.google_play,
        credentials=credentials,
        allow_test_purchases=settings.allow_test_purchases,
        jwks_client=jwt.PyJWKClient(urls.google_signing_keys, timeout=TIMEOUT_SECONDS),
        notification_audience=f"{settings.public_url}/billing/notifications/google-play",
        notification_email=settings.google_play_notification_email,
    )
