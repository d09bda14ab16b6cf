"""Rule keywords, which use the search syntax."""

import re
from dataclasses import replace
from functools import lru_cache
from typing import NamedTuple

from certame.search.query import OR_OPERATORS, build_tsquery, parse_query

OR_PATTERN = re.compile(rf"\s+(?:{'|'.join(OR_OPERATORS)})\s+", re.IGNORECASE)


class Alternative(NamedTuple):
    text: str
    tsquery: str


@lru_cache(maxsize=50_000)
def list_alternatives(keyword: str) -> tuple[Alternative, ...]:
    """Split `notebook ou laptop` in two, so that a reason can name the alternative found."""
    query = parse_query(keyword)
    texts = OR_PATTERN.split(keyword)
    if len(texts) == len(query.alternatives):
        queries = [replace(query, alternatives=(terms,)) for terms in query.alternatives]
    else:
        texts, queries = [keyword], [query]
    return tuple(
        Alternative(text, tsquery)
        for text, query in zip(texts, queries, strict=True)
        if (tsquery := build_tsquery(query, includes_agency=False))
    )


def join_keywords(keywords: list[str]) -> list[str]:
    """Join the keywords with `ou`. One with an exclusion stays apart, or it would affect all."""
    separate = [keyword for keyword in keywords if parse_query(keyword).exclusions]
    joinable = [keyword for keyword in keywords if keyword not in separate]
    return [" ou ".join(joinable), *separate] if len(joinable) > 1 else keywords
