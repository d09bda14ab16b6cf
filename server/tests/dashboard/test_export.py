from io import BytesIO

import pytest
from openpyxl import load_workbook

from certame.accounts.models import Language, User
from tests.responses import get_error


def export_rows(client, actor):
    """Return each exported row as its cells by heading."""
    response = client.get("/dashboard/export?period=30d", headers=actor.headers)
    headings, *rows = load_workbook(BytesIO(response.content)).active.iter_rows()
    return [
        {heading.value: cell for heading, cell in zip(headings, row, strict=True)} for row in rows
    ]


def test_export_has_the_cards_of_the_period_with_typed_cells(client, viewer, close_card):
    close_card("awarded", "1234.56", is_price_registration=True)
    close_card("lost", at="2026-06-01T08:00-03:00")

    [row] = export_rows(client, viewer)

    assert row["Etapa"].value == "Ganha"
    assert row["Valor ganho"].value == 1234.56
    assert row["Registro de preços"].value == "Sim"
    assert row["Na etapa desde"].value.isoformat() == "2027-03-10T22:00:00"


@pytest.mark.parametrize(
    "text", ["=1+1", "{=SUM(A1)}", "+55 11", "@A1", "mailto:a@example.com", "007", "<r>a & b</r>"]
)
def test_user_text_stays_text(client, owner, close_card, text):
    close_card("lost", reason=text)

    cell = export_rows(client, owner)[0]["Motivo"]

    assert (cell.value.strip(), cell.data_type, cell.hyperlink) == (text, "s", None)


def test_export_is_in_the_language_of_the_user(client, session, owner, close_card):
    close_card("lost")
    session.get(User, owner.user_id).language = Language.ENGLISH

    assert export_rows(client, owner)[0]["Stage"].value == "Lost"


def test_export_of_an_empty_board_has_only_headings(client, owner):
    assert export_rows(client, owner) == []


def test_export_over_the_row_limit_is_refused(client, owner, close_card, monkeypatch):
    monkeypatch.setattr("certame.dashboard.export.MAX_EXPORT_ROW_COUNT", 1)
    close_card("lost")
    close_card("lost")

    assert get_error(client.get("/dashboard/export", headers=owner.headers)) == (
        422,
        "export_too_large",
    )
