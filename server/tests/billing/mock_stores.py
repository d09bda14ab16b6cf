"""Both stores' APIs on one loopback HTTP server, written from their documentation."""

import base64
import json
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding
from jwt.algorithms import RSAAlgorithm

from certame.core.clock import get_now
from tests.billing.certificates import convert_to_milliseconds, create_chain, encode_private_key

GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
GOOGLE_PURCHASES_PATH = "/androidpublisher/v3/applications/br.com.certame/purchases"
GOOGLE_NOTIFICATION_PATH = "/billing/notifications/google-play"
PUBSUB_EMAIL = "pubsub@example.com"


class StoreRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append((self.path, self.headers.get("Authorization")))
        status, body = self.server.responses.get(self.path, (404, {}))
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def do_POST(self):
        self.do_GET()

    def log_message(self, *args):
        pass


class StoreServer(ThreadingHTTPServer):
    request_queue_size = 32

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StoreRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = {}
        self.requests = []


class MockAppStore:
    """Holds one subscription."""

    def __init__(self, server):
        self.server = server
        self.chain = create_chain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())

    def write_settings(self, directory):
        key_file, root_file = directory / "key.p8", directory / "root.cer"
        key_file.write_text(encode_private_key(self.api_key))
        root_file.write_bytes(self.chain.root.certificate.public_bytes(Encoding.DER))
        return {
            "app_store_issuer_id": "issuer",
            "app_store_key_id": "KEY1",
            "app_store_private_key_file": key_file,
            "app_store_root_certificate_file": root_file,
        }

    def set_response(self, status_code, body, environment="Production"):
        self.server.responses[f"/{environment}/inApps/v1/subscriptions/1000"] = (status_code, body)

    def set_subscription(self, buyer, *, status=1, days_left=30, renewal=None, **fields):
        """Return the body of the purchase request."""
        transaction = {
            "originalTransactionId": "1000",
            "bundleId": "br.com.certame",
            "environment": "Production",
            "productId": "professional",
            "expiresDate": convert_to_milliseconds(get_now() + timedelta(days=days_left)),
            "inAppOwnershipType": "PURCHASED",
            "appAccountToken": str(buyer.user_id) if buyer else "",
        } | fields
        self.receipt = self.chain.sign_payload(transaction)
        last_transaction = {
            "originalTransactionId": "1000",
            "status": status,
            "signedTransactionInfo": self.receipt,
            "signedRenewalInfo": self.chain.sign_payload({"autoRenewStatus": 1} | (renewal or {})),
        }
        body = {"data": [{"lastTransactions": [last_transaction]}]}
        self.set_response(200, body, transaction["environment"])
        return {"store": "app_store", "receipt": self.receipt}

    def send_notification(self, client, payload=None, chain=None):
        payload = payload or {"data": {"signedTransactionInfo": self.receipt}}
        body = {"signedPayload": (chain or self.chain).sign_payload(payload)}
        return client.post("/billing/notifications/app-store", json=body)


class MockGooglePlay:
    def __init__(self, server):
        self.server = server
        public_key = RSAAlgorithm.to_jwk(GOOGLE_KEY.public_key(), as_dict=True)
        server.responses["/certs"] = (200, {"keys": [public_key | {"kid": "1", "alg": "RS256"}]})
        server.responses["/token"] = (200, {"access_token": "google-token", "expires_in": 3600})

    def write_settings(self, directory):
        account = {
            "client_email": "server@example.com",
            "private_key": encode_private_key(GOOGLE_KEY),
            "token_uri": f"{self.server.url}/token",
        }
        account_file = directory / "service-account.json"
        account_file.write_text(json.dumps(account))
        return {
            "google_play_service_account_file": account_file,
            "google_play_notification_email": PUBSUB_EMAIL,
        }

    def set_response(self, status_code, body, token="token-1"):
        path = f"{GOOGLE_PURCHASES_PATH}/subscriptionsv2/tokens/{token}"
        self.server.responses[path] = (status_code, body)

    def set_subscription(
        self, buyer, *, token="token-1", state="ACTIVE", days_left=30, item=None, **fields
    ):
        """Return the body of the purchase request."""
        line_item = {
            "productId": "professional",
            "expiryTime": (get_now() + timedelta(days=days_left)).isoformat(),
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }
        purchase = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [line_item | (item or {})],
        }
        if buyer:
            purchase["externalAccountIdentifiers"] = {
                "obfuscatedExternalAccountId": str(buyer.user_id)
            }
        self.set_response(200, purchase | fields, token)
        return {"store": "google_play", "receipt": token}

    def set_acknowledgement_status(self, status_code):
        path = f"{GOOGLE_PURCHASES_PATH}/subscriptions/professional/tokens/token-1:acknowledge"
        self.server.responses[path] = (status_code, {})

    def count_acknowledgements(self):
        return sum(path.endswith(":acknowledge") for path, _ in self.server.requests)

    def send_notification(self, client, notification=None, *, key=GOOGLE_KEY, **claims):
        notification = notification or {"subscriptionNotification": {"purchaseToken": "token-1"}}
        data = json.dumps({"packageName": "br.com.certame"} | notification).encode()
        default_claims = {
            "iss": "https://accounts.google.com",
            "aud": f"http://127.0.0.1:8000{GOOGLE_NOTIFICATION_PATH}",
            "email": PUBSUB_EMAIL,
            "email_verified": True,
            "exp": get_now() + timedelta(hours=1),
        }
        token = jwt.encode(default_claims | claims, key, "RS256", headers={"kid": "1"})
        return client.post(
            GOOGLE_NOTIFICATION_PATH,
            json={"message": {"data": base64.b64encode(data).decode()}},
            headers={"Authorization": f"Bearer {token}"},
        )
