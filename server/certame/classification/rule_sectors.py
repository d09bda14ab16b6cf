"""Decides whether a monitoring rule agrees with a notice that has one of its codes as secondary."""

import re
from collections import Counter
from collections.abc import Collection, Iterable
from functools import lru_cache
from itertools import chain

from certame.classification.lexicon import load_lexicon
from certame.classification.parser import parse_phrase
from certame.classification.phrase_table import build_phrase_key
from certame.classification.subjects import Confidence, Subjects, resolve_ambiguous_subjects
from certame.classification.taxonomy import Sector, get_own_sectors
from certame.classification.tokenizer import tokenize_text
from certame.classification.trade_lexicon import (
    find_drafted_sectors,
    is_trade_word,
    list_trade_codes,
)
from certame.classification.typed_phrases import read_typed_phrase

ALTERNATIVE_SEPARATOR_PATTERN = re.compile(r"\s+(?:ou|or)\s+", re.IGNORECASE)
EXCLUDED_TERM_PATTERN = re.compile(r'(?:^|\s)-(?:"[^"]*"|\S+)')
SERVICE_REDIRECTS = ("maintain", "rent", "install", "service")


def infer_rule_sectors(cnae_codes: Iterable[str], keywords: Iterable[str]) -> frozenset[str]:
    """Return the ids of the sectors that `keywords` name and of the own trades of `cnae_codes`.

    The words and codes of a trade's draft mean that trade alone, although others share some.
    """
    codes = set(cnae_codes)
    alternatives = [text for keyword in keywords for text in _split_alternatives(keyword)]
    drafted = set(find_drafted_sectors(codes, alternatives))
    other_codes = codes.difference(*map(list_trade_codes, drafted))
    other_words = [text for text in alternatives if not _is_drafted_word(text, drafted)]
    sectors = drafted | _infer_sectors(other_codes, other_words)
    return frozenset(sector_id for sector in sectors for sector_id in (sector.id, *sector.includes))


def is_broad_word(word: str, sectors: Collection[Sector]) -> bool:
    """Whether `word` is among the words of `sectors`, but also occurs in unrelated notices."""
    if not is_trade_word(word, sectors):
        return False
    named_sectors = parse_phrase(word).sectors
    return len(build_phrase_key(word)) == 1 or set(named_sectors).isdisjoint(sectors)


def is_minor_word(word: str, sectors: Collection[Sector]) -> bool:
    """Whether `word` is among the words of `sectors`, but not among their keywords."""
    keywords = chain.from_iterable(sector.keywords for sector in sectors)
    keys = map(build_phrase_key, keywords)
    return is_trade_word(word, sectors) and build_phrase_key(word) not in keys


def _is_drafted_word(alternative: str, drafted: set[Sector]) -> bool:
    candidates = read_typed_phrase(alternative).candidates
    return is_trade_word(alternative, drafted) or not drafted.isdisjoint(candidates)


def _infer_sectors(cnae_codes: Collection[str], keywords: Iterable[str]) -> set[Sector]:
    named = set(count_keyword_sectors(keywords))
    # "Ar-condicionado" is also the keyword of those who install, repair or rent it.
    related = named.union(*map(list_service_sectors, named))
    sectors = set(named)
    for code in cnae_codes:
        own_sectors = get_own_sectors(code)
        if domains := {sector.domain for sector in own_sectors if sector in related}:
            sectors.update(sector for sector in own_sectors if sector.domain in domains)
        elif not any(code in sector.secondary_codes for sector in named):
            # Otherwise the keywords explain the code: the medical wholesaler's code with the
            # keyword "reagente" describes a laboratory supplier.
            sectors.update(own_sectors)
    return sectors.difference(sector for sector in named if _is_input(sector, sectors, cnae_codes))


def _is_input(goods: Sector, rule_sectors: set[Sector], cnae_codes: Collection[str]) -> bool:
    """Whether the rule's codes say that it only works with `goods`, as a paver does with "CBUQ"."""
    if goods.kind != "goods" or not cnae_codes:
        return False
    is_sold = any(code in cnae_codes for code in goods.codes + goods.secondary_codes)
    return not is_sold and not rule_sectors.isdisjoint(list_service_sectors(goods))


def has_agreeing_keyword(
    found_keywords: Collection[str], cnae_codes: Iterable[str], notice_sector_ids: Collection[str]
) -> bool:
    """Whether keywords found in a notice confirm it although they do not name its sectors.

    "Frota" is found in most notices for tires, but confirms nothing: it names another trade.
    A notice without sectors has guessed codes, which any keyword confirms.
    """
    if not (found_keywords and notice_sector_ids):
        return bool(found_keywords)
    own_sectors = (sector for code in cnae_codes for sector in get_own_sectors(code))
    if any(sector.id in notice_sector_ids for sector in own_sectors):
        return not all(map(_is_certain_keyword, found_keywords))
    return any(map(_is_unknown_keyword, found_keywords))


def count_keyword_sectors(keywords: Iterable[str]) -> Counter[Sector]:
    """Return how many of `keywords` and of their alternatives name each sector."""
    subjects = [entry for keyword in keywords for entry in _parse_keyword(keyword)]
    return Counter(chain.from_iterable(resolve_ambiguous_subjects(subjects)))


def list_service_sectors(sector: Sector) -> list[Sector]:
    """Return the sectors that repair, rent, install or operate the goods of `sector`."""
    return [target for name in SERVICE_REDIRECTS for target in sector.follow_redirect(name)]


@lru_cache(maxsize=50_000)
def _parse_keyword(keyword: str) -> tuple[Subjects, ...]:
    """Return the subjects of each alternative of `keyword`, which has the search syntax."""
    return tuple(map(parse_phrase, _split_alternatives(keyword)))


def _split_alternatives(keyword: str) -> list[str]:
    return ALTERNATIVE_SEPARATOR_PATTERN.split(EXCLUDED_TERM_PATTERN.sub("", keyword))


def _is_certain_keyword(keyword: str) -> bool:
    return all(entry.confidence is Confidence.PHRASE for entry in _parse_keyword(keyword))


@lru_cache(maxsize=50_000)
def _is_unknown_keyword(keyword: str) -> bool:
    vocabulary = load_lexicon().vocabulary
    has_unknown_word = any(token.key not in vocabulary for token in tokenize_text(keyword))
    return has_unknown_word and not count_keyword_sectors([keyword])
