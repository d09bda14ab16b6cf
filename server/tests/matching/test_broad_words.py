import pytest

from certame.classification.trades import build_trade_draft


@pytest.fixture
def score_trade(score_rule):
    def score_trade(text):
        draft = build_trade_draft(text)
        return score_rule(cnae_codes=list(draft.cnae_codes), keywords=[draft.keyword])

    return score_trade


def test_broad_word_alerts_in_a_notice_of_the_trade(add_tender, score_trade):
    add_tender("a", "Manutenção preventiva e corretiva dos caminhões da prefeitura", [])

    assert score_trade("oficina mecânica") == {"a": 100}


def test_broad_word_finds_no_notice_of_another_trade(add_tender, score_trade):
    add_tender("a", "Aquisição de agendas e blocos de anotações personalizados", [])

    assert score_trade("brinquedos") == {}


def test_broad_word_finds_no_unknown_item(add_tender, score_trade):
    add_tender("a", "Aquisição de material de consumo", ["Módulo para andaime"])

    assert score_trade("dieta enteral") == {}


def test_goods_that_a_contractor_works_with_are_not_its_trade(add_tender, score_rule):
    add_tender("a", "Aquisição de CBUQ", [])

    assert score_rule(cnae_codes=["4211101"], keywords=["pavimentação", "CBUQ"]) == {}


@pytest.mark.parametrize(("description", "expected_score"), [("Papel A4", 100), ("Lápis", 63)])
def test_lone_item_alerts_only_as_a_main_product(
    add_tender, score_trade, description, expected_score
):
    add_tender("a", "Aquisição de ferramentas", ["Alicate", "Martelo", "Serrote", description])

    assert score_trade("papelaria") == {"a": expected_score}
