"""Rules made of a search. Such a rule matches what its search finds, and has no other test."""

from collections.abc import Iterable, Mapping
from functools import lru_cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy.orm import Session

from certame.matching.models import MonitoringRule, Rule
from certame.matching.schemas import RuleRequest, remove_duplicates
from certame.matching.scopes import NoticeScope
from certame.matching.score import Evidence
from certame.search.criteria import SearchCriteria
from certame.search.query import parse_query
from certame.search.references import is_reference
from certame.search.saved import (
    SavedSearch,
    list_index_tsqueries,
    save_search,
    select_matching_ids,
)
from certame.search.schemas import SearchDefinition
from certame.search.spelling import apply_corrections


def build_rule_values(
    session: Session, request: RuleRequest, omitted_fields: Iterable[str] = ()
) -> dict[str, Any]:
    """Return the column values that `request` sets. `search` is among them only if it has one."""
    values = request.model_dump(exclude={"search", *omitted_fields})
    if request.search is None:
        return values
    search = save_search(session, request.search)
    return values | _describe_as_fields(search) | {"search": search.model_dump(mode="json")}


def has_own_terms(rule: MonitoringRule) -> bool:
    """Whether an edit gave the rule terms or filters other than those of its search."""
    values = _describe_as_fields(get_saved_search(rule))
    return any(getattr(rule, name) != value for name, value in values.items())


def _describe_as_fields(search: SearchDefinition) -> dict[str, Any]:
    """Return the nearest values of a rule's own fields. They are shown, and not evaluated."""
    is_keyword = parse_query(search.q).alternatives and not is_reference(search.q)
    return {
        "cnae_codes": [],
        "keywords": [" ".join(search.q.split())] if is_keyword else [],
        "excluded_keywords": [],
        "ufs": remove_duplicates(search.uf),
        "municipalities": remove_duplicates(search.municipality),
        "origin_municipality": search.origin_municipality,
        "radius_km": search.radius_km,
        "is_region_required": True,
        "min_value": search.min_value,
        "max_value": search.max_value,
        "modality_codes": remove_duplicates(search.modality),
        "portals": remove_duplicates(search.portal),
        "is_small_business_only": search.is_small_business_only,
        "is_price_registration_only": bool(search.is_price_registration),
    }


def get_saved_search(rule: Rule) -> SavedSearch:
    return _read_search(to_json(rule.search))[0]


def get_search_label(rule: Rule) -> str | None:
    """Return what the search looks for, unless it only has filters."""
    search = get_saved_search(rule)
    text = apply_corrections(search.q, search.spelling_changes)
    return text or next(iter(search.unit_name), None) or search.agency_name


def build_search_evidence(rule: Rule) -> Evidence:
    """The text or the buyer counts as a keyword. Filters alone fill the Feed but raise no alert."""
    label = get_search_label(rule)
    return Evidence(
        has_cnae_hit=True,
        found_keywords=(label,) if label else (),
        keyword_count=1 if label else 0,
        is_saved_search=True,
        has_region=bool(rule.ufs or rule.municipalities or rule.origin_municipality),
    )


def collect_search_tsqueries(rules: Iterable[Rule]) -> set[str]:
    return {tsquery for rule in rules for tsquery in list_index_tsqueries(_get_criteria(rule))}


def find_search_hits(
    session: Session,
    rules: Iterable[Rule],
    scope: NoticeScope,
    ids_by_tsquery: Mapping[str, set[str]],
) -> dict[Rule, set[str]]:
    """Return the ids of the notices of `scope` that the search of each rule finds."""
    ids_by_search: dict[bytes, set[str]] = {}
    ids_by_rule = {}
    for rule in rules:
        if (key := to_json(rule.search)) not in ids_by_search:
            statement = select_matching_ids(_get_criteria(rule), ids_by_tsquery)
            ids_by_search[key] = set(
                () if statement is None else session.scalars(statement.where(scope.condition))
            )
        ids_by_rule[rule] = ids_by_search[key]
    return ids_by_rule


def _get_criteria(rule: Rule) -> SearchCriteria:
    return _read_search(to_json(rule.search))[1]


@lru_cache(maxsize=20_000)
def _read_search(search_json: bytes) -> tuple[SavedSearch, SearchCriteria]:
    search = SavedSearch.model_validate_json(search_json)
    return search, search.build_criteria()
