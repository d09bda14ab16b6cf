import re

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from certame.core.text import fold_accents, normalize_text, normalize_tokens


@pytest.mark.parametrize(
    ("singular", "plural"),
    [
        ("pneu", "pneus"),
        ("licitação", "licitações"),
        ("pão", "pães"),
        ("material", "materiais"),
        ("papel", "papéis"),
        ("lençol", "lençóis"),
        ("item", "itens"),
        ("motor", "motores"),
        ("árvore", "árvores"),
        ("gás", "gases"),
        ("civil", "civis"),
        ("portátil", "portáteis"),
        ("EPI", "EPIs"),
        ("ar-condicionado", "ares condicionados"),
    ],
)
def test_singular_and_plural_have_one_key(singular, plural):
    assert normalize_text(singular) == normalize_text(plural)


@pytest.mark.parametrize(
    ("word", "other_word"),
    [("porta", "portaria"), ("sal", "sala"), ("médico", "medicamento"), ("calçada", "calçado")],
)
def test_different_words_have_different_keys(word, other_word):
    assert normalize_text(word) != normalize_text(other_word)


def test_adjective_gender_is_folded():
    assert normalize_tokens("elétrica elétricos") == ["eletrico", "eletrico"]


def test_punctuation_separates_words():
    assert normalize_tokens("Pneus/câmaras, A4") == ["pneu", "camara", "a4"]


def test_stop_words_are_dropped_but_negation_is_kept():
    assert normalize_text("Locação de veículo sem o motorista") == "locacao veiculo sem motorista"


def test_decomposed_and_composed_accents_fold_alike():
    assert fold_accents("AÇÃO ac\u0327a\u0303o") == "acao acao"


@seed(1)
@given(st.text(max_size=300))
def test_any_text_gives_tokens_that_are_safe_in_a_tsquery(text):
    assert all(re.fullmatch("[a-z0-9]{1,60}", token) for token in normalize_tokens(text))
