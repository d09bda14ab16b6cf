"""Text extraction from PDF files that come from outside.

PDFium runs in a child process: it is not thread-safe, and a damaged file can hang or crash it.
"""

import subprocess
import sys
from pathlib import Path

from pydantic import BaseModel

from certame.core.unreadable_files import UnreadableFileError, UnreadReason

CHILD_SCRIPT_PATH = Path(__file__).with_name("pdf_process.py")
TIMEOUT_SECONDS = 30


class UnreadablePdfError(UnreadableFileError):
    """The file is damaged or encrypted, or reading it exceeded the timeout."""


class PdfPage(BaseModel):
    # The text layer, which is empty on a scanned page.
    text: str
    # Both are 0 on a page with much text.
    image_share: float
    path_count: int


class PdfContents(BaseModel):
    page_count: int
    pages: list[PdfPage]


def inspect_pdf(
    content: bytes,
    *,
    max_page_count: int,
    timeout_seconds: float = TIMEOUT_SECONDS,
    omits_struck_text: bool = False,
) -> PdfContents:
    """Return the number of pages, and the first `max_page_count` of them."""
    command = "inspect-unstruck" if omits_struck_text else "inspect"
    output = _run_child_process(content, [command, str(max_page_count)], timeout_seconds)
    return PdfContents.model_validate_json(output)


def extract_page_texts(content: bytes, *, max_page_count: int, timeout_seconds: float) -> list[str]:
    """Return the text of each of the first `max_page_count` pages. A scanned page gives ''."""
    contents = inspect_pdf(content, max_page_count=max_page_count, timeout_seconds=timeout_seconds)
    return [page.text for page in contents.pages]


def render_page(content: bytes, page_index: int) -> bytes:
    """Return the page as a grayscale PGM image."""
    return _run_child_process(content, ["render", str(page_index)], TIMEOUT_SECONDS)


def _run_child_process(content: bytes, arguments: list[str], timeout_seconds: float) -> bytes:
    try:
        return subprocess.run(
            # -P keeps the script's directory out of the child's import path.
            [sys.executable, "-P", CHILD_SCRIPT_PATH, *arguments],
            input=content,
            capture_output=True,
            timeout=timeout_seconds,
            check=True,
        ).stdout
    except subprocess.SubprocessError as error:
        is_timeout = isinstance(error, subprocess.TimeoutExpired)
        reason = UnreadReason.OVER_LIMIT if is_timeout else UnreadReason.DAMAGED
        detail = f"PDF extraction failed: {type(error).__name__}."
        raise UnreadablePdfError(reason, detail) from error
