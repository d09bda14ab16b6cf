"""No value or reason that a user typed is lost in a conflict."""

import pytest

from tests.board.queued_moves import build_queued_move, get_conflicts
from tests.board_requests import get_card, patch_card, post_move, post_reopen
from tests.responses import get_error

TYPED_FIELDS = ("to_stage", "bid_value", "awarded_value", "reason")


@pytest.fixture
def card(old_card):
    return old_card


def list_losses(client, actor):
    return [
        {name: conflict[name] for name in TYPED_FIELDS if conflict[name]}
        for conflict in get_conflicts(client, actor)
    ]


@pytest.mark.parametrize("is_latest_first", [True, False])
@pytest.mark.parametrize(
    ("stage", "field", "earlier_value", "later_value"),
    [("submitted", "bid_value", "91000", "97500"), ("dropped", "reason", "Frete", "Margem")],
)
def test_later_value_of_two_moves_to_one_stage_wins_and_the_loser_keeps_the_other(
    client, owner, analyst, card, is_latest_first, stage, field, earlier_value, later_value
):
    moves = [(owner, later_value, 5), (analyst, earlier_value, 10)]

    for actor, value, minutes_ago in moves if is_latest_first else reversed(moves):
        post_move(client, actor, card, stage, **{field: value}, **build_queued_move(minutes_ago))

    assert get_card(client, owner, card)[field] == later_value
    assert list_losses(client, analyst) == [{field: earlier_value}]
    assert list_losses(client, owner) == []


@pytest.mark.parametrize("is_latest_first", [True, False])
def test_move_that_loses_its_stage_keeps_its_reason(client, owner, analyst, card, is_latest_first):
    moves = [(owner, "analysis", None, 5), (analyst, "dropped", "Frete", 10)]

    for actor, stage, reason, minutes_ago in moves if is_latest_first else reversed(moves):
        post_move(client, actor, card, stage, reason=reason, **build_queued_move(minutes_ago))

    assert list_losses(client, analyst) == [{"to_stage": "dropped", "reason": "Frete"}]


def test_equal_values_are_no_conflict(client, owner, analyst, card):
    post_move(client, owner, card, "submitted", bid_value="91000", **build_queued_move(5))

    post_move(client, analyst, card, "submitted", bid_value="91000.00", **build_queued_move(10))

    assert list_losses(client, analyst) == []


def test_older_reason_fills_a_card_that_was_dropped_without_one(client, owner, analyst, card):
    post_move(client, owner, card, "dropped", **build_queued_move(5))

    post_move(client, analyst, card, "dropped", reason="Frete", **build_queued_move(10))

    assert get_card(client, owner, card)["reason"] == "Frete"


@pytest.mark.parametrize("editor_name", ["owner", "analyst"])
def test_older_queued_move_keeps_a_bid_edited_later(request, client, analyst, card, editor_name):
    patch_card(client, request.getfixturevalue(editor_name), card, bid_value="97500")

    result = post_move(
        client, analyst, card, "submitted", bid_value="91000", **build_queued_move(10)
    ).json()

    moved = result["opportunity"]
    assert (result["outcome"], moved["stage"], moved["bid_value"]) == (
        "applied",
        "submitted",
        "97500",
    )
    assert list_losses(client, analyst) == [{"bid_value": "91000"}]


def test_older_move_to_submitted_is_refused_when_the_bid_was_cleared_later(client, owner, card):
    patch_card(client, owner, card, bid_value="97500")
    patch_card(client, owner, card, bid_value=None)

    response = post_move(
        client, owner, card, "submitted", bid_value="91000", **build_queued_move(10)
    )

    assert get_error(response) == (422, "bid_value_required")
    assert get_card(client, owner, card)["stage"] == "monitoring"


def test_editor_is_notified_when_a_later_move_replaces_an_unseen_bid(client, owner, analyst, card):
    patch_card(client, analyst, card, bid_value="91000")

    post_move(client, owner, card, "submitted", bid_value="97500")

    assert list_losses(client, analyst) == [{"bid_value": "91000"}]


