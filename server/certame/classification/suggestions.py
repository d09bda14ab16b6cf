"""Suggests CNAE codes and keywords for a monitoring rule."""

from collections import Counter
from collections.abc import Iterable

from certame.classification.rule_sectors import count_keyword_sectors, list_service_sectors
from certame.classification.taxonomy import Sector, get_own_sectors, load_sectors
from certame.classification.trade_lexicon import list_trade_codes
from certame.classification.trades import interleave_lists

MAX_SUGGESTED_CODE_COUNT = 8
MAX_SUGGESTED_KEYWORD_COUNT = 12


def suggest_cnae_codes(keywords: Iterable[str]) -> list[str]:
    """Return the codes that suppliers of `keywords` register, most typical first."""
    counts = count_keyword_sectors(keywords)
    code_lists = [
        list_trade_codes(sector)
        for sector, _ in counts.most_common()
        if not _is_service_input(sector, counts)
    ]
    return interleave_lists(code_lists)[:MAX_SUGGESTED_CODE_COUNT]


def suggest_keywords(cnae_codes: Iterable[str]) -> list[str]:
    """Return the phrases that notices use for `cnae_codes`, spelled for display."""
    counts = Counter(sector for code in cnae_codes for sector in _find_code_sectors(code))
    keyword_lists = [sector.keywords for sector, _ in counts.most_common()]
    return interleave_lists(keyword_lists)[:MAX_SUGGESTED_KEYWORD_COUNT]


def _is_service_input(sector: Sector, counts: Counter[Sector]) -> bool:
    """Whether goods only describe a service, as "ônibus" does among keywords of bus charter."""
    services = list_service_sectors(sector) if sector.kind == "goods" else []
    return any(counts[service] > counts[sector] for service in services)


def _find_code_sectors(cnae_code: str) -> list[Sector]:
    return get_own_sectors(cnae_code) or [
        sector for sector in load_sectors().values() if cnae_code in sector.secondary_codes
    ]
