"""Finds the qualification documents that a tender demands, and how recent they must be."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from certame.summaries.clauses import Clause
from certame.summaries.corrections import is_whole_removal
from certame.summaries.findings import DocumentDemand
from certame.summaries.outdated_clauses import OutdatedClauses
from certame.summaries.revisions import Revision
from certame.summaries.rules import required_documents as rules
from certame.vault.models import DocumentSubtype
from certame.vault.requirements import CERTIFICATE_KINDS, AgeLimit, Requirement

MAX_PAGE_COUNT = 3
MAX_DEMAND_DISTANCE = 160
# A shorter term is a deadline for sending documents.
AGE_LIMIT_RANGE = range(20, 366)


def _compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern.replace(" ", "(?: ?)"))


SUBJECT_PATTERNS = {kind: _compile_pattern(pattern) for kind, pattern in rules.SUBJECTS.items()}


@dataclass(frozen=True)
class Qualification:
    # At most MAX_PAGE_COUNT demands each, on different pages, with the clearest first.
    demands: dict[Requirement, list[DocumentDemand]]
    age_limits: dict[str, AgeLimit]


def extract_qualification(
    revisions: Sequence[Revision], outdated: OutdatedClauses
) -> Qualification:
    demands: dict[Requirement, list[DocumentDemand]] = {}
    unchanged_clauses: list[Clause] = []
    for revision in revisions:
        for requirement in _list_waived_requirements(revision):
            demands.pop(requirement, None)
        clauses = [clause for clause in revision.clauses if clause not in outdated.removed]
        unchanged_clauses += (clause for clause in clauses if clause not in outdated.amended)
        for clause in filter(_may_demand, clauses):
            for requirement, pattern in SUBJECT_PATTERNS.items():
                match = pattern.search(clause.search_text)
                if match and (demand := _read_demand(requirement, clause, match)):
                    demands.setdefault(requirement, []).append(demand)
    return Qualification(
        demands={kind: _select_demands(values) for kind, values in demands.items()},
        age_limits=_find_age_limits(unchanged_clauses, demands),
    )


def _list_waived_requirements(revision: Revision) -> list[Requirement]:
    """Return the documents that an errata removes by name, and does not mention otherwise."""
    removals = list(filter(is_whole_removal, revision.old_clauses))
    return [
        requirement
        for requirement, pattern in SUBJECT_PATTERNS.items()
        if any(pattern.search(clause.search_text) for clause in removals)
        and not any(pattern.search(clause.search_text) for clause in revision.clauses)
    ]


def _may_demand(clause: Clause) -> bool:
    text = clause.search_text
    is_demand = re.match(rules.LIST_ITEM, text) or re.search(rules.DEMAND, text)
    return bool(is_demand) and not re.search(rules.OTHER_PHASE, text)


def _read_demand(
    requirement: Requirement, clause: Clause, match: re.Match[str]
) -> DocumentDemand | None:
    text = clause.search_text
    leading_text = text[max(0, match.start() - MAX_DEMAND_DISTANCE) : match.start()]
    if re.search(rules.LEADING_EXCLUSION, leading_text):
        return None
    if re.match(rules.TRAILING_EXCLUSION, text[match.end() :]):
        return None
    list_item = re.match(rules.LIST_ITEM, text)
    if list_item and requirement in rules.PRODUCT_REQUIREMENTS:
        list_item = list_item if match.start() <= list_item.end() + 20 else None
    if not list_item and not re.search(rules.DEMAND, leading_text):
        return None
    return DocumentDemand(clause, match.span(), is_list_item=list_item is not None)


def _select_demands(demands: list[DocumentDemand]) -> list[DocumentDemand]:
    demands_by_page: dict[int, DocumentDemand] = {}
    for demand in sorted(demands, key=lambda demand: not demand.is_list_item):
        demands_by_page.setdefault(demand.clause.page_index, demand)
    return list(demands_by_page.values())[:MAX_PAGE_COUNT]


def _find_age_limits(
    clauses: list[Clause], demands: dict[Requirement, list[DocumentDemand]]
) -> dict[str, AgeLimit]:
    """A certificate's own limit wins over the general one for undated documents."""
    general_clauses = [
        clause
        for clause in clauses
        if re.search(rules.AGE_SUBJECT, clause.search_text)
        and re.search(rules.UNDATED, clause.search_text)
        and not SUBJECT_PATTERNS[DocumentSubtype.BANKRUPTCY].search(clause.search_text)
    ]
    general_limit = _find_shortest_limit(general_clauses)
    limits = dict.fromkeys(CERTIFICATE_KINDS, general_limit) if general_limit else {}
    for kind in demands.keys() & CERTIFICATE_KINDS:
        own_clauses = (demand.clause for demand in demands[kind] if demand.clause in clauses)
        if limit := _find_shortest_limit(own_clauses):
            limits[kind] = limit
    return limits


def _find_shortest_limit(clauses: Iterable[Clause]) -> AgeLimit | None:
    limits = (
        AgeLimit(day_count, is_strict=not re.search(rules.UNDATED, clause.search_text))
        for clause in clauses
        if re.search(rules.AGE_CONTEXT, clause.search_text)
        for day_count in _list_day_counts(clause)
        if day_count in AGE_LIMIT_RANGE
    )
    return min(limits, default=None)


def _list_day_counts(clause: Clause) -> list[int]:
    day_counts = re.findall(r"<(\d+)b?>", clause.search_text)
    month_counts = re.findall(r"(?i)(\d+) ?(?:\(\w+\) ?)?m[eê]s(?:es)?\b", clause.text)
    return [*map(int, day_counts), *(int(count) * 30 for count in month_counts)]
