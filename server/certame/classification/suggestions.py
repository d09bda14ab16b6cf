"""Suggests CNAE codes and keywords for a monitoring rule."""

from collections import Counter
from collections.abc import Iterable, Sequence
from itertools import zip_longest

from certame.classification.rule_sectors import find_keyword_sectors
from certame.classification.taxonomy import Sector, get_own_sectors, load_sectors

MAX_SUGGESTED_CODE_COUNT = 8
MAX_SUGGESTED_KEYWORD_COUNT = 12
MAX_CODES_PER_SECTOR = 4


def suggest_cnae_codes(keywords: Iterable[str]) -> list[str]:
    """Return the codes that suppliers of `keywords` register, most typical first."""
    sectors = _rank_sectors(find_keyword_sectors(keyword) for keyword in keywords)
    code_lists = [
        (sector.codes + sector.secondary_codes)[:MAX_CODES_PER_SECTOR] for sector in sectors
    ]
    return _interleave_lists(code_lists)[:MAX_SUGGESTED_CODE_COUNT]


def suggest_keywords(cnae_codes: Iterable[str]) -> list[str]:
    """Return the phrases that notices use for `cnae_codes`, spelled for display."""
    sectors = _rank_sectors(_find_code_sectors(code) for code in cnae_codes)
    return _interleave_lists([sector.keywords for sector in sectors])[:MAX_SUGGESTED_KEYWORD_COUNT]


def _find_code_sectors(cnae_code: str) -> list[Sector]:
    return get_own_sectors(cnae_code) or [
        sector for sector in load_sectors().values() if cnae_code in sector.secondary_codes
    ]


def _rank_sectors(sector_lists: Iterable[Sequence[Sector]]) -> list[Sector]:
    counts = Counter(sector for sectors in sector_lists for sector in sectors)
    return [sector for sector, _ in counts.most_common()]


def _interleave_lists(lists: Sequence[Sequence[str]]) -> list[str]:
    """Return the first value of each list, then the second of each, and so on, without repeats."""
    return list(dict.fromkeys(value for row in zip_longest(*lists) for value in row if value))
