"""Splits a text into content words, each with the connective that precedes it."""

import re
from enum import Enum, auto
from functools import cache, lru_cache
from typing import NamedTuple

from certame.classification.taxonomy import expand_phrases, load_grammar
from certame.core.text import STOP_WORDS, fold_accents, normalize_word

LEXEME_PATTERN = re.compile(r"[a-z0-9]+|,(?!\d)|[;+(:/–]|(?<=\s)-|[-.](?=\s)")
NOISE_PATTERN = re.compile(
    r"^\s*\[[^\]]{0,60}\]"  # A portal's name in brackets.
    r"|\((?:s|es|is|as?|oes)\)"  # The optional plural of "empresa(s)".
    r"|\bsem [^,.;]{0,50}exclusiva(?: de mao.de.obras?)?"  # "Sem dedicação exclusiva".
)


class Link(Enum):
    NONE = auto()
    OF = auto()
    FOR = auto()
    WITH = auto()
    IN = auto()
    AND = auto()
    # Punctuation that separates the members of a list but may also occur inside a phrase.
    DASH = auto()


LINK_BY_LEXEME = {
    **dict.fromkeys(["de", "da", "do", "das", "dos"], Link.OF),
    **dict.fromkeys(["para", "p", "pra", "ao", "aos"], Link.FOR),
    **dict.fromkeys(["com", "c", "sem"], Link.WITH),
    **dict.fromkeys(["em", "na", "no", "nas", "nos", "por", "pela", "pelo"], Link.IN),
    **dict.fromkeys(["e", "ou", ",", ";", "+"], Link.AND),
    **dict.fromkeys(["(", ":", "/", "-", "–", "."], Link.DASH),
}
LIST_LINKS = (Link.AND, Link.DASH)


class Token(NamedTuple):
    key: str
    link: Link


def tokenize_text(text: str) -> list[Token]:
    """Return the content words of `text`, without numbers and the grammar's filler words."""
    tokens: list[Token] = []
    link = Link.NONE
    is_after_filler = False
    folded_text = fold_accents(text.replace("´", "")).replace("bem como", ",")
    for lexeme in LEXEME_PATTERN.findall(NOISE_PATTERN.sub("", folded_text)):
        if next_link := LINK_BY_LEXEME.get(lexeme):
            link = _merge_links(link, next_link, is_after_filler)
            is_after_filler = False
        elif key := _get_content_key(lexeme):
            tokens.append(Token(key, link))
            link, is_after_filler = Link.NONE, False
        else:
            is_after_filler = True
    return tokens


def _merge_links(link: Link, next_link: Link, is_after_filler: bool) -> Link:
    if link is Link.NONE or next_link is Link.FOR:
        return next_link
    if link not in LIST_LINKS or next_link is Link.DASH:
        return link
    # "e de pintura" continues a list; in "e corretiva de veículos" the "e" joined fillers.
    return link if next_link is Link.OF and not is_after_filler else next_link


@lru_cache(maxsize=100_000)
def _get_content_key(word: str) -> str | None:
    key = normalize_word(word)
    return None if word in STOP_WORDS or word.isdigit() or key in _load_filler_keys() else key


@cache
def _load_filler_keys() -> frozenset[str]:
    words = expand_phrases(load_grammar()["fillers"])
    return frozenset(normalize_word(fold_accents(word)) for word in words)
