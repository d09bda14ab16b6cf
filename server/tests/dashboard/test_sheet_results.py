from decimal import Decimal

import pytest
from sqlalchemy import delete, update

from certame.awards.models import Award, PriceCaveat
from certame.organizations.models import Organization
from certame.price_sheets.models import PriceLine
from dev.fixtures.results import publish_results
from tests.board_requests import get_card, post_move
from tests.dashboard.dashboard_requests import get_dashboard, list_figure_titles
from tests.outcomes.results import OWN_CNPJ, build_result
from tests.price_sheets.sheet_requests import add_item_card, put_line


@pytest.fixture
def edit_line(client, owner, priced_card):
    return lambda number, **values: put_line(client, owner, priced_card, number, **values)


@pytest.fixture
def decide_card(client, session, owner, priced_card):
    """Return a function that publishes the portal's `results` and moves the card to `stage`."""

    def decide_card(stage, *results, **values):
        publish_results(session, priced_card["notice_id"], list(results))
        post_move(client, owner, get_card(client, owner, priced_card), stage, **values)

    return decide_card


def test_margin_is_of_the_won_lines_that_have_a_cost(client, owner, edit_line, decide_card):
    edit_line(1, result="won", unit_cost="6", unit_freight="1", tax_percent="10")
    edit_line(2, result="won")
    edit_line(3, result="lost", unit_cost="10")
    decide_card("awarded")

    assert get_dashboard(client, owner)["margin"] == {
        "costed_value": "1000.00",
        "profit": "200.00",
        "percent": "20.0",
        "coverage_percent": 57,
        "card_count": 1,
    }


def test_margin_takes_the_typed_quantity_and_price(client, owner, edit_line, decide_card):
    edit_line(1, result="won", unit_cost="9", awarded_quantity="50", awarded_unit_price="8")
    decide_card("awarded")

    margin = get_dashboard(client, owner)["margin"]

    assert (margin["profit"], margin["percent"]) == ("-50.00", "-12.5")


def test_margin_takes_the_quantity_and_price_of_the_portal(client, owner, edit_line, decide_card):
    edit_line(1, unit_cost="6")
    result = build_result(1, OWN_CNPJ, "8.00", quantidadeHomologada=25)
    decide_card("awarded", result, awarded_value="200")

    margin = get_dashboard(client, owner)["margin"]

    assert (margin["profit"], margin["coverage_percent"]) == ("50.00", 100)


def test_win_without_costs_has_no_margin(client, owner, edit_line, decide_card):
    edit_line(1, result="won")
    decide_card("awarded")

    assert get_dashboard(client, owner)["margin"] is None


def test_open_card_has_no_margin(client, owner, edit_line):
    edit_line(1, result="won", unit_cost="6")

    assert get_dashboard(client, owner)["margin"] is None


def test_corrected_cost_changes_the_margin(client, owner, edit_line, decide_card):
    edit_line(1, result="won", unit_cost="6")
    decide_card("awarded")
    get_dashboard(client, owner)

    edit_line(1, unit_cost="7")

    assert get_dashboard(client, owner)["margin"]["percent"] == "30.0"


def test_corrected_cnpj_changes_the_margin(client, session, owner, edit_line, decide_card):
    session.execute(update(Organization).values(cnpj="00000000000191"))
    edit_line(1, unit_cost="6")
    decide_card("awarded", build_result(1, OWN_CNPJ, "8.00"), awarded_value="800")
    assert get_dashboard(client, owner)["margin"] is None

    session.execute(update(Organization).values(cnpj=OWN_CNPJ))

    assert get_dashboard(client, owner)["margin"]["percent"] == "25.0"


