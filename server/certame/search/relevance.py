"""The relevance order: tiers that the index tells apart, each read newest first.

Scoring every match would read its document, and a common word has hundreds of thousands.
"""

from collections.abc import Callable, Sequence
from itertools import pairwise

from certame.notices.search_vector import ITEM_PREFIX, NAME_PREFIX, OBJECT_PREFIX, SUBJECT_PREFIX
from certame.search.query import Term, list_lexemes
from certame.search.tsqueries import MAX_INDEXED_OPERAND_COUNT, Operand, join_all, join_any

# Bounds the pairs of two words that each have many completions or synonyms.
MAX_COMBINED_TERM_COUNT = 4

Operands = Sequence[Operand]


def list_tier_tsqueries(alternatives: Sequence[Operands]) -> list[str]:
    """Return one tsquery for each tier, best first. Every document satisfies exactly one."""
    alternatives = [operands[:MAX_INDEXED_OPERAND_COUNT] for operands in alternatives]
    tiers = [join_any(map(format_tier, alternatives)) for format_tier in TIER_FORMATS]
    return [
        join_all([*tiers[index : index + 1], *(f"!({better})" for better in tiers[:index])])
        for index in range(len(tiers) + 1)
    ]


def _format_subject_tier(operands: Operands) -> str:
    """The typed words, side by side, are what the notice is about."""
    conditions = [
        join_any([*_list_in_subject(operand.spellings), *operand.key_lexemes])
        for operand in operands
    ]
    return join_all([*conditions, *_list_adjacencies(operands, OBJECT_PREFIX, NAME_PREFIX)])


def _format_object_tier(operands: Operands) -> str:
    """The object and the names have the words or their synonyms: side by side, or in the lead."""
    conditions = [_format_in_fields(operand, OBJECT_PREFIX, NAME_PREFIX) for operand in operands]
    # In Portuguese the product comes first, and its qualifiers follow.
    head = next((operand for operand in operands if not operand.key_lexemes), operands[0])
    if len(operands) == 1:
        is_together = _format_in_fields(head, OBJECT_PREFIX)
    else:
        is_together = join_all(_list_adjacencies(operands, OBJECT_PREFIX, NAME_PREFIX))
    return join_all([*conditions, join_any([*_list_in_subject(head.terms), is_together])])


def _format_mention_tier(operands: Operands) -> str:
    """The object or an item has the words side by side."""
    conditions = [_format_in_fields(operand, OBJECT_PREFIX, ITEM_PREFIX) for operand in operands]
    return join_all([*conditions, *_list_adjacencies(operands, OBJECT_PREFIX, ITEM_PREFIX)])


TIER_FORMATS: tuple[Callable[[Operands], str], ...] = (
    _format_subject_tier,
    _format_object_tier,
    _format_mention_tier,
)


def _format_in_fields(operand: Operand, *prefixes: str) -> str:
    return join_any([*_list_tsqueries(operand.terms, *prefixes), *operand.key_lexemes])


def _list_adjacencies(operands: Operands, *prefixes: str) -> list[str]:
    """Return a tsquery for each two neighbors. A code or a place needs no neighbor."""
    return [
        join_any(
            [
                *_list_tsqueries(_list_joint_terms(first, second), *prefixes),
                *first.key_lexemes,
                *second.key_lexemes,
            ]
        )
        for first, second in pairwise(operands)
    ]


def _list_joint_terms(first: Operand, second: Operand) -> list[Term]:
    """Return what has both: their joined spelling, a shared synonym, or one of each."""
    shared_terms = [term for term in first.terms if term in second.terms]
    first_terms, second_terms = (
        [term for term in operand.terms if term not in shared_terms][:MAX_COMBINED_TERM_COUNT]
        for operand in (first, second)
    )
    return shared_terms + [(left[-1], right[0]) for left in first_terms for right in second_terms]


def _list_tsqueries(terms: Sequence[Term], *prefixes: str) -> list[str]:
    return [
        " & ".join(prefix + lexeme for lexeme in list_lexemes(term))
        for term in terms
        for prefix in prefixes
    ]


def _list_in_subject(terms: Sequence[Term]) -> list[str]:
    # The subject has no pairs.
    return [" & ".join(SUBJECT_PREFIX + token for token in term) for term in terms]
