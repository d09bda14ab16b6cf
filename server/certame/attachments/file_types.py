"""Detects a file's type from its content. Portals send no media type, and often no extension."""

from dataclasses import dataclass

import filetype

HEADER_BYTE_COUNT = 8192
# PDF readers accept the signature anywhere in the first kilobyte.
PDF_SIGNATURE_RANGE = 1024


@dataclass(frozen=True)
class FileType:
    media_type: str
    extension: str | None


PDF = FileType("application/pdf", "pdf")
ZIP = FileType("application/zip", "zip")
UNKNOWN = FileType("application/octet-stream", None)


def detect_file_type(content: bytes) -> FileType:
    """Return the type of the file that starts with `content`."""
    if kind := filetype.guess(content[:HEADER_BYTE_COUNT]):
        return FileType(kind.mime, kind.extension)
    return PDF if b"%PDF-" in content[:PDF_SIGNATURE_RANGE] else UNKNOWN
