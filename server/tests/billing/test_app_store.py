from datetime import UTC, datetime
from unittest.mock import ANY

import jwt
import pytest

from tests.billing.certificates import convert_to_milliseconds, create_chain
from tests.billing.helpers import get_subscription, get_tier, submit_purchase
from tests.responses import get_error


def test_purchase_grants_premium(client, owner, app_store):
    response = submit_purchase(client, owner, app_store.set_subscription(owner))

    assert response.json() == {
        "entitlement": {
            "tier": "premium",
            "expires_at": "2027-03-31T13:00:00Z",
            "is_premium": True,
            "org_id": str(owner.org_id),
        },
        "subscription": {
            "store": "app_store",
            "plan": "professional",
            "state": "active",
            "expires_at": "2027-03-31T12:00:00Z",
            "will_renew": True,
            "covers_organization": True,
            "covered_organization_count": 1,
            "covered_organizations": [
                {"id": str(owner.org_id), "legal_name": "Alvorada Higiene Ltda"}
            ],
            "organization_limit": 1,
        },
        "pending_purchase": None,
        "payers": [{"user_id": str(owner.user_id), "name": ANY}],
        "sole_payer_id": str(owner.user_id),
    }


def test_request_is_signed_with_the_api_key(client, owner, app_store, store_server):
    submit_purchase(client, owner, app_store.set_subscription(owner))

    [(_, authorization)] = store_server.requests
    token = authorization.removeprefix("Bearer ")
    claims = jwt.decode(
        token, app_store.api_key.public_key(), ["ES256"], audience="appstoreconnect-v1"
    )
    assert (claims["iss"], claims["bid"]) == ("issuer", "br.com.certame")
    assert jwt.get_unverified_header(token)["kid"] == "KEY1"


def test_free_trial_grants_the_trial_tier(client, owner, app_store):
    submit_purchase(
        client, owner, app_store.set_subscription(owner, offerDiscountType="FREE_TRIAL")
    )

    assert get_tier(client, owner) == "trial"


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"inAppOwnershipType": "FAMILY_SHARED"},
    ],
)
def test_ineligible_transaction_is_refused(client, owner, app_store, fields):
    response = submit_purchase(client, owner, app_store.set_subscription(owner, **fields))

    assert get_error(response) == (422, "purchase_invalid")


@pytest.mark.parametrize("allow_test_purchases", [True])
def test_sandbox_purchase_is_accepted_when_allowed(client, owner, app_store):
    submit_purchase(client, owner, app_store.set_subscription(owner, environment="Sandbox"))

    assert get_tier(client, owner) == "premium"


def test_receipt_from_before_a_refund_grants_nothing(client, owner, app_store):
    purchase = app_store.set_subscription(owner)
    app_store.set_subscription(owner, status=5)

    assert submit_purchase(client, owner, purchase).json()["entitlement"]["tier"] == "free"


@pytest.mark.parametrize(
    ("status_code", "body", "expected_code"),
    [
        (404, {"errorCode": 4040010}, "purchase_invalid"),
        (404, {"errorCode": 4040006}, "store_unavailable"),
        (401, {}, "store_unavailable"),
        (429, {"errorCode": 4290000}, "store_unavailable"),
        (500, {"errorCode": 5000001}, "store_unavailable"),
        (200, "maintenance", "store_unavailable"),
    ],
)
def test_store_errors_are_classified(client, owner, app_store, status_code, body, expected_code):
    purchase = app_store.set_subscription(owner)
    app_store.set_response(status_code, body)

    assert submit_purchase(client, owner, purchase).json()["code"] == expected_code


@pytest.mark.parametrize(("status", "expected_state"), [(2, "ended"), (3, "on_hold"), (5, "ended")])
def test_expiry_failed_renewal_and_refund_end_access(
    client, owner, app_store, status, expected_state
):
    submit_purchase(client, owner, app_store.set_subscription(owner))
    app_store.set_subscription(owner, status=status)

    app_store.send_notification(client)

    assert get_tier(client, owner) == "free"
    assert get_subscription(client, owner)["state"] == expected_state


def test_grace_period_keeps_access_until_its_end(client, owner, app_store):
    grace_end = convert_to_milliseconds(datetime(2027, 3, 16, tzinfo=UTC))
    app_store.set_subscription(
        owner, status=4, days_left=-1, renewal={"gracePeriodExpiresDate": grace_end}
    )

    app_store.send_notification(client)

    assert get_tier(client, owner) == "premium"
    assert get_subscription(client, owner)["expires_at"] == "2027-03-16T00:00:00Z"


def test_notification_from_another_signer_is_refused(client, owner, app_store):
    app_store.set_subscription(owner)

    assert app_store.send_notification(client, chain=create_chain()).status_code == 422
    assert get_tier(client, owner) == "free"


def test_notification_without_a_transaction_is_acknowledged(client, app_store):
    assert app_store.send_notification(client, {"notificationType": "TEST"}).status_code == 204


def test_notification_fails_while_the_store_is_down_so_that_it_is_resent(client, owner, app_store):
    app_store.set_subscription(owner)
    app_store.set_response(500, {})

    assert app_store.send_notification(client).status_code == 503


def test_resubscribing_under_another_account_moves_the_subscription(
    client, owner, other_owner, app_store
):
    submit_purchase(client, owner, app_store.set_subscription(owner))

    submit_purchase(client, other_owner, app_store.set_subscription(other_owner))

    assert [get_tier(client, owner), get_tier(client, other_owner)] == ["free", "premium"]
