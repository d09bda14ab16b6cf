"""Decides each fact of a tender from the findings of all its clauses."""

import textwrap
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from certame.summaries.clauses import split_clauses
from certame.summaries.demands import find_demands
from certame.summaries.findings import FactField, Finding
from certame.summaries.terms import find_terms

MAX_PASSAGE_LENGTH = 600


@dataclass(frozen=True)
class Fact:
    value: bool | int
    is_business_days: bool
    passage: str
    # The page of `passage` comes first.
    page_indexes: list[int]


def extract_facts(page_texts: Sequence[str]) -> dict[FactField, Fact]:
    """Return the facts that the pages state. One that they contradict themselves on is left out."""
    findings_by_field = defaultdict(list)
    for clause in split_clauses(page_texts):
        for finding in (*find_terms(clause), *find_demands(clause)):
            findings_by_field[finding.field].append(finding)
    facts = {field: _decide_fact(findings) for field, findings in findings_by_field.items()}
    return {field: fact for field, fact in facts.items() if fact}


def _decide_fact(findings: list[Finding]) -> Fact | None:
    max_strength = max(finding.strength for finding in findings)
    strongest = [finding for finding in findings if finding.strength == max_strength]
    [(value, count)] = Counter(finding.value for finding in strongest).most_common(1)
    # A wrong fact is worse than none, so two thirds of the strongest findings must agree.
    if count * 3 < len(strongest) * 2:
        return None
    source = next(finding for finding in strongest if finding.value == value)
    agreeing = [source, *(finding for finding in findings if finding.value == value)]
    return Fact(
        value=value,
        is_business_days=source.is_business_days,
        passage=textwrap.shorten(source.clause.text, MAX_PASSAGE_LENGTH, placeholder="…"),
        page_indexes=list(dict.fromkeys(finding.clause.page_index for finding in agreeing)),
    )
