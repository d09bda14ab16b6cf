import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

MEDICINES = ["4644301"]
TIRES = ["4530705"]
SYNTAX_FRAGMENTS = ["pneu", "câmara", "175/70", "de", " ou ", " -", "–", "😀", *"\"“”'()&|!:, "]
typed_texts = st.lists(st.sampled_from(SYNTAX_FRAGMENTS), max_size=10).map("".join)


@pytest.mark.parametrize(
    "object_text",
    [
        "Aquisição de aparelhos de ar condicionado para a Câmara Municipal",
        "Aquisição de condicionadores de ar da Câmara",
        "Aquisição, para a Câmara Municipal, de ar condicionado",
    ],
)
def test_words_of_another_subject_are_no_hit(add_tender, score_rule, object_text):
    add_tender("a", object_text)

    assert score_rule(keywords=["câmaras de ar"]) == {}


def test_words_split_between_the_object_and_an_item_are_no_hit(add_tender, score_rule):
    add_tender("a", "Equipamentos para a Câmara Municipal", ["Ar condicionado split"])

    assert score_rule(keywords=["câmaras de ar"]) == {}


def test_words_far_apart_are_no_hit(add_tender, score_rule):
    add_tender("a", "Água mineral, detergente, sabão, vassoura e rodo para a vigilância sanitária")

    assert score_rule(keywords=["água sanitária"]) == {}


def test_words_near_each_other_in_their_trade_are_a_hit(add_tender, score_rule):
    add_tender("a", "Aquisição de material de copa, higiene e limpeza")

    assert score_rule(keywords=["material de limpeza"]) == {"a": 100}


@pytest.mark.parametrize("keyword", ["micro-ondas", "microondas"])
def test_joined_spelling_is_found_in_an_item(add_tender, score_rule, keyword):
    add_tender("joined", "Material permanente", ["Microondas 30 litros"])
    add_tender("split", "Material permanente", ["Micro-ondas 30 litros"])

    assert score_rule(keywords=[keyword]).keys() == {"joined", "split"}


def test_adding_a_code_keeps_a_notice_that_buys_the_keyword(add_tender, score_rule):
    add_tender("a", "Aquisição de material instrumental e de consumo odontológico")

    scores = score_rule(cnae_codes=MEDICINES, keywords=["material odontológico", "resina composta"])

    assert scores == {"a": 81}


@pytest.mark.parametrize("codes", [[], TIRES])
def test_word_that_describes_another_product_is_no_hit(add_tender, score_rule, codes):
    add_tender("a", "Aquisição de uma retroescavadeira sobre pneus")

    assert score_rule(cnae_codes=codes, keywords=["pneu"]) == {}


@pytest.mark.parametrize(
    "terms",
    [
        {"keywords": ["pneu"], "excluded_keywords": ["-recapagem"]},
        {"keywords": ["pneu"], "excluded_keywords": ["-conserto -recapagem"]},
        {"keywords": ["pneu", "-recapagem"]},
        {"keywords": ["pneu -recapagem"]},
    ],
)
def test_minus_sign_excludes_wherever_it_is_typed(add_tender, score_rule, terms):
    add_tender("tires", "Aquisição de pneus")
    add_tender("retreading", "Aquisição de pneus e recapagem")
    add_tender("other", "Aquisição de notebooks")

    assert score_rule(**terms) == {"tires": 100}


def test_any_typed_keyword_is_previewed_and_drafted_or_refused_by_name(client, owner, add_tender):
    add_tender("a", "Aquisição de pneus", ["Pneu 175/70", "Câmara de ar"])

    @seed(1)
    @settings(max_examples=60, deadline=None, database=None, suppress_health_check=HealthCheck)
    @given(keyword=typed_texts, exclusion=typed_texts)
    def check_keyword(keyword, exclusion):
        bodies = {
            "/rules/preview": {"keywords": [keyword], "excluded_keywords": [exclusion]},
            "/rules/draft": {"keywords": [keyword], "text": exclusion},
        }
        for path, body in bodies.items():
            response = client.post(path, json=body, headers=owner.headers)
            assert response.is_success or response.json()["code"] == "keyword_empty"

    check_keyword()
