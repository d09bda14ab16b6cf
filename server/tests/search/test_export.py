from datetime import UTC, datetime
from io import BytesIO

from openpyxl import load_workbook

from tests.notice_factories import create_notice
from tests.responses import get_error


def read_rows(client, actor, **params):
    response = client.get("/notices/export", params=params, headers=actor.headers)
    headings, *rows = load_workbook(BytesIO(response.content)).active.iter_rows()
    return [dict(zip((cell.value for cell in headings), row, strict=True)) for row in rows]


def test_export_has_every_result_in_the_order_of_the_search(session, client, viewer):
    create_notice(session, id="subject", title="Cadeiras", object="Cadeiras")
    for _ in range(25):
        create_notice(session, ["Cadeira"])
    create_notice(session, ["Cadeira"], uf="RJ")

    rows = read_rows(client, viewer, q="cadera", uf="SP", order="relevance")

    assert (len(rows), rows[0]["Número de controle"].value) == (26, "subject")


def test_cells_have_their_types_and_text_stays_text(session, client, viewer):
    deadline = datetime(2099, 1, 18, 12, tzinfo=UTC)
    create_notice(session, title="=1+1", proposal_deadline=deadline)

    [row] = read_rows(client, viewer)

    assert (row["Licitação"].value, row["Licitação"].data_type) == ("=1+1", "s")
    assert row["Situação"].value == "Aberta"
    assert row["Valor estimado"].value == 100000
    assert row["Propostas até"].value.isoformat() == "2099-01-18T09:00:00"


def test_export_over_the_limit_is_refused(session, client, viewer, monkeypatch):
    monkeypatch.setattr("certame.search.export.MAX_EXPORT_ROW_COUNT", 1)
    create_notice(session)
    create_notice(session)

    response = client.get("/notices/export", headers=viewer.headers)

    assert get_error(response) == (422, "search_export_too_large")
