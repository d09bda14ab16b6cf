"""Measures how close together the words of a keyword are in a text."""

from collections.abc import Sequence
from enum import IntEnum

# "Manutenção preventiva e corretiva em aparelhos de ar-condicionado" has three words in between.
MAX_GAP = 4


class Proximity(IntEnum):
    SCATTERED = 0
    # At most MAX_GAP other words are among them.
    NEAR = 1
    NEAR_IN_ORDER = 2
    ADJACENT = 3


def measure_proximity(words: Sequence[str], tokens: Sequence[str]) -> Proximity:
    """Return the closest occurrence of `words` in `tokens`, which must have them all.

    A word that is not a token is there in a joined spelling, and is not measured.
    """
    words = [word for word in words if word in tokens]
    best = Proximity.SCATTERED if words else Proximity.ADJACENT
    for start, token in enumerate(tokens):
        if token in words:
            window = tokens[start : start + len(words) + MAX_GAP]
            best = max(best, _measure_window(words, window))
    return best


def _measure_window(words: list[str], window: Sequence[str]) -> Proximity:
    if list(window[: len(words)]) == words:
        return Proximity.ADJACENT
    remaining_tokens = iter(window)
    if all(word in remaining_tokens for word in words):
        return Proximity.NEAR_IN_ORDER
    return Proximity.NEAR if all(word in window for word in words) else Proximity.SCATTERED
