import re
import unicodedata

from sqlalchemy.orm import Session

from certame.attachments.archives import ArchiveEntry, get_archive_entry, list_archive_entries
from certame.attachments.errors import AttachmentNotDownloadableError
from certame.attachments.file_types import ZIP, FileType, detect_file_type
from certame.attachments.schemas import AttachmentContents, AttachmentFile
from certame.core.errors import NotFoundError
from certame.core.ports.attachments import AttachmentDownloader
from certame.notices.schemas import Attachment
from certame.notices.service import get_notice
from certame.notices.tenders import get_listed_notice

MAX_FILE_NAME_LENGTH = 100
UNSAFE_NAME_PATTERN = re.compile(r"[^\w .,()-]+")
# Portals add an extension that is often wrong, such as a ZIP titled edital.pdf.
EXTENSION_PATTERN = re.compile(r"\.(pdf|zip|rar|7z|docx?|xlsx?|od[st]|rtf|jpe?g|png)$", re.I)
# These formats are ZIP files whose first bytes do not always identify them.
ZIP_BASED_NAME_PATTERN = re.compile(r"\.(docx|xls[xm]|pptx|od[pst]|kmz)$", re.I)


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
    file, content = read_file(downloader, attachment, entry_name=None)
    entries = list_archive_entries(content) if file.file_name.endswith(".zip") else []
    return AttachmentContents(file=file, entries=list(map(_describe_entry, entries)))


def read_file(
    downloader: AttachmentDownloader, attachment: Attachment, entry_name: str | None
) -> tuple[AttachmentFile, bytes]:
    """Download `attachment`, and return it or its ZIP entry `entry_name`."""
    if attachment.url is None:
        raise AttachmentNotDownloadableError(None)
    content = downloader.download(attachment.url)
    if entry_name is not None:
        entry = get_archive_entry(content, entry_name)
        return _describe_entry(entry), entry.read_content()
    return _describe_file(None, attachment.title, detect_file_type(content), len(content)), content


def _describe_entry(entry: ArchiveEntry) -> AttachmentFile:
    base_name = entry.name.rpartition("/")[2]
    return _describe_file(entry.name, base_name, entry.file_type, entry.info.file_size)


def _describe_file(
    entry_name: str | None, title: str, file_type: FileType, size_bytes: int
) -> AttachmentFile:
    return AttachmentFile(
        entry_name=entry_name,
        file_name=_build_file_name(title, file_type),
        media_type=file_type.media_type,
        size_bytes=size_bytes,
    )


def _build_file_name(title: str, file_type: FileType) -> str:
    name = (
        UNSAFE_NAME_PATTERN.sub("-", unicodedata.normalize("NFC", title)).strip(" .-") or "arquivo"
    )
    if file_type.extension is None or (file_type == ZIP and ZIP_BASED_NAME_PATTERN.search(name)):
        return name[-MAX_FILE_NAME_LENGTH:]
    return f"{EXTENSION_PATTERN.sub('', name)[:MAX_FILE_NAME_LENGTH]}.{file_type.extension}"
