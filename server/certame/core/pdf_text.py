"""Text extraction from PDF files that come from outside.

PDFium runs in a child process: it is not thread-safe, and a damaged file can hang or crash it.
"""

import json
import subprocess
import sys
from pathlib import Path

import pypdfium2

# PDFium writes this character in place of a hyphen that ends a line.
LINE_BREAK_HYPHEN = "\ufffe"
MAX_PAGE_LENGTH = 20_000


class UnreadablePdfError(Exception):
    """The file is damaged or encrypted, or reading it exceeded the timeout."""


def extract_page_texts(content: bytes, *, max_page_count: int, timeout_seconds: float) -> list[str]:
    """Return the text of each of the first `max_page_count` pages. A scanned page gives ''."""
    try:
        process = subprocess.run(
            # -P keeps this file's directory out of the child's import path.
            [sys.executable, "-P", Path(__file__), str(max_page_count)],
            input=content,
            capture_output=True,
            timeout=timeout_seconds,
            check=True,
        )
    except subprocess.SubprocessError as error:
        raise UnreadablePdfError(f"PDF extraction failed: {type(error).__name__}.") from error
    page_texts: list[str] = json.loads(process.stdout)
    return page_texts


def _read_page_texts(content: bytes, max_page_count: int) -> list[str]:
    document = pypdfium2.PdfDocument(content)
    page_texts = []
    for index in range(min(len(document), max_page_count)):
        text = document[index].get_textpage().get_text_range()[:MAX_PAGE_LENGTH]
        text = text.replace("\r\n", "\n").replace(LINE_BREAK_HYPHEN, "").replace("\x00", "")
        page_texts.append(text)
    return page_texts


if __name__ == "__main__":
    json.dump(_read_page_texts(sys.stdin.buffer.read(), int(sys.argv[1])), sys.stdout)
