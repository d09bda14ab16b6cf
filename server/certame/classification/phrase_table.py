"""A table of phrases that is searched at a given token, for the longest match."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Generic, TypeVar

from certame.classification.tokenizer import Token, tokenize_text

Value = TypeVar("Value")
PhraseKey = tuple[str, ...]


# The rules of one trade repeat the same phrases.
@lru_cache(maxsize=50_000)
def build_phrase_key(phrase: str) -> PhraseKey:
    return tuple(token.key for token in tokenize_text(phrase))


class PhraseTable(Generic[Value]):
    def __init__(self, values: dict[PhraseKey, Value]) -> None:
        self.values = values
        self._prefixes = {key[:length] for key in values for length in range(1, len(key) + 1)}

    def match_phrase(self, tokens: Sequence[Token], start: int) -> tuple[Value | None, int]:
        """Return the value of the longest phrase at index `start`, and the index after it."""
        value, end = None, start + 1
        key: PhraseKey = ()
        for index in range(start, len(tokens)):
            key += (tokens[index].key,)
            if key not in self._prefixes:
                break
            if key in self.values:
                value, end = self.values[key], index + 1
        return value, end

    def find_values(self, tokens: Sequence[Token]) -> list[Value]:
        """Return the values of the phrases anywhere in `tokens`, in order."""
        starts = (index for index, token in enumerate(tokens) if (token.key,) in self._prefixes)
        values = (self.match_phrase(tokens, start)[0] for start in starts)
        return [value for value in values if value is not None]
