from io import BytesIO

import anyio

from certame.core import downloads
from certame.core.downloads import FileDownload


def test_stalled_download_ends_and_closes_its_file(monkeypatch):
    monkeypatch.setattr(downloads, "DOWNLOAD_TIMEOUT_SECONDS", 0)
    file = BytesIO(b"%PDF-1.7")
    response = FileDownload(file, "application/pdf", "edital.pdf")

    anyio.run(response.stream_response, lambda message: anyio.sleep_forever())

    assert file.closed
