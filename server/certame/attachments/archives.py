"""Reads the files of a ZIP attachment in memory, within limits on their count and size."""

import zlib
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from certame.attachments.file_types import HEADER_BYTE_COUNT, PDF, ZIP, FileType, detect_file_type
from certame.core.errors import InvalidInputError, NotFoundError

MAX_ENTRY_COUNT = 200
MAX_ENTRY_BYTES = 60 * 1024 * 1024
MAX_TOTAL_BYTES = 200 * 1024 * 1024
# The code page of the names that Windows writes in Brazil.
LEGACY_NAME_ENCODING = "cp850"
# RuntimeError covers encrypted entries and unsupported ZIP features.
ZIP_ERRORS = (BadZipFile, EOFError, OverflowError, RuntimeError, ValueError, zlib.error)


@dataclass(frozen=True)
class ArchiveEntry:
    # The path in the archive. An entry of a nested archive is `outer.zip/inner.pdf`.
    name: str
    file_type: FileType
    archive: ZipFile
    info: ZipInfo

    def read_content(self) -> bytes:
        try:
            return _read_bytes(self.archive, self.info, self.info.file_size)
        except ZIP_ERRORS as error:
            detail = f"ZIP entry {self.name!r} cannot be decompressed."
            raise InvalidInputError("attachment_damaged", detail) from error


def list_archive_entries(content: bytes) -> list[ArchiveEntry]:
    """Return the readable files of a ZIP archive and of the archives directly inside it.

    Entries that are damaged, encrypted or over a limit are left out.
    """
    entries: list[ArchiveEntry] = []
    remaining_bytes = MAX_TOTAL_BYTES
    for entry in _iterate_nested_entries(content):
        remaining_bytes -= entry.info.file_size
        if remaining_bytes < 0 or len(entries) == MAX_ENTRY_COUNT:
            break
        entries.append(entry)
    return entries


def get_archive_entry(content: bytes, entry_name: str) -> ArchiveEntry:
    for entry in list_archive_entries(content):
        if entry.name == entry_name:
            return entry
    raise NotFoundError("archive_entry", entry_name)


def iterate_pdfs(content: bytes) -> Iterator[tuple[str | None, bytes]]:
    """Yield `(entry_name, content)` for each PDF of an attachment. A bare PDF has no entry name."""
    file_type = detect_file_type(content)
    if file_type == PDF:
        yield None, content
    elif file_type == ZIP:
        for entry in list_archive_entries(content):
            if entry.file_type == PDF:
                with suppress(InvalidInputError):
                    yield entry.name, entry.read_content()


def _iterate_nested_entries(content: bytes) -> Iterator[ArchiveEntry]:
    for entry in _iterate_entries(content, name_prefix=""):
        yield entry
        if entry.file_type == ZIP and entry.name.lower().endswith(".zip"):
            with suppress(InvalidInputError):
                yield from _iterate_entries(entry.read_content(), name_prefix=f"{entry.name}/")


def _iterate_entries(content: bytes, name_prefix: str) -> Iterator[ArchiveEntry]:
    try:
        archive = ZipFile(BytesIO(content), metadata_encoding=LEGACY_NAME_ENCODING)
    except ZIP_ERRORS:
        return
    for info in [info for info in archive.infolist() if _is_readable(info)][:MAX_ENTRY_COUNT]:
        try:
            header = _read_bytes(archive, info, HEADER_BYTE_COUNT)
        except ZIP_ERRORS:
            continue
        name = name_prefix + _decode_name(info)
        yield ArchiveEntry(name, detect_file_type(header), archive, info)


def _is_readable(info: ZipInfo) -> bool:
    return (
        0 < info.file_size <= MAX_ENTRY_BYTES
        # zipfile cannot bound the output of the other compression methods.
        and info.compress_type in (ZIP_STORED, ZIP_DEFLATED)
        and not info.filename.startswith("__MACOSX/")
    )


def _read_bytes(archive: ZipFile, info: ZipInfo, max_bytes: int) -> bytes:
    with archive.open(info) as file:
        return file.read(max_bytes)


def _decode_name(info: ZipInfo) -> str:
    # Some tools write UTF-8 names without setting the flag that says so.
    try:
        return info.filename.encode(LEGACY_NAME_ENCODING).decode()
    except UnicodeError:
        return info.filename