def test_catalog_cost_changes_the_margin_of_a_win_that_was_never_priced(client, session, owner):
    card = add_item_card(client, session, owner)
    put_line(client, owner, card, 1, unit_price="10")
    session.execute(delete(PriceLine).filter_by(item_number=2))
    publish_results(session, card["notice_id"], [build_result(2, OWN_CNPJ, "20.00")])
    post_move(client, owner, get_card(client, owner, card), "awarded", awarded_value="600")
    assert get_dashboard(client, owner)["margin"] is None

    client.post("/catalog", json={"name": "Detergente neutro", "cost": "15"}, headers=owner.headers)

    assert get_dashboard(client, owner)["margin"]["percent"] == "25.0"


@pytest.mark.parametrize("values", [{"discount_rate": 0.4}, {"unit_estimate": Decimal("9.60")}])
def test_corrected_discount_changes_the_gap(client, session, owner, decide_card, values):
    decide_card("lost", build_result(1, price="9.00"))
    session.execute(update(Award).values(price_caveat=PriceCaveat.DISCOUNT_ITEM))
    assert get_dashboard(client, owner)["price_gap"]["percent"] == "10.0"

    session.execute(update(Award).values(**values))

    assert get_dashboard(client, owner)["price_gap"]["percent"] == "28.0"


def test_unchanged_sheet_is_read_once(client, owner, edit_line, decide_card, monkeypatch):
    edit_line(1, result="won", unit_cost="6")
    decide_card("awarded")
    get_dashboard(client, owner)

    monkeypatch.delattr("certame.dashboard.sheet_results.load_sheet")

    assert get_dashboard(client, owner)["margin"]["percent"] == "40.0"


def test_gap_compares_final_prices_of_the_items_with_a_winner(
    client, owner, edit_line, decide_card
):
    edit_line(1, final_unit_price="9.50")
    decide_card("lost", build_result(1, price="9.00"), build_result(2, price="21.00"))

    assert get_dashboard(client, owner)["price_gap"] == {
        "bid_total": "1700.00",
        "winning_total": "1530.00",
        "percent": "10.0",
        "item_count": 2,
        "card_count": 1,
    }


def test_partial_win_adds_its_lost_items_to_the_gap(client, owner, decide_card):
    results = build_result(1, OWN_CNPJ, "10.00"), build_result(2, price="26.00")
    decide_card("awarded", *results, awarded_value="1000")

    gap = get_dashboard(client, owner)["price_gap"]

    assert (gap["percent"], gap["item_count"]) == ("-4.0", 1)


def test_typed_win_lost_on_the_portal_counts_only_in_the_margin(
    client, owner, edit_line, decide_card
):
    edit_line(1, result="won", unit_cost="6")
    decide_card("awarded", build_result(1, price="9.00"), awarded_value="1000")

    dashboard = get_dashboard(client, owner)

    assert dashboard["margin"]["costed_value"] == "1000.00"
    assert dashboard["price_gap"] is None


def test_result_published_later_gives_the_gap(client, session, owner, priced_card, decide_card):
    decide_card("lost")
    assert get_dashboard(client, owner)["price_gap"] is None

    publish_results(session, priced_card["notice_id"], [build_result(1, price="9.00")])

    assert get_dashboard(client, owner)["price_gap"]["percent"] == "10.0"


def test_typed_bid_value_gives_no_gap(client, session, owner):
    card = add_item_card(client, session, owner, [("Papel toalha", "100", "12.00")])
    put_line(client, owner, card, 1, unit_cost="6")
    publish_results(session, card["notice_id"], [build_result(1, price="9.00")])
    post_move(client, owner, card, "lost", bid_value="1000")

    assert get_dashboard(client, owner)["price_gap"] is None


@pytest.mark.parametrize("figure", ["margin", "price_gap"])
def test_figure_lists_only_the_cards_that_it_covers(
    client, owner, close_card, edit_line, decide_card, figure
):
    close_card("awarded", "10")
    close_card("lost")
    edit_line(1, result="won", unit_cost="6")
    decide_card("awarded", build_result(2))

    assert list_figure_titles(client, owner, figure) == ["Material de limpeza"]
