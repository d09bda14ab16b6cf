"""Rule keywords, which use the search syntax."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import chain

from certame.classification.phrase_table import build_phrase_key
from certame.classification.rule_sectors import infer_rule_sectors
from certame.classification.taxonomy import get_sectors, load_sectors
from certame.classification.trade_lexicon import index_trade_words
from certame.classification.typed_phrases import read_typed_phrase
from certame.notices.search_vector import ITEM_PREFIX, OBJECT_PREFIX, build_pair_lexeme
from certame.search.query import OR_OPERATORS, Term, list_lexemes, list_spellings, parse_query

OR_PATTERN = re.compile(rf"\s+(?:{'|'.join(OR_OPERATORS)})\s+", re.IGNORECASE)
MINUS_PATTERN = re.compile(r"(?:^|\s)[-‐‑–—−]\s*")
NEGATED_TERM_PATTERN = re.compile(r'(?:^|\s)[-‐‑–—−](?:["“][^"”]*["”]?|\S+)')


@dataclass(frozen=True, eq=False, slots=True)
class Alternative:
    """One way to satisfy a keyword. Equal texts share an instance, which is the cache key."""

    text: str
    words: tuple[str, ...]
    # The words, and the first two joined: "micro ondas" also finds "microondas".
    spellings: tuple[tuple[str, ...], ...]
    # The trades that the words can name. A brand or an attribute names none.
    sector_ids: frozenset[str]
    # Those, and for a phrase the trades that a notice of theirs is easily taken for.
    similar_sector_ids: frozenset[str]
    # Selects the notices whose object has every word, however far apart.
    object_tsquery: str
    # Selects the notices that have the words in a row, anywhere in an item.
    item_tsquery: str
    is_quoted: bool
    exclusions: tuple["Alternative", ...]


@lru_cache(maxsize=50_000)
def list_alternatives(keyword: str) -> tuple[Alternative, ...]:
    """Split `notebook ou laptop` in two, so that a reason can name the alternative found."""
    query = parse_query(keyword)
    exclusions = tuple(_build_alternative(" ".join(term), (term,)) for term in query.exclusions)
    texts = OR_PATTERN.split(NEGATED_TERM_PATTERN.sub("", keyword).strip())
    if len(texts) != len(query.alternatives):
        texts = [text for text in texts if parse_query(text).alternatives]
    if len(texts) != len(query.alternatives):
        texts = [keyword] * len(query.alternatives)
    return tuple(
        _build_alternative(text, terms, exclusions)
        for text, terms in zip(texts, query.alternatives, strict=True)
    )


def split_exclusions(
    keywords: Sequence[str], excluded_keywords: Sequence[str]
) -> tuple[list[str], list[str]]:
    """Return the keywords and the exclusions as their author meant them.

    `-recapagem` excludes "recapagem" in either list.
    """
    included = [keyword for keyword in keywords if list_alternatives(keyword)]
    negated = [keyword for keyword in keywords if keyword not in included]
    excluded = chain.from_iterable(
        MINUS_PATTERN.split(keyword) if MINUS_PATTERN.match(keyword) else [keyword]
        for keyword in (*negated, *excluded_keywords)
    )
    return included, list(filter(None, excluded))


def join_keywords(keywords: list[str]) -> list[str]:
    """Join the keywords with `ou`. One with an exclusion stays apart, or it would affect all."""
    separate = [keyword for keyword in keywords if parse_query(keyword).exclusions]
    joinable = [keyword for keyword in keywords if keyword not in separate]
    return [" ou ".join(joinable), *separate] if len(joinable) > 1 else keywords


@lru_cache(maxsize=50_000)
def _build_alternative(
    text: str, terms: tuple[Term, ...], exclusions: tuple[Alternative, ...] = ()
) -> Alternative:
    words = tuple(chain.from_iterable(terms))
    joined_spellings = [(build_pair_lexeme(*words[:2]), *words[2:])] if len(words) > 1 else []
    sector_ids = _list_sector_ids(text)
    return Alternative(
        text=text,
        words=words,
        spellings=(words, *joined_spellings),
        sector_ids=sector_ids,
        similar_sector_ids=_add_similar_sectors(sector_ids) if len(words) > 1 else sector_ids,
        object_tsquery=" & ".join(map(_format_object_term, list_spellings(terms))),
        item_tsquery=" <0> ".join(ITEM_PREFIX + lexeme for lexeme in list_lexemes(words)),
        is_quoted=len(terms) < len(words),
        exclusions=exclusions,
    )


def _list_sector_ids(text: str) -> frozenset[str]:
    trade_sectors = index_trade_words().get(build_phrase_key(text), ())
    sectors = (*trade_sectors, *read_typed_phrase(text).candidates)
    return infer_rule_sectors((), [text]).union(sector.id for sector in sectors)


@lru_cache(maxsize=5000)
def _add_similar_sectors(sector_ids: frozenset[str]) -> frozenset[str]:
    groups = {(sector.domain, sector.kind) for sector in get_sectors(sector_ids)}
    sectors = load_sectors().values()
    return frozenset(sector.id for sector in sectors if (sector.domain, sector.kind) in groups)


def _format_object_term(spellings: list[Term]) -> str:
    phrases = (
        " <-> ".join(OBJECT_PREFIX + lexeme for lexeme in list_lexemes(term)) for term in spellings
    )
    return f"({' | '.join(phrases)})"
