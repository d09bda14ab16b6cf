"""Locates the terms of a query in display text."""

import re
from collections import defaultdict
from collections.abc import Iterator, KeysView, Sequence
from dataclasses import dataclass
from functools import lru_cache

from certame.notices.search_vector import COMPOUND_PREFIX_PATTERN, build_pair_lexeme, split_tokens
from certame.search.query import list_lexemes
from certame.search.schemas import TextRange
from certame.search.tsqueries import Operand

WORD_PATTERN = re.compile(
    rf"(?:{COMPOUND_PREFIX_PATTERN.pattern})?(?:[^\W_]+|[\u0300-\u036f])+", re.IGNORECASE
)

_normalize_word = lru_cache(maxsize=50_000)(split_tokens)
_list_name_tokens = lru_cache(maxsize=20_000)(split_tokens)


@dataclass(frozen=True)
class Highlights:
    ranges: list[TextRange]
    # Where each operand that the text has first occurs.
    offsets_by_operand: dict[Operand, int]

    @property
    def found_operands(self) -> KeysView[Operand]:
        return self.offsets_by_operand.keys()


NO_HIGHLIGHTS = Highlights([], {})


class Highlighter:
    def __init__(self, operands: Sequence[Operand]) -> None:
        # A match starts at a token that is its first lexeme, or the first half of that lexeme.
        self._spellings_by_start: dict[str, list[tuple[Operand, list[str]]]] = defaultdict(list)
        for operand in operands:
            for lexemes in map(list_lexemes, operand.terms):
                for length in range(1, len(lexemes[0]) + 1):
                    self._spellings_by_start[lexemes[0][:length]].append((operand, lexemes))

    def find_highlights(self, text: str) -> Highlights:
        words = WORD_PATTERN.finditer(text) if self._spellings_by_start else ()
        tokens = [(key, word) for word in words for key in _normalize_word(word[0])]
        token_indexes: set[int] = set()
        offsets_by_operand: dict[Operand, int] = {}
        for operand, indexes in self._iterate_matches([key for key, _ in tokens]):
            token_indexes.update(indexes)
            offsets_by_operand.setdefault(operand, tokens[indexes.start][1].start())
        ranges: list[TextRange] = []
        for index in sorted(token_indexes):
            start, end = tokens[index][1].span()
            if index - 1 in token_indexes or (ranges and ranges[-1].end > start):
                ranges[-1].end = end
            else:
                ranges.append(TextRange(start=start, end=end))
        return Highlights(ranges, offsets_by_operand)

    def find_name_highlights(self, name: str | None) -> Highlights:
        """For a text that many notices share, and that seldom has a term."""
        if name is None or self._spellings_by_start.keys().isdisjoint(_list_name_tokens(name)):
            return NO_HIGHLIGHTS
        return self.find_highlights(name)

    def _iterate_matches(self, keys: list[str]) -> Iterator[tuple[Operand, range]]:
        if self._spellings_by_start.keys().isdisjoint(keys):
            return
        for index, key in enumerate(keys):
            for operand, lexemes in self._spellings_by_start.get(key, ()):
                end = index + len(lexemes) + 1
                if lexemes == [key]:
                    yield operand, range(index, index + 1)
                elif lexemes == list(
                    map(build_pair_lexeme, keys[index:end], keys[index + 1 : end])
                ):
                    yield operand, range(index, end)
