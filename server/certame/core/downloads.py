from collections.abc import Iterator
from tempfile import TemporaryFile
from typing import BinaryIO
from urllib.parse import quote

from fastapi.responses import StreamingResponse

CHUNK_BYTES = 256 * 1024


def build_download_headers(file_name: str) -> dict[str, str]:
    """Return the headers of a private file that the client saves as `file_name`."""
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }


def stream_from_disk(content: bytes, media_type: str, file_name: str) -> StreamingResponse:
    """Return a download that keeps no copy of `content` in memory while a slow client reads it."""
    file = TemporaryFile()  # noqa: SIM115
    file.write(content)
    file.seek(0)
    headers = build_download_headers(file_name) | {"Content-Length": str(len(content))}
    return StreamingResponse(_read_and_close(file), media_type=media_type, headers=headers)


def _read_and_close(file: BinaryIO) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
