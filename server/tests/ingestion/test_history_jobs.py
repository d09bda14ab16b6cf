from dataclasses import replace
from datetime import timedelta

import pytest
from httpx import Response

from certame.core.clock import get_now
from certame.ingestion.connectors.compras_gov_records import parse_notice
from certame.ingestion.history.compras_gov_lists import ComprasGovResultLists
from certame.ingestion.history.pncp_lists import PncpContractLists
from certame.ingestion.jobs import create_jobs
from certame.ingestion.models import PortalState
from certame.notices.models import NoticeItem
from tests.factories import create_opportunity, save_row
from tests.notice_factories import create_notice
from tests.portal_payloads import (
    build_compras_gov_notice,
    build_control_number,
    build_pncp_item,
    build_pncp_notice,
    store_payloads,
)
from tests.result_payloads import (
    build_compras_gov_item,
    build_compras_gov_result,
    build_pncp_contract,
    build_pncp_price_register,
    build_pncp_result,
    build_researched_price,
    list_awards,
    list_contracts,
)


@pytest.fixture(autouse=True)
def short_first_load(monkeypatch):
    for lists in (PncpContractLists, ComprasGovResultLists):
        monkeypatch.setattr(lists, "first_load_day_count", 4)


@pytest.fixture
def run_job(services, session):
    """Run one of the worker's jobs, `poll_delay` before the next poll of each portal."""
    settings = services.settings.model_copy(update={"enabled_portals": ["pncp", "compras_gov"]})
    jobs = {job.name: job for job in create_jobs(replace(services, settings=settings))}

    def run_named_job(name, poll_delay=timedelta(minutes=3)):
        for portal in settings.enabled_portals:
            session.merge(PortalState(portal=portal, next_poll_at=get_now() + poll_delay))
        session.commit()
        jobs[name].run()

    return run_named_job


def create_coded_item(session, catalog_code, is_service=False):
    values = {"description": "Item", "catalog_code": catalog_code, "is_service": is_service}
    return save_row(session, NoticeItem(notice_id=create_notice(session).id, number=1, **values))


def test_every_page_of_contracts_and_registers_is_stored(session, pncp, run_job):
    pncp.contracts["contratos"] = [build_pncp_contract(sequence) for sequence in range(1, 502)]
    pncp.contracts["atas"] = [build_pncp_price_register()]

    run_job("read_pncp_contracts")

    assert len(list_contracts(session)) == 502


def test_invalid_contract_loses_no_other(session, pncp, run_job):
    invalid_contract = build_pncp_contract(2, numeroControlePNCP="2/20265")
    pncp.contracts["contratos"] = [invalid_contract, build_pncp_contract()]

    run_job("read_pncp_contracts")

    assert len(list_contracts(session)) == 1


def test_no_contract_is_requested_when_a_poll_is_about_to_run(pncp, run_job):
    run_job("read_pncp_contracts", poll_delay=timedelta(seconds=5))

    assert pncp.contract_route.call_count == 0


def test_failed_list_is_read_later(session, pncp, clock, run_job):
    pncp.contracts["atas"] = [build_pncp_price_register(dataAtualizacao="2027-01-11T09:00:00")]
    pncp.contract_route.side_effect = lambda request, name: Response(504)
    run_job("read_pncp_contracts")

    pncp.contract_route.side_effect = pncp.list_contracts
    clock.shift(timedelta(minutes=2))
    run_job("read_pncp_contracts")

    assert len(list_contracts(session)) == 1


def test_days_on_which_the_worker_was_stopped_are_read(session, pncp, clock, run_job):
    run_job("read_pncp_contracts")

    pncp.contracts["contratos"] = [build_pncp_contract(dataAtualizacao="2027-01-11T18:00:00")]
    clock.shift(timedelta(days=3))
    run_job("read_pncp_contracts")

    assert len(list_contracts(session)) == 1


def test_recent_results_of_compras_gov_are_read(session, compras_gov, run_job):
    compras_gov.notices = [build_compras_gov_notice()]
    compras_gov.items = [build_compras_gov_item()]
    compras_gov.results = [build_compras_gov_result()]

    run_job("read_compras_gov_results")

    assert [award.unit_price for award in list_awards(session)] == [2]


def test_results_of_compras_gov_wait_for_the_items_of_a_new_notice(session, compras_gov, run_job):
    store_payloads(session, build_compras_gov_notice(), parse_record=parse_notice)

    run_job("read_compras_gov_results")

    assert compras_gov.list_requested_routes() == []


def test_notice_of_compras_gov_gets_its_lots_and_results(session, compras_gov, run_job):
    store_payloads(session, build_compras_gov_notice(), parse_record=parse_notice)
    compras_gov.items = [build_compras_gov_item(numeroGrupo=3)]
    compras_gov.results = [build_compras_gov_result()]

    run_job("fetch_compras_gov_details")

    assert session.get(NoticeItem, (build_control_number(), 1)).lot_number == 3
    assert [award.unit_price for award in list_awards(session)] == [2]


def test_copy_does_not_restore_a_result_that_pncp_cancelled(session, pncp, compras_gov, run_job):
    store_payloads(session, build_pncp_notice(valorTotalHomologado=20))
    pncp.subresources["itens"] = [build_pncp_item(temResultado=True)]
    pncp.results[1, 1] = [build_pncp_result(situacaoCompraItemResultadoId=2)]
    compras_gov.results = [build_compras_gov_result()]

    for name in ("fetch_pncp_details", "fetch_pncp_results", "read_compras_gov_results"):
        run_job(name)

    assert "3" in compras_gov.list_requested_routes()
    assert list_awards(session) == []


def test_prices_of_an_open_item_are_researched_for_the_last_year(session, compras_gov, run_job):
    create_coded_item(session, "226698")
    compras_gov.prices = [build_researched_price()]

    run_job("research_compras_gov_prices")

    assert [award.brand for award in list_awards(session)] == ["Espuma"]
    assert dict(compras_gov.price_route.calls.last.request.url.params) == {
        "tipo": "codigoItemCatalogo",
        "codigo": "226698",
        "dataCompraInicio": "2026-01-11",
        "dataCompraFim": "2027-01-11",
        "pagina": "1",
        "tamanhoPagina": "500",
    }


def test_boarded_code_is_researched_first_and_a_service_has_its_own_route(
    session, owner, compras_gov, run_job
):
    create_coded_item(session, "226698")
    service = create_coded_item(session, "1627", is_service=True)
    create_opportunity(session, owner.org_id, service.notice_id)

    run_job("research_compras_gov_prices")

    paths = [call.request.url.path.rpartition("_")[2] for call in compras_gov.price_route.calls]
    assert paths == ["consultarServico", "consultarMaterial"]


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (30, 2)])
def test_code_is_researched_again_after_30_days(
    session, compras_gov, clock, run_job, day_count, expected_count
):
    create_coded_item(session, "226698")
    run_job("research_compras_gov_prices")

    clock.shift(timedelta(days=day_count))
    run_job("research_compras_gov_prices")

    assert compras_gov.price_route.call_count == expected_count


def test_failed_research_is_repeated_after_an_hour(session, compras_gov, clock, run_job):
    create_coded_item(session, "226698")
    compras_gov.prices = [build_researched_price()]
    compras_gov.price_route.side_effect = lambda request: Response(500)
    run_job("research_compras_gov_prices")

    compras_gov.price_route.side_effect = compras_gov.list_prices
    clock.shift(timedelta(hours=1))
    run_job("research_compras_gov_prices")

    assert len(list_awards(session)) == 1
