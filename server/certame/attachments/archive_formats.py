"""Lists the members of one archive: ZIP with the standard library, RAR and 7z with bsdtar."""

import tarfile
from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from certame.attachments.file_types import ZIP_ERRORS
from certame.core.programs import Program, create_working_directory, run_program
from certame.core.unreadable_files import UnreadableFileError, UnreadReason

# The code page of the names that Windows writes in Brazil.
LEGACY_NAME_ENCODING = "cp850"
BSDTAR_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class ArchiveMember:
    name: str
    size_bytes: int
    # Returns that many bytes from the start, or raises UnreadableFileError.
    read_bytes: Callable[[int], bytes]


def iterate_zip_members(content: bytes) -> Iterator[ArchiveMember]:
    try:
        archive = ZipFile(BytesIO(content), metadata_encoding=LEGACY_NAME_ENCODING)
    except ZIP_ERRORS as error:
        raise UnreadableFileError(UnreadReason.DAMAGED, "The ZIP has no directory.") from error
    for info in archive.infolist():
        yield ArchiveMember(_decode_name(info), info.file_size, partial(_read_zip, archive, info))


def iterate_bsdtar_members(content: bytes, max_total_bytes: int) -> Iterator[ArchiveMember]:
    """Yield the members that could be decompressed, then raise if any could not."""
    with create_working_directory() as directory:
        (directory / "archive").write_bytes(content)
        # Rewriting the archive as one tar stream creates no file under a name that it chose.
        result = run_program(
            Program.BSDTAR,
            ["-c", "-f", "-", "-b", "1", "--format", "pax", "@archive"],
            directory,
            timeout_seconds=BSDTAR_TIMEOUT_SECONDS,
            max_output_bytes=max_total_bytes,
        )
    with (
        suppress(tarfile.TarError),
        tarfile.open(fileobj=BytesIO(result.output), mode="r:", errors="replace") as archive,
    ):
        for info in archive:
            data = memoryview(result.output)[info.offset_data : info.offset_data + info.size]
            if info.isfile() and len(data) == info.size:
                yield ArchiveMember(info.name, info.size, partial(_copy_bytes, data))
    if not result.is_successful:
        is_over_limit = len(result.output) + tarfile.BLOCKSIZE > max_total_bytes
        reason = UnreadReason.OVER_LIMIT if is_over_limit else UnreadReason.DAMAGED
        raise UnreadableFileError(reason, "bsdtar stopped before the end of the archive.")


def _copy_bytes(data: memoryview, byte_count: int) -> bytes:
    return bytes(data[:byte_count])


def _read_zip(archive: ZipFile, info: ZipInfo, byte_count: int) -> bytes:
    # zipfile cannot bound the output of the other compression methods.
    if info.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        detail = f"ZIP entry {info.filename!r} has compression method {info.compress_type}."
        raise UnreadableFileError(UnreadReason.UNSUPPORTED_FORMAT, detail)
    try:
        with archive.open(info) as file:
            return file.read(byte_count)
    except ZIP_ERRORS as error:
        detail = f"ZIP entry {info.filename!r} cannot be decompressed."
        raise UnreadableFileError(UnreadReason.DAMAGED, detail) from error


def _decode_name(info: ZipInfo) -> str:
    # Some tools write UTF-8 names without setting the flag that says so.
    try:
        return info.filename.encode(LEGACY_NAME_ENCODING).decode()
    except UnicodeError:
        return info.filename
