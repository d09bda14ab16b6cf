"""Finds the words of a keyword in the items of one notice."""

from collections.abc import Sequence

from certame.classification.item_index import DETAIL_PREFIX, NAME_PREFIX, ItemIndex
from certame.matching.keywords import Alternative

NAME_PREFIXES = (NAME_PREFIX,)
# The name and the words soon after it.
LEADING_PREFIXES = (NAME_PREFIX, DETAIL_PREFIX)


def find_items(items: ItemIndex, alternative: Alternative, prefixes: Sequence[str]) -> set[str]:
    """Return the items that have every word of one spelling, each under any of `prefixes`."""
    numbers: set[str] = set()
    for first_word, *other_words in alternative.spellings:
        found = items.find_any([prefix + first_word for prefix in prefixes])
        for word in other_words:
            found = found and found & items.find_any([prefix + word for prefix in prefixes])
        numbers |= found
    for exclusion in alternative.exclusions:
        numbers -= find_items(items, exclusion, NAME_PREFIXES)
    return numbers


def list_head_keys(alternative: Alternative, prefix: str) -> list[str]:
    return [prefix + words[0] for words in alternative.spellings]
