"""Repairs text that a publishing system decoded with the wrong character set."""

import re
from functools import cache

import ftfy

from certame.notices.casing import load_spellings

# The first byte of a UTF-8 letter or symbol, read as Windows-1252. ftfy is slow on all other text.
MISREAD_PATTERN = re.compile("[ÂÃâï][^\x00-\x7f]|Ã  ?[a-z]")
# What is left of a character after a conversion that dropped its bytes.
LOST_LETTER = "Ã\\?|\ufffd|\\?"
LOST_LETTER_PATTERN = re.compile(LOST_LETTER)
DAMAGED_WORD_PATTERN = re.compile(rf"(?:{LOST_LETTER}|[^\W\d_])+")
LOST_SYMBOL_PATTERN = re.compile("â\\?[?\x80-\xbf]")
ACCENTED_LETTER_PATTERN = re.compile("[^a-z]")
MIN_KNOWN_LETTER_COUNT = 3


def repair_text(text: str) -> str:
    """Return "aquisição" for "aquisiÃ§Ã£o", and also for "aquisi??o" since it is a known word."""
    if MISREAD_PATTERN.search(text):
        text = ftfy.fix_encoding(text)
    if "?" in text or "\ufffd" in text:
        text = DAMAGED_WORD_PATTERN.sub(_restore_word, LOST_SYMBOL_PATTERN.sub(" ", text))
    return text


def _restore_word(match: re.Match[str]) -> str:
    word = LOST_LETTER_PATTERN.sub("?", match[0])
    letters = word.replace("?", "")
    # A question mark at the end of a word is most likely a real one.
    if match[0].endswith("?") or len(letters) < MIN_KNOWN_LETTER_COUNT:
        return match[0]
    spelling = _load_masked_spellings().get(word.lower())
    if spelling is None:
        return match[0]
    spelling = spelling.upper() if letters.isupper() else spelling
    return "".join(known if old == "?" else old for old, known in zip(word, spelling, strict=False))


@cache
def _load_masked_spellings() -> dict[str, str]:
    """Return the accented words, by their spelling with "?" for each accented letter."""
    words = [word.lower() for word in load_spellings().values() if not word.isascii()]
    return {ACCENTED_LETTER_PATTERN.sub("?", word): word for word in words}
