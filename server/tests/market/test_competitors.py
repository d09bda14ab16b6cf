from datetime import timedelta

import pytest

from certame.core.clock import get_today
from certame.market.keys import identify_product
from tests.award_factories import create_award
from tests.factories import create_match
from tests.notice_factories import create_notice
from tests.responses import get_error

OTHER_BUYER = {"buyer_cnpj": "46523015000135"}
OTHER_STATE = {"buyer_cnpj": "18431312000115", "uf": "MG"}


@pytest.fixture
def notice(session):
    items = ["Detergente neutro, 500 ml", "Pneu 175/70 R13"]
    return create_notice(session, items, agency_cnpj="46634101000115")


@pytest.fixture
def fetch_competitors(fetch_json, notice):
    return lambda **parameters: fetch_json(f"/notices/{notice.id}/competitors", **parameters)


def create_win(session, name, **values):
    return create_award(session, supplier_cnpj=f"{name * 8}000100", supplier_name=name, **values)


def list_names(page):
    return [competitor["name"] for competitor in page["items"]]


def test_winner_at_the_buyer_precedes_the_state_and_the_country(session, fetch_competitors):
    create_win(session, "A", **OTHER_STATE)
    create_win(session, "B", **OTHER_BUYER)
    create_win(session, "C")

    assert list_names(fetch_competitors()) == ["C", "B", "A"]


def test_competitor_has_the_counts_behind_its_rank(session, fetch_competitors):
    create_win(session, "A", discount_rate=0.1)
    create_win(session, "A", discount_rate=0.2, description="PNEU 205/55", **OTHER_BUYER)
    create_win(session, "A", discount_rate=0.3, **OTHER_STATE)

    assert fetch_competitors()["items"] == [
        {
            "cnpj": "AAAAAAAA000100",
            "name": "A",
            "purchase_count": 3,
            "state_purchase_count": 2,
            "buyer_purchase_count": 1,
            "product_count": 2,
            "usual_discount": 0.2,
            "last_award_date": str(get_today() - timedelta(days=30)),
        }
    ]


def test_item_has_only_the_winners_of_its_product(session, fetch_competitors):
    create_win(session, "A")
    create_win(session, "B", description="Pneu radial")

    assert list_names(fetch_competitors(item_number=2)) == ["B"]


def test_matched_tender_has_the_winners_of_the_matched_items(
    session, owner, notice, fetch_competitors
):
    create_match(session, owner.org_id, notice.id, evidence={"notice_item_numbers": [1]})
    create_win(session, "A")
    create_win(session, "B", description="Pneu radial")

    page = fetch_competitors()

    assert (list_names(page), page["is_matched_items_only"]) == (["A"], True)


def test_own_company_old_wins_and_the_tender_itself_do_not_count(
    session, notice, fetch_competitors
):
    create_win(session, "A")
    create_award(session, supplier_cnpj="11222333000262")
    create_win(session, "B", result_date=get_today() - timedelta(days=1200))
    create_win(session, "C", purchase_id=notice.id)

    assert list_names(fetch_competitors()) == ["A"]


def test_tender_without_items_has_the_leaders_of_its_trade_and_state(session, fetch_json):
    notice = create_notice(session, sectors=["cleaning_products"])
    create_win(session, "A")
    create_win(session, "B", **OTHER_STATE)
    create_win(session, "C", description="Pneu radial")

    page = fetch_json(f"/notices/{notice.id}/competitors")

    assert (list_names(page), page["basis"]) == (["A"], "trade")


def test_unknown_item_gives_404(client, owner, notice, fetch_json):
    response = client.get(f"/notices/{notice.id}/competitors?item_number=9", headers=owner.headers)

    assert get_error(response) == (404, "item_not_found")


@pytest.mark.parametrize(
    ("description", "expected_name"),
    [
        ("12 - PNEU 175/70, construção radial", "Pneu"),
        ("Carne Suína In Natura, Tipo Corte: Pernil", "Carne suína"),
        ("SULFATO DE AMICACINA 250MG/ML", "Sulfato de amicacina"),
    ],
)
def test_product_is_named_without_its_specification(description, expected_name):
    assert identify_product(description).name == expected_name
