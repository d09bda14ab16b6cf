from decimal import Decimal

import pytest

from certame.price_sheets import editing
from tests.board_requests import add_card, get_card
from tests.factories import create_match
from tests.price_sheets.sheet_requests import (
    add_item_card,
    delete_line,
    get_line,
    get_sheet,
    list_values,
    post_edit,
    price_items,
    put_line,
    update_item,
)
from tests.responses import get_error


def match_items(session, actor, card, numbers):
    create_match(
        session, actor.org_id, card["notice_id"], evidence={"notice_item_numbers": numbers}
    )


def add_named_card(client, session, actor, descriptions):
    return add_item_card(client, session, actor, [(text, "1", "10") for text in descriptions])


def test_sheet_starts_from_the_items_of_the_match(client, session, owner, viewer, card):
    match_items(session, owner, card, [1, 3])

    sheet = get_sheet(client, viewer, card)

    assert (sheet["is_started"], list_values(sheet, "item_number")) == (False, [1, 3])


def test_sheet_without_a_match_starts_from_every_live_item(client, session, owner, card):
    update_item(session, card, 2, is_cancelled=True)

    assert list_values(get_sheet(client, owner, card), "item_number") == [1, 3]


def test_first_edit_stores_the_draft_and_adds_its_item(client, session, owner, card):
    match_items(session, owner, card, [1])

    line = put_line(client, owner, card, 2, unit_price="9.05", brand="X").json()

    sheet = get_sheet(client, owner, card)
    assert (line["unit_price"], line["brand"], line["total"]) == ("9.05", "X", "271.50")
    assert (sheet["is_started"], list_values(sheet, "unit_price")) == (True, [None, "9.05"])


def test_absent_field_keeps_its_value_and_null_clears_it(client, owner, card):
    put_line(client, owner, card, 1, unit_price="9.05", brand="X", model="Y")

    line = put_line(client, owner, card, 1, model=None, unit_cost=6).json()

    assert [line[name] for name in ("unit_price", "brand", "model", "unit_cost")] == [
        "9.05",
        "X",
        "",
        "6.00",
    ]


def test_removed_line_returns_with_its_values(client, owner, card):
    price_items(client, owner, card)
    delete_line(client, owner, card, 2)
    assert list_values(get_sheet(client, owner, card), "item_number") == [1, 3]

    put_line(client, owner, card, 2)

    assert get_line(client, owner, card, 2)["unit_price"] == "25.00"


def test_line_is_typed_without_an_item(client, session, owner):
    card = add_card(client, session, owner)

    line = put_line(
        client, owner, card, 1, description="Balde", quantity="4", unit_price="8"
    ).json()

    assert (line["is_typed"], line["total"], line["warnings"]) == (True, "32.00", [])


def test_unknown_item_needs_a_description(client, owner, card):
    assert get_error(put_line(client, owner, card, 9, unit_price="8")) == (404, "item_not_found")


def test_hidden_estimate_is_null(client, session, owner, card):
    update_item(session, card, 1, unit_value=0)

    line = put_line(client, owner, card, 1, unit_price="9").json()

    assert (line["estimated_unit_price"], line["warnings"]) == (None, [])


def test_warning_does_not_block(client, owner, card):
    line = put_line(client, owner, card, 1, unit_price="13", unit_cost="14").json()

    assert (line["unit_price"], line["warnings"]) == ("13.00", ["above_estimate", "below_cost"])


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"unit_price": "0.12345"}, "invalid_request"),
        ({"unit_price": "0"}, "invalid_request"),
        ({"unit_price": "9,05"}, "invalid_request"),
        ({"tax_percent": "60", "margin_percent": "40"}, "rates_too_high"),
        ({"unit_price": "9", "discount_percent": "5"}, "price_and_discount"),
        ({"description": " "}, "description_required"),
        ({"unit_price": "9" * 12, "quantity": "9" * 12}, "total_too_large"),
    ],
)
def test_bad_edit_is_refused_and_stores_nothing(client, owner, card, values, expected_code):
    price_items(client, owner, card)
    expected_sheet = get_sheet(client, owner, card)

    response = put_line(client, owner, card, 1, brand="X", **values)

    assert get_error(response) == (422, expected_code)
    assert get_sheet(client, owner, card) == expected_sheet


