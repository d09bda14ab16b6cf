"""Decides whether a monitoring rule agrees with a notice that has one of its codes as secondary."""

import re
from collections.abc import Collection, Iterable
from functools import lru_cache

from certame.classification.lexicon import load_lexicon
from certame.classification.parser import parse_subjects
from certame.classification.subjects import Confidence, Subjects
from certame.classification.taxonomy import Sector, get_own_sectors
from certame.classification.tokenizer import tokenize_text

ALTERNATIVE_SEPARATOR_PATTERN = re.compile(r"\s+(?:ou|or)\s+", re.IGNORECASE)
EXCLUDED_TERM_PATTERN = re.compile(r'(?:^|\s)-(?:"[^"]*"|\S+)')
SERVICE_REDIRECTS = ("maintain", "rent", "install", "service")


def infer_rule_sectors(cnae_codes: Iterable[str], keywords: Iterable[str]) -> frozenset[str]:
    """Return the ids of the sectors that `keywords` name and of the own trades of `cnae_codes`."""
    subjects = [entry for keyword in keywords for entry in _parse_keyword(keyword)]
    # An ambiguous keyword, such as "cobertura", means whatever the rule's clear keywords mean.
    clear_subjects = [entry for entry in subjects if entry.confidence is Confidence.PHRASE]
    named = {sector for entry in clear_subjects or subjects for sector in entry.sectors}
    # "Ar-condicionado" is also the keyword of those who install, repair or rent it.
    related = named.union(
        *(sector.follow_redirect(name) for sector in named for name in SERVICE_REDIRECTS)
    )
    sectors = set(named)
    for code in cnae_codes:
        own_sectors = get_own_sectors(code)
        if domains := {sector.domain for sector in own_sectors if sector in related}:
            sectors.update(sector for sector in own_sectors if sector.domain in domains)
        elif not any(code in sector.secondary_codes for sector in named):
            # Otherwise the keywords explain the code: the medical wholesaler's code with the
            # keyword "reagente" describes a laboratory supplier.
            sectors.update(own_sectors)
    return frozenset(sector.id for sector in sectors)


def has_agreeing_keyword(
    found_keywords: Collection[str], cnae_codes: Iterable[str], notice_sector_ids: Collection[str]
) -> bool:
    """Whether keywords found in a notice confirm it although they do not name its sectors.

    "Frota" is found in most notices for tires, but confirms nothing: it names another trade.
    """
    if not found_keywords:
        return False
    own_sectors = (sector for code in cnae_codes for sector in get_own_sectors(code))
    return any(sector.id in notice_sector_ids for sector in own_sectors) or any(
        map(_is_unknown_keyword, found_keywords)
    )


def find_keyword_sectors(keyword: str) -> list[Sector]:
    return list(dict.fromkeys(s for subjects in _parse_keyword(keyword) for s in subjects.sectors))


@lru_cache(maxsize=50_000)
def _parse_keyword(keyword: str) -> tuple[Subjects, ...]:
    """Return the subjects of each alternative of `keyword`, which has the search syntax."""
    alternatives = ALTERNATIVE_SEPARATOR_PATTERN.split(EXCLUDED_TERM_PATTERN.sub("", keyword))
    return tuple(map(parse_subjects, alternatives))


@lru_cache(maxsize=50_000)
def _is_unknown_keyword(keyword: str) -> bool:
    tokens = tokenize_text(keyword)
    if not tokens or find_keyword_sectors(keyword):
        return False
    term, end = load_lexicon().match_term(tokens, 0)
    return term is None or end < len(tokens)
