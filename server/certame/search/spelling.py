"""Completes half-typed words and corrects mistyped ones, from the words that notices use."""

import re
from collections.abc import Callable, Iterator
from itertools import islice, product
from math import prod
from string import ascii_lowercase
from typing import NamedTuple

from sqlalchemy import Connection

from certame.classification.lexicon import load_lexicon
from certame.core.text import fold_accents, normalize_word
from certame.search.highlights import WORD_PATTERN
from certame.search.places import is_place_word
from certame.search.query import split_query
from certame.search.references import is_reference
from certame.search.schemas import SpellingChanges
from certame.search.vocabulary import WordUsage, fetch_prefix_usages, fetch_usages

MIN_WORD_LENGTH = 4
MAX_WORD_LENGTH = 30
MAX_CHANGED_WORD_COUNT = 4
# A shorter word is one edit away from many valid words.
MIN_LONG_WORD_LENGTH = 9
# A word in this many notices is spelled as notices spell it.
MIN_COMMON_NOTICE_COUNT = 200
# A word that finds something is changed only for words that are this many times as frequent.
MIN_COMPLETION_RATIO = 8
MIN_LONG_CORRECTION_RATIO = 30
MIN_SHORT_CORRECTION_RATIO = 300
MAX_COMPLETION_COUNT = 6
# Completions rarer than the first by this factor are mostly the notices' own typing errors.
MAX_COMPLETION_RATIO = 40
MAX_CORRECTION_COUNT = 4
MAX_ATTEMPT_COUNT = 8
LAST_WORD_PATTERN = re.compile(r"\b[^\W\d_]{3,}$")
# Letters that sound alike. A word can have two of these swaps, but only one other error.
HOMOPHONES = (
    *(("s", "z"), ("ss", "c"), ("s", "c"), ("x", "ch"), ("g", "j"), ("l", "u"), ("e", "i")),
    *(("t", "d"), ("m", "n"), ("r", "rr"), ("s", "ss")),
)


class Replacement(NamedTuple):
    spellings: list[str]
    notice_count: int
    is_completion: bool

    @property
    def likelihood(self) -> int:
        # A word is more often half-typed than mistyped.
        return self.notice_count * (MIN_COMPLETION_RATIO if self.is_completion else 1)


def choose_changes(
    connection: Connection,
    words: list[str],
    usages: dict[str, WordUsage],
    has_results: Callable[[SpellingChanges], bool],
) -> SpellingChanges:
    """Return the changes to the typed `words`, whose `usages` are by token."""
    counts = {word: usages.get(normalize_word(word), WordUsage()).notice_count for word in words}
    doubtful_words = sorted(filter(_is_doubtful, counts), key=counts.__getitem__)
    replacements = {
        word: sorted(options, key=lambda option: -option.likelihood)
        for word in doubtful_words[:MAX_CHANGED_WORD_COUNT]
        if (options := list(_iterate_replacements(connection, word, counts[word])))
    }
    if not replacements:
        return SpellingChanges()
    evident_changes = _build_changes(
        {
            word: options[0]
            for word, options in replacements.items()
            if _is_evident(word, counts[word], options[0])
        }
    )
    # The other words of the query tell which of several neighbors was meant.
    attempts = [evident_changes, *islice(_iterate_attempts(replacements), MAX_ATTEMPT_COUNT)]
    return next(filter(has_results, attempts), evident_changes)


def list_changeable_words(text: str) -> list[str]:
    """Return the words of `text` that are neither quoted nor excluded."""
    chunk_lists, _ = split_query(text)
    return [
        word
        for chunks in chunk_lists
        for chunk in chunks
        if not chunk.is_quoted
        for word, *_ in chunk.list_word_groups()
        if word.isalpha()
    ]


def apply_corrections(text: str, changes: SpellingChanges) -> str:
    chunk_lists, _ = split_query(text)
    for chunk in reversed([chunk for chunks in chunk_lists for chunk in chunks]):
        if not chunk.is_quoted:
            corrected_text = WORD_PATTERN.sub(
                lambda word: changes.corrections.get(fold_accents(word[0]), word[0]), chunk.text
            )
            text = text[: chunk.start] + corrected_text + text[chunk.start + len(chunk.text) :]
    return text


def complete_text(connection: Connection, text: str) -> list[str]:
    match = LAST_WORD_PATTERN.search(text)
    if match is None or is_reference(text):
        return []
    usages = _list_completions(connection, fold_accents(match[0]))
    return [text[: match.start()] + usage.usual_spelling for usage in usages]


