"""Lets several readers use one temporary file, which has no name to open again."""

import os
from io import BufferedReader, RawIOBase
from typing import IO, TYPE_CHECKING, BinaryIO

if TYPE_CHECKING:
    from _typeshed import WriteableBuffer


def open_reader(file: IO[bytes]) -> BinaryIO:
    """Return a reader of the flushed `file` that has its own offset, and can outlive `file`."""
    return BufferedReader(_PositionalReader(os.dup(file.fileno())))


class _PositionalReader(RawIOBase):
    """Ignores the offset of `descriptor`, which its duplicates share."""

    def __init__(self, descriptor: int) -> None:
        self._descriptor = descriptor
        self._size_bytes = os.fstat(descriptor).st_size
        self._offset = 0

    def fileno(self) -> int:
        return self._descriptor

    def readable(self) -> bool:
        return True

    def seekable(self) -> bool:
        return True

    def seek(self, offset: int, whence: int = os.SEEK_SET, /) -> int:
        origins = {os.SEEK_SET: 0, os.SEEK_CUR: self._offset, os.SEEK_END: self._size_bytes}
        self._offset = origins[whence] + offset
        return self._offset

    def readinto(self, buffer: "WriteableBuffer", /) -> int:
        byte_count = os.preadv(self._descriptor, [buffer], self._offset)
        self._offset += byte_count
        return byte_count

    def readall(self) -> bytes:
        # The inherited method reads 8 kB at a time.
        content = os.pread(self._descriptor, self._size_bytes, self._offset)
        self._offset += len(content)
        return content

    def close(self) -> None:
        if not self.closed:
            super().close()
            os.close(self._descriptor)
