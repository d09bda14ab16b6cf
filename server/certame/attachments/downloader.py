"""Downloads attachments from the configured portal hosts, and from no other host."""

import shutil
import time
from contextlib import closing
from functools import lru_cache
from tempfile import TemporaryFile
from threading import BoundedSemaphore, Lock
from typing import BinaryIO

import httpx

from certame.attachments.errors import AttachmentNotDownloadableError, AttachmentUnavailableError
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
# The app first asks what an attachment holds, then for the file or one of its entries.
CACHED_DOWNLOAD_COUNT = 2
COPY_CHUNK_BYTES = 1024 * 1024


class PortalAttachmentDownloader:
    def __init__(self, settings: Settings) -> None:
        # Portal de Compras Públicas is absent because its file host forbids automated access.
        self._origins = [
            PortalOrigin(settings.pncp_base_url, PNCP_DOMAIN),
            PortalOrigin(settings.compras_gov_base_url),
        ]
        self._headers = {"User-Agent": settings.portal_user_agent, "Accept-Encoding": "identity"}
        self._semaphore = BoundedSemaphore(MAX_CONCURRENT_DOWNLOAD_COUNT)
        self._copy_lock = Lock()
        self._fetch_cached = lru_cache(CACHED_DOWNLOAD_COUNT)(self._fetch_file)

    def can_download(self, url: str) -> bool:
        return self._find_origin(url) is not None

    def download(self, url: str) -> bytes:
        with self.open_file(url) as file:
            return file.read()

    def open_file(self, url: str) -> BinaryIO:
        cached_file = self._fetch_cached(url)
        # Each reader needs its own offset, and a file with no name cannot be opened again.
        file = TemporaryFile()  # noqa: SIM115
        with self._copy_lock:
            cached_file.seek(0)
            shutil.copyfileobj(cached_file, file, COPY_CHUNK_BYTES)
        file.seek(0)
        return file

    def _find_origin(self, url: str) -> PortalOrigin | None:
        return next((origin for origin in self._origins if origin.is_portal_url(url)), None)

    def _fetch_file(self, url: str) -> BinaryIO:
        deadline = time.monotonic() + TOTAL_TIMEOUT_SECONDS
        try:
            with (
                self._semaphore,
                httpx.Client(headers=self._headers, timeout=READ_TIMEOUT_SECONDS) as client,
            ):
                return self._follow_redirects(client, url, deadline)
        except httpx.HTTPError as error:
            raise AttachmentUnavailableError(f"The download failed: {error!r}.") from error

    def _follow_redirects(self, client: httpx.Client, url: str, deadline: float) -> BinaryIO:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            _check_deadline(deadline)
            origin = self._find_origin(url)
            if origin is None:
                raise AttachmentNotDownloadableError(url)
            with closing(origin.send_request(client, httpx.URL(url), stream=True)) as response:
                if response.next_request is None:
                    return _save_body(response, deadline)
                url = str(response.next_request.url)
        raise AttachmentUnavailableError(f"The portal redirected over {MAX_REDIRECT_COUNT} times.")


def _save_body(response: httpx.Response, deadline: float) -> BinaryIO:
    if response.status_code in (httpx.codes.NOT_FOUND, httpx.codes.GONE):
        raise NotFoundError("attachment", response.url.path)
    if response.status_code != httpx.codes.OK or _is_maintenance_page(response):
        detail = f"The portal sent no file (status {response.status_code})."
        raise AttachmentUnavailableError(detail)
    _check_size(int(response.headers.get("Content-Length", 0)))
    # The file is deleted with the last reference to it.
    file = TemporaryFile()  # noqa: SIM115
    for chunk in response.iter_bytes():
        file.write(chunk)
        _check_size(file.tell())
        _check_deadline(deadline)
    return file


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
