from decimal import Decimal

import pytest
from sqlalchemy import update

from certame.notices.models import NoticeItem
from tests.factories import create_catalog_item, grant_premium

BAKERY = ["1091102", "4721102"]
FURNITURE = ["4754701"]
TIRES = ["4530705"]
COMPUTERS = ["4751201"]
GROCERIES = "Aquisição de gêneros alimentícios"


@pytest.fixture
def add_bread_tender(add_tender):
    def add_bread_tender(bread_value=Decimal(30_000)):
        items = {
            "Arroz tipo 1": Decimal(554_000),
            "Pão francês, 50 g": bread_value,
            "Pão de forma integral": Decimal(20_000),
        }
        add_tender("a", GROCERIES, items, estimated_value=Decimal(604_000))

    return add_bread_tender


def test_item_of_the_trade_gives_the_cnae_hit(add_tender, score_rule, fetch_feed):
    add_tender("a", "Material de consumo", ["Caneta azul"] * 9 + ["Pneu 175/70 R14"])

    assert score_rule(cnae_codes=TIRES) == {"a": 63}
    assert fetch_feed()[0]["reasons"][0].startswith("Seu CNAE 4530-7/05, inferido dos itens: Pneus")


def test_match_has_the_count_and_the_value_of_its_items(add_bread_tender, score_rule, fetch_feed):
    add_bread_tender()

    score_rule(cnae_codes=BAKERY, keywords=["pão"])

    [match] = fetch_feed()
    assert (match["score"], match["item_count"], match["item_value"]) == (100, 2, "50000.00")


@pytest.mark.parametrize(
    ("limits", "expected_ids"), [({"max_value": 300_000}, {"a"}), ({"min_value": 60_000}, set())]
)
def test_value_range_applies_to_the_matched_items(
    add_bread_tender, score_rule, limits, expected_ids
):
    add_bread_tender()

    assert score_rule(keywords=["pão"], **limits).keys() == expected_ids


def test_value_range_applies_to_the_notice_when_an_item_has_no_value(add_bread_tender, score_rule):
    add_bread_tender(bread_value=None)

    assert score_rule(keywords=["pão"], min_value=60_000).keys() == {"a"}


@pytest.mark.parametrize("keyword", ["material de limpeza", "limpeza", "zorbex"])
def test_keyword_that_is_the_whole_object_is_not_valued_by_a_few_items(
    add_tender, score_rule, keyword
):
    items = {"Material de limpeza Zorbex": Decimal(100), "Detergente": Decimal(99_900)}
    add_tender("a", "Aquisição de material de limpeza Zorbex", items)

    assert score_rule(keywords=[keyword], min_value=50_000) == {"a": 100}


def test_unknown_item_belongs_to_the_only_trade_of_its_notice(add_tender, score_rule, fetch_feed):
    add_tender("a", "Aquisição de livros", ["Dom Casmurro", "Vidas Secas"])

    score_rule(cnae_codes=["4761001"])

    assert fetch_feed()[0]["item_count"] == 2


@pytest.mark.parametrize("codes", [[], FURNITURE])
def test_word_in_another_products_specification_is_no_hit(add_tender, score_rule, codes):
    add_tender("grapes", GROCERIES, ["Uva tipo de mesa, sem semente"])
    add_tender("fan", "Eletrodomésticos", ["Ventilador de mesa 40 cm"])
    add_tender("desk", "Material permanente", ["Mesa para escritório em L"])

    assert score_rule(cnae_codes=codes, keywords=["mesa"]) == {"desk": 100}


def test_variety_after_a_generic_name_is_a_hit(add_tender, score_rule):
    add_tender("a", GROCERIES, ["Fruta tipo: banana prata, apresentação: natural"])

    assert score_rule(keywords=["banana"]) == {"a": 100}


def test_brand_is_found_anywhere_in_an_item(add_tender, score_rule):
    add_tender("a", "Suprimentos", [f"Toner preto, {'alto rendimento, ' * 10} para Zorbex 4020"])

    assert score_rule(keywords=["zorbex"]) == {"a": 100}


def test_input_of_a_contractor_is_no_hit(add_tender, score_rule):
    add_tender("a", "Construção de uma escola", ["Cimento CP II, saco de 50 kg", "Escavação"])

    assert score_rule(cnae_codes=["4744099"], keywords=["cimento"]) == {}


def test_cancelled_item_counts_for_nothing(session, add_tender, classify_notices, score_rule):
    add_tender("a", "Material de consumo", ["Caneta azul", "Pneu 175/70 R14"])
    session.execute(update(NoticeItem).where(NoticeItem.number == 2).values(is_cancelled=True))
    classify_notices()

    assert score_rule(cnae_codes=TIRES, keywords=["pneu"]) == {}


def test_exclusion_ignores_the_specification(add_tender, score_rule):
    add_tender("a", "Aquisição de pneus", ["Pneu 175/70 R14, construção radial"])

    assert score_rule(keywords=["pneu"], excluded_keywords=["construção"]) == {"a": 100}


def test_exclusion_ignores_the_items_of_other_trades(add_bread_tender, score_rule):
    add_bread_tender()

    assert score_rule(keywords=["pão"], excluded_keywords=["arroz"]) == {"a": 100}


def test_exclusion_removes_the_items_that_it_names(add_bread_tender, score_rule, fetch_feed):
    add_bread_tender()

    score_rule(keywords=["pão"], excluded_keywords=["integral"])

    assert fetch_feed()[0]["item_value"] == "30000.00"


def test_exclusion_removes_a_notice_that_it_leaves_with_no_item(add_bread_tender, score_rule):
    add_bread_tender()

    assert score_rule(keywords=["pão"], excluded_keywords=["integral", "francês"]) == {}


def test_catalog_of_another_trade_does_not_stop_alerts(session, owner, add_tender, score_rule):
    grant_premium(session, owner.org_id)
    create_catalog_item(session, owner.org_id, name="Pneu 175/70 R14")
    add_tender("a", "Aquisição de notebooks")

    scores = score_rule(cnae_codes=COMPUTERS, keywords=["notebook", "monitor", "impressora"])

    assert scores == {"a": 75}


def test_catalog_product_is_named_only_if_the_tender_has_it(
    session, owner, add_tender, score_rule, fetch_feed
):
    grant_premium(session, owner.org_id)
    create_catalog_item(session, owner.org_id, name="Detergente neutro")
    add_tender("has", "Material de limpeza", ["Detergente líquido"])
    add_tender("lacks", "Material de limpeza", ["Vassoura de piaçava"])

    score_rule(cnae_codes=["4649408"])

    named_ids = [match["notice_id"] for match in fetch_feed() if "Detergente" in str(match)]
    assert named_ids == ["has"]
