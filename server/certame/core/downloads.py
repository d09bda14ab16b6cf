import os
from functools import partial
from typing import BinaryIO
from urllib.parse import quote

import anyio
from fastapi.responses import StreamingResponse
from starlette.types import Send

CHUNK_BYTES = 256 * 1024
# A client that stops reading would otherwise keep its temporary file on disk for ever.
DOWNLOAD_TIMEOUT_SECONDS = 15 * 60


def build_download_headers(file_name: str) -> dict[str, str]:
    """Return the headers of a private file that the client saves as `file_name`."""
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }


class FileDownload(StreamingResponse):
    """Sends an open file in chunks, and closes it however the download ends."""

    def __init__(self, file: BinaryIO, media_type: str, file_name: str) -> None:
        size_bytes = file.seek(0, os.SEEK_END)
        file.seek(0)
        headers = build_download_headers(file_name) | {"Content-Length": str(size_bytes)}
        chunks = iter(partial(file.read, CHUNK_BYTES), b"")
        super().__init__(chunks, media_type=media_type, headers=headers)
        self._file = file

    async def stream_response(self, send: Send) -> None:
        with self._file, anyio.move_on_after(DOWNLOAD_TIMEOUT_SECONDS):
            await super().stream_response(send)
