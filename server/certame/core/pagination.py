"""Keyset pagination. A cursor holds the sort key of the last row of the previous page."""

import base64
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import BaseModel, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import BindParameter, Connection, Integer, Row, Select, asc, bindparam, desc, tuple_
from sqlalchemy.orm import Session

from certame.core.database import Expression
from certame.core.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
ROW_COUNT = bindparam("page_row_count", type_=Integer)

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")

Cursor = Annotated[str | None, Query(max_length=2000)]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


class Page(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(sort_key))).decode()


def decode_cursor(cursor: str, value_types: tuple[Any, ...]) -> tuple[Any, ...]:
    try:
        return _get_adapter(value_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", f"cursor {cursor!r} is malformed.") from error


@dataclass(frozen=True)
class PageQuery:
    """The statements of a list. A frequent read keeps its instance, and binds its values."""

    statement: Select[*tuple[Any, ...]]
    # Not nullable, and together unique.
    sort_columns: Sequence[Expression]
    is_descending: bool = True
    # Selected instead of `statement`, for the page's rows only. It has the last sort column.
    details: Select[*tuple[Any, ...]] | None = None

    def fetch_rows(
        self,
        database: Session | Connection,
        parameters: Mapping[str, object],
        cursor: str | None,
        limit: int,
    ) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
        """Return the rows of one page, which end with their sort key, and the next cursor.

        A Connection as `database` skips the ORM, so it loads no entities and flushes nothing.
        """
        statement = self._later_page if cursor else self._first_page
        values = {**parameters, ROW_COUNT.key: limit + 1}
        if cursor:
            value_types = tuple(column.type.python_type for column in self.sort_columns)
            names = (parameter.key for parameter in self._last_key)
            values |= zip(names, decode_cursor(cursor, value_types), strict=True)
        rows = database.execute(statement, values).all()
        if len(rows) <= limit:
            return rows, None
        return rows[:limit], encode_cursor(rows[limit - 1][-len(self.sort_columns) :])

    @cached_property
    def _last_key(self) -> list[BindParameter[Any]]:
        return [
            bindparam(f"last_key_{index}", type_=column.type)
            for index, column in enumerate(self.sort_columns)
        ]

    @cached_property
    def _first_page(self) -> Select[*tuple[Any, ...]]:
        return self._select_page(self.statement)

    @cached_property
    def _later_page(self) -> Select[*tuple[Any, ...]]:
        key, last_key = tuple_(*self.sort_columns), tuple_(*self._last_key)
        is_later = key < last_key if self.is_descending else key > last_key
        return self._select_page(self.statement.where(is_later))

    def _select_page(self, statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
        direction = desc if self.is_descending else asc
        keys = [column.label(f"key_{index}") for index, column in enumerate(self.sort_columns)]
        page = statement.add_columns(*keys).order_by(*map(direction, keys)).limit(ROW_COUNT)
        if self.details is None:
            return page
        subquery = page.subquery("page")
        page_keys = [subquery.c[key.name] for key in keys]
        return (
            self.details.join(subquery, page_keys[-1] == self.sort_columns[-1])
            .add_columns(*page_keys)
            .order_by(*map(direction, page_keys))
        )


def fetch_page(
    session: Session,
    statement: Select[RowT],
    *,
    sort_columns: Sequence[Expression],
    cursor: str | None,
    create_item: Callable[[RowT], ItemT],
    is_descending: bool = True,
    limit: int = DEFAULT_PAGE_SIZE,
) -> Page[ItemT]:
    """Return one page of the entity that `statement` selects. See PageQuery."""
    query = PageQuery(statement, sort_columns, is_descending)
    rows, next_cursor = query.fetch_rows(session, {}, cursor, limit)
    return Page(items=[create_item(row[0]) for row in rows], next_cursor=next_cursor)


@cache
def _get_adapter(value_types: tuple[Any, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]
