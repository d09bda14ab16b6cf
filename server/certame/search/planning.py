"""Turns the text and the filters of a search into criteria, with the help of the vocabulary."""

import math
import re
from collections.abc import Mapping
from dataclasses import dataclass, replace

from sqlalchemy import Connection

from certame.core.errors import InvalidInputError
from certame.notices.models import Notice
from certame.search.criteria import SearchCriteria, build_criteria
from certame.search.interpretation import Interpretation, interpret_text
from certame.search.query import MAX_QUERY_LENGTH
from certame.search.references import is_reference
from certame.search.scan import NoticeScan, begin_search, count_matches
from certame.search.schemas import NoticeFilters, QueryExplanation, SpellingChanges
from certame.search.spelling import apply_corrections, choose_changes, list_changeable_words
from certame.search.text_condition import build_text_condition
from certame.search.tsqueries import Operand
from certame.search.vocabulary import SPELLING_PATTERN, WordUsage, fetch_usages

# Sorting this many candidates takes about as long as the extra statements of a scan by days.
MAX_SELECTIVE_NOTICE_COUNT = 3000
# A number with its year, or a long code.
SELECTIVE_KEY_PATTERN = re.compile(r"/|[0-9]{5}")


@dataclass(frozen=True)
class SearchPlan:
    filters: NoticeFilters
    changes: SpellingChanges
    interpretation: Interpretation
    criteria: SearchCriteria

    def build_explanation(self) -> QueryExplanation:
        text, changes = self.filters.q, self.changes
        return QueryExplanation(
            corrected_text=apply_corrections(text, changes) if changes.corrections else None,
            completions=[word for words in changes.completions.values() for word in words],
            synonyms=self.interpretation.synonyms,
            ignored_words=self.interpretation.ignored_words,
            is_reference=is_reference(text),
        )


def plan_search(connection: Connection, filters: NoticeFilters) -> SearchPlan:
    """Return the plan, with the spelling changes that the stored notices suggest.

    The filters have no part in choosing them, so every view of a search reads its text alike.
    """
    if len(filters.q) > MAX_QUERY_LENGTH:
        detail = f"q has {len(filters.q)} characters; the limit is {MAX_QUERY_LENGTH}."
        raise InvalidInputError("query_too_long", detail)
    latest_published_at = begin_search(connection)
    plan = _choose_plan(connection, filters)
    return replace(plan, criteria=replace(plan.criteria, latest_published_at=latest_published_at))


def _choose_plan(connection: Connection, filters: NoticeFilters) -> SearchPlan:
    plan = build_plan(filters, SpellingChanges())
    if not plan.interpretation.alternatives:
        return plan
    usages = _fetch_plan_usages(connection, plan)

    def has_results(changes: SpellingChanges) -> bool:
        attempt = build_plan(NoticeFilters(q=filters.q), changes)
        criteria = _estimate_selectivity(attempt, _fetch_plan_usages(connection, attempt)).criteria
        scan = NoticeScan(criteria, Notice.published_at.expression, is_descending=True)
        return count_matches(connection, scan, limit=1) > 0

    if not filters.is_spelling_exact:
        changes = choose_changes(connection, list_changeable_words(filters.q), usages, has_results)
        if changes != plan.changes:
            plan = build_plan(filters, changes)
            usages = _fetch_plan_usages(connection, plan)
    return _estimate_selectivity(plan, usages)


def load_search_tables() -> None:
    """Build the cached tables of places, trade words and synonyms that reading a text needs."""
    interpret_text("pneus são paulo", SpellingChanges())


def build_plan(filters: NoticeFilters, changes: SpellingChanges) -> SearchPlan:
    if not filters.q or is_reference(filters.q):
        return SearchPlan(filters, changes, Interpretation(), build_criteria(filters, None))
    interpretation = interpret_text(filters.q, changes, filters.excluded_synonym)
    criteria = build_criteria(filters, build_text_condition(interpretation))
    return SearchPlan(filters, changes, interpretation, criteria)


def _fetch_plan_usages(connection: Connection, plan: SearchPlan) -> dict[str, WordUsage]:
    operands = plan.interpretation.operands
    tokens = {token for operand in operands for term in operand.terms for token in term}
    return fetch_usages(connection, tokens)


def _estimate_selectivity(plan: SearchPlan, usages: Mapping[str, WordUsage]) -> SearchPlan:
    notice_count = sum(
        min(_estimate_notice_count(operand, usages) for operand in operands)
        for operands in plan.interpretation.alternatives
    )
    is_selective = notice_count <= MAX_SELECTIVE_NOTICE_COUNT
    return replace(plan, criteria=replace(plan.criteria, is_selective=is_selective))


def _estimate_notice_count(operand: Operand, usages: Mapping[str, WordUsage]) -> float:
    if any(map(SELECTIVE_KEY_PATTERN.search, operand.key_lexemes)):
        return 0

    def get_count(token: str) -> float:
        if token in usages:
            return usages[token].notice_count
        # The vocabulary has no numbers and no short words.
        return 0 if SPELLING_PATTERN.fullmatch(token) else math.inf

    return sum(min(map(get_count, term)) for term in operand.terms)
