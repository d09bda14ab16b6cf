from decimal import Decimal

from certame.core.clock import get_now
from certame.organizations.models import Organization
from tests.award_factories import create_award
from tests.board_requests import get_card, patch_card, post_move
from tests.factories import create_match
from tests.price_sheets.sheet_requests import (
    delete_line,
    get_sheet,
    list_values,
    post_edit,
    price_items,
    put_line,
    update_item,
)
from tests.responses import get_error


def award_item(session, card, number, supplier_cnpj, quantity, unit_price, **values):
    create_award(
        session,
        purchase_id=card["notice_id"],
        item_number=number,
        supplier_cnpj=supplier_cnpj,
        quantity=Decimal(quantity),
        unit_price=Decimal(unit_price),
        **values,
    )


def get_cnpj(session, actor):
    return session.get(Organization, actor.org_id).cnpj


def record_results(client, actor, card, *results):
    lines = [{"item_number": number, "result": result} for number, result in enumerate(results, 1)]
    return post_edit(client, actor, card, lines=lines)


def test_total_replaces_a_typed_bid_value_and_is_in_the_history(client, owner, card):
    patch_card(client, owner, card, bid_value="5000.00")

    price_items(client, owner, card)

    card = get_card(client, owner, card)
    change = card["field_changes"][-1]
    assert (card["bid_value"], card["is_bid_from_sheet"]) == ("2100.00", True)
    assert (change["old_value"], change["by_user"]) == ("5000.00", str(owner.user_id))


def list_bid_changes(client, actor, card):
    changes = get_card(client, actor, card)["field_changes"]
    return [(change["old_value"], change["new_value"]) for change in changes]


def test_consecutive_totals_are_one_change_in_the_history(client, owner, card):
    patch_card(client, owner, card, bid_value="5000.00")

    for price in ("10.00", "11.00", "12.00"):
        put_line(client, owner, card, 1, unit_price=price)

    assert list_bid_changes(client, owner, card) == [(None, "5000.00"), ("5000.00", "1200.00")]


def test_total_that_returns_to_its_initial_value_is_two_changes(client, owner, card):
    for price in ("10.00", "11.00", None):
        put_line(client, owner, card, 1, unit_price=price)

    assert list_bid_changes(client, owner, card) == [(None, "1100.00"), ("1100.00", None)]


def test_history_keeps_the_total_of_each_member(client, owner, analyst, card):
    put_line(client, owner, card, 1, unit_price="10.00")

    put_line(client, analyst, card, 1, unit_price="11.00")

    assert list_bid_changes(client, owner, card) == [(None, "1000.00"), ("1000.00", "1100.00")]


def test_history_keeps_the_submitted_total(client, owner, card, time_machine):
    time_machine.move_to(get_now(), tick=False)
    put_line(client, owner, card, 1, unit_price="10.00")
    time_machine.shift(1)
    post_move(client, owner, get_card(client, owner, card), "submitted")
    time_machine.shift(1)

    put_line(client, owner, card, 1, final_unit_price="9.00")

    assert list_bid_changes(client, owner, card) == [(None, "1000.00"), ("1000.00", "900.00")]


def test_sheet_without_prices_leaves_a_typed_value(client, owner, card):
    patch_card(client, owner, card, bid_value="5000.00")

    put_line(client, owner, card, 1, brand="X")

    assert get_card(client, owner, card)["bid_value"] == "5000.00"


def test_card_with_prices_takes_no_typed_value(client, owner, card):
    price_items(client, owner, card)

    response = patch_card(client, owner, card, bid_value="5000.00")

    assert get_error(response) == (409, "bid_value_from_sheet")


def test_move_with_another_bid_value_is_applied_and_reports_the_value(client, owner, analyst, card):
    price_items(client, analyst, card)

    moved_card = post_move(client, owner, card, "submitted", bid_value="5000.00").json()[
        "opportunity"
    ]

    conflicts = client.get("/move-conflicts", headers=owner.headers).json()["items"]
    assert (moved_card["stage"], moved_card["bid_value"]) == ("submitted", "2100.00")
    assert [conflict["bid_value"] for conflict in conflicts] == ["5000.00"]


