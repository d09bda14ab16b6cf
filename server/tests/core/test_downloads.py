from io import BytesIO
from threading import current_thread

import anyio

from certame.core import downloads
from certame.core.downloads import FileDownload, StreamDownload


def test_stalled_download_ends_and_closes_its_file(monkeypatch):
    monkeypatch.setattr(downloads, "DOWNLOAD_TIMEOUT_SECONDS", 0)
    file = BytesIO(b"%PDF-1.7")
    response = FileDownload(file, "application/pdf", "edital.pdf")

    anyio.run(response.stream_response, lambda message: anyio.sleep_forever())

    assert file.closed


def test_stalled_stream_ends_without_reading_its_source(monkeypatch):
    monkeypatch.setattr(downloads, "DOWNLOAD_TIMEOUT_SECONDS", 0)
    chunks = iter([b"%PDF-1.7"])
    response = StreamDownload(chunks, "application/pdf", "edital.pdf")

    anyio.run(response.stream_response, lambda message: anyio.sleep_forever())

    assert list(chunks) == [b"%PDF-1.7"]


def test_file_is_not_closed_on_the_event_loop():
    closing_threads = []

    class RecordingFile(BytesIO):
        def close(self):
            closing_threads.append(current_thread())
            super().close()

    response = FileDownload(RecordingFile(b"%PDF-1.7"), "application/pdf", "edital.pdf")

    anyio.run(response.stream_response, lambda message: anyio.sleep(0))

    assert closing_threads[0] is not current_thread()
