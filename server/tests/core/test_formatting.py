import pytest

from certame.core.formatting import shorten_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Fundo de Saúde, Saneamento e Obras", "Fundo de Saúde…"),
        ("Fundo de Saúde - Saneamento e Obras", "Fundo de Saúde…"),
        ("Fundo de Saúde Ltda.", "Fundo de Saúde Ltda."),
    ],
)
def test_trailing_punctuation_is_removed_only_before_the_ellipsis(text, expected):
    assert shorten_text(text, 20) == expected
