from datetime import UTC, datetime
from decimal import Decimal

import pytest

from certame.price_sheets.models import BidCriterion, LineResult, LotBid
from tests.factories import save_row
from tests.pdf_reading import count_images, read_pages
from tests.proposals.api_calls import (
    PROFILE,
    edit_profile,
    edit_terms,
    get_resource,
    read_cells,
    read_proposal,
    upload_logo,
)
from tests.responses import get_error
from tests.sheet_factories import create_line, create_sheet

in_both_formats = pytest.mark.parametrize("file_format", ["pdf", "xlsx"])


@pytest.fixture
def lot_card(session, card):
    """A lot of R$ 2.100,00, whose final bid is R$ 1.900,00."""
    for number, (quantity, price) in enumerate([(100, 10), (30, 25), (7, 50)], start=1):
        create_line(session, card.id, number, lot="1", quantity=quantity, unit_price=price)
    save_row(session, LotBid(opportunity_id=card.id, name="1", final_total=1900))
    return card


def list_versions(client, actor, card):
    return get_resource(client, actor, card, "proposal/overview").json()["versions"]


@in_both_formats
def test_one_priced_item_and_an_empty_profile_give_a_proposal(
    client, session, owner, card, file_format
):
    create_line(session, card.id, 1, quantity=333, unit_price=Decimal("0.1275"))

    text = read_proposal(client, owner, card, file_format)

    assert "Licitação: Pregão eletrônico nº 10/2027" in text
    assert "Razão social: Alvorada Higiene Ltda CNPJ: 11.222.333/0001-81" in text
    assert "R$ 42,45 (quarenta e dois reais e quarenta e cinco centavos)" in text
    assert "Validade da proposta: 60 (sessenta) dias" in text
    assert "Endereço" not in text


@in_both_formats
def test_proposal_states_the_profile(client, session, owner, card, time_machine, file_format):
    time_machine.move_to(datetime(2027, 3, 2, 1, tzinfo=UTC))
    create_line(session, card.id, 1)
    edit_profile(client, owner, **PROFILE)

    text = read_proposal(client, owner, card, file_format)

    assert "Endereço: Rua das Paineiras, 480, Centro, Avaré/SP, CEP 18700-000" in text
    assert "Contato: (14) 3000-1234 · vendas@example.com" in text
    assert "Representante legal: Marina Duarte, Sócia, CPF 123.456.789-09" in text
    assert "Dados bancários: Banco do Brasil · Agência 0079-5 · Conta 12345-6" in text
    assert "Avaré/SP, 1º de março de 2027." in text


def test_proposal_has_the_logo(client, session, owner, card):
    create_line(session, card.id, 1)
    upload_logo(client, owner)

    assert count_images(get_resource(client, owner, card, "proposal").content) == 1


def test_file_is_named_after_the_tender(client, session, owner, card):
    create_line(session, card.id, 1)

    headers = get_resource(client, owner, card, "proposal", format="xlsx").headers

    assert headers["Content-Disposition"] == "attachment; filename*=UTF-8''proposta-10-2027.xlsx"


def test_card_without_a_priced_item_has_no_proposal(client, session, owner, card):
    create_line(session, card.id, 1, unit_price=None)

    assert get_error(get_resource(client, owner, card, "proposal")) == (409, "no_priced_item")


def test_unpriced_and_removed_items_are_left_out(client, session, owner, card):
    create_line(session, card.id, 1, description="Sabão", brand="Ypê", model="Neutro")
    create_line(session, card.id, 2, description="Vassoura", unit_price=None)
    create_line(session, card.id, 3, description="Rodo", is_removed=True)

    text = read_proposal(client, owner, card)

    assert "1 Sabão Ypê / Neutro Pacote 100 10,00 1.000,00 Valor total" in text


def test_total_says_that_it_lacks_an_item_without_a_quantity(client, session, owner, card):
    create_line(session, card.id, 1)
    create_line(session, card.id, 2, quantity=None)

    assert "(mil reais), sem os itens que não têm valor total" in read_proposal(client, owner, card)


def test_proposal_after_a_final_bid_is_the_adjusted_one(client, owner, lot_card):
    text = read_proposal(client, owner, lot_card)

    assert "PROPOSTA DE PREÇOS READEQUADA" in text
    assert "100 9,05 905,00 2 Papel toalha Pacote 30 22,61 678,30" in text
    assert "7 45,24 316,68 Valor total do lote: R$ 1.899,98 (mil oitocentos e noventa" in text


def test_initial_prices_stay_available_after_a_final_bid(client, owner, lot_card):
    text = read_proposal(client, owner, lot_card, prices="initial")

    assert "Valor total da proposta: R$ 2.100,00 (dois mil e cem reais)" in text
    assert "READEQUADA" not in text


def test_adjusted_prices_need_a_final_bid(client, session, owner, card):
    create_line(session, card.id, 1)

    response = get_resource(client, owner, card, "proposal", prices="adjusted")

    assert get_error(response) == (409, "prices_unavailable")


