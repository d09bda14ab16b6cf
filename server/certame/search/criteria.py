"""Translates the text and filters of a search into SQL conditions."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from functools import lru_cache

from sqlalchemy import ColumnElement

from certame.core.clock import get_start_of_day
from certame.core.database import build_any_condition
from certame.notices.models import Notice
from certame.notices.search_facets import count_value_digits, get_day_number
from certame.reference.distances import find_codes_within
from certame.search.references import build_reference_condition
from certame.search.schemas import NoticeFilters
from certame.search.text_condition import TextCondition

MAX_VALUE_DIGIT_COUNT = 20
# GIN checks every day of the range for each candidate, so a longer range uses the B-tree.
MAX_DEADLINE_FACET_COUNT = 45
FILTER_NAMES = NoticeFilters.model_fields.keys() - {"q", "is_spelling_exact", "excluded_synonym"}

Condition = ColumnElement[bool]


@dataclass(frozen=True)
class SearchCriteria:
    # Conditions that an index answers.
    index_conditions: tuple[Condition, ...]
    # Conditions that are checked on each row that the indexes return.
    row_conditions: tuple[Condition, ...]
    # The part of the text that the index answers, and what each document must then satisfy.
    tsquery: str | None = None
    checked_text: TextCondition | None = None
    # Whether so few notices can match that one lookup reads them all.
    is_selective: bool = False
    # The row conditions on the deadline, and the instant that every match's deadline precedes.
    deadline_conditions: tuple[Condition, ...] = ()
    deadline_end: datetime | None = None
    # Conditions that an index answers with a superset of the deadline range.
    deadline_index_conditions: tuple[Condition, ...] = ()
    # Of all notices. Most scans start there.
    latest_published_at: datetime | None = None

    @property
    def has_lookup(self) -> bool:
        return bool(self.tsquery or self.index_conditions or self.deadline_index_conditions)


def build_criteria(filters: NoticeFilters, text: TextCondition | None) -> SearchCriteria:
    # A reference names one tender, so filters left from an earlier search must not hide it.
    if (is_tender := build_reference_condition(filters.q)) is not None:
        return SearchCriteria((is_tender,), (Notice.is_listed.expression,), is_selective=True)
    criteria = _get_filter_criteria(filters.model_dump_json(include=FILTER_NAMES))
    return replace(criteria, tsquery=text.superset, checked_text=text) if text else criteria


# The statements of a scan are cached by the identity of these conditions.
@lru_cache(maxsize=256)
def _get_filter_criteria(filters_json: str) -> SearchCriteria:
    filters = NoticeFilters.model_validate_json(filters_json)
    deadline_conditions = build_deadline_conditions(filters)
    value_conditions = build_value_conditions(filters)
    # The facet is about as selective as one bound, but two bounds can be far more so.
    has_value_range = filters.min_value and filters.max_value
    return SearchCriteria(
        index_conditions=(
            *_build_facet_conditions(filters),
            *build_buyer_conditions(filters),
            *(value_conditions if has_value_range else ()),
        ),
        row_conditions=(Notice.is_listed.expression, *value_conditions, *deadline_conditions),
        deadline_conditions=tuple(deadline_conditions),
        deadline_end=_get_deadline_end(filters),
        deadline_index_conditions=tuple(
            _build_deadline_facet_conditions(filters) or deadline_conditions
        ),
    )


def build_buyer_conditions(filters: NoticeFilters) -> list[Condition]:
    values_by_column = [
        (Notice.municipality_code, filters.municipality),
        (Notice.agency_cnpj, filters.agency_cnpj),
        (Notice.unit_name, filters.unit_name),
    ]
    if filters.origin_municipality and filters.radius_km:
        nearby_codes = find_codes_within(filters.origin_municipality, filters.radius_km)
        values_by_column.append((Notice.municipality_code, nearby_codes))
    return [build_any_condition(column, values) for column, values in values_by_column if values]


def build_facet_condition(name: str, values: Iterable[object]) -> Condition:
    return Notice.search_facets.bool_op("&&")(list_facets(name, values))


def list_facets(name: str, values: Iterable[object]) -> list[str]:
    return [f"{name}:{value}" for value in values]


def build_deadline_conditions(filters: NoticeFilters) -> list[Condition]:
    conditions = []
    if filters.deadline_from:
        conditions.append(Notice.proposal_deadline >= get_start_of_day(filters.deadline_from))
    if deadline_end := _get_deadline_end(filters):
        conditions.append(Notice.proposal_deadline < deadline_end)
    return conditions


def _get_deadline_end(filters: NoticeFilters) -> datetime | None:
    return (
        get_start_of_day(filters.deadline_to + timedelta(days=1)) if filters.deadline_to else None
    )


def _build_deadline_facet_conditions(filters: NoticeFilters) -> list[Condition]:
    deadline_end = _get_deadline_end(filters)
    if not (filters.deadline_from and deadline_end):
        return []
    first_day = get_day_number(get_start_of_day(filters.deadline_from))
    days = range(first_day, get_day_number(deadline_end) + 1)
    if not 0 < len(days) <= MAX_DEADLINE_FACET_COUNT:
        return []
    return [build_facet_condition("proposal_deadline", days)]


def _build_facet_conditions(filters: NoticeFilters) -> list[Condition]:
    values_by_facet: dict[str, Iterable[object]] = {
        "uf": filters.uf,
        "modality": filters.modality,
        "portal": filters.portal,
        "status": filters.status,
    }
    if filters.is_small_business_only:
        values_by_facet["small_business"] = [1]
    if filters.is_price_registration is not None:
        values_by_facet["price_registration"] = [int(filters.is_price_registration)]
    if filters.min_value or filters.max_value is not None:
        max_value = filters.max_value
        max_digit_count = (
            MAX_VALUE_DIGIT_COUNT if max_value is None else count_value_digits(max_value)
        )
        min_digit_count = count_value_digits(filters.min_value) if filters.min_value else 1
        values_by_facet["value_digits"] = range(min_digit_count, max_digit_count + 1)
    return [
        build_facet_condition(name, values) for name, values in values_by_facet.items() if values
    ]


def build_value_conditions(filters: NoticeFilters) -> list[Condition]:
    conditions = []
    if filters.min_value is not None:
        conditions.append(Notice.estimated_value >= filters.min_value)
    if filters.max_value is not None:
        conditions.append(Notice.estimated_value <= filters.max_value)
    return conditions
