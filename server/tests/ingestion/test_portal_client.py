from datetime import timedelta

import httpx
import pytest

from certame.core.clock import get_now
from certame.ingestion.errors import PortalRequestError, PortalUnavailableError
from certame.ingestion.portal_client import PortalClient
from tests.portal_payloads import NOW

pytestmark = pytest.mark.usefixtures("simulated_sleep")


def create_client(services, **options):
    defaults = {
        "api_name": "portal",
        "base_url": "https://localhost:9",
        "request_interval_seconds": 0,
        "retry_delay_seconds": 5,
    }
    return PortalClient(services, **defaults | options)


def record_requests(respx_mock, responses):
    """Answer with `responses`, and return a list that receives each request's simulated time."""
    request_seconds = []

    def handle_request(request):
        request_seconds.append((get_now() - NOW) / timedelta(seconds=1))
        return responses.pop(0)

    respx_mock.get().mock(side_effect=handle_request)
    return request_seconds


def test_204_is_an_empty_result_without_retry(services, respx_mock):
    route = respx_mock.get().respond(204)

    assert (create_client(services).fetch_json("/list"), route.call_count) == (None, 1)


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(200, html="<html>Sistema em manutenção</html>"),
        httpx.Response(200),
        httpx.Response(500),
        httpx.Response(503),
        httpx.ReadTimeout("timed out"),
    ],
)
def test_transient_failure_is_retried(services, respx_mock, failure):
    respx_mock.get().mock(side_effect=[failure, httpx.Response(200, json=[1])])

    assert create_client(services).fetch_json("/list") == [1]


def test_retries_back_off_and_then_fail(services, respx_mock):
    request_seconds = record_requests(respx_mock, [httpx.Response(502)] * 5)

    with pytest.raises(PortalUnavailableError, match="returned 502"):
        create_client(services).fetch_json("/list")

    assert request_seconds == [0, 5, 15, 35, 75]


@pytest.mark.parametrize("status", [301, 400, 404, 422])
def test_refused_request_is_reported_without_retry(services, respx_mock, status):
    route = respx_mock.get().respond(status, json={"message": "Use /api/consulta"})

    with pytest.raises(PortalRequestError, match=f"/list returned {status}.*Use /api/consulta"):
        create_client(services).fetch_json("/list")

    assert route.call_count == 1


def test_clients_of_one_api_share_the_request_interval(services, respx_mock):
    request_seconds = record_requests(respx_mock, [httpx.Response(204)] * 3)

    for api_name in ("query", "query", "integration"):
        create_client(services, api_name=api_name, request_interval_seconds=3).fetch_json("/list")

    assert request_seconds == [0, 3, 3]


def test_429_suspends_all_workers(services, respx_mock):
    request_seconds = record_requests(
        respx_mock, [httpx.Response(429, html="Support ID: 1234")] * 5 + [httpx.Response(204)]
    )
    with pytest.raises(PortalUnavailableError):
        create_client(services).fetch_json("/list")

    create_client(services).fetch_json("/list")

    assert request_seconds == [0, 60, 120, 180, 240, 300]


def test_zero_retry_delay_removes_backoff_and_cooldown(services, respx_mock):
    request_seconds = record_requests(respx_mock, [httpx.Response(429), httpx.Response(204)])

    create_client(services, retry_delay_seconds=0).fetch_json("/list")

    assert request_seconds == [0, 0]


@pytest.mark.parametrize(
    ("reason", "expected_host"),
    [("Hostname mismatch", "www.localhost"), ("certificate has expired", "localhost")],
)
def test_only_hostname_mismatch_uses_www_host(services, respx_mock, reason, expected_host):
    error = httpx.ConnectError(f"[SSL: CERTIFICATE_VERIFY_FAILED] verify failed: {reason}")
    route = respx_mock.get().mock(side_effect=[error, httpx.Response(204)])

    create_client(services).fetch_json("/list")

    assert route.calls.last.request.url == f"https://{expected_host}:9/list"
