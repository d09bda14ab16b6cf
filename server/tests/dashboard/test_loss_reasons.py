import json
from pathlib import Path

import pytest

from certame.accounts.models import Language
from certame.dashboard.texts import load_texts
from tests.dashboard.dashboard_requests import get_dashboard, list_figure_titles

APP_LOCALE_DIRECTORY = Path(__file__).parents[3] / "src" / "locales"


@pytest.fixture
def group_reasons(client, owner, close_card):
    """Return a function that loses a card for each reason, and returns the groups' counts."""

    def group_reasons(*reasons):
        for reason in reasons:
            close_card("lost", reason=reason)
        groups = get_dashboard(client, owner)["loss_reasons"]
        return [(group["text"] or group["key"], group["count"]) for group in groups]

    return group_reasons


def test_variants_are_grouped_under_the_best_spelling(group_reasons):
    groups = group_reasons("AMOSTRA NAO ACEITA", "amostra  não aceita", "Amostra nao aceita.")

    assert groups == [("Amostra não aceita", 3)]


def test_suggested_reason_is_one_group_in_both_languages(group_reasons):
    groups = group_reasons("Preço do concorrente", "preco concorrente", "Competitor's price")

    assert groups == [("price", 3)]


def test_losses_without_a_reason_come_last(group_reasons):
    groups = group_reasons(None, "-", "não informado", "Inabilitação")

    assert groups == [("documents", 1), ("not_given", 3)]


def test_rare_reasons_are_joined(group_reasons):
    groups = group_reasons("Z", "Z", "B", "C", "D", "F", "G", "H")

    assert groups == [("Z", 2), ("B", 1), ("C", 1), ("D", 1), ("F", 1), ("other", 2)]


def test_dropped_card_is_no_loss(close_card, group_reasons):
    close_card("dropped", reason="Margem baixa")

    assert group_reasons() == []


def test_reason_lists_its_cards(client, owner, close_card):
    close_card("lost", reason="Frete", title="A")
    close_card("lost", reason="FRETE", title="B")
    close_card("lost", title="C")

    assert list_figure_titles(client, owner, "lost", reason="typed:frete") == ["A", "B"]


@pytest.mark.parametrize("language", Language)
def test_server_knows_the_reasons_that_the_app_suggests(language):
    app_texts = json.loads((APP_LOCALE_DIRECTORY / language / "board.json").read_text())

    assert app_texts["reasons"]["lost"].items() <= load_texts(language)["reasons"].items()