def test_removing_the_last_price_clears_the_bid_value(client, owner, card):
    put_line(client, owner, card, 1, unit_price="10")

    delete_line(client, owner, card, 1)

    card = get_card(client, owner, card)
    assert (card["bid_value"], card["is_bid_from_sheet"]) == (None, False)


def test_submitted_card_keeps_its_value_without_prices(client, owner, card):
    put_line(client, owner, card, 1, unit_price="10")
    post_move(client, owner, card, "submitted")

    delete_line(client, owner, card, 1)

    assert get_card(client, owner, card)["bid_value"] == "1000.00"


def test_card_with_a_sheet_is_not_deleted(client, owner, card):
    put_line(client, owner, card, 1, brand="X")

    response = client.delete(f"/opportunities/{card['id']}", headers=owner.headers)

    assert get_error(response) == (409, "opportunity_has_moves")


def test_partial_win_gives_the_awarded_value(client, owner, card):
    price_items(client, owner, card)
    put_line(client, owner, card, 1, final_unit_price="9.05")

    record_results(client, owner, card, "won", "lost", "won")

    moved_card = post_move(client, owner, card, "awarded").json()["opportunity"]
    assert (moved_card["bid_value"], moved_card["awarded_value"]) == ("2005.00", "1255.00")


def test_awarded_value_follows_a_later_final_bid(client, owner, card):
    price_items(client, owner, card)
    record_results(client, owner, card, "won")
    post_move(client, owner, card, "awarded")

    put_line(client, owner, card, 1, final_unit_price="9")

    assert get_card(client, owner, card)["awarded_value"] == "900.00"


def test_typed_awarded_value_stays_until_a_result_changes(client, owner, card):
    price_items(client, owner, card)
    post_move(client, owner, card, "awarded", awarded_value="777.00")

    assert put_line(client, owner, card, 1, brand="X").json()["sheet"]["awarded_value"] == "777.00"
    assert record_results(client, owner, card, "won").json()["awarded_value"] == "1000.00"


def test_awarded_card_keeps_its_value_when_every_item_is_lost(client, owner, card):
    price_items(client, owner, card)
    post_move(client, owner, card, "awarded", awarded_value="777.00")

    assert record_results(client, owner, card, "lost").json()["awarded_value"] == "777.00"


def test_results_are_prefilled_from_the_portal(client, session, owner, card):
    price_items(client, owner, card)
    branch_cnpj = get_cnpj(session, owner)[:8] + "000262"
    award_item(session, card, 1, "99888777000100", "25", "8.90")
    award_item(session, card, 1, branch_cnpj, "75", "9.05", result_number=2)
    award_item(session, card, 2, None, "30", "21.00")
    update_item(session, card, 3, outcome="failed")

    sheet = get_sheet(client, owner, card)

    results = list_values(sheet, "portal_result")
    assert [result["result"] for result in results] == ["won", "lost", "void"]
    assert [result["winning_unit_price"] for result in results] == ["9.05", "21.00", None]
    assert sheet["totals"]["awarded_total"] == "678.75"


def test_recorded_result_overrides_the_portal(client, session, owner, card):
    price_items(client, owner, card)
    award_item(session, card, 1, get_cnpj(session, owner), "100", "9.05")

    assert record_results(client, owner, card, "lost", "won").json()["awarded_value"] == "750.00"


def test_won_item_counts_although_it_was_not_on_the_sheet(client, session, owner, card):
    create_match(session, owner.org_id, card["notice_id"], evidence={"notice_item_numbers": [1]})
    put_line(client, owner, card, 1, unit_price="10")
    award_item(session, card, 3, get_cnpj(session, owner), "7", "45.00")

    assert record_results(client, owner, card, "won").json()["awarded_value"] == "1315.00"
