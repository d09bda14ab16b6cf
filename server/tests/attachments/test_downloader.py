"""The downloader against two HTTP servers on loopback: a portal, and a host that is not one."""

import os
from unittest.mock import Mock

import httpx
import pytest

from certame.attachments import downloader as downloader_module
from certame.attachments.downloader import PortalAttachmentDownloader
from certame.core.errors import DomainError
from tests.attachments.mock_server import PDF_CONTENT, run_server


@pytest.fixture
def portal():
    with run_server("127.0.0.1") as server:
        yield server


@pytest.fixture
def other_host():
    with run_server("localhost") as server:
        yield server


@pytest.fixture
def downloader(settings, portal, other_host):
    base_urls = {"pncp_base_url": portal.url, "pcp_base_url": other_host.url}
    return PortalAttachmentDownloader(settings.model_copy(update=base_urls))


def get_error_code(downloader, url):
    with pytest.raises(DomainError) as error:
        downloader.download(url)
    return error.value.code


def test_file_is_downloaded_once_for_consecutive_requests(downloader, portal):
    contents = [downloader.download(f"{portal.url}/1") for _ in range(2)]

    assert contents == [PDF_CONTENT, PDF_CONTENT]
    assert portal.requested_paths == ["/1"]


def test_readers_of_one_file_do_not_share_an_offset(downloader, portal):
    url = f"{portal.url}/1"

    with downloader.open_file(url) as first, downloader.open_file(url) as second:
        assert (first.read(), second.read()) == (PDF_CONTENT, PDF_CONTENT)


def test_reader_seeks_from_the_end(downloader, portal):
    with downloader.open_file(f"{portal.url}/1") as file:
        assert (file.seek(-6, os.SEEK_END), file.read(3), file.read()) == (9, b"edi", b"tal")


def test_readers_of_one_file_share_its_storage(downloader, portal):
    url = f"{portal.url}/1"

    with downloader.open_file(url) as first, downloader.open_file(url) as second:
        assert os.path.sameopenfile(first.fileno(), second.fileno())


def test_reader_outlives_the_cache_entry(downloader, portal):
    with downloader.open_file(f"{portal.url}/first") as file:
        for number in range(downloader_module.CACHED_DOWNLOAD_COUNT):
            portal.responses[f"/{number}"] = (200, {}, b"other content")
            downloader.download(f"{portal.url}/{number}")

        assert file.read() == PDF_CONTENT


def test_download_creates_no_http_client(downloader, portal, monkeypatch):
    monkeypatch.delattr(httpx, "Client")

    assert downloader.download(f"{portal.url}/1") == PDF_CONTENT


@pytest.mark.parametrize(("max_bytes_per_second", "delays"), [(5, [3]), (1000, [])])
def test_download_is_throttled_to_the_maximum_rate(
    downloader, portal, monkeypatch, max_bytes_per_second, delays
):
    recorded_delays = []
    monkeypatch.setattr(downloader_module, "MAX_BYTES_PER_SECOND", max_bytes_per_second)
    monkeypatch.setattr(
        downloader_module, "time", Mock(monotonic=lambda: 0, sleep=recorded_delays.append)
    )

    downloader.download(f"{portal.url}/1")

    assert recorded_delays == delays


def test_attachment_url_drops_internal_port(downloader, portal, other_host):
    downloader.download(f"http://127.0.0.1:{other_host.server_port}/arquivos/1")

    assert (portal.requested_paths, other_host.requested_paths) == (["/arquivos/1"], [])


def test_other_host_is_linked_and_never_contacted(downloader, other_host):
    url = f"{other_host.url}/1"

    assert not downloader.can_download(url)
    assert get_error_code(downloader, url) == "attachment_not_downloadable"
    assert other_host.requested_paths == []


@pytest.mark.parametrize(
    "url", ["", "string", "/arquivos/1", "http://", "http://[", "http://xn--/"]
)
def test_malformed_url_cannot_be_downloaded(downloader, url):
    assert not downloader.can_download(url)


def test_redirect_within_the_portal_is_followed(downloader, portal):
    portal.responses["/1"] = (302, {"Location": "/2"}, b"")

    assert downloader.download(f"{portal.url}/1") == PDF_CONTENT


def test_redirect_to_another_host_is_not_followed(downloader, portal, other_host):
    portal.responses["/1"] = (302, {"Location": f"{other_host.url}/2"}, b"")

    assert get_error_code(downloader, f"{portal.url}/1") == "attachment_not_downloadable"
    assert other_host.requested_paths == []


@pytest.mark.parametrize(
    ("response", "code"),
    [
        ((404, {}, b""), "attachment_not_found"),
        ((503, {}, b""), "attachment_unavailable"),
        ((None, {}, b""), "attachment_unavailable"),
        ((302, {"Location": "/1"}, b""), "attachment_unavailable"),
        ((200, {"Content-Type": "text/html"}, b"<p>Em manutencao"), "attachment_unavailable"),
        ((200, {"Content-Length": "500"}, PDF_CONTENT), "attachment_unavailable"),
        ((200, {"Content-Length": "40000000"}, b""), "attachment_too_large"),
    ],
    ids=["removed", "outage", "disconnect", "redirect loop", "maintenance", "truncated", "large"],
)
def test_portal_failure_has_an_error_code(downloader, portal, response, code):
    portal.responses["/1"] = response

    assert get_error_code(downloader, f"{portal.url}/1") == code


def test_failure_is_not_cached(downloader, portal):
    portal.responses["/1"] = (503, {}, b"")
    get_error_code(downloader, f"{portal.url}/1")
    portal.responses.clear()

    assert downloader.download(f"{portal.url}/1") == PDF_CONTENT


def test_body_without_declared_length_is_limited(downloader, portal, monkeypatch):
    monkeypatch.setattr(downloader_module, "MAX_ATTACHMENT_BYTES", 10)

    assert get_error_code(downloader, f"{portal.url}/1") == "attachment_too_large"


def test_download_stops_at_the_total_timeout(downloader, portal, monkeypatch):
    monkeypatch.setattr(downloader_module, "TOTAL_TIMEOUT_SECONDS", -1)

    assert get_error_code(downloader, f"{portal.url}/1") == "attachment_unavailable"


def test_link_on_the_pncp_domain_goes_to_the_configured_host(settings, respx_mock):
    respx_mock.get("http://localhost:9/arquivos/1").respond(content=PDF_CONTENT)
    settings = settings.model_copy(update={"pncp_base_url": "http://localhost:9"})

    content = PortalAttachmentDownloader(settings).download("https://pncp.gov.br:56012/arquivos/1")

    assert content == PDF_CONTENT


@pytest.mark.parametrize(
    ("uncovered_host", "covered_host"),
    [("localhost", "www.localhost"), ("www.localhost", "localhost")],
)
def test_files_come_from_the_host_that_the_certificate_covers(
    settings, respx_mock, uncovered_host, covered_host
):
    mismatch = httpx.ConnectError("certificate verify failed: Hostname mismatch")
    uncovered_route = respx_mock.get(host=uncovered_host).mock(side_effect=mismatch)
    respx_mock.get(host=covered_host).respond(content=PDF_CONTENT)
    settings = settings.model_copy(update={"pncp_base_url": f"https://{uncovered_host}:9"})
    downloader = PortalAttachmentDownloader(settings)

    contents = [downloader.download(f"https://localhost:9/{number}") for number in (1, 2)]

    assert (contents, uncovered_route.call_count) == ([PDF_CONTENT, PDF_CONTENT], 1)