def test_replacing_a_bid_that_the_author_saw_is_no_conflict(client, owner, analyst, card):
    edited = patch_card(client, analyst, card, bid_value="91000").json()

    post_move(client, owner, edited, "submitted", bid_value="97500")

    assert list_losses(client, analyst) == []


def test_chain_of_queued_moves_brings_its_bid_to_awarded(client, owner, analyst, card):
    post_move(client, owner, card, "analysis", **build_queued_move(10))
    post_move(client, analyst, card, "submitted", bid_value="91000", **build_queued_move(15))

    post_move(client, analyst, card, "awarded", awarded_value="90000", **build_queued_move(5))

    awarded = get_card(client, owner, card)
    assert (awarded["stage"], awarded["bid_value"]) == ("awarded", "91000")
    assert list_losses(client, analyst) == []


def test_move_made_after_the_loss_neither_applies_nor_withdraws_the_lost_bid(
    client, owner, analyst, card
):
    moved = post_move(client, owner, card, "analysis").json()["opportunity"]
    post_move(client, analyst, card, "submitted", bid_value="91000", **build_queued_move(15))

    result = post_move(client, analyst, moved, "preparing").json()

    assert result["opportunity"]["bid_value"] is None
    assert list_losses(client, analyst) == [{"to_stage": "submitted", "bid_value": "91000"}]


def test_undo_of_a_lost_move_keeps_its_bid_in_the_conflict(client, owner, analyst, card):
    post_move(client, owner, card, "analysis", **build_queued_move(10))
    move = build_queued_move(15)
    post_move(client, analyst, card, "submitted", bid_value="91000", **move)

    post_move(
        client, analyst, card, "monitoring", undoes_move_id=move["id"], **build_queued_move(5)
    )

    assert get_card(client, owner, card)["bid_value"] is None
    assert list_losses(client, analyst) == [{"to_stage": "submitted", "bid_value": "91000"}]


def test_applying_a_lost_move_again_closes_its_conflict(client, owner, analyst, card):
    post_move(client, owner, card, "analysis")
    post_move(client, analyst, card, "submitted", bid_value="91000", **build_queued_move(15))
    [conflict] = get_conflicts(client, analyst)

    post_move(client, analyst, conflict["opportunity"], "submitted", bid_value="91000")

    assert list_losses(client, analyst) == list_losses(client, owner) == []


def test_applying_a_lost_value_again_closes_its_conflict(client, owner, analyst, card):
    post_move(client, owner, card, "submitted", bid_value="97500")
    post_move(client, analyst, card, "submitted", bid_value="91000", **build_queued_move(15))

    patch_card(client, analyst, card, bid_value="91000")

    assert list_losses(client, analyst) == []


def test_conflict_stays_listed_after_it_is_read(client, owner, analyst, card):
    post_move(client, owner, card, "analysis")
    move = build_queued_move(15)
    post_move(client, analyst, card, "preparing", **move)

    client.post(f"/move-conflicts/{move['id']}/read", headers=analyst.headers)

    assert [conflict["is_read"] for conflict in get_conflicts(client, analyst)] == [True]


def test_resend_with_its_old_time_after_a_reopening_keeps_the_values(client, owner, analyst, card):
    post_move(client, owner, card, "lost")
    post_reopen(client, owner, card)

    post_move(client, analyst, card, "submitted", bid_value="91000", **build_queued_move(15))

    assert list_losses(client, analyst) == [{"to_stage": "submitted", "bid_value": "91000"}]


def test_resent_move_within_a_stage_does_not_undo_a_later_edit(client, owner, card):
    move = build_queued_move(0) | {"bid_value": "91000"}
    post_move(client, owner, card, "monitoring", **move)
    patch_card(client, owner, card, bid_value="97500")

    result = post_move(client, owner, card, "monitoring", **move).json()

    assert result["opportunity"]["bid_value"] == "97500"


def test_stale_edit_is_refused_with_both_values(client, owner, analyst, card):
    patch_card(client, owner, card, bid_value="97500")

    response = patch_card(client, analyst, card, bid_value="91000", previous={"bid_value": None})

    assert get_error(response) == (409, "edit_conflict")
    assert response.json()["conflicts"] == [
        {"field": "bid_value", "current_value": "97500", "requested_value": "91000"}
    ]
