"""Locates the terms of a query in display text."""

import re
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

from certame.notices.search_vector import COMPOUND_PREFIX_PATTERN, build_pair_lexeme, split_tokens
from certame.search.query import SearchQuery, Term, list_lexemes, list_spellings
from certame.search.schemas import TextRange

WORD_PATTERN = re.compile(
    rf"(?:{COMPOUND_PREFIX_PATTERN.pattern})?(?:[^\W_]|[\u0300-\u036f])+", re.IGNORECASE
)


class Token(NamedTuple):
    key: str
    start: int
    end: int


@dataclass(frozen=True)
class Highlights:
    ranges: list[TextRange]
    # Where each term that the text has first occurs.
    offsets_by_term: dict[Term, int]

    @property
    def found_terms(self) -> set[Term]:
        return set(self.offsets_by_term)


def find_highlights(text: str, query: SearchQuery) -> Highlights:
    tokens = _locate_tokens(text) if query.alternatives else []
    keys = [token.key for token in tokens]
    pair_lexemes = list(map(build_pair_lexeme, keys, keys[1:]))
    token_indexes: set[int] = set()
    offsets_by_term: dict[Term, int] = {}
    for terms in query.alternatives:
        for term, spellings in zip(terms, list_spellings(terms), strict=True):
            for spelling in spellings:
                if indexes := _find_token_indexes(keys, pair_lexemes, list_lexemes(spelling)):
                    token_indexes |= indexes
                    offsets_by_term.setdefault(term, tokens[min(indexes)].start)
    return Highlights(_merge_ranges(tokens, token_indexes), offsets_by_term)


def _locate_tokens(text: str) -> list[Token]:
    return [
        Token(key, *match.span())
        for match in WORD_PATTERN.finditer(text)
        for key in _normalize_word(match[0])
    ]


_normalize_word = lru_cache(maxsize=50_000)(split_tokens)


def _find_token_indexes(keys: list[str], pair_lexemes: list[str], lexemes: list[str]) -> set[int]:
    indexes = {index for index, key in enumerate(keys) if [key] == lexemes}
    for index in range(len(pair_lexemes)):
        if pair_lexemes[index : index + len(lexemes)] == lexemes:
            indexes.update(range(index, index + len(lexemes) + 1))
    return indexes


def _merge_ranges(tokens: list[Token], token_indexes: set[int]) -> list[TextRange]:
    ranges: list[TextRange] = []
    for index in sorted(token_indexes):
        if index - 1 in token_indexes:
            ranges[-1].end = tokens[index].end
        else:
            ranges.append(TextRange(start=tokens[index].start, end=tokens[index].end))
    return ranges
