"""Writes a ZIP file as a stream, holding one chunk in memory at a time."""

from collections.abc import Iterable, Iterator, Mapping
from io import RawIOBase
from typing import TYPE_CHECKING
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from certame.core.clock import BRASILIA_TIMEZONE, get_now

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

ZIP_MEDIA_TYPE = "application/zip"


class OutputBuffer(RawIOBase):
    """Cannot seek, so ZipFile writes each file's size and checksum after its content."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: "ReadableBuffer", /) -> int:
        self._content += data
        return memoryview(data).nbytes

    def take_content(self) -> bytes:
        content, self._content = self._content, bytearray()
        return bytes(content)


def stream_zip(chunks_by_name: Mapping[str, Iterable[bytes]]) -> Iterator[bytes]:
    output = OutputBuffer()
    timestamp = get_now().astimezone(BRASILIA_TIMEZONE).timetuple()[:6]
    with ZipFile(output, "w") as archive:
        for name, chunks in chunks_by_name.items():
            entry = ZipInfo(name, timestamp)
            # Java's and Android's readers refuse a stored entry whose size follows it.
            entry.compress_type = ZIP_DEFLATED
            with archive.open(entry, "w") as target:
                for chunk in chunks:
                    target.write(chunk)
                    yield output.take_content()
    yield output.take_content()
