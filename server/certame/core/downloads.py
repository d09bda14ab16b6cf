import os
from collections.abc import Iterator
from functools import partial
from typing import BinaryIO
from urllib.parse import quote

import anyio
from fastapi.responses import StreamingResponse
from starlette.types import Send

CHUNK_BYTES = 256 * 1024
# A client that stops reading would otherwise keep its source file open for ever.
DOWNLOAD_TIMEOUT_SECONDS = 15 * 60


def build_download_headers(file_name: str) -> dict[str, str]:
    """Return the headers of a private file that the client saves as `file_name`."""
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }


class StreamDownload(StreamingResponse):
    """Reads `chunks` in threads, only as fast as the client receives them, until a timeout."""

    def __init__(
        self,
        chunks: Iterator[bytes],
        media_type: str,
        file_name: str,
        size_bytes: int | None = None,
    ) -> None:
        headers = build_download_headers(file_name)
        if size_bytes is not None:
            headers["Content-Length"] = str(size_bytes)
        super().__init__(chunks, media_type=media_type, headers=headers)

    async def stream_response(self, send: Send) -> None:
        with anyio.move_on_after(DOWNLOAD_TIMEOUT_SECONDS):
            await super().stream_response(send)


class FileDownload(StreamDownload):
    """Sends an open file, and closes it however the download ends."""

    def __init__(self, file: BinaryIO, media_type: str, file_name: str) -> None:
        size_bytes = file.seek(0, os.SEEK_END)
        file.seek(0)
        chunks = iter(partial(file.read, CHUNK_BYTES), b"")
        super().__init__(chunks, media_type, file_name, size_bytes)
        self._file = file

    async def stream_response(self, send: Send) -> None:
        try:
            await super().stream_response(send)
        finally:
            # Closing a temporary file deletes it, which waits for the disk. With its own limiter,
            # it takes no thread from other requests.
            with anyio.CancelScope(shield=True):
                await anyio.to_thread.run_sync(self._file.close, limiter=anyio.CapacityLimiter(1))
