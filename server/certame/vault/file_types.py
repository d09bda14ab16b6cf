import os
import re
from dataclasses import dataclass
from typing import BinaryIO

from certame.core.body_limit import MAX_FILE_BYTES
from certame.core.errors import TooLargeError, UnsupportedMediaTypeError

PDF_MIME = "application/pdf"
HEADER_BYTES = 1024
SIGNATURES_BY_MIME = {
    # Some issuers' web servers put a byte order mark or blank lines before the PDF header.
    PDF_MIME: re.compile(rb"(?:\xef\xbb\xbf)?\s*%PDF-"),
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/png": re.compile(rb"\x89PNG\r\n\x1a\n"),
}


@dataclass(frozen=True)
class AcceptedFile:
    source: BinaryIO
    mime: str
    size_bytes: int


def validate_file(source: BinaryIO) -> AcceptedFile:
    """Check the size of `source`, and its type by content. The declared type is ignored."""
    size_bytes = source.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise TooLargeError(
            "payload_too_large",
            f"file has {size_bytes} bytes; the limit is {MAX_FILE_BYTES >> 20} MB.",
        )
    source.seek(0)
    header = source.read(HEADER_BYTES)
    source.seek(0)
    for mime, signature in SIGNATURES_BY_MIME.items():
        if signature.match(header):
            return AcceptedFile(source, mime, size_bytes)
    raise UnsupportedMediaTypeError(
        "unsupported_file_type", "The content of file is not PDF, JPEG or PNG."
    )
