from datetime import datetime

import pytest

from tests.board_requests import add_card
from tests.reminders.times import parse_time

SAO_PAULO = {"uf": "SP", "municipality_code": "3550308"}


@pytest.fixture
def count_term(client, session, owner):
    """Return a function that gives the end of a term, and the holidays in it."""

    def count_term(starts_at, length, unit="business_days", **notice_values):
        card = add_card(client, session, owner, **notice_values)
        parameters = {"starts_at": starts_at, "length": length, "unit": unit}
        path = f"/opportunities/{card['id']}/term-end"
        body = client.get(path, params=parameters, headers=owner.headers).json()
        return datetime.fromisoformat(body["due_at"]), body["holidays"]

    return count_term


def test_hours_run_across_midnight_and_weekends(count_term):
    assert count_term("2027-01-15T23:10-03:00", 2, "hours") == (parse_time("2027-01-16T01:10"), [])


def test_appeal_from_thursday_is_due_on_tuesday(count_term):
    assert count_term("2027-01-14T10:00-03:00", 3) == (parse_time("2027-01-19T18:00"), [])


def test_starting_day_is_the_day_in_brasilia(count_term):
    assert count_term("2027-01-15T01:00Z", 3) == (parse_time("2027-01-19T18:00"), [])


def test_term_from_saturday_counts_monday_first(count_term):
    assert count_term("2027-01-16T10:00-03:00", 1) == (parse_time("2027-01-18T18:00"), [])


@pytest.mark.parametrize(
    ("start_date", "notice_values", "expected_date", "expected_holiday"),
    [
        ("2027-04-19", {}, "2027-04-23", "2027-04-21"),
        ("2027-07-07", {"uf": "SP"}, "2027-07-13", "2027-07-09"),
        ("2027-01-21", SAO_PAULO, "2027-01-27", "2027-01-25"),
    ],
    ids=["national", "state", "municipal"],
)
def test_holiday_of_the_buyer_is_skipped_and_named(
    count_term, start_date, notice_values, expected_date, expected_holiday
):
    term_end = count_term(f"{start_date}T10:00-03:00", 3, **notice_values)

    assert term_end == (parse_time(f"{expected_date}T18:00"), [expected_holiday])


def test_holiday_of_another_state_is_counted(count_term):
    term_end = count_term("2027-07-07T10:00-03:00", 3, uf="PR", municipality_code="4106902")

    assert term_end == (parse_time("2027-07-12T18:00"), [])


def test_carnival_is_counted_because_the_agency_can_open(count_term):
    assert count_term("2027-02-05T10:00-03:00", 3) == (parse_time("2027-02-10T18:00"), [])
