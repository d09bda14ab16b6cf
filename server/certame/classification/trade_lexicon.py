"""How owners name each trade, and the words and codes that a rule for it gets.

In data/trades.toml, `names` are what owners call the trade, and one name can be under several
trades. `words` are typical products and topics, which a drafted rule adds to the keywords.
"""

import tomllib
from collections import Counter
from collections.abc import Callable, Collection, Iterable
from functools import cache
from typing import Any

from certame.classification.phrase_table import PhraseKey, PhraseTable, build_phrase_key
from certame.classification.taxonomy import (
    DATA_DIRECTORY,
    Sector,
    expand_phrases,
    load_sectors,
)

MAX_DEFAULT_CODE_COUNT = 4
MIN_DRAFTED_WORD_SHARE = 0.75


@cache
def load_trade_fields() -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / "trades.toml").read_text(encoding="utf-8"))


@cache
def load_trade_names() -> PhraseTable[tuple[Sector, ...]]:
    """Return the trades of each name. A listed name overrides another sector's keyword."""
    keywords = _index_phrases(lambda sector: sector.keywords)
    names = _index_phrases(lambda sector: (sector.names["pt-BR"], *_read_field(sector, "names")))
    return PhraseTable(keywords | names)


@cache
def list_trade_words(sector: Sector) -> tuple[str, ...]:
    """Return the words that notices use for `sector`, spelled for display."""
    return tuple(dict.fromkeys(sector.keywords + _read_field(sector, "words")))


def list_trade_codes(sector: Sector) -> tuple[str, ...]:
    """Return the codes that the suppliers of `sector` most often register."""
    all_codes = sector.codes + sector.secondary_codes
    return sector.suggested_codes or all_codes[:MAX_DEFAULT_CODE_COUNT]


@cache
def index_trade_words() -> dict[PhraseKey, tuple[Sector, ...]]:
    return _index_phrases(list_trade_words)


def find_drafted_sectors(cnae_codes: Collection[str], words: Iterable[str]) -> list[Sector]:
    """Return the sectors of whose draft a rule has a code and most of the words."""
    keys = dict.fromkeys(map(build_phrase_key, words))
    counts = Counter(sector for key in keys for sector in index_trade_words().get(key, ()))
    return [
        sector
        for sector, count in counts.items()
        if count >= MIN_DRAFTED_WORD_SHARE * len(list_trade_words(sector))
        and any(code in cnae_codes for code in list_trade_codes(sector))
    ]


def is_trade_word(word: str, sectors: Collection[Sector]) -> bool:
    return any(sector in sectors for sector in index_trade_words().get(build_phrase_key(word), ()))


def is_typical_product(phrase: str, sector: Sector) -> bool:
    """Whether the normalized `phrase` starts with one of the words of `sector`."""
    key = tuple(phrase.split())
    prefixes = (key[:length] for length in range(1, len(key) + 1))
    return any(sector in index_trade_words().get(prefix, ()) for prefix in prefixes)


def _read_field(sector: Sector, field_name: str) -> tuple[str, ...]:
    return expand_phrases(load_trade_fields()[sector.id].get(field_name, ""))


def _index_phrases(
    list_phrases: Callable[[Sector], Iterable[str]],
) -> dict[PhraseKey, tuple[Sector, ...]]:
    sectors_by_key: dict[PhraseKey, tuple[Sector, ...]] = {}
    for sector in load_sectors().values():
        for key in set(map(build_phrase_key, list_phrases(sector))):
            sectors_by_key[key] = (*sectors_by_key.get(key, ()), sector)
    return sectors_by_key
