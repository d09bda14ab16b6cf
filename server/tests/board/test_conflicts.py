from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.board.queued_moves import build_queued_move, get_conflicts
from tests.board_requests import (
    add_card,
    get_card,
    get_logged_stages,
    patch_card,
    post_move,
)
from tests.responses import get_error


@pytest.fixture
def card(old_card):
    return old_card


def get_winning_stages(client, actor):
    return [conflict["winning_stage"] for conflict in get_conflicts(client, actor)]


def test_resend_after_a_lost_response_is_logged_once(client, owner, card):
    move = build_queued_move(5)
    post_move(client, owner, card, "lost", **move)

    result = post_move(client, owner, card, "lost", **move).json()

    assert result["outcome"] == "applied"
    assert get_logged_stages(result["opportunity"]) == ["monitoring", "lost"]


def test_id_of_another_cards_move_is_refused(client, session, owner, card):
    move_id = card["stage_log"][0]["id"]

    response = post_move(client, owner, add_card(client, session, owner), "analysis", id=move_id)

    assert get_error(response) == (409, "conflict")


def test_resend_does_not_undo_a_later_move(client, owner, analyst, card):
    move = build_queued_move(0)
    moved = post_move(client, owner, card, "analysis", **move).json()["opportunity"]
    post_move(client, analyst, moved, "preparing")

    result = post_move(client, owner, card, "analysis", **move).json()

    assert get_logged_stages(result["opportunity"]) == ["monitoring", "analysis", "preparing"]


@pytest.mark.parametrize("is_latest_first", [True, False])
def test_latest_move_wins_and_only_the_loser_is_notified(
    client, owner, analyst, card, is_latest_first
):
    moves = [(owner, "preparing", 5), (analyst, "analysis", 10)]

    for actor, stage, minutes_ago in moves if is_latest_first else reversed(moves):
        post_move(client, actor, card, stage, **build_queued_move(minutes_ago))

    assert get_card(client, owner, card)["stage"] == "preparing"
    assert get_winning_stages(client, analyst) == ["preparing"]
    assert get_winning_stages(client, owner) == []


def test_two_members_moving_at_once_leave_the_latest_move(card, concurrent_client, owner, analyst):
    def send_move(actor, stage, minutes_ago):
        return post_move(
            concurrent_client, actor, card, stage, **build_queued_move(minutes_ago)
        ).status_code

    with ThreadPoolExecutor(2) as executor:
        statuses = list(
            executor.map(send_move, [owner, analyst], ["preparing", "analysis"], [1, 2])
        )

    moved = get_card(concurrent_client, owner, card)
    assert statuses == [200, 200]
    assert (moved["stage"], get_logged_stages(moved)[-1]) == ("preparing", "preparing")
    assert get_winning_stages(concurrent_client, analyst) == ["preparing"]


def test_resent_losing_move_is_reported_once(client, owner, analyst, card):
    post_move(client, owner, card, "preparing")
    move = build_queued_move(10)
    post_move(client, analyst, card, "analysis", **move)
    client.delete(f"/move-conflicts/{move['id']}", headers=analyst.headers)

    result = post_move(client, analyst, card, "analysis", **move).json()

    assert result["outcome"] == "superseded"
    assert get_conflicts(client, analyst) == []


def test_conflict_cannot_be_acknowledged_by_another_member(client, owner, analyst, card):
    post_move(client, owner, card, "preparing")
    move = build_queued_move(10)
    post_move(client, analyst, card, "analysis", **move)

    response = client.delete(f"/move-conflicts/{move['id']}", headers=owner.headers)

    assert get_error(response) == (404, "move_conflict_not_found")


def test_move_made_after_seeing_another_is_no_conflict(client, owner, analyst, card):
    moved = post_move(client, analyst, card, "analysis").json()["opportunity"]

    post_move(client, owner, moved, "preparing")

    assert get_conflicts(client, analyst) == []


def test_two_moves_to_one_stage_are_logged_once_and_are_no_conflict(client, owner, analyst, card):
    post_move(client, analyst, card, "analysis", **build_queued_move(10))

    moved = post_move(client, owner, card, "analysis").json()["opportunity"]

    assert get_logged_stages(moved) == ["monitoring", "analysis"]
    assert get_conflicts(client, analyst) == []


def test_loss_is_withdrawn_when_the_next_queued_move_wins(client, owner, analyst, card):
    post_move(client, owner, card, "dropped", **build_queued_move(10))
    post_move(client, analyst, card, "analysis", **build_queued_move(15))

    post_move(client, analyst, card, "preparing", **build_queued_move(5))

    assert get_winning_stages(client, analyst) == []
    assert get_winning_stages(client, owner) == ["preparing"]


def test_edit_does_not_supersede_an_earlier_queued_move(client, owner, analyst, card):
    patch_card(client, owner, card, bid_value="100")

    result = post_move(client, analyst, card, "analysis", **build_queued_move(10)).json()

    assert result["opportunity"]["stage"] == "analysis"


@pytest.mark.parametrize("offset_days", [-1, 1])
def test_clock_that_is_a_day_wrong_is_corrected(client, owner, card, offset_days):
    move = build_queued_move(10, clock_offset=timedelta(days=offset_days))

    moved = post_move(client, owner, card, "analysis", **move).json()["opportunity"]

    assert (moved["updated_at"], moved["stage_log"][-1]["at"]) == ("2027-03-10T14:50:00Z",) * 2


def test_clock_that_is_a_day_ahead_does_not_win_a_conflict(client, owner, analyst, card):
    post_move(client, owner, card, "preparing", **build_queued_move(5))
    move = build_queued_move(10, clock_offset=timedelta(days=1))

    result = post_move(client, analyst, card, "analysis", **move).json()

    assert (result["outcome"], result["opportunity"]["stage"]) == ("superseded", "preparing")


def test_action_time_is_capped_at_the_server_time(client, owner, card):
    moved = post_move(client, owner, card, "analysis", **build_queued_move(-1440)).json()[
        "opportunity"
    ]

    assert moved["updated_at"] == "2027-03-10T15:00:00Z"


def test_moves_of_one_phone_keep_their_order_when_its_clock_is_set_back(client, owner, card):
    moved = post_move(client, owner, card, "analysis", **build_queued_move(5)).json()["opportunity"]

    result = post_move(client, owner, moved, "preparing", **build_queued_move(1440)).json()

    assert get_logged_stages(result["opportunity"]) == ["monitoring", "analysis", "preparing"]
