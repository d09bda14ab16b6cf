from io import BytesIO

import pytest
from openpyxl import load_workbook

from certame.accounts.models import Language, User
from tests.dashboard.dashboard_requests import request_period
from tests.responses import get_error


def export_workbook(client, actor, **period):
    return load_workbook(BytesIO(request_period(client, actor, "/export", **period).content))


def export_figures(client, actor, **period):
    """Return each figure's values in the period and in the previous one, by label."""
    rows = export_workbook(client, actor, **period)["Indicadores"].iter_rows(values_only=True)
    return {label: tuple(values) for label, *values in rows}


def export_rows(client, actor, **period):
    """Return each exported row as its cells by heading."""
    headings, *rows = export_workbook(client, actor, **period).active.iter_rows()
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


def test_cards_are_the_first_sheet(client, owner):
    assert export_workbook(client, owner).sheetnames == ["Oportunidades", "Indicadores"]


def test_past_month_exports_cards_as_they_stood(client, owner, january_card, move_card):
    move_card(january_card, "2027-01-20", "submitted", bid_value="900")
    move_card(january_card, "2027-02-03", "awarded", bid_value="850", awarded_value="800")

    [row] = export_rows(client, owner, month="2027-01")

    headings = ("Etapa", "Valor da proposta", "Valor ganho")
    assert [row[heading].value for heading in headings] == ["Enviada", 900, None]


def test_figures_are_numbers_beside_the_previous_month(client, owner, close_card):
    close_card("awarded", "100", at="2027-01-10T12:00-03:00")
    close_card("awarded", "250.50", at="2027-02-10T12:00-03:00")
    close_card("lost", at="2027-02-11T12:00-03:00", reason="Inabilitação")

    figures = export_figures(client, owner, month="2027-02")

    assert figures["Indicador"] == ("Fevereiro de 2027", "Janeiro de 2027")
    assert figures["Valor ganho"] == (250.5, 100)
    assert figures["Taxa de vitória"] == (0.5, 1)
    assert figures["Propostas enviadas"] == (2, 1)
    assert figures["Inabilitação"] == (1, None)


def test_typed_reason_stays_text_among_the_figures(client, owner, close_card):
    close_card("lost", reason="=1+1")

    sheet = export_workbook(client, owner)["Indicadores"]

    cell = sheet.cell(sheet.max_row, 1)
    assert (cell.value, cell.data_type) == ("=1+1", "s")
