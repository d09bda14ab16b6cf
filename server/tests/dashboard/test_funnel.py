from datetime import datetime

import pytest

from certame.board.merging import merge_opportunities
from certame.core.clock import get_now
from certame.matching.merging import merge_matches
from certame.matching.models import MatchState
from certame.matching.store import expire_matches
from tests.board_requests import add_card, post_card, post_move, post_reopen
from tests.dashboard.dashboard_requests import get_dashboard, list_figure_titles
from tests.factories import create_match, create_rule, list_matched_notice_ids
from tests.notice_factories import create_notice

JANUARY = datetime.fromisoformat("2027-01-15T12:00-03:00")
FEBRUARY = datetime.fromisoformat("2027-02-15T12:00-03:00")
EXPIRED_DEADLINE = datetime.fromisoformat("2026-11-01T12:00-03:00")
MONTHS = ("2027-01", "2027-02", "2027-03")


@pytest.fixture
def list_monthly_counts(client, owner):
    """Return a function that reads one count of the funnel in January, February and March."""

    def list_monthly_counts(name):
        return [get_dashboard(client, owner, month=month)["funnel"][name] for month in MONTHS]

    return list_monthly_counts


@pytest.fixture
def add_match(session, owner):
    def add_match(created_at=JANUARY, **values):
        notice = create_notice(session)
        create_match(session, owner.org_id, notice.id, created_at=created_at, **values)
        return notice

    return add_match


def test_funnel_counts_each_step(client, session, owner, add_match):
    notices = [add_match(get_now()) for _ in range(5)]
    cards = [post_card(client, owner, notice.id).json() for notice in notices[:3]]
    add_card(client, session, owner)
    post_move(client, owner, cards[0], "submitted", bid_value="10")
    post_move(client, owner, cards[1], "awarded", awarded_value="10")

    assert get_dashboard(client, owner)["funnel"] == {
        "matched_count": 5,
        "pursued_count": 4,
        "unmatched_count": 1,
        "submitted_count": 2,
        "won_count": 1,
    }


def test_each_step_counts_in_its_own_month(january_card, move_card, list_monthly_counts):
    move_card(january_card, "2027-02-10", "submitted", bid_value="10")
    move_card(january_card, "2027-03-02", "awarded", awarded_value="10")

    counts = map(list_monthly_counts, ("pursued_count", "submitted_count", "won_count"))

    assert list(counts) == [[1, 0, 0], [0, 1, 0], [0, 0, 1]]


def test_submission_that_was_moved_back_counts_when_it_is_repeated(
    january_card, move_card, list_monthly_counts
):
    move_card(january_card, "2027-01-10", "submitted", bid_value="10")
    move_card(january_card, "2027-01-11", "preparing")
    move_card(january_card, "2027-02-10", "submitted")

    assert list_monthly_counts("submitted_count") == [0, 1, 0]


def test_dropped_card_keeps_its_submission(january_card, move_card, list_monthly_counts):
    move_card(january_card, "2027-01-10", "submitted", bid_value="10")
    move_card(january_card, "2027-01-11", "dropped")

    assert list_monthly_counts("submitted_count") == [1, 0, 0]


def test_reopened_card_is_not_submitted_again(
    client, owner, january_card, move_card, list_monthly_counts
):
    move_card(january_card, "2027-01-10", "submitted", bid_value="10")
    move_card(january_card, "2027-02-10", "lost")

    post_reopen(client, owner, january_card)

    assert list_monthly_counts("submitted_count") == [1, 0, 0]


def test_card_that_matched_after_it_was_added_stays_unmatched(
    session, owner, january_card, list_monthly_counts
):
    create_match(session, owner.org_id, january_card["notice_id"])

    assert list_monthly_counts("unmatched_count") == [1, 0, 0]


def test_dismissed_match_still_counts(add_match, list_monthly_counts):
    add_match(state=MatchState.DISMISSED)

    assert list_monthly_counts("matched_count") == [1, 0, 0]


