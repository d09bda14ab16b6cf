from datetime import timedelta

import pytest

from certame.organizations.models import Organization, Role
from tests.billing.helpers import add_organization, get_subscription, get_tier, submit_purchase
from tests.factories import create_actor, grant_premium
from tests.responses import get_error

CONSULTANCY = {"productId": "consultancy"}


@pytest.fixture
def second_membership(session, owner, clock):
    """The Owner in their newer organization."""
    clock.shift(timedelta(minutes=1))
    actor = add_organization(session, owner)
    session.get(Organization, actor.org_id).legal_name = "Boa Vista Ltda"
    return actor


@pytest.fixture
def co_owner(session, owner):
    return create_actor(session, owner.settings, org_id=owner.org_id)


def save_intent(client, actor, **values):
    body = {"plan": "professional", "org_id": str(actor.org_id)} | values
    return client.put("/billing/purchase-intent", json=body, headers=actor.headers)


def choose_coverage(client, actor, covered_actors):
    body = {"org_ids": [str(covered.org_id) for covered in covered_actors]}
    return client.put("/billing/coverage", json=body, headers=actor.headers)


def get_billing(client, actor):
    return client.get("/billing", headers=actor.headers).json()


def get_tiers(client, *actors):
    return [get_tier(client, actor) for actor in actors]


def test_pending_purchase_approved_in_another_organization_covers_the_intended_one(
    client, owner, second_membership, google_play
):
    save_intent(client, second_membership, is_pending=True)

    submit_purchase(client, owner, google_play.set_subscription(owner))

    assert get_tiers(client, owner, second_membership) == ["free", "premium"]
    assert get_billing(client, owner)["pending_purchase"] is None


def test_pending_purchase_approved_by_a_notification_covers_the_intended_one(
    client, owner, second_membership, google_play
):
    save_intent(client, second_membership, is_pending=True)
    google_play.set_subscription(owner, state="PENDING")
    google_play.send_notification(client)

    google_play.set_subscription(owner)
    google_play.send_notification(client)

    assert get_tiers(client, owner, second_membership) == ["free", "premium"]


def test_pending_purchase_is_reported_in_every_organization(client, owner, second_membership):
    save_intent(client, second_membership, is_pending=True)

    assert get_billing(client, owner)["pending_purchase"] == {
        "plan": "professional",
        "organization": {"id": str(second_membership.org_id), "legal_name": "Boa Vista Ltda"},
    }


def test_purchase_that_was_only_started_is_not_pending(client, owner):
    assert save_intent(client, owner).json()["pending_purchase"] is None


def test_purchase_stops_being_pending_after_seven_days(client, owner, clock):
    save_intent(client, owner, is_pending=True)

    clock.shift(timedelta(days=7))

    assert get_billing(client, owner)["pending_purchase"] is None


def test_dismissed_purchase_that_is_still_approved_covers_the_intended_one(
    client, owner, second_membership, google_play
):
    save_intent(client, second_membership, is_pending=True)

    billing = client.delete("/billing/pending-purchase", headers=owner.headers).json()
    submit_purchase(client, owner, google_play.set_subscription(owner))

    assert billing["pending_purchase"] is None
    assert get_tiers(client, owner, second_membership) == ["free", "premium"]


def test_downgrade_on_google_play_keeps_the_chosen_organization(
    client, owner, second_membership, google_play
):
    submit_purchase(client, owner, google_play.set_subscription(owner, item=CONSULTANCY))
    save_intent(client, owner, org_id=str(second_membership.org_id))

    purchase = google_play.set_subscription(owner, token="token-2", linkedPurchaseToken="token-1")
    submit_purchase(client, owner, purchase)

    assert get_tiers(client, owner, second_membership) == ["free", "premium"]


def test_downgrade_on_the_app_store_applies_the_choice_at_the_renewal(
    client, owner, second_membership, app_store
):
    purchase = app_store.set_subscription(owner, **CONSULTANCY)
    submit_purchase(client, owner, purchase)
    save_intent(client, second_membership)
    submit_purchase(client, second_membership, purchase)
    assert get_tiers(client, owner, second_membership) == ["premium", "premium"]

    app_store.set_subscription(owner, days_left=60)
    app_store.send_notification(client)

    assert get_tiers(client, owner, second_membership) == ["free", "premium"]


def test_subscription_names_its_organizations(client, owner, second_membership, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner, item=CONSULTANCY))

    organizations = get_subscription(client, owner)["covered_organizations"]

    assert [row["legal_name"] for row in organizations] == [
        "Alvorada Higiene Ltda",
        "Boa Vista Ltda",
    ]


def test_moved_plan_stays_after_a_restore(client, owner, second_membership, google_play):
    purchase = google_play.set_subscription(owner)
    submit_purchase(client, owner, purchase)

    choose_coverage(client, owner, [second_membership])
    assert get_tiers(client, owner, second_membership) == ["free", "premium"]

    submit_purchase(client, owner, purchase)
    assert get_tiers(client, owner, second_membership) == ["free", "premium"]


def test_buyer_chooses_which_twenty_organizations_are_covered(client, session, owner, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner, item=CONSULTANCY))
    others = [add_organization(session, owner) for _ in range(20)]

    choose_coverage(client, owner, others)

    assert get_tiers(client, owner, *others) == ["free"] + ["premium"] * 20


def test_choice_beyond_the_plans_limit_is_refused(client, owner, second_membership, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))

    assert get_error(choose_coverage(client, owner, [owner, second_membership])) == (
        422,
        "plan_limit_exceeded",
    )


def test_plan_cannot_move_to_an_organization_that_the_buyer_does_not_own(
    client, session, owner, google_play
):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    membership = add_organization(session, owner, role=Role.ANALYST)

    assert choose_coverage(client, owner, [membership]).status_code == 404


def test_co_owner_cannot_move_the_buyers_plan(client, owner, co_owner, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))

    assert get_error(choose_coverage(client, co_owner, [co_owner])) == (409, "no_subscription")


def test_co_owner_cannot_start_a_second_subscription(client, owner, co_owner, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))

    assert get_error(save_intent(client, co_owner)) == (409, "already_covered")


def test_buyer_cannot_start_the_plan_that_they_have(client, owner, second_membership, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))

    assert get_error(save_intent(client, second_membership)) == (409, "already_subscribed")


def test_co_owner_is_told_who_pays(client, owner, co_owner, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))

    billing = get_billing(client, co_owner)

    assert [payer["user_id"] for payer in billing["payers"]] == [str(owner.user_id)]
    assert billing["sole_payer_id"] == str(owner.user_id)


def test_two_payers_leave_no_sole_payer(client, owner, co_owner, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    submit_purchase(client, co_owner, google_play.set_subscription(co_owner, token="token-2"))

    assert get_billing(client, owner)["sole_payer_id"] is None


def test_operators_grant_leaves_no_sole_payer(client, session, owner, google_play):
    grant_premium(session, owner.org_id)
    submit_purchase(client, owner, google_play.set_subscription(owner))

    assert get_billing(client, owner)["sole_payer_id"] is None
