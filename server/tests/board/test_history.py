from uuid import uuid4

from certame.accounts.models import User
from tests.board.queued_moves import get_conflicts
from tests.board_requests import get_card, patch_card, post_move, post_reopen
from tests.factories import PASSWORD
from tests.responses import get_error


def list_changes(card):
    return [
        (change["field"], change["old_value"], change["new_value"])
        for change in card["field_changes"]
    ]


def list_assignee_names(card):
    return [
        (change["old_assignee_name"], change["new_assignee_name"])
        for change in card["field_changes"]
    ]


def move_and_undo(client, actor, card, to_stage, **values):
    move_id = str(uuid4())
    moved = post_move(client, actor, card, to_stage, id=move_id, **values).json()["opportunity"]
    response = post_move(client, actor, moved, card["stage"], undoes_move_id=move_id)
    return response.json()["opportunity"]


def test_value_of_a_move_is_recorded_under_its_log_entry(client, owner, card):
    moved = post_move(client, owner, card, "submitted", bid_value="950.50").json()["opportunity"]

    assert list_changes(moved) == [("bid_value", None, "950.50")]
    assert moved["field_changes"][0]["action_id"] == moved["stage_log"][-1]["id"]


def test_edit_of_a_closed_cards_value_is_recorded_with_its_author(client, owner, analyst, card):
    post_move(client, owner, card, "awarded", awarded_value="90")

    edited = patch_card(client, analyst, card, awarded_value="70").json()

    assert list_changes(edited)[-1] == ("awarded_value", "90", "70")
    assert edited["field_changes"][-1]["by_user"] == str(analyst.user_id)


def test_repeated_edit_is_recorded_once(client, owner, card):
    patch_card(client, owner, card, bid_value="100")

    edited = patch_card(client, owner, card, bid_value="100.00").json()

    assert list_changes(edited) == [("bid_value", None, "100")]


def test_reopening_keeps_the_reason_in_the_history(client, owner, card):
    post_move(client, owner, card, "lost", reason="Inabilitação")

    reopened = post_reopen(client, owner, card).json()

    assert list_changes(reopened) == [
        ("reason", None, "Inabilitação"),
        ("reason", "Inabilitação", None),
    ]


def test_assignment_and_the_members_removal_are_recorded(client, session, owner, analyst, card):
    session.get(User, analyst.user_id).name = "André"
    patch_card(client, owner, card, assignee_id=str(analyst.user_id))

    client.delete(f"/members/{analyst.member_id}", headers=owner.headers)

    assert list_assignee_names(get_card(client, owner, card)) == [(None, "André"), ("André", None)]


def test_history_has_no_name_of_a_deleted_account(client, owner, analyst, card):
    patch_card(client, analyst, card, assignee_id=str(analyst.user_id))

    client.post("/me/deletion", json={"password": PASSWORD}, headers=analyst.headers)

    unassigned = get_card(client, owner, card)
    assert list_assignee_names(unassigned) == [(None, None), (None, None)]
    assert unassigned["field_changes"][0]["by_user_name"] is None


def test_undo_clears_the_bid_that_the_move_set(client, owner, card):
    undone = move_and_undo(client, owner, card, "submitted", bid_value="91000")

    assert (undone["stage"], undone["bid_value"]) == ("monitoring", None)
    assert list_changes(undone) == [("bid_value", None, "91000"), ("bid_value", "91000", None)]


def test_undo_restores_the_reason_that_the_move_cleared(client, owner, card):
    dropped = post_move(client, owner, card, "dropped", reason="Frete").json()["opportunity"]

    undone = move_and_undo(client, owner, dropped, "analysis")

    assert (undone["stage"], undone["reason"]) == ("dropped", "Frete")


def test_undo_keeps_a_bid_that_was_edited_after_the_move(client, owner, analyst, card):
    move_id = str(uuid4())
    moved = post_move(client, owner, card, "submitted", id=move_id, bid_value="91000").json()
    patch_card(client, analyst, card, bid_value="97500")

    post_move(client, owner, moved["opportunity"], "monitoring", undoes_move_id=move_id)

    assert get_card(client, owner, card)["bid_value"] == "97500"
    assert get_conflicts(client, analyst) == []


def test_card_with_a_teammates_bid_cannot_be_deleted(client, owner, analyst, card):
    patch_card(client, owner, card, bid_value="91000")

    response = client.delete(f"/opportunities/{card['id']}", headers=analyst.headers)

    assert get_error(response) == (409, "opportunity_has_moves")
