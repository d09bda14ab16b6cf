import pytest

from tests.board_requests import add_card, patch_card, post_reopen
from tests.dashboard.dashboard_requests import get_dashboard, list_figure_titles, request_period
from tests.responses import get_error


def get_stage_counts(client, actor, month):
    entries = get_dashboard(client, actor, month=month)["stage_counts"]
    return {entry["stage"]: entry["count"] for entry in entries if entry["count"]}


@pytest.mark.parametrize(
    ("period", "expected_days"),
    [
        ({"month": "2027-02"}, ("2027-02-01", "2027-02-28")),
        ({"month": "2027-03"}, ("2027-03-01", "2027-03-10")),
        ({"first_day": "2027-03-10", "last_day": "2027-03-10"}, ("2027-03-10", "2027-03-10")),
        ({"first_day": "2022-03-11", "last_day": "2027-03-10"}, ("2022-03-11", "2027-03-10")),
    ],
)
def test_period_has_its_days_up_to_today(client, viewer, period, expected_days):
    dashboard = get_dashboard(client, viewer, **period)

    assert (dashboard["first_day"], dashboard["last_day"]) == expected_days


@pytest.mark.parametrize(
    ("period", "expected_code"),
    [
        ({"first_day": "2027-02-02", "last_day": "2027-02-01"}, "period_reversed"),
        ({"first_day": "2027-03-01", "last_day": "2027-03-11"}, "period_in_future"),
        ({"month": "2027-04"}, "period_in_future"),
        ({"first_day": "2020-01-01", "last_day": "2027-03-01"}, "period_too_long"),
        ({"first_day": "2027-02-01"}, "invalid_period"),
        ({"month": "2027-02", "period": "30d"}, "invalid_period"),
    ],
)
def test_invalid_period_is_refused(client, owner, period, expected_code):
    assert get_error(request_period(client, owner, **period)) == (422, expected_code)


@pytest.mark.parametrize(
    "period",
    [{"month": "2027-13"}, {"first_day": "0001-01-01", "last_day": "0001-01-02"}],
)
def test_malformed_period_is_refused(client, owner, period):
    assert request_period(client, owner, **period).status_code == 422


def test_month_starts_and_ends_at_midnight_in_brasilia(client, owner, close_card):
    close_card("awarded", "1", at="2027-01-31T23:59-03:00")
    close_card("awarded", "20", at="2027-02-01T00:00-03:00")
    close_card("awarded", "300", at="2027-02-28T23:59-03:00")
    close_card("awarded", "4000", at="2027-03-01T00:00-03:00")

    assert get_dashboard(client, owner, month="2027-02")["awarded_value"] == "320"


@pytest.mark.parametrize(
    ("period", "expected_value"),
    [({"month": "2027-02"}, "320"), ({"first_day": "2027-02-01", "last_day": "2027-02-28"}, "300")],
)
def test_month_is_compared_with_a_month_and_a_range_with_its_length(
    client, owner, close_card, period, expected_value
):
    close_card("awarded", "1", at="2026-12-31T23:59-03:00")
    close_card("awarded", "20", at="2027-01-01T00:00-03:00")
    close_card("awarded", "300", at="2027-01-04T00:00-03:00")

    assert get_dashboard(client, owner, **period)["previous_awarded_value"] == expected_value


def test_each_month_has_the_stage_at_its_end(client, owner, january_card, move_card):
    move_card(january_card, "2027-01-20", "preparing")
    move_card(january_card, "2027-02-03", "lost")

    months = ("2026-12", "2027-01", "2027-02", "2027-03")
    counts = [get_stage_counts(client, owner, month) for month in months]

    assert counts == [{}, {"preparing": 1}, {"lost": 1}, {}]


def test_past_month_is_unchanged_by_later_work(client, session, owner, close_card):
    won_card = close_card("awarded", "500", at="2027-02-10T12:00-03:00")
    edited_card = close_card("awarded", "70", at="2027-02-11T12:00-03:00")
    lost_card = close_card("lost", at="2027-02-12T12:00-03:00", reason="Prazo")

    post_reopen(client, owner, won_card)
    post_reopen(client, owner, lost_card)
    patch_card(client, owner, edited_card, awarded_value="99")
    add_card(client, session, owner)

    dashboard = get_dashboard(client, owner, month="2027-02")
    assert (dashboard["awarded_value"], dashboard["win_rate"]) == ("570", 67)
    assert dashboard["loss_reasons"] == [{"key": "typed:prazo", "text": "Prazo", "count": 1}]
    assert get_stage_counts(client, owner, "2027-02") == {"awarded": 2, "lost": 1}


def test_past_stage_lists_a_card_that_has_since_moved(client, owner, close_card, move_card):
    card = close_card("analysis", at="2027-01-10T12:00-03:00", title="Pneus")
    move_card(card, "2027-02-03", "lost")

    assert list_figure_titles(client, owner, "analysis", month="2027-01") == ["Pneus"]
