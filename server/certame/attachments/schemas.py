from typing import Annotated

from pydantic import StringConstraints

from certame.core.schemas import ResponseModel

AttachmentId = Annotated[str, StringConstraints(min_length=1, max_length=200)]
EntryName = Annotated[str, StringConstraints(min_length=1, max_length=1000, strip_whitespace=False)]


class AttachmentFile(ResponseModel):
    # Null for the attachment itself.
    entry_name: str | None
    # Ends in the extension of the detected type.
    file_name: str
    media_type: str
    size_bytes: int


class AttachmentContents(ResponseModel):
    file: AttachmentFile
    # The files inside a ZIP attachment.
    entries: list[AttachmentFile]
