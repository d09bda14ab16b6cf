import os
import re
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from tempfile import TemporaryFile
from typing import BinaryIO

from sqlalchemy.orm import Session

from certame.attachments.archives import (
    ZIP_BASED_NAME_PATTERN,
    ArchiveEntry,
    ArchiveListing,
    is_archive,
    list_archive,
)
from certame.attachments.conversion import convert_to_pdf
from certame.attachments.errors import AttachmentNotDownloadableError
from certame.attachments.file_types import (
    ARCHIVE_TYPES,
    CONVERTIBLE_TYPES,
    HEADER_BYTE_COUNT,
    PDF,
    ZIP,
    FileType,
    detect_file_type,
)
from certame.attachments.schemas import AttachmentContents, AttachmentFile, OmittedEntry
from certame.core.errors import InvalidInputError, NotFoundError
from certame.core.ports.attachments import AttachmentDownloader
from certame.core.programs import Program, is_installed
from certame.core.unreadable_files import UnreadableFileError
from certame.notices.schemas import Attachment
from certame.notices.service import get_notice
from certame.notices.tenders import get_listed_notice

MAX_FILE_NAME_LENGTH = 100
UNSAFE_NAME_PATTERN = re.compile(r"[^\w .,()-]+")
# Portals add an extension that is often wrong, such as a ZIP titled edital.pdf.
EXTENSION_PATTERN = re.compile(r"\.(pdf|zip|rar|7z|docx?|xlsx?|od[st]|rtf|html?|jpe?g|png)$", re.I)

# Only these threads hold a whole file in memory. A semaphore would not bound it, because the
# allocator keeps what each thread has freed.
_reading_threads = ThreadPoolExecutor(2)
_conversion_threads = ThreadPoolExecutor(2)


def get_attachment(session: Session, notice_id: str, attachment_id: str) -> Attachment:
    """Return the file of that notice, which an annotation can cite, or else of the listed one."""
    for load_notice in (get_notice, get_listed_notice):
        for values in load_notice(session, notice_id).attachments:
            if values["id"] == attachment_id:
                return Attachment.model_validate(values)
    raise NotFoundError("attachment", attachment_id)


def inspect_attachment(
    downloader: AttachmentDownloader, attachment: Attachment
) -> AttachmentContents:
    with _open_attachment(downloader, attachment) as source:
        if pdf := _describe_pdf(attachment, source):
            return AttachmentContents(file=pdf, entries=[], omitted_entries=[])
        return _reading_threads.submit(_list_contents, attachment, source).result()


def open_file(
    downloader: AttachmentDownloader, attachment: Attachment, entry_name: str | None, as_pdf: bool
) -> tuple[AttachmentFile, BinaryIO]:
    """Download `attachment`, and open it or its entry `entry_name`.

    With `as_pdf`, a text document is converted.
    """
    source = _open_attachment(downloader, attachment)
    if entry_name is None and (pdf := _describe_pdf(attachment, source)):
        return pdf, source
    with source:
        threads = _conversion_threads if as_pdf else _reading_threads
        return threads.submit(_extract_file, attachment, source, entry_name, as_pdf).result()


def _open_attachment(downloader: AttachmentDownloader, attachment: Attachment) -> BinaryIO:
    if attachment.url is None:
        raise AttachmentNotDownloadableError(None)
    return downloader.open_file(attachment.url)


def _describe_pdf(attachment: Attachment, source: BinaryIO) -> AttachmentFile | None:
    """Return None for another type of file. Only the header is read."""
    is_pdf = detect_file_type(source.read(HEADER_BYTE_COUNT)) == PDF
    size_bytes = source.seek(0, os.SEEK_END)
    source.seek(0)
    return _describe_file(None, attachment.title, PDF, size_bytes) if is_pdf else None


def _list_contents(attachment: Attachment, source: BinaryIO) -> AttachmentContents:
    content = source.read()
    file_type = detect_file_type(content)
    listing = list_archive(content) if is_archive(attachment.title, file_type) else ArchiveListing()
    return AttachmentContents(
        file=_describe_file(None, attachment.title, file_type, len(content)),
        entries=[
            _describe_file(entry.name, entry.name, entry.file_type, entry.member.size_bytes)
            for entry in listing.entries
        ],
        omitted_entries=[
            OmittedEntry(entry_name=name, reason=reason)
            for name, reason in listing.omissions.items()
        ],
    )


def _extract_file(
    attachment: Attachment, source: BinaryIO, entry_name: str | None, as_pdf: bool
) -> tuple[AttachmentFile, BinaryIO]:
    content = source.read()
    try:
        if entry_name is not None:
            content = _get_entry(content, entry_name).read_content()
        file_type = detect_file_type(content)
        if as_pdf and file_type in CONVERTIBLE_TYPES:
            content, file_type = convert_to_pdf(content, file_type), PDF
    except UnreadableFileError as error:
        raise InvalidInputError("attachment_damaged", str(error)) from error
    output = TemporaryFile()  # noqa: SIM115
    output.write(content)
    title = entry_name or attachment.title
    return _describe_file(entry_name, title, file_type, len(content)), output


def _get_entry(content: bytes, entry_name: str) -> ArchiveEntry:
    if detect_file_type(content) in ARCHIVE_TYPES:
        for entry in list_archive(content).entries:
            if entry.name == entry_name:
                return entry
    raise NotFoundError("archive_entry", entry_name)


def _describe_file(
    entry_name: str | None, title: str, file_type: FileType, size_bytes: int
) -> AttachmentFile:
    return AttachmentFile(
        entry_name=entry_name,
        file_name=_build_file_name(title.rpartition("/")[2] if entry_name else title, file_type),
        media_type=file_type.media_type,
        size_bytes=size_bytes,
        is_convertible=file_type in CONVERTIBLE_TYPES and is_installed(Program.LIBREOFFICE),
    )


def _build_file_name(title: str, file_type: FileType) -> str:
    name = (
        UNSAFE_NAME_PATTERN.sub("-", unicodedata.normalize("NFC", title)).strip(" .-") or "arquivo"
    )
    if file_type.extension is None or (file_type == ZIP and ZIP_BASED_NAME_PATTERN.search(name)):
        return name[-MAX_FILE_NAME_LENGTH:]
    return f"{EXTENSION_PATTERN.sub('', name)[:MAX_FILE_NAME_LENGTH]}.{file_type.extension}"
