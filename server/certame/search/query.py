"""The syntax of searches and rule keywords.

Words must all occur, `"quoted words"` must be adjacent, `ou` separates alternatives, and `-word`
or `-"quoted words"` excludes a notice from every alternative. Any text parses.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from certame.notices.search_vector import (
    AGENCY_PREFIX,
    ITEM_PREFIX,
    OBJECT_PREFIX,
    UNIVERSAL_LEXEME,
    build_pair_lexeme,
    split_tokens,
)

MAX_QUERY_LENGTH = 200
# Later terms of an alternative are ignored. GIN's setup time grows with the square of the count.
MAX_TERM_COUNT = 30
OR_OPERATORS = frozenset({"ou", "or"})
# Phone keyboards replace quotes and hyphens with typographic ones.
PUNCTUATION_TABLE = str.maketrans("“”„«»‐‑–—−", '"""""-----')
TERM_PATTERN = re.compile(r'(?P<minus>(?<!\S)-)?(?:"(?P<quoted>[^"]*)"?|(?P<bare>[^\s"]+))')
INCH_MARK_PATTERN = re.compile(r'(?<=\d)"')

# The normalized tokens of a word, or of a phrase.
Term = tuple[str, ...]


@dataclass(frozen=True)
class SearchQuery:
    # A notice matches when it has every term of one alternative, and no exclusion.
    alternatives: tuple[tuple[Term, ...], ...]
    exclusions: tuple[Term, ...]

    @property
    def is_empty(self) -> bool:
        return not self.alternatives and not self.exclusions


def parse_query(text: str) -> SearchQuery:
    text = text.translate(PUNCTUATION_TABLE)
    if text.count('"') % 2:
        text = INCH_MARK_PATTERN.sub(" ", text, count=1)
    alternatives: list[list[Term]] = [[]]
    exclusions: list[Term] = []
    for match in TERM_PATTERN.finditer(text):
        tokens = tuple(split_tokens(match["bare"] or match["quoted"]))
        if match[0].lower() in OR_OPERATORS:
            alternatives.append([])
        elif not tokens:
            continue
        elif match["minus"]:
            exclusions.append(tokens)
        # The parts of a number such as 10/2027 mean nothing apart.
        elif match["quoted"] or all(token.isdigit() for token in tokens):
            alternatives[-1].append(tokens)
        else:
            alternatives[-1].extend((token,) for token in tokens)
    return SearchQuery(
        tuple(tuple(terms[:MAX_TERM_COUNT]) for terms in alternatives if terms), tuple(exclusions)
    )


def build_tsquery(query: SearchQuery, *, includes_agency: bool) -> str | None:
    """Return `query` in tsquery input syntax, or None if it is empty.

    Cast the result to tsquery. `to_tsquery` would split its lexemes again.
    """
    if query.is_empty:
        return None
    prefixes = (OBJECT_PREFIX, AGENCY_PREFIX) if includes_agency else (OBJECT_PREFIX,)
    alternatives = [_format_alternative(terms, prefixes) for terms in query.alternatives]
    required = " | ".join(alternatives) or UNIVERSAL_LEXEME
    if not query.exclusions:
        return required
    excluded = (
        f"{_format_in_fields(query.exclusions, prefixes)} | {_format_in_items(query.exclusions)}"
    )
    return f"({required}) & !({excluded})"


def list_spellings(terms: tuple[Term, ...]) -> list[list[Term]]:
    """Return, for each term, the terms that satisfy it: itself, or it joined to a neighbor."""
    spellings = [[term] for term in terms]
    for index, (first, second) in enumerate(pairwise(terms)):
        if len(first) == len(second) == 1:
            joined = (build_pair_lexeme(first[0], second[0]),)
            spellings[index].append(joined)
            spellings[index + 1].append(joined)
    return spellings


def list_lexemes(term: Term) -> list[str]:
    """Return the lexeme of a word, or the consecutive pair lexemes of a phrase."""
    return [build_pair_lexeme(*pair) for pair in pairwise(term)] or [term[0]]


def _format_alternative(terms: tuple[Term, ...], prefixes: tuple[str, ...]) -> str:
    operands = [
        (_format_in_fields(spellings, prefixes), _format_in_items(spellings))
        for spellings in list_spellings(terms)
    ]
    conditions = [f"({in_fields} | {in_items})" for in_fields, in_items in operands]
    # A long list of items has almost any two words somewhere, so consecutive terms that only the
    # items have must be in the same item.
    conditions += [
        f"({in_fields} | {next_in_fields} | ({in_items}) <0> ({next_in_items}))"
        for (in_fields, in_items), (next_in_fields, next_in_items) in pairwise(operands)
    ]
    return " & ".join(conditions)


def _format_in_fields(terms: Sequence[Term], prefixes: tuple[str, ...]) -> str:
    """Return the tsquery for any of `terms` in any of the fields with those prefixes."""
    return " | ".join(
        " <-> ".join(prefix + lexeme for lexeme in list_lexemes(term))
        for term in terms
        for prefix in prefixes
    )


def _format_in_items(terms: Sequence[Term]) -> str:
    """Return the tsquery for any of `terms` in an item."""
    return " | ".join(
        " <0> ".join(ITEM_PREFIX + lexeme for lexeme in list_lexemes(term)) for term in terms
    )
