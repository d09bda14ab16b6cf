"""The result of parsing a text: what it buys, and how certain that is."""

from collections.abc import Sequence
from enum import IntEnum, auto
from typing import NamedTuple

from certame.classification.taxonomy import Sector


class Confidence(IntEnum):
    NONE = 0
    # The subject is unknown; the sectors come from the purpose clause or from the action alone.
    CONTEXT = auto()
    # The subject is an ambiguous word, or a phrase that follows unknown words.
    HINT = auto()
    PHRASE = auto()


class Mention(NamedTuple):
    sector: Sector
    # The normalized phrase that names the subject.
    phrase: str


class Subjects(NamedTuple):
    sectors: tuple[Sector, ...]
    confidence: Confidence
    mentions: tuple[Mention, ...] = ()
    # Whether the first subject is one of its sector's keywords, which name the trade as a whole.
    is_typical: bool = False


def resolve_ambiguous_subjects(entries: Sequence[Subjects]) -> list[tuple[Sector, ...]]:
    """Return the sectors of each of one supplier's keywords or catalog items.

    An ambiguous entry has none when another entry is certain: beside "seringa", "luva" is not
    protective equipment.
    """
    has_certain_entry = any(entry.confidence is Confidence.PHRASE for entry in entries)
    min_confidence = Confidence.PHRASE if has_certain_entry else Confidence.NONE
    return [entry.sectors if entry.confidence >= min_confidence else () for entry in entries]
