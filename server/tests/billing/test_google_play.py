from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.billing.helpers import (
    add_organization,
    get_subscription,
    get_tier,
    run_billing_jobs,
    submit_purchase,
)

UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}


@pytest.mark.parametrize(
    ("state", "expected_tier"),
    [
        ("ACTIVE", "premium"),
        ("CANCELED", "premium"),
        ("IN_GRACE_PERIOD", "premium"),
        ("PENDING", "free"),
        ("ON_HOLD", "free"),
        ("PAUSED", "free"),
        ("EXPIRED", "free"),
        ("PENDING_PURCHASE_CANCELED", "free"),
    ],
)
def test_state_decides_the_tier(client, owner, google_play, state, expected_tier):
    response = submit_purchase(client, owner, google_play.set_subscription(owner, state=state))

    assert response.json()["entitlement"]["tier"] == expected_tier


def test_request_has_the_service_account_token(client, owner, google_play, store_server):
    submit_purchase(client, owner, google_play.set_subscription(owner))

    _, authorization = store_server.requests[-1]
    assert authorization == "Bearer google-token"


def test_free_trial_grants_the_trial_tier(client, owner, google_play):
    submit_purchase(
        client, owner, google_play.set_subscription(owner, item={"offerPhase": {"freeTrial": {}}})
    )

    assert get_tier(client, owner) == "trial"


def test_pending_purchase_needs_no_expiry_time(client, owner, google_play):
    purchase = google_play.set_subscription(
        owner, state="PENDING", lineItems=[{"productId": "professional"}]
    )

    assert submit_purchase(client, owner, purchase).json()["subscription"]["state"] == "pending"


@pytest.mark.parametrize(("allow_test_purchases", "expected_status"), [(False, 422), (True, 200)])
def test_license_tester_purchase_needs_the_setting(client, owner, google_play, expected_status):
    purchase = google_play.set_subscription(owner, testPurchase={})

    assert submit_purchase(client, owner, purchase).status_code == expected_status


@pytest.mark.parametrize(
    "receipt", ["unknown", "..", "token-1?", "a/../token-1", "a" * 2001], ids=len
)
def test_malformed_or_unknown_token_is_refused(client, owner, google_play, receipt):
    purchase = google_play.set_subscription(owner) | {"receipt": receipt}

    assert submit_purchase(client, owner, purchase).json()["code"] == "purchase_invalid"


def test_refused_service_account_reports_an_unavailable_store(
    client, owner, google_play, store_server
):
    store_server.responses["/token"] = (400, {"error": "invalid_grant"})

    assert submit_purchase(client, owner, google_play.set_subscription(owner)).status_code == 503


def test_new_purchase_is_acknowledged_once(client, services, owner, google_play, clock):
    google_play.set_acknowledgement_status(200)
    submit_purchase(client, owner, google_play.set_subscription(owner, **UNACKNOWLEDGED))

    run_billing_jobs(services)
    clock.shift(timedelta(hours=1))
    run_billing_jobs(services)

    assert google_play.count_acknowledgements() == 1


def test_failed_acknowledgement_is_retried(client, services, owner, google_play, clock):
    google_play.set_acknowledgement_status(503)
    submit_purchase(client, owner, google_play.set_subscription(owner, **UNACKNOWLEDGED))
    run_billing_jobs(services)

    clock.shift(timedelta(minutes=10))
    run_billing_jobs(services)

    assert google_play.count_acknowledgements() == 2


def test_plan_change_ends_the_previous_plan(client, session, owner, google_play):
    second = add_organization(session, owner)
    submit_purchase(
        client, owner, google_play.set_subscription(owner, item={"productId": "consultancy"})
    )

    change = google_play.set_subscription(owner, token="token-2", linkedPurchaseToken="token-1")
    submit_purchase(client, owner, change)

    assert [get_tier(client, owner), get_tier(client, second)] == ["premium", "free"]


def test_unpaid_plan_change_keeps_the_previous_plan(client, owner, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))

    change = google_play.set_subscription(
        owner, token="token-2", state="PENDING", linkedPurchaseToken="token-1"
    )
    submit_purchase(client, owner, change)

    assert get_tier(client, owner) == "premium"


def test_renewal_notification_extends_the_period(client, owner, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    google_play.set_subscription(owner, days_left=60)

    google_play.send_notification(client)

    assert get_subscription(client, owner)["expires_at"] == "2027-04-30T12:00:00Z"


def test_voided_purchase_notification_ends_access(client, owner, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    google_play.set_subscription(owner, state="EXPIRED")

    google_play.send_notification(
        client, {"voidedPurchaseNotification": {"purchaseToken": "token-1"}}
    )

    assert get_tier(client, owner) == "free"


def test_notification_activates_a_purchase_that_the_app_never_submitted(client, owner, google_play):
    google_play.set_subscription(owner)

    google_play.send_notification(client)

    assert get_tier(client, owner) == "premium"


def test_resubscription_in_the_store_goes_to_the_previous_buyer(client, owner, google_play):
    submit_purchase(
        client, owner, google_play.set_subscription(owner, token="old", state="EXPIRED")
    )
    google_play.set_subscription(None, outOfAppPurchaseContext={"expiredPurchaseToken": "old"})

    google_play.send_notification(client)

    assert get_tier(client, owner) == "premium"


@pytest.mark.parametrize(
    "changes",
    [
        {"aud": "https://example.com"},
        {"iss": "https://example.com"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"exp": 0},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    ],
)
def test_notification_from_another_sender_is_refused(client, google_play, changes):
    assert google_play.send_notification(client, **changes).status_code == 401


def test_notification_without_a_bearer_token_is_refused(client):
    response = client.post("/billing/notifications/google-play", json={"message": {"data": "e30="}})

    assert response.status_code == 401


@pytest.mark.parametrize(
    "notification",
    [{"testNotification": {}}, {"subscriptionNotification": {"purchaseToken": "unknown"}}],
)
def test_notification_about_no_subscription_is_acknowledged(client, google_play, notification):
    assert google_play.send_notification(client, notification).status_code == 204
