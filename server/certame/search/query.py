"""The syntax of searches and rule keywords.

Words must all occur, `"quoted words"` must be adjacent, `ou` separates alternatives, and `-word`
or `-"quoted words"` excludes a notice from every alternative. Any text parses.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

from certame.core.text import normalize_word
from certame.notices.search_vector import build_pair_lexeme, split_words

MAX_QUERY_LENGTH = 200
OR_OPERATORS = frozenset({"ou", "or"})
# Phone keyboards replace quotes and hyphens with typographic ones.
PUNCTUATION_TABLE = str.maketrans("“”„«»‐‑–—−", '"""""-----')
CHUNK_PATTERN = re.compile(r'(?P<minus>(?<!\S)-)?(?:"(?P<quoted>[^"]*)"?|(?P<bare>[^\s"]+))')
INCH_MARK_PATTERN = re.compile(r'(?<=\d)"')

# The normalized tokens of a word, or of a phrase.
Term = tuple[str, ...]


class Chunk(NamedTuple):
    """A quoted phrase, or the text between two spaces."""

    text: str
    is_quoted: bool
    # The offset of `text` in the query.
    start: int

    def list_word_groups(self) -> list[tuple[str, ...]]:
        """Return the words of each term, as `split_words` writes them."""
        words = tuple(split_words(self.text))
        # The parts of a number such as 10/2027 mean nothing apart.
        if words and (self.is_quoted or all(word.isdigit() for word in words)):
            return [words]
        return [(word,) for word in words]


@dataclass(frozen=True)
class SearchQuery:
    # A notice matches when it has every term of one alternative, and no exclusion.
    alternatives: tuple[tuple[Term, ...], ...]
    exclusions: tuple[Term, ...]

    @property
    def is_empty(self) -> bool:
        return not self.alternatives and not self.exclusions


def split_query(text: str) -> tuple[list[list[Chunk]], list[Chunk]]:
    """Return the chunks of each alternative, and the excluded chunks."""
    text = text.translate(PUNCTUATION_TABLE)
    if text.count('"') % 2:
        text = INCH_MARK_PATTERN.sub(" ", text, count=1)
    alternatives: list[list[Chunk]] = [[]]
    exclusions: list[Chunk] = []
    for match in CHUNK_PATTERN.finditer(text):
        group = "bare" if match["bare"] else "quoted"
        chunk = Chunk(match[group], group == "quoted", match.start(group))
        if match[0].lower() in OR_OPERATORS:
            alternatives.append([])
        else:
            (exclusions if match["minus"] else alternatives[-1]).append(chunk)
    return alternatives, exclusions


def parse_query(text: str) -> SearchQuery:
    chunk_lists, excluded_chunks = split_query(text)
    alternatives = (
        tuple(build_term(words) for chunk in chunks for words in chunk.list_word_groups())
        for chunks in chunk_lists
    )
    exclusions = (build_term(split_words(chunk.text)) for chunk in excluded_chunks)
    return SearchQuery(tuple(filter(None, alternatives)), tuple(filter(None, exclusions)))


def build_term(words: Sequence[str]) -> Term:
    return tuple(map(normalize_word, words))


def list_lexemes(term: Term) -> list[str]:
    """Return the lexeme of a word, or the consecutive pair lexemes of a phrase."""
    return [build_pair_lexeme(*pair) for pair in pairwise(term)] or [term[0]]


def list_spellings(terms: Sequence[Term]) -> list[list[Term]]:
    """Return, for each term, the terms that satisfy it: itself, or it joined to a neighbor."""
    spellings = [[term] for term in terms]
    for index, (first, second) in enumerate(pairwise(terms)):
        if len(first) == len(second) == 1:
            joined = (build_pair_lexeme(first[0], second[0]),)
            spellings[index].append(joined)
            spellings[index + 1].append(joined)
    return spellings