def test_expired_match_still_counts(session, add_match, list_monthly_counts):
    add_match(closes_at=EXPIRED_DEADLINE)

    expire_matches(session)

    assert list_matched_notice_ids(session) == []
    assert list_monthly_counts("matched_count") == [1, 0, 0]


def test_deleted_rule_keeps_only_its_matches_of_past_days_in_the_count(
    client, session, owner, add_match, list_monthly_counts
):
    rule = create_rule(session, owner.org_id)
    add_match(rule_id=rule.id)
    add_match(get_now(), rule_id=rule.id)

    client.delete(f"/rules/{rule.id}", headers=owner.headers)

    assert list_monthly_counts("matched_count") == [1, 0, 0]


def test_deleted_rule_keeps_the_score_of_a_card(client, session, owner, add_match):
    rule = create_rule(session, owner.org_id)
    post_card(client, owner, add_match(rule_id=rule.id, score=72).id)

    client.delete(f"/rules/{rule.id}", headers=owner.headers)

    assert get_dashboard(client, owner)["average_score"] == 72


def test_tender_that_matches_again_counts_once(session, owner, add_match, list_monthly_counts):
    notice = add_match(closes_at=EXPIRED_DEADLINE)
    expire_matches(session)

    create_match(session, owner.org_id, notice.id)

    assert list_monthly_counts("matched_count") == [1, 0, 0]


def test_merged_tenders_keep_a_past_count(session, add_match, list_monthly_counts):
    merge_matches(session, add_match().tender_id, add_match().tender_id)

    assert list_monthly_counts("matched_count") == [2, 0, 0]


def test_merge_into_a_tender_with_an_expired_match_keeps_a_past_count(
    session, add_match, list_monthly_counts
):
    kept_notice = add_match(closes_at=EXPIRED_DEADLINE)
    expire_matches(session)

    merge_matches(session, add_match(FEBRUARY).tender_id, kept_notice.tender_id)

    assert list_monthly_counts("matched_count") == [1, 1, 0]


@pytest.mark.parametrize("is_matched_before_merge", [True, False])
def test_merged_tender_that_matches_again_counts_once(
    session, owner, add_match, list_monthly_counts, is_matched_before_merge
):
    notice, kept_notice = add_match(closes_at=EXPIRED_DEADLINE), create_notice(session)
    expire_matches(session)

    if is_matched_before_merge:
        create_match(session, owner.org_id, notice.id, created_at=FEBRUARY)
    merge_matches(session, notice.tender_id, kept_notice.tender_id)
    if not is_matched_before_merge:
        create_match(session, owner.org_id, kept_notice.id)

    assert list_monthly_counts("matched_count") == [1, 0, 0]


def test_card_from_a_match_stays_matched_after_a_merge(
    client, session, owner, add_match, set_clock, list_monthly_counts
):
    notice, kept_notice = add_match(), add_match(FEBRUARY)
    with set_clock("2027-01-20T12:00"):
        post_card(client, owner, notice.id)

    merge_matches(session, notice.tender_id, kept_notice.tender_id)
    merge_opportunities(session, notice.tender_id, kept_notice.tender_id)

    assert list_monthly_counts("unmatched_count") == [0, 0, 0]


def test_other_organization_has_no_matches(client, other_owner, add_match):
    add_match(get_now())

    assert get_dashboard(client, other_owner)["funnel"]["matched_count"] == 0


@pytest.mark.parametrize(
    ("figure", "expected_titles"),
    [("funnel_pursued", ["Lost", "Open"]), ("funnel_submitted", ["Lost"])],
)
def test_each_step_lists_its_cards(client, owner, close_card, figure, expected_titles):
    close_card("analysis", at="2026-06-01T08:00-03:00", title="Old")
    close_card("analysis", title="Open")
    close_card("lost", title="Lost")

    assert list_figure_titles(client, owner, figure) == expected_titles
