import time
from urllib.parse import urlsplit

import pytest

from certame.ingestion.connectors.pncp import PncpConnector
from certame.ingestion.detail_fetcher import fetch_queued_details, queue_due_rechecks
from certame.ingestion.models import FetchKind
from tests.fake_compras_gov import FakeComprasGov
from tests.fake_pncp import FakePncp
from tests.portal_payloads import NOW


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
def simulated_sleep(clock, monkeypatch):
    monkeypatch.setattr(time, "sleep", clock.shift)


@pytest.fixture
def pncp(respx_mock, settings):
    return FakePncp(respx_mock, urlsplit(settings.pncp_base_url).hostname)


@pytest.fixture
def compras_gov(respx_mock, settings):
    return FakeComprasGov(respx_mock, urlsplit(settings.compras_gov_base_url).hostname)


@pytest.fixture
def pncp_connector(services, pncp):
    return PncpConnector(services)


@pytest.fixture
def fetch_details(services, session, pncp_connector):
    def run_jobs():
        session.commit()
        queue_due_rechecks(services.session_factory, pncp_connector)
        for kind in FetchKind:
            fetch_queued_details(services.session_factory, pncp_connector, kind)

    return run_jobs
