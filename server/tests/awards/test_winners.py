from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import delete, select, update

from certame.awards.links import build_source_url
from certame.awards.models import SUMMARY_RESULT_NUMBER, Award, AwardSource, ResultChange
from certame.awards.records import AwardedItem, ItemResults
from certame.awards.store import store_results
from certame.ingestion.connectors.pncp_results import parse_purchase, parse_result
from tests.portal_payloads import build_control_number, build_pncp_notice, store_payloads
from tests.result_payloads import (
    OTHER_SUPPLIER,
    SUPPLIER_CNPJ,
    build_pncp_result,
    list_awards,
    store_result_payloads,
)

OTHER_CNPJ = OTHER_SUPPLIER["niFornecedor"]
LATER_TIME = "2027-01-10T10:00:00"


def build_second_result(**fields):
    return build_pncp_result(sequencialResultado=2, **OTHER_SUPPLIER | fields)


def store_item_summary(session, **fields):
    result = replace(parse_result(build_pncp_result(**fields)), number=SUMMARY_RESULT_NUMBER)
    item = AwardedItem(number=1, description="Detergente")
    summary = ItemResults(parse_purchase(build_pncp_notice()), item, [result])
    store_results(session, AwardSource.COMPRAS_GOV, [summary])


def list_winner_cnpjs(session):
    return [award.supplier_cnpj for award in list_awards(session)]


def test_award_has_its_item_supplier_and_buyer(session):
    item = {"unidadeMedida": "Frasco", "catalogoCodigoItem": "0226698", "materialOuServico": "M"}

    store_result_payloads(session, build_pncp_result(), item=item)

    [award] = list_awards(session)
    assert (award.purchase_id, award.item_number) == (build_control_number(), 1)
    assert (award.description, award.unit) == ("Detergente neutro", "Frasco")
    assert (award.catalog_code, award.is_service) == ("226698", False)
    assert (award.quantity, award.unit_price, award.unit_estimate) == (10, 2, Decimal("2.5"))
    assert (award.supplier_cnpj, award.supplier_name) == (SUPPLIER_CNPJ, "Limpa Bem Comércio Ltda")
    assert (award.buyer_cnpj, award.buyer_name) == ("11222333000181", "Município de Botucatu")
    assert (award.uf, award.municipality_code, award.modality_code) == ("SP", "3507506", 6)
    assert (award.result_date, award.published_on) == (date(2027, 1, 8), date(2027, 1, 9))
    assert build_source_url(award) == "https://www.pncp.gov.br/app/editais/11222333000181/2027/1"


@pytest.mark.parametrize(
    "fields",
    [
        {"situacaoCompraItemResultadoId": 2},
        {"situacaoCompraItemResultadoId": 3},
        {"situacaoCompraItemResultadoId": 4},
        {"valorUnitarioHomologado": 0},
        {"quantidadeHomologada": 0},
        {"ordemClassificacaoSrp": 2},
    ],
    ids=["cancelled", "reserve", "remainder", "no price", "no quantity", "second rank"],
)
def test_result_that_is_not_a_winner_is_not_stored(session, fields):
    winner = build_pncp_result(ordemClassificacaoSrp=1)

    store_result_payloads(session, build_second_result(**fields), winner)

    assert list_winner_cnpjs(session) == [SUPPLIER_CNPJ]


@pytest.mark.parametrize("cancelled_at", ["0001-01-01T00:00:00", "2027-01-09T10:00:00"])
def test_cancellation_date_does_not_cancel_an_active_result(session, cancelled_at):
    store_result_payloads(session, build_pncp_result(dataCancelamento=cancelled_at))

    assert list_winner_cnpjs(session) == [SUPPLIER_CNPJ]


def test_best_active_rank_wins_when_rank_one_is_cancelled(session):
    cancelled = build_pncp_result(ordemClassificacaoSrp=1, situacaoCompraItemResultadoId=2)

    store_result_payloads(session, cancelled, build_second_result(ordemClassificacaoSrp=2))

    assert list_winner_cnpjs(session) == [OTHER_CNPJ]


@pytest.mark.parametrize("ranks", [(1, 1), (None, None), (None, 1)])
def test_item_can_have_several_winners(session, ranks):
    store_result_payloads(
        session,
        build_pncp_result(ordemClassificacaoSrp=ranks[0]),
        build_second_result(ordemClassificacaoSrp=ranks[1]),
    )

    assert list_winner_cnpjs(session) == [SUPPLIER_CNPJ, OTHER_CNPJ]


def test_result_published_twice_counts_once(session):
    store_result_payloads(session, build_pncp_result(), build_pncp_result(sequencialResultado=2))

    assert list_winner_cnpjs(session) == [SUPPLIER_CNPJ]


def test_price_keeps_four_decimals(session):
    store_result_payloads(session, build_pncp_result(valorUnitarioHomologado="0.8375"))

    assert list_awards(session)[0].unit_price == Decimal("0.8375")


@pytest.mark.parametrize("result_date", ["0001-01-01", "1858-11-17", "2028-03-01", None])
def test_impossible_result_date_is_replaced_by_the_publication(session, result_date):
    store_result_payloads(session, build_pncp_result(dataResultado=result_date))

    assert list_awards(session)[0].result_date == date(2027, 1, 9)