def test_adjusted_proposal_leaves_out_lost_items(client, session, owner, card):
    create_line(session, card.id, 1, final_unit_price=9)
    create_line(session, card.id, 2, result=LineResult.LOST)

    adjusted = list_versions(client, owner, card)[-1]

    assert (adjusted["total"], adjusted["lost_item_count"]) == ("900.00", 1)


def test_overview_names_a_lot_that_is_partly_priced(client, session, owner, card):
    create_line(session, card.id, 1, lot="1")
    create_line(session, card.id, 2, lot="1", unit_price=None)
    create_line(session, card.id, 3, lot="2", unit_price=None)

    assert list_versions(client, owner, card)[0]["incomplete_lots"] == ["1"]


def test_overview_names_what_the_profile_lacks(client, owner, card):
    edit_profile(client, owner, **PROFILE | {"bank_account": None, "city": None})

    overview = get_resource(client, owner, card, "proposal/overview").json()

    assert overview["missing_profile_sections"] == ["address", "bank_account"]


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"estimated_unit_price": 20}, "100 20,00 12,50 17,50 1.750,00"),
        ({}, "Desconto da proposta: 12,5% (doze inteiros e cinco décimos por cento)"),
        ({"final_discount_percent": 15}, "Desconto da proposta: 15% (quinze por cento)"),
        ({"estimated_unit_price": 20, "final_unit_price": 16}, "20,00 20,00 16,00 1.600,00"),
    ],
)
def test_highest_discount_is_stated(client, session, owner, card, values, expected):
    create_sheet(session, card.id, criterion=BidCriterion.HIGHEST_DISCOUNT)
    create_line(session, card.id, 1, unit_price=None, discount_percent=Decimal("12.5"), **values)

    assert expected in read_proposal(client, owner, card)


@pytest.mark.parametrize("bid", [{"final_discount_percent": 25}, {"final_total": 1500}], ids=str)
def test_bid_for_a_lot_replaces_the_discount_of_its_line(client, session, owner, card, bid):
    create_sheet(session, card.id, criterion=BidCriterion.HIGHEST_DISCOUNT)
    values = {"estimated_unit_price": 20, "unit_price": None, "final_discount_percent": 10}
    create_line(session, card.id, 1, lot="1", **values)
    save_row(session, LotBid(opportunity_id=card.id, name="1", **bid))

    assert "20,00 25,00 15,00 1.500,00" in read_proposal(client, owner, card)


def test_long_proposal_has_every_item_and_a_heading_on_each_page(client, session, owner, card):
    for number in range(1, 101):
        create_line(session, card.id, number, description=f"Produto {number}.")

    pages = read_pages(get_resource(client, owner, card, "proposal").content)

    assert sum(page.count("Produto") for page in pages) == 100
    assert all("Descrição" in page for page in pages if "Produto" in page)


@pytest.mark.parametrize("text", ["=1+1", "{=A1}", "<r>&</r>", "<b>A</b> &amp; <img src='x'/>"])
@in_both_formats
def test_markup_stays_text(client, session, owner, card, text, file_format):
    create_line(session, card.id, 1, description=text)
    edit_profile(client, owner, trade_name=text)

    assert read_proposal(client, owner, card, file_format).count(text) == 2


@in_both_formats
def test_largest_accepted_values_give_a_proposal(client, owner, card, file_format):
    names = ("trade_name", "street_address", "district", "city", "representative_name")
    edit_profile(client, owner, **dict.fromkeys(names, "W" * 200)).raise_for_status()
    upload_logo(client, owner)
    edit_terms(client, owner, card, remarks="W\n" * 1000 + "W" * 3000).raise_for_status()
    amounts = {"quantity": "0.9999", "unit_price": "999999999999.9999"}
    texts = {"description": "W" * 10_000, "brand": "W" * 100, "unit": "W" * 100, "lot": "W" * 30}
    path = f"/opportunities/{card.id}/items/{2**31 - 1}"
    client.put(path, json=amounts | texts, headers=owner.headers).raise_for_status()

    assert "novecentos e noventa e nove bilhões" in read_proposal(client, owner, card, file_format)


def test_spreadsheet_gives_a_long_description_enough_rows(client, session, owner, card):
    create_line(session, card.id, 1, description="Linha\n" * 70 + "Fim")

    cells = read_cells(get_resource(client, owner, card, "proposal", format="xlsx").content)

    cell = next(cell for cell in cells if str(cell.value).endswith("Fim"))
    rows = [cell.parent.row_dimensions[cell.row + offset] for offset in range(3)]
    assert [row.height for row in rows] == [309, 309, 309]
    assert f"B{cell.row}:B{cell.row + 2}" in cell.parent.merged_cells


def test_spreadsheet_has_amounts_as_numbers_and_no_formula(client, session, owner, card):
    create_line(session, card.id, 7, description="=1+1", unit_price=Decimal("0.1275"))

    cells = read_cells(get_resource(client, owner, card, "proposal", format="xlsx").content)

    numbers = [cell.value for cell in cells if cell.data_type != "s"]
    assert numbers == [7, 100, 0.1275, 12.75, 12.75]