def _list_completions(connection: Connection, prefix: str) -> list[WordUsage]:
    """Return the usual words that start with `prefix` and are not `prefix`, most used first."""
    usages = fetch_prefix_usages(connection, prefix)
    max_count = max((usage.notice_count for usage in usages.values()), default=0)
    return [
        usage
        for token, usage in usages.items()
        if token != normalize_word(prefix)
        and usage.notice_count * MAX_COMPLETION_RATIO >= max_count
    ][:MAX_COMPLETION_COUNT]


def _is_doubtful(word: str) -> bool:
    if not MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH or is_place_word(word):
        return False
    # The taxonomy also lists the frequent misspellings of long words.
    return len(word) >= MIN_LONG_WORD_LENGTH or not is_trade_word(word)


def is_trade_word(word: str) -> bool:
    return normalize_word(word) in load_lexicon().vocabulary


def _is_evident(word: str, notice_count: int, replacement: Replacement) -> bool:
    if replacement.is_completion:
        return replacement.notice_count >= MIN_COMPLETION_RATIO * notice_count
    if len(word) >= MIN_LONG_WORD_LENGTH:
        return replacement.notice_count >= MIN_LONG_CORRECTION_RATIO * notice_count
    # A word that no notice has can still be found, as an acronym or as two joined words.
    return replacement.notice_count >= MIN_SHORT_CORRECTION_RATIO * max(notice_count, 1)


def _iterate_replacements(
    connection: Connection, word: str, notice_count: int
) -> Iterator[Replacement]:
    if not is_trade_word(word):
        usages = _list_completions(connection, word)
        if (total_count := sum(usage.notice_count for usage in usages)) > notice_count:
            spellings = [usage.usual_spelling for usage in usages]
            yield Replacement(spellings, total_count, is_completion=True)
    if notice_count < MIN_COMMON_NOTICE_COUNT:
        corrections = _find_corrections(connection, word)
        yield from (option for option in corrections if option.notice_count > notice_count)


def _find_corrections(connection: Connection, word: str) -> list[Replacement]:
    edits = list_misspellings(word)
    # The cache of `normalize_word` is for real words.
    tokens = set(map(normalize_word.__wrapped__, edits)) - {normalize_word(word)}
    usages = list(fetch_usages(connection, tokens).values())[:MAX_CORRECTION_COUNT]
    return [
        Replacement([_choose_spelling(usage, edits)], usage.notice_count, is_completion=False)
        for usage in usages
    ]


def list_misspellings(word: str) -> set[str]:
    """Return the strings that are one typing error, or two homophones, away from `word`."""
    homophones = _list_homophones(word)
    return _list_edits(word).union(homophones, *map(_list_homophones, homophones))


def _choose_spelling(usage: WordUsage, edits: set[str]) -> str:
    """Keep the typed number and gender: campnas is Campinas, and not Campina."""
    counts = usage.counts_by_spelling
    return max(counts, key=lambda spelling: (fold_accents(spelling) in edits, counts[spelling]))


def _list_edits(word: str) -> set[str]:
    """Return the strings that differ by one letter more, less or other, or by two swapped."""
    edits = set()
    for index in range(len(word) + 1):
        left, right = word[:index], word[index:]
        edits |= {left + right[1:], left + right[1:2] + right[:1] + right[2:]}
        edits |= {left + letter + rest for letter in ascii_lowercase for rest in (right, right[1:])}
    return edits


def _list_homophones(word: str) -> set[str]:
    return {
        word[: match.start()] + other + word[match.end() :]
        for pair in HOMOPHONES
        for letters, other in (pair, pair[::-1])
        for match in re.finditer(letters, word)
    }


def _iterate_attempts(replacements: dict[str, list[Replacement]]) -> Iterator[SpellingChanges]:
    """Yield each combination: first those that change fewer words, then the more frequent."""
    combinations = [
        {word: option for word, option in zip(replacements, options, strict=True) if option}
        for options in product(*([None, *options] for options in replacements.values()))
    ]
    combinations.sort(
        key=lambda chosen: (len(chosen), -prod(option.likelihood for option in chosen.values()))
    )
    return map(_build_changes, filter(None, combinations))


def _build_changes(replacements: dict[str, Replacement]) -> SpellingChanges:
    changes = SpellingChanges()
    for word, (spellings, _, is_completion) in replacements.items():
        if is_completion:
            changes.completions[word] = spellings
        else:
            changes.corrections[word] = spellings[0]
    return changes
