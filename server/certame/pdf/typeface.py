"""The fonts that ship with the server, and the text that they can draw."""

import re
import unicodedata
from functools import cache, lru_cache
from pathlib import Path

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"
FONT_DIRECTORY = Path(__file__).parent / "fonts"
MISSING_CHARACTER = "□"
# Word's bullets, which text pasted from it has in the private use area.
BULLET_CHARACTERS = "\uf0a7\uf0b7\uf0d8\uf0fc"
NON_ASCII_PATTERN = re.compile(r"[^\n -~]")


@cache
def register_fonts() -> frozenset[str]:
    """Register both fonts, and return the characters that they can draw."""
    for name in (REGULAR_FONT, BOLD_FONT):
        pdfmetrics.registerFont(TTFont(name, FONT_DIRECTORY / f"{name}.ttf"))
    pdfmetrics.registerFontFamily(REGULAR_FONT, normal=REGULAR_FONT, bold=BOLD_FONT)
    code_points = pdfmetrics.getFont(REGULAR_FONT).face.charToGlyph
    # ReportLab writes a wrong Unicode mapping for a character above U+FFFF.
    return frozenset(chr(code_point) for code_point in code_points if code_point <= 0xFFFF)


def clean_text(text: str) -> str:
    """Return `text` with only line feeds and characters that the fonts can draw."""
    lines = unicodedata.normalize("NFC", text).replace("\r\n", "\n").replace("\r", "\n")
    return NON_ASCII_PATTERN.sub(lambda match: _convert_character(match[0]), lines)


def wrap_text(text: str, font_name: str, font_size: float, max_width: float) -> list[str]:
    """Return the lines of `text`, cleaned. A word wider than `max_width` is split."""
    space_width = measure_text(" ", font_name, font_size)
    lines: list[str] = []
    for paragraph in clean_text(text).split("\n"):
        line_width = max_width
        for word in filter(None, paragraph.split(" ")):
            for part, width in _split_word(word, font_name, font_size, max_width):
                line_width += space_width + width
                if line_width > max_width:
                    lines.append(part)
                    line_width = width
                else:
                    lines[-1] += f" {part}"
    return lines


def measure_text(text: str, font_name: str, font_size: float) -> float:
    register_fonts()
    return float(pdfmetrics.stringWidth(text, font_name, font_size))


def _split_word(
    word: str, font_name: str, font_size: float, max_width: float
) -> list[tuple[str, float]]:
    """Return the parts of `word` that fit in `max_width`, each with its width."""
    word_width = measure_text(word, font_name, font_size)
    if word_width <= max_width:
        return [(word, word_width)]
    parts = [("", 0.0)]
    for character in word:
        width = measure_text(character, font_name, font_size)
        part, part_width = parts[-1]
        if part and part_width + width > max_width:
            parts.append((character, width))
        else:
            parts[-1] = (part + character, part_width + width)
    return parts


@lru_cache(maxsize=4096)
def _convert_character(character: str) -> str:
    if character in BULLET_CHARACTERS:
        return "•"
    if "\x80" <= character <= "\x9f":
        # Portals store Windows-1252 dashes and quotes as these control characters.
        return character.encode("latin-1").decode("cp1252", errors="ignore")
    if character.isspace() and character != "\xa0":
        return " "
    if unicodedata.category(character) in ("Cc", "Cf") or "\ufe00" <= character <= "\ufe0f":
        return ""
    drawable_characters = register_fonts()
    for candidate in (character, unicodedata.normalize("NFKC", character)):
        if drawable_characters.issuperset(candidate):
            return candidate
    return MISSING_CHARACTER
