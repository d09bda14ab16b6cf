"""Finds whether a clause demands or waives a document, a guarantee, a site visit or a sample."""

import re
from collections.abc import Iterator

from certame.summaries.clauses import Clause
from certame.summaries.findings import Finding, Strength
from certame.summaries.rules import conditions
from certame.summaries.rules.guarantee import GUARANTEE_RULE
from certame.summaries.rules.qualification import (
    ATTESTATION_RULE,
    BALANCE_SHEET_RULE,
    BANKRUPTCY_CERTIFICATE_RULE,
)
from certame.summaries.rules.rule import (
    Rule,
    Wording,
    find_matches,
    get_leading_text,
    get_trailing_text,
)
from certame.summaries.rules.sample import SAMPLE_RULE
from certame.summaries.rules.site_visit import SITE_VISIT_RULE

DEMAND_RULES = (
    ATTESTATION_RULE,
    BALANCE_SHEET_RULE,
    BANKRUPTCY_CERTIFICATE_RULE,
    GUARANTEE_RULE,
    SITE_VISIT_RULE,
    SAMPLE_RULE,
)


def find_demands(clause: Clause) -> Iterator[Finding]:
    for rule in DEMAND_RULES:
        if finding := _find_demand(clause, rule):
            yield finding


def _find_demand(clause: Clause, rule: Rule) -> Finding | None:
    # Only the first match counts: later wordings would read the same words without their limits.
    first_match = next(find_matches(clause.search_text, rule), None)
    if first_match is None:
        return None
    wording, match = first_match
    if _is_limited(wording, get_leading_text(match), get_trailing_text(match)):
        return None
    if wording.strength == Strength.WEAK and _follows_condition(clause, rule):
        return None
    return Finding(rule.field, not wording.is_waiver, wording.strength, clause, match.span())


def _is_limited(wording: Wording, leading_text: str, trailing_text: str) -> bool:
    """Return whether the text around a match makes it conditional, partial or doubtful."""
    if re.match(conditions.TRAILING_CONDITION, trailing_text):
        return True
    if wording.is_waiver:
        scope_text = leading_text + re.split(conditions.REASON, trailing_text)[0]
        return bool(
            re.search(conditions.WAIVER_CONDITION, leading_text)
            or re.search(conditions.PARTIAL_SCOPE, scope_text)
        )
    if re.search(conditions.CONDITION, leading_text):
        return True
    return wording.strength < Strength.EXPLICIT and bool(
        re.search(conditions.LEADING_NEGATION, leading_text)
        or re.match(conditions.TRAILING_NEGATION, trailing_text)
    )


def _follows_condition(clause: Clause, rule: Rule) -> bool:
    return any(
        re.search(rule.keyword, text) and re.search(conditions.CONDITION, text)
        for text in clause.previous_search_texts
    )