def test_result_with_no_date_takes_the_proposal_deadline(session):
    result = build_pncp_result(dataResultado="0001-01-01", dataInclusao=None)

    store_result_payloads(session, result, notice={"dataEncerramentoProposta": "2027-01-05T09:00"})

    assert list_awards(session)[0].result_date == date(2027, 1, 5)


def test_sale_by_auction_is_not_an_award(session):
    store_result_payloads(session, build_pncp_result(), notice={"modalidadeId": 1})

    assert list_awards(session) == []


def test_storing_a_result_again_changes_nothing(session):
    store_result_payloads(session, build_pncp_result())

    assert store_result_payloads(session, build_pncp_result()) == 0


def test_corrected_result_keeps_its_id_and_is_indexed_again(session):
    store_result_payloads(session, build_pncp_result())
    award_id = session.scalar(update(Award).values(is_index_pending=False).returning(Award.id))

    store_result_payloads(session, build_pncp_result(valorUnitarioHomologado=1.5))

    [award] = list_awards(session)
    assert (award.id, award.unit_price, award.is_index_pending) == (award_id, 1.5, True)


def test_later_cancellation_gives_the_item_to_the_next_supplier(session):
    store_result_payloads(session, build_pncp_result())
    cancelled = build_pncp_result(situacaoCompraItemResultadoId=2, dataAtualizacao=LATER_TIME)

    store_result_payloads(session, cancelled, build_second_result(), is_complete=False)

    assert list_winner_cnpjs(session) == [OTHER_CNPJ]


def test_part_of_the_results_keeps_the_other_winners(session):
    store_result_payloads(session, build_pncp_result())

    store_result_payloads(session, build_second_result(), is_complete=False)

    assert list_winner_cnpjs(session) == [SUPPLIER_CNPJ, OTHER_CNPJ]


def test_cancellation_prevails_over_an_older_version_listed_after_it(session):
    cancelled = build_pncp_result(situacaoCompraItemResultadoId=2, dataAtualizacao=LATER_TIME)

    store_result_payloads(session, cancelled, build_pncp_result())

    assert list_awards(session) == []


@pytest.mark.parametrize("is_complete", [True, False])
def test_older_file_does_not_restore_a_cancelled_result(session, is_complete):
    cancelled = build_pncp_result(situacaoCompraItemResultadoId=2, dataAtualizacao=LATER_TIME)
    store_result_payloads(session, cancelled, build_second_result(), is_complete=is_complete)

    store_result_payloads(session, build_pncp_result(), is_complete=False)

    assert list_winner_cnpjs(session) == [OTHER_CNPJ]


def test_item_summary_does_not_restore_a_cancelled_result(session):
    store_result_payloads(session, build_pncp_result(situacaoCompraItemResultadoId=2))

    store_item_summary(session)

    assert list_awards(session) == []


@pytest.mark.parametrize(("price", "expected_prices"), [(2, []), (3, [3])])
def test_item_summary_without_a_cnpj_is_withdrawn_only_at_the_cancelled_price(
    session, price, expected_prices
):
    person = {"niFornecedor": "52998224725"}
    store_result_payloads(session, build_pncp_result(situacaoCompraItemResultadoId=2, **person))

    store_item_summary(session, valorUnitarioHomologado=price, **person)

    assert [award.unit_price for award in list_awards(session)] == expected_prices


def test_older_file_does_not_restore_a_result_that_left_the_portal(session):
    store_result_payloads(session, build_pncp_result())
    store_result_payloads(session, build_second_result())

    store_result_payloads(session, build_pncp_result(), is_complete=False)

    assert list_winner_cnpjs(session) == [OTHER_CNPJ]


@pytest.mark.parametrize(
    ("fields", "is_complete"),
    [({"dataAtualizacao": LATER_TIME}, False), ({}, True)],
    ids=["later version", "portal's current answer"],
)
def test_cancelled_result_can_be_reinstated(session, fields, is_complete):
    store_result_payloads(session, build_pncp_result(situacaoCompraItemResultadoId=2))

    store_result_payloads(session, build_pncp_result(**fields), is_complete=is_complete)

    assert list_winner_cnpjs(session) == [SUPPLIER_CNPJ]


def test_older_version_of_a_result_is_ignored(session):
    store_result_payloads(session, build_pncp_result(dataAtualizacao=LATER_TIME))

    store_result_payloads(session, build_pncp_result(valorUnitarioHomologado=1), is_complete=False)

    assert list_awards(session)[0].unit_price == 2


@pytest.mark.parametrize(
    ("fields", "expected_ids"),
    [({}, []), ({"situacaoCompraItemResultadoId": 2}, [build_control_number()])],
    ids=["unchanged", "cancelled"],
)
def test_stored_notice_is_marked_when_its_awards_change(session, fields, expected_ids):
    store_payloads(session, build_pncp_notice())
    store_result_payloads(session, build_pncp_result())
    session.execute(delete(ResultChange))

    store_result_payloads(session, build_pncp_result(**fields))

    assert session.scalars(select(ResultChange.notice_id)).all() == expected_ids
