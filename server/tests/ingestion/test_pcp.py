from datetime import UTC, datetime, timedelta

import pytest
from httpx import Response

from certame.ingestion.connectors.pcp import PcpConnector
from certame.ingestion.connectors.pcp_records import parse_notice
from certame.ingestion.detail_fetcher import fetch_queued_details, queue_due_rechecks
from certame.ingestion.errors import InvalidRecordError
from certame.ingestion.models import PortalState
from certame.ingestion.polling import poll_portal
from tests.factories import create_opportunity
from tests.portal_payloads import (
    NOW,
    PCP_PATH,
    build_control_number,
    build_pcp_notice,
    build_pncp_notice,
    list_change_events,
    list_notices,
    store_payloads,
)

LINKED_PNCP_NOTICE = build_pncp_notice(
    linkSistemaOrigem=f"https://www.portaldecompraspublicas.com.br/processos{PCP_PATH}"
)
ITEM = {"codigo": 1, "descricao": "Rodo", "quantidade": 10, "valorReferencia": 7, "melhorLance": 30}
CHALLENGES = [
    {"nome": "Pedidos de Impugnação", "url": None},
    {"nome": "Documento", "parametros": "Impugnacao,530001", "url": None},
    {"nome": "Julgamento da Impugnação", "url": None},
]


@pytest.fixture
def connector(services, respx_mock):
    detail = {
        "resumo": "Aquisição de material de limpeza para as creches",
        "dataHoraLimiteImpugnacoes": "2027-01-20T18:00:00",
    }
    items = {"isLote": False, "itens": {"result": [ITEM], "pageCount": 1}}
    respx_mock.get(path=f"/v2/licitacao{PCP_PATH}").respond(json=detail)
    respx_mock.get(path="/v2/licitacao/530001/itens", name="items").respond(json=items)
    respx_mock.get(path="/v2/licitacao/530001/documentos/processo", name="documents").respond(
        json=[]
    )
    return PcpConnector(services)


@pytest.fixture
def fetch_details(services, session, connector):
    def run_jobs():
        session.commit()
        queue_due_rechecks(services.session_factory, connector)
        fetch_queued_details(services.session_factory, connector)

    return run_jobs


def store_pcp_notice(session):
    return store_payloads(session, build_pcp_notice(), parse_record=parse_notice)


def serve_pages(respx_mock, page_count, page_limit):
    def handle_request(request):
        page_number = int(request.url.params["pagina"])
        entries = [build_pcp_notice(page_number)] if page_number <= page_limit else []
        return Response(200, json={"result": entries, "total": page_count, "pageCount": page_count})

    respx_mock.get(path="/v2/licitacao/processos").mock(side_effect=handle_request)


def test_list_is_read_until_last_page(services, session, connector, respx_mock):
    serve_pages(respx_mock, page_count=55, page_limit=55)

    poll_portal(services.session_factory, connector)

    assert (len(list_notices(session)), session.get(PortalState, "pcp").last_read_at) == (55, NOW)


def test_page_cap_marks_the_poll_incomplete(services, session, connector, respx_mock):
    serve_pages(respx_mock, page_count=4, page_limit=2)

    poll_portal(services.session_factory, connector)

    assert (len(list_notices(session)), session.get(PortalState, "pcp").last_read_at) == (2, None)


def test_notice_allows_null_cnpj_and_value(session):
    store_pcp_notice(session)

    [notice] = list_notices(session)
    assert (notice.id, notice.agency_cnpj, notice.estimated_value) == ("pcp-530001", None, None)
    assert (notice.modality_code, notice.municipality_code) == (6, "3507506")


@pytest.mark.parametrize("timestamp", ["2027-01-27T12:00:00Z", "2027-01-27T09:00:00"])
def test_utc_and_naive_timestamps_are_the_same_instant(timestamp):
    record = parse_notice(build_pcp_notice(dataHoraFinalPropostas=timestamp))

    assert record.proposal_deadline == datetime(2027, 1, 27, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    ("label", "expected"),
    [("Suspenso", "suspended"), ("Cancelado", "revoked"), ("Processo Finalizado", "closed")],
)
def test_status_follows_the_label(label, expected):
    record = parse_notice(build_pcp_notice(statusProcessoPublico={"descricao": label}))

    assert record.source_status == expected


@pytest.mark.parametrize("path", [None, "sp/a", "/../a", "//a", "/a?b"])
def test_reference_must_be_a_plain_path(path):
    with pytest.raises(InvalidRecordError, match="urlReferencia"):
        parse_notice(build_pcp_notice(urlReferencia=path))


def test_detail_adds_the_full_object_value_and_challenge_deadline(session, fetch_details):
    store_pcp_notice(session)

    fetch_details()

    [notice] = list_notices(session)
    assert (notice.title, notice.estimated_value) == ("Material de limpeza para as creches", 70)
    assert notice.challenge_deadline == datetime(2027, 1, 20, 21, tzinfo=UTC)
    assert not notice.is_challenge_deadline_estimated


def test_list_entry_does_not_overwrite_the_detail(session, fetch_details):
    store_pcp_notice(session)
    fetch_details()

    assert store_pcp_notice(session) == 0


def test_items_of_every_lot_are_kept(session, fetch_details, respx_mock):
    lots = {"result": [{"itens": [ITEM]}, {"itens": [ITEM]}], "pageCount": 2}
    respx_mock["items"].respond(json={"isLote": True, "itens": None, "lotes": lots})
    store_pcp_notice(session)

    fetch_details()

    assert list_notices(session)[0].item_count == 4


def test_pncp_record_is_listed_instead_of_its_pcp_record(session):
    store_pcp_notice(session)

    store_payloads(session, LINKED_PNCP_NOTICE)

    visibility = {notice.source: notice.is_listed for notice in list_notices(session)}
    assert visibility == {"pncp": True, "pcp": False}


def test_revocation_alerts_when_the_pcp_record_is_the_last_to_report_it(session):
    store_pcp_notice(session)
    store_payloads(session, LINKED_PNCP_NOTICE | {"situacaoCompraId": 2})
    revoked_notice = build_pcp_notice(statusProcessoPublico={"descricao": "Revogado"})

    store_payloads(session, revoked_notice, parse_record=parse_notice)

    assert [event.is_processed for event in list_change_events(session)] == [False]


@pytest.mark.parametrize("has_pcp_record", [True, False])
def test_challenge_documents_create_one_event_on_the_pncp_notice(
    session, owner, fetch_details, respx_mock, clock, has_pcp_record
):
    respx_mock["documents"].respond(json=CHALLENGES)
    store_payloads(session, LINKED_PNCP_NOTICE)
    create_opportunity(session, owner.org_id, build_control_number())
    if has_pcp_record:
        store_pcp_notice(session)

    fetch_details()
    clock.shift(timedelta(hours=1))
    fetch_details()

    pending_events = [event for event in list_change_events(session) if not event.is_processed]
    assert [(event.type, event.notice_id) for event in pending_events] == [
        ("challenge", build_control_number())
    ]
