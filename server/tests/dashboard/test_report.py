from io import BytesIO

from PIL import Image

from certame.accounts.models import Language, User
from certame.proposals.profiles import set_logo
from dev.fixtures.results import publish_results
from tests.board_requests import get_card, post_move
from tests.dashboard.dashboard_requests import request_period
from tests.outcomes.results import build_result
from tests.pdf_reading import count_images, read_pages, read_text
from tests.price_sheets.sheet_requests import put_line


def download_report(client, actor, month="2027-03"):
    return request_period(client, actor, "/report", month=month)


def read_report(client, actor, month="2027-03"):
    return read_text(download_report(client, actor, month).content)


def test_report_compares_the_month_with_the_previous_one(client, viewer, close_card):
    close_card("awarded", "100", at="2027-01-10T12:00-03:00")
    close_card("awarded", "1250.50", at="2027-02-10T12:00-03:00")
    close_card("lost", at="2027-02-11T12:00-03:00")

    text = read_report(client, viewer, "2027-02")

    assert "Indicador Fevereiro de 2027 Janeiro de 2027" in text
    assert "Valor ganho R$ 1.250,50 R$ 100,00" in text
    assert "Taxa de vitória 50% 100%" in text


def test_report_states_what_the_margin_and_the_gap_cover(client, session, owner, priced_card):
    put_line(client, owner, priced_card, 1, result="won", unit_cost="8")
    publish_results(session, priced_card["notice_id"], [build_result(2, price="24.00")])
    post_move(client, owner, get_card(client, owner, priced_card), "awarded")

    text = read_report(client, owner)

    assert "Margem 20,0% Lucro de R$ 200,00, sobre 100% do valor ganho" in text
    assert "Vencedor abaixo do nosso preço 4,0% Itens comparados: 1" in text


def test_current_month_says_that_it_is_incomplete(client, owner):
    assert "Março de 2027, até o dia 10" in read_report(client, owner)


def test_empty_month_is_one_page_that_says_so(client, owner):
    [page] = read_pages(download_report(client, owner).content)

    assert "Nenhuma licitação foi encontrada, seguida ou encerrada neste período." in page


def test_report_of_one_day_has_its_chart(client, owner, close_card):
    close_card("awarded", "0.50")

    response = request_period(
        client, owner, "/report", first_day="2027-03-10", last_day="2027-03-10"
    )

    assert "Valor ganho acumulado" in read_text(response.content)


def test_report_is_in_the_language_of_the_user(client, session, owner, close_card):
    close_card("lost", reason="Inabilitação")
    session.get(User, owner.user_id).language = Language.ENGLISH

    text = read_report(client, owner)

    assert "Loss reasons Failed qualification 1" in text
    assert "Inabilitação" not in text


def test_report_has_the_logo_of_the_client(client, session, owner):
    logo = BytesIO()
    Image.new("RGB", (60, 20)).save(logo, "JPEG")
    set_logo(session, owner.org_id, logo.getvalue())

    assert count_images(download_report(client, owner).content) == 1


def test_report_has_no_card_of_another_client(client, other_owner, close_card):
    close_card("awarded", "10", title="Pneus")

    assert "Pneus" not in read_report(client, other_owner)


def test_typed_reason_stays_text(client, owner, close_card):
    close_card("lost", reason="<b>Frete</b> & {prazo}")

    assert read_report(client, owner).count("<b>Frete</b> & {prazo}") == 2


def test_long_list_keeps_the_largest_wins(client, owner, close_card, monkeypatch):
    monkeypatch.setattr("certame.dashboard.report_tables.MAX_LISTED_CARD_COUNT", 1)
    close_card("awarded", "10", title="Lápis")
    close_card("awarded", "20", title="Pneus")

    text = read_report(client, owner)

    assert ("Pneus" in text, "Lápis" in text) == (True, False)
    assert "A lista mostra 1 de 2." in text


def test_report_is_a_private_download(client, owner):
    headers = download_report(client, owner, "2027-02").headers

    assert headers["content-disposition"].endswith("certame-2027-02-01-2027-02-28.pdf")
    assert headers["cache-control"] == "no-store"
