"""Turns what an owner types or picks into the trades, codes and words of a monitoring rule."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import zip_longest

from certame.classification.phrase_table import build_phrase_key
from certame.classification.taxonomy import Sector, get_own_sectors, get_sectors, load_sectors
from certame.classification.trade_lexicon import (
    find_drafted_sectors,
    is_trade_word,
    list_trade_codes,
    list_trade_words,
)
from certame.classification.typed_text import read_typed_parts, split_typed_text
from certame.core.text import fold_accents

# The limits of a rule, less some room for the user's own additions.
MAX_CODE_COUNT = 80
MAX_KEYWORD_LENGTH = 2700
ALTERNATIVE_SEPARATOR = " ou "


@dataclass(frozen=True)
class TradeDraft:
    sectors: tuple[Sector, ...]
    cnae_codes: tuple[str, ...]
    # The alternatives of the rule's keyword: the user's own words, and then those of the trades.
    words: tuple[str, ...]
    # What was typed and names no trade, or several.
    unknown_words: tuple[str, ...]
    # What was typed after "exceto" or a minus sign.
    excluded_words: tuple[str, ...]

    @property
    def keyword(self) -> str:
        return ALTERNATIVE_SEPARATOR.join(self.words)


def build_trade_draft(
    text: str = "", cnae_codes: Iterable[str] = (), sector_ids: Iterable[str] = ()
) -> TradeDraft:
    """Return the rule for typed `text`, for a company's `cnae_codes` and for picked trades."""
    codes = list(cnae_codes)
    parts = split_typed_text(text)
    # In a workshop's earlier draft, "veículo" does not name the car dealers.
    drafted = find_drafted_sectors(codes, parts)
    typed = read_typed_parts([part for part in parts if not is_trade_word(part, drafted)])
    named = [*get_sectors(sector_ids), *drafted, *typed.sectors]
    sectors = list(dict.fromkeys(named + _find_code_sectors(codes, named)))
    all_codes = dict.fromkeys(codes + interleave_lists(map(list_trade_codes, sectors)))
    trade_words = interleave_lists(map(list_trade_words, sectors))
    return TradeDraft(
        sectors=tuple(sectors),
        cnae_codes=tuple(all_codes)[: max(MAX_CODE_COUNT, len(codes))],
        words=_select_words(typed.words, trade_words),
        unknown_words=typed.unknown_words,
        excluded_words=typed.excluded_words,
    )


def list_trades() -> list[Sector]:
    """Return every trade, in the order of their Portuguese names."""
    return sorted(load_sectors().values(), key=lambda sector: fold_accents(sector.names["pt-BR"]))


def _find_code_sectors(cnae_codes: Sequence[str], named: Sequence[Sector]) -> list[Sector]:
    """Return the trades of the codes that the `named` trades do not have."""
    explained = {code for sector in named for code in sector.codes + sector.secondary_codes}
    sectors = []
    for code in cnae_codes:
        if code not in explained:
            sectors += get_own_sectors(code) or [
                sector for sector in load_sectors().values() if code == list_trade_codes(sector)[0]
            ]
    return sectors


def _select_words(typed_words: Sequence[str], trade_words: Sequence[str]) -> tuple[str, ...]:
    """Return the distinct words that fit in a keyword, preferring a trade's spelling."""
    words = {build_phrase_key(word) or (word,): word for word in (*typed_words, *trade_words)}
    selected, length = [], 0
    for word in words.values():
        length += len(word) + len(ALTERNATIVE_SEPARATOR)
        if length <= MAX_KEYWORD_LENGTH:
            selected.append(word)
    return tuple(selected)


def interleave_lists(lists: Iterable[Sequence[str]]) -> list[str]:
    """Return the first value of each list, then the second of each, and so on, without repeats."""
    return list(dict.fromkeys(value for row in zip_longest(*lists) for value in row if value))
