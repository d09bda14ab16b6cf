"""The result of parsing a text: what it buys, and how certain that is."""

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
