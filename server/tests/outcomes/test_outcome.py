from decimal import Decimal

import pytest
from sqlalchemy import update

from certame.board.models import Stage
from certame.notices.models import ItemOutcome, NoticeItem
from certame.price_sheets.models import LineResult
from tests.factories import create_match
from tests.notice_factories import create_duplicate
from tests.outcomes.results import (
    ALL_LOST,
    CANCELLED,
    COMPETITOR_CNPJ,
    OTHER_COMPETITOR_CNPJ,
    OWN_CNPJ,
    build_result,
)
from tests.sheet_factories import create_line


@pytest.fixture
def fetch_outcome(client, owner, card):
    """Return a function that reads the named fields of the outcome, on the free tier."""

    def fetch_outcome(*names):
        outcome = client.get(f"/opportunities/{card.id}/outcome", headers=owner.headers).json()
        return outcome[names[0]] if len(names) == 1 else tuple(outcome[name] for name in names)

    return fetch_outcome


def update_item(session, number, **values):
    session.execute(update(NoticeItem).filter_by(number=number).values(**values))


def test_card_without_results_is_pending(fetch_outcome):
    assert fetch_outcome("status", "suggested_stage", "result_date") == ("pending", None, None)


def test_partial_win_suggests_awarded_with_its_value(publish_item_results, fetch_outcome):
    publish_item_results(build_result(1, OWN_CNPJ, "9.50"), build_result(2))

    assert fetch_outcome("suggested_stage", "awarded_value") == ("awarded", "950.00")
    assert fetch_outcome("won_count", "lost_count", "pending_count") == (1, 1, 1)


def test_shared_item_counts_only_the_own_quantity(publish_item_results, fetch_outcome):
    publish_item_results(
        build_result(1, quantidadeHomologada=75), build_result(1, OWN_CNPJ, quantidadeHomologada=25)
    )

    assert fetch_outcome("awarded_value", "winners") == ("225.00", [])


def test_branch_wins_for_the_company_and_is_named(publish_item_results, fetch_outcome):
    publish_item_results(build_result(1, "11222333000262"))

    assert fetch_outcome("status", "branch_cnpj") == ("won", "11222333000262")


@pytest.mark.parametrize("fields", [CANCELLED, {"ordemClassificacaoSrp": 2}], ids=str)
def test_cancelled_or_reserve_result_is_no_win(publish_item_results, fetch_outcome, fields):
    publish_item_results(
        build_result(1, ordemClassificacaoSrp=1), build_result(1, OWN_CNPJ, **fields)
    )

    assert fetch_outcome("status") == "pending"


def test_item_won_without_a_price_in_the_sheet_counts(
    session, card, publish_item_results, fetch_outcome
):
    create_line(session, card.id, 1)
    publish_item_results(build_result(1), build_result(3, OWN_CNPJ))

    assert fetch_outcome("status", "awarded_value") == ("won", "900.00")


def test_loss_needs_only_the_priced_items(session, card, publish_item_results, fetch_outcome):
    create_line(session, card.id, 1)
    create_line(session, card.id, 2, unit_price=None)
    publish_item_results(build_result(1))

    assert fetch_outcome("suggested_stage", "lost_count", "pending_count") == ("lost", 1, 0)


def test_loss_waits_for_every_priced_item(session, card, publish_item_results, fetch_outcome):
    create_line(session, card.id, 1)
    create_line(session, card.id, 2)
    publish_item_results(build_result(1), build_result(3))

    assert fetch_outcome("status", "suggested_stage") == ("pending", None)


def test_card_without_a_sheet_is_lost_with_its_matched_items(
    session, owner, notice, publish_item_results, fetch_outcome
):
    create_match(session, owner.org_id, notice.id, evidence={"notice_item_numbers": [1, 2]})
    publish_item_results(build_result(1), build_result(2))

    assert fetch_outcome("status", "has_priced_items") == ("lost", False)


def test_failed_and_cancelled_items_do_not_delay_a_loss(
    session, publish_item_results, fetch_outcome
):
    update_item(session, 2, outcome=ItemOutcome.FAILED)
    update_item(session, 3, is_cancelled=True)
    publish_item_results(build_result(1))

    assert fetch_outcome("status", "void_count") == ("lost", 1)


