import pytest

from certame.chat.price_questions import is_price_question
from certame.chat.retrieval import References
from certame.notices.models import Notice
from tests.factories import create_catalog_item
from tests.notice_factories import create_notice
from tests.prices.factories import create_item, store_awards


@pytest.fixture
def notice(session):
    notice = create_notice(session, ["Pneu radial aro 15"])
    create_item(session, notice, number=2)
    store_awards(session, ["2.00"] * 4)
    return notice


@pytest.mark.parametrize(
    ("question", "is_expected"),
    [
        ("Qual o preço provável?", True),
        ("quanto devo ofertar no item 2", True),
        ("que lance ganha?", True),
        ("How much should we bid?", True),
        ("qual o valor estimado", False),
        ("É registro de preços?", False),
        ("tem reajuste de preço?", False),
        ("qual o intervalo entre lances", False),
    ],
)
def test_price_question_about_a_tender_is_recognized(question, is_expected):
    references = References(notice=Notice(), catalog_items=[], documents=[])

    assert is_price_question(question, references) is is_expected


@pytest.mark.parametrize("question", ["preço do item 2?", "por quanto ganho o detergente"])
def test_answer_cites_the_likely_price_of_the_named_item(notice, get_answer, question):
    answer = get_answer(question, notice_id=notice.id)

    assert "**R$ 2,00**, com 80% entre" in answer["text"]
    assert [citation["item_number"] for citation in answer["citations"]] == [2]


def test_answer_gives_no_number_without_evidence(notice, get_answer):
    answer = get_answer("qual o preço do pneu?", notice_id=notice.id)

    assert "poucos resultados parecidos" in answer["text"]
    assert "R$" not in answer["text"]


@pytest.mark.parametrize(
    "question", ["Quanto custa detergente?", "preço médio de deterjente em São Paulo"]
)
def test_answer_cites_the_awarded_prices_of_a_product(notice, get_answer, question):
    answer = get_answer(question)

    assert "**frasco 500 ml**: mediana de **R$ 2,00**" in answer["text"]
    assert [citation["price_query"] for citation in answer["citations"]] == ["detergente"]


def test_answer_keeps_to_the_named_state(notice, get_answer):
    assert "poucos resultados" in get_answer("preço de detergente na Bahia")["text"]


def test_attached_catalog_item_is_the_product(session, owner, notice, get_answer):
    item = create_catalog_item(session, owner.org_id, name="Detergente neutro")

    assert "R$ 2,00" in get_answer("qual o preço?", catalog_item_ids=[str(item.id)])["text"]


def test_model_is_given_the_likely_price(services, notice, ask_question):
    ask_question("qual o preço do item 2?", notice_id=notice.id)

    assert '"predicted_price_brl":"2.00"' in services.ai.prompts[-1][0].content


def test_model_is_given_the_awarded_prices(services, notice, ask_question):
    ask_question("quanto custa detergente?")

    assert '"median_price_brl":"2.00"' in services.ai.prompts[-1][0].content
