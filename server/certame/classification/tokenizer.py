"""Splits a text into content words, each with the connective that precedes it."""

import re
from enum import IntEnum, auto
from functools import cache, lru_cache
from typing import NamedTuple

from certame.classification.taxonomy import expand_phrases, load_grammar
from certame.core.text import STOP_WORDS, fold_accents, normalize_word

LEXEME_PATTERN = re.compile(r"[a-z0-9]+|,(?!\d)|[;+(:/–]|(?<=\s)-|[-.](?=\s)")
PORTAL_PREFIX_PATTERN = re.compile(r"\s*\[[^\]]{0,60}\]")
NOISE_PATTERN = re.compile(
    r"\((?:s|es|is|as?|oes)\)"  # The optional plural of "empresa(s)".
    r"|sem [^,.;]{0,50}exclusiva(?: de mao.de.obras?)?"  # "Sem dedicação exclusiva".
)


class Link(IntEnum):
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
    # Whether a comma and "de" precede the word, as in "locação, sem motorista, de vans".
    follows_aside: bool = False


def tokenize_text(text: str) -> list[Token]:
    """Return the content words of `text`, without numbers and the grammar's filler words."""
    tokens: list[Token] = []
    link = Link.NONE
    is_after_filler = follows_aside = False
    previous_lexeme = ""
    for lexeme in LEXEME_PATTERN.findall(_clean_text(text)):
        if next_link := LINK_BY_LEXEME.get(lexeme):
            link = _merge_links(link, next_link, is_after_filler)
            is_after_filler = False
            follows_aside = previous_lexeme == "," and next_link is Link.OF
        elif token := _build_token(lexeme, link, follows_aside):
            tokens.append(token)
            link, is_after_filler, follows_aside = Link.NONE, False, False
        else:
            is_after_filler = True
        previous_lexeme = lexeme
    return tokens


def _clean_text(text: str) -> str:
    folded_text = fold_accents(text.replace("´", "")).replace("bem como", ",")
    # The preposition of "em geral" would end a list: "ferragens em geral e tintas".
    folded_text = folded_text.replace(" em geral", "")
    if prefix := PORTAL_PREFIX_PATTERN.match(folded_text):
        folded_text = folded_text[prefix.end() :]
    return NOISE_PATTERN.sub("", folded_text)


def _merge_links(link: Link, next_link: Link, is_after_filler: bool) -> Link:
    if link is Link.NONE or next_link is Link.FOR:
        return next_link
    if link not in LIST_LINKS or next_link is Link.DASH:
        return link
    # "e de pintura" continues a list; in "e corretiva de veículos" the "e" joined fillers.
    return link if next_link is Link.OF and not is_after_filler else next_link


@lru_cache(maxsize=100_000)
def _build_token(word: str, link: Link, follows_aside: bool) -> Token | None:
    key = normalize_word(word)
    if word in STOP_WORDS or word.isdigit() or key in _load_filler_keys():
        return None
    return Token(key, link, follows_aside)


@cache
def _load_filler_keys() -> frozenset[str]:
    words = expand_phrases(load_grammar()["fillers"])
    return frozenset(normalize_word(fold_accents(word)) for word in words)