def test_bid_on_failed_items_only_is_void(session, card, fetch_outcome):
    create_line(session, card.id, 1)
    update_item(session, 1, outcome=ItemOutcome.FAILED)

    assert fetch_outcome("status", "suggested_stage") == ("void", None)


def test_portal_overrides_a_typed_result(session, card, publish_item_results, fetch_outcome):
    create_line(session, card.id, 1, result=LineResult.LOST)
    publish_item_results(build_result(1, OWN_CNPJ))

    assert fetch_outcome("status", "awarded_value") == ("won", "900.00")


def test_typed_win_without_a_portal_result_prevents_a_loss(
    session, card, publish_item_results, fetch_outcome
):
    create_line(session, card.id, 1)
    create_line(session, card.id, 2, result=LineResult.WON)
    publish_item_results(build_result(1))

    assert fetch_outcome("status") == "pending"


@pytest.mark.parametrize(
    ("stage", "expected_stage"),
    [
        (Stage.ANALYSIS, None),
        (Stage.PREPARING, "lost"),
        (Stage.DROPPED, None),
        (Stage.AWARDED, "lost"),
        (Stage.LOST, None),
    ],
)
def test_loss_is_suggested_only_to_a_card_that_bid(
    card, publish_item_results, fetch_outcome, stage, expected_stage
):
    card.stage = stage
    publish_item_results(*ALL_LOST)

    assert fetch_outcome("suggested_stage") == expected_stage


def test_lost_card_shows_who_won_and_by_how_much(
    session, card, publish_item_results, fetch_outcome
):
    create_line(session, card.id, 1, final_unit_price=Decimal("9.50"))
    create_line(session, card.id, 2, unit_price=Decimal("10.50"))
    publish_item_results(
        build_result(1, price="8.00"), build_result(2, OTHER_COMPETITOR_CNPJ), build_result(3)
    )

    winners, gap = fetch_outcome("winners", "gap")

    assert [(winner["name"], winner["total_value"]) for winner in winners] == [
        ("Brilho Total Ltda", "900.00"),
        ("Limpa Bem Ltda", "800.00"),
    ]
    assert gap == {
        "bid_total": "2000.00",
        "winning_total": "1700.00",
        "difference": "300.00",
        "difference_rate": 0.15,
        "item_count": 2,
        "is_approximate": False,
    }


def test_discount_item_is_compared_by_its_discount(
    session, card, publish_item_results, fetch_outcome
):
    create_line(session, card.id, 1)
    update_item(session, 1, is_highest_discount=True)
    publish_item_results(build_result(1, price="12.00", percentualDesconto=25))

    assert fetch_outcome("gap")["winning_total"] == "900.00"


def test_typed_bid_value_gives_an_approximate_gap(publish_item_results, fetch_outcome):
    publish_item_results(*ALL_LOST)

    gap = fetch_outcome("gap")

    assert (gap["difference"], gap["is_approximate"]) == ("300.00", True)


@pytest.mark.parametrize("bid_value", [1000, 3700])
def test_bid_value_for_other_items_gives_no_gap(
    card, publish_item_results, fetch_outcome, bid_value
):
    card.bid_value = bid_value
    publish_item_results(*ALL_LOST)

    assert fetch_outcome("gap") is None


def test_items_list_their_winners(client, session, owner, notice, publish_item_results):
    update_item(session, 2, outcome=ItemOutcome.DESERTED)
    publish_item_results(build_result(1))

    items = client.get(f"/notices/{notice.id}/items", headers=owner.headers).json()["items"]

    [winner] = items[0]["winners"]
    assert (winner["supplier_cnpj"], winner["discount_rate"]) == (COMPETITOR_CNPJ, 0.25)
    assert Decimal(winner["unit_price"]) == 9
    assert (items[1]["winners"], items[1]["outcome"]) == ([], "deserted")


def test_results_of_another_record_of_the_tender_count(
    session, notice, publish_item_results, fetch_outcome
):
    publish_item_results(build_result(1, OWN_CNPJ))
    listed_notice = create_duplicate(session, notice.id, is_listed=True)
    session.add(NoticeItem(notice_id=listed_notice.id, number=1, description="Papel toalha"))

    assert fetch_outcome("status") == "won"
