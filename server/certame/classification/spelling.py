"""Repairs the typing errors of notices: a wrong letter, or a space lost when text was pasted."""

from collections.abc import Iterable
from functools import cache, lru_cache

from certame.classification.lexicon import load_lexicon
from certame.classification.tokenizer import Link, Token
from certame.core.text import normalize_word

# A shorter word is one edit away from too many valid words.
MIN_CORRECTED_LENGTH = 9
MIN_PART_LENGTH = 5
JOINED_PREPOSITION = "de"


def correct_tokens(tokens: Iterable[Token]) -> list[Token]:
    corrected: list[Token] = []
    for token in tokens:
        if len(token.key) >= MIN_CORRECTED_LENGTH and (keys := _correct_key(token.key)):
            corrected.append(token._replace(key=keys[0]))
            corrected += (Token(key, Link.NONE) for key in keys[1:])
        else:
            corrected.append(token)
    return corrected


@lru_cache(maxsize=100_000)
def _correct_key(key: str) -> tuple[str, ...]:
    """Return the known words that `key` stands for, or nothing if it is known or unrecognized."""
    vocabulary = load_lexicon().vocabulary
    if key in vocabulary:
        return ()
    for word in (key.removeprefix(JOINED_PREPOSITION), key.removesuffix(JOINED_PREPOSITION)):
        if normalize_word(word) in vocabulary:
            return (normalize_word(word),)
    for index in range(MIN_PART_LENGTH, len(key) - MIN_PART_LENGTH + 1):
        if key[index:] in vocabulary and (first := normalize_word(key[:index])) in vocabulary:
            return (first, key[index:])
    words_by_deletion = _index_deletions()
    for variant in (key, *_delete_inner_letters(key)):
        if variant in words_by_deletion:
            return (words_by_deletion[variant],)
    return ()


def _delete_inner_letters(word: str) -> list[str]:
    # A different first letter or ending usually makes another word, not a typing error.
    return [word[:index] + word[index + 1 :] for index in range(1, len(word) - 2)]


@cache
def _index_deletions() -> dict[str, str]:
    words = sorted(load_lexicon().vocabulary)
    return {
        variant: word
        for word in words
        if len(word) >= MIN_CORRECTED_LENGTH - 1
        for variant in (word, *_delete_inner_letters(word))
    }
