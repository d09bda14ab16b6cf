"""Converts text documents to PDF with LibreOffice, so that every document has pages."""

import re
import shutil
from functools import lru_cache
from pathlib import Path

import nh3
from charset_normalizer import from_bytes

from certame.attachments.file_types import DOC, DOCX, HTML, ODT, RTF, FileType
from certame.core.programs import Program, create_working_directory, run_program
from certame.core.unreadable_files import UnreadableFileError, UnreadReason

TIMEOUT_SECONDS = 60
CACHED_CONVERSION_COUNT = 4
# Turns off macros and the loading of linked content.
SETTINGS_PATH = Path(__file__).with_name("libreoffice_settings.xcu")
# Naming the filter keeps LibreOffice from opening the file as another format.
IMPORT_FILTERS = {
    DOC: "MS Word 97",
    DOCX: "MS Word 2007 XML",
    ODT: "writer8",
    RTF: "Rich Text Format",
    HTML: "HTML (StarWriter)",
}
RTF_FIELD_PATTERN = re.compile(rb"(?:\\\*\s*)?\\fldinst")
# No attribute that can hold an address is kept.
HTML_ATTRIBUTES = {
    "*": {"align"},
    "ol": {"start", "type"},
    "table": {"border"},
    "td": {"colspan", "rowspan"},
    "th": {"colspan", "rowspan"},
}


@lru_cache(CACHED_CONVERSION_COUNT)
def convert_to_pdf(content: bytes, file_type: FileType) -> bytes:
    with create_working_directory() as directory:
        input_path = directory / f"document.{file_type.extension}"
        input_path.write_bytes(_remove_links(content, file_type))
        # A new profile for each run lets several run at once.
        settings_directory = directory / "profile" / "user"
        settings_directory.mkdir(parents=True)
        shutil.copy(SETTINGS_PATH, settings_directory / "registrymodifications.xcu")
        arguments = [
            f"-env:UserInstallation={settings_directory.parent.as_uri()}",
            *("--headless", "--norestore", f"--infilter={IMPORT_FILTERS[file_type]}"),
            *("--convert-to", "pdf:writer_pdf_Export", input_path.name),
        ]
        result = run_program(
            Program.LIBREOFFICE, arguments, directory, timeout_seconds=TIMEOUT_SECONDS
        )
        output_path = input_path.with_suffix(".pdf")
        if not (result.is_successful and output_path.exists()):
            detail = f"LibreOffice could not convert the {file_type.extension} file."
            raise UnreadableFileError(UnreadReason.DAMAGED, detail)
        return output_path.read_bytes()


def _remove_links(content: bytes, file_type: FileType) -> bytes:
    """Remove the links that LibreOffice follows whatever its settings."""
    if file_type == RTF:
        # An INCLUDEPICTURE field reads a local file. Without its instruction, a field shows the
        # result that was saved with it.
        return RTF_FIELD_PATTERN.sub(rb"\\*\\ignored", content)
    return _sanitize_html(content) if file_type == HTML else content


def _sanitize_html(content: bytes) -> bytes:
    markup = str(from_bytes(content, cp_isolation=["utf_8", "cp1252"]).best() or "")
    body = nh3.clean(
        markup,
        tags=nh3.ALLOWED_TAGS - {"a", "img"},
        clean_content_tags={"script", "style", "title"},
        attributes=HTML_ATTRIBUTES,
    )
    return f'<!DOCTYPE html><html><head><meta charset="utf-8"></head><body>{body}'.encode()