def test_price_keeps_to_the_limit_of_decimals_once_it_is_set(client, owner, card):
    assert put_line(client, owner, card, 1, unit_price="9.1275").is_success
    post_edit(client, owner, card, settings={"price_decimals": 2})

    response = put_line(client, owner, card, 2, unit_price="20.125")

    assert get_error(response) == (422, "too_many_decimals")
    assert put_line(client, owner, card, 1, brand="X").json()["warnings"] == ["too_many_decimals"]


def test_sheet_has_a_limit_of_lines(client, owner, card, monkeypatch):
    monkeypatch.setattr(editing, "MAX_LINE_COUNT", 3)

    response = put_line(client, owner, card, 4, description="Balde")

    assert get_error(response) == (422, "too_many_lines")


def test_edit_names_a_line_once(client, owner, card):
    response = post_edit(client, owner, card, lines=[{"item_number": 1}, {"item_number": 1}])

    assert get_error(response) == (422, "repeated_line")


def test_changed_item_is_shown_until_it_is_accepted(client, session, owner, card):
    put_line(client, owner, card, 1, unit_price="10", description="Papel toalha Suave")
    update_item(session, card, 1, quantity=Decimal(80))
    line = get_line(client, owner, card, 1)
    assert (line["portal_change"]["quantity"], line["warnings"]) == ("80", ["item_changed"])

    line = put_line(client, owner, card, 1, accepts_portal_change=True).json()

    assert (line["description"], line["total"]) == ("Papel toalha Suave", "800.00")
    assert (line["portal_change"], line["warnings"]) == (None, [])


@pytest.mark.parametrize(
    ("descriptions", "expected_lots"),
    [
        (["LOTE 01 - Balde", "Lote 1: Rodo", "Lote nº 2 - Pano"], ["1", "1", "2"]),
        (["(L1) 6801.44672-Solução", "(L1) 7907.21-Água"], ["1", "1"]),
        (["Item 1 - Lote 4: Mop", "Item 2 - Lote 4: Refil"], ["4", "4"]),
        (["Lote único - Clarineta", "Lote único - Flauta"], ["1", "1"]),
        (["LOTE 01", "LOTE 02"], [None, None]),
        (["Feijão carioca grupo 1", "Feijão preto grupo 1"], [None, None]),
        (["Grupo 1 de geradores", "Grupo 1 de bombas", "Cabo"], [None, None, None]),
    ],
)
def test_lots_are_read_when_every_description_starts_with_one(
    client, session, owner, descriptions, expected_lots
):
    card = add_named_card(client, session, owner, descriptions)

    assert list_values(get_sheet(client, owner, card), "lot") == expected_lots


def test_matched_item_brings_the_rest_of_its_lot(client, session, owner, card):
    for number, lot_number in enumerate([1, 2, 2], start=1):
        update_item(session, card, number, lot_number=lot_number)
    match_items(session, owner, card, [2])

    assert list_values(get_sheet(client, owner, card), "item_number") == [2, 3]


def test_final_total_of_a_lot_gives_the_adjusted_proposal(client, owner, card):
    price_items(client, owner, card, lot="1")

    sheet = post_edit(client, owner, card, lots=[{"name": "1", "final_total": "1900"}]).json()

    assert list_values(sheet, "price") == ["9.05", "22.61", "45.24"]
    assert list_values(sheet, "unit_price") == ["10.00", "25.00", "50.00"]
    assert (sheet["has_final_bid"], sheet["bid_value"]) == (True, "1899.98")


def test_response_has_the_lines_of_the_lot_that_an_item_left(client, owner, card):
    price_items(client, owner, card)
    post_edit(client, owner, card, lines=[{"item_number": n, "lot": "A"} for n in (1, 2)])

    sheet = put_line(client, owner, card, 1, lot=None).json()["sheet"]

    assert list_values(sheet, "item_number") == [1, 2]


def test_discount_tender_is_recognized(client, session, owner, card):
    for number in (1, 2, 3):
        update_item(session, card, number, is_highest_discount=True)

    assert get_sheet(client, owner, card)["settings"]["criterion"] == "highest_discount"


def test_discount_replaces_the_price(client, owner, card):
    put_line(client, owner, card, 1, unit_price="10")

    line = put_line(client, owner, card, 1, discount_percent="12.5").json()

    assert (line["unit_price"], line["price"]) == (None, "10.50")
    assert get_card(client, owner, card)["bid_value"] == "1050.00"


def test_works_tender_is_recognized(client, session, owner):
    card = add_item_card(client, session, owner, sectors=["road_paving"])

    assert get_sheet(client, owner, card)["settings"]["is_engineering"] is True
