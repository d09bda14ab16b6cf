import pytest

from certame.matching.keywords import join_keywords, list_alternatives
from certame.matching.score import compute_score


@pytest.mark.parametrize(
    ("has_cnae_hit", "keyword_share", "has_region_hit", "similarity", "expected"),
    [
        (True, 0, False, 0, 40),
        (False, 1, False, 0, 30),
        (False, 0, True, 0, 10),
        (False, 0, False, 1, 20),
        (True, 1 / 3, True, 0.9, 78),
        (True, 1, True, 1, 100),
    ],
)
def test_terms_are_weighted(has_cnae_hit, keyword_share, has_region_hit, similarity, expected):
    assert compute_score(has_cnae_hit, keyword_share, has_region_hit, similarity) == expected


@pytest.mark.parametrize(
    ("keyword_share", "has_region_hit", "expected"),
    [(0, False, 50), (0.2, True, 70), (1, True, 100)],
)
def test_rule_terms_are_scaled_to_100_without_similarity(keyword_share, has_region_hit, expected):
    assert compute_score(True, keyword_share, has_region_hit, None) == expected


def test_half_rounds_up():
    assert compute_score(True, 0, True, None) == 63
    assert compute_score(True, 0.75, True, 0) == 73


def test_alternatives_keep_their_spelling():
    alternatives = list_alternatives('Notebook OU "computador portátil"')

    assert [alternative.text for alternative in alternatives] == [
        "Notebook",
        '"computador portátil"',
    ]


def test_ou_inside_quotes_does_not_split_a_keyword():
    assert len(list_alternatives('"compra ou locação"')) == 1


def test_keyword_with_an_exclusion_is_not_joined():
    assert join_keywords(["pneu", "óleo -soja", "câmara"]) == ["pneu ou câmara", "óleo -soja"]
