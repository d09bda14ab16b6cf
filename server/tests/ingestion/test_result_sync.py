from datetime import date

import pytest
import typer
from httpx import Response

from certame.ingestion.history.command import sync_results
from tests.fake_compras_gov import build_response
from tests.portal_payloads import build_compras_gov_notice
from tests.result_payloads import (
    CPF,
    OTHER_SUPPLIER,
    SUPPLIER_CNPJ,
    build_compras_gov_item,
    build_compras_gov_result,
    list_awards,
)

PUBLICATION_DATE = date(2027, 1, 4)
RESULT_DATE = date(2027, 1, 8)


@pytest.fixture(autouse=True)
def awarded_purchase(compras_gov):
    compras_gov.notices = [build_compras_gov_notice(dataPublicacaoPncp="2027-01-04T08:00:00")]
    compras_gov.items = [build_compras_gov_item()]
    compras_gov.results = [build_compras_gov_result()]


@pytest.fixture
def run_sync(services):
    def run_command(start_date=PUBLICATION_DATE, end_date=RESULT_DATE):
        sync_results(services, "compras_gov", start_date, end_date)

    return run_command


def list_winner_cnpjs(session):
    return [award.supplier_cnpj for award in list_awards(session)]


def test_award_of_both_lists_counts_once_and_needs_no_other_request(session, compras_gov, run_sync):
    run_sync()

    [award] = list_awards(session)
    assert (award.source, award.result_number, award.discount_rate) == ("compras_gov", 1, 0.2)
    assert (award.description, award.catalog_code) == ("Detergente neutro", "226698")
    assert (award.buyer_name, award.modality_code) == ("Município de Botucatu", 6)
    assert set(compras_gov.list_requested_routes()) == {"1", "2", "3"}


def test_each_day_is_reported(run_sync, capsys):
    run_sync()

    assert "2027-01-05 is stored: day 2 of 5" in capsys.readouterr().out


def test_result_of_an_earlier_purchase_is_described_by_two_requests(session, compras_gov, run_sync):
    run_sync(RESULT_DATE)

    [award] = list_awards(session)
    assert (award.description, award.uf) == ("Detergente neutro", "SP")
    assert [route for route in compras_gov.list_requested_routes() if "." in route] == [
        "1.1",
        "2.1",
    ]


def test_buyer_that_is_published_late_is_added_by_the_next_sync(session, compras_gov, run_sync):
    notices, compras_gov.notices = compras_gov.notices, []
    run_sync()
    first_buyers = [(award.buyer_cnpj, award.uf) for award in list_awards(session)]

    compras_gov.notices = notices
    run_sync()

    assert first_buyers == [("11222333000181", None)]
    assert [award.uf for award in list_awards(session)] == ["SP"]


def test_item_supplies_the_winner_that_the_result_list_lacks(session, compras_gov, run_sync):
    compras_gov.results = []

    run_sync()

    assert [award.result_date for award in list_awards(session)] == [RESULT_DATE]


def test_cancelled_result_removes_the_winner_that_the_item_names(session, compras_gov, run_sync):
    compras_gov.results = [build_compras_gov_result(situacaoCompraItemResultadoId=2)]

    run_sync()

    assert list_awards(session) == []


def test_winners_and_reserves_of_different_days_are_combined(session, compras_gov, run_sync):
    earlier = {"dataResultadoPncp": "2027-01-06T00:00:00", **OTHER_SUPPLIER}
    compras_gov.results += [
        build_compras_gov_result(sequencialResultado=2, **earlier),
        build_compras_gov_result(sequencialResultado=3, ordemClassificacaoSrp=2, **earlier)
        | {"valorUnitarioHomologado": 2.4},
    ]

    run_sync()

    assert list_winner_cnpjs(session) == [SUPPLIER_CNPJ, OTHER_SUPPLIER["niFornecedor"]]


def test_newest_version_of_an_item_decides(session, compras_gov, run_sync):
    older = {"valorUnitarioResultado": 2.4, "dataAtualizacaoPncp": "2027-01-08T10:00:00"}
    compras_gov.items.append(build_compras_gov_item(**older))

    run_sync(end_date=PUBLICATION_DATE)

    assert [award.unit_price for award in list_awards(session)] == [2]


def test_natural_person_of_an_item_is_not_stored(session, compras_gov, run_sync):
    compras_gov.items = [build_compras_gov_item(codFornecedor=CPF, nomeFornecedor="JOANA PRADO")]

    run_sync(end_date=PUBLICATION_DATE)

    [award] = list_awards(session)
    assert (award.supplier_cnpj, award.supplier_name) == (None, None)


def test_invalid_entry_loses_no_other(session, compras_gov, run_sync):
    compras_gov.items.insert(0, build_compras_gov_item(2, quantidade="dez"))
    compras_gov.results.insert(0, build_compras_gov_result(numeroItemPncp=None))

    run_sync()

    assert [award.item_number for award in list_awards(session)] == [1]


def test_row_that_paging_loses_is_read_in_the_next_pass(session, compras_gov, run_sync):
    compras_gov.items.append(build_compras_gov_item(2))
    faulty_responses = [build_response([compras_gov.items[0]] * 2, 2, 1)]

    def repeat_row(request, number):
        if number == "2" and faulty_responses:
            return faulty_responses.pop()
        return compras_gov.list_records(request, number)

    compras_gov.purchase_route.side_effect = repeat_row
    run_sync(end_date=PUBLICATION_DATE)

    assert [award.item_number for award in list_awards(session)] == [1, 2]


def test_interrupted_sync_resumes_at_the_day_that_failed(session, compras_gov, run_sync, capsys):
    def fail_on_result_date(request, number):
        is_failing = request.url.params.get("dataResultadoPncpInicial") == str(RESULT_DATE)
        return Response(503) if is_failing else compras_gov.list_records(request, number)

    compras_gov.purchase_route.side_effect = fail_on_result_date
    with pytest.raises(typer.Exit):
        run_sync()
    compras_gov.purchase_route.side_effect = compras_gov.list_records
    compras_gov.purchase_route.reset()

    run_sync()

    assert "The sync stopped at 2027-01-08; repeat it to resume." in capsys.readouterr().err
    assert compras_gov.list_requested_routes() == ["3"]
    assert list_winner_cnpjs(session) == [SUPPLIER_CNPJ]


def test_finished_sync_reads_its_days_again(session, compras_gov, run_sync):
    run_sync()

    compras_gov.results = [build_compras_gov_result(valorUnitarioHomologado=1.5)]
    run_sync()

    assert [award.unit_price for award in list_awards(session)] == [1.5]


def test_portal_with_no_list_of_results_is_refused(services):
    with pytest.raises(typer.BadParameter, match="expected compras_gov"):
        sync_results(services, "pncp", PUBLICATION_DATE, RESULT_DATE)
