from datetime import timedelta

from certame.core.clock import get_now
from certame.organizations.models import Member, Organization, Role
from tests.billing.helpers import (
    add_organization,
    get_subscription,
    get_tier,
    run_billing_jobs,
    submit_purchase,
)
from tests.factories import create_actor, grant_premium

CONSULTANCY = {"productId": "consultancy"}


def clear_rescore_request(session, actor):
    session.get(Organization, actor.org_id).is_rescore_pending = False
    session.commit()


def is_rescore_pending(session, actor):
    return session.get(Organization, actor.org_id, populate_existing=True).is_rescore_pending


def test_professional_covers_only_the_organization_of_the_purchase(
    client, session, owner, google_play, clock
):
    clock.shift(timedelta(minutes=1))
    newer = add_organization(session, owner)

    submit_purchase(client, newer, google_play.set_subscription(owner))

    assert [get_tier(client, owner), get_tier(client, newer)] == ["free", "premium"]


def test_restoring_in_another_organization_does_not_move_the_plan(
    client, session, owner, google_play
):
    second = add_organization(session, owner)
    purchase = google_play.set_subscription(owner)
    submit_purchase(client, owner, purchase)

    submit_purchase(client, second, purchase)

    assert [get_tier(client, owner), get_tier(client, second)] == ["premium", "free"]


def test_professional_moves_on_when_its_organization_is_deleted(
    client, session, owner, google_play
):
    second = add_organization(session, owner)
    submit_purchase(client, owner, google_play.set_subscription(owner))

    session.delete(session.get(Organization, owner.org_id))

    assert get_tier(client, second) == "premium"


def test_consultancy_covers_the_first_twenty_organizations(
    client, session, owner, google_play, clock
):
    submit_purchase(client, owner, google_play.set_subscription(owner, item=CONSULTANCY))
    clients = []
    for _ in range(20):
        clock.shift(timedelta(minutes=1))
        clients.append(add_organization(session, owner))

    assert [get_tier(client, actor) for actor in clients] == ["premium"] * 19 + ["free"]


def test_consultancy_does_not_cover_an_organization_of_another_owner(
    client, session, owner, google_play
):
    membership = add_organization(session, owner, role=Role.ANALYST)

    submit_purchase(client, owner, google_play.set_subscription(owner, item=CONSULTANCY))

    assert get_tier(client, membership) == "free"


def test_coverage_ends_when_the_buyer_stops_being_an_owner(
    client, services, session, owner, google_play
):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    session.get(Member, owner.member_id).role = Role.ANALYST
    session.commit()

    run_billing_jobs(services)

    assert get_tier(client, owner) == "free"


def test_second_owners_subscription_outlives_the_first(client, session, owner, google_play):
    partner = create_actor(session, owner.settings, org_id=owner.org_id)
    submit_purchase(client, partner, google_play.set_subscription(partner, token="token-2"))

    submit_purchase(client, owner, google_play.set_subscription(owner, state="EXPIRED"))

    assert get_tier(client, owner) == "premium"


def test_purchase_requests_a_rescore(client, session, owner, google_play):
    submit_purchase(client, owner, google_play.set_subscription(owner))

    assert is_rescore_pending(session, owner)


def test_renewal_without_a_notification_causes_no_lapse(
    client, services, session, owner, google_play, clock
):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    clear_rescore_request(session, owner)
    clock.shift(timedelta(days=30, minutes=1))
    run_billing_jobs(services)

    clock.shift(timedelta(minutes=10))
    google_play.set_subscription(owner)
    run_billing_jobs(services)

    assert get_subscription(client, owner)["expires_at"] == "2027-04-30T12:11:00Z"
    assert not is_rescore_pending(session, owner)


def test_plan_ends_and_requests_a_rescore_while_the_store_is_down(
    client, services, session, owner, google_play, clock
):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    clear_rescore_request(session, owner)
    google_play.set_response(503, {})
    clock.shift(timedelta(days=30, hours=1))

    run_billing_jobs(services)

    assert get_tier(client, owner) == "free"
    assert is_rescore_pending(session, owner)


def test_daily_check_finds_a_refund(client, services, owner, google_play, clock):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    google_play.set_subscription(owner, state="EXPIRED")
    clock.shift(timedelta(days=1))

    run_billing_jobs(services)

    assert get_tier(client, owner) == "free"


def test_failed_check_does_not_shorten_a_paid_period(client, services, owner, google_play, clock):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    google_play.set_response(404, {})
    clock.shift(timedelta(days=29))

    run_billing_jobs(services)

    assert get_tier(client, owner) == "premium"


def test_elapsed_subscription_that_the_store_has_deleted_is_ended(
    client, services, owner, google_play, clock
):
    submit_purchase(client, owner, google_play.set_subscription(owner))
    google_play.set_response(410, {})
    clock.shift(timedelta(days=100))

    run_billing_jobs(services)

    assert get_subscription(client, owner)["state"] == "ended"


def test_operator_grant_needs_no_subscription(client, services, session, owner):
    grant_premium(session, owner.org_id)

    run_billing_jobs(services)

    assert get_tier(client, owner) == "premium"


def test_expired_grant_requests_one_rescore(services, session, owner):
    grant_premium(session, owner.org_id, expires_at=get_now())
    run_billing_jobs(services)
    assert is_rescore_pending(session, owner)
    clear_rescore_request(session, owner)

    run_billing_jobs(services)

    assert not is_rescore_pending(session, owner)
