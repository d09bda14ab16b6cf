"""Reads the pages of one file, in any supported format, within a budget of pages and time."""

import time
from collections.abc import Callable
from dataclasses import dataclass, field

from certame.attachments.conversion import convert_to_pdf
from certame.attachments.file_types import CONVERTIBLE_TYPES, PDF, FileType, detect_file_type
from certame.core.ocr import (
    IMAGE_EXTENSIONS,
    PageText,
    is_garbled,
    needs_ocr,
    recognize_page,
    recognize_photo,
)
from certame.core.pdf_text import inspect_pdf
from certame.core.unreadable_files import UnreadableFileError, UnreadReason

MAX_STAMP_LENGTH = 300
SCAN_IMAGE_SHARE = 0.8

# Receives the number of pages that OCR has finished, and the number that need it.
OcrListener = Callable[[int, int], None]


@dataclass
class ReadingBudget:
    page_count: int
    seconds: float

    @property
    def is_exhausted(self) -> bool:
        return self.page_count <= 0 or self.seconds <= 0


@dataclass
class FilePages:
    page_count: int = 0
    # By page number. A page that could not be read is absent.
    texts: dict[int, PageText] = field(default_factory=dict)
    # Why pages are absent.
    reason: UnreadReason | None = None


def is_supported(file_type: FileType) -> bool:
    return file_type in (PDF, *CONVERTIBLE_TYPES) or file_type.extension in IMAGE_EXTENSIONS


def read_file_pages(content: bytes, budget: ReadingBudget, on_ocr: OcrListener) -> FilePages:
    """Read `content`, and subtract the pages and the time that it took from `budget`."""
    end_time = time.monotonic() + budget.seconds
    file_type = detect_file_type(content)
    try:
        if not is_supported(file_type):
            pages = FilePages(reason=UnreadReason.UNSUPPORTED_FORMAT)
        elif file_type.extension in IMAGE_EXTENSIONS:
            pages = _read_image(content, file_type, on_ocr)
        else:
            pages = _read_document(content, file_type, budget.page_count, end_time, on_ocr)
    except UnreadableFileError as error:
        pages = FilePages(reason=error.reason)
    budget.page_count -= pages.page_count
    budget.seconds = end_time - time.monotonic()
    return pages


def _read_image(content: bytes, file_type: FileType, on_ocr: OcrListener) -> FilePages:
    on_ocr(0, 1)
    # A TIFF file can have more pages, and only its first is read.
    reason = UnreadReason.UNSUPPORTED_FORMAT if file_type.extension == "tif" else None
    return FilePages(1, {1: recognize_photo(content)}, reason)


def _read_document(
    content: bytes, file_type: FileType, max_page_count: int, end_time: float, on_ocr: OcrListener
) -> FilePages:
    is_converted = file_type != PDF
    if is_converted:
        content = convert_to_pdf(content, file_type)
    # The detection relies on LibreOffice, which writes each formatted run as its own object.
    pdf = inspect_pdf(content, max_page_count=max_page_count, omits_struck_text=is_converted)
    pages = FilePages(pdf.page_count)
    if pdf.page_count > max_page_count:
        pages.reason = UnreadReason.OVER_LIMIT
    ocr_indexes = []
    for index, page in enumerate(pdf.pages):
        is_ocr_needed = needs_ocr(page)
        if is_ocr_needed:
            ocr_indexes.append(index)
        # The text beside a picture is kept even if OCR fails.
        if not is_ocr_needed or (page.image_share < SCAN_IMAGE_SHARE and _is_body_text(page.text)):
            pages.texts[index + 1] = PageText(page.text)
    has_body_text = any(page.text.strip() for page in pages.texts.values())
    for finished_count, index in enumerate(ocr_indexes):
        if time.monotonic() > end_time:
            pages.reason = UnreadReason.OVER_LIMIT
            break
        on_ocr(finished_count, len(ocr_indexes))
        try:
            text = recognize_page(content, index, pdf.pages[index])
        except UnreadableFileError as error:
            pages.reason = pages.reason or error.reason
            if error.reason is UnreadReason.PROGRAM_MISSING:
                break
        else:
            pages.texts[index + 1] = text
            has_body_text |= text.is_ocr or _is_body_text(text.text)
    if not has_body_text:
        return FilePages(pdf.page_count, reason=pages.reason or UnreadReason.ILLEGIBLE)
    return pages


def _is_body_text(text: str) -> bool:
    """Return whether the text layer of a page with pictures is more than a stamp."""
    return len(text) > MAX_STAMP_LENGTH and not is_garbled(text)
