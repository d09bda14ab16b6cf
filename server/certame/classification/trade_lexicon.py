"""How owners name each trade, and the words and codes that a rule for it gets."""

import tomllib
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


@cache
def load_trade_fields() -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / "trades.toml").read_text(encoding="utf-8"))


@cache
def load_trade_names() -> PhraseTable[tuple[Sector, ...]]:
    sectors_by_key: dict[PhraseKey, tuple[Sector, ...]] = {}
    for sector in load_sectors().values():
        names = expand_phrases(load_trade_fields().get(sector.id, {}).get("names", ""))
        for key in {build_phrase_key(name) for name in (sector.names["pt-BR"], *names)}:
            sectors_by_key[key] = (*sectors_by_key.get(key, ()), sector)
    return PhraseTable(sectors_by_key)


@cache
def list_trade_words(sector: Sector) -> tuple[str, ...]:
    """Return the words that notices use for `sector`, spelled for display."""
    words = expand_phrases(load_trade_fields().get(sector.id, {}).get("words", ""))
    return tuple(dict.fromkeys(sector.keywords + words))


def list_trade_codes(sector: Sector) -> tuple[str, ...]:
    """Return the codes that the suppliers of `sector` most often register."""
    all_codes = sector.codes + sector.secondary_codes
    return sector.suggested_codes or all_codes[:MAX_DEFAULT_CODE_COUNT]


@cache
def index_trade_words() -> dict[PhraseKey, list[Sector]]:
    sectors_by_key: dict[PhraseKey, list[Sector]] = {}
    for sector in load_sectors().values():
        for key in set(map(build_phrase_key, list_trade_words(sector))):
            sectors_by_key.setdefault(key, []).append(sector)
    return sectors_by_key
