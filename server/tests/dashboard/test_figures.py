from datetime import timedelta

import pytest

from certame.core.clock import get_now
from certame.notices.models import NoticeStatus
from tests.board_requests import add_card, get_titles, patch_card, post_card, post_move, post_reopen
from tests.dashboard.dashboard_requests import get_dashboard
from tests.factories import create_match
from tests.notice_factories import create_notice


def test_two_wins_and_one_loss_give_67_percent_and_the_sum(client, viewer, close_card):
    close_card("awarded", "1000.50")
    close_card("awarded", "2000.25")
    close_card("lost")
    close_card("dropped")

    dashboard = get_dashboard(client, viewer)

    assert (dashboard["win_rate"], dashboard["awarded_value"]) == (67, "3000.75")


def test_organization_without_cards_has_no_rates(client, other_owner, close_card):
    close_card("awarded", "1000")

    dashboard = get_dashboard(client, other_owner)

    assert (dashboard["win_rate"], dashboard["average_score"], dashboard["awarded_value"]) == (
        None,
        None,
        "0",
    )


@pytest.mark.parametrize(
    ("period", "first_day"), [("30d", "2027-02-09"), ("90d", "2026-12-11"), ("12m", "2026-03-11")]
)
def test_period_ends_on_the_brasilia_day(client, owner, period, first_day):
    dashboard = get_dashboard(client, owner, period=period)

    assert (dashboard["first_day"], dashboard["last_day"]) == (first_day, "2027-03-10")


def test_period_starts_at_midnight_in_brasilia(client, owner, close_card):
    close_card("awarded", "1", at="2027-01-09T23:59-03:00")
    close_card("awarded", "20", at="2027-02-08T23:59-03:00")
    close_card("awarded", "300", at="2027-02-09T00:00-03:00")

    dashboard = get_dashboard(client, owner)

    assert (dashboard["awarded_value"], dashboard["previous_awarded_value"]) == ("300", "20")


def test_wins_are_grouped_by_brasilia_day(client, owner, close_card):
    close_card("awarded", "10", at="2027-03-01T08:00-03:00")
    close_card("awarded", "20", at="2027-03-01T23:00-03:00")

    assert get_dashboard(client, owner)["daily_awarded_values"] == [
        {"day": "2027-03-01", "value": "30"}
    ]


def test_editing_an_old_win_does_not_bring_it_into_the_period(client, owner, close_card):
    card = close_card("awarded", "10", at="2027-01-20T08:00-03:00")

    patch_card(client, owner, card, awarded_value="15")

    assert get_dashboard(client, owner)["awarded_count"] == 0


def test_reopened_win_no_longer_counts(client, owner, close_card):
    post_reopen(client, owner, close_card("awarded", "10"))

    dashboard = get_dashboard(client, owner)

    assert (dashboard["win_rate"], dashboard["awarded_value"]) == (None, "0")


def test_price_registration_is_part_of_the_awarded_value(client, owner, close_card):
    close_card("awarded", "70", is_price_registration=True)
    close_card("awarded", "30")

    dashboard = get_dashboard(client, owner)

    assert (dashboard["awarded_value"], dashboard["price_registration_value"]) == ("100", "70")


def test_stage_counts_include_old_cards_only_while_open(client, owner, close_card):
    close_card("analysis", at="2026-06-01T08:00-03:00")
    close_card("lost", at="2026-06-01T08:00-03:00")
    close_card("dropped")

    counts = [entry["count"] for entry in get_dashboard(client, owner)["stage_counts"]]

    assert counts == [0, 1, 0, 0, 0, 0, 1]


def test_average_score_counts_only_pursued_matches(client, session, owner):
    for notice_id, score in {"a": 70, "b": 91, "c": 50}.items():
        create_match(session, owner.org_id, create_notice(session, id=notice_id).id, score=score)
    for notice_id in ("a", "b"):
        post_card(client, owner, notice_id)
    add_card(client, session, owner)

    assert get_dashboard(client, owner)["average_score"] == 81


def test_upcoming_deadlines_interleave_challenges_and_proposals(client, session, owner):
    for title, challenge_days, proposal_days in [("A", 1, 6), ("B", -1, 2)]:
        add_card(
            client,
            session,
            owner,
            title=title,
            challenge_deadline=get_now() + timedelta(days=challenge_days),
            proposal_deadline=get_now() + timedelta(days=proposal_days),
        )

    deadlines = get_dashboard(client, owner)["upcoming_deadlines"]

    assert [(entry["title"], entry["kind"]) for entry in deadlines] == [
        ("A", "challenge"),
        ("B", "proposal"),
        ("A", "proposal"),
    ]


def test_submitted_suspended_and_expired_tenders_have_no_deadline(client, session, owner):
    post_move(client, owner, add_card(client, session, owner), "submitted", bid_value="10")
    add_card(client, session, owner, status=NoticeStatus.SUSPENDED)
    add_card(client, session, owner, proposal_deadline=get_now())

    assert get_dashboard(client, owner)["upcoming_deadlines"] == []


@pytest.mark.parametrize(
    ("figure", "expected_titles"),
    [
        ("awarded", ["Registered", "Won"]),
        ("win_rate", ["Lost", "Registered", "Won"]),
        ("price_registration", ["Registered"]),
        ("average_score", ["Open"]),
        ("deadlines", ["Open"]),
        ("monitoring", ["Open"]),
    ],
)
def test_each_figure_lists_its_cards(client, session, owner, close_card, figure, expected_titles):
    close_card("awarded", "10", title="Old", at="2026-06-01T08:00-03:00")
    close_card("awarded", "10", title="Won")
    close_card("awarded", "10", title="Registered", is_price_registration=True)
    close_card("lost", title="Lost")
    create_match(session, owner.org_id, create_notice(session, id="open", title="Open").id)
    post_card(client, owner, "open")

    response = client.get(
        "/dashboard/opportunities",
        params={"figure": figure, "period": "30d"},
        headers=owner.headers,
    )

    assert sorted(get_titles(response)) == expected_titles
