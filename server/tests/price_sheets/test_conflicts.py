"""Edits that are resent, made from a stale screen, or made concurrently with a teammate."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.board_requests import get_card
from tests.price_sheets.sheet_requests import (
    delete_line,
    get_line,
    get_sheet,
    list_values,
    post_edit,
    price_items,
    put_line,
)
from tests.responses import get_error


def test_resend_does_not_undo_a_later_edit(client, owner, analyst, card):
    values = {"id": str(uuid4()), "unit_price": "9", "previous": {"unit_price": None}}
    put_line(client, owner, card, 1, **values)
    put_line(client, analyst, card, 1, unit_price="8")

    response = put_line(client, owner, card, 1, **values)

    assert (response.status_code, response.json()["unit_price"]) == (200, "8.00")


def test_same_edit_without_an_id_changes_nothing(client, owner, card):
    put_line(client, owner, card, 1, unit_price="9")
    expected_state = get_sheet(client, owner, card), get_card(client, owner, card)

    put_line(client, owner, card, 1, unit_price="9.00")

    assert (get_sheet(client, owner, card), get_card(client, owner, card)) == expected_state


def test_stale_edit_of_another_field_is_applied(client, owner, analyst, card):
    put_line(client, analyst, card, 1, unit_price="8")

    line = put_line(client, owner, card, 1, brand="X", previous={"brand": ""}).json()

    assert (line["unit_price"], line["brand"]) == ("8.00", "X")


def test_stale_edit_of_the_same_field_names_both_values(client, owner, analyst, card):
    put_line(client, analyst, card, 2, unit_price="20")
    lines = [
        {"item_number": number, "unit_price": "9.00", "previous": {"unit_price": None}}
        for number in (1, 2)
    ]

    response = post_edit(client, owner, card, lines=lines)

    assert get_error(response) == (409, "edit_conflict")
    assert response.json()["conflicts"] == [
        {
            "field": "unit_price",
            "current_value": "20.00",
            "requested_value": "9.00",
            "item_number": 2,
            "lot": None,
        }
    ]
    assert list_values(get_sheet(client, owner, card), "unit_price") == [None, "20.00", None]


def test_default_that_the_phone_never_saw_is_no_conflict(client, owner, card):
    client.patch("/pricing-defaults", json={"tax_percent": "8"}, headers=owner.headers)

    response = put_line(client, owner, card, 1, tax_percent="6", previous={"tax_percent": None})

    assert response.json()["tax_percent"] == "6"


def test_stale_edit_does_not_restore_a_removed_line(client, owner, analyst, card):
    delete_line(client, analyst, card, 1)

    response = put_line(client, owner, card, 1, brand="X", previous={"brand": ""})

    assert [conflict["field"] for conflict in response.json()["conflicts"]] == ["is_removed"]


def test_stale_price_does_not_clear_a_discount_of_a_teammate(client, owner, analyst, card):
    put_line(client, analyst, card, 1, discount_percent="5")
    previous = {"unit_price": None, "discount_percent": None}

    response = put_line(client, owner, card, 1, unit_price="9", previous=previous)

    assert get_error(response) == (409, "edit_conflict")


def test_two_typed_lines_cannot_take_one_number(client, owner, analyst, card):
    put_line(client, analyst, card, 4, description="Balde", previous={"description": ""})

    response = put_line(client, owner, card, 4, description="Rodo", previous={"description": ""})

    assert get_error(response) == (409, "edit_conflict")
    assert get_line(client, owner, card, 4)["description"] == "Balde"


def test_stale_final_total_conflicts(client, owner, analyst, card):
    price_items(client, owner, card, lot="1")
    post_edit(client, analyst, card, lots=[{"name": "1", "final_total": "1900"}])
    lot = {"name": "1", "final_total": "2000", "previous": {"final_total": None}}

    response = post_edit(client, owner, card, lots=[lot])

    assert [conflict["lot"] for conflict in response.json()["conflicts"]] == ["1"]


def test_simultaneous_first_edits_all_count(card, session, concurrent_client, owner):
    session.commit()

    with ThreadPoolExecutor() as executor:
        for number in (1, 2, 3):
            executor.submit(put_line, concurrent_client, owner, card, number, unit_price="10")

    assert get_card(concurrent_client, owner, card)["bid_value"] == "1370.00"
