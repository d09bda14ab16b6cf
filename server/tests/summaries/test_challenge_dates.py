from datetime import datetime

import pytest

from certame.core.clock import BRASILIA_TIMEZONE
from certame.summaries.challenge_dates import find_challenge_deadline
from tests.summaries.extraction import build_page, extract_from_files

PROPOSAL_DEADLINE = datetime(2027, 1, 25, 9, tzinfo=BRASILIA_TIMEZONE)


def read_deadline(*pages):
    deadline = find_challenge_deadline(extract_from_files(*pages).revisions, PROPOSAL_DEADLINE)
    return deadline and f"{deadline:%d %H:%M}"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Limite para impugnação: até as 17h30min do dia 19/01/2027", "19 17:30"),
        ("Prazo para esclarecimentos e impugnações: 19/01/2027 às 14:00.", "19 14:00"),
        ("As impugnações serão aceitas até 19 de janeiro de 2027.", "19 23:59"),
        ("Sessão pública: 25/01/2027.\nPrazo de impugnação: 19/01/2027.", "19 23:59"),
        ("Sessão pública: 22/01/2027.\nPrazo de impugnação: 19/01/2027.", None),
        ("Cabe impugnação até a sessão de 25/01/2027.", None),
        ("Prazo de resposta às impugnações: 22/01/2027.", None),
        ("Prazo de impugnação: 31/02/2027.", None),
        ("Prazo de impugnação: 19/01/2027.\nLimite para impugnar: 20/01/2027.", None),
    ],
)
def test_stated_deadline_is_read_only_when_it_is_certain(text, expected):
    assert read_deadline(build_page(text)) == expected


@pytest.mark.parametrize(
    ("errata", "expected"),
    [
        (
            "Onde se lê: Prazo de impugnação: 19/01/2027.\n"
            "Leia-se: Prazo de impugnação: 20/01/2027.",
            "20 23:59",
        ),
        ("Cabe impugnação até 5 dias úteis antes da sessão.", None),
    ],
)
def test_errata_replaces_the_stated_deadline(errata, expected):
    edital = build_page("Prazo de impugnação: 19/01/2027.")

    assert read_deadline(edital, build_page(errata, "amendment")) == expected
