"""What must be looked up in the notices to evaluate a set of rules."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from certame.classification.item_index import (
    DETAIL_PREFIX,
    HEAD_PREFIX,
    NAME_PREFIX,
    SECTOR_PREFIX,
    UNCLASSIFIED_HEAD_PREFIX,
)
from certame.matching.item_hits import list_head_keys
from certame.matching.keywords import Alternative
from certame.matching.rule_terms import RuleTerms

WORD_PREFIXES = (HEAD_PREFIX, UNCLASSIFIED_HEAD_PREFIX, NAME_PREFIX, DETAIL_PREFIX)


@dataclass
class Lookups:
    tsqueries: set[str] = field(default_factory=set)
    item_keys: set[str] = field(default_factory=set)
    # A notice that has none of the following matches no rule, unless `needs_every_notice`.
    codes: set[str] = field(default_factory=set)
    sector_ids: set[str] = field(default_factory=set)
    candidate_tsqueries: set[str] = field(default_factory=set)
    candidate_item_keys: set[str] = field(default_factory=set)
    needs_every_notice: bool = False


def collect_lookups(rules: Iterable[RuleTerms]) -> Lookups:
    lookups = Lookups()
    alternatives: set[Alternative] = set()
    exclusions: set[Alternative] = set()
    codeless_alternatives: set[Alternative] = set()
    for terms in rules:
        lookups.needs_every_notice |= terms.matches_everything
        lookups.codes.update(terms.codes)
        lookups.sector_ids.update(terms.sector_ids)
        lookups.candidate_item_keys.update(SECTOR_PREFIX + id_ for id_ in terms.sector_ids)
        alternatives.update(terms.iterate_alternatives())
        exclusions.update(terms.exclusions)
        if not terms.codes:
            codeless_alternatives.update(terms.iterate_alternatives())

    for alternative in alternatives:
        lookups.candidate_tsqueries.add(alternative.object_tsquery)
        lookups.candidate_item_keys.update(list_head_keys(alternative, UNCLASSIFIED_HEAD_PREFIX))
        if not alternative.sector_ids:
            lookups.candidate_tsqueries.add(alternative.item_tsquery)
        if not alternative.sector_ids or alternative in codeless_alternatives:
            lookups.candidate_item_keys.update(list_head_keys(alternative, HEAD_PREFIX))

    exclusions.update(*(alternative.exclusions for alternative in alternatives | exclusions))
    for alternative in alternatives | exclusions:
        lookups.tsqueries.add(alternative.object_tsquery)
        if alternative.is_quoted:
            lookups.tsqueries.add(alternative.item_tsquery)
        words = set().union(*alternative.spellings)
        lookups.item_keys.update(prefix + word for prefix in WORD_PREFIXES for word in words)
    lookups.tsqueries |= lookups.candidate_tsqueries
    lookups.item_keys |= lookups.candidate_item_keys
    return lookups
