"""Downloads an attachment and lists the files in it, each with its role."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field

from certame.attachments.archives import is_archive, list_archive
from certame.attachments.file_types import detect_file_type
from certame.core.errors import DomainError, NotFoundError, TooLargeError, UnavailableError
from certame.core.ports.attachments import AttachmentDownloader
from certame.core.unreadable_files import UnreadReason
from certame.notices.schemas import Attachment
from certame.summaries.file_roles import classify_attachment, classify_name
from certame.summaries.models import FileRole
from certame.summaries.page_reading import FilePages, is_supported

REASONS_BY_DOWNLOAD_ERROR = {
    UnavailableError: UnreadReason.PORTAL_UNAVAILABLE,
    NotFoundError: UnreadReason.REMOVED,
    TooLargeError: UnreadReason.OVER_LIMIT,
}


@dataclass
class SourceFile:
    """An attachment, or an entry of one."""

    attachment: Attachment
    entry_name: str | None
    role: FileRole
    # Whether its own name gave the role. Otherwise its heading can change it.
    is_role_named: bool
    read_content: Callable[[], bytes] | None = None
    pages: FilePages = field(default_factory=FilePages)


def describe_attachment(attachment: Attachment) -> SourceFile:
    role = classify_attachment(attachment.title, attachment.type)
    is_named = role is not None and role is classify_name(attachment.title)
    return SourceFile(attachment, None, role or FileRole.ANNEX, is_named)


def open_attachment(downloader: AttachmentDownloader, file: SourceFile) -> list[SourceFile]:
    """Download the attachment, and return it or, for an archive, its files."""
    url = file.attachment.url
    if url is None or not downloader.can_download(url):
        file.pages.reason = UnreadReason.LINK_ONLY
        return [file]
    try:
        content = downloader.download(url)
    except DomainError as error:
        reasons = (r for kind, r in REASONS_BY_DOWNLOAD_ERROR.items() if isinstance(error, kind))
        file.pages.reason = next(reasons, UnreadReason.LINK_ONLY)
        return [file]
    if is_archive(file.attachment.title, detect_file_type(content)):
        return _list_entry_files(file, content)
    file.read_content = lambda: content
    return [file]


def _list_entry_files(archive: SourceFile, content: bytes) -> list[SourceFile]:
    listing = list_archive(content)
    entries = [entry for entry in listing.entries if not is_archive(entry.name, entry.file_type)]
    has_edital = any(
        is_supported(entry.file_type) and _classify_entry(entry.name) is FileRole.EDITAL
        for entry in entries
    )
    unnamed_role = (
        FileRole.ANNEX if has_edital and archive.role is FileRole.EDITAL else archive.role
    )

    def describe_entry(name: str | None, default_role: FileRole) -> SourceFile:
        role = _classify_entry(name) if name else None
        return SourceFile(archive.attachment, name, role or default_role, role is not None)

    files = []
    for entry in entries:
        if is_supported(entry.file_type):
            file = describe_entry(entry.name, unnamed_role)
            file.read_content = entry.read_content
        else:
            # A spreadsheet or a drawing is no edital, whatever its name, beside one that is read.
            file = describe_entry(entry.name, FileRole.ANNEX)
            if has_edital and file.role is FileRole.EDITAL:
                file.role = FileRole.ANNEX
            file.pages.reason = UnreadReason.UNSUPPORTED_FORMAT
        files.append(file)
    listed_names = {entry.name for entry in listing.entries}
    for name, reason in listing.omissions.items():
        # The unlisted rest of an archive can hold anything, an amendment included.
        is_archive_rest = name is None or name in listed_names
        files.append(describe_entry(name, archive.role if is_archive_rest else unnamed_role))
        files[-1].pages.reason = reason
    if not files:
        archive.pages.reason = UnreadReason.DAMAGED
    return files or [archive]


def _classify_entry(entry_name: str) -> FileRole | None:
    return classify_name(re.split(r"[/\\]", entry_name)[-1])
