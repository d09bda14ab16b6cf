from datetime import date

import pytest

from certame.ingestion.connectors.compras_gov import ComprasGovConnector
from certame.ingestion.connectors.compras_gov_records import parse_notice
from certame.ingestion.connectors.interface import ListQuery
from certame.ingestion.detail_fetcher import fetch_queued_details
from certame.ingestion.errors import PortalRequestError, PortalUnavailableError
from certame.ingestion.models import FetchKind, ListKind
from tests.portal_payloads import (
    build_compras_gov_notice,
    build_control_number,
    build_pncp_notice,
    list_notices,
    load_notice,
    store_payloads,
)

QUERY = ListQuery(ListKind.PUBLISHED, 5, date(2027, 1, 11), date(2027, 1, 11))


@pytest.fixture
def connector(services):
    return ComprasGovConnector(services)


def build_page(*entries):
    return {"resultado": entries, "totalRegistros": len(entries), "totalPaginas": 1}


def test_window_ends_on_next_day(connector, respx_mock):
    route = respx_mock.get().respond(json=build_page())

    connector.fetch_page(QUERY, 2)

    url = route.calls.last.request.url
    assert url.path == "/modulo-contratacoes/1_consultarContratacoes_PNCP_14133"
    assert dict(url.params) == {
        "dataPublicacaoPncpInicial": "2027-01-11",
        "dataPublicacaoPncpFinal": "2027-01-12",
        "codigoModalidade": "5",
        "pagina": "2",
        "tamanhoPagina": "500",
    }


def test_auction_is_stored_with_the_modality_code_of_pncp(session):
    store_payloads(session, build_compras_gov_notice(), parse_record=parse_notice)

    notice = load_notice(session)
    assert (notice.modality_code, notice.portal, notice.status) == (6, "Compras.gov.br", "open")
    assert (notice.agency, notice.municipality_code) == ("Município de Botucatu", "3507506")


def test_notices_that_share_a_purchase_id_are_keyed_by_control_number(session):
    store_payloads(session, *map(build_compras_gov_notice, (1, 2)), parse_record=parse_notice)

    assert [notice.number for notice in list_notices(session)] == ["1/2027", "2/2027"]


def test_deleted_notice_is_withdrawn():
    record = parse_notice(build_compras_gov_notice(contratacaoExcluida=True))

    assert record.source_status == "withdrawn"


def test_404_raises_request_error(connector, respx_mock):
    respx_mock.get().respond(404, json={"statusCode": 404, "message": "Resource not found"})

    with pytest.raises(PortalRequestError, match="returned 404"):
        connector.fetch_page(QUERY, 1)


def test_400_has_bounded_retries(connector, respx_mock):
    route = respx_mock.get().respond(400, text="Erro ao efetuar a consulta")

    with pytest.raises(PortalUnavailableError, match="Erro ao efetuar a consulta"):
        connector.fetch_page(QUERY, 1)

    assert route.call_count == 5


def test_record_does_not_overwrite_that_of_pncp(session):
    store_payloads(session, build_pncp_notice())

    assert store_payloads(session, build_compras_gov_notice(), parse_record=parse_notice) == 0


def test_record_is_completed_from_pncp(services, session, pncp, pncp_connector):
    pncp.notices = [build_pncp_notice()]
    store_payloads(session, build_compras_gov_notice(), parse_record=parse_notice)

    fetch_queued_details(services.session_factory, pncp_connector, FetchKind.RECORD)

    notice = load_notice(session)
    assert (notice.source, notice.estimated_value) == ("pncp", 1000)


@pytest.mark.parametrize("days", [(10, 11), (11, 10)])
def test_latest_item_version_is_selected(session, connector, respx_mock, days):
    store_payloads(session, build_compras_gov_notice(), parse_record=parse_notice)
    versions = [
        {"numeroItemPncp": 1, "quantidade": day, "dataAtualizacaoPncp": f"2027-01-{day}T08:00:00"}
        for day in days
    ]
    parameters = {"tipo": "numeroControlePNCPCompra", "codigo": build_control_number()}
    respx_mock.get(params__eq=parameters).respond(json=build_page(*versions))

    details = connector.fetch_details(load_notice(session))

    assert [item.quantity for item in details.items] == [11]
