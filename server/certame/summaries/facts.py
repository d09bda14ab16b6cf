"""Decides each fact of a tender from the findings of all its clauses."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from certame.summaries.clauses import Clause, split_clauses
from certame.summaries.demands import find_demands
from certame.summaries.findings import FactField, Finding
from certame.summaries.passages import build_passage, list_page_indexes
from certame.summaries.rules.payment import HIGHEST_BID_CRITERION
from certame.summaries.terms import find_terms

CLAUSE_NUMBER_PATTERN = re.compile(r"^\d{1,2}(?:\.\d{1,2})+")


@dataclass(frozen=True)
class Fact:
    value: bool | int
    is_business_days: bool
    passage: str
    # The page of `passage` comes first.
    page_indexes: list[int]
    # The numbers of the clauses that state it, such as "5.1", by which an amendment cites them.
    clause_numbers: frozenset[str]


def extract_facts(page_texts: Sequence[str]) -> dict[FactField, Fact]:
    """Return the facts that the pages state. One that they contradict themselves on is left out."""
    return decide_facts(find_statements(list(split_clauses(page_texts))))


def find_statements(clauses: Sequence[Clause]) -> dict[FactField, list[Finding]]:
    findings_by_field = defaultdict(list)
    for clause in clauses:
        for finding in (*find_terms(clause), *find_demands(clause)):
            findings_by_field[finding.field].append(finding)
    if any(re.search(HIGHEST_BID_CRITERION, clause.search_text) for clause in clauses):
        findings_by_field.pop(FactField.PAYMENT_DAYS, None)
    return dict(findings_by_field)


def decide_facts(findings_by_field: dict[FactField, list[Finding]]) -> dict[FactField, Fact]:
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
    page_indexes = (index for finding in agreeing for index in list_page_indexes(finding))
    return Fact(
        value=value,
        is_business_days=source.is_business_days,
        passage=build_passage(source),
        page_indexes=list(dict.fromkeys(page_indexes)),
        clause_numbers=_collect_clause_numbers(agreeing),
    )


def _collect_clause_numbers(findings: Iterable[Finding]) -> frozenset[str]:
    return frozenset(
        number
        for finding in findings
        for number in CLAUSE_NUMBER_PATTERN.findall(finding.clause.text)
    )
