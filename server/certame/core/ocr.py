"""Reads images, and the PDF pages whose text layer is missing or garbled, with Tesseract."""

import csv
import re
from contextlib import suppress
from dataclasses import dataclass
from itertools import groupby
from statistics import fmean

import filetype

from certame.core.pdf_text import PdfPage, inspect_pdf, render_page
from certame.core.programs import Program, create_working_directory, run_program
from certame.core.text import STOP_WORDS, fold_words
from certame.core.unreadable_files import UnreadableFileError, UnreadReason

IMAGE_EXTENSIONS = ("jpg", "png", "tif", "webp")
TIMEOUT_SECONDS = 60
MIN_CONFIDENCE = 65
MIN_NEW_WORD_COUNT = 4
MIN_NEW_WORD_SHARE = 0.2
MAX_BLANK_INK_SHARE = 0.02
LIGHT_PIXEL_VALUES = bytes(range(160, 256))
# Control characters, the private use area and the replacement character.
UNMAPPED_CHARACTER_PATTERN = re.compile(r"[\x01-\x08\x0e-\x1f\x80-\x9f\ue000-\uf8ff\ufffd]")


@dataclass(frozen=True)
class PageText:
    text: str
    is_ocr: bool = False


@dataclass(frozen=True)
class Recognition:
    text: str
    # The mean over the words, from 0 to 100.
    confidence: float


def extract_document_text(content: bytes, *, max_page_count: int) -> str:
    """Return the text of an image or of a PDF's first pages, without what OCR cannot read.

    A damaged PDF raises UnreadableFileError.
    """
    if filetype.guess_extension(content) in IMAGE_EXTENSIONS:
        with suppress(UnreadableFileError):
            return _recognize_image(content).text
        return ""
    page_texts = []
    for index, page in enumerate(inspect_pdf(content, max_page_count=max_page_count).pages):
        text = page.text
        if needs_ocr(page):
            with suppress(UnreadableFileError):
                text = recognize_page(content, index, page).text
        page_texts.append(text)
    return "\n".join(page_texts)


def needs_ocr(page: PdfPage) -> bool:
    """Return whether the page may show text that its text layer lacks."""
    # A scan often has a stamp in its text layer. Text drawn as outlines is one path a letter.
    is_picture = page.image_share > (0.05 if len(page.text) < 200 else 0.25)
    return is_picture or page.path_count > 500 or is_garbled(page.text)


def is_garbled(text: str) -> bool:
    if len(UNMAPPED_CHARACTER_PATTERN.findall(text)) > len(text) * 0.1:
        return True
    # A font with a wrong character map gives ordinary characters that spell no Portuguese.
    words = [word for word in fold_words(text).split() if len(word) > 1 and word.isalpha()]
    letters = "".join(words)
    vowel_count = sum(map(letters.count, "aeiou"))
    stop_word_count = sum(word in STOP_WORDS for word in words)
    return (
        (len(letters) > 40 and vowel_count < len(letters) * 0.33)
        or (len(words) > 150 and stop_word_count < len(words) * 0.02)
        or (len(text) > 500 and len(letters) < len(re.findall(r"[^\w\s.,/_-]", text)))
    )


def recognize_page(content: bytes, page_index: int, page: PdfPage) -> PageText:
    """Return the text of a PDF page by OCR, or its text layer if the page shows nothing more."""
    image = render_page(content, page_index)
    recognition = _recognize_image(image)
    words = {word for word in fold_words(recognition.text).split() if len(word) > 2}
    new_words = words - set(fold_words(page.text).split())
    if len(new_words) >= max(MIN_NEW_WORD_COUNT, len(words) * MIN_NEW_WORD_SHARE):
        return _accept_recognition(recognition)
    ink_share = len(image.translate(None, LIGHT_PIXEL_VALUES)) / len(image)
    # Ink that is neither recognized nor explained by the text layer is an illegible scan.
    if len(words) < 40 and ink_share > MAX_BLANK_INK_SHARE:
        raise UnreadableFileError(UnreadReason.ILLEGIBLE, f"Page {page_index + 1} has no words.")
    return PageText(page.text)


def recognize_photo(content: bytes) -> PageText:
    """Return the text of `content`, whose type must be one of IMAGE_EXTENSIONS."""
    return _accept_recognition(_recognize_image(content))


def _accept_recognition(recognition: Recognition) -> PageText:
    if recognition.confidence < MIN_CONFIDENCE:
        detail = f"OCR confidence {recognition.confidence:.0f} is below {MIN_CONFIDENCE}."
        raise UnreadableFileError(UnreadReason.ILLEGIBLE, detail)
    return PageText(recognition.text, is_ocr=True)


def _recognize_image(image: bytes) -> Recognition:
    upright = _run_tesseract(image, segmentation_mode=3)
    if upright.confidence >= MIN_CONFIDENCE:
        return upright
    # Mode 1 first detects the page's rotation, which takes half as long again.
    rotated = _run_tesseract(image, segmentation_mode=1)
    return max(upright, rotated, key=lambda recognition: recognition.confidence)


def _run_tesseract(image: bytes, segmentation_mode: int) -> Recognition:
    """`image` must have an image's signature: Tesseract reads any other file as a list of paths."""
    arguments = ["image", "stdout", "-l", "por", "--psm", str(segmentation_mode)]
    arguments += ["-c", "tessedit_create_tsv=1", "-c", "tessedit_page_number=0"]
    with create_working_directory() as directory:
        (directory / "image").write_bytes(image)
        result = run_program(
            Program.TESSERACT, arguments, directory, timeout_seconds=TIMEOUT_SECONDS
        )
    if not result.is_successful:
        raise UnreadableFileError(UnreadReason.ILLEGIBLE, "Tesseract failed or reached a limit.")
    rows = csv.DictReader(
        result.output.decode().splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE
    )
    words = [row for row in rows if row["text"].strip()]
    lines = groupby(words, key=lambda word: (word["block_num"], word["par_num"], word["line_num"]))
    return Recognition(
        text="\n".join(" ".join(word["text"] for word in line) for _, line in lines),
        confidence=fmean([float(word["conf"]) for word in words] or [0]),
    )
