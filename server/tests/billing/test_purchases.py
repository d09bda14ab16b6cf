from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from pydantic import ValidationError

from certame.accounts.models import User
from certame.billing.purchases import update_subscription
from certame.core.ports.purchases import Plan, Store, StoreUnavailableError
from certame.core.settings import Settings
from certame.production import create_services
from dev.fakes.purchases import create_paid_receipt
from tests.billing.helpers import get_tier, submit_purchase
from tests.responses import get_error


@pytest.mark.parametrize("store", list(Store))
def test_production_refuses_the_fake_receipts(client, owner, store):
    receipt = create_paid_receipt(Plan.PROFESSIONAL, owner.user_id)

    response = submit_purchase(client, owner, {"store": store, "receipt": receipt})

    assert get_error(response) == (422, "purchase_invalid")


@pytest.mark.parametrize("store", list(Store))
def test_store_without_settings_is_unavailable(settings, store):
    with pytest.raises(StoreUnavailableError):
        create_services(settings).purchase_verifier.get_client(store)


def test_incomplete_store_settings_name_what_is_missing(settings):
    values = dict(settings) | {"google_play_notification_email": "pubsub@example.com"}

    with pytest.raises(ValidationError, match="google_play_service_account_file"):
        Settings(_env_file=None, **values)


def test_purchase_made_by_another_user_is_refused(client, owner, other_owner, google_play):
    response = submit_purchase(client, other_owner, google_play.set_subscription(owner))

    assert get_error(response) == (409, "purchase_of_another_user")


def test_purchase_without_a_buyer_serves_one_of_two_simultaneous_users(
    concurrent_client, owner, other_owner, app_store
):
    purchase = app_store.set_subscription(None)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda actor: submit_purchase(concurrent_client, actor, purchase), [owner, other_owner]
        )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_purchase_of_a_deleted_account_can_be_restored(
    client, session, owner, other_owner, google_play
):
    purchase = google_play.set_subscription(owner)
    submit_purchase(client, owner, purchase)
    session.delete(session.get(User, owner.user_id))

    submit_purchase(client, other_owner, purchase)

    assert get_tier(client, other_owner) == "premium"


def test_older_report_does_not_undo_a_refund(client, services, session, owner, google_play, clock):
    google_play.set_subscription(owner)
    older_report = services.purchase_verifier.get_client(Store.GOOGLE_PLAY).fetch_subscription(
        "token-1"
    )
    clock.shift(timedelta(seconds=1))
    submit_purchase(client, owner, google_play.set_subscription(owner, state="EXPIRED"))

    update_subscription(session, older_report)

    assert get_tier(client, owner) == "free"
