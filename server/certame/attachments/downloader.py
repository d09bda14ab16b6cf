"""Downloads attachments from the configured portal hosts, and from no other host."""

import time
from contextlib import closing
from functools import lru_cache
from tempfile import TemporaryFile
from threading import BoundedSemaphore
from typing import IO, BinaryIO

import httpx

from certame.attachments.errors import AttachmentNotDownloadableError, AttachmentUnavailableError
from certame.attachments.shared_file import open_reader
from certame.core.errors import NotFoundError, TooLargeError
from certame.core.portal_origin import PortalOrigin
from certame.core.settings import Settings
from certame.notices.portals import PNCP_DOMAIN

# PNCP accepts files of up to 30 MB.
MAX_ATTACHMENT_BYTES = 32 * 1024 * 1024
READ_TIMEOUT_SECONDS = 20
TOTAL_TIMEOUT_SECONDS = 50
MAX_REDIRECT_COUNT = 3
MAX_CONCURRENT_DOWNLOAD_COUNT = 4
# httpx parses the body in Python. From a fast portal, one unthrottled download would hold the GIL
# most of the time.
MAX_BYTES_PER_SECOND = 25 * 1024 * 1024
MIN_THROTTLE_SECONDS = 0.02
# The app first asks what an attachment holds, then for the file or one of its entries.
CACHED_DOWNLOAD_COUNT = 2
# Each system call releases the GIL, which the threads of other requests then compete for.
WRITE_BUFFER_BYTES = 1024 * 1024


class PortalAttachmentDownloader:
    def __init__(self, settings: Settings) -> None:
        # Portal de Compras Públicas is absent because its file host forbids automated access.
        self._origins = [
            PortalOrigin(settings.pncp_base_url, PNCP_DOMAIN),
            PortalOrigin(settings.compras_gov_base_url),
        ]
        headers = {"User-Agent": settings.portal_user_agent, "Accept-Encoding": "identity"}
        # Creating a client loads the root certificates, which costs 50 ms of CPU time.
        self._client = httpx.Client(headers=headers, timeout=READ_TIMEOUT_SECONDS)
        self._semaphore = BoundedSemaphore(MAX_CONCURRENT_DOWNLOAD_COUNT)
        self._fetch_cached = lru_cache(CACHED_DOWNLOAD_COUNT)(self._fetch_file)

    def can_download(self, url: str) -> bool:
        return self._find_origin(url) is not None

    def download(self, url: str) -> bytes:
        with self.open_file(url) as file:
            return file.read()

    def open_file(self, url: str) -> BinaryIO:
        return open_reader(self._fetch_cached(url))

    def _find_origin(self, url: str) -> PortalOrigin | None:
        return next((origin for origin in self._origins if origin.is_portal_url(url)), None)

    def _fetch_file(self, url: str) -> IO[bytes]:
        deadline = time.monotonic() + TOTAL_TIMEOUT_SECONDS
        try:
            with self._semaphore:
                return self._follow_redirects(url, deadline)
        except httpx.HTTPError as error:
            raise AttachmentUnavailableError(f"The download failed: {error!r}.") from error

    def _follow_redirects(self, url: str, deadline: float) -> IO[bytes]:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            _check_deadline(deadline)
            origin = self._find_origin(url)
            if origin is None:
                raise AttachmentNotDownloadableError(url)
            response = origin.send_request(self._client, httpx.URL(url), stream=True)
            with closing(response):
                if response.next_request is None:
                    return _save_body(response, deadline)
                url = str(response.next_request.url)
        raise AttachmentUnavailableError(f"The portal redirected over {MAX_REDIRECT_COUNT} times.")


def _save_body(response: httpx.Response, deadline: float) -> IO[bytes]:
    if response.status_code in (httpx.codes.NOT_FOUND, httpx.codes.GONE):
        raise NotFoundError("attachment", response.url.path)
    if response.status_code != httpx.codes.OK or _is_maintenance_page(response):
        detail = f"The portal sent no file (status {response.status_code})."
        raise AttachmentUnavailableError(detail)
    _check_size(int(response.headers.get("Content-Length", 0)))
    # The file is deleted with the last reference to it.
    file = TemporaryFile(buffering=WRITE_BUFFER_BYTES)  # noqa: SIM115
    byte_count, start_time = 0, time.monotonic()
    for chunk in response.iter_bytes():
        byte_count += file.write(chunk)
        _check_size(byte_count)
        _check_deadline(deadline)
        _throttle_download(byte_count, start_time)
    file.flush()
    return file


def _throttle_download(byte_count: int, start_time: float) -> None:
    delay_seconds = start_time + byte_count / MAX_BYTES_PER_SECOND - time.monotonic()
    if delay_seconds >= MIN_THROTTLE_SECONDS:
        time.sleep(delay_seconds)


def _is_maintenance_page(response: httpx.Response) -> bool:
    is_html = response.headers.get("Content-Type", "").startswith("text/html")
    return bool(is_html) and "Content-Disposition" not in response.headers


def _check_size(byte_count: int) -> None:
    if byte_count > MAX_ATTACHMENT_BYTES:
        detail = f"The attachment exceeds the limit of {MAX_ATTACHMENT_BYTES >> 20} MB."
        raise TooLargeError("attachment_too_large", detail)


def _check_deadline(deadline: float) -> None:
    if time.monotonic() > deadline:
        raise AttachmentUnavailableError(f"The download exceeded {TOTAL_TIMEOUT_SECONDS} seconds.")
