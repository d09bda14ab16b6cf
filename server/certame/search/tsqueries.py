"""Writes what a search requires in tsquery input syntax, for the lexemes of search_vector.py."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from itertools import pairwise

from certame.notices.search_vector import ITEM_PREFIX, MISSING_PAIRS_LEXEME, UNIVERSAL_LEXEME
from certame.search.query import Term, list_lexemes

# In no document.
ABSENT_LEXEME = "_absent"
# GIN's setup time grows with the square of the count, so only documents check the later terms.
MAX_INDEXED_OPERAND_COUNT = 10


# Compared by identity, because two words of a query can have the same spellings.
@dataclass(eq=False)
class Operand:
    """One term of a query, with everything that satisfies it."""

    spellings: list[Term]
    synonyms: list[Term] = field(default_factory=list)
    # The numbers, codes and places that the term is, or is a part of.
    key_lexemes: list[str] = field(default_factory=list)
    # A notice with one of these has the term's token only in the name of another place.
    excluded_lexemes: list[str] = field(default_factory=list)

    @property
    def terms(self) -> list[Term]:
        return self.spellings + self.synonyms


class Precision(Enum):
    """GIN has no positions, so it answers the two approximations without reading a document."""

    EXACT = auto()
    SUPERSET = auto()
    SUBSET = auto()


def join_any(tsqueries: Iterable[str]) -> str:
    return " | ".join(dict.fromkeys(tsqueries)) or ABSENT_LEXEME


def join_all(tsqueries: Iterable[str]) -> str:
    return " & ".join(f"({tsquery})" for tsquery in dict.fromkeys(tsqueries)) or UNIVERSAL_LEXEME


@dataclass(frozen=True)
class TsqueryFormatter:
    # Of the fields that are searched beside the items.
    prefixes: tuple[str, ...]
    precision: Precision = Precision.EXACT

    def format_required(self, alternatives: Sequence[Sequence[Operand]]) -> str:
        """Return the tsquery for every operand of any alternative. No alternative requires none."""
        return join_any(map(self._format_alternative, alternatives or [[]]))

    def format_any(self, terms: Sequence[Term]) -> str:
        return join_any([*self.list_in_fields(terms), *self.list_in_items(terms)])

    def list_in_fields(self, terms: Sequence[Term]) -> list[str]:
        return [
            tsquery
            for term in terms
            for prefix in self.prefixes
            for tsquery in self._list_phrases(term, prefix, "<->")
        ]

    def list_in_items(self, terms: Sequence[Term]) -> list[str]:
        tsqueries = [
            tsquery for term in terms for tsquery in self._list_phrases(term, ITEM_PREFIX, "<0>")
        ]
        if self.precision is Precision.SUPERSET:
            tsqueries += [
                " & ".join([MISSING_PAIRS_LEXEME, *(ITEM_PREFIX + token for token in term)])
                for term in terms
                if len(term) > 1
            ]
        return tsqueries

    def _format_alternative(self, operands: Sequence[Operand]) -> str:
        if len(operands) > MAX_INDEXED_OPERAND_COUNT and self.precision is Precision.SUBSET:
            return ABSENT_LEXEME
        if self.precision is Precision.SUPERSET:
            operands = operands[:MAX_INDEXED_OPERAND_COUNT]
        conditions = [
            join_any([*self._list_in_heading(operand), *self.list_in_items(operand.terms)])
            for operand in operands
        ]
        conditions += [f"!{lexeme}" for operand in operands for lexeme in operand.excluded_lexemes]
        if self.precision is not Precision.SUPERSET:
            conditions += [self._format_neighbors(*pair) for pair in pairwise(operands)]
        return join_all(conditions)

    def _format_neighbors(self, first: Operand, second: Operand) -> str:
        """Require consecutive terms that only the items have to be in the same item.

        A long list of items has almost any two words somewhere.
        """
        if self.precision is Precision.EXACT:
            in_items = (join_any(self.list_in_items(operand.terms)) for operand in (first, second))
            in_one_item = [" <0> ".join(f"({tsquery})" for tsquery in in_items)]
        else:
            in_one_item = self.list_in_items([term for term in first.terms if term in second.terms])
        return join_any(
            [*self._list_in_heading(first), *self._list_in_heading(second), *in_one_item]
        )

    def _list_in_heading(self, operand: Operand) -> list[str]:
        return [*self.list_in_fields(operand.terms), *operand.key_lexemes]

    def _list_phrases(self, term: Term, prefix: str, operator: str) -> list[str]:
        """Return the tsquery of `term` in one field, or nothing if the precision rules it out."""
        lexemes = [prefix + lexeme for lexeme in list_lexemes(term)]
        if self.precision is Precision.SUBSET and len(lexemes) > 1:
            return []
        return [f" {operator if self.precision is Precision.EXACT else '&'} ".join(lexemes)]
