"""Notices that got their results before the server read any."""

from urllib.parse import urlsplit

from sqlalchemy import text

from certame.ingestion.connectors.pncp import PncpConnector
from certame.ingestion.detail_fetcher import fetch_queued_details
from certame.ingestion.result_fetcher import fetch_results
from tests.fake_pncp import FakePncp
from tests.portal_payloads import build_control_number, build_pncp_item
from tests.result_payloads import build_pncp_result, list_awards


def test_awarded_notice_gets_its_results(request, engine, services, session, respx_mock):
    with engine.begin() as connection:
        connection.execute(text("UPDATE detail_fetches SET due_at = NULL"))
        connection.execute(
            text("UPDATE notices SET has_result = true, status = 'awarded' WHERE id = :id"),
            {"id": build_control_number(7)},
        )
    request.getfixturevalue("owner")
    pncp = FakePncp(respx_mock, urlsplit(services.settings.pncp_base_url).hostname)
    pncp.subresources["itens"] = [build_pncp_item(temResultado=True)]
    pncp.results[7, 1] = [build_pncp_result(sequence=7)]
    connector = PncpConnector(services)

    fetch_queued_details(services.session_factory, connector)
    fetch_results(services.session_factory, connector)

    assert [award.purchase_id for award in list_awards(session)] == [build_control_number(7)]
