from typing import Annotated

from pydantic import StringConstraints

from certame.core.schemas import ResponseModel
from certame.core.unreadable_files import UnreadReason

AttachmentId = Annotated[str, StringConstraints(min_length=1, max_length=200)]
EntryName = Annotated[str, StringConstraints(min_length=1, max_length=1000, strip_whitespace=False)]


class AttachmentFile(ResponseModel):
    # Null for the attachment itself.
    entry_name: str | None
    # Ends in the extension of the detected type.
    file_name: str
    media_type: str
    size_bytes: int
    # Whether the file can be downloaded with `as_pdf`.
    is_convertible: bool = False


class OmittedEntry(ResponseModel):
    # An archive's name, or null for the attachment itself, stands for its unlisted files.
    entry_name: str | None
    reason: UnreadReason


class AttachmentContents(ResponseModel):
    file: AttachmentFile
    # The files inside a ZIP, RAR or 7z attachment.
    entries: list[AttachmentFile]
    omitted_entries: list[OmittedEntry] = []
