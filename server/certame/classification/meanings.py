"""The sectors that a name can belong to, and the choice among them by the rest of a list."""

from collections import Counter
from collections.abc import Iterable, Mapping
from typing import NamedTuple

from certame.classification.taxonomy import Sector


class Meaning(NamedTuple):
    # The normalized name.
    phrase: str = ""
    # Its sectors when nothing else decides. Empty for a name such as "cabo".
    sectors: tuple[Sector, ...] = ()
    # Sectors that it belongs to when a cue or the rest of the list says so.
    alternatives: tuple[Sector, ...] = ()
    # After a name with several meanings, the next few words: "mesa antropométrica".
    modifiers: tuple[str, ...] = ()
    # One distant cue chose its sector, or an unexplained modifier puts it in doubt.
    is_weak: bool = False

    @property
    def candidates(self) -> tuple[Sector, ...]:
        return self.sectors + self.alternatives


def count_support(meanings: Iterable[Meaning]) -> Counter[Sector]:
    """Return how many of `meanings` have each sector, and no alternative to it."""
    return Counter(
        sector for meaning in meanings if not meaning.alternatives for sector in meaning.sectors
    )


def choose_sectors(
    meaning: Meaning, support: Mapping[Sector, int], min_support: float
) -> tuple[Sector, ...]:
    """Return the best supported candidate of `meaning`, or else its default sectors."""
    if not meaning.alternatives:
        return meaning.sectors
    best = max(meaning.candidates, key=lambda sector: support.get(sector, 0))
    is_supported = support.get(best, 0) >= min_support
    return (best,) if is_supported and best not in meaning.sectors else meaning.sectors
