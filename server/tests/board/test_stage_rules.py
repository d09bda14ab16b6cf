import pytest

from tests.board_requests import get_card, patch_card, post_move, post_reopen
from tests.responses import get_error


def test_move_is_logged_with_its_author(client, analyst, card):
    entry = post_move(client, analyst, card, "analysis").json()["opportunity"]["stage_log"][-1]

    assert (entry["from_stage"], entry["to_stage"]) == ("monitoring", "analysis")
    assert entry["by_user"] == str(analyst.user_id)


def test_submit_without_bid_value_is_rejected(client, owner, card):
    response = post_move(client, owner, card, "submitted")

    assert get_error(response) == (422, "bid_value_required")
    assert get_card(client, owner, card) == card


def test_award_without_awarded_value_is_rejected(client, owner, card):
    response = post_move(client, owner, card, "awarded", bid_value="100")

    assert get_error(response) == (422, "awarded_value_required")


def test_move_can_supply_the_required_value(client, owner, card):
    moved = post_move(client, owner, card, "submitted", bid_value="950.50").json()["opportunity"]

    assert (moved["stage"], moved["bid_value"]) == ("submitted", "950.50")


@pytest.mark.parametrize(
    ("stage", "field_name"),
    [("submitted", "bid_value"), ("awarded", "awarded_value"), ("lost", "bid_value")],
)
def test_required_value_cannot_be_cleared(client, owner, card, stage, field_name):
    post_move(client, owner, card, stage, bid_value="100", awarded_value="90")

    response = patch_card(client, owner, card, **{field_name: None})

    assert get_error(response) == (422, f"{field_name}_required")


@pytest.mark.parametrize("stage", ["monitoring", "analysis", "preparing", "submitted"])
def test_any_open_stage_can_be_dropped(client, owner, card, stage):
    post_move(client, owner, card, stage, bid_value="100")

    moved = post_move(client, owner, card, "dropped", reason="Margem baixa").json()["opportunity"]

    assert (moved["stage"], moved["reason"]) == ("dropped", "Margem baixa")


@pytest.mark.parametrize("final_stage", ["awarded", "lost"])
@pytest.mark.parametrize("to_stage", ["analysis", "dropped"])
def test_final_card_cannot_move(client, owner, card, final_stage, to_stage):
    post_move(client, owner, card, final_stage, awarded_value="90")

    assert get_error(post_move(client, owner, card, to_stage)) == (409, "opportunity_final")


def test_dropped_card_moves_again_and_loses_its_reason(client, owner, card):
    post_move(client, owner, card, "dropped", reason="Margem baixa")

    moved = post_move(client, owner, card, "analysis").json()["opportunity"]

    assert (moved["stage"], moved["reason"]) == ("analysis", None)


def test_open_card_takes_no_reason(client, owner, card):
    assert get_error(patch_card(client, owner, card, reason="Preço")) == (422, "reason_not_allowed")


def test_owner_reopens_a_card_to_its_previous_stage(client, owner, card):
    post_move(client, owner, card, "submitted", bid_value="100")
    post_move(client, owner, card, "lost")

    reopened = post_reopen(client, owner, card).json()

    entry = reopened["stage_log"][-1]
    assert reopened["stage"] == "submitted"
    assert (entry["kind"], entry["by_user"]) == ("reopened", str(owner.user_id))


def test_analyst_cannot_reopen(client, analyst, card):
    post_move(client, analyst, card, "lost")

    assert get_error(post_reopen(client, analyst, card)) == (403, "forbidden")


def test_open_card_cannot_be_reopened(client, owner, card):
    assert get_error(post_reopen(client, owner, card)) == (409, "opportunity_not_final")


def test_viewer_cannot_move(client, viewer, card):
    assert get_error(post_move(client, viewer, card, "analysis")) == (403, "forbidden")
