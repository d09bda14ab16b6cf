"""Reads the files of an archive in memory, within limits, and reports what it leaves out."""

import re
from dataclasses import dataclass, field

from certame.attachments.archive_formats import (
    ArchiveMember,
    iterate_bsdtar_members,
    iterate_zip_members,
)
from certame.attachments.file_types import (
    ARCHIVE_TYPES,
    HEADER_BYTE_COUNT,
    ZIP,
    FileType,
    detect_file_type,
    is_container,
)
from certame.core.unreadable_files import UnreadableFileError, UnreadReason

MAX_ENTRY_COUNT = 1000
MAX_ENTRY_BYTES = 60 * 1024 * 1024
MAX_TOTAL_BYTES = 200 * 1024 * 1024
MAX_DEPTH = 3
# Each RAR or 7z archive starts a process.
MAX_ARCHIVE_COUNT = 50
# These formats are ZIP files whose content does not always identify them.
ZIP_BASED_NAME_PATTERN = re.compile(r"\.(docx|xls[xm]|pptx|od[pst]|kmz)$", re.I)


@dataclass(frozen=True)
class ArchiveEntry:
    # The path in the archive. An entry of a nested archive is `outer.zip/inner.pdf`.
    name: str
    file_type: FileType
    member: ArchiveMember

    def read_content(self) -> bytes:
        return self.member.read_bytes(self.member.size_bytes)


@dataclass
class ArchiveListing:
    entries: list[ArchiveEntry] = field(default_factory=list)
    # By entry name. The name of an archive, or None for the outer one, stands for its other files.
    omissions: dict[str | None, UnreadReason] = field(default_factory=dict)


def is_archive(name: str, file_type: FileType) -> bool:
    return file_type in ARCHIVE_TYPES and not ZIP_BASED_NAME_PATTERN.search(name)


def list_archive(content: bytes) -> ArchiveListing:
    """Return the files of a ZIP, RAR or 7z archive and of the archives inside it."""
    reader = _ArchiveReader()
    reader.add_archive(content, archive_name=None, depth=1)
    return reader.listing


class _ArchiveReader:
    def __init__(self) -> None:
        self.listing = ArchiveListing()
        self._names: set[str] = set()
        self._remaining_bytes = MAX_TOTAL_BYTES
        self._archive_count = 0

    def add_archive(self, content: bytes, archive_name: str | None, depth: int) -> None:
        self._archive_count += 1
        if depth > MAX_DEPTH or self._archive_count > MAX_ARCHIVE_COUNT:
            self.listing.omissions[archive_name] = UnreadReason.OVER_LIMIT
            return
        members = (
            iterate_zip_members(content)
            if detect_file_type(content) == ZIP
            else iterate_bsdtar_members(content, self._remaining_bytes)
        )
        try:
            for member in members:
                if member.size_bytes == 0 or member.name.startswith("__MACOSX/"):
                    continue
                if len(self.listing.entries) + len(self.listing.omissions) >= MAX_ENTRY_COUNT:
                    self.listing.omissions[archive_name] = UnreadReason.OVER_LIMIT
                    return
                self._add_member(member, self._reserve_name(member, archive_name), depth)
        except UnreadableFileError as error:
            self.listing.omissions[archive_name] = error.reason
            if error.reason is UnreadReason.OVER_LIMIT:
                # bsdtar's output stays in memory, and has exhausted the size limit.
                self._remaining_bytes = 0

    def _reserve_name(self, member: ArchiveMember, archive_name: str | None) -> str:
        """Return the member's path. A repeated one gets a numbered directory, to stay unique."""
        path = f"{archive_name}/{member.name}" if archive_name else member.name
        name = f"{len(self._names)}/{path}" if path in self._names else path
        self._names.add(name)
        return name

    def _add_member(self, member: ArchiveMember, name: str, depth: int) -> None:
        if member.size_bytes > min(MAX_ENTRY_BYTES, self._remaining_bytes):
            self.listing.omissions[name] = UnreadReason.OVER_LIMIT
            return
        self._remaining_bytes -= member.size_bytes
        try:
            content = member.read_bytes(HEADER_BYTE_COUNT)
            if is_container(content) or detect_file_type(content) in ARCHIVE_TYPES:
                content = member.read_bytes(member.size_bytes)
        except UnreadableFileError as error:
            self.listing.omissions[name] = error.reason
            return
        file_type = detect_file_type(content)
        self.listing.entries.append(ArchiveEntry(name, file_type, member))
        if is_archive(name, file_type):
            self.add_archive(content, name, depth + 1)
