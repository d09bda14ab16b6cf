"""The statements of a scan. Each is cached, since a search sends several.

The values of the text and of the window are parameters. Conditions are compared by identity.
"""

from functools import cache, lru_cache
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    and_,
    asc,
    bindparam,
    desc,
    func,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from certame.core.database import build_row_filter
from certame.core.pagination import ROW_COUNT
from certame.notices.models import Notice
from certame.notices.search_facets import build_day_start
from certame.search.criteria import Condition
from certame.search.text_condition import CANDIDATE_ID, CANDIDATES_NAME, build_tsquery_condition

CACHE_SIZE = 256
HAS_TEXT = build_tsquery_condition(bindparam("tsquery", type_=TSQUERY))
IS_IN_WINDOW = Notice.search_facets.bool_op("&&")(bindparam("window_facets"))

DateColumn = ColumnElement[Any]


class Window(NamedTuple):
    """The form of the statement that selects some of a scan's matches."""

    date_column: DateColumn
    is_descending: bool
    # In the order in which GIN tests them. With none, the B-tree of the date gives the order.
    index_conditions: tuple[Condition, ...]
    row_conditions: tuple[Condition, ...]
    # What the document of each candidate must satisfy.
    check: Condition | None


@cache
def get_key_condition(date_column: DateColumn, is_descending: bool) -> Condition:
    """Match the rows after `last_instant` and `last_id`."""
    key = tuple_(date_column, Notice.id)
    last_key = tuple_(
        bindparam("last_instant", type_=date_column.type),
        bindparam("last_id", type_=Notice.id.type),
    )
    return key < last_key if is_descending else key > last_key


@cache
def get_boundary_condition(date_column: DateColumn, is_descending: bool) -> Condition:
    """Match the rows after the windows that end at the start of `boundary_day`."""
    boundary = build_day_start(bindparam("boundary_day", type_=Integer))
    return date_column < boundary if is_descending else date_column >= boundary


@lru_cache(CACHE_SIZE)
def select_start(
    date_column: DateColumn, is_descending: bool, *conditions: Condition
) -> Select[Any]:
    first_instant = func.max if is_descending else func.min
    return select(first_instant(date_column)).where(*conditions)


@lru_cache(CACHE_SIZE)
def select_ordered_keys(window: Window) -> Select[*tuple[Any, ...]]:
    """Select the date and the id of the first ROW_COUNT matches."""
    date_column = window.date_column
    columns = (date_column, Notice.id.expression)
    statement = _select_candidates(window, *columns).order_by(*_build_order(window, *columns))
    if window.check is not None:
        # Above the sort, the check reads documents only until the limit is reached.
        keys = (literal_column(str(date_column.key), date_column.type), CANDIDATE_ID)
        statement = (
            select(*keys)
            .select_from(statement.subquery(CANDIDATES_NAME))
            .where(window.check)
            .order_by(*_build_order(window, *keys))
        )
    return statement.limit(ROW_COUNT)


@lru_cache(CACHE_SIZE)
def select_match_count(window: Window) -> Select[int]:
    """Count up to ROW_COUNT matches."""
    candidates = _select_candidates(window, Notice.id.expression).subquery(CANDIDATES_NAME)
    matches = select(candidates) if window.check is None else select(candidates).where(window.check)
    return select(func.count()).select_from(matches.limit(ROW_COUNT).subquery())


@lru_cache(CACHE_SIZE)
def select_surplus_candidate(window: Window) -> Select[*tuple[Any, ...]]:
    """Select a row if there are more than ROW_COUNT candidates."""
    return _select_candidates(window, Notice.id.expression).offset(ROW_COUNT).limit(1)


def _select_candidates(window: Window, *columns: ColumnElement[Any]) -> Select[*tuple[Any, ...]]:
    if not window.index_conditions:
        return select(*columns).where(*window.row_conditions)
    row_filter = build_row_filter(and_(*window.row_conditions))
    return select(*columns).where(*window.index_conditions, row_filter)


def _build_order(
    window: Window, date_column: ColumnElement[Any], id_column: ColumnElement[str]
) -> list[ColumnElement[Any]]:
    direction = desc if window.is_descending else asc
    date_order = direction(date_column)
    if window.index_conditions:
        # No match has a null date. A null order that the B-tree lacks keeps the planner from
        # walking it and testing each document.
        date_order = date_order.nulls_last() if window.is_descending else date_order.nulls_first()
    return [date_order, direction(id_column)]
