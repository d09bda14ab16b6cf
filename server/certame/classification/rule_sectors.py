"""The sectors that a monitoring rule asks for, which decide whether a secondary code counts."""

import re
from collections.abc import Iterable
from functools import lru_cache

from certame.classification.lexicon import load_lexicon
from certame.classification.parser import Confidence, parse_subjects
from certame.classification.taxonomy import Sector, get_own_sectors, get_sectors
from certame.classification.tokenizer import tokenize_text

ALTERNATIVE_SEPARATOR_PATTERN = re.compile(r"\s+(?:ou|or)\s+", re.IGNORECASE)
EXCLUDED_TERM_PATTERN = re.compile(r'(?:^|\s)-(?:"[^"]*"|\S+)')
SERVICE_REDIRECTS = ("maintain", "rent", "install", "service")


def infer_rule_sectors(cnae_codes: Iterable[str], keywords: Iterable[str]) -> frozenset[str]:
    """Return the ids of the sectors that `keywords` name and of the own trade of `cnae_codes`.

    A code's own trade is left out when the keywords explain the code otherwise: the medical
    wholesaler's code with the keyword "reagente" describes a laboratory supplier.
    """
    named = {sector for keyword in keywords for sector in _find_keyword_suppliers(keyword)}
    sectors = set(named)
    for code in cnae_codes:
        own_sectors = get_own_sectors(code)
        is_explained = any(code in sector.secondary_codes for sector in named)
        if not is_explained or named.intersection(own_sectors):
            sectors.update(own_sectors)
    return frozenset(sector.id for sector in sectors)


@lru_cache(maxsize=50_000)
def find_keyword_sectors(keyword: str) -> tuple[Sector, ...]:
    """Return the sectors that `keyword`, in the search syntax, names in any of its alternatives."""
    sectors: list[Sector] = []
    for alternative in ALTERNATIVE_SEPARATOR_PATTERN.split(EXCLUDED_TERM_PATTERN.sub("", keyword)):
        subjects = parse_subjects(alternative)
        if subjects.confidence > Confidence.NONE:
            sectors += subjects.sectors
    return tuple(dict.fromkeys(sectors))


@lru_cache(maxsize=50_000)
def _find_keyword_suppliers(keyword: str) -> tuple[Sector, ...]:
    """Return the sectors of `keyword` and, if it has no action, those that service its goods."""
    sectors = find_keyword_sectors(keyword)
    terms = [load_lexicon().get_word_term(token.key) for token in tokenize_text(keyword)]
    if any(term and term.action for term in terms):
        return sectors
    service_ids = (
        sector.redirects.get(name, "") for sector in sectors for name in SERVICE_REDIRECTS
    )
    return (*sectors, *get_sectors(service_ids))
