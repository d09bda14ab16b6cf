"""Detects a file's type from its content. Portals send no media type, and often no extension."""

import re
import zlib
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from zipfile import BadZipFile, ZipFile

import filetype

HEADER_BYTE_COUNT = 8192
# PDF readers accept the signature anywhere in the first kilobyte.
PDF_SIGNATURE_RANGE = 1024
ZIP_SIGNATURE = b"PK\x03\x04"
# RuntimeError covers encrypted entries and unsupported ZIP features.
ZIP_ERRORS = (BadZipFile, EOFError, OverflowError, RuntimeError, ValueError, zlib.error)
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
DOC_STREAM_NAME = "WordDocument".encode("utf-16-le")
HTML_PATTERN = re.compile(
    rb"(?:\xef\xbb\xbf)?\s*(?=<).*?<(?:!doctype html|html|meta|body|div|table|p|h1)[\s>]",
    re.IGNORECASE | re.DOTALL,
)


@dataclass(frozen=True)
class FileType:
    media_type: str
    extension: str | None


PDF = FileType("application/pdf", "pdf")
ZIP = FileType("application/zip", "zip")
RAR = FileType("application/x-rar-compressed", "rar")
SEVEN_ZIP = FileType("application/x-7z-compressed", "7z")
DOC = FileType("application/msword", "doc")
DOCX = FileType("application/vnd.openxmlformats-officedocument.wordprocessingml.document", "docx")
XLSX = FileType("application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", "xlsx")
ODT = FileType("application/vnd.oasis.opendocument.text", "odt")
RTF = FileType("application/rtf", "rtf")
HTML = FileType("text/html", "html")
UNKNOWN = FileType("application/octet-stream", None)
ARCHIVE_TYPES = (ZIP, RAR, SEVEN_ZIP)
CONVERTIBLE_TYPES = (DOC, DOCX, ODT, RTF, HTML)


def detect_file_type(content: bytes) -> FileType:
    """Return the type of `content`. Its header is enough, unless `is_container(header)`."""
    header = content[:HEADER_BYTE_COUNT]
    if header.startswith(ZIP_SIGNATURE) and (office_type := _detect_office_type(content)):
        return office_type
    if kind := filetype.guess(header):
        return FileType(kind.mime, kind.extension)
    if header.startswith(OLE_SIGNATURE):
        return DOC if DOC_STREAM_NAME in content else UNKNOWN
    if b"%PDF-" in content[:PDF_SIGNATURE_RANGE]:
        return PDF
    return HTML if HTML_PATTERN.match(header) else UNKNOWN


def is_container(header: bytes) -> bool:
    """Return whether the file has a format that several types share."""
    return header.startswith((ZIP_SIGNATURE, OLE_SIGNATURE))


def _detect_office_type(content: bytes) -> FileType | None:
    """Identify the file by its parts, which not every editor writes in the usual order."""
    with suppress(*ZIP_ERRORS), ZipFile(BytesIO(content)) as archive:
        names = set(archive.namelist())
        if "mimetype" in names:
            with archive.open("mimetype") as file:
                return ODT if file.read(100) == ODT.media_type.encode() else None
        if "[Content_Types].xml" in names:
            if any(name.startswith("word/") for name in names):
                return DOCX
            if "xl/workbook.xml" in names:
                return XLSX
    return None
